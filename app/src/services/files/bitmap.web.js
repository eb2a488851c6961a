// The browser's own canvas. expo-image-manipulator's web build encodes a full-size PNG at every
// step and resizes in JavaScript, which takes seconds for a phone's photo.
import { shrinkTo, turnedSize } from "#rules/crop";
import { blobOf } from "./localFile";

const draw = (image, { area, turns, longSide }) => {
  const { width, height } = shrinkTo(area, longSide);
  const canvas = document.createElement("canvas");
  Object.assign(canvas, turnedSize({ width, height }, turns));
  const context = canvas.getContext("2d", { alpha: false });
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(canvas.width / 2, canvas.height / 2);
  context.rotate((turns * Math.PI) / 2);
  // Plain sampling is exact enough down to half size, and several times quicker.
  context.imageSmoothingQuality = width * 2 < area.width ? "medium" : "low";
  const from = [area.originX, area.originY, area.width, area.height];
  context.drawImage(image, ...from, -width / 2, -height / 2, width, height);
  return canvas;
};

const bitmapOfCanvas = (canvas) => ({
  size: { width: canvas.width, height: canvas.height },
  async save(quality) {
    const blob = await new Promise((resolve) => canvas.toBlob(resolve, "image/jpeg", quality));
    return { uri: URL.createObjectURL(blob), bytes: blob.size };
  },
  release: () => Object.assign(canvas, { width: 0, height: 0 }),
});

/** Decoding applies the EXIF orientation. What is cut from it lies on white. */
export const openBitmap = async ({ uri }) => {
  const image = await createImageBitmap(await blobOf(uri));
  return {
    size: { width: image.width, height: image.height },
    lossless: false,
    cut: async (edits) => bitmapOfCanvas(draw(image, edits)),
    release: () => image.close(),
  };
};
