import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { PDFDocument, TextRenderingMode, grayscale, setTextRenderingMode } from "pdf-lib";
import sharp from "sharp";
import { uploadIdOf } from "#rules/files";
import { DAY, shiftInstant } from "#rules/time";
import { takeReading, wantReading } from "../src/features/certificates/queries.js";
import { READER_LIMITS, createReader } from "../src/features/certificates/reader.js";
import { withPdfPages } from "../src/features/certificates/reader/pdf-pages.js";
import { publicCertificates, sampleCertificate } from "./support/certificates/index.js";
import { upload, uploadImage, uploadPdf } from "./support/files.js";
import { readingOf, storeReading } from "./support/readings.js";
import { startWorld, worldFor } from "./support/world.js";

const PRINTED = {
  reraNumber: "A52100004321",
  reraExpiry: "2034-12-31",
  holderName: "Sample Kestrel Homes Private Limited",
};
const TYPED = { reraNumber: PRINTED.reraNumber, reraExpiry: PRINTED.reraExpiry };

const send = async (client, options) =>
  upload(client, await sampleCertificate({ ...PRINTED, ...options }));
const valuesOf = ({ reraNumber, reraExpiry, holderName }) => ({
  reraNumber,
  reraExpiry,
  holderName,
});
const check = (client, url, typed) =>
  client.ok.get(`${url}/certificate-check?${new URLSearchParams({ ...TYPED, ...typed })}`);
const rowsOf = (world, table) => world.db.selectFrom(table).selectAll().execute();

describe("reading a certificate", () => {
  let world;
  before(async () => {
    world = await startWorld();
  });
  after(() => world.close());

  test("a photo on its side is read, and each value is shown where it stands", async () => {
    const [broker, stranger] = [await world.signIn(), await world.signIn()];
    const url = await send(broker, { form: "sideways", document: "table" });
    const early = await check(broker, url, { firmName: "Sample Kestrel Homes" });
    assert.deepEqual(
      [early.state, ...new Set(Object.values(valuesOf(early)))],
      ["reading", "no_text"],
    );

    const reading = await readingOf(broker, url);
    assert.deepEqual([reading.kind, valuesOf(reading)], ["agent_certificate", PRINTED]);
    const { holderName, reraNumber, reraExpiry } = reading.places;
    assert.ok(holderName.y < reraNumber.y && reraNumber.y < reraExpiry.y && reraExpiry.y < 0.5);
    for (const { url: address, width, height } of [reraNumber.strip, ...reading.pages]) {
      const { bytes } = await broker.get(address);
      const picture = await sharp(bytes).metadata();
      assert.deepEqual([picture.format, picture.width, picture.height], ["jpeg", width, height]);
      assert.ok(bytes.length < 100_000);
      assert.equal((await stranger.get(address)).status, 404);
    }

    const right = await check(broker, url, { firmName: "M/s SAMPLE KESTREL HOMES PVT. LTD." });
    assert.deepEqual(new Set(Object.values(valuesOf(right))), new Set(["found"]));
    const typed = { reraNumber: "A52100004327", reraExpiry: "2033-12-31", firmName: "Skyline" };
    const wrong = await check(broker, url, typed);
    assert.deepEqual(new Set(Object.values(valuesOf(wrong))), new Set(["not_found"]));
    assert.deepEqual([wrong.latestDate, wrong.read], [PRINTED.reraExpiry, PRINTED]);
  });

  test("a scan is read, and a number too long for this server is given whole", async () => {
    const broker = await world.signIn();
    const reraNumber = "PRM/KA/RERA/1251/309/AG/240101/001234";
    const reading = await readingOf(broker, await send(broker, { form: "scan", reraNumber }));
    assert.deepEqual(valuesOf(reading), { ...PRINTED, reraNumber });
  });

  test("another paper, a blurred photo and a blank one are known as such, and give no values", async () => {
    const broker = await world.signIn();
    const cases = [
      [await send(broker, { form: "pdf", document: "project" }), "other_document", "project", null],
      [await send(broker, { form: "blurred" }), "unreadable", null, "blurred"],
      [await uploadImage(broker), "unreadable", null, "no_text"],
    ];
    for (const [url, ...expected] of cases) {
      const reading = await readingOf(broker, url);
      assert.deepEqual([reading.kind, reading.looksLike, reading.problem], expected);
      assert.deepEqual(Object.values(valuesOf(reading)), [null, null, null]);
      const checked = await check(broker, url, { firmName: PRINTED.holderName });
      assert.ok(!Object.values(valuesOf(checked)).includes("found"));
    }
  });

  test("a certificate in another firm's name is flagged, and one in the contact's name is not", async () => {
    const checksOn = async (details) => {
      const owner = await world.signIn();
      const reraDocUrl = await send(owner, { form: "pdf", holderName: "Asha Rao" });
      const sent = await world.application(owner, { ...TYPED, reraDocUrl, ...details });
      const { id } = await owner.ok.post("/partners", sent);
      await readingOf(owner, reraDocUrl);
      return valuesOf((await world.staff.ok.get(`/partners/${id}`)).checks.certificate);
    };
    const numberAndDate = { reraNumber: "found", reraExpiry: "found" };
    assert.deepEqual(await checksOn({ contactName: "Vikram Shah" }), {
      ...numberAndDate,
      holderName: "not_found",
    });
    assert.deepEqual(await checksOn({ contactName: "Mrs. ASHA RAO" }), {
      ...numberAndDate,
      holderName: "found",
    });
  });

  for (const { file, content, expected } of publicCertificates.filter(
    ({ form }) => form === "pdf",
  )) {
    test(`${file} is read from its text`, async () => {
      const reading = await readingOf(world.staff, await upload(world.staff, content));
      assert.deepEqual(reading, { ...reading, ...expected });
    });
  }

  const HIDDEN = { x: 60, y: 60, size: 11 };
  const hidings = {
    invisible: (page, text) => {
      page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
      page.drawText(text, HIDDEN);
    },
    white: (page, text) => page.drawText(text, { ...HIDDEN, color: grayscale(1) }),
    "pasted over": (page, text) => {
      page.drawText(text, HIDDEN);
      page.drawRectangle({ x: 50, y: 56, width: 300, height: 16, color: grayscale(1) });
      page.drawText("Keep this paper with care", HIDDEN);
    },
    "behind a scan": async (page, text) => {
      page.drawText(text, HIDDEN);
      const scan = new Uint8Array(await sampleCertificate({ form: "forwarded" }));
      page.drawImage(await page.doc.embedJpg(scan), page.getSize());
    },
  };
  const pdfThatHides = async (hide) => {
    const printed = await sampleCertificate({ ...PRINTED, form: "pdf", document: "diploma" });
    const pdf = await PDFDocument.load(printed);
    await hide(pdf.getPage(0), "Registration No. A52100009999");
    return Buffer.from(await pdf.save());
  };

  for (const [manner, hide] of Object.entries(hidings)) {
    test(`a PDF's page gives no text if some of it is ${manner}`, async () => {
      const [{ hidesText, rows }] = await withPdfPages(await pdfThatHides(hide), 800, (all) => all);
      assert.deepEqual([hidesText, rows], [true, []]);
    });
  }

  test("text that a PDF hides is neither read nor found", async () => {
    const url = await upload(world.staff, await pdfThatHides(hidings.white));
    assert.equal((await readingOf(world.staff, url)).reraNumber, PRINTED.reraNumber);
    const { reraNumber } = await check(world.staff, url, { reraNumber: "A52100009999" });
    assert.equal(reraNumber, "not_found");
  });

  test("a reading of an upload that was deleted meanwhile is dropped", async () => {
    const url = await uploadPdf(world.staff);
    const id = uploadIdOf(url);
    await wantReading(world.db, id);
    await world.db.deleteFrom("uploads").where("id", "=", id).execute();
    await storeReading(world, url);
    assert.ok((await rowsOf(world, "readings")).every((row) => row.id !== id));
  });

  test("a collateral is not read", async () => {
    const fileUrl = await uploadPdf(world.staff);
    await world.db
      .updateTable("uploads")
      .set({ audience: "partners" })
      .where("id", "=", uploadIdOf(fileUrl))
      .execute();
    assert.equal((await world.staff.get(`${fileUrl}/reading`)).status, 404);
  });
});

test("a listening server reads waiting submissions unasked, and what a dead one left, and nothing else", async (t) => {
  const world = await worldFor(t);
  const waiting = (await world.applicant()).sent.reraDocUrl;
  const broker = await world.signIn();
  const [left, held] = [await uploadPdf(broker), await uploadPdf(broker), await uploadPdf(broker)];
  const now = world.clock.real();
  for (const [url, until] of [
    [left, now],
    [held, shiftInstant(now, DAY)],
  ]) {
    await wantReading(world.db, uploadIdOf(url));
    await takeReading(world.db, uploadIdOf(url), now, until);
  }

  await world.app.listen({ port: 0, host: "127.0.0.1" });
  const done = async () =>
    (await rowsOf(world, "readings")).filter(({ result }) => result).map(({ id }) => id);
  while ((await done()).length < 2) await pause(50);
  assert.deepEqual((await done()).sort(), [waiting, left].map(uploadIdOf).sort());
  assert.equal((await rowsOf(world, "readings")).length, 3);
});

test("two servers store one reading, and it goes when its unused upload does", async (t) => {
  const world = await worldFor(t);
  const broker = await world.signIn();
  const url = await send(broker, { form: "pdf" });
  const { createContext, log } = world.app;
  const other = createReader({ createContext, log, clock: world.clock });
  other.start((await rowsOf(world, "uploads"))[0]);
  assert.deepEqual(valuesOf(await readingOf(broker, url)), PRINTED);
  await other.close();
  assert.equal((await rowsOf(world, "readingPictures")).length, 4);

  // It is put out of reach first, and deleted a week later.
  for (const days of [31, 8]) {
    world.travelTo(shiftInstant(world.clock.now(), days * DAY));
    await world.runDue();
  }
  for (const table of ["uploads", "readings", "readingPictures"]) {
    assert.equal((await rowsOf(world, table)).length, 0, table);
  }
});

test("a reading that passes its limits fails, and the broker applies all the same", async (t) => {
  const world = await worldFor(t, {
    expectsErrors: true,
    readerLimits: { ...READER_LIMITS, processorMilliseconds: 1 },
  });
  const broker = await world.signIn();
  const reraDocUrl = await uploadImage(broker);
  const { kind, problem } = await readingOf(broker, reraDocUrl);
  assert.deepEqual([kind, problem], ["unreadable", "failed"]);
  await broker.ok.post("/partners", await world.application(broker, { reraDocUrl }));
});
