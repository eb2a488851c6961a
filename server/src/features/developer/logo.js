// The logo travels inside /config and the buyer's page, so it is small whatever was uploaded.
import { readFile } from "node:fs/promises";

// Twice the size at which it is drawn.
const BOX = { width: 400, height: 112, fit: "inside" };
const MAX_BYTES = 8000;

/** `{uri, width, height}` from an uploaded picture, which inspection has already rewritten. */
export const makeLogo = async (path) => {
  const { default: sharp } = await import("sharp");
  const small = sharp(await readFile(path)).resize(BOX);
  for (let quality = 90; ; quality -= 8) {
    const encoding = small.clone().jpeg({ quality, mozjpeg: true });
    const { data, info } = await encoding.toBuffer({ resolveWithObject: true });
    if (data.length <= MAX_BYTES || quality < 8) {
      const { width, height } = info;
      return { uri: `data:image/jpeg;base64,${data.toString("base64")}`, width, height };
    }
  }
};
