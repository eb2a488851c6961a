// Faults that people have reported against other booking products.
import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused, countStatuses } from "../support/client.js";
import { at, inEachZone, openSite } from "../support/visits.js";

inEachZone((world) => {
  test("of ten requests for the last place, one gets it", async () => {
    const site = await openSite(world(), { slotCapacity: 2 });
    await site.book(at("15:00"));
    const leads = [];
    while (leads.length < 10) leads.push(await world().lead(site.agent));

    const replies = await Promise.all(leads.map((lead) => site.ask(at("15:00"), { lead })));
    assert.deepEqual(countStatuses(replies), { 201: 1, 409: 9 });
    const refusal = assertRefused(
      replies.find(({ status }) => status === 409),
      409,
      "slot_full",
    );
    assert.deepEqual(refusal.nearest, [at("14:30"), at("15:30"), at("14:00")]);
  });

  test("11:00 can be booked at 09:00:00, and a second later 11:30 is offered", async () => {
    const site = await openSite(world());
    assert.equal((await site.ask(at("11:00"))).status, 201);
    site.travelTo(at("09:00:01"));
    const refusal = assertRefused(await site.ask(at("11:00")), 422, "too_soon");
    assert.match(refusal.fields.scheduledAt, /2 hours ahead.*Mon 7 Jan, 11:30 am/);
  });

  test("a day has 21 slots, and no other time is taken", async () => {
    const site = await openSite(world());
    const slots = await site.slotsOn("2030-01-08");
    assert.equal(slots.length, 21);
    assert.equal(slots[0].startsAt, "2030-01-08T03:30:00.000Z");
    assert.equal(slots[20].startsAt, "2030-01-08T13:30:00.000Z");
    for (const clock of ["08:30", "11:15", "19:30", "20:00"]) {
      assert.ok(assertRefused(await site.ask(at(clock, 1)), 422).fields.scheduledAt);
    }
  });

  test("a 15:00 visit can be cancelled at 14:00:00, and later only by staff", async () => {
    const site = await openSite(world());
    const [first, second] = [await site.book(at("15:00")), await site.book(at("15:00"))];
    site.travelTo(at("14:00:00"));
    assert.equal((await site.insist(site.agent, first, "cancel")).status, "cancelled");

    site.travelTo(at("14:00:01"));
    assertRefused(await site.act(site.agent, second, "cancel"), 422, "too_late");
    assert.ok(assertRefused(await site.act(site.staff, second, "cancel"), 422).fields.reason);
    const cancelled = await site.insist(site.staff, second, "cancel", { reason: "Site closed" });
    assert.equal(cancelled.cancelReason, "Site closed");
  });

  test("a visit does not count against itself", async () => {
    const site = await openSite(world(), { slotCapacity: 1 });
    const visit = await site.book(at("15:00"));
    const scheduledAt = at("16:00");
    await site.insist(site.agent, visit, "reschedule", { scheduledAt });
    const grown = await site.insist(site.agent, visit, "reschedule", { scheduledAt, attendees: 5 });
    assert.equal(grown.attendees, 5);
    assert.deepEqual(
      [await site.placesLeft(at("15:00")), await site.placesLeft(scheduledAt)],
      [1, 0],
    );
  });

  test("of those who hold version 1, the first wins", async () => {
    const site = await openSite(world());
    const visit = await site.book(at("15:00"));
    const replies = await Promise.all([
      site.act(site.agent, visit, "reschedule", { scheduledAt: at("16:00"), version: 1 }),
      site.act(site.owner, visit, "reschedule", { scheduledAt: at("17:00"), version: 1 }),
    ]);
    assert.deepEqual(countStatuses(replies), { 200: 1, 409: 1 });
    assertRefused(await site.act(site.staff, visit, "confirm", { version: 1 }), 409, "stale");

    const { items } = await site.owner.ok.get("/visits");
    const winner = replies.find(({ status }) => status === 200).body;
    assert.deepEqual(
      items.map(({ id, scheduledAt, status }) => [id, scheduledAt, status]),
      [[visit.id, winner.scheduledAt, "requested"]],
    );
  });

  test("a cancelled or completed visit cannot be moved or confirmed", async () => {
    const site = await openSite(world());
    for (const ending of ["cancel", "complete"]) {
      const visit = await site.insist(site.staff, await site.book(at("15:00")), ending, {
        reason: "Asked by phone",
      });
      const move = { scheduledAt: at("16:00"), reason: "Again" };
      assertRefused(await site.act(site.agent, visit, "reschedule", move), 409);
      assertRefused(await site.act(site.staff, visit, "reschedule", move), 409);
      assertRefused(await site.act(site.staff, visit, "confirm"), 409);
      assert.deepEqual(await site.read(visit), visit);
    }
  });

  test("a retry after a lost reply gets the same visit, though its slot is now too near", async () => {
    const site = await openSite(world());
    const request = { lead: await world().lead(site.agent), headers: { "idempotency-key": "one" } };
    site.travelTo(at("08:59:50"));
    const first = await site.book(at("11:00"), request);
    site.travelTo(at("09:00:10"));
    assert.deepEqual(await site.book(at("11:00"), request), first);
    assert.equal((await site.agent.ok.get("/visits")).items.length, 1);
  });

  test("a reminder follows a moved visit, comes once, and not after a cancellation", async () => {
    const site = await openSite(world());
    const [moved, dropped] = [
      await site.bookConfirmed(at("15:00")),
      await site.bookConfirmed(at("17:00")),
    ];
    await site.insist(site.agent, moved, "reschedule", { scheduledAt: at("17:00") });
    await site.insist(site.staff, moved, "confirm");
    await site.insist(site.agent, dropped, "cancel");
    const remindersAt = async (instant, visit) => {
      site.travelTo(instant);
      await Promise.all([world().runDue(), world().runDue()]);
      const notices = await site.noticesOf(site.agent, visit);
      return notices.filter(({ type }) => type === "visit_reminder").map(({ text }) => text);
    };

    assert.deepEqual(await remindersAt(at("13:00"), moved), []);
    assert.deepEqual(await remindersAt(at("15:00"), moved), [
      `Reminder: ${moved.leadName}'s visit to ${moved.projectName} is on Mon 7 Jan, 5:00 pm.`,
    ]);
    assert.deepEqual(await remindersAt(at("16:00"), dropped), []);
  });

  test("the calendar file keeps one UID and a rising SEQUENCE, and ends cancelled", async () => {
    const site = await openSite(world());
    const visit = await site.book(at("15:00"));
    const entries = [];
    const fetchEntry = async () => {
      const file = await site.agent.ok.get(`/visits/${visit.id}/calendar.ics`);
      const value = (name) => file.match(new RegExp(`^${name}:(.*)\r$`, "m"))?.[1];
      entries.push(["UID", "SEQUENCE", "DTSTART", "STATUS", "TRIGGER"].map(value));
    };
    await fetchEntry();
    for (const clock of ["16:00", "17:00"]) {
      await site.insist(site.agent, visit, "reschedule", { scheduledAt: at(clock) });
      await fetchEntry();
    }
    await site.insist(site.agent, visit, "cancel");
    await fetchEntry();

    assert.deepEqual(entries, [
      [visit.id, "1", "20300107T093000Z", "TENTATIVE", "-PT2H"],
      [visit.id, "2", "20300107T103000Z", "TENTATIVE", "-PT2H"],
      [visit.id, "3", "20300107T113000Z", "TENTATIVE", "-PT2H"],
      [visit.id, "4", "20300107T113000Z", "CANCELLED", undefined],
    ]);
  });
});
