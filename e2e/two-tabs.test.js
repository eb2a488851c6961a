// Tabs and installed windows of one browser share its storage.
import assert from "node:assert/strict";
import { test } from "node:test";
import { openSales } from "../server/test/support/earnings.js";
import { at } from "../server/test/support/visits.js";
import { startAtSite } from "./support/desk.js";
import { fillLead } from "./support/leads.js";
import { storedText } from "./support/onboarding.js";
import { DOUBT, NOT_ARRIVED, cutNextSave } from "./support/signal.js";

const whenKept = (tab, text) =>
  tab.soon(async () => assert.ok((await storedText(tab)).includes(text)));

const anotherTab = async (page, path) => {
  const tab = await page.openAnotherTab(path);
  tab.expectRefusal(0);
  return tab;
};

test("each tab's draft, queued lead and save in doubt outlives what the others store", async (t) => {
  const { world } = await startAtSite(t);
  const { owner, confirmed } = await openSales(world);
  const [first, second] = [await confirmed(), await confirmed()];
  const one = await world.open(owner, `bookings/${first.id}`, { refusals: [0] });
  const two = await anotherTab(one, `bookings/${second.id}`);
  const three = await anotherTab(one, "profile/notifications");
  const four = await anotherTab(one, `bookings/${first.id}`);
  for (const tab of [one, two]) await tab.button("Raise invoice").click();
  for (const tab of [one, two]) await tab.field("Invoice number").waitFor();
  await four.button("Raise invoice").waitFor();
  const setting = three.getByRole("switch", { name: "Visit updates" });
  await setting.waitFor();

  const { restore } = await cutNextSave(three, { arrives: false });
  await setting.click();
  await three.see(DOUBT);
  await three.button("Back").click();
  await three.openTab("Leads");
  await three.button("Add lead").click();
  await fillLead(three, "Asha Rao", "98765 43210");
  await three.see("Pending");
  await three.close();
  await one.field("Invoice number").fill("SKY/1");
  await whenKept(two, "SKY/1");
  await two.field("Invoice number").fill("SKY/2");
  await whenKept(four, "SKY/2");

  // A tab that was open all along finds the draft, and giving it up there takes nothing from here.
  await four.button("Raise invoice").click();
  await four.seeValue("Invoice number", "SKY/1");
  await one.evaluate(() =>
    addEventListener("storage", ({ oldValue, newValue }) => {
      window.wasErased ||= !newValue && oldValue.includes("SKY/1");
    }),
  );
  await four.button("Back").click();
  await four.button("Discard").click();
  await one.waitForFunction(() => window.wasErased);
  await whenKept(one, "SKY/1");

  const addresses = [one.url(), two.url()];
  const again = await anotherTab(one, "leads");
  for (const tab of [one, two, four]) await tab.close();
  await again.see(DOUBT);
  await again.see("Pending");
  await restore();
  await again.see(NOT_ARRIVED);
  await again.seeNo("Pending");
  again.on("dialog", (warning) => warning.accept());
  for (const [index, text] of ["SKY/1", "SKY/2"].entries()) {
    await again.visit(addresses[index]);
    await again.seeValue("Invoice number", text);
  }
});

test("signing out or in reaches every tab, with no signal too", async (t) => {
  const { world, site, confirmed, openAgent } = await startAtSite(t);
  await confirmed("Asha Rao", at("12:00"));
  const one = await openAgent("profile");
  const two = await anotherTab(one, "");
  await two.see("Asha Rao");

  await one.setOffline(true);
  await one.button("Sign out").click();
  await one.sheet().getByRole("button", { name: "Sign out" }).click();
  await two.button("Send code").waitFor();
  await two.soon(async () => assert.doesNotMatch(await storedText(two), /Asha Rao/));

  await one.setOffline(false);
  await world.signInOnScreen(one, site.owner.phone);
  await two.openTab("Profile");
  await two.see("Owner");
  await one.reload();
  await one.openTab("Profile");
});
