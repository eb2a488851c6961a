import assert from "node:assert/strict";
import { test } from "node:test";
import { FILE_LIMITS } from "#rules/files";
import { makeEncryptedPdf, makePdf } from "../server/test/support/files.js";
import { START } from "../server/test/support/world.js";
import { chooseFile, uploadedBy } from "./support/attach.js";
import { SMALL_PHONE, startJourney } from "./support/journey.js";
import { finishStep } from "./support/onboarding.js";

const LABEL = "RERA certificate";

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
  await page.seeValue("RERA number", "A51800012345");
  await page.see("This new file did not arrive");
});

test("a replacement that stalls offers Retry, and after a reload says that it did not arrive", async (t) => {
  const world = await startJourney(t);
  const owner = await world.signIn();
  const page = await world.open(owner, "", { viewport: SMALL_PHONE, refusals: [0], clock: START });
  const first = await makePdf({ bytes: 20 * 1024 });
  await uploadedBy(page, () => chooseFile(page, LABEL, first));
  await page.see("Uploaded");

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
