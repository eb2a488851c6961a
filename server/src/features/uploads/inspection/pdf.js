import { FILE_PROBLEMS } from "#rules/files";
import { filledFieldsOf, openPdf } from "./open-pdf.js";
import { hasLostContent, isCutShort } from "./pdf-damage.js";

// A certificate has one or two pages; the rest of a brochure is not worth reading.
const TEXT_PAGES = 5;
const TEXT_CHARACTERS = 20_000;

const textOf = async (page) => {
  const [{ items }, fields] = await Promise.all([page.getTextContent(), filledFieldsOf(page)]);
  const printed = items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join("");
  const filledIn = fields.map(({ fieldValue }) => fieldValue);
  return [printed, ...filledIn].join("\n");
};

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const storable = (text) =>
  text
    .slice(0, TEXT_CHARACTERS)
    .replace(/[^\P{Cc}\n]|\p{Cs}/gu, "")
    .trim();

// Both kinds keep their content where only Adobe's reader looks, behind a page that says so.
const STAND_IN_PAGE = /please wait|adobe|acrobat/i;
const placeholderProblem = async (pdf, text) => {
  const { info } = await pdf.getMetadata();
  const isStandIn = pdf.numPages === 1 && STAND_IN_PAGE.test(text);
  if (info.IsXFAPresent && isStandIn) return FILE_PROBLEMS.pdfDynamicForm;
  return info.IsCollectionPresent ? FILE_PROBLEMS.pdfPortfolio : null;
};

export const readPdf = async (content) => {
  if (isCutShort(content)) return { problem: FILE_PROBLEMS.pdfDamaged };

  // Both are read first, since pdf.js takes the bytes for itself.
  const bytes = content.length;
  const isIncomplete = await hasLostContent(content);
  const loading = openPdf(content, { enableXfa: true });
  try {
    const pdf = await loading.promise;
    if (pdf.isPureXfa) return { problem: FILE_PROBLEMS.pdfDynamicForm };
    if (pdf.numPages === 0 || isIncomplete) return { problem: FILE_PROBLEMS.pdfDamaged };
    await pdf.getPage(pdf.numPages);
    const texts = [];
    for (let number = 1; number <= Math.min(pdf.numPages, TEXT_PAGES); number += 1) {
      texts.push(await textOf(await pdf.getPage(number)));
    }
    const text = storable(texts.join("\n"));
    const problem = await placeholderProblem(pdf, text);
    return problem ? { problem } : { kind: "pdf", bytes, pages: pdf.numPages, text };
  } catch (error) {
    const locked = error.name === "PasswordException";
    return { problem: locked ? FILE_PROBLEMS.pdfLocked : FILE_PROBLEMS.pdfDamaged };
  } finally {
    await loading.destroy();
  }
};
