// Reads one stored file: from a PDF's own text where that will do, and otherwise by OCR.
import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { interpret } from "#rules/certificates/interpret";
import { CERTIFICATE_VALUES, readingOf, unreadable } from "#rules/certificates/reading";
import { textOf } from "#rules/certificates/words";
import { recogniseFile } from "#rules/files";
import { picturesOf } from "./pictures.js";
import { toPicture, turned } from "./pixels.js";
import { confidenceIn, scanPage } from "./scan.js";
import { interpretScans } from "./second-look.js";

const LONG_SIDE = 2200;
const SMALL_PHOTO_SIDE = 900;
const MIN_WORDS = 8;
// The engine's confidence in a page's words. Below `least`, it misreads alike at every look.
const LEGIBLE_AT = { least: 75, unlessAllIsRead: 90 };

const countOf = ({ found }) => Object.keys(found).length;
const isSettled = ({ paper, found }) =>
  paper === "agent" ? countOf({ found }) === CERTIFICATE_VALUES.length : paper !== null;

const withPictures = async (meaning, uprightPage) => {
  const { places, pages, pictures } = await picturesOf(meaning.found, uprightPage);
  const reading = readingOf(meaning);
  return { reading: { ...reading, places: { ...reading.places, ...places }, pages }, pictures };
};

const legibilityOf = (scans) => {
  const words = scans
    .flatMap(({ rows }) => rows.flat().flatMap((line) => line.words))
    .filter(({ text }) => /[a-z]{3}/i.test(text));
  return words.length < MIN_WORDS ? 0 : confidenceIn(words);
};

const readByEye = async (pages) => {
  const scans = new Map();
  for (const { number, draw } of pages) {
    const picture = await draw();
    const scan = await scanPage(picture, number);
    if (scan) scans.set(number, { ...scan, picture });
  }
  const all = [...scans.values()];
  if (all.length === 0) return { problem: "no_text" };
  const legibility = legibilityOf(all);
  if (legibility < LEGIBLE_AT.least) return { problem: "blurred" };

  const { paper, found } = await interpretScans(all);
  // Blur spares the large print of a heading.
  const read = [found.reraNumber, found.reraExpiry].filter(Boolean).length;
  const isPoorlyRead = paper === "agent" ? read < 2 : paper === null;
  if (
    (paper === "agent" && read === 0) ||
    (isPoorlyRead && legibility < LEGIBLE_AT.unlessAllIsRead)
  ) {
    return { problem: "blurred" };
  }
  const uprightPage = (page) =>
    toPicture(turned(scans.get(page).picture, -scans.get(page).degrees));
  return { paper, found, uprightPage };
};

const finish = ({ problem, uprightPage, ...meaning }) =>
  problem ? { reading: unreadable(problem), pictures: {} } : withPictures(meaning, uprightPage);

// Some PDFs' fonts map their letters to nonsense.
const hasOwnWords = ({ rows }) =>
  /\b(?:the|of|and|to|no|for|name|date)\b/i.test(textOf(rows.flat()));

const readPdf = async (pages) => {
  const fromText = {
    ...interpret(pages.map(({ rows }) => rows)),
    uprightPage: (page) => pages[page - 1].draw(),
  };
  const mayShowMore = pages.some((page) => page.hasPicture || !hasOwnWords(page));
  if (isSettled(fromText) || !mayShowMore) return finish(fromText);

  const byEye = await readByEye(pages);
  const isTyped = pages.every(({ rows, hasPicture }) => rows.length > 0 && !hasPicture);
  const isTextBetter = byEye.problem
    ? fromText.paper || isTyped
    : fromText.paper && countOf(fromText) >= countOf(byEye);
  return finish(isTextBetter ? fromText : byEye);
};

const readPhoto = async (content) => {
  const { width, height } = await sharp(content).metadata();
  const draw = () => toPicture(sharp(content).resize(LONG_SIDE, LONG_SIDE, { fit: "inside" }));
  const byEye = await readByEye([{ number: 1, draw }]);
  const isTooSmall = byEye.problem === "blurred" && Math.max(width, height) < SMALL_PHOTO_SIDE;
  return finish(isTooSmall ? { problem: "too_small" } : byEye);
};

/** Gives the `reading` of the file, and the `pictures` of its places by name. */
export const readCertificate = async (path) => {
  const content = await readFile(path);
  if (recogniseFile(content).kind !== "pdf") return readPhoto(content);
  // pdf.js takes tens of megabytes, so it is loaded by the first file that needs it.
  const { withPdfPages } = await import("./pdf-pages.js");
  return withPdfPages(content, LONG_SIDE, async (pages) => {
    const { reading, pictures } = await readPdf(pages);
    return { reading: { ...reading, hidesText: pages.some((page) => page.hidesText) }, pictures };
  });
};
