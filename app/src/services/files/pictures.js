import { firstTry, nextTry } from "#rules/compression";
import { UNCROPPED, cropInPixels } from "#rules/crop";
import { openBitmap } from "./bitmap";
import { discardFile } from "./localFile";

const PREVIEW = { longSide: 1280, quality: 0.8 };

const using = async (opening, work) => {
  const bitmap = await opening;
  try {
    return await work(bitmap);
  } finally {
    bitmap.release();
  }
};

/** A small upright copy to crop on, with the `size` of the upright original. */
export const makePreview = (source) =>
  using(openBitmap(source), (original) => {
    const { size } = original;
    const whole = { area: cropInPixels(UNCROPPED, size), turns: 0, longSide: PREVIEW.longSide };
    return using(original.cut(whole), async (small) => {
      const { uri } = await small.save(PREVIEW.quality);
      return { uri, size };
    });
  });

/** Cuts the crop from the original, and only then shrinks it, so that small print survives. */
export const cropAndCompress = (source, crop, purpose) =>
  using(openBitmap(source), async (original) => {
    const area = cropInPixels(crop, original.size);
    let attempt = firstTry(purpose, area);
    let result;

    const saveAtThisSize = async (bitmap) => {
      const { longSide } = attempt;
      while (attempt?.longSide === longSide) {
        if (result) discardFile(result.uri);
        result = { kind: "image", size: bitmap.size, ...(await bitmap.save(attempt.quality)) };
        attempt = nextTry(purpose, attempt, { bytes: result.bytes, lossless: original.lossless });
      }
    };
    while (attempt) {
      const edits = { area, turns: crop.turns, longSide: attempt.longSide };
      await using(original.cut(edits), saveAtThisSize);
    }
    return result;
  });
