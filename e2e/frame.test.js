import assert from "node:assert/strict";
import { test } from "node:test";
import { DESK, startJourney } from "./support/journey.js";

const waitForPath = (page, path) => page.waitForURL(({ pathname }) => pathname === path);

const openAsOwner = async (t, path, options) => {
  const world = await startJourney(t);
  const owner = await world.firm();
  return { world, owner, page: await world.open(owner, path, options) };
};

test("each screen has an address, and the browser's Back, Forward and reload follow it", async (t) => {
  const { page } = await openAsOwner(t, "");
  await page.openTab("Profile");
  await page.button("Notification settings").click();
  await page.heading("Notification settings").waitFor();
  await waitForPath(page, "/app/profile/notifications");

  await page.goBack();
  await page.heading("Profile").waitFor();
  await page.goForward();
  await page.heading("Notification settings").waitFor();

  await page.reload();
  await page.button("Back").click();
  await page.heading("Home").waitFor();
});

test("an address that is unknown, or another role's, leads to Home", async (t) => {
  const { page } = await openAsOwner(t, "no/such/screen", { viewport: DESK });
  await page.heading("Home").waitFor();
  await page.visit("review");
  await page.heading("Home").waitFor();
});

test("a link opened while signed out is where signing in leads", async (t) => {
  const world = await startJourney(t);
  const owner = await world.firm();
  const page = await world.open(null, "notifications");
  await world.signInOnScreen(page, owner.phone);
  await page.heading("Notifications").waitFor();
});

test("the browser's Back asks before a form's text is lost", async (t) => {
  const { page } = await openAsOwner(t, "leads");
  await page.button("Add lead").click();
  await page.field("Name").fill("Half typed");

  await page.settle();
  await page.goBack();
  await page.button("Keep editing").click();
  await page.sheet().waitFor({ state: "detached" });
  await page.seeValue("Name", "Half typed");
  await waitForPath(page, "/app/lead-form");

  await page.goBack();
  await page.button("Discard").click();
  await page.heading("Leads").waitFor();
  await waitForPath(page, "/app/leads");
});

test("a sheet sits on the bottom edge, can be pulled down, and asks before its text is lost", async (t) => {
  const { page } = await openAsOwner(t, "team");
  await page.button("Invite a member").click();
  await page.checkAccess();
  const { y, height } = await page.button("Invite").boundingBox();
  assert.equal(Math.round(page.viewportSize().height - y - height), 20);
  await page.mouse.click(100, 100);
  await page.sheet().waitFor({ state: "detached" });

  await page.button("Invite a member").click();
  await page.getByTestId("sheet-handle").hover();
  await page.mouse.down();
  await page.mouse.move(200, page.viewportSize().height - 10, { steps: 4 });
  await page.mouse.up();
  await page.sheet().waitFor({ state: "detached" });

  await page.button("Invite a member").click();
  await page.field("Name").fill("Half typed");
  await page.settle();
  await page.mouse.click(100, 100);
  await page.keyboard.press("Escape");
  await page.see("What you typed has not been saved.");
  await page.seeValue("Name", "Half typed");
  await page.button("Discard and close").click();
  await page.sheet().waitFor({ state: "detached" });
});

test("a long list loads as it scrolls, and keeps few rows mounted", async (t) => {
  const world = await startJourney(t);
  const owner = await world.firm();
  for (let number = 1; number <= 150; number += 1)
    await world.lead(owner, { name: `Row ${number}` });
  const page = await world.open(owner, "leads");
  await page.see("Row 150");

  const last = page.getByText("Row 1", { exact: true });
  await page.mouse.move(200, 500);
  await page.scrollTo(last, 700);
  assert.ok((await page.getByText(/^Row \d+$/).count()) < 60);
});
