import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { PICTURE_BYTES_CEILING, firstTry, isTooSmallToRead, nextTry } from "../src/compression.js";
import {
  FILE_PROBLEMS,
  formatBytes,
  recogniseFile,
  sharedAs,
  sizeProblem,
  uploadIdOf,
} from "../src/files.js";

const MIB = 1024 * 1024;
const recognise = (text) => recogniseFile(Buffer.from(text, "latin1"));

test("each size limit includes its last byte", () => {
  assert.equal(sizeProblem("pdf", 10 * MIB), null);
  assert.equal(sizeProblem("pdf", 10 * MIB + 1), FILE_PROBLEMS.pdfTooLarge);
  assert.equal(sizeProblem("image", 2 * MIB), null);
  assert.equal(sizeProblem("image", 2 * MIB + 1), FILE_PROBLEMS.imageTooLarge);
  assert.equal(sizeProblem("pdf", 0), FILE_PROBLEMS.empty);
});

test("a PDF may follow anything that a portal writes, but is not sought in an archive", () => {
  assert.equal(recognise("\xef\xbb\xbf\r\n%PDF-1.7").kind, "pdf");
  assert.equal(recognise("Content-type: application/pdf\n<br>%PDF-1.7").kind, "pdf");
  assert.equal(recognise("\xff\xd8\xff %PDF-1.7").kind, "image");
  assert.equal(recognise("PK\x03\x04 a.pdf %PDF-1.7"), null);
  assert.equal(recognise(""), null);
});

test("a PNG counts as opaque only when its head proves it", () => {
  const png = (colourType, rest) =>
    recognise(`\x89PNG${"\0".repeat(21)}${String.fromCharCode(colourType)}${rest}`);
  assert.equal(png(2, "IDAT").mayBeTransparent, false);
  assert.equal(png(6, "IDAT").mayBeTransparent, true);
  assert.equal(png(3, "tRNS....IDAT").mayBeTransparent, true);
  assert.equal(png(3, "iCCP").mayBeTransparent, true);
});

test("only a path of this server names an upload", () => {
  assert.equal(uploadIdOf("/uploads/0194-ab"), "0194-ab");
  for (const url of ["https://example.com/uploads/a", "/uploads/../a", "/uploads/a\n", "", null]) {
    assert.equal(uploadIdOf(url), null);
  }
});

test("sizes read as people say them", () => {
  assert.deepEqual([12, 491_520, 1_030_000, 2.44 * MIB].map(formatBytes), [
    "1 KB",
    "480 KB",
    "1 MB",
    "2.4 MB",
  ]);
});

test("compression ends under the ceiling in a few tries, however badly a picture packs", () => {
  const purposes = fc.constantFrom("document", "photo");
  const bytesPerPixel = fc.double({ min: 0.01, max: 4, noNaN: true });
  const holds = (purpose, density, lossless) => {
    let attempt = firstTry(purpose, { width: 8000, height: 8000 });
    let bytes;
    for (let tries = 1; attempt; tries += 1) {
      assert.ok(tries <= 5);
      bytes = attempt.longSide ** 2 * density * (lossless ? 1 : attempt.quality);
      attempt = nextTry(purpose, attempt, { bytes, lossless });
    }
    assert.ok(bytes < PICTURE_BYTES_CEILING);
  };
  fc.assert(fc.property(purposes, bytesPerPixel, fc.boolean(), holds), { seed: 1749 });
});

test("a crop that suits a face is too small for a certificate", () => {
  assert.equal(isTooSmallToRead("photo", { width: 400, height: 500 }), false);
  assert.equal(isTooSmallToRead("document", { width: 400, height: 500 }), true);
  assert.equal(isTooSmallToRead("document", { width: 1650, height: 2200 }), false);
});

test("a title becomes a file name that any phone takes", () => {
  const nameOf = (title) => sharedAs(title, "pdf").name;
  assert.equal(nameOf("../Price list: 2/3 BHK #1?"), "Price list 2 3 BHK 1.pdf");
  assert.equal(nameOf("मूल्य सूची"), "मूल्य सूची.pdf");
  assert.equal(nameOf("***"), "Document.pdf");
  assert.equal(nameOf("a".repeat(300)).length, 64);
});
