import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import {
  coloursOf,
  makeImage,
  makeNoisyImage,
  makeTransparentImage,
  makeUndecodableHeic,
  publicFiles,
} from "../server/test/support/files.js";
import { START } from "../server/test/support/world.js";
import { chooseFile, cropAndUpload, dragCrop, makePagePhoto } from "./support/attach.js";
import { SMALL_PHONE, startJourney } from "./support/journey.js";

const LABEL = "RERA certificate";

const atCertificate = async (t, options) => {
  const world = await startJourney(t);
  const owner = await world.signIn();
  const page = await world.open(owner, "", { viewport: SMALL_PHONE, ...options });
  const sentSizes = [];
  world.app.server.on("request", ({ method, url, headers }) => {
    if (method === "POST" && url === "/uploads") sentSizes.push(Number(headers["content-length"]));
  });

  /** Picks the picture, runs `edit` on the crop screen, and gives what the server stored. */
  const attach = async (content, edit, picking) => {
    await chooseFile(page, LABEL, content, picking);
    await page.getByTestId("crop-frame").waitFor();
    await page.settle();
    await edit?.();
    const { bytes: image } = await owner.get(await cropAndUpload(page));
    const { width, height, exif } = await sharp(image).metadata();
    return { image, width, height, exif, sentBytes: sentSizes.at(-1) };
  };
  return { page, attach };
};

/** A mouse moves by whole pixels of the preview, each of which is a few of the picture's. */
const assertSize = (stored, width, height) =>
  assert.ok(
    Math.abs(stored.width - width) <= 4 && Math.abs(stored.height - height) <= 4,
    `${stored.width} x ${stored.height} is not ${width} x ${height}`,
  );

const meanDifference = async (one, other, width, height) => {
  const greyOf = (image) =>
    sharp(image).resize(width, height, { fit: "fill" }).greyscale().raw().toBuffer();
  const [a, b] = await Promise.all([greyOf(one), greyOf(other)]);
  return a.reduce((sum, value, at) => sum + Math.abs(value - b[at]), 0) / a.length;
};

test("what the frame holds is what is stored, in all eight EXIF orientations", async (t) => {
  const { page, attach } = await atCertificate(t);
  for (let orientation = 1; orientation <= 8; orientation += 1) {
    const stored = await attach(await makeImage({ orientation }), async () => {
      const preview = await page.getByRole("img", { name: "The picture to crop" }).screenshot();
      const inside = [
        [0.2, 0.2],
        [0.8, 0.2],
        [0.2, 0.8],
        [0.8, 0.8],
      ];
      assert.deepEqual(await coloursOf(preview, inside), ["red", "green", "blue", "yellow"]);
      await dragCrop(page, "top-left", { x: 0.25, y: 0.55 });
    });
    assertSize(stored, 450, 360);
    // The picture's middle now lies a third of the way across.
    const colours = await coloursOf(stored.image, [
      [0.3, 0.05],
      [0.37, 0.05],
      [0.05, 0.95],
      [0.95, 0.95],
    ]);
    assert.deepEqual(colours, ["blue", "yellow", "blue", "yellow"], `orientation ${orientation}`);
  }
});

test("a crop made after rotating comes out as it was shown", async (t) => {
  const { page, attach } = await atCertificate(t);
  const topAfter = { 1: ["blue", "red"], 2: ["yellow", "blue"], 3: ["green", "yellow"] };
  for (const turns of [1, 2, 3]) {
    const stored = await attach(await makeImage({ orientation: 7 }), async () => {
      for (let turn = 0; turn < turns; turn += 1) await page.button("Rotate").click();
      await dragCrop(page, "bottom", { y: -0.6 });
    });
    assert.deepEqual(await coloursOf(stored.image), [...topAfter[turns], ...topAfter[turns]]);
    assertSize(stored, ...(turns === 2 ? [600, 320] : [800, 240]));
  }
});

test("the frame moves whole, resets, and steps without dragging", async (t) => {
  const { page, attach } = await atCertificate(t, { clock: START });
  const moved = await attach(await makeImage(), async () => {
    await dragCrop(page, "bottom-right", { x: -0.6, y: -0.6 });
    await page.shot("crop");
    await page.checkAccess();
    await dragCrop(page, "frame", { x: 1.9 });
  });
  assertSize(moved, 240, 320);
  assert.deepEqual(await coloursOf(moved.image), ["green", "green", "green", "green"]);

  const stepped = await attach(await makeImage(), async () => {
    await dragCrop(page, "left", { x: 0.5 });
    await page.button("Rotate").click();
    await page.button("Reset").click();
    // With time stopped, the keys come while a second tap would still be ignored.
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
    await page.button("Adjust").click();
    await page.getByRole("tab", { name: "Bottom" }).press("Enter");
    for (let step = 0; step < 4; step += 1)
      await page.button("Move in the bottom edge").press("Enter");
    await page.clock.resume();
  });
  assert.deepEqual([stepped.width, stepped.height], [600, 720]);
});

test("a finger drags the frame too", async (t) => {
  const { page, attach } = await atCertificate(t, { hasTouch: true, isMobile: true });
  const stored = await attach(await makeImage(), async () => {
    const { x, y, width, height } = await page.getByTestId("crop-frame").boundingBox();
    const screen = await page.context().newCDPSession(page);
    // The finger rests between its moves, since a tap after a flick would only stop the flick.
    let timestamp = Date.now() / 1000 - 2;
    const touch = (type, touchPoints) =>
      screen.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp: (timestamp += 0.3) });
    const at = (down) => [{ x: x + width / 4, y: y + 15 + down * height }];
    await touch("touchStart", at(0));
    for (const down of [0.2, 0.4, 0.5, 0.5]) await touch("touchMove", at(down));
    await touch("touchEnd", []);
  });
  assertSize(stored, 600, 400);
});

test("every handle dragged past its edge leaves the whole of a 1683 x 2243 photo", async (t) => {
  const { page, attach } = await atCertificate(t);
  const stored = await attach(await makeImage({ width: 1683, height: 2243 }), async () => {
    for (const grip of "top bottom left right top-left top-right bottom-left bottom-right".split(
      " ",
    )) {
      await dragCrop(page, grip, {
        x: grip.includes("left") ? -0.12 : 0.12,
        y: grip.includes("top") ? -0.12 : 0.12,
      });
    }
  });
  assert.deepEqual([stored.width, stored.height], [1651, 2200]);
});

test("a 12 MP photo of a page leaves at 600 KB or less, with its small print", async (t) => {
  const { attach } = await atCertificate(t);
  const photo = await makePagePhoto();
  const stored = await attach(photo, null, { source: "Take a photo" });
  assert.ok(stored.sentBytes <= 600_000, `${stored.sentBytes} bytes were sent`);
  assert.deepEqual([stored.width, stored.height], [1650, 2200]);

  // At half this size the print can still just be read; the result must be well clear of that.
  const halfSize = await sharp(photo).resize(825).toBuffer();
  const lossOf = (image) => meanDifference(photo, image, 1650, 2200);
  assert.ok((await lossOf(stored.image)) < 0.6 * (await lossOf(halfSize)));
});

test("a noisy 48 MP photo leaves under 2 MB, in proportion, with no GPS", async (t) => {
  const { attach } = await atCertificate(t);
  const stored = await attach(await makeNoisyImage({ width: 6048, height: 8064, quality: 30 }));
  assert.ok(stored.sentBytes < 2_000_000);
  assert.deepEqual([stored.width, stored.height, stored.exif], [1650, 2200, undefined]);
});

test("transparency ends on white, and a picture that will not open changes nothing", async (t) => {
  const { page, attach } = await atCertificate(t);
  for (const format of ["png", "webp"]) {
    const { image } = await attach(await makeTransparentImage(format), null, {
      source: "Choose from library",
    });
    assert.deepEqual(await coloursOf(image), ["black", "white", "white", "white"]);
  }
  await page.field("RERA number").fill("A51800012345");
  await chooseFile(page, LABEL, makeUndecodableHeic());
  await page.see("can't open that picture");
  await page.see("Uploaded");
  await page.seeValue("RERA number", "A51800012345");
});

if (publicFiles.length > 0) {
  test("public pictures come through upright, or are refused in plain words", async (t) => {
    const { page, attach } = await atCertificate(t);
    const pictures = publicFiles.filter(({ kind }) => kind === "image");
    for (const { file, content, format, width, height } of pictures) {
      if (format === "heic") {
        await chooseFile(page, LABEL, content);
        await page.see("can't open that picture");
        continue;
      }
      const stored = await attach(content);
      assert.ok(Math.abs(stored.width / stored.height - width / height) < 0.01, file);
      assert.ok(stored.sentBytes < 2_000_000 && !stored.exif, file);
    }

    const halves = [];
    for (const { content } of pictures.filter(({ file }) => file.startsWith("orientation-"))) {
      halves.push((await attach(content, () => dragCrop(page, "top", { y: 0.5 }))).image);
    }
    for (const half of halves) assert.ok((await meanDifference(halves[0], half, 120, 90)) < 4);
  });
}
