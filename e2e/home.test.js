import assert from "node:assert/strict";
import { test } from "node:test";
import { holdPolls } from "./support/activity.js";
import { startJourney, startSampleJourney } from "./support/journey.js";

const card = (page, name) => page.getByRole("button", { name });

const leadsTo = async (page, name, address) => {
  await card(page, name).first().click();
  await page.waitForURL(address);
  await page.goBack();
};

test("each card on an owner's Home opens its list", async (t) => {
  const sample = await startSampleJourney(t);
  const owner = await sample.as("owner");
  const { month, visits, offer } = await owner.ok.get("/home");
  const page = await sample.open(owner);
  await page.button(`${month.leads} Leads`).waitFor();
  await page.checkAccess();

  await leadsTo(page, /^\d+ Leads$/, "**/leads?section=leads");
  await leadsTo(page, /^\d+ Visits$/, "**/leads?section=visits");
  await leadsTo(page, /^\d+ Bookings$/, "**/earnings?section=bookings");
  await leadsTo(page, /^Disbursed ₹/, "**/earnings?section=disbursements");
  await leadsTo(page, visits[0].leadName, `**/visits/${visits[0].id}`);
  await leadsTo(page, offer.title, `**/offers/${offer.id}`);
});

test("a new member's Home has no disbursed card, and prompts for a visit", async (t) => {
  const world = await startJourney(t);
  const page = await world.open(await world.member(await world.firm()));
  await page.button("0 Leads").waitFor();
  assert.equal(await card(page, /^Disbursed/).count(), 0);
  await leadsTo(page, "Schedule a visit", "**/visits/schedule");
});

test("each count on a staff Home opens its queue", async (t) => {
  const sample = await startSampleJourney(t);
  const page = await sample.open(await sample.as("staff"));
  await page.checkAccess();

  for (const [count, queue] of [
    [/^Visits to confirm: [1-9]/, "Requests"],
    [/^Firms to review: [1-9]/, "Onboardings"],
    [/^Bookings to confirm: [1-9]/, "Bookings"],
    [/^Invoices to approve: [1-9]/, "Invoices"],
  ]) {
    await card(page, count).click();
    await page.getByRole("radio", { name: queue, checked: true }).waitFor();
    await page.openTab("Home");
  }
});

test("a list is read once ahead of its tab, and again when that opens", async (t) => {
  const world = await startJourney(t);
  const owner = await world.firm();
  await world.lead(owner, { name: "Asha Rao" });
  let reads = 0;
  const page = await world.open(owner, "", {
    beforeOpening: (blank) =>
      blank.on("request", (request) => {
        if (request.url() === `${world.origin}/leads`) reads += 1;
      }),
  });
  await page.soon(() => assert.ok(reads > 0));
  await page.settle();
  assert.equal(reads, 1);

  await holdPolls(page);
  await world.lead(owner, { name: "Vikram Shah" });
  await page.openTab("Leads");
  await page.see("Vikram Shah");
});
