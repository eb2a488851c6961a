import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_VISIT_RULES } from "#rules/visits/slots";
import { assertRefused } from "../support/client.js";
import { at, openSite, sharedWorld } from "../support/visits.js";

const world = sharedWorld();

const idsOf = (visits) => visits.map(({ id }) => id);
const flagsOf = ({ flags }) => flags.map(({ code }) => code);
const ask = (site, route, query) =>
  site.staff.ok.get(
    `/visits/${route}?${new URLSearchParams({ projectId: site.project.id, ...query })}`,
  );

const twoFirmsOneBuyer = async () => {
  const site = await openSite(world());
  const rival = await world().firm({ firmName: "Keystone Homes" });
  const phone = world().newPhone();
  const ours = await site.book(at("12:00"), { lead: await world().lead(site.agent, { phone }) });
  const lead = await world().lead(rival, { phone });
  return { site, rival, phone, ours, theirs: await site.book(at("15:00"), { by: rival, lead }) };
};

test("requests come soonest first, with their firm and their slot's load", async () => {
  const site = await openSite(world());
  const [later, sooner] = [await site.book(at("12:00", 1)), await site.book(at("15:00"))];
  await site.bookConfirmed(at("15:00"));
  const { items, total } = await ask(site, "requests");
  assert.deepEqual([idsOf(items), total], [[sooner.id, later.id], 2]);
  assert.deepEqual(items[0].slot, { taken: 2, capacity: 4 });
  assert.match(items[0].firmName, /^Firm/);
});

test("the queue says how many requests wait at every project, whichever it lists", async () => {
  const [busy, quiet, idle] = [
    await openSite(world()),
    await openSite(world()),
    await openSite(world()),
  ];
  for (const site of [busy, busy, quiet]) await site.book(at("12:00"));
  await idle.bookConfirmed(at("12:00"));
  const { projects } = await ask(quiet, "requests");
  const waitingAt = ({ project }) => projects.find(({ id }) => id === project.id)?.waiting;
  assert.deepEqual([busy, quiet, idle].map(waitingAt), [2, 1, undefined]);
});

test("confirming several confirms those that can be, and says why not of the rest", async () => {
  const site = await openSite(world());
  const [fine, moved] = [await site.book(at("12:00")), await site.book(at("13:00"))];
  await site.insist(site.agent, moved, "reschedule", { scheduledAt: at("14:00") });
  const { confirmedIds, refused } = await site.staff.ok.post("/visits/confirm", {
    visits: [moved, fine, { id: "missing" }].map(({ id, version }) => ({ id, version })),
  });
  assert.deepEqual(confirmedIds, [fine.id]);
  assert.deepEqual(
    refused.map(({ code }) => code),
    ["stale", "not_found"],
  );
  assert.deepEqual(idsOf((await ask(site, "requests")).items), [moved.id]);
});

test("the day lists its slots, a late walk-in, and earlier visits with no outcome", async () => {
  const site = await openSite(world());
  const unmarked = await site.bookConfirmed(at("12:00"));
  const kept = await site.book(at("09:00", 1));
  const dropped = await site.insist(site.agent, await site.book(at("09:00", 1)), "cancel");
  site.travelTo(at("19:40", 1));
  const { body: walkIn } = await site.walkIn((await world().lead(site.agent)).id);

  const { date, slots, outcomeDue } = await ask(site, "day");
  assert.deepEqual([date, slots.length], ["2030-01-08", 22]);
  assert.deepEqual([slots[0].taken, idsOf(slots[0].visits)], [1, [kept.id, dropped.id]]);
  const { startsAt, offered, visits } = slots.at(-1);
  assert.deepEqual([startsAt, offered, idsOf(visits)], [at("19:30", 1), false, [walkIn.id]]);
  assert.deepEqual([idsOf(outcomeDue.items), outcomeDue.total], [[unmarked.id], 1]);

  await site.insist(site.staff, unmarked, "no-show");
  assert.equal((await ask(site, "day")).outcomeDue.total, 0);
});

test("the desk finds a visit by code or phone on any date, and by name near today", async () => {
  const site = await openSite(world());
  const book = async (name, days) =>
    site.book(at("12:00", days), { lead: await world().lead(site.agent, { name }) });
  const [far, soon, today] = [
    await book("Uma Far", 30),
    await book("Uma Soon", 2),
    await book("Uma Now", 0),
  ];
  const found = async (search) => idsOf((await ask(site, "search", { search })).items);
  assert.deepEqual(await found(far.code.toLowerCase()), [far.id]);
  assert.deepEqual(await found(`0${far.leadPhone.slice(3)}`), [far.id]);
  assert.deepEqual(await found("UMA"), [today.id, soon.id]);

  const stillToCome = await book("Uma Later", 0);
  await site.insist(site.staff, today, "complete");
  assert.deepEqual(await found("UMA"), [stillToCome.id, today.id, soon.id]);
});

test("the first check-in decides who came first, whatever is edited later", async () => {
  const { site, rival, ours, theirs } = await twoFirmsOneBuyer();
  assert.deepEqual(flagsOf(await site.read(ours)), ["other_firm_expected"]);

  site.travelTo(at("11:40"));
  await site.insist(site.staff, theirs, "complete");
  await rival.ok.patch(`/leads/${theirs.leadId}`, { phone: world().newPhone() });
  const second = await site.insist(site.staff, ours, "complete");
  assert.deepEqual(
    second.flags.map(({ message }) => message),
    ["Keystone Homes brought this buyer first, on 7 Jan 2030, 11:40 am."],
  );
  assert.deepEqual(flagsOf(await site.read(theirs)), ["this_firm_first"]);

  await site.insist(site.staff, theirs, "undo");
  assert.deepEqual(flagsOf(await site.read(ours)), []);
});

test("a walk-in's phone gives each firm's lead to choose from", async () => {
  const { site, phone, ours, theirs } = await twoFirmsOneBuyer();
  await site.insist(site.staff, theirs, "complete");
  const { items } = await ask(site, "walk-in", { phone: `0${phone.slice(3)}` });
  assert.deepEqual(
    items.map((lead) => [lead.id, lead.openVisit?.id, flagsOf(lead)]),
    [
      [ours.leadId, ours.id, ["other_firm_first"]],
      [theirs.leadId, undefined, ["other_firm_expected"]],
    ],
  );
  assert.deepEqual((await ask(site, "walk-in", { phone: "9123456780" })).items, []);
});

test("a suspended firm's visits stay, flagged", async () => {
  const site = await openSite(world());
  const visit = await site.book(at("12:00"));
  await site.staff.ok.post(`/partners/${site.owner.partnerId}/suspend`, { reason: "Under review" });
  const flagged = await site.read(visit);
  assert.deepEqual([flagged.status, flagsOf(flagged)], ["requested", ["firm_suspended"]]);
});

test("new rules show the visits affected, and cancel none", async () => {
  const site = await openSite(world());
  const affected = [
    await site.book(at("18:00")),
    await site.book(at("12:00", 1)),
    await site.book(at("12:00", 2)),
    await site.book(at("12:00", 2)),
  ];
  await site.book(at("12:00"));
  const rules = { lastSlot: "17:00", closedDates: ["2030-01-08"], slotCapacity: 1 };
  const path = `/projects/${site.project.id}/visit-rules`;

  const preview = await site.staff.ok.post(`${path}/preview`, rules);
  assert.deepEqual([idsOf(preview.affected.items), preview.affected.total], [idsOf(affected), 4]);
  assert.equal(preview.affected.items[1].misfit, "The site is closed on Tue 8 Jan.");
  assert.equal((await site.slotsOn("2030-01-08")).length, 21);

  const saved = await site.setRules(rules);
  assert.deepEqual(saved.visitRules, { ...DEFAULT_VISIT_RULES, ...rules });
  const outside = await site.read(affected[0]);
  assert.deepEqual([outside.status, flagsOf(outside)], ["requested", ["outside_rules"]]);
  assert.ok(
    assertRefused(await site.staff.patch(path, { firstSlot: "18:00" }), 422).fields.lastSlot,
  );
});
