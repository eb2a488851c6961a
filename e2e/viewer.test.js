import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import {
  QUADRANTS,
  coloursOf,
  makePdf,
  makeScannedPdf,
  publicFiles,
  upload,
  uploadImage,
  uploadPdf,
} from "../server/test/support/files.js";
import { makePdfNeedingMap, makePdfWithUndrawnField } from "../server/test/support/odd-pdfs.js";
import { inkIn } from "./support/attach.js";
import { DESK, SMALL_PHONE, startJourney } from "./support/journey.js";

const addressOf = (url) => `viewer?${new URLSearchParams({ url, title: "Price list" })}`;
const documentOn = (page) => page.frameLocator("iframe");

const pixelsOfPage = async (page, number) => {
  const canvas = documentOn(page).getByLabel(`Page ${number}`, { exact: true }).locator("canvas");
  const dataUrl = await canvas.evaluate((drawn) => drawn.toDataURL());
  return Buffer.from(dataUrl.split(",")[1], "base64");
};

test("a PDF is drawn page by page, zooms, and downloads unchanged", async (t) => {
  const world = await startJourney(t);
  const lines = Array.from({ length: 200 }, (_, index) => `Unit ${index + 1}: 2 BHK, Rs 85,00,000`);
  const pdf = await makePdf({ title: "Price list", lines });
  const page = await world.open(world.staff, addressOf(await upload(world.staff, pdf)), {
    viewport: SMALL_PHONE,
  });

  await page.see("1 of 8");
  assert.ok((await inkIn(await pixelsOfPage(page, 1))) > 0.01);
  assert.ok((await documentOn(page).locator("canvas").count()) <= 3, "far pages take no memory");
  await page.shot("viewer");
  await page.checkAccess();

  for (let number = 2; number <= 8; number += 1) {
    await page.button("Next page").click();
    await page.see(`${number} of 8`);
  }
  await documentOn(page).getByText("Unit 200:").waitFor();
  await page.soon(async () => assert.ok(await page.button("Next page").isDisabled()));

  const widthNow = async () => (await documentOn(page).getByLabel("Page 8").boundingBox()).width;
  const before = await widthNow();
  await page.button("Zoom in").click();
  await page.see("160%");
  await page.soon(async () => assert.ok(Math.abs((await widthNow()) / before - 1.6) < 0.01));

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.button("Download").click(),
  ]);
  assert.equal(download.suggestedFilename(), "Price list.pdf");
  assert.ok(pdf.equals(await readFile(await download.path())));
});

test("a scan, a font that needs a character map and an undrawn field are all shown", async (t) => {
  const world = await startJourney(t);
  const url = await upload(world.staff, await makeScannedPdf());
  const page = await world.open(world.staff, addressOf(url));
  assert.ok(Math.abs((await inkIn(await pixelsOfPage(page, 1))) - 0.5) < 0.02);

  for (const make of [makePdfNeedingMap, makePdfWithUndrawnField]) {
    await page.visit(addressOf(await upload(world.staff, await make("A51800012345"))));
    assert.ok((await inkIn(await pixelsOfPage(page, 1))) > 0.003, make.name);
  }
});

test("a picture shows whole without pdf.js, pinches, and its page cannot reach the token", async (t) => {
  const world = await startJourney(t);
  const page = await world.open(world.staff, "", { hasTouch: true });
  const requested = [];
  page.on("request", (request) => requested.push(request.url()));
  await page.visit(addressOf(await uploadImage(world.staff)));
  await page.see("100%");

  const picture = documentOn(page).getByRole("img", { name: "Price list" });
  assert.deepEqual(await coloursOf(await picture.screenshot()), QUADRANTS);
  assert.deepEqual(
    requested.filter((url) => url.includes("pdf-viewer")),
    [],
  );
  await assert.rejects(
    picture.evaluate(() => localStorage.length),
    /sandboxed/,
  );

  const screen = await page.context().newCDPSession(page);
  const fingers = (type, gap) =>
    screen.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: gap
        ? [-1, 1].map((side) => ({ x: 195 + side * gap, y: 400, id: side + 1 }))
        : [],
    });
  await fingers("touchStart", 40);
  for (const gap of [60, 80, 120]) await fingers("touchMove", gap);
  await fingers("touchEnd");
  await page.see("300%");
});

test("a collateral that was opened opens again offline", async (t) => {
  const world = await startJourney(t);
  const [owner, project] = [await world.firm(), await world.project()];
  const collateral = { projectId: project.id, title: "Price list", kind: "pdf" };
  await world.staff.ok.post("/collaterals", { ...collateral, url: await uploadPdf(world.staff) });
  const page = await world.open(owner, `projects/${project.id}`);
  await page.getByRole("tab", { name: "Collaterals" }).click();
  const open = async () => {
    await page.getByRole("button", { name: "Price list" }).first().click();
    assert.ok((await inkIn(await pixelsOfPage(page, 1))) > 0.005);
  };

  await open();
  await page.button("Back").last().click();
  await page.setOffline(true);
  await open();
});

test("another firm's file is not found", async (t) => {
  const world = await startJourney(t);
  const [owner, rival] = [await world.firm(), await world.firm()];
  const { reraDocUrl } = (await owner.ok.get("/me")).partner;
  const page = await world.open(rival, addressOf(reraDocUrl), { refusals: [404] });
  await page.see("This file was not found.");
  await page.soon(async () => assert.ok(await page.button("Download").isDisabled()));
});

if (publicFiles.length > 0) {
  test("every public PDF that opens draws a page that is not blank", async (t) => {
    const world = await startJourney(t);
    const page = await world.open(world.staff, "", { viewport: DESK });
    for (const { file, content, kind, needsPassword } of publicFiles) {
      if (kind !== "pdf" || needsPassword) continue;
      await page.visit(addressOf(await upload(world.staff, content)));
      assert.ok((await inkIn(await pixelsOfPage(page, 1))) > 0.0002, file);
    }
  });
}
