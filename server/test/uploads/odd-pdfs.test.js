import assert from "node:assert/strict";
import { test } from "node:test";
import { FILE_PROBLEMS } from "#rules/files";
import { readPdf } from "../../src/features/uploads/inspection/pdf.js";
import { assertRefused } from "../support/client.js";
import { makePdf, makeScannedPdf, sendFile, upload } from "../support/files.js";
import {
  makePdfWithUndrawnField,
  makePicturePdf,
  makePortfolio,
  makeXfaPdf,
} from "../support/odd-pdfs.js";
import { sharedWorld } from "../support/visits.js";

const world = sharedWorld();

const joined = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));
const problemWith = async (content) =>
  assertRefused(await sendFile(world().staff, content), 422).fields.file;

test("a PDF that readers open whole is taken, whatever comes before or after it", async () => {
  const pdf = await makePicturePdf("jpeg");
  const whole = [
    joined("Content-type: application/pdf\nContent-size: 1472\n", pdf),
    joined("<br />\n<b>Warning</b>: Undefined index in <b>print.php</b><br />\n".repeat(30), pdf),
    joined("--boundary\r\nContent-Disposition: form-data\r\n\r\n", pdf, "\r\n--boundary--"),
    joined(Buffer.alloc(128), pdf, Buffer.alloc(4096)),
    pdf.subarray(0, pdf.lastIndexOf("%%EOF")),
    pdf.subarray(0, pdf.lastIndexOf("startxref")),
  ];
  for (const content of whole) {
    const { staff } = world();
    assert.ok(content.equals((await staff.get(await upload(staff, content))).bytes));
  }
});

test("a PDF that has lost content is refused, though pdf.js would open it", async () => {
  const [text, jpeg, png, fax] = await Promise.all([
    makePdf({ bytes: 20_000 }),
    makePicturePdf("jpeg"),
    makePicturePdf("png"),
    makeScannedPdf(),
  ]);
  const rewritten = (pdf, from, to) =>
    Buffer.from(pdf.toString("latin1").replaceAll(from, to), "latin1");
  const inFax = fax.indexOf("stream") + 10;
  const damaged = {
    "sent as UTF-8 text": Buffer.from(text.toString()),
    "sent with Windows line ends": rewritten(png, "\n", "\r\n"),
    "zeros in a photo": Buffer.from(jpeg).fill(0, 4000, 8000),
    "zeros in a drawing": Buffer.from(png).fill(0, 4000, 8000),
    "a piece left out of a photo": joined(jpeg.subarray(0, 4000), jpeg.subarray(8000)),
    "a piece left out of a fax": joined(fax.subarray(0, inFax), fax.subarray(inFax + 8)),
    "a page's content is gone": rewritten(jpeg, /\/Contents \[ \d/g, "/Contents [ 99"),
    "an edit is cut": joined(text, "\n9 0 obj\n(A new date)\nendobj\nxref\n0 1\n"),
    "zeros to the end": Buffer.from(png).fill(0, 4000),
  };
  for (const [how, content] of Object.entries(damaged)) {
    assert.equal(await problemWith(content), FILE_PROBLEMS.pdfDamaged, how);
  }
});

test("a PDF that would show only a stand-in page is refused, with advice", async () => {
  const standIn = "Please wait... If this message is not eventually replaced, upgrade your viewer.";
  assert.match(await problemWith(await makeXfaPdf(standIn)), /only Adobe Reader.*print it to PDF/);
  assert.match(await problemWith(await makePortfolio()), /portfolio.*print it to PDF/);
  await upload(world().staff, await makeXfaPdf("Registration certificate"));
});

test("a field that no viewer shows is not read", async () => {
  const textOf = async (options) => {
    const content = new Uint8Array(await makePdfWithUndrawnField("A51800012345", options));
    return (await readPdf(Buffer.from(content.buffer))).text;
  };
  assert.equal(await textOf(), "A51800012345");
  assert.equal(await textOf({ hidden: true }), "");
});
