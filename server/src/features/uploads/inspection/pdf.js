import { fileURLToPath } from "node:url";
import { VerbosityLevel, getDocument } from "pdfjs-dist/legacy/build/pdf.min.mjs";
import "pdfjs-dist/legacy/build/pdf.worker.min.mjs";
import { FILE_PROBLEMS } from "#rules/files";

// A certificate has one or two pages; the rest of a brochure is not worth reading.
const TEXT_PAGES = 5;
const TEXT_CHARACTERS = 20_000;
const CHARACTER_MAPS = fileURLToPath(
  new URL("cmaps", import.meta.resolve("pdfjs-dist/package.json")),
);

// pdf.js opens a file that has lost its end. Portals pad theirs, even with HTML, so the end
// mark need not be last; but no PDF object may follow it.
const isCutShort = (content) => {
  const end = content.lastIndexOf("%%EOF");
  return end === -1 || /\d \d{1,5} obj\b/.test(content.toString("latin1", end));
};

const textOf = async (page) => {
  const [{ items }, annotations] = await Promise.all([
    page.getTextContent(),
    page.getAnnotations(),
  ]);
  const printed = items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join("");
  const filledIn = annotations
    .filter(({ fieldType, fieldValue }) => fieldType === "Tx" && fieldValue)
    .map(({ fieldValue }) => fieldValue);
  return [printed, ...filledIn].join("\n");
};

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const storable = (text) =>
  text
    .slice(0, TEXT_CHARACTERS)
    .replace(/[^\P{Cc}\n]|\p{Cs}/gu, "")
    .trim();

export const readPdf = async (content) => {
  if (isCutShort(content)) return { problem: FILE_PROBLEMS.pdfDamaged };

  const bytes = content.length;
  const loading = getDocument({
    data: new Uint8Array(content.buffer, content.byteOffset, bytes),
    cMapUrl: `${CHARACTER_MAPS}/`,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await loading.promise;
    if (pdf.numPages === 0) return { problem: FILE_PROBLEMS.pdfDamaged };
    await pdf.getPage(pdf.numPages);
    const texts = [];
    for (let number = 1; number <= Math.min(pdf.numPages, TEXT_PAGES); number += 1) {
      texts.push(await textOf(await pdf.getPage(number)));
    }
    return { kind: "pdf", bytes, pages: pdf.numPages, text: storable(texts.join("\n")) };
  } catch (error) {
    const locked = error.name === "PasswordException";
    return { problem: locked ? FILE_PROBLEMS.pdfLocked : FILE_PROBLEMS.pdfDamaged };
  } finally {
    await loading.destroy();
  }
};
