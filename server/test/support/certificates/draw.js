// Sets a document's blocks on an A4 page of a canvas, in points.
import { fileURLToPath } from "node:url";
import { GlobalFonts } from "@napi-rs/canvas";

export const PAGE = { width: 595, height: 842 };
const MARGIN = 56;
const WIDTH = PAGE.width - 2 * MARGIN;

// The typefaces that come with pdf.js, so that every machine draws alike.
const FONT_FILES = {
  SampleSans: ["LiberationSans-Regular.ttf", "LiberationSans-Bold.ttf"],
  SampleSerif: ["FoxitSerif.pfb", "FoxitSerifBold.pfb"],
  SampleMono: ["FoxitFixed.pfb", "FoxitFixedBold.pfb"],
};
for (const [family, files] of Object.entries(FONT_FILES)) {
  for (const file of files) {
    const url = new URL(`standard_fonts/${file}`, import.meta.resolve("pdfjs-dist/package.json"));
    GlobalFonts.registerFromPath(fileURLToPath(url), family);
  }
}

export const inventStyle = ({ pick, below }) => ({
  font: pick(Object.keys(FONT_FILES)),
  size: pick([9, 10, 11, 12]),
  leading: pick([1.25, 1.4, 1.6]),
  colour: pick(["#1e3a8a", "#7f1d1d", "#14532d", "#111111"]),
  paper: pick(["#ffffff", "#ffffff", "#fdf6e3", "#eef6fb"]),
  isJustified: below(2) === 0,
  watermark: pick([0, 0.07, 0.14]),
  hasCode: below(2) === 0,
  hasBand: below(4) === 0,
});

const wordsOf = (text) =>
  text.split("*").flatMap((part, index, parts) =>
    // A long number may break after a slash or a hyphen.
    (part.match(/[^\s/-]*[/-]+\s*|[^\s/-]+\s*|\s+/g) ?? []).map((word) => ({
      word,
      isBold: index % 2 === 1 && parts.length > 1,
    })),
  );

const createPen = (context, style) => {
  const measure = ({ word, isBold }, size) => {
    context.font = `${isBold ? "bold " : ""}${size}px "${style.font}"`;
    return context.measureText(word).width;
  };

  const wrap = (text, size, width) => {
    const lines = [{ words: [], width: 0 }];
    for (const word of wordsOf(text)) {
      const needs = measure({ ...word, word: word.word.trimEnd() }, size);
      if (lines.at(-1).width + needs > width && needs > 0) lines.push({ words: [], width: 0 });
      lines.at(-1).words.push(word);
      lines.at(-1).width += measure(word, size);
    }
    return lines;
  };

  /** Writes wrapped text from its top, and gives its height. */
  return (text, { x = MARGIN, y, width = WIDTH, size = style.size, align, colour = "#111111" }) => {
    const lines = wrap(text, size, width);
    context.fillStyle = colour;
    lines.forEach((line, index) => {
      const spare = width - line.width;
      const gaps = line.words.slice(0, -1).filter(({ word }) => word.endsWith(" ")).length;
      const extra = align === "justify" && index < lines.length - 1 ? spare / Math.max(1, gaps) : 0;
      let left = x + (align === "centre" ? spare / 2 : 0);
      for (const word of line.words) {
        const advance = measure(word, size) + (word.word.endsWith(" ") ? extra : 0);
        context.fillText(word.word, left, y + size * (1 + index * style.leading));
        left += advance;
      }
    });
    return lines.length * size * style.leading;
  };
};

const drawTable = (context, write, style, { table, isPlain, hasHead }, top) => {
  const shares = table[0].length === 2 ? [0.36, 0.64] : table[0].map(() => 1 / table[0].length);
  const lefts = shares.map(
    (_, column) => MARGIN + WIDTH * shares.slice(0, column).reduce((a, b) => a + b, 0),
  );
  let y = top;
  table.forEach((row, index) => {
    const isBand = hasHead && index === 0 && style.hasBand;
    if (isBand)
      Object.assign(context, { fillStyle: style.colour }).fillRect(
        MARGIN,
        y,
        WIDTH,
        style.size * style.leading + 9,
      );
    const heights = row.map((text, column) =>
      write(text, {
        x: lefts[column] + 6,
        y: y + 4,
        width: WIDTH * shares[column] - 12,
        colour: isBand ? "#ffffff" : undefined,
      }),
    );
    const height = Math.max(...heights) + 9;
    Object.assign(context, { strokeStyle: "#333333", lineWidth: 0.7 });
    if (!isPlain)
      shares.forEach((share, column) =>
        context.strokeRect(lefts[column], y, WIDTH * share, height),
      );
    y += height;
  });
  return y - top;
};

const drawCards = (write, { cards }, top) =>
  cards.reduce((y, row) => {
    const width = WIDTH / row.length;
    const feet = row.map((lines, column) =>
      lines.reduce(
        (at, line) => at + write(line, { x: MARGIN + column * width, y: at, width: width - 20 }),
        y,
      ),
    );
    return Math.max(...feet) + 14;
  }, top + 10) - top;

const decorate = (context, write, style, { below }) => {
  Object.assign(context, { fillStyle: style.paper, strokeStyle: style.colour, lineWidth: 2 });
  context.fillRect(0, 0, PAGE.width, PAGE.height);
  context.strokeRect(24, 24, PAGE.width - 48, PAGE.height - 48);
  context.beginPath();
  context.arc(470, 720, 38, 0, 2 * Math.PI);
  context.stroke();
  context.fillStyle = "#111111";
  for (let square = 0; style.hasCode && square < 21 * 21; square += 1) {
    if (below(2))
      context.fillRect(MARGIN + (square % 21) * 3, 690 + Math.floor(square / 21) * 3, 3, 3);
  }
  write("Synthetic sample for testing. Not a real document.", { y: 796, size: 8 });
  context.save();
  context.globalAlpha = style.watermark;
  context.rotate(-0.6);
  if (style.watermark)
    write("*SAMPLE*", { x: -200, y: 330, size: 110, width: 900, colour: style.colour });
  context.restore();
};

export const drawPage = (context, blocks, style, random) => {
  const write = createPen(context, style);
  decorate(context, write, style, random);
  let y = 56;
  for (const [index, block] of blocks.entries()) {
    const { heading, centred, prose, table, size = 1 } = block;
    if (heading)
      y += write(`*${heading}*`, {
        y,
        size: index === 0 ? 16 : 12.5,
        align: "centre",
        colour: style.colour,
      });
    else if (centred) y += write(centred, { y, size: size * style.size, align: "centre" }) + 6;
    else if (prose) y += write(prose, { y, align: style.isJustified ? "justify" : "left" });
    else y += table ? drawTable(context, write, style, block, y) : drawCards(write, block, y);
    y += 7;
  }
};
