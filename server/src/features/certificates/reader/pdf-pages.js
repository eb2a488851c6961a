// A PDF's first pages, as words and as pictures.
import { OPS, Util } from "pdfjs-dist/legacy/build/pdf.min.mjs";
import { FOR_DRAWING, filledFieldsOf, openPdf } from "../../uploads/inspection/open-pdf.js";
import { hidesText } from "./hidden-text.js";
import { withScansShrunk } from "./large-scans.js";
import { toGrey, toPicture, toSharp } from "./pixels.js";

const MAX_PAGES = 3;
const MAX_WORDS = 3000;
const PAINTS_A_PICTURE = [
  OPS.paintImageXObject,
  OPS.paintImageMaskXObject,
  OPS.paintInlineImageXObject,
];

// A PDF gives the width of a whole phrase, which is shared out by the usual widths of letters.
const WIDTHS = [
  [/[ijlftrI .,:;/()'-]/, 0.3],
  [/[mwMW]/, 0.85],
  [/[A-Z&]/, 0.68],
];
const widthOf = (text) =>
  [...text].reduce(
    (sum, letter) => sum + (WIDTHS.find(([some]) => some.test(letter))?.[1] ?? 0.52),
    0,
  );

const wordsOf = ({ text, x, y, width, size }) => {
  const step = width / widthOf(text);
  let left = x;
  return text.split(/(\s+)/).flatMap((part) => {
    const word = {
      text: part,
      left,
      right: (left += step * widthOf(part)),
      top: y - 0.8 * size,
      bottom: y + 0.2 * size,
    };
    return part.trim() ? [word] : [];
  });
};

const quarterTurnsOf = ([a, b]) => (Math.atan2(b, a) / (Math.PI / 2) + 4) % 4;

const phrasesOf = (items, viewport) =>
  items.flatMap(({ str, transform, width }) => {
    const [a, b, c, d, x, y] = Util.transform(viewport.transform, transform);
    // Watermarks run aslant.
    const isLevel = a > 20 * Math.abs(b);
    return isLevel
      ? [{ text: str, x, y, width: width * viewport.scale, size: Math.hypot(c, d) }]
      : [];
  });

const phrasesOfFields = (fields, viewport) =>
  fields.map(({ fieldValue, rect }) => {
    const [left, top, right, bottom] = Util.normalizeRect(
      viewport.convertToViewportRectangle(rect),
    );
    const size = Math.min(bottom - top, 11 * viewport.scale);
    const width = Math.min(right - left, size * widthOf(fieldValue));
    return { text: fieldValue, x: left, y: (top + bottom) / 2 + 0.3 * size, width, size };
  });

// A PDF may set a word in several pieces, or twice over to make it bold.
const joinPieces = (row) =>
  row
    .sort((a, b) => a.left - b.left)
    .reduce((words, word) => {
      const last = words.at(-1);
      const size = word.bottom - word.top;
      if (!last || word.left - last.right > 0.1 * size) return [...words, word];
      if (last.text === word.text && word.left - last.left < 0.1 * size) return words;
      return [...words.slice(0, -1), { ...last, text: last.text + word.text, right: word.right }];
    }, []);

const inRows = (words) => {
  const rows = [];
  for (const word of words.sort((a, b) => a.bottom - b.bottom)) {
    const first = rows.at(-1)?.[0];
    if (
      first &&
      word.bottom - first.bottom < 0.5 * Math.max(first.bottom - first.top, word.bottom - word.top)
    )
      rows.at(-1).push(word);
    else rows.push([word]);
  }
  return rows.map(joinPieces);
};

const describePage = async (pdf, number, longSide) => {
  const page = await pdf.getPage(number);
  const [content, fields, operators] = await Promise.all([
    page.getTextContent(),
    filledFieldsOf(page),
    page.getOperatorList(),
  ]);
  const hasPicture = operators.fnArray.some((op) => PAINTS_A_PICTURE.includes(op));
  const items = content.items.filter(({ str }) => str?.trim()).slice(0, MAX_WORDS);

  const [longest] = [...items].sort((a, b) => b.str.length - a.str.length);
  const rotation = longest ? 90 * Math.round(quarterTurnsOf(longest.transform)) : page.rotate;
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: longSide / Math.max(width, height), rotation });

  const draw = async () => {
    const size = { width: Math.ceil(viewport.width), height: Math.ceil(viewport.height) };
    const sheet = pdf.canvasFactory.create(size.width, size.height);
    await page.render({ canvas: sheet.canvas, viewport }).promise;
    const picture = await toPicture(
      toSharp({ ...size, data: sheet.canvas.data(), channels: 4 }).removeAlpha(),
    );
    pdf.canvasFactory.destroy(sheet);
    page.cleanup();
    return picture;
  };
  const phrases = phrasesOf(items, viewport);
  const hides = await hidesText(operators, phrases, async () => toGrey(toSharp(await draw())));
  const words = [...(hides ? [] : phrases), ...phrasesOfFields(fields, viewport)]
    .flatMap(wordsOf)
    .slice(0, MAX_WORDS);
  return {
    number,
    hasPicture,
    hidesText: hides,
    draw,
    rows: inRows(words.map((word) => ({ ...word, page: number }))),
  };
};

/** Gives `use` each page's `{number, rows, hasPicture, hidesText, draw}`, in `draw`'s pixels. */
export const withPdfPages = async (content, longSide, use) => {
  const loading = openPdf(await withScansShrunk(content, longSide), FOR_DRAWING);
  try {
    const pdf = await loading.promise;
    const pages = [];
    for (let number = 1; number <= Math.min(pdf.numPages, MAX_PAGES); number += 1) {
      pages.push(await describePage(pdf, number, longSide));
    }
    return await use(pages);
  } finally {
    await loading.destroy();
  }
};
