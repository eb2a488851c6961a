import { rename, writeFile } from "node:fs/promises";
import sharp from "sharp";
import { shrinkTo } from "#rules/crop";
import { FILE_LIMITS, FILE_PROBLEMS } from "#rules/files";

sharp.cache(false);
sharp.concurrency(1);

const MAX_STORED_PIXELS = 17_000_000;
const LONGEST_JPEG_SIDE = 65_500;
const QUALITIES = [85, 65];

// Phone cameras write harmless oddities, which "warning" would refuse.
const decode = (content) => sharp(content, { failOn: "error", limitInputPixels: false });

// sharp writes no metadata unless it is asked to.
const encodeWithinLimit = async (content, size) => {
  let encoded;
  for (const quality of QUALITIES) {
    encoded = await decode(content)
      .autoOrient()
      .flatten({ background: "white" })
      .resize({ ...size, fit: "fill" })
      .jpeg({ quality })
      .toBuffer();
    if (encoded.length <= FILE_LIMITS.imageBytes) return encoded;
  }
  const scale = 0.9 * Math.sqrt(FILE_LIMITS.imageBytes / encoded.length);
  return encodeWithinLimit(content, shrinkTo(size, scale * Math.max(size.width, size.height)));
};

const clean = async (content) => {
  const { autoOrient: size } = await decode(content).metadata();
  const pixels = size.width * size.height;
  if (pixels > FILE_LIMITS.imagePixels) return { problem: FILE_PROBLEMS.imageTooManyPixels };

  const longSide = Math.max(size.width, size.height) * Math.sqrt(MAX_STORED_PIXELS / pixels);
  const stored = shrinkTo(size, Math.min(longSide, LONGEST_JPEG_SIDE));
  return { jpeg: await encodeWithinLimit(content, stored) };
};

/** Decodes the picture in full, and writes it to `path` as an upright JPEG on white. */
export const cleanImage = async (content, path) => {
  const { jpeg, problem } = await clean(content).catch(() => ({
    problem: FILE_PROBLEMS.imageDamaged,
  }));
  if (problem) return { problem };
  // A process that is ended here leaves a whole picture for the next to open.
  await writeFile(`${path}.clean`, jpeg, { mode: 0o600 });
  await rename(`${path}.clean`, path);
  return { kind: "image", bytes: jpeg.length, pages: null, text: null };
};
