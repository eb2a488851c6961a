// The code that a buyer gives at the gate. It only finds a visit, and proves nothing.
import { plainCode } from "../text.js";

// Nothing that looks like another character: no 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B.
export const CODE_ALPHABET = "34679ACDEFGHJKMNPQRTUVWXY";
export const CODE_LENGTH = 6;

const CODE = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

/** `K7M-43Q` */
export const formatVisitCode = (code) => `${code.slice(0, 3)}-${code.slice(3)}`;

/** The code that a search spells, or null. */
export const visitCodeIn = (search) => {
  const code = plainCode(search).replace(/[ \p{Pd}]/gu, "");
  return CODE.test(code) ? code : null;
};
