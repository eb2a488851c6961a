// pdf.js decodes a picture whole, and a colour scan at 600 dpi would take more memory than the
// reader may have. sharp shrinks a JPEG as it decodes it.
import { PDFDocument, PDFName, PDFRawStream } from "pdf-lib";
import sharp from "sharp";

const MAX_PIXELS = 5_000_000;

const entry = ({ dict }, name) => dict.lookup(PDFName.of(name));

const isLargeJpeg = (object) =>
  object instanceof PDFRawStream &&
  /^\W*DCTDecode\W*$/.test(entry(object, "Filter")) &&
  Number(entry(object, "Width")) * Number(entry(object, "Height")) > MAX_PIXELS;

const shrinkScans = async (content, longSide) => {
  const pdf = await PDFDocument.load(content, { updateMetadata: false, parseSpeed: Infinity });
  const large = pdf.context.enumerateIndirectObjects().filter(([, object]) => isLargeJpeg(object));
  for (const [reference, { dict, contents }] of large) {
    const { data, info } = await sharp(contents)
      .resize(longSide, longSide, { fit: "inside" })
      .jpeg({ quality: 90 })
      .toBuffer({ resolveWithObject: true });
    const picture = {
      ...{ Subtype: "Image", Filter: "DCTDecode", ColorSpace: "DeviceRGB", BitsPerComponent: 8 },
      ...{ Width: info.width, Height: info.height, SMask: dict.get(PDFName.of("SMask")) },
    };
    pdf.context.assign(reference, pdf.context.stream(data, picture));
  }
  return large.length > 0 ? pdf.save({ updateFieldAppearances: false }) : content;
};

/**
 * The same PDF, with each very large JPEG in it no longer than `longSide`. pdf-lib is stricter than
 * pdf.js and cannot decrypt, so a file that it refuses is left as it is.
 */
export const withScansShrunk = async (content, longSide) =>
  content.includes("DCTDecode") ? shrinkScans(content, longSide).catch(() => content) : content;
