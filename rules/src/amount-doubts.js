// Amounts that are allowed but seldom meant. A form asks about them, and the API takes them as sent.
import { CRORE, LAKH, formatRupeesShort, parseTypedAmount } from "./money.js";

export const MIN_USUAL = { property: LAKH, payment: 1000 };
const MAX_LIKELY_AMOUNT = 50 * CRORE;
const FAR = 0.25;

/** `60% below the unit's price of ₹1 Cr`, or null for a value that is within a quarter of it. */
export const farFromPrice = (rupees, price) => {
  const ratio = rupees / price;
  if (!(Math.abs(ratio - 1) > FAR)) return null;
  const percent = Math.min(Math.round(Math.abs(ratio - 1) * 100), 99);
  const gap =
    ratio >= 2
      ? `${Number(ratio.toFixed(1))} times`
      : `${percent}% ${ratio < 1 ? "below" : "above"}`;
  return `${gap} the unit's price of ${formatRupeesShort(price)}`;
};

/**
 * What to ask about a typed amount, as `{rupees, question, likely}`, or null. `likely` is what
 * may have been meant, as text. `price` is that of the unit which the amount is for, if any.
 */
export const doubtAboutAmount = (typed, { leastUsual = MIN_USUAL.property, price } = {}) => {
  const rupees = parseTypedAmount(String(typed ?? ""));
  if (!(rupees > 0)) return null;
  const shown = formatRupeesShort(rupees);
  if (rupees < leastUsual) {
    const likely = [`${rupees} L`, `${rupees} Cr`].filter((text) => {
      const meant = parseTypedAmount(text);
      return meant <= MAX_LIKELY_AMOUNT && !farFromPrice(meant, price);
    });
    return { rupees, likely, question: `This is only ${shown}. Is that right?` };
  }
  const gap = farFromPrice(rupees, price);
  return gap && { rupees, likely: [], question: `${shown} is ${gap}. Is that right?` };
};
