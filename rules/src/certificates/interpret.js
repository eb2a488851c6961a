// What a document's words say. It goes by the page's own labels and phrases, and knows no state's
// pattern of numbers.
import { findExpiry } from "./expiry.js";
import { findHolder } from "./holder.js";
import { kindOf } from "./kind.js";
import { findNumber } from "./number.js";
import { createSheet } from "./sheet.js";

/**
 * Takes the rows of each page, and gives `{paper, found}`. `paper` is as `kindOf` gives it. For an
 * agent's certificate, `found` has each value that it makes plain, as `{value, words}`.
 */
export const interpret = (pages) => {
  // People put their other papers in the same file.
  const papers = pages.map((rows) => kindOf(createSheet(rows)));
  const sheet = createSheet(
    pages.filter((_, index) => [null, "agent"].includes(papers[index])).flat(),
  );
  if (!papers.includes("agent") && kindOf(sheet) !== "agent") {
    return { paper: papers.find(Boolean) ?? null, found: {} };
  }
  const reraNumber = findNumber(sheet);
  const all = {
    reraNumber,
    reraExpiry: findExpiry(sheet),
    holderName: findHolder(sheet, reraNumber),
  };
  return {
    paper: "agent",
    found: Object.fromEntries(Object.entries(all).filter(([, one]) => one)),
  };
};
