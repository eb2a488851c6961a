import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { HOUR, indiaDate, shiftInstant } from "#rules/time";
import { contestBuyer } from "../support/claims.js";
import { assertRefused } from "../support/client.js";
import { at, sharedWorld } from "../support/visits.js";

const world = sharedWorld();
const codesOf = ({ flags }) => flags.map(({ code }) => code);

/** Our Monday visit is a no-show, the rival brings the buyer on Tuesday, and it is Thursday. */
const missedThenBroughtByRival = async () => {
  const site = await contestBuyer(world());
  const visit = await site.bookConfirmed(at("11:00"), { lead: site.ours });
  site.travelTo(at("13:00"));
  await site.insist(site.staff, visit, "no-show");
  site.travelTo(at("12:00", 1));
  await site.walkIn(site.theirs.id);
  site.travelTo(at("15:00", 3));
  return { site, visit };
};

test("an old visit's code checks the buyer in now, and whoever came between stays first", async () => {
  const { site, visit } = await missedThenBroughtByRival();
  const came = await site.insist(site.staff, visit, "complete");
  assert.deepEqual(
    [came.arrivedAt, came.scheduledAt, came.cameFirst, codesOf(came)],
    [at("15:00", 3), at("15:00", 3), "no", ["other_firm_first"]],
  );
  const { partnerId, at: since } = await site.first();
  assert.deepEqual([partnerId, since], [site.rival.partnerId, at("12:00", 1)]);

  const undone = await site.insist(site.staff, visit, "undo");
  assert.deepEqual(
    [undone.status, undone.scheduledAt, undone.cameFirst],
    ["no_show", at("11:00"), null],
  );
  assert.deepEqual(
    (await site.arrivals()).map(({ isUndone }) => isUndone),
    [false, true],
  );
});

test("a late entry that changes who came first needs a reason, and is shown as late", async () => {
  const { site, visit } = await missedThenBroughtByRival();
  const complete = (body) => site.act(site.staff, visit, "complete", body);
  const arrivedAt = at("11:20");
  for (const wrong of [at("15:01", 3), at("23:59", -1)]) {
    assert.ok(assertRefused(await complete({ arrivedAt: wrong }), 422).fields.arrivedAt);
  }
  const stop = assertRefused(await complete({ arrivedAt }), 409, "changes_first_claim");
  assert.match(stop.message, /^Keystone Estates brought this buyer first, on 8 Jan 2030, 12:00 pm/);
  assert.equal((await site.read(visit)).status, "no_show");

  await complete({ arrivedAt, reason: "In the gate's register" });
  const [late, second] = await site.arrivals();
  assert.deepEqual(
    [late.at, late.enteredAt, late.reason, late.byName, late.isFirst, second.isFirst],
    [arrivedAt, at("15:00", 3), "In the gate's register", "Test Staff", true, false],
  );
  assert.doesNotMatch(JSON.stringify(await site.agent.ok.get(`/visits/${visit.id}`)), /register/);
});

test("a late entry that leaves the order alone needs no reason", async () => {
  const { site, visit } = await missedThenBroughtByRival();
  await site.insist(site.staff, visit, "complete", { arrivedAt: at("12:00", 1) });
  assert.equal((await site.first()).partnerId, site.rival.partnerId);
});

test("a buyer counts once a day for a firm, by check-in, walk-in or an edited phone", async () => {
  const site = await contestBuyer(world());
  const visit = await site.bookConfirmed(at("11:30"), { lead: site.ours });
  site.travelTo(at("12:10"));
  await site.insist(site.staff, visit, "complete");
  assert.equal(
    assertRefused(await site.walkIn(site.ours.id), 409, "already_here").visitId,
    visit.id,
  );
  await site.agent.ok.patch(`/leads/${site.ours.id}`, { phone: world().newPhone() });
  assertRefused(await site.walkIn(site.ours.id), 409, "already_here");
  assert.equal((await site.read(visit)).recordPhone, site.phone);

  const missed = await site.bookConfirmed(at("14:30"));
  site.travelTo(at("16:00"));
  await site.insist(site.staff, missed, "no-show");
  assert.equal((await site.walkIn(missed.leadId)).body.id, missed.id);
});

test("a booking against another's claim stops until it has a reason, which only staff see", async () => {
  const site = await contestBuyer(world());
  await site.walkIn(site.theirs.id);
  const booking = await site.sell(site.agent, site.ours);
  await site.agent.ok.patch(`/leads/${site.ours.id}`, { phone: world().newPhone() });
  const stop = assertRefused(await site.confirmSale(booking), 409, "rival_claim");
  assert.deepEqual([stop.phone, stop.projectId], [site.phone, site.project.id]);
  assert.match(stop.message, /Keystone Estates brought this buyer first/);

  assert.equal((await site.confirmSale(booking, { reason: "Both firms agreed" })).status, 200);
  const { entries } = await site.record();
  assert.deepEqual(
    entries.map(({ kind, byName, reason }) => [kind, byName, reason]),
    [
      ["lead", site.agent.name, null],
      ["lead", site.rival.name, null],
      ["phone_change", site.agent.name, null],
      ["arrival", "Test Staff", null],
      ["booking", site.agent.name, null],
      ["booking_confirmed", "Test Staff", "Both firms agreed"],
    ],
  );
  assert.equal((await site.confirmSale(await site.sell(site.rival, site.theirs))).status, 200);
});

test("changing a lead's phone before booking hides no claim", async () => {
  const site = await contestBuyer(world());
  await site.walkIn(site.theirs.id);
  await site.agent.ok.patch(`/leads/${site.ours.id}`, { phone: world().newPhone() });
  const stop = await site.confirmSale(await site.sell(site.agent, site.ours));
  assert.equal(assertRefused(stop, 409, "rival_claim").phone, site.phone);
});

test("an old lead that is given a buyer's phone shows since when it has had it", async () => {
  const site = await contestBuyer(world());
  const third = await world().firm({ firmName: "Third Realty" });
  const old = await world().lead(third);
  await site.bookConfirmed(at("11:00"), { lead: old, by: third });
  site.travelTo(at("12:00", 1));
  await site.walkIn(site.theirs.id);
  site.travelTo(at("12:00", 2));
  await third.ok.patch(`/leads/${old.id}`, { phone: site.phone });
  await third.ok.patch(`/leads/${old.id}`, { phone: site.phone, notes: "The same number" });

  const theirs = (await site.record()).entries.filter((one) => one.partnerId === third.partnerId);
  assert.deepEqual(
    theirs.map(({ kind, at: when, fromPhone, toPhone }) => [kind, when, fromPhone, toPhone]),
    [
      ["lead", at("09:00"), null, null],
      ["request", at("09:00"), null, null],
      ["phone_change", at("12:00", 2), old.phone, site.phone],
    ],
  );
});

test("a claim stops a booking made while it held, and none made after", async () => {
  const site = await contestBuyer(world(), { claimDays: 2 });
  const { body: direct } = await site.direct();
  assert.deepEqual([direct.direct, (await site.first()).partnerId], [true, null]);
  const during = await site.sell(site.agent, site.ours);
  site.travelTo(at("09:00", 2));
  assert.equal(await site.first(), null);
  assertRefused(await site.confirmSale(during), 409, "rival_claim");
  assert.equal((await site.confirmSale(await site.sell(site.rival, site.theirs))).status, 200);
  assert.equal((await site.walkIn(site.ours.id)).body.cameFirst, "this_visit");
});

test("a firm's later visit says that its own was first, whoever works the lead by then", async () => {
  const site = await contestBuyer(world());
  await site.walkIn(site.ours.id);
  await site.owner.ok.post(`/members/${site.agent.id}/reassign-leads`, {
    toMemberId: site.owner.id,
  });
  site.travelTo(at("12:00", 1));
  const { body: again } = await site.walkIn(site.ours.id);
  assert.equal((await site.owner.ok.get(`/visits/${again.id}`)).cameFirst, "this_firm");
});

test("of desks that receive one buyer at once, one is first and none counts twice", async () => {
  const site = await contestBuyer(world());
  const sends = [() => site.walkIn(site.ours.id), () => site.walkIn(site.theirs.id), site.direct];
  const replies = await Promise.all([...sends, ...sends].map((send) => send()));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 201, 201, 409, 409, 409]);
  const told = replies.find(({ body }) => body.cameFirst === "this_visit")?.body;
  assert.equal((await site.first()).partnerId, told?.partnerId ?? null);
});

test("an arrival on a server whose clock is behind does not pass one already entered", async () => {
  const site = await contestBuyer(world());
  site.travelTo(at("10:00:05"));
  await site.walkIn(site.theirs.id);
  site.travelTo(at("10:00:01"));
  assert.equal((await site.walkIn(site.ours.id)).body.cameFirst, "no");
});

test("nothing changes who came first without a reason or an undo, or counts an arrival twice", async () => {
  const step = fc.record({
    act: fc.constantFrom(
      "complete",
      "complete",
      "walk-in",
      "walk-in",
      "direct",
      "undo",
      "no-show",
      "days",
    ),
    target: fc.nat(9),
    hoursLater: fc.constantFrom(0, 0, 1, 7, 24),
    hoursLate: fc.constantFrom(0, 0, 1, 5, 30),
    reason: fc.constantFrom(undefined, undefined, "Seen in the register"),
  });
  const seen = { stopped: 0, displaced: 0, repeated: 0 };
  const play = async (steps) => {
    const site = await contestBuyer(world());
    const leads = [site.ours, site.theirs];
    const visits = [
      await site.bookConfirmed(at("11:00"), { lead: site.ours }),
      await site.bookConfirmed(at("11:00"), { lead: site.theirs, by: site.rival }),
    ];
    let [now, before] = [at("11:30"), await site.record()];
    for (const { act, target, hoursLater, hoursLate, reason } of steps) {
      site.travelTo((now = shiftInstant(now, hoursLater * HOUR)));
      const told = hoursLate ? { arrivedAt: shiftInstant(now, -hoursLate * HOUR), reason } : {};
      const visit = visits[target % visits.length];
      const onVisit = () =>
        site.staff.post(`/${visit.direct ? "direct-" : ""}visits/${visit.id}/${act}`, told);
      const rules = `/projects/${site.project.id}/visit-rules`;
      const acts = {
        "walk-in": () => site.walkIn(leads[target % 2].id, told),
        direct: () => site.direct(told),
        days: () => site.staff.patch(rules, { claimDays: 30 + target }),
      };
      const { status, body } = await (acts[act] ?? onVisit)();
      assert.ok(status < 500);
      if (status === 201) visits.push(body);
      seen.stopped += Number(body.code === "changes_first_claim");
      seen.repeated += Number(body.code === "already_here");

      const after = await site.record();
      const arrivalsIn = ({ entries }) => entries.filter(({ kind }) => kind === "arrival");
      const standing = arrivalsIn(after).filter(({ isUndone }) => !isUndone);
      const days = standing.map((one) => `${one.partnerId} ${indiaDate(one.at)}`);
      assert.equal(new Set(days).size, days.length);
      assert.ok(arrivalsIn(after).length >= arrivalsIn(before).length);
      assert.equal(after.first?.at, standing.map((one) => one.at).sort()[0]);
      if (before.first && after.first?.partnerId !== before.first.partnerId && act !== "undo") {
        assert.ok(standing[0].reason && standing[0].enteredAt === now);
        seen.displaced += 1;
      }
      before = after;
    }
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 14, maxLength: 20 }), play), {
    seed: 2030,
    numRuns: 15,
  });
  assert.ok(
    Object.values(seen).every((count) => count > 0),
    JSON.stringify(seen),
  );
});
