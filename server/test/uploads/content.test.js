import assert from "node:assert/strict";
import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before, test } from "node:test";
import sharp from "sharp";
import { FILE_LIMITS, FILE_PROBLEMS } from "#rules/files";
import { loadCaller } from "../../src/access/caller.js";
import { createChildInspector } from "../../src/features/uploads/inspection/child.js";
import { SLOW_LANE } from "../../src/features/uploads/inspection/limits.js";
import { findUpload } from "../../src/features/uploads/service.js";
import { assertRefused } from "../support/client.js";
import {
  GPS,
  QUADRANTS,
  coloursOf,
  makeEncryptedPdf,
  makeHeavyPdf,
  makeImage,
  makeNoisyImage,
  makePdf,
  makeTransparentImage,
  makeUndecodableHeic,
  noise,
  publicFiles,
  sendFile,
  upload,
} from "../support/files.js";
import { startWorld } from "../support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const stored = async (content) => (await world.staff.get(await upload(world.staff, content))).bytes;

const problemWith = async (content, part) => {
  const listing = () => readdir(world.files.directory, { recursive: true });
  const earlier = await listing();
  const { fields } = assertRefused(await sendFile(world.staff, content, part), 422);
  assert.deepEqual(await listing(), earlier, "a refused file leaves nothing");
  return fields.file;
};

const described = async (content) => {
  const caller = await loadCaller(world.app.createContext(), world.staff.id);
  return findUpload({ db: world.db, caller }, await upload(world.staff, content));
};

test("a PDF of exactly 10 MiB is kept byte for byte, and one byte more is refused", async () => {
  const pdf = await makePdf({ bytes: FILE_LIMITS.pdfBytes });
  assert.ok(pdf.equals(await stored(pdf)));
  assert.equal(
    await problemWith(Buffer.concat([pdf, Buffer.from("\n")])),
    FILE_PROBLEMS.pdfTooLarge,
  );
});

test("a file is judged by its content, never by its name or declared type", async () => {
  const reply = await sendFile(world.staff, await makePdf(), {
    name: "../a.png",
    type: "image/png",
  });
  const { headers } = await world.staff.get(reply.body.url);
  assert.equal(headers["content-type"], "application/pdf");
  assert.match(headers["content-disposition"], /^attachment; filename="[\w-]+\.pdf"$/);
  assert.equal(headers["x-content-type-options"], "nosniff");

  const page = Buffer.from("<html><script>alert(1)</script></html>");
  assert.equal(
    await problemWith(page, { name: "a.pdf", type: "application/pdf" }),
    FILE_PROBLEMS.otherKind(),
  );
});

test("an encrypted PDF is accepted if it opens without a password", async () => {
  const open = await makeEncryptedPdf();
  assert.ok(open.equals(await stored(open)));
  assert.match(await problemWith(await makeEncryptedPdf({ password: "x" })), /unlocked copy/);
});

test("a PDF that a web portal wrapped in blank lines and markup is accepted", async () => {
  const parts = ["\r\n", await makePdf(), "\r\n<html>", " ".repeat(5000), "</html>"];
  const pdf = Buffer.concat(parts.map((part) => Buffer.from(part)));
  assert.ok(pdf.equals(await stored(pdf)));
});

test("empty, damaged and other kinds of file are refused with the cause", async () => {
  const [pdf, jpeg, png] = await Promise.all([
    makePdf(),
    makeNoisyImage({ width: 400, height: 400 }),
    makeNoisyImage({ width: 100, height: 100, format: "png" }),
  ]);
  const cases = [
    [Buffer.alloc(0), FILE_PROBLEMS.empty],
    [pdf.subarray(0, -100), FILE_PROBLEMS.pdfDamaged],
    [Buffer.concat([pdf, Buffer.from("\n9 0 obj\n<< /Cut")]), FILE_PROBLEMS.pdfDamaged],
    [
      Buffer.concat([Buffer.from("%PDF-1.7\n"), noise(900), Buffer.from("%%EOF")]),
      FILE_PROBLEMS.pdfDamaged,
    ],
    [jpeg.subarray(0, jpeg.length / 2), FILE_PROBLEMS.imageDamaged],
    [png.subarray(0, png.length / 2), FILE_PROBLEMS.imageDamaged],
    [Buffer.concat([jpeg, Buffer.alloc(FILE_LIMITS.imageBytes)]), FILE_PROBLEMS.imageTooLarge],
    [makeUndecodableHeic(), FILE_PROBLEMS.otherKind("HEIC")],
    [await makeImage({ format: "gif" }), FILE_PROBLEMS.otherKind("GIF")],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), FILE_PROBLEMS.otherKind()],
  ];
  for (const [content, problem] of cases) assert.equal(await problemWith(content), problem);
});

test("50 megapixels are accepted, and more are refused", async () => {
  const blank = (height) =>
    sharp({ create: { width: 10_000, height, channels: 3, background: "white" } })
      .jpeg()
      .toBuffer();
  const { width, height } = await sharp(await stored(await blank(5000))).metadata();
  assert.ok(Math.abs(width / height - 2) < 0.001);
  assert.equal(await problemWith(await blank(5001)), FILE_PROBLEMS.imageTooManyPixels);
});

test("a picture is stored upright and with no metadata, from all eight orientations", async () => {
  for (let orientation = 1; orientation <= 8; orientation += 1) {
    const image = await stored(await makeImage({ orientation, exif: GPS }));
    const { width, height, exif, icc, xmp } = await sharp(image).metadata();
    assert.deepEqual([width, height, exif, icc, xmp], [600, 800, undefined, undefined, undefined]);
    assert.deepEqual(await coloursOf(image), QUADRANTS);
  }
});

test("black on a transparent ground is stored on white", async () => {
  for (const format of ["png", "webp"]) {
    const image = await stored(await makeTransparentImage(format));
    assert.deepEqual(await coloursOf(image), ["black", "white", "white", "white"]);
  }
});

test("a picture that grows when encoded again is still stored within 2 MiB", async () => {
  const sent = await makeNoisyImage({ width: 2400, height: 3200, quality: 20 });
  const image = await stored(sent);
  assert.ok(image.length <= FILE_LIMITS.imageBytes);
  const { width, height } = await sharp(image).metadata();
  assert.ok(Math.abs(width / height - 0.75) < 0.001);
});

test("a PDF's pages are counted and its text is read, up to a bound", async () => {
  const lines = ["Number A51800012345", ...Array(400).fill("Terms and conditions apply.")];
  const { kind, pages, text } = await described(await makePdf({ lines }));
  assert.deepEqual([kind, pages], ["pdf", 16]);
  assert.match(text, /Number A51800012345/);
  assert.ok(text.match(/Terms/g).length < 200);
});

test("a PDF that exhausts the time or memory allowed is refused, and the next one opens", async (t) => {
  const folder = await mkdtemp(join(tmpdir(), "inspection-"));
  t.after(() => rm(folder, { recursive: true }));
  const [heavy, plain] = [join(folder, "heavy"), join(folder, "plain")];
  await writeFile(heavy, await makeHeavyPdf());
  await writeFile(plain, await makePdf());

  const inspect = createChildInspector();
  for (const limit of [{ processorMilliseconds: 200 }, { memoryBytes: 200_000_000 }]) {
    const { problem } = await inspect(heavy, { ...SLOW_LANE, ...limit });
    assert.equal(problem, FILE_PROBLEMS.tooHeavy);
  }
  assert.equal((await inspect(plain, SLOW_LANE)).pages, 1);
});

for (const file of publicFiles) {
  test(`public file ${file.file}`, async () => {
    const { content, kind, format, needsPassword, bytes } = file;
    if (needsPassword) return assert.equal(await problemWith(content), FILE_PROBLEMS.pdfLocked);
    if (format === "heic") return assert.match(await problemWith(content), /HEIC/);
    if (kind === "pdf") {
      assert.equal((await described(content)).pages, file.pages);
      return assert.ok(content.equals(await stored(content)));
    }
    if (bytes > FILE_LIMITS.imageBytes) {
      return assert.equal(await problemWith(content), FILE_PROBLEMS.imageTooLarge);
    }
    const { width, height, exif, hasAlpha, space } = await sharp(await stored(content)).metadata();
    assert.deepEqual(
      { width, height, exif, hasAlpha, space },
      { width: file.width, height: file.height, exif: undefined, hasAlpha: false, space: "srgb" },
    );
  });
}
