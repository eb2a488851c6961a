import { plainText, withLatinDigits } from "../text.js";
import { DEFAULT_VISIT_RULES } from "./slots.js";

const EXAMPLE = "Type a time, such as 4:30 pm or 16:30.";
const TYPED_TIME = /^(\d{1,2})(?:\s?[:.\s]?\s?(\d{2}))?\s?(?:([ap])\.?\s?m?\.?)?$/;
const FILLER = /^at |\s?(o['’]? ?clock|hours|hrs?\.?|baje|बजे)|\s?ist$/g;

const clockOf = (hour, minutes) => `${String(hour).padStart(2, "0")}:${minutes}`;
const inVisitingHours = (clock) =>
  clock >= DEFAULT_VISIT_RULES.firstSlot && clock <= DEFAULT_VISIT_RULES.lastSlot;

/**
 * Reads `8 pm`, `20:00`, `4.30`, `1130` or `noon` as `{clock}`, or gives `{error}`.
 * Without am or pm, an hour means the one of the two on which sites are open.
 */
export const parseTypedTime = (typed) => {
  const text = withLatinDigits(plainText(typed))
    .replace(FILLER, "")
    .replace(/^(12(:00)? ?)?(noon|midday)$/, "12 pm");
  const match = TYPED_TIME.exec(text);
  if (!match) return { error: EXAMPLE };

  const [, typedHour, minutes = "00", half] = match;
  const hour = Number(typedHour);
  if (hour > 23 || minutes > "59") return { error: `There is no such time. ${EXAMPLE}` };

  const [morning, afternoon] = [clockOf(hour % 12, minutes), clockOf((hour % 12) + 12, minutes)];
  if (half) {
    const contradicts = half === "a" ? hour > 12 : hour === 0;
    if (contradicts) return { error: `There is no such time. ${EXAMPLE}` };
    return { clock: half === "a" ? morning : afternoon };
  }
  if (hour > 12 || typedHour.startsWith("0")) return { clock: clockOf(hour, minutes) };

  const clock = [morning, afternoon].find(inVisitingHours);
  return clock ? { clock } : { error: `Add am or pm to ${hour}:${minutes}.` };
};
