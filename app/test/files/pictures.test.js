import { fixtures, sizeOfImage } from "../support/files/attaching";
import { UNCROPPED, WHOLE_PICTURE } from "#rules/crop";
import { discardPicture, openPickedFile } from "../../src/services/files/pickedFile";
import { cropAndCompress } from "../../src/services/files/pictures";
import { cachedFiles, contentOf, emptyCache, writeToCache } from "../support/files/fileSystem";
import { unreleased } from "../support/files/imageManipulator";
import { requireInNode } from "../support/files/node";

const sharp = requireInNode("sharp");
const BOTTOM_HALF = { frame: { ...WHOLE_PICTURE, top: 0.5 }, turns: 0 };

const prepare = async (content, crop = UNCROPPED, purpose = "document") => {
  emptyCache();
  const { picture } = await openPickedFile(writeToCache("photo.jpeg", content), purpose);
  const preview = contentOf(picture.preview.uri);
  const result = await cropAndCompress(picture.source, crop, purpose);
  discardPicture(picture);

  expect(unreleased.size).toBe(0);
  expect(cachedFiles()).toHaveLength(1);
  const image = contentOf(result.uri);
  expect(result).toMatchObject({ bytes: image.length, size: await sizeOfImage(image) });
  return { ...result, image, preview };
};

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  "orientation %i is cropped as it was previewed",
  async (orientation) => {
    const { image, preview, size } = await prepare(
      await fixtures.makeImage({ orientation }),
      BOTTOM_HALF,
    );
    expect(await fixtures.coloursOf(preview)).toEqual(fixtures.QUADRANTS);
    expect(await fixtures.coloursOf(image)).toEqual(["blue", "yellow", "blue", "yellow"]);
    expect(size).toEqual({ width: 600, height: 400 });
  },
);

test("a crop of a turned picture comes out turned", async () => {
  const { image, size } = await prepare(await fixtures.makeImage(), { ...BOTTOM_HALF, turns: 1 });
  expect(await fixtures.coloursOf(image)).toEqual(["yellow", "green", "yellow", "green"]);
  expect(size).toEqual({ width: 800, height: 300 });
});

test("the crop is cut from the original, and only the preview is small", async () => {
  const photo = await fixtures.makeImage({ width: 3000, height: 4000 });
  const quarter = { frame: { ...WHOLE_PICTURE, right: 0.5, bottom: 0.5 }, turns: 0 };
  const { size, preview } = await prepare(photo, quarter);
  expect(size).toEqual({ width: 1500, height: 2000 });
  expect(await sizeOfImage(preview)).toEqual({ width: 960, height: 1280 });
  expect((await prepare(photo, UNCROPPED, "photo")).size).toEqual({ width: 600, height: 800 });
});

test("a noisy 48 MP photo ends under 2 MB, in proportion, with no GPS", async () => {
  const photo = await fixtures.makeNoisyImage({ width: 6048, height: 8064, quality: 30 });
  const { image, bytes, size } = await prepare(photo);
  expect(bytes).toBeLessThan(2_000_000);
  expect(size).toEqual({ width: 1650, height: 2200 });
  expect((await sharp(image).metadata()).exif).toBeUndefined();
});

test.each(["png", "webp"])(
  "a transparent %s stays transparent, for the server to lay on white",
  async (format) => {
    const { image } = await prepare(await fixtures.makeTransparentImage(format));
    const onWhite = await sharp(image).flatten({ background: "white" }).toBuffer();
    expect(await fixtures.coloursOf(onWhite)).toEqual(["black", "white", "white", "white"]);
  },
);

test("a transparent picture that is too heavy is shrunk to fit", async () => {
  const noisy = await fixtures.makeNoisyImage({ width: 1500, height: 1500, format: "png" });
  const { bytes, size } = await prepare(await sharp(noisy).ensureAlpha(0.5).toBuffer());
  expect(bytes).toBeLessThan(2_000_000);
  expect(size.width).toBe(size.height);
});

test("a sliver of a picture keeps its short side", async () => {
  const { size } = await prepare(await fixtures.makeImage({ width: 9000, height: 2 }));
  expect(size).toEqual({ width: 2200, height: 1 });
});

for (const { file, content, kind, format, width, height } of fixtures.publicFiles) {
  if (kind !== "image" || format === "heic") continue;
  test(`public file ${file} is ready to upload`, async () => {
    const { bytes, size } = await prepare(content);
    expect(bytes).toBeLessThan(2_000_000);
    expect(size.width / size.height).toBeCloseTo(width / height, 2);
  });
}
