import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR, SECOND, shiftInstant } from "#rules/time";
import { makeBlock, makeUnit, unitsCsv } from "../server/test/support/inventory.js";
import { START } from "../server/test/support/world.js";
import { holdPolls } from "./support/activity.js";
import { startJourney } from "./support/journey.js";

const cell = (page, label, state) =>
  page.getByRole("button", { name: new RegExp(`^${label}, (₹[^,]+, )?${state}, Tower`) });
const anyCell = (page) => page.getByRole("button", { name: /, (Available|Blocked|Booked), Tower/ });

const setUp = async (t, labels = ["101"]) => {
  const world = await startJourney(t);
  const project = await world.project();
  const units = await Promise.all(labels.map((label) => makeUnit(world, project, { label })));
  const owner = await world.firm();
  const lead = await world.lead(owner, { name: "Asha Rao" });
  return { world, project, units, owner, lead, grid: `projects/${project.id}?section=units` };
};

const chooseLead = async (page, name) => {
  await page.button("Lead: Choose").click();
  await page.getByRole("radio", { name }).click();
  await page.button(`Lead: ${name}`).waitFor();
};

test("two windows block one unit together: one has it, the other sees Unit just taken", async (t) => {
  const { world, owner, grid } = await setUp(t);
  const rival = await world.firm();
  await world.lead(rival, { name: "Bimal Sen" });
  const pages = await Promise.all(
    [
      [owner, "Asha Rao"],
      [rival, "Bimal Sen"],
    ].map(async ([person, leadName]) => {
      const page = await world.open(person, grid, { refusals: [409] });
      await cell(page, "101", "Available").click();
      await chooseLead(page, leadName);
      await holdPolls(page);
      return page;
    }),
  );

  const statuses = await Promise.all(
    pages.map(async (page) => {
      const reply = page.waitForResponse("**/block");
      await page.button("Block for 24 hours").click();
      return (await reply).status();
    }),
  );
  assert.deepEqual(statuses.toSorted(), [201, 409]);
  const [winner, loser] = [201, 409].map((status) => pages[statuses.indexOf(status)]);

  await winner.see(/^(24:00:00|23:59:\d\d) left$/);
  await winner.button("Close").click();
  await cell(winner, "101", "Yours, Blocked").waitFor();

  await loser.see("Unit just taken");
  await loser.checkAccess();
  await loser.button("Choose another unit").click();
  await cell(loser, "101", "Blocked").waitFor();
  assert.equal((await world.staff.ok.get("/blocks")).items.length, 1);
});

test("a block counts down by the server's clock, and after 24 hours the unit is available", async (t) => {
  const { world, owner, lead, units, grid } = await setUp(t);
  const block = await makeBlock(owner, units[0], lead);
  world.travelTo(shiftInstant(START, 21 * HOUR));
  const page = await world.open(owner, grid, { zone: "America/Los_Angeles" });
  await cell(page, "101", "Yours, Blocked").click();
  await page.see(/^(03:00:00|02:59:\d\d) left$/);
  await page.see("Ends Tue 8 Jan, 9:00 am");

  world.travelTo(block.expiresAt);
  await page.reload();
  await cell(page, "101", "Available").waitFor();
  await page.visit("blocks");
  await page.see("No active blocks");
  await page.getByRole("tab", { name: "All" }).click();
  await page.see(/^Expired$/);
  assert.equal((await owner.ok.get(`/blocks/${block.id}`)).status, "expired");
});

test("a countdown that runs out frees the unit on screen, with no refresh", async (t) => {
  const { world, owner, lead, units } = await setUp(t);
  const { expiresAt } = await makeBlock(owner, units[0], lead);
  world.travelTo(shiftInstant(expiresAt, -4 * SECOND));
  const page = await world.open(owner, "blocks");
  await page.see(/^00:00:0\d left$/);
  world.travelTo(expiresAt);
  await page.see("Your firm is using 0 of its 3 blocks");
});

test("after a cold start with no server, every section of a project is still there", async (t) => {
  const { world, owner, project } = await setUp(t);
  const update = { projectId: project.id, title: "Slab cast", body: "Floor 9." };
  await world.staff.ok.post("/project-updates", update);
  const page = await world.open(owner, `projects/${project.id}`, { refusals: [0] });
  await page.waitForFunction(() =>
    ["Slab cast", "floors", "commissionRate"].every((text) =>
      window.localStorage["query-cache"]?.includes(text),
    ),
  );
  await page.route(
    ({ pathname }) => !pathname.startsWith("/app/"),
    (route) => route.abort(),
  );
  await page.reload();
  await page.see("1 of 1 available");
  await page.getByRole("tab", { name: "Units" }).click();
  await cell(page, "101", "Available").waitFor();
  await page.getByRole("tab", { name: "Updates" }).click();
  await page.see("Slab cast");
});

test("a fourth block is refused with the limit, until one is released", async (t) => {
  const { world, owner, lead, units, grid } = await setUp(t, ["101", "102", "103", "104"]);
  for (const unit of units.slice(0, 3)) await makeBlock(owner, unit, lead);
  const page = await world.open(owner, `${grid}&leadId=${lead.id}`, { refusals: [422] });
  await cell(page, "104", "Available").click();
  await page.button("Lead: Asha Rao").waitFor();
  await page.button("Block for 24 hours").click();
  await page.see("Your firm has reached its limit of 3 active blocks.");
  assert.equal((await owner.ok.get(`/units/${units[3].id}`)).state, "available");

  await page.button("See your blocks").click();
  await page.button("Release 102, Tower A").click();
  await page.button("Release block").click();
  await page.see("Your firm is using 2 of its 3 blocks");
  await page.checkAccess();
  await page.button("Back").click();
  await cell(page, "102", "Available").waitFor();
  await cell(page, "104", "Available").click();
  await page.button("Block for 24 hours").click();
  await page.getByRole("timer").waitFor();
});

test("offline, a block fails at once and keeps its lead", async (t) => {
  const { world, owner, project } = await setUp(t);
  const page = await world.open(owner, `projects/${project.id}`);
  await page.button("Block unit").click();
  await cell(page, "101", "Available").click();
  await page.button("Block for 24 hours").click();
  await page.see("Choose a lead.");
  await chooseLead(page, "Asha Rao");

  await page.setOffline(true);
  await page.button("Block for 24 hours").click();
  await page
    .sheet()
    .getByText(/try again/)
    .waitFor();
  await page.setOffline(false);
  assert.deepEqual((await owner.ok.get("/blocks")).items, []);
  await page.button("Block for 24 hours").click();
  await page.getByRole("timer").waitFor();
});

test("of 2,000 units only those in sight are mounted, and the last can be reached", async (t) => {
  const { world, owner, project, grid } = await setUp(t, []);
  await world.staff.ok.post(`/projects/${project.id}/units/import`, { csv: unitsCsv(2000) });
  const page = await world.open(owner, grid);
  await page.see("2000 Available");
  await cell(page, "1-101", "Available").hover();
  assert.ok((await anyCell(page).count()) < 150);
  await page.checkAccess();

  const last = cell(page, "10-2508", "Available");
  await page.scrollTo(last, 5000);
  assert.ok((await anyCell(page).count()) < 150);

  await page.getByRole("radio", { name: "Tower 2" }).click();
  await page.see("200 Available");
  await cell(page, "2-101", "Available").waitFor();
});
