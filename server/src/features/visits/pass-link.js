// A pass's link is the visit's code, which finds it, and a proof, which nobody can guess. The proof
// is made from the buyer's number too, so correcting that number ends the link.
import { hash, randomUUID } from "node:crypto";

const PROOF_LENGTH = 22;

/** Stored with the visit, and never shown. */
export const newPassKey = () => randomUUID();

// Chat apps read - and _ as marks, and would cut the link there.
export const passTokenOf = ({ code, passKey, leadPhone }) =>
  code +
  hash("sha256", passKey + leadPhone, "base64url")
    .replace(/[-_]/g, "")
    .slice(0, PROOF_LENGTH);

export const passUrlOf = (visit) => `/pass/${passTokenOf(visit)}`;
