// pdf.js draws what it can of a damaged file, and says nothing of the rest. These find the rest.
import { createRequire } from "node:module";
import { finished } from "node:stream/promises";
import { createInflate, createInflateRaw } from "node:zlib";

// The single-file build, since the inspector starts often.
const { PDFArray, PDFDict, PDFDocument, PDFInvalidObject, PDFName, PDFRawStream, PDFRef } =
  createRequire(import.meta.url)("pdf-lib/dist/pdf-lib.min.js");

/**
 * A PDF lists its objects after the last of them, and so does each later edit of it. Portals pad
 * their files, even with HTML, and some writers leave out the very last mark.
 */
export const isCutShort = (content) => {
  const lastMark = content.lastIndexOf("%%EOF");
  const firstList = lastMark === -1 ? content.lastIndexOf("trailer") : -1;
  const end = Math.max(lastMark, firstList, content.lastIndexOf("startxref"));
  return end === -1 || /\d \d{1,5} obj\b/.test(content.toString("latin1", end));
};

// As a stream, since a small file can inflate to gigabytes.
const errorOf = (create, bytes) =>
  finished(
    create({ chunkSize: 256 * 1024 })
      .resume()
      .end(bytes),
  ).catch((error) => error);

const inflatesWhole = async (bytes) => {
  const error = await errorOf(createInflate, bytes);
  if (!error) return true;
  // Some writers never close their last block, or leave the checksum out or blank.
  const ending = bytes.subarray(-6).toString("hex");
  if (error.code === "Z_BUF_ERROR" && ending.includes("0000ffff")) return true;
  const lacksChecksum = error.code === "Z_BUF_ERROR" || ending.includes("00000000");
  return lacksChecksum && !(await errorOf(createInflateRaw, bytes.subarray(2)));
};

// A download that stopped and went on leaves zeros, which compressed data does not hold.
const hasGap = (bytes) => bytes.includes(Buffer.alloc(512));

// A blank part of a photo can be zeros too, so only decoding it tells.
const isJpegWhole = async (bytes) => {
  if (!hasGap(bytes)) return true;
  const { default: sharp } = await import("sharp");
  return sharp(bytes, { failOn: "warning" })
    .resize(8)
    .toBuffer()
    .then(Boolean, () => false);
};

const LINE_ENDS = 4;
const hasItsLength = (bytes, dict) => {
  const stated = dict.lookup(PDFName.Length)?.asNumber?.();
  return !stated || Math.abs(stated - bytes.length) <= LINE_ENDS;
};

const isStreamWhole = ({ dict, contents }, isEncrypted) => {
  const bytes = Buffer.from(contents.buffer, contents.byteOffset, contents.length);
  const filters = dict.lookup(PDFName.of("Filter"));
  const filter = String(filters instanceof PDFArray ? filters.lookup(0) : filters);
  if (isEncrypted || ["/CCITTFaxDecode", "/JBIG2Decode", "/LZWDecode"].includes(filter)) {
    return hasItsLength(bytes, dict) && !hasGap(bytes);
  }
  if (filter === "/FlateDecode") return bytes.length === 0 || inflatesWhole(bytes);
  if (filter === "/DCTDecode") return hasItsLength(bytes, dict) && isJpegWhole(bytes);
  return filter !== "/JPXDecode" || hasItsLength(bytes, dict);
};

// A page looks the same without what these lead to.
const UNDRAWN = /^\/(Parent|Metadata|PieceInfo|Properties|ToUnicode|CIDSet|OC|ProcSet|Group)$/;

const partsOf = (object) => {
  if (object instanceof PDFArray) return object.asArray();
  const dict = object instanceof PDFRawStream ? object.dict : object;
  if (!(dict instanceof PDFDict)) return [];
  return dict.entries().flatMap(([key, value]) => (UNDRAWN.test(String(key)) ? [] : value));
};

const readDrawn = async (content) => {
  const options = { ignoreEncryption: true, updateMetadata: false, parseSpeed: Infinity };
  const pdf = await PDFDocument.load(content, options);
  const parts = pdf
    .getPages()
    .flatMap(({ node }) => [
      node.get(PDFName.Contents),
      node.getInheritableAttribute(PDFName.Resources),
    ]);
  return { pdf, parts };
};

/** Whether anything that a page draws is missing or corrupt. */
export const hasLostContent = async (content) => {
  // This parser is stricter than readers are, so a file that it cannot follow is left to pdf.js.
  const { pdf, parts } = await readDrawn(content).catch(() => ({ parts: [] }));
  const drawn = new Set(parts);
  for (const part of drawn) {
    const object = part instanceof PDFRef ? (pdf.context.lookup(part) ?? null) : part;
    // Objects that are packed in an encrypted stream are out of this parser's sight.
    if (object === null || object instanceof PDFInvalidObject) {
      if (pdf.isEncrypted) continue;
      return true;
    }
    if (object instanceof PDFRawStream && !(await isStreamWhole(object, pdf.isEncrypted)))
      return true;
    for (const next of partsOf(object)) drawn.add(next);
  }
  return false;
};
