import sharp from "sharp";
import { noise } from "../../server/test/support/files.js";

/** Opens the sheet of the AttachField with this label, and answers the chooser with `content`. */
export const chooseFile = async (page, label, content, options = {}) => {
  const { source = "Choose a file", name = "scan", mimeType = "image/jpeg" } = options;
  await page.getByRole("button", { name: new RegExp(`^(${label}: Add|Replace ${label})`) }).click();
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.sheet().getByRole("button", { name: source }).click(),
  ]);
  await chooser.setFiles({ name, mimeType, buffer: content });
};

/** Runs the action, and gives the url of the upload that it starts. */
export const uploadedBy = async (page, action, timeout) => {
  const [reply] = await Promise.all([page.waitForResponse("**/uploads", { timeout }), action()]);
  return (await reply.json()).url;
};

/** From the crop screen to a finished upload. Gives its url. */
export const cropAndUpload = async (page) => {
  await page.button("Crop").click();
  return uploadedBy(page, () => page.button("Use this photo").click());
};

/** Drags a handle such as `top-left`, or `frame` itself, by fractions of the frame's size. */
export const dragCrop = async (page, grip, { x = 0, y = 0 }) => {
  const target = page.getByTestId(grip === "frame" ? "crop-frame" : `crop-handle-${grip}`);
  await target.hover();
  const [frame, box] = [
    await page.getByTestId("crop-frame").boundingBox(),
    await target.boundingBox(),
  ];
  const from = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.down();
  await page.mouse.move(from.x + x * frame.width, from.y + y * frame.height, { steps: 4 });
  await page.mouse.up();
  await page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );
};

/** How much of a picture is darker than paper, from 0 to 1. */
export const inkIn = async (image) => {
  const grey = await sharp(image).greyscale().raw().toBuffer();
  return grey.filter((value) => value < 180).length / grey.length;
};

const SMALL_PRINT =
  "The agent shall not facilitate the sale of any plot, apartment or building in a project that is not registered, and shall keep books of account";

/** A 12 MP photo of an A4 page full of 8-point print, unevenly lit, with a sensor's noise. */
export const makePagePhoto = async () => {
  const [width, height] = [3000, 4000];
  const lines = Array.from(
    { length: 48 },
    (_, row) =>
      `<text x="260" y="${760 + row * 62}" font-size="35">${row + 1}. ${SMALL_PRINT}.</text>`,
  );
  const page = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="light" y2="1"><stop stop-color="#f4f0e6"/><stop offset="1" stop-color="#c9c3b4"/></linearGradient>
    <rect width="100%" height="100%" fill="#5a4634"/>
    <g transform="rotate(0.7 1500 2000)" font-family="sans-serif" fill="#23211f">
      <rect x="170" y="120" width="2660" height="3760" fill="url(#light)"/>
      <text x="260" y="420" font-size="110">Sample registration certificate</text>
      <text x="260" y="580" font-size="56">Number A51800012345, valid to 31/12/2034</text>
      ${lines.join("")}
    </g></svg>`;
  const pixels = await sharp(Buffer.from(page)).removeAlpha().blur(0.8).raw().toBuffer();
  const grain = noise(pixels.length);
  const grainy = new Uint8ClampedArray(pixels).map((value, at) => value + (grain[at] % 21) - 10);
  return sharp(grainy, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 92 })
    .toBuffer();
};
