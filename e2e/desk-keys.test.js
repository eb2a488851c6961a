// The desk worked by keyboard, faster than its screens load.
import assert from "node:assert/strict";
import { test } from "node:test";
import { at } from "../server/test/support/visits.js";
import { startAtSite } from "./support/desk.js";

test("a code that is entered while the desk is loading opens once it has loaded", async (t) => {
  const { world, site, leadCalled, openDesk } = await startAtSite(t);
  const other = await world.project({ name: "Zenith Towers" });
  const lead = await leadCalled("Asha");
  const visit = await site.bookConfirmed(at("12:00"), { lead, projectId: other.id });
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  const desk = await openDesk("desk", {
    beforeOpening: (page) =>
      page.route("**/visits/day?*", (route) => answered.then(() => route.continue())),
  });

  await desk.locator("[role=searchbox]:focus").waitFor();
  await desk.keyboard.type(`${visit.code}\n`);
  // The day's reply also corrects the window's clock, here by a whole day.
  site.travelTo(at("09:00", -1));
  await desk.button("Clear search").waitFor();
  assert.equal(await desk.getByRole("dialog").count(), 0, "the desk's own site is not yet known");
  answer();
  await desk.see("Which site is the buyer at?");
  assert.equal(await desk.locator("[role=searchbox]").inputValue(), visit.code);
});

test("a walk-in's firm is chosen by keys alone, and the focus comes back to its field", async (t) => {
  const { world, openDesk } = await startAtSite(t);
  const firm = await world.firm({ firmName: "Keystone Homes" });
  const desk = await openDesk("desk");
  const focusIsOn = (label) => desk.locator(`[aria-label="${label}"]:focus`).waitFor();

  await desk.button("Walk-in").click();
  await desk.field("Buyer's phone").fill("98123 45678");
  await desk.choice("A firm").click();
  await desk.button("Firm: Choose").press("Enter");
  await focusIsOn("Search firms");
  await desk.keyboard.press("Escape");
  await focusIsOn("Firm: Choose");

  await desk.keyboard.press("Enter");
  await focusIsOn("Search firms");
  await desk.keyboard.type("keyst\n");
  await desk.choice("Keystone Homes").waitFor();
  await desk.sheet().getByRole("radio").nth(1).waitFor({ state: "detached" });
  await focusIsOn("Search firms");
  for (const key of ["Tab", "Tab", "Enter"]) await desk.keyboard.press(key);
  await focusIsOn("Firm: Keystone Homes");
  await desk.keyboard.press("Tab");
  await desk.keyboard.type("Sneha Reddy\n");
  await desk.see("Checked in: Sneha Reddy");
  assert.equal((await firm.ok.get("/leads")).items[0].name, "Sneha Reddy");
});
