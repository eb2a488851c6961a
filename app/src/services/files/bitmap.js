// Decoded pictures. One of 48 megapixels takes 190 MB, so whoever gets one releases it.
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { shrinkTo } from "#rules/crop";
import { sizeOf } from "./localFile";

const render = async (source, edit) => {
  const context = ImageManipulator.manipulate(source);
  try {
    edit?.(context);
    return await context.renderAsync();
  } finally {
    context.release();
  }
};

// Android samples only four pixels for each one it makes, so one big step breaks thin strokes.
const shrinkInSteps = (context, size, longSide) => {
  const side = size.width >= size.height ? "width" : "height";
  for (let length = size[side]; length > longSide;) {
    length = Math.max(longSide, Math.ceil(length / 2));
    const shrunk = shrinkTo(size, length);
    // Given one side, Android works out the other, and would round a sliver's down to nothing.
    context.resize(Math.min(shrunk.width, shrunk.height) > 8 ? { [side]: length } : shrunk);
  }
};

const bitmapOf = (image, lossless) => ({
  size: { width: image.width, height: image.height },
  lossless,
  async cut({ area, turns, longSide }) {
    const result = await render(image, (context) => {
      context.crop(area);
      shrinkInSteps(context, area, longSide);
      if (turns) context.rotate(90 * turns);
    });
    return bitmapOf(result, lossless);
  },
  async save(quality) {
    const format = lossless ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri } = await image.saveAsync({ format, compress: quality });
    return { uri, bytes: await sizeOf(uri) };
  },
  release: () => image.release(),
});

/** Loading applies the EXIF orientation. Transparency would turn black in a JPEG, so it stays PNG. */
export const openBitmap = async ({ uri, mayBeTransparent }) =>
  bitmapOf(await render(uri), mayBeTransparent);
