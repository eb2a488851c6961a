import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "../support/client.js";
import { at, openSite, sharedWorld } from "../support/visits.js";

const world = sharedWorld();

const moveLead = (site, visit, status) =>
  site.agent.ok.post(`/leads/${visit.leadId}/status`, { status, lostReason: "No budget" });

test("confirming and completing move the lead, with one notice each", async () => {
  const site = await openSite(world());
  const visit = await site.bookConfirmed(at("10:00", 1));
  assert.equal(await site.leadStatus(visit), "visit_scheduled");
  assertRefused(await site.act(site.staff, visit, "confirm"), 409);
  assertRefused(await site.act(site.staff, visit, "reject", { reason: "Too late" }), 409);
  assertRefused(await site.act(site.staff, visit, "complete"), 422, "too_early");

  site.travelTo(at("00:00", 1));
  const done = await site.insist(site.staff, visit, "complete", {
    attendees: 5,
    outcomeNote: "Liked the view",
  });
  assert.deepEqual(
    [done.status, done.attendees, done.outcomeNote],
    ["completed", 5, "Liked the view"],
  );
  assert.equal(await site.leadStatus(visit), "visited");
  const { items } = await site.agent.ok.get("/notices");
  assert.deepEqual(
    items.map(({ type }) => type),
    ["visit_completed", "visit_reminder", "visit_confirmed", "member_invited"],
  );
});

test("a lead that is further on is not moved back", async () => {
  const site = await openSite(world());
  const visit = await site.book(at("12:00"));
  await moveLead(site, visit, "negotiation");
  for (const action of ["confirm", "complete", "undo"]) {
    await site.insist(site.staff, visit, action);
    assert.equal(await site.leadStatus(visit), "negotiation");
  }
});

test("a rejection needs a reason, frees the place and tells the agent why", async () => {
  const site = await openSite(world());
  const visit = await site.book(at("12:00"));
  assertRefused(await site.act(site.staff, visit, "reject", { reason: " " }), 422);
  const rejected = await site.insist(site.staff, visit, "reject", { reason: "Lift repairs" });
  assert.equal(rejected.status, "cancelled");
  assert.equal(await site.placesLeft(at("12:00")), 4);
  assert.match(
    (await site.noticesOf(site.agent, visit))[0].text,
    /12:00 pm\. Reason: Lift repairs/,
  );
});

test("a no-show is for a confirmed visit that has started, and can still be checked in", async () => {
  const site = await openSite(world());
  const [waiting, visit] = [await site.book(at("12:00")), await site.bookConfirmed(at("12:00"))];
  site.travelTo(at("12:00"));
  assertRefused(await site.act(site.staff, visit, "no-show"), 422, "too_early");
  site.travelTo(at("12:00:01"));
  assertRefused(await site.act(site.staff, waiting, "no-show"), 409);

  const statuses = [];
  for (const action of ["no-show", "complete", "undo", "undo"]) {
    statuses.push((await site.insist(site.staff, visit, action)).status);
  }
  assert.deepEqual(statuses, ["no_show", "completed", "no_show", "confirmed"]);
  assertRefused(await site.act(site.staff, visit, "undo"), 409);
});

test("a request lapses as its day ends, with no job run, and can still be checked in", async () => {
  const site = await openSite(world());
  const visit = await site.book(at("12:00"));
  site.travelTo(at("23:59:59"));
  assert.equal((await site.read(visit)).status, "requested");

  site.travelTo(at("08:00", 1));
  assertRefused(await site.act(site.staff, visit, "confirm"), 409);
  const lapsed = await site.read(visit);
  assert.deepEqual([lapsed.status, lapsed.cancelReason], ["cancelled", "Not confirmed in time"]);
  const { action, byName, at: when } = lapsed.history.at(-1);
  assert.deepEqual([action, byName, when], ["lapse", null, at("00:00", 1)]);
  assert.equal((await site.noticesOf(site.agent, visit)).length, 1);

  assert.equal((await site.insist(site.staff, visit, "complete")).status, "completed");
  const undone = await site.insist(site.staff, visit, "undo");
  assert.deepEqual([undone.status, undone.lapsed], ["cancelled", true]);
});

test("undo restores the visit and the lead for 24 hours", async () => {
  const site = await openSite(world());
  const visits = [
    await site.bookConfirmed(at("12:00")),
    await site.book(at("12:00")),
    await site.book(at("12:00")),
  ];
  site.travelTo(at("12:05"));
  for (const visit of visits) await site.insist(site.staff, visit, "complete", { attendees: 7 });

  site.travelTo(at("12:05", 1));
  const undone = await site.insist(site.staff, visits[0], "undo");
  assert.deepEqual([undone.status, undone.attendees], ["confirmed", 2]);
  assert.equal(await site.leadStatus(undone), "visit_scheduled");
  assert.equal((await site.insist(site.staff, visits[1], "undo")).lapsed, true);
  site.travelTo(at("12:05:01", 1));
  assertRefused(await site.act(site.staff, visits[2], "undo"), 422, "too_late");
});

test("undo leaves a lead that has moved since", async () => {
  const site = await openSite(world());
  const visit = await site.insist(site.staff, await site.book(at("12:00")), "complete");
  await moveLead(site, visit, "negotiation");
  await site.insist(site.staff, visit, "undo");
  assert.equal(await site.leadStatus(visit), "negotiation");
});

test("a lead goes back with the last of its check-ins to be undone, in either order", async () => {
  const site = await openSite(world());
  const other = await world().project();
  for (const order of [
    [0, 1],
    [1, 0],
  ]) {
    const lead = await world().lead(site.agent);
    const visits = [
      (await site.walkIn(lead.id)).body,
      (await site.walkIn(lead.id, { projectId: other.id })).body,
    ];
    const statuses = [];
    for (const index of order)
      statuses.push(await site.leadStatus(await site.insist(site.staff, visits[index], "undo")));
    assert.deepEqual(statuses, ["visited", "new"]);
  }
});

test("undo puts back a reopened lead that had visited before it was lost", async () => {
  const site = await openSite(world());
  const first = await site.insist(site.staff, await site.book(at("12:00")), "complete");
  await moveLead(site, first, "lost");
  await site.agent.ok.post(`/leads/${first.leadId}/reopen`);
  site.travelTo(at("12:00", 1));
  await site.insist(site.staff, (await site.walkIn(first.leadId)).body, "undo");
  assert.equal(await site.leadStatus(first), "contacted");
});

test("undo keeps what a visit confirmed since the check-in has done for the lead", async () => {
  const site = await openSite(world());
  const lead = await world().lead(site.agent);
  const { body: walkIn } = await site.walkIn(lead.id);
  await site.bookConfirmed(at("12:00", 1), { lead });
  await site.insist(site.staff, walkIn, "undo");
  assert.equal(await site.leadStatus(walkIn), "visit_scheduled");
});

test("undo is refused where it would break a rule", async () => {
  const site = await openSite(world(), { slotCapacity: 1 });
  const checkInEarly = async (clock) =>
    site.insist(site.staff, await site.book(at(clock)), "complete");

  const rebooked = await checkInEarly("15:00");
  await site.book(at("12:00", 1), { lead: { id: rebooked.leadId } });
  assertRefused(await site.act(site.staff, rebooked, "undo"), 409, "visit_exists");

  const lost = await checkInEarly("16:00");
  await moveLead(site, lost, "lost");
  assertRefused(await site.act(site.staff, lost, "undo"), 409, "lead_lost");

  const displaced = await site.book(at("17:00"));
  await site.walkIn(displaced.leadId);
  await site.book(at("17:00"));
  assertRefused(await site.act(site.staff, displaced, "undo"), 409, "slot_full");
});

test("a walk-in is completed now, once, and undoing it cancels it", async () => {
  const site = await openSite(world());
  const lead = await world().lead(site.agent);
  site.travelTo(at("19:47:13"));
  const { status, body: visit } = await site.walkIn(lead.id, { attendees: 3 });
  assert.deepEqual(
    [status, visit.status, visit.scheduledAt, visit.attendees, visit.memberId],
    [201, "completed", at("19:47:13"), 3, site.agent.id],
  );
  assert.equal(await site.leadStatus(visit), "visited");
  assertRefused(await site.walkIn(lead.id), 409, "already_here");

  assert.equal((await site.insist(site.staff, visit, "undo")).status, "cancelled");
  assert.equal(await site.leadStatus(visit), "new");
  assertRefused(await site.act(site.staff, visit, "complete"), 409);
});

test("a walk-in moves the lead's open visit to now, and undo moves it back", async () => {
  const site = await openSite(world());
  const visit = await site.bookConfirmed(at("12:00", 3));
  const { body: moved } = await site.walkIn(visit.leadId);
  assert.deepEqual([moved.id, moved.scheduledAt, moved.attendees], [visit.id, at("09:00"), 2]);
  assert.equal(await site.placesLeft(at("12:00", 3)), 4);

  const back = await site.insist(site.staff, visit, "undo");
  assert.deepEqual([back.status, back.scheduledAt], ["confirmed", at("12:00", 3)]);
  assert.equal(await site.placesLeft(at("12:00", 3)), 3);
});

test("reminders come 24 and 2 hours before, and none for a moment already passed", async () => {
  const site = await openSite(world());
  const [early, late, unconfirmed] = [
    await site.bookConfirmed(at("12:00", 1)),
    await site.book(at("12:00", 1)),
    await site.book(at("12:00", 1)),
  ];
  const countsAt = async (instant) => {
    site.travelTo(instant);
    const { items } = await site.agent.ok.get("/notices");
    const reminders = items.filter(({ type }) => type === "visit_reminder");
    return [early, late, unconfirmed].map(
      ({ id }) => reminders.filter(({ targetId }) => targetId === id).length,
    );
  };

  assert.deepEqual(await countsAt(at("11:59:59")), [0, 0, 0]);
  assert.deepEqual(await countsAt(at("12:00")), [1, 0, 0]);
  site.travelTo(at("13:00"));
  await site.insist(site.staff, late, "confirm");
  await site.insist(site.agent, early, "reschedule", { scheduledAt: at("12:00", 1), attendees: 3 });
  assert.deepEqual(await countsAt(at("09:59:59", 1)), [1, 0, 0]);
  assert.deepEqual(await countsAt(at("10:00", 1)), [2, 1, 0]);
  assert.deepEqual(await countsAt(at("13:00", 1)), [2, 1, 0]);
});
