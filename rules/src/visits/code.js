// The code that a buyer gives at the gate. It only finds a visit, and proves nothing.
import { soughtWords } from "../search.js";

// Nothing that looks like another character: no 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B.
export const CODE_ALPHABET = "34679ACDEFGHJKMNPQRTUVWXY";
export const CODE_LENGTH = 6;

/** `K7M-43Q` */
export const formatVisitCode = (code) => `${code.slice(0, 3)}-${code.slice(3)}`;

const PART_OF_CODE = new RegExp(`^[${CODE_ALPHABET}]{1,${CODE_LENGTH}}$`, "i");

export const couldBeInCode = (part) => PART_OF_CODE.test(part);

/** The code that a search spells, or null. */
export const visitCodeIn = (search) => {
  const code = soughtWords(search).join("").toUpperCase();
  return code.length === CODE_LENGTH && couldBeInCode(code) ? code : null;
};
