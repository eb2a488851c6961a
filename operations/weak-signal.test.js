import assert from "node:assert/strict";
import { test } from "node:test";
import { chooseFile, uploadedBy } from "../e2e/support/attach.js";
import { SMALL_PHONE, startJourney } from "../e2e/support/journey.js";
import { makePdf } from "../server/test/support/files.js";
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
