// A picture here is `{data, width, height}`, one byte of grey to a pixel.
import sharp from "sharp";

sharp.cache(false);
sharp.concurrency(1);

export const WHITE = 255;

export const toSharp = ({ data, width, height, channels = 1 }) =>
  sharp(data, { raw: { width, height, channels } });

export const toPicture = async (pipeline) => {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
};

export const toGrey = (pipeline) => toPicture(pipeline.toColourspace("b-w"));

export const turned = (picture, degrees) =>
  toSharp(picture).rotate(degrees, { background: "white" });

export const median = (numbers) => [...numbers].sort((a, b) => a - b)[numbers.length >> 1];
