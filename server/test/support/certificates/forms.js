// The forms in which a page reaches the server. Each takes `paint(context)`, and gives a file.
import { PDFDocument as DrawnPdf, createCanvas } from "@napi-rs/canvas";
import { PDFDocument } from "pdf-lib";
import sharp from "sharp";
import { PAGE } from "./draw.js";

const between = ({ fraction }, least, most) => least + fraction() * (most - least);

const printed = (paint, scale) => {
  const [width, height] = [PAGE.width, PAGE.height].map((side) => Math.round(side * scale));
  const canvas = createCanvas(width, height);
  const context = canvas.getContext("2d");
  context.scale(scale, scale);
  paint(context);
  return { data: Buffer.from(canvas.data()), raw: { width, height, channels: 4 } };
};

/** The page on a table, seen askew and at an angle, in uneven light with a shadow's edge. */
const photographed = (paint, random) => {
  const page = printed(paint, 3);
  const [width, height] = [1650, 2200];
  const tilt = between(random, -0.12, 0.12);
  const [sin, cos] = [Math.sin(tilt), Math.cos(tilt)];
  const [leanX, leanY] = [
    between(random, -0.07, 0.07) / width,
    between(random, -0.14, 0.14) / height,
  ];
  const zoom = page.raw.height / height / between(random, 0.78, 0.92);
  const [table, light, shadow, edge] = [
    [50, 150],
    [0.75, 1],
    [0.6, 1],
    [-600, 600],
  ].map((range) => between(random, ...range));
  const data = Buffer.alloc(width * height * 3);
  let grain = random.below(1e6);
  for (let at = 0; at < width * height; at += 1) {
    const x = (at % width) - width / 2;
    const y = Math.floor(at / width) - height / 2;
    const depth = zoom / (1 + leanX * x + leanY * y);
    const u = Math.round((x * cos + y * sin) * depth + page.raw.width / 2);
    const v = Math.round((y * cos - x * sin) * depth + page.raw.height / 2);
    const isPaper = u >= 0 && v >= 0 && u < page.raw.width && v < page.raw.height;
    const shade = Math.min(1, Math.max(0, (x + y / 2 - edge) / 120));
    const lit = light * (1 - (1 - shadow) * shade) * (0.92 - (0.15 * y) / height);
    grain = (Math.imul(grain, 1103515245) + 12345) >>> 0;
    for (let channel = 0; channel < 3; channel += 1) {
      const colour = isPaper
        ? page.data[(v * page.raw.width + u) * 4 + channel]
        : table - 12 * channel;
      data[at * 3 + channel] = Math.min(255, colour * lit + (grain >>> 28));
    }
  }
  return sharp(data, { raw: { width, height, channels: 3 } });
};

const inFocus = (paint, random) => photographed(paint, random).blur(between(random, 0.6, 1.1));
const jpeg = (picture, quality) => picture.jpeg({ quality }).toBuffer();
const shrunk = async (picture) => sharp(await jpeg(picture, 85)).resize(1200, 1600);

export const FORMS = {
  pdf: (paint) => {
    const pdf = new DrawnPdf();
    paint(pdf.beginPage(PAGE.width, PAGE.height));
    pdf.endPage();
    return pdf.close();
  },
  scan: async (paint, random) => {
    const { data, raw } = printed(paint, random.pick([150, 200, 300]) / 72);
    const askew = sharp(data, { raw }).rotate(between(random, -1.5, 1.5), { background: "white" });
    const pdf = await PDFDocument.create();
    const picture = await pdf.embedJpg(new Uint8Array(await jpeg(askew.greyscale().blur(0.6), 60)));
    pdf.addPage([PAGE.width, PAGE.height]).drawImage(picture, PAGE);
    return Buffer.from(await pdf.save());
  },
  photo: (paint, random) => jpeg(inFocus(paint, random), 75),
  sideways: (paint, random) => jpeg(inFocus(paint, random).rotate(random.pick([90, 180, 270])), 75),
  forwarded: async (paint, random) => jpeg(await shrunk(inFocus(paint, random)), 55),
  blurred: async (paint, random) =>
    jpeg(await shrunk(photographed(paint, random).blur(between(random, 3.5, 7))), 70),
};
