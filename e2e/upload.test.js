import assert from "node:assert/strict";
import { test } from "node:test";
import { FILE_LIMITS } from "#rules/files";
import { makeEncryptedPdf, makePdf } from "../server/test/support/files.js";
import { chooseFile, uploadedBy } from "./support/attach.js";
import { SMALL_PHONE, startJourney } from "./support/journey.js";
import { finishStep } from "./support/onboarding.js";
import { startWeakSignal } from "./support/weak-signal.js";

const LABEL = "RERA certificate";
const MINUTES = 180_000;

test("a 3 MB PDF is cut halfway at 400 kbit/s, and Retry gets it through", async (t) => {
  const world = await startJourney(t);
  const signal = await startWeakSignal(t, world.origin, 400_000);
  const owner = await world.signIn();
  const page = await world.open(null, "", { viewport: SMALL_PHONE, refusals: [0] });
  await page.goto(signal.origin);
  await world.signInOnScreen(page, owner.phone);

  const pdf = await makePdf({ bytes: 3_000_000 });
  signal.cutAfter(1_500_000);
  await chooseFile(page, LABEL, pdf);
  await page.getByRole("progressbar", { name: `Uploading ${LABEL}` }).waitFor();
  await page.field("RERA number").fill("A51800012345");
  await page.shot("upload-under-way");
  await page.button("Retry").waitFor({ timeout: MINUTES });
  await page.shot("upload-failed");
  await page.checkAccess();

  signal.restore();
  const url = await uploadedBy(page, () => page.button("Retry").click(), MINUTES);
  await page.see("PDF · 2.9 MB");
  assert.ok(pdf.equals((await owner.get(url)).bytes));
  assert.equal(await page.field("RERA number").inputValue(), "A51800012345");
});

test("an oversize PDF is never sent, a locked one is refused, and a dead token keeps the draft", async (t) => {
  const world = await startJourney(t);
  const owner = await world.signIn();
  const page = await world.open(owner, "", { refusals: [401, 422] });
  const sent = [];
  page.on("request", (request) => request.url().endsWith("/uploads") && sent.push(request));
  await page.field("RERA number").fill("A51800012345");

  await chooseFile(page, LABEL, await makePdf({ bytes: FILE_LIMITS.pdfBytes + 1 }));
  await page.see("larger than 10 MB");
  assert.equal(sent.length, 0);

  await chooseFile(page, LABEL, await makeEncryptedPdf({ password: "secret" }));
  await page.see("Send an unlocked copy");
  await finishStep(page, { "RERA expiry date": "31/12/2034" });
  await page.button(`Cancel upload of ${LABEL}`).click();

  // The token dies as the upload starts, so that no other request finds out first.
  await page.route("**/uploads", (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: "Bearer dead" } }),
  );
  await chooseFile(page, LABEL, await makePdf({ bytes: 9_000_000 }));
  await page.see("Your session has ended");
  assert.equal(
    await page
      .getByText(/offline/i)
      .filter({ visible: true })
      .count(),
    0,
  );
  await world.signInOnScreen(page, owner.phone);
  assert.equal(await page.field("RERA number").inputValue(), "A51800012345");
  await page.see("This new file did not arrive");
});

test("a replacement that stalls offers Retry, and after a reload says that it did not arrive", async (t) => {
  const world = await startJourney(t);
  const owner = await world.signIn();
  const page = await world.open(owner, "", { viewport: SMALL_PHONE, refusals: [0] });
  const first = await makePdf({ bytes: 20 * 1024 });
  await uploadedBy(page, () => chooseFile(page, LABEL, first));
  await page.see("Uploaded");

  await page.clock.install();
  await page.route("**/uploads", () => {});
  const second = await makePdf({ bytes: 9_000_000 });
  await Promise.all([page.waitForRequest("**/uploads"), chooseFile(page, LABEL, second)]);
  await page.clock.fastForward(15_000);
  await page.see("Slow or stalled");
  await page.button("Retry").waitFor();
  await page.shot("upload-slow");

  await page.reload();
  await page.see("This new file did not arrive");
  await page.shot("upload-lost");
  await page.checkAccess();
  await page.button(`Cancel upload of ${LABEL}`).click();
  await page.see("PDF · 20 KB");
});
