import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { LEAD_STATUSES } from "#rules/leads";
import { MINUTE, indiaDate, shiftInstant } from "#rules/time";
import { allowedActions, isChangeable, isOpen } from "#rules/visits/actions";
import { slotHolding } from "#rules/visits/slots";
import { START } from "../support/world.js";
import { at, openSite, sharedWorld } from "../support/visits.js";

const world = sharedWorld();

const CAPACITY = 2;
const CLOCKS = ["10:30", "11:00", "11:15", "11:30", "12:00", "12:30", "13:00"];
const TIMES = [0, 1].flatMap((days) => CLOCKS.map((clock) => at(clock, days)));

test("every slot that is listed as bookable can be booked, and no other time", async () => {
  const situations = fc.record({
    firstSlot: fc.constantFrom("09:00", "11:00", "11:30"),
    lastSlot: fc.constantFrom("12:00", "12:30", "19:00"),
    weeklyOff: fc.constantFrom([], [], ["monday"]),
    closedDates: fc.constantFrom([], [], ["2030-01-08"]),
    slotCapacity: fc.integer({ min: 1, max: 2 }),
    booked: fc.array(fc.constantFrom(...TIMES), { maxLength: 8 }),
    now: fc.constantFrom(
      at("09:00"),
      at("09:00:01"),
      at("10:10"),
      at("09:30", 1),
      at("11:00", -60),
    ),
  });
  await fc.assert(
    fc.asyncProperty(situations, async ({ booked, now, ...rules }) => {
      const site = await openSite(world(), rules);
      for (const time of booked) await site.ask(time);
      site.travelTo(now);
      for (const time of TIMES) {
        const slot = (await site.slotsOn(indiaDate(time))).find((each) => each.startsAt === time);
        const { status } = await site.ask(time);
        assert.equal(status === 201, slot?.bookable ?? false, `${time} answered ${status}`);
      }
    }),
    { seed: 2030, numRuns: 12 },
  );
});

const target = fc.nat(20);
const time = fc.constantFrom(at("12:00"), at("14:00"), at("12:00", 1), at("12:00", 2));
const step = (weight, fields) => ({ weight, arbitrary: fc.record({ target, ...fields }) });
const action = (...names) => ({ action: fc.constantFrom(...names), time });
const PARTNER_STEPS = [
  step(6, action("request")),
  step(4, action("reschedule", "reschedule", "cancel")),
  step(3, action("confirm")),
  step(2, { action: fc.constant("wait"), minutes: fc.constantFrom(60, 121, 600, 1440) }),
];
const DESK_STEPS = [step(7, action("reject", "complete", "no-show", "undo", "undo", "walk-in"))];

const STATUS_AFTER = {
  request: "requested",
  reschedule: "requested",
  confirm: "confirmed",
  reject: "cancelled",
  cancel: "cancelled",
  lapse: "cancelled",
  complete: "completed",
  "walk-in": "completed",
  "no-show": "no_show",
};

const assertHistoryExplains = ({ history, status, scheduledAt, version }) => {
  const beforeMarks = [];
  let explained = "cancelled";
  history.forEach((event, index) => {
    if (["complete", "walk-in", "no-show"].includes(event.action)) beforeMarks.push(explained);
    if (event.action === "undo") explained = beforeMarks.pop();
    else explained = STATUS_AFTER[event.action] ?? explained;
    assert.deepEqual([event.version, event.status], [index + 1, explained]);
  });
  assert.deepEqual(
    [status, scheduledAt, version],
    [explained, history.at(-1).scheduledAt, history.length],
  );
};

const assertSound = (visits, upcoming, now) => {
  const holding = visits.filter(({ status }) => status !== "cancelled");
  for (const visit of visits) {
    const slot = slotHolding(visit.scheduledAt);
    const inSlot = holding.filter(({ scheduledAt }) => slotHolding(scheduledAt) === slot);
    assert.equal(visit.slot.taken, inSlot.length);
    if (slot > now) assert.ok(inSlot.length <= CAPACITY, `${slot} is over capacity`);
    const movable = visits.filter(
      (each) => each.leadId === visit.leadId && isChangeable(each, now),
    );
    assert.ok(movable.length <= 1, "a lead has two visits that can be moved");
    assert.equal(
      upcoming.some(({ id }) => id === visit.id),
      isOpen(visit, now),
    );
    assert.ok(visit.status !== "requested" || isOpen(visit, now), "a request did not lapse");
  }
};

const play = async (steps) => {
  const site = await openSite(world(), { slotCapacity: CAPACITY });
  const leads = [];
  while (leads.length < 5) leads.push(await world().lead(site.agent));
  const list = async (path) => (await site.staff.ok.get(`${path}&limit=200`)).items;
  let [now, visits, ranks] = [START, [], {}];

  for (const { action: name, target: index, time: scheduledAt, minutes } of steps) {
    const [lead, visit] = [leads[index % leads.length], visits[index % visits.length]];
    if (name === "wait") site.travelTo((now = shiftInstant(now, minutes * MINUTE)));
    else if (name === "request") assert.ok((await site.ask(scheduledAt, { lead })).status < 500);
    else if (name === "walk-in") assert.ok((await site.walkIn(lead.id)).status < 500);
    else if (visit) {
      const role = name === "reschedule" || name === "cancel" ? "agent" : "staff";
      const { status } = await site.act(site[role], visit, name, { scheduledAt, reason: "Asked" });
      const offered = allowedActions(visit, { role, now }).includes(name);
      // These two can also be refused for the slot that they lead to.
      const mayStillFail = offered && (name === "reschedule" || name === "undo");
      assert.ok(mayStillFail ? status < 500 : (status === 200) === offered, `${name}: ${status}`);
    }

    const here = `/visits?projectId=${site.project.id}`;
    visits = await list(here);
    assertSound(visits, await list(`${here}&segment=upcoming`), now);
    const before = ranks;
    const { items } = await site.agent.ok.get("/leads");
    ranks = Object.fromEntries(items.map(({ id, status }) => [id, LEAD_STATUSES.indexOf(status)]));
    if (name !== "undo") for (const id in before) assert.ok(ranks[id] >= before[id]);
  }
  for (const visit of visits) assertHistoryExplains(await site.read(visit));
};

for (const [who, kinds] of [
  ["partners'", PARTNER_STEPS],
  ["partners' and the desk's", [...PARTNER_STEPS, ...DESK_STEPS]],
]) {
  test(`any run of ${who} actions and clock moves keeps slots, leads and history sound`, () =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.oneof(...kinds), { minLength: 15, maxLength: 40 }), play),
      { seed: 1107, numRuns: 12 },
    ));
}
