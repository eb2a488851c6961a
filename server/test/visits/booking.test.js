import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused, countStatuses } from "../support/client.js";
import { at, openSite, sharedWorld } from "../support/visits.js";

const world = sharedWorld();

test("20:00 is refused, and 11:00 the next day is requested", async () => {
  const site = await openSite(world());
  const lead = await world().lead(site.agent, { name: "Sneha Reddy" });
  const refusal = assertRefused(await site.ask(at("20:00", 1), { lead }), 422, "outside_hours");
  assert.equal(
    refusal.fields.scheduledAt,
    "Visits start between 9:00 am and 7:00 pm. The nearest free slot is Tue 8 Jan, 7:00 pm.",
  );

  const visit = await site.book("2030-01-08T11:00:00+05:30", { lead, note: " Wheelchair " });
  assert.deepEqual(
    [visit.status, visit.scheduledAt, visit.leadName, visit.note],
    ["requested", at("11:00", 1), "Sneha Reddy", "Wheelchair"],
  );
  assert.deepEqual((await site.agent.ok.get("/visits?segment=upcoming")).items, [visit]);
  assert.equal(await site.leadStatus(visit), "new");
  const [notice] = await site.noticesOf(site.staff, visit);
  assert.match(notice.text, /requested Sneha Reddy's visit to .* on Tue 8 Jan, 11:00 am/);
  assert.deepEqual(await site.noticesOf(site.agent, visit), []);
});

test("bad input is refused by its field, and takes no place", async () => {
  const site = await openSite(world(), { weeklyOff: ["wednesday"], closedDates: ["2030-01-10"] });
  for (const [field, scheduledAt, details] of [
    ["attendees", at("15:00"), { attendees: 0 }],
    ["attendees", at("15:00"), { attendees: 11 }],
    ["attendees", at("15:00"), { attendees: 2.5 }],
    ["note", at("15:00"), { note: "x".repeat(501) }],
    ["scheduledAt", "2030-01-08T11:00:00"],
    ["scheduledAt", at("15:00", -1)],
    ["scheduledAt", at("15:00", 2)],
    ["scheduledAt", at("15:00", 3)],
    ["scheduledAt", at("09:00", 61)],
  ]) {
    const { fields } = assertRefused(await site.ask(scheduledAt, details), 422);
    assert.deepEqual(Object.keys(fields), [field]);
  }
  assertRefused(await site.ask(at("15:00"), { projectId: "nowhere" }), 404);
  assert.equal(await site.placesLeft(at("15:00")), 4);
  assert.deepEqual(await site.slotsOn("2030-01-09"), []);
  await site.book(at("19:00", 60), { attendees: 10 });
});

test("a lead's second visit to a project waits until the first cannot be moved", async () => {
  const site = await openSite(world());
  const lead = await world().lead(site.agent);
  const taps = await Promise.all([1, 2, 3].map(() => site.ask(at("12:00"), { lead })));
  assert.deepEqual(countStatuses(taps), { 201: 1, 409: 2 });
  const first = taps.find(({ status }) => status === 201).body;

  site.travelTo(at("11:00"));
  const refusal = assertRefused(await site.ask(at("16:00"), { lead }), 409, "visit_exists");
  assert.equal(refusal.visitId, first.id);
  site.travelTo(at("11:00:01"));
  await site.book(at("16:00"), { lead });

  const late = { scheduledAt: at("18:00"), reason: "Stuck in traffic" };
  assertRefused(await site.act(site.staff, first, "reschedule", late), 409, "visit_exists");
});

test("a lead is never at two sites at once, though an agent may be", async () => {
  const site = await openSite(world());
  const { id: projectId } = await world().project();
  const lead = await world().lead(site.agent);
  await site.book(at("15:00"), { lead });
  assertRefused(await site.ask(at("15:00"), { lead, projectId }), 409, "visit_exists");
  await site.book(at("15:00"), { projectId });
});

test("a partner's move needs confirming again, and a change of party does not", async () => {
  const site = await openSite(world());
  const visit = await site.bookConfirmed(at("11:00"));
  site.travelTo(at("09:45"));
  const same = { scheduledAt: at("11:00"), attendees: 4 };
  assert.equal((await site.insist(site.agent, visit, "reschedule", same)).status, "confirmed");

  const moved = await site.insist(site.owner, visit, "reschedule", { scheduledAt: at("16:00") });
  assert.deepEqual([moved.id, moved.status, moved.attendees], [visit.id, "requested", 4]);
  assert.deepEqual(
    moved.history.map(({ action, byName, at: when }) => [action, byName, when]),
    [
      ["request", site.agent.name, at("09:00")],
      ["confirm", site.staff.name, at("09:00")],
      ["attendees", site.agent.name, at("09:45")],
      ["reschedule", site.owner.name, at("09:45")],
    ],
  );
  const types = async (client) => (await site.noticesOf(client, visit)).map(({ type }) => type);
  assert.deepEqual(await types(site.agent), ["visit_confirmed", "visit_rescheduled"]);
  assert.deepEqual(await types(site.staff), ["visit_requested", "visit_rescheduled"]);
});

test("a move that fails leaves the old slot held", async () => {
  const site = await openSite(world(), { slotCapacity: 1 });
  const visit = await site.bookConfirmed(at("15:00"));
  await site.book(at("16:00"));
  const move = (clock) => site.act(site.agent, visit, "reschedule", { scheduledAt: at(clock) });
  assertRefused(await move("16:00"), 409, "slot_full");
  assertRefused(await move("10:30"), 422, "too_soon");
  site.travelTo(at("14:00:01"));
  assertRefused(await move("18:00"), 422, "too_late");
  assert.deepEqual(await site.read(visit), visit);
  assert.equal(visit.slot.taken, 1);
});

test("of eight visits moved into one slot at once, only as many as fit get in", async () => {
  const site = await openSite(world(), { slotCapacity: 2 });
  const visits = [];
  for (let day = 1; day <= 8; day += 1) visits.push(await site.book(at("11:00", day)));
  const replies = await Promise.all(
    visits.map((visit) => site.act(site.agent, visit, "reschedule", { scheduledAt: at("16:00") })),
  );
  assert.deepEqual(countStatuses(replies), { 200: 2, 409: 6 });
});

test("visits that race for each other's slots never overfill one", async () => {
  const site = await openSite(world(), { slotCapacity: 3 });
  const clocks = ["15:00", "16:00", "15:00", "16:00"];
  const visits = [];
  for (const clock of clocks) visits.push(await site.book(at(clock)));
  const replies = await Promise.all(
    visits.map((visit, index) =>
      site.act(site.agent, visit, "reschedule", { scheduledAt: at(clocks[index ^ 1]) }),
    ),
  );
  assert.ok(replies.every(({ status }) => status === 200 || status === 409));
  const { items } = await site.agent.ok.get("/visits");
  for (const slot of [at("15:00"), at("16:00")]) {
    const held = items.filter(({ scheduledAt }) => scheduledAt === slot).length;
    assert.equal(await site.placesLeft(slot), 3 - held);
  }
});

test("staff move a visit late and into a full slot, with a reason, and by every other rule", async () => {
  const site = await openSite(world(), { slotCapacity: 1 });
  const visit = await site.book(at("11:00"));
  await site.book(at("16:00"));
  site.travelTo(at("11:30"));
  const move = (clock, reason) =>
    site.act(site.staff, visit, "reschedule", { scheduledAt: at(clock), reason });

  assert.ok(assertRefused(await move("16:00"), 422).fields.reason);
  assertRefused(await move("20:00", "Rain"), 422, "outside_hours");
  assertRefused(await move("13:00", "Rain"), 422, "too_soon");
  const { body: moved } = await move("16:00", "Rain");
  assert.deepEqual([moved.status, moved.slot], ["confirmed", { taken: 2, capacity: 1 }]);
  assert.equal(await site.leadStatus(visit), "visit_scheduled");
  const [notice, ...more] = await site.noticesOf(site.agent, visit);
  assert.match(notice.text, /to Mon 7 Jan, 4:00 pm\. Reason: Rain$/);
  assert.deepEqual(more, []);
});

test("losing a lead cancels what can still be cancelled, and it gets no more", async () => {
  const site = await openSite(world());
  const lead = await world().lead(site.agent);
  const imminent = await site.book(at("11:00"), { lead });
  site.travelTo(at("10:30"));
  const later = await site.book(at("16:00"), { lead });

  const lost = await site.agent.ok.post(`/leads/${lead.id}/status`, {
    status: "lost",
    lostReason: "Bought elsewhere",
  });
  assert.deepEqual(
    lost.visits.map(({ id, status }) => [id, status]),
    [
      [later.id, "cancelled"],
      [imminent.id, "requested"],
    ],
  );
  assert.equal(await site.placesLeft(at("16:00")), 4);
  assert.match((await site.noticesOf(site.staff, later)).at(-1).text, /no longer coming/);
  assertRefused(await site.ask(at("17:00"), { lead }), 409, "lead_lost");
  assertRefused(await site.walkIn(lead.id), 409, "lead_lost");
});
