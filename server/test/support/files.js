import assert from "node:assert/strict";
import { createCipheriv, createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { deflateSync } from "node:zlib";
import { PDFDocument, PDFHexString, PDFName } from "pdf-lib";
import sharp from "sharp";
import { samplePdf } from "../../src/demo/sample-files.js";

/** The same incompressible bytes on every run. */
export const noise = (length) =>
  createCipheriv("aes-128-ctr", Buffer.alloc(16), Buffer.alloc(16)).update(Buffer.alloc(length));

/** A PDF with these lines of text; `bytes` pads it to exactly that size. */
export const makePdf = async ({ title = "Certificate", lines, bytes } = {}) => {
  const plain = await samplePdf({ title, lines });
  if (!bytes) return plain;
  const padded = async (length) => {
    const pdf = await PDFDocument.load(plain);
    pdf.context.register(pdf.context.stream(noise(length)));
    return Buffer.from(await pdf.save({ useObjectStreams: false }));
  };
  const nearly = await padded(bytes - plain.length - 4096);
  return Buffer.concat([nearly, Buffer.alloc(bytes - nearly.length, "\n")]);
};

/** A small PDF whose one page takes many seconds, and much memory, to read. */
export const makeHeavyPdf = async () => {
  const pdf = await PDFDocument.create();
  const drawing = deflateSync(Buffer.alloc(100_000_000, "0 0 m "));
  const stream = pdf.context.register(pdf.context.stream(drawing, { Filter: "FlateDecode" }));
  pdf.addPage().node.set(PDFName.of("Contents"), stream);
  return Buffer.from(await pdf.save());
};

// ISO 32000-1, 7.6.3: the standard security handler, revision 2.
const PASSWORD_PAD = Buffer.from(
  "28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a",
  "hex",
);

const rc4 = (key, data) => {
  const state = Array.from({ length: 256 }, (_, index) => index);
  const swap = (a, b) => ([state[a], state[b]] = [state[b], state[a]]);
  for (let i = 0, j = 0; i < 256; i += 1) swap(i, (j = (j + state[i] + key[i % key.length]) % 256));
  let j = 0;
  return data.map((byte, index) => {
    const i = (index + 1) % 256;
    swap(i, (j = (j + state[i]) % 256));
    return byte ^ state[(state[i] + state[j]) % 256];
  });
};

/** An encrypted PDF of one blank page. With no `password` it opens for anyone. */
export const makeEncryptedPdf = async ({ password = "" } = {}) => {
  const [owner, id, permissions] = [noise(32), noise(16), Buffer.from("fcffffff", "hex")];
  const padded = Buffer.concat([Buffer.from(password), PASSWORD_PAD]).subarray(0, 32);
  const digest = createHash("md5").update(Buffer.concat([padded, owner, permissions, id]));
  const user = rc4(digest.digest().subarray(0, 5), PASSWORD_PAD);
  const hex = (bytes) => PDFHexString.of(bytes.toString("hex"));

  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.addPage();
  const { context } = pdf;
  const handler = { Filter: "Standard", V: 1, R: 2, P: -4, O: hex(owner), U: hex(user) };
  context.trailerInfo.Encrypt = context.register(context.obj(handler));
  context.trailerInfo.ID = context.obj([hex(id), hex(id)]);
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
};

/** A page as an office scanner writes it: one fax-coded picture, half of it black, and no text. */
export const makeScannedPdf = async () => {
  const size = { Width: 128, Height: 128 };
  const tiff = await sharp({ create: { width: 64, height: 128, channels: 3, background: "black" } })
    .extend({ right: 64, background: "white" })
    .toColourspace("b-w")
    .tiff({ compression: "ccittfax4", bitdepth: 1 })
    .toBuffer();
  // Its one strip lies between the header and the directory that the header points at.
  const strip = tiff.subarray(8, tiff.readUInt32LE(4));

  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const picture = context.stream(strip, {
    ...size,
    Subtype: "Image",
    ColorSpace: "DeviceGray",
    BitsPerComponent: 1,
    Filter: "CCITTFaxDecode",
    DecodeParms: { K: -1, Columns: size.Width },
  });
  const page = pdf.addPage([400, 400]).node;
  const name = page.newXObject("Scan", context.register(picture));
  page.addContentStream(context.register(context.stream(`400 0 0 400 0 0 cm ${name} Do`)));
  return Buffer.from(await pdf.save());
};

export const COLOURS = {
  red: [220, 30, 30],
  green: [30, 170, 60],
  blue: [30, 60, 220],
  yellow: [240, 220, 40],
  white: [255, 255, 255],
  black: [0, 0, 0],
};
export const QUADRANTS = ["red", "green", "blue", "yellow"];

// How a camera lays out the pixels that each EXIF orientation puts upright.
const AS_STORED = {
  1: { turn: 0 },
  2: { turn: 0, mirror: true },
  3: { turn: 180 },
  4: { turn: 180, mirror: true },
  5: { turn: 270, mirror: true },
  6: { turn: 270 },
  7: { turn: 90, mirror: true },
  8: { turn: 90 },
};

/** Shown upright, it is red and green above blue and yellow, and `width` by `height`. */
export const makeImage = async (options = {}) => {
  const { width = 600, height = 800, format = "jpeg", orientation = 1, exif = {} } = options;
  const { turn, mirror = false } = AS_STORED[orientation];
  const pixels = Buffer.from(QUADRANTS.flatMap((name) => COLOURS[name]));
  const upright = await sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } })
    .resize(width, height, { kernel: "nearest", fit: "fill" })
    .raw()
    .toBuffer();
  return sharp(upright, { raw: { width, height, channels: 3 } })
    .flop(mirror)
    .rotate(turn)
    .withExif(exif)
    .withMetadata({ orientation })
    .toFormat(format)
    .toBuffer();
};

export const GPS = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "19/1 4/1 0/1" } };

/** The worst case for an encoder. */
export const makeNoisyImage = ({ width, height, format = "jpeg", quality = 50 }) =>
  sharp(noise(width * height * 3), { raw: { width, height, channels: 3 } })
    .withExif(GPS)
    .toFormat(format, format === "png" ? {} : { quality })
    .toBuffer();

/** A black block in the top left quarter, on a ground that is transparent black. */
export const makeTransparentImage = (format = "png") =>
  sharp({ create: { width: 500, height: 500, channels: 4, background: "black" } })
    .extend({ right: 500, bottom: 500, background: { r: 0, g: 0, b: 0, alpha: 0 } })
    .toFormat(format)
    .toBuffer();

/** The first bytes of a HEIC photo: enough to be told as one, and not to be decoded. */
export const makeUndecodableHeic = () =>
  Buffer.concat([Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic"), noise(2000)]);

const CORNERS = [0.1, 0.9].flatMap((y) => [0.1, 0.9].map((x) => [x, y]));

/** The names of the colours at these `[x, y]` fractions; by default, near the four corners. */
export const coloursOf = async (image, points = CORNERS) => {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  return points.map(([x, y]) => {
    const at =
      (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
    const isNear = (rgb) =>
      rgb.every((value, channel) => Math.abs(value - data[at + channel]) < 25);
    const name = Object.keys(COLOURS).find((colour) => isNear(COLOURS[colour]));
    return name ?? `rgb(${data.subarray(at, at + 3).join()})`;
  });
};

const { SAMPLE_UPLOADS_DIR } = process.env;

/** Files from the field, described by the `expected.json` in SAMPLE_UPLOADS_DIR; none if unset. */
export const publicFiles = SAMPLE_UPLOADS_DIR
  ? JSON.parse(readFileSync(join(SAMPLE_UPLOADS_DIR, "expected.json"), "utf8")).map((file) => ({
      ...file,
      content: readFileSync(join(SAMPLE_UPLOADS_DIR, file.file)),
    }))
  : [];

/** The multipart body that a client sends: `{payload, headers}`. */
export const multipartOf = async (content, { field = "file", name = "upload", type } = {}) => {
  const form = new FormData();
  form.append(field, new Blob([content], { type }), name);
  const encoded = new Response(form);
  return {
    headers: { "content-type": encoded.headers.get("content-type") },
    payload: Buffer.from(await encoded.arrayBuffer()),
  };
};

/** Posts a file, and gives the whole reply. */
export const sendFile = async (client, content, part) => {
  const { payload, headers } = await multipartOf(content, part);
  return client.post("/uploads", payload, headers);
};

/** Uploads a file that must be accepted, and gives its url. */
export const upload = async (client, content) => {
  const { status, body } = await sendFile(client, content);
  assert.equal(status, 201, JSON.stringify(body));
  return body.url;
};

export const uploadPdf = async (client, options) => upload(client, await makePdf(options));

export const uploadImage = async (client, options) => upload(client, await makeImage(options));
