import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, shiftInstant } from "#rules/time";
import { makeManyLeads } from "../server/test/support/leads.js";
import { START } from "../server/test/support/world.js";
import { PHONE, startJourney } from "./support/journey.js";
import { fillLead } from "./support/leads.js";

const openLeads = async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm();
  await journey.project({ name: "Lakeside" });
  await journey.lead(owner, { name: "Earlier Buyer", phone: "9876500000" });
  const page = await journey.open(owner, "leads", { refusals: [0, 409] });
  await page.see("Earlier Buyer");
  await page.settle();

  const add = async (name, phone) => {
    await page.button("Add lead").click();
    await fillLead(page, name, phone);
    await row(name).waitFor();
  };
  const addDespiteWarning = async (name, phone) => {
    await page.button("Add lead").click();
    await fillLead(page, name, phone);
    await page.see("Duplicate lead");
    await page.button("Back").click();
    await page.button("Save lead").click();
    await row(name).waitFor();
  };
  const row = (name) => page.getByTestId("lead-row").filter({ hasText: name, visible: true });
  const onServer = async () => (await owner.ok.get("/leads")).items.reverse();
  const namesOnServer = async () => (await onServer()).map(({ name }) => name);
  return { journey, page, add, addDespiteWarning, row, onServer, namesOnServer };
};

test("acceptance check 11: a lead added offline is pending, then syncs", async (t) => {
  const { page, row, onServer } = await openLeads(t);
  await page.setOffline(true);
  await page.see("You're offline");

  await page.button("Add lead").click();
  await page.button("Project: Choose").click();
  await page.getByRole("radio", { name: /Lakeside/ }).click();
  await fillLead(page, "Asha Rao", "98765 43210");
  await row("Asha Rao").getByText("Pending").click();
  for (const action of ["Schedule visit", "Block unit", "Mark booked"]) {
    await page.soon(async () => assert.equal(await page.button(action).isDisabled(), true));
  }
  await page.checkAccess();
  assert.equal((await onServer()).length, 1);

  await page.setOffline(false);
  await page.see("Timeline");
  await page.soon(async () => assert.equal(await page.button("Schedule visit").isEnabled(), true));
  await page.button("Back").click();
  await row("Asha Rao").getByText("New").waitFor();
  assert.equal(await row("Asha Rao").count(), 1);
  const [, lead, ...more] = await onServer();
  assert.deepEqual([lead.name, lead.projectName, more], ["Asha Rao", "Lakeside", []]);
});

test("the queue survives a restart, keeps its order, and a refused lead holds nothing up", async (t) => {
  const { page, add, addDespiteWarning, row, namesOnServer } = await openLeads(t);
  // The app itself still loads, as it does from a phone's own storage.
  const theApi = ({ pathname }) => !pathname.startsWith("/app/");
  await page.route(theApi, (route) => route.abort());
  await add("First", "9876500001");
  await addDespiteWarning("Clash", "9876500000");
  await add("Third", "9876500003");
  await add("Fourth", "+91 98765 00004");

  await page.reload();
  await row("First").getByText("Pending").waitFor();
  await page.see("Earlier Buyer");
  await page.unroute(theApi);
  await page.see("Earlier Buyer is already a lead with this number.");
  await page.seeNo("Pending");
  assert.deepEqual(await namesOnServer(), ["Earlier Buyer", "First", "Third", "Fourth"]);

  await page.reload();
  await page.getByText("Not added", { exact: true }).click();
  await page.button("Fix and send").click();
  await fillLead(page, "Clash", "9876500002");
  await page.see("Timeline");
  assert.equal((await namesOnServer()).at(-1), "Clash");
});

test("a lead whose reply was lost is added once, though the retry comes two days later", async (t) => {
  const { journey, page, add, row, namesOnServer } = await openLeads(t);
  await page.route("**/leads", async (route) => {
    if (route.request().method() !== "POST") return route.continue();
    await route.fetch();
    await route.abort();
  });
  await page.button("Add lead").click();
  await fillLead(page, "Asha Rao", "98765 43210");
  await page.see("Pending");
  await page.setOffline(true);
  await page.unrouteAll({ behavior: "wait" });
  await add("Bala Iyer", "98765 43211");

  journey.travelTo(shiftInstant(START, 2 * DAY));
  await page.setOffline(false);
  await row("Bala Iyer").getByText("New").waitFor();
  await page.seeNo("Pending");
  assert.equal(await row("Asha Rao").count(), 1);
  assert.deepEqual(await namesOnServer(), ["Earlier Buyer", "Asha Rao", "Bala Iyer"]);
});

test("two tabs keep each other's unsent leads, and each is added once", async (t) => {
  const { page, add, row, namesOnServer } = await openLeads(t);
  const other = await page.openAnotherTab("leads");
  await other.see("Earlier Buyer");
  await page.setOffline(true);
  await add("First", "9876500001");
  await other.button("Add lead").click();
  await fillLead(other, "Second", "9876500002");
  await row("Second").waitFor();
  await add("Third", "9876500003");
  await other.see("Third");

  const sent = [];
  page.context().on("request", (request) => {
    if (request.method() === "POST") sent.push(request.postDataJSON().name);
  });
  await page.setOffline(false);
  await Promise.all([page.seeNo("Pending"), other.seeNo("Pending")]);
  // Storage can reach a tab later than its turn does. It then repeats the last lead, to no effect.
  assert.deepEqual(sent.slice(0, 3), ["First", "Second", "Third"]);
  assert.deepEqual(await namesOnServer(), ["Earlier Buyer", "First", "Second", "Third"]);
});

test("a refused lead can be discarded, and signing out warns of those unsent", async (t) => {
  const { page, addDespiteWarning, namesOnServer } = await openLeads(t);
  await page.setOffline(true);
  await addDespiteWarning("Clash", "9876500000");
  await page.getByRole("radio", { name: "Lost" }).click();
  await page.see("Only what is saved");
  await page.getByRole("radio", { name: "All" }).click();
  await page.openTab("Profile");
  await page.button("Sign out").click();
  await page.see("1 lead has not been sent");
  await page.button("Stay signed in").click();

  await page.setOffline(false);
  await page.openTab("Leads");
  await page.getByText("Not added", { exact: true }).click();
  await page.button("Discard lead").click();
  await page.button("Discard").click();
  await page.see("Earlier Buyer");
  await page.seeNo("Clash");
  assert.deepEqual(await namesOnServer(), ["Earlier Buyer"]);
});

test("a lead added offline comes into sight in a list that was scrolled", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm();
  await makeManyLeads(journey, owner, 20);
  const page = await journey.open(owner, "leads");
  await page.see("Buyer 20");
  await page.mouse.move(200, 500);
  await page.scrollTo(page.getByText(/^Buyer 1$/), 3000);

  await page.setOffline(true);
  await page.button("Add lead").click();
  await fillLead(page, "Asha Rao", "98765 43210");
  await page.see("Pending");
  await page.soon(async () => {
    const { y } = await page.getByText("Pending", { exact: true }).boundingBox();
    assert.ok(y > 0 && y < PHONE.height / 2, `the new row is at ${y}`);
  });
});

test("a lead never opened before shows offline, and what needs the server says so", async (t) => {
  const { page, row } = await openLeads(t);
  await page.setOffline(true);
  await row("Earlier Buyer").click();
  await page.see("+91 98765 00000");
  await page.see("Visits and timeline did not load");
  await page.button("Mark booked").click();
  await page.heading("Mark booked").waitFor();
  await page.see("Connect to the internet");
  await page.button("Back").click();

  await page.button("Edit lead").click();
  await page.field("Notes").fill("Wants a corner flat");
  await page.button("Save lead").click();
  await page.getByRole("alert").getByText("Connect to the internet").waitFor();
  await page.setOffline(false);
  await page.seeNo("Showing what was last saved");
  await page.button("Save lead").click();
  await page.see("Timeline");
  await page.see("Wants a corner flat");
});
