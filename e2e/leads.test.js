import assert from "node:assert/strict";
import { test } from "node:test";
import { makeUnit } from "../server/test/support/inventory.js";
import { makeManyLeads } from "../server/test/support/leads.js";
import { startJourney } from "./support/journey.js";
import { fillLead } from "./support/leads.js";

test("acceptance check 3: a duplicate number warns, and opens the existing lead", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm();
  const page = await journey.open(owner, "leads", { refusals: [409] });

  await page.button("Add your first lead").click();
  await page.button("Save lead").click();
  await page.see("Enter the buyer's name.");
  await page.checkAccess();
  await fillLead(page, "Asha Rao", "98765 43210");
  await page.see("Timeline");
  await page.button("Back").click();

  await page.button("Add lead").click();
  await fillLead(page, "Asha again", "+91 098765-43210");
  await page.see("Duplicate lead");
  await page.heading("Asha Rao").waitFor();
  await page.checkAccess();
  const { items } = await owner.ok.get("/leads");
  assert.equal(items.length, 1);
  await page.waitForURL(`**/leads/${items[0].id}*`);

  await page.button("Back").click();
  await page.see("Asha Rao is already a lead with this number.");
  await page.seeValue("Name", "Asha again");
});

test("a teammate's duplicate says whose it is, and stays closed", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm();
  const { phone } = await journey.lead(await journey.member(owner, "Priya"));
  const page = await journey.open(await journey.member(owner), "lead-form", { refusals: [409] });

  await fillLead(page, "Asha", phone);
  await page.see("Priya already has a lead with this number.");
  await page.button("Back").click();
  await page.sheet().getByRole("button", { name: "Discard" }).click();
  await page.openTab("Leads");
  await page.see("No leads yet");
});

test("a lead is found, edited, moved on, lost and reopened, and the list follows", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm();
  await journey.project({ name: "Lakeside" });
  await journey.lead(owner, { name: "Asha Rao", phone: "9123456780", budget: 8_500_000.5 });
  await journey.lead(owner, { name: "Bala Iyer" });
  const page = await journey.open(owner, "leads");

  await page.see("Bala Iyer");
  await page.checkAccess();
  await page.getByRole("searchbox").fill("345 67");
  await page.seeNo("Bala Iyer");
  await page.getByRole("button", { name: /Asha Rao/ }).click();

  await page.button("Edit lead").click();
  await page.button("Project: Choose").click();
  await page.getByRole("radio", { name: /Lakeside/ }).click();
  await page.button("Save lead").click();
  await page.see("₹85,00,000.50");
  await page.see("Lakeside");

  await page.button("Change status").click();
  await page.sheet().getByRole("radio", { name: "Negotiation" }).click();
  await page.button("Move to Negotiation").click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await page.button("Change status").click();
  await page.button("Move to Lost").click();
  await page.see("Say why the lead was lost.");
  await page.field("Reason").fill("Bought elsewhere");
  await page.button("Move to Lost").click();
  await page.see("Why it was lost");
  await page.button("Reopen lead").click();
  await page.see(/^Reopened$/);

  await page.button("Back").click();
  await page.button("Clear search").click();
  await page.see("Bala Iyer");
  await page.getByRole("radio", { name: "Contacted" }).click();
  await page.seeNo("Bala Iyer");
  await page.see("Asha Rao");
  await page.getByRole("radio", { name: "Booked" }).click();
  await page.see("No leads match");
});

test("a list of 5,000 leads mounts under 60 rows, however far it is scrolled", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm();
  await makeManyLeads(journey, owner, 5000);
  const page = await journey.open(owner, "leads");
  // The largest pages that the server gives, so that the end is 25 requests away.
  await page.route(/\/leads\?cursor=/, (route) =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(/limit=\d+/, "limit=200"),
    }),
  );
  const rows = page.getByTestId("lead-row");
  await page.see("Buyer 5000");

  let most = 0;
  for (let jump = 0; !(await page.getByText("Buyer 1", { exact: true }).isVisible()); jump += 1) {
    assert.ok(jump < 5000, "the end of the list is reached");
    // The list grows by a screen or two each time that it is scrolled to its end.
    await rows.first().evaluate((row) => {
      for (let box = row; box; box = box.parentElement) box.scrollTop = box.scrollHeight;
      return new Promise(requestAnimationFrame);
    });
    most = Math.max(most, await rows.count());
  }
  assert.ok(most > 0 && most < 60, `${most} rows were mounted`);
});

test("a browser that has a contact picker fills the form from it", async (t) => {
  const journey = await startJourney(t);
  const page = await journey.open(await journey.firm(), "leads");
  await page.evaluate(() => {
    navigator.contacts = {
      select: async () => [{ name: ["Asha Rao"], tel: ["098765 43210", "+971501234567"] }],
    };
  });
  await page.button("Add lead").click();
  await page.button("Import from contacts").click();
  await page.getByRole("radio", { name: "+971 50 123 4567" }).click();
  await page.button("Save lead").click();
  await page.heading("Asha Rao").waitFor();
  await page.see("+971 50 123 4567");
});

test("a lead with no project chooses one to block a unit in, and then shows its block", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm();
  await makeUnit(journey, await journey.project({ name: "Lakeside" }), { label: "A-101" });
  const lead = await journey.lead(owner, { name: "Asha Rao" });
  const page = await journey.open(owner, `leads/${lead.id}`);

  await page.button("Block unit").click();
  await page.getByRole("radio", { name: /Lakeside/ }).click();
  await page.getByRole("button", { name: /^A-101/ }).click();
  await page.button("Lead: Asha Rao").waitFor();
  await page.button("Block for 24 hours").click();
  await page.getByRole("timer").first().waitFor();
  await page.button("Close").click();
  await page.button("Back").click();
  await page.see("Blocked until Tue 8 Jan, 9:00 am");
});
