import assert from "node:assert/strict";
import { test } from "node:test";
import { doubtsOf } from "#rules/visits/flags";
import { MAX_AT_ONCE } from "#rules/visits/schemas";
import { assertRefused } from "../support/client.js";
import { siteWithReceiver } from "../support/events.js";
import { at, openSite, sharedWorld } from "../support/visits.js";

const world = sharedWorld();
const reason = "The road is shut";
const idsOf = (visits) => visits.map(({ id }) => id);
const codesOf = (problems) => problems.map(({ code }) => code);
const actOn = ({ staff }, action, visits, more) =>
  staff.ok.post(`/visits/${action}`, {
    visits: visits.map(({ id, version }) => ({ id, version })),
    ...more,
  });
const select = ({ staff, project }, of) =>
  staff.ok.get(`/visits/selection?of=${of}&projectId=${project.id}`);

test("the rule confirms requests and reschedules, and the history shows both steps", async () => {
  const site = await openSite(world(), { autoConfirm: true, slotCapacity: 1 });
  const visit = await site.book(at("12:00", 1));
  assert.deepEqual([visit.status, await site.leadStatus(visit)], ["confirmed", "visit_scheduled"]);
  assertRefused(await site.ask(at("12:00", 1)), 409, "slot_full");
  const { version } = visit;
  const { history } = await site.insist(site.agent, visit, "reschedule", {
    scheduledAt: at("14:00", 1),
    version,
  });
  assert.deepEqual(
    history.map(({ action, status, byRole }) => [action, status, byRole]),
    [
      ["request", "requested", "member"],
      ["auto-confirm", "confirmed", null],
      ["reschedule", "requested", "member"],
      ["auto-confirm", "confirmed", null],
    ],
  );
  assert.deepEqual(await site.noticesOf(site.staff, visit), []);
});

test("a date has its own hours and capacity, and opens a day off unless it is closed", async () => {
  const special = { date: "2030-01-08", lastSlot: "19:00", slotCapacity: 2 };
  const usual = { weeklyOff: ["tuesday"], firstSlot: "11:00", lastSlot: "12:00", slotCapacity: 1 };
  const site = await openSite(world(), { ...usual, specialDates: [special] });
  assert.deepEqual(
    [(await site.slotsOn("2030-01-08")).length, await site.slotsOn("2030-01-15")],
    [17, []],
  );
  const visits = [await site.book(at("19:00", 1)), await site.book(at("19:00", 1))];
  assertRefused(await site.ask(at("19:00", 1)), 409, "slot_full");
  assertRefused(await site.ask(at("19:00", 2)), 422, "outside_hours");

  const path = `/projects/${site.project.id}/visit-rules`;
  for (const wrong of [
    [{ ...special, lastSlot: "19:30" }],
    [{ ...special, lastSlot: "10:00" }],
    [special, special],
  ]) {
    assertRefused(await site.staff.patch(path, { specialDates: wrong }), 422);
  }
  const { affected } = await site.setRules({ closedDates: ["2030-01-08"] });
  assert.deepEqual(idsOf(affected.items), idsOf(visits));
});

test("selecting all gives what is doubtful, and only a lost lead's visit is refused", async () => {
  const site = await openSite(world());
  const visits = [];
  for (const time of [at("11:00"), at("12:00"), at("12:00", 1), at("12:00", 2)])
    visits.push(await site.book(time));
  await site.setRules({ closedDates: ["2030-01-08"] });
  site.travelTo(at("11:30"));
  await site.agent.ok.post(`/leads/${visits[1].leadId}/status`, {
    status: "lost",
    lostReason: "Budget",
  });

  const { items, total } = await select(site, "requests");
  assert.deepEqual(
    [total, ...items.map((visit) => codesOf(doubtsOf(visit)))],
    [4, ["time_passed"], ["lead_lost"], ["outside_rules"], []],
  );
  assertRefused(await site.act(site.staff, visits[1], "confirm"), 409, "lead_lost");
  const { confirmedIds, refused } = await actOn(site, "confirm", [...items, items[0]]);
  assert.deepEqual([confirmedIds.length, codesOf(refused)], [3, ["lead_lost"]]);
  assert.equal(await site.leadStatus(visits[3]), "visit_scheduled");
});

test("a closed day's visits move together, and each that cannot is reported", async () => {
  const site = await openSite(world(), {
    slotCapacity: 1,
    specialDates: [{ date: "2030-01-10", lastSlot: "15:00" }],
  });
  const visits = [];
  for (const clock of ["11:00", "12:00", "13:00", "14:00", "18:00"])
    visits.push(await site.book(at(clock, 1)));
  const [free, intoFull, clashing, changed] = visits;
  await site.book(at("12:00", 3));
  await site.book(at("13:00", 3), {
    lead: { id: clashing.leadId },
    projectId: (await world().project()).id,
  });
  const { affected } = await site.setRules({ closedDates: ["2030-01-08"] });
  await site.insist(site.staff, changed, "confirm");

  const wanted = [...affected.items, { id: "nothing" }];
  const { doneIds, refused } = await actOn(site, "move", wanted, { date: "2030-01-10", reason });
  assert.deepEqual(doneIds, idsOf([free, intoFull]));
  assert.deepEqual(codesOf(refused), ["visit_exists", "stale", "outside_hours", "not_found"]);
  assert.equal(refused[1].current.status, "confirmed");

  const moved = await site.read(intoFull);
  assert.deepEqual(
    [moved.scheduledAt, moved.status, moved.slot.taken, moved.history.at(-1).reason],
    [at("12:00", 3), "confirmed", 2, reason],
  );
  await site.setRules({ closedDates: [] });
  assert.equal(await site.placesLeft(at("11:00", 1)), 1);
  assert.match(
    (await site.noticesOf(site.agent, free)).at(-1).text,
    /moved .* Thu 10 Jan, 11:00 am/,
  );
});

test("two visits of one lead are not moved into the same slot", async () => {
  const site = await openSite(world());
  const here = await site.book(at("12:00", 1));
  const projectId = (await world().project()).id;
  const there = await site.book(at("12:00", 2), { lead: { id: here.leadId }, projectId });
  const { doneIds, refused } = await actOn(site, "move", [here, there], {
    date: "2030-01-12",
    reason,
  });
  assert.deepEqual([doneIds, codesOf(refused)], [[here.id], ["visit_exists"]]);
});

test("visits with no outcome are counted at every project, and can be cancelled or marked at once", async () => {
  const site = await openSite(world());
  const visits = [];
  for (const clock of ["11:00", "12:00", "13:00"]) visits.push(await site.bookConfirmed(at(clock)));
  site.travelTo(at("09:00", 1));
  const dueOnHome = async () => (await site.staff.ok.get("/home")).waiting.outcomesDue;
  const before = await dueOnHome();
  const { projects } = await site.staff.ok.get("/visits/day");
  assert.equal(projects.find(({ id }) => id === site.project.id).outcomeDue, 3);

  const { items } = await select(site, "outcome-due");
  assertRefused(await site.staff.post("/visits/cancel", { visits: items }), 422);
  await actOn(site, "cancel", items.slice(0, 1), { reason });
  const { doneIds, refused } = await actOn(
    site,
    "no-show",
    visits.map(({ id }) => ({ id })),
  );
  assert.deepEqual([doneIds, codesOf(refused)], [idsOf(visits.slice(1)), ["wrong_status"]]);
  assert.equal(before - (await dueOnHome()), 3);
  assert.equal((await site.insist(site.staff, visits[2], "undo")).status, "confirmed");
});

test("a change of rules lists more visits than any page, and one request takes thousands", async () => {
  const site = await openSite(world(), { slotCapacity: 100 });
  const times = ["11:00", "12:00", "13:00"].flatMap((clock) => Array(67).fill(at(clock, 1)));
  await Promise.all(times.map((time) => site.book(time)));
  const { affected } = await site.setRules({ closedDates: ["2030-01-08"] });
  const unknown = Array.from({ length: MAX_AT_ONCE - times.length }, (_, index) => ({
    id: String(index).padStart(36, "0"),
    version: 1,
  }));
  const { doneIds, refused } = await actOn(site, "cancel", [...affected.items, ...unknown], {
    reason,
  });
  assert.deepEqual([doneIds.length, refused.length], [times.length, unknown.length]);
});

test("cancelling a visit of an earlier day tells the agent, and not the buyer", async (t) => {
  const site = await siteWithReceiver(t);
  const visit = await site.bookConfirmed(at("12:00"));
  site.travelTo(at("09:00", 1));
  await site.insist(site.staff, visit, "cancel", { reason });
  const { messages } = (await site.deliver()).find(({ type }) => type === "visit.cancelled");
  assert.deepEqual(
    messages.map(({ audience }) => audience),
    ["agent"],
  );
});
