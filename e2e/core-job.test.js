// The product's whole thread, on screen, from a database that holds one staff account.
import assert from "node:assert/strict";
import { test } from "node:test";
import { holdPolls, nextPoll } from "./support/activity.js";
import { DESK, startJourney } from "./support/journey.js";
import { fillLead } from "./support/leads.js";
import { approveOnScreen, fillApplication, fillIn, openInQueue } from "./support/onboarding.js";

test("a new broker is approved, adds a lead, books a visit and hears it is confirmed", async (t) => {
  const journey = await startJourney(t);
  const desk = await journey.open(null, "", { viewport: DESK });
  await journey.signInOnScreen(desk, journey.staff.phone);
  await desk.openTab("Projects");
  await desk.button("Create a project").click();
  await fillIn(desk, {
    "Project name": "Palm Grove",
    City: "Pune",
    "Starting price": "85,00,000",
    "Commission (%)": "2",
  });
  await desk.button("Create project").click();
  await desk.button("Edit project").waitFor();

  const page = await journey.open(null);
  await journey.signInOnScreen(page, "+919876543210");
  await fillApplication(page);
  await page.button("Submit").click();
  await page.heading("Awaiting approval").waitFor();

  await openInQueue(desk, "Harbour Homes");
  await approveOnScreen(desk);
  await nextPoll(page);

  await page.openTab("Leads");
  await page.button("Add your first lead").click();
  await page.button("Project: Choose").click();
  await page.sheet().getByText("Palm Grove").click();
  await fillLead(page, "Sneha Reddy", "91234 56780");
  await page.button("Schedule visit").click();
  await page.getByRole("radio", { name: /^Tue 8 Jan/ }).click();
  await page.getByRole("radio", { name: /^11:00 am/ }).click();
  await page.button("Request visit").click();
  await page.see("Waiting for the site desk to confirm.");

  await holdPolls(page);
  await desk.visit("review?section=requests");
  const request = desk.getByRole("group", { name: "Sneha Reddy" });
  await request.getByRole("button", { name: /^Confirm/ }).click();
  await request.waitFor({ state: "detached" });
  await nextPoll(page);
  await page.see(/Tue 8 Jan, 11:00 am.* is confirmed\./);

  const [lead] = (await journey.staff.ok.get("/leads")).items;
  assert.deepEqual([lead.ownerName, lead.status], ["Asha Rao", "visit_scheduled"]);
});
