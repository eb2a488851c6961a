import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "../support/client.js";
import { openSales } from "../support/earnings.js";
import { worldFor } from "../support/world.js";

const figuresIn = ({ leads, visits, bookings, conversion, commission }) => [
  ...[leads, visits, bookings, conversion, commission],
];
const NOTHING = [0, 0, 0, null, 0];

const visitMaker =
  (world, { agent, project }) =>
  async (scheduledAt, lead) =>
    agent.ok.post("/visits", {
      leadId: (lead ?? (await world.lead(agent))).id,
      projectId: project.id,
      scheduledAt,
      attendees: 2,
    });

test("the firm's figures are its members', less what was cancelled", async (t) => {
  const world = await worldFor(t);
  const sales = await openSales(world);
  const { staff, owner, agent, book, confirmed } = sales;
  const visit = visitMaker(world, sales);
  const idle = await world.member(owner);
  await (await openSales(world)).confirmed();

  await visit("2030-01-20T11:00:00+05:30");
  await agent.ok.post(`/visits/${(await visit("2030-01-21T11:00:00+05:30")).id}/cancel`);
  await confirmed();
  await book();
  await staff.ok.post(`/bookings/${(await confirmed()).id}/reject`, { reason: "Withdrawn" });
  await confirmed({ by: owner, agreementValue: 5_000_009 });

  const firm = await owner.ok.get("/performance");
  assert.deepEqual(figuresIn(firm), [6, 1, 3, 50, 300_000.18]);
  assert.deepEqual(
    firm.members.map((member) => [member.id, figuresIn(member)]),
    [
      [agent.id, [5, 1, 2, 40, 200_000]],
      [owner.id, [1, 0, 1, 100, 100_000.18]],
      [idle.id, NOTHING],
    ],
  );

  const own = await agent.ok.get("/performance");
  assert.deepEqual(figuresIn(own), figuresIn(firm.members[0]));
  assert.deepEqual([own.members.length, "disbursed" in own], [1, false]);
  const chosen = await owner.ok.get(`/performance?memberId=${agent.id}`);
  assert.deepEqual(figuresIn(chosen), figuresIn(own));
  assertRefused(await agent.get(`/performance?memberId=${owner.id}`), 404);
  assertRefused(await owner.get("/performance?period=week"), 422);
});

for (const [turn, lastDay, firstDay, yearKeeps] of [
  ["month", "2030-01-31", "2030-02-01", true],
  ["calendar year", "2030-12-31", "2031-01-01", true],
  ["financial year", "2030-03-31", "2030-04-01", false],
]) {
  test(`figures fall on their side of midnight in India when the ${turn} turns`, async (t) => {
    const world = await worldFor(t, { now: new Date(`${lastDay}T09:00+05:30`).toISOString() });
    const sales = await openSales(world);
    const { owner, agent, approved, confirmed, pay } = sales;
    const visit = visitMaker(world, sales);
    const read = async (period) => {
      const reply = await owner.ok.get(`/performance?period=${period}`);
      return [...figuresIn(reply), reply.disbursed];
    };
    const lead = await world.lead(agent);
    await visit(`${lastDay}T19:00:00+05:30`, lead);

    world.travelTo(`${lastDay}T23:59:59.999+05:30`);
    await sales.staff.ok.post("/visits/walk-in", {
      leadId: lead.id,
      projectId: (await world.project()).id,
    });
    await visit(`${firstDay}T09:00:00+05:30`);
    const invoice = await approved();
    await pay(invoice, 100);
    // The 19:00 request was never confirmed, and lapses as the day ends.
    assert.deepEqual(await read("month"), [3, 2, 1, 33.3, 200_000, 100]);

    world.travelTo(`${firstDay}T00:00:00+05:30`);
    assert.deepEqual(await read("month"), [0, 1, 0, null, 0, 0]);
    await confirmed({ agreementValue: 1_000_000 });
    await pay(invoice, 20);
    await pay(invoice, 3, { paidOn: lastDay });
    const month = [1, 1, 1, 100, 20_000, 20];
    assert.deepEqual(await read("month"), month);
    assert.deepEqual(await read("year"), yearKeeps ? [4, 2, 2, 50, 220_000, 123] : month);
  });
}

test("staff's queues count what waits, oldest first", async (t) => {
  const world = await worldFor(t);
  const { staff, book, submitted, approved, pay } = await openSales(world);
  const waiting = [await book(), await book(), await book()];
  const undecided = [await submitted(), await submitted()];
  await approved();
  await pay(await approved(), 236_000);

  const { bookings, invoices, invoicesToPay } = (await staff.ok.get("/home")).waiting;
  assert.deepEqual(
    { bookings, invoices, invoicesToPay },
    { bookings: 3, invoices: 2, invoicesToPay: 1 },
  );
  const idsOf = (records) => records.map(({ id }) => id);
  assert.deepEqual(idsOf((await staff.ok.get("/bookings?status=submitted")).items), idsOf(waiting));
  assert.deepEqual(
    idsOf((await staff.ok.get("/invoices?status=submitted")).items),
    idsOf(undecided),
  );
});
