// How the app shrinks a picture. An encoder promises no size, so each try is measured.

export const PICTURE_BYTES_CEILING = 2_000_000;

/** `aimBytes` is worth some quality; only the ceiling is worth pixels, which small print needs. */
export const PICTURE_TARGETS = {
  document: { longSide: 2200, aimBytes: 550_000, leastReadable: { long: 900, short: 300 } },
  photo: { longSide: 800, aimBytes: 200_000, leastReadable: { long: 200, short: 150 } },
  picture: { longSide: 1400, aimBytes: 200_000, leastReadable: { long: 100, short: 50 } },
};

const FIRST_QUALITY = 0.7;
const MIN_QUALITY = 0.4;

export const firstTry = (purpose, size) => ({
  longSide: Math.min(PICTURE_TARGETS[purpose].longSide, Math.max(size.width, size.height)),
  quality: FIRST_QUALITY,
});

/** What to try after an encoding of `bytes`, or null to keep it. PNG has no quality to give up. */
export const nextTry = (purpose, { longSide, quality }, { bytes, lossless }) => {
  const { aimBytes } = PICTURE_TARGETS[purpose];
  if (!lossless && bytes > aimBytes && quality > MIN_QUALITY) {
    const step = bytes > 1.3 * aimBytes ? 0.3 : 0.15;
    return { longSide, quality: Math.max(MIN_QUALITY, Number((quality - step).toFixed(2))) };
  }
  if (bytes < PICTURE_BYTES_CEILING) return null;
  const scale = 0.9 * Math.sqrt(PICTURE_BYTES_CEILING / bytes);
  return { longSide: Math.floor(longSide * scale), quality };
};

export const isTooSmallToRead = (purpose, { width, height }) => {
  const { long, short } = PICTURE_TARGETS[purpose].leastReadable;
  return Math.max(width, height) < long || Math.min(width, height) < short;
};
