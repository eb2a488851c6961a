import assert from "node:assert/strict";
import { test } from "node:test";
import pg from "pg";
import { at, openSite } from "./support/visits.js";
import { worldFor } from "./support/world.js";

const DEADLOCK = "40P01";
const BUYERS = 12;
// PostgreSQL usually looks for a deadlock later than a transaction here gives up its wait.
process.env.PGOPTIONS = "-c deadlock_timeout=10";

/** The codes of the errors that PostgreSQL gives, which a retry would otherwise hide. */
const watchErrors = (t) => {
  const emitting = t.mock.method(pg.Connection.prototype, "emit");
  return () =>
    emitting.mock.calls.flatMap(({ arguments: [event, error] }) =>
      event === "errorMessage" ? error.code : [],
    );
};

test("desks that confirm visits of the same buyers, and an owner who reassigns them, never deadlock", async (t) => {
  const world = await worldFor(t);
  const site = await openSite(world, { slotCapacity: BUYERS });
  const { staff, owner, agent } = site;
  const elsewhere = await world.project();
  await staff.ok.patch(`/projects/${elsewhere.id}/visit-rules`, { slotCapacity: BUYERS });
  const leads = [];
  for (let count = 0; count < BUYERS; count += 1) leads.push(await world.lead(agent));

  // The second project's visits, and the leads' last edits, come in the opposite order.
  const [first, second] = [[], []];
  for (const lead of leads) first.push(await site.book(at("11:00", 1), { lead }));
  for (const lead of leads.toReversed()) {
    second.push(await site.book(at("15:00", 1), { lead, projectId: elsewhere.id }));
    await agent.ok.post(`/leads/${lead.id}/status`, { status: "contacted" });
  }

  const errors = watchErrors(t);
  const confirm = (visits) =>
    staff.ok.post("/visits/confirm", {
      visits: visits.map(({ id, version }) => ({ id, version })),
    });
  const [one, other, moved] = await Promise.all([
    confirm(first),
    confirm(second),
    owner.ok.post(`/members/${agent.id}/reassign-leads`, { toMemberId: owner.id }),
  ]);
  assert.ok(!errors().includes(DEADLOCK));
  assert.deepEqual(
    [one.confirmedIds.length, other.confirmedIds.length, moved.reassigned],
    [BUYERS, BUYERS, BUYERS],
  );
});

test("desks that move visits into each other's slots, beside walk-ins and cancellations, never deadlock", async (t) => {
  const world = await worldFor(t);
  const site = await openSite(world, { slotCapacity: BUYERS });
  const clocks = ["11:00", "12:00", "13:00", "14:00", "15:00", "16:00"];
  const bookDay = (days, order) =>
    Promise.all(order.map((clock) => site.bookConfirmed(at(clock, days))));
  const [first, second, others] = [
    await bookDay(1, clocks),
    await bookDay(2, clocks.toReversed()),
    await bookDay(1, clocks),
  ];

  const errors = watchErrors(t);
  const actOn = (action, visits, date) =>
    site.staff.ok.post(`/visits/${action}`, {
      visits: visits.map(({ id }) => ({ id })),
      date,
      reason: "Shut",
    });
  const [one, other, cancelled, ...walkIns] = await Promise.all([
    actOn("move", first, "2030-01-09"),
    actOn("move", second, "2030-01-08"),
    actOn("cancel", others.slice(3)),
    ...others.slice(0, 3).map(({ leadId }) => site.walkIn(leadId)),
  ]);
  assert.ok(!errors().includes(DEADLOCK));
  assert.deepEqual(
    [one, other, cancelled].map(({ doneIds }) => doneIds.length),
    [6, 6, 3],
  );
  assert.deepEqual(
    walkIns.map(({ status }) => status),
    [201, 201, 201],
  );
  for (const clock of clocks) assert.equal(await site.placesLeft(at(clock, 1)), BUYERS - 1);
});
