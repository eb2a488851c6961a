// expo-image-manipulator on real pixels, with Android's refusals and rounding.
import { contentOf, writeToCache } from "./fileSystem";
import { requireInNode } from "./node";

const sharp = (...args) => requireInNode("sharp")(...args);
const from = ({ data, info }) => sharp(data, { raw: info });
const pixelsOf = (image) => image.raw().toBuffer({ resolveWithObject: true });

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };
/** The contexts and images that hold memory. */
export const unreleased = new Set();

class Shared {
  constructor(pixels) {
    this.held = pixels;
    unreleased.add(this);
  }
  get pixels() {
    if (!unreleased.has(this)) throw new Error("Cannot use a shared object that was released.");
    return this.held;
  }
  release() {
    unreleased.delete(this);
  }
}

class ImageRef extends Shared {
  get width() {
    return this.pixels.info.width;
  }
  get height() {
    return this.pixels.info.height;
  }
  async saveAsync({ format, compress }) {
    const image = from(this.pixels);
    const encoded =
      format === SaveFormat.PNG
        ? image.png()
        : image.flatten({ background: "black" }).jpeg({ quality: Math.trunc(compress * 100) });
    const uri = writeToCache(`saved.${format}`, await encoded.toBuffer());
    return { uri, width: this.width, height: this.height };
  }
}

class Context extends Shared {
  edit(change) {
    this.held = this.pixels.then((pixels) => pixelsOf(change(from(pixels), pixels.info)));
    return this;
  }
  /** Fails on an area that overflows or is not whole. */
  crop({ originX: left, originY: top, width, height }) {
    return this.edit((image) => image.extract({ left, top, width, height }));
  }
  resize({ width, height }) {
    return this.edit((image, size) => {
      const ratio = size.width / size.height;
      return image.resize(
        width ?? Math.trunc(height * ratio),
        height ?? Math.trunc(width / ratio),
        { fit: "fill" },
      );
    });
  }
  rotate(degrees) {
    return this.edit((image) => image.rotate(degrees));
  }
  async renderAsync() {
    return new ImageRef(await this.pixels);
  }
}

const load = (uri) =>
  pixelsOf(sharp(contentOf(uri)).autoOrient()).catch(() => {
    throw Object.assign(new Error("Image context lost"), { code: "ERR_IMAGE_CONTEXT_LOST" });
  });

export const ImageManipulator = {
  manipulate: (source) =>
    new Context(typeof source === "string" ? load(source) : Promise.resolve(source.pixels)),
};
