// Reads one stored file: from a PDF's own text where that will do, and otherwise by OCR.
import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { interpret } from "#rules/certificates/interpret";
import { CERTIFICATE_VALUES, readingOf, unreadable } from "#rules/certificates/reading";
import { textOf } from "#rules/certificates/sheet";
import { recogniseFile } from "#rules/files";
import { picturesOf } from "./pictures.js";
import { toPicture, turned } from "./pixels.js";
import { confidenceIn, scanPage } from "./scan.js";
import { confirm } from "./second-look.js";

const LONG_SIDE = 2200;
const LEGIBLE = { words: 8, confidence: 70, letterPixels: 6 };

const countOf = ({ found }) => Object.keys(found).length;

const withPictures = async (meaning, uprightPage) => {
  const { places, pages, pictures } = await picturesOf(meaning.found, uprightPage);
  const reading = readingOf(meaning);
  return { reading: { ...reading, places: { ...reading.places, ...places }, pages }, pictures };
};

const problemWith = (scans, shrunkBy) => {
  if (scans.length === 0) return "no_text";
  const words = scans
    .flatMap(({ rows }) => rows.flat())
    .filter(({ text }) => /[a-z]{3}/i.test(text));
  if (words.length >= LEGIBLE.words && confidenceIn(words) >= LEGIBLE.confidence) return null;
  return scans[0].letterSize * shrunkBy < LEGIBLE.letterPixels ? "too_small" : "blurred";
};

/** `shrunkBy` is the file's own size over that of the pictures that `draw` gives. */
const readByEye = async (pages, shrunkBy = 1) => {
  const scans = new Map();
  for (const { number, draw } of pages) {
    const picture = await draw();
    const scan = await scanPage(picture, number);
    if (scan) scans.set(number, { ...scan, picture });
  }
  const { paper, found: glimpsed } = interpret([...scans.values()].map(({ rows }) => rows));
  const found = {};
  for (const [name, finding] of Object.entries(glimpsed)) {
    const value = await confirm(name, finding, (page) => scans.get(page).ink);
    if (value) found[name] = { ...finding, value };
  }
  return {
    paper,
    found,
    problem: countOf({ found }) === 0 ? problemWith([...scans.values()], shrunkBy) : null,
    uprightPage: (page) => toPicture(turned(scans.get(page).picture, -scans.get(page).degrees)),
  };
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
  const isSettled =
    fromText.paper === "agent" ? countOf(fromText) === CERTIFICATE_VALUES.length : fromText.paper;
  const mayShowMore = pages.some((page) => page.hasPicture || !hasOwnWords(page));
  if (isSettled || !mayShowMore) return finish(fromText);

  const byEye = await readByEye(pages);
  const isTextBetter = byEye.problem
    ? pages.some(hasOwnWords) && fromText.paper
    : fromText.paper && countOf(fromText) >= countOf(byEye);
  return finish(isTextBetter ? fromText : byEye);
};

const readPhoto = async (content) => {
  const { width, height } = await sharp(content).metadata();
  const draw = () => toPicture(sharp(content).resize(LONG_SIDE, LONG_SIDE, { fit: "inside" }));
  return finish(await readByEye([{ number: 1, draw }], Math.max(width, height) / LONG_SIDE));
};

/** Gives the `reading` of the file, and the `pictures` of its places by name. */
export const readCertificate = async (path) => {
  const content = await readFile(path);
  if (recogniseFile(content).kind !== "pdf") return readPhoto(content);
  // pdf.js takes tens of megabytes, so it is loaded by the first file that needs it.
  const { withPdfPages } = await import("./pdf-pages.js");
  return withPdfPages(content, LONG_SIDE, readPdf);
};
