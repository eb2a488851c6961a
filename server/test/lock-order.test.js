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
