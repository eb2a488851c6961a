// A device that signs in is given a token, as in OWASP's device cookies. It lets nobody in: it
// only gives that device an allowance of codes and guesses that strangers cannot use up.
import { createHmac, randomBytes, timingSafeEqual } from "node:crypto";
import { DEVICE_LIFETIME, NUMBERS_PER_DEVICE } from "#rules/sign-in";

const TOKEN = /\b(?<id>(?<endsAt>\d{1,15})\.[\da-f]{16})\.(?<proof>[\da-f]{32})\b/g;

/** A device keeps one text, with a token for each number used on it. None shows its number. */
export const createDevices = ({ secret, clock }) => {
  const proofOf = (phone, id) =>
    createHmac("sha256", secret).update(`device:${phone}:${id}`).digest("hex").slice(0, 32);

  const tokensIn = (text = "") =>
    [...text.matchAll(TOKEN)]
      .slice(0, NUMBERS_PER_DEVICE)
      .map(({ groups }) => groups)
      .filter(({ endsAt }) => Number(endsAt) > Date.parse(clock.real()));

  const isFor = (phone, { id, proof }) =>
    timingSafeEqual(Buffer.from(proof), Buffer.from(proofOf(phone, id)));

  return {
    /** The id of this device if it has signed in with the number. */
    recognise: (text, phone) => tokensIn(text).find((token) => isFor(phone, token))?.id,

    /** What the device should keep now that the number has signed in on it. */
    remember: (text, phone) => {
      const id = `${Date.parse(clock.real()) + DEVICE_LIFETIME}.${randomBytes(8).toString("hex")}`;
      const others = tokensIn(text).filter((token) => !isFor(phone, token));
      return [{ id, proof: proofOf(phone, id) }, ...others]
        .slice(0, NUMBERS_PER_DEVICE)
        .map((token) => `${token.id}.${token.proof}`)
        .join(",");
    },
  };
};
