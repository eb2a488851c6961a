// Small pictures of where the values stand, so that a phone need not draw the document itself.
import sharp from "sharp";
import { toPicture, toSharp } from "./pixels.js";

const PAGE_SIDE = 1100;
const STRIP = { width: 720, lineHeight: 28 };
// In heights of the line. The label before a value is worth showing.
const AROUND = { left: 6, right: 1.5, top: 0.45, bottom: 0.45 };
const AROUND_PART = { left: 0.6, right: 0.6, top: 0.2, bottom: 0.2 };

const boxAround = (words) => ({
  left: Math.min(...words.map(({ left }) => left)),
  top: Math.min(...words.map(({ top }) => top)),
  right: Math.max(...words.map(({ right }) => right)),
  bottom: Math.max(...words.map(({ bottom }) => bottom)),
});

const linesOf = (words) =>
  [...new Set(words.map(({ cell }) => cell.row))].map((row) =>
    boxAround(words.filter(({ cell }) => cell.row === row)),
  );

/** A box with a margin, in whole pixels that lie inside the picture. */
const regionOf = (box, picture, around) => {
  const size = box.bottom - box.top;
  const within = (value, least, most) => Math.round(Math.max(least, Math.min(most, value)));
  const left = within(box.left - around.left * size, 0, picture.width - 1);
  const top = within(box.top - around.top * size, 0, picture.height - 1);
  const right = within(box.right + around.right * size, left + 1, picture.width);
  const bottom = within(box.bottom + around.bottom * size, top + 1, picture.height);
  return { left, top, width: right - left, height: bottom - top };
};

const toJpeg = async (pipeline, quality) => {
  const { data, info } = await pipeline.jpeg({ quality }).toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, jpeg: data.toString("base64") };
};

/** The value's lines, one above the other. */
const stripOf = async (picture, lines) => {
  const regions = lines.map((line) =>
    regionOf(line, picture, lines.length > 1 ? AROUND_PART : AROUND),
  );
  const width = Math.max(...regions.map((region) => region.width));
  const layers = [];
  let height = 0;
  for (const region of regions) {
    const { data, ...raw } = await toPicture(toSharp(picture).extract(region));
    layers.push({ input: data, raw, left: 0, top: height });
    height += region.height;
  }
  const blank = sharp({ create: { width, height, channels: 3, background: "white" } });
  const scale = Math.min(STRIP.width / width, STRIP.lineHeight / (lines[0].bottom - lines[0].top));
  const stacked = await toPicture(blank.composite(layers));
  return toJpeg(toSharp(stacked).resize(Math.ceil(width * scale)), 75);
};

const markedPage = async (picture, lines) => {
  const small = await toPicture(toSharp(picture).resize(PAGE_SIDE, PAGE_SIDE, { fit: "inside" }));
  const marks = lines.map((line) => {
    const { left, top, width, height } = regionOf(line, picture, {
      left: 0.3,
      right: 0.3,
      top: 0.2,
      bottom: 0.2,
    });
    return `<rect x="${left}" y="${top}" width="${width}" height="${height}" rx="6"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${small.width}" height="${small.height}"
    viewBox="0 0 ${picture.width} ${picture.height}" fill="#facc15" fill-opacity="0.28"
    stroke="#b45309" stroke-width="4">${marks.join("")}</svg>`;
  return toJpeg(toSharp(small).composite([{ input: Buffer.from(svg) }]), 55);
};

/**
 * Takes the values that were found, and a way to get each upright page. Gives each value's `place`,
 * the `pages` that hold any, and their `pictures` by name, as JPEGs in base 64.
 */
export const picturesOf = async (found, uprightPage) => {
  const [places, pages, pictures] = [{}, [], {}];
  const pageOf = ([, { words }]) => words[0].page;
  for (const page of new Set(Object.entries(found).map(pageOf).sort())) {
    const picture = await uprightPage(page);
    const marked = [];
    for (const [name, { words }] of Object.entries(found).filter((one) => pageOf(one) === page)) {
      const lines = linesOf(words);
      const { jpeg, ...strip } = await stripOf(picture, lines);
      const { left, top, width, height } = regionOf(boxAround(words), picture, {
        left: 0,
        right: 0,
        top: 0,
        bottom: 0,
      });
      const [across, down] = [picture.width, picture.height].map(
        (side) => (pixels) => Number((pixels / side).toFixed(4)),
      );
      places[name] = {
        page,
        x: across(left),
        y: down(top),
        width: across(width),
        height: down(height),
        strip,
      };
      pictures[name] = jpeg;
      marked.push(...lines);
    }
    const { jpeg, ...size } = await markedPage(picture, marked);
    pages.push({ page, ...size });
    pictures[`page-${page}`] = jpeg;
  }
  return { places, pages, pictures };
};
