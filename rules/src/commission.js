import { RATE_SCALE } from "./projects.js";

const WHOLE = BigInt(100 * RATE_SCALE);

/** Rounds half up. In BigInt, since paise times a scaled rate passes what a Number holds exactly. */
const percentOf = (paise, percent) =>
  Number((BigInt(paise) * BigInt(Math.round(percent * RATE_SCALE)) + WHOLE / 2n) / WHOLE);

/** All in paise. Tax is on the rounded base, so the lines of an invoice add up as printed. */
export const invoiceAmounts = ({ agreementValue, commissionRate, taxRate }) => {
  const baseAmount = percentOf(agreementValue, commissionRate);
  const taxAmount = percentOf(baseAmount, taxRate);
  return { baseAmount, taxAmount, total: baseAmount + taxAmount };
};
