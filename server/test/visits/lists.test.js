import assert from "node:assert/strict";
import { test } from "node:test";
import { formatVisitCode } from "#rules/visits/code";
import { assertRefused } from "../support/client.js";
import { at, openSite, sharedWorld } from "../support/visits.js";

const world = sharedWorld();

const idsOf = (visits) => visits.map(({ id }) => id);
const listed = async (client, query) => {
  const page = await client.ok.get(`/visits?${new URLSearchParams({ limit: 2, ...query })}`);
  const rest = page.nextCursor ? await listed(client, { ...query, cursor: page.nextCursor }) : [];
  return [...idsOf(page.items), ...rest];
};

test("a visit is Upcoming until it is settled or its day ends", async () => {
  const site = await openSite(world());
  const tomorrow = await site.book(at("09:00", 1));
  const twins = [await site.bookConfirmed(at("12:00")), await site.bookConfirmed(at("12:00"))];
  const cancelled = await site.insist(site.agent, await site.book(at("12:00", 5)), "cancel");
  const segments = async () => [
    await listed(site.agent, { segment: "upcoming" }),
    await listed(site.agent, { segment: "past" }),
  ];

  site.travelTo(at("23:59:59"));
  assert.deepEqual(await segments(), [idsOf([...twins, tomorrow]), [cancelled.id]]);
  site.travelTo(at("00:00", 1));
  assert.deepEqual(await segments(), [[tomorrow.id], idsOf([cancelled, twins[1], twins[0]])]);
  assert.equal((await listed(site.agent)).length, 4);
});

test("a member reaches their own visits, an owner the firm's, and another firm none", async () => {
  const site = await openSite(world());
  const [teammate, rival] = [await world().member(site.owner), await world().firm()];
  const mine = await site.book(at("12:00"));
  const theirs = await site.book(at("13:00"), { by: teammate });

  assert.deepEqual(await listed(site.agent), [mine.id]);
  assert.deepEqual(await listed(site.agent, { memberId: teammate.id }), []);
  assert.deepEqual(await listed(site.owner, { segment: "upcoming" }), [mine.id, theirs.id]);
  assert.deepEqual(await listed(site.owner, { memberId: teammate.id }), [theirs.id]);
  for (const outsider of [teammate, rival]) {
    for (const path of [
      `/visits/${mine.id}`,
      `/visits/${mine.id}/calendar.ics`,
      `/visits/planner?visitId=${mine.id}`,
      `/visits/planner?leadId=${mine.leadId}`,
    ]) {
      assertRefused(await outsider.get(path), 404);
    }
    assertRefused(await site.act(outsider, mine, "cancel"), 404);
    assertRefused(await site.ask(at("14:00"), { by: outsider, lead: { id: mine.leadId } }), 404);
  }
  assertRefused(await site.act(site.owner, mine, "confirm"), 403);
});

test("a visit that an owner books belongs to the lead's agent, who is told", async () => {
  const site = await openSite(world());
  const lead = await world().lead(site.agent);
  const visit = await site.book(at("12:00"), { by: site.owner, lead });
  assert.deepEqual([visit.memberId, visit.memberName], [site.agent.id, site.agent.name]);
  assert.equal((await site.noticesOf(site.agent, visit)).length, 1);
});

test("visits and their notices follow a lead that is reassigned", async () => {
  const site = await openSite(world());
  const heir = await world().member(site.owner);
  const visit = await site.book(at("12:00"));
  await site.owner.ok.post(`/members/${site.agent.id}/reassign-leads`, { toMemberId: heir.id });
  await site.insist(site.staff, visit, "confirm");

  assert.deepEqual([await listed(heir), await listed(site.agent)], [[visit.id], []]);
  assert.equal((await site.noticesOf(heir, visit)).length, 1);
});

test("a search finds a visit by name, phone or code", async () => {
  const site = await openSite(world());
  const lead = await world().lead(site.agent, { name: "Zoya D'Souza", phone: "98765 43210" });
  const visit = await site.book(at("12:00"), { lead });
  await site.book(at("13:00"));
  for (const search of ["d'SOUZA", "098765-43210", formatVisitCode(visit.code).toLowerCase()]) {
    assert.deepEqual(await listed(site.agent, { search }), [visit.id], search);
  }
  assert.deepEqual(await listed(site.agent, { search: "%" }), []);
});

test("the planner starts from the lead's project, and names no other firm's visit", async () => {
  const site = await openSite(world());
  await site.book(at("12:00"), { by: await world().firm() });
  const own = await site.book(at("12:00"));
  const lead = await world().lead(site.agent, { projectId: site.project.id });

  const plan = await site.agent.ok.get(`/visits/planner?leadId=${lead.id}`);
  assert.deepEqual(plan.project.taken, { [at("12:00")]: 2 });
  assert.deepEqual([idsOf(plan.agentVisits), plan.leadVisits], [[own.id], []]);
});

test("the slots of a week from today are the default", async () => {
  const site = await openSite(world());
  const slots = `/projects/${site.project.id}/slots`;
  const { days } = await site.agent.ok.get(slots);
  assert.deepEqual([days[0].date, days.at(-1).date], ["2030-01-07", "2030-01-13"]);
  assert.deepEqual(days[0].slots.slice(3, 5), [
    { startsAt: at("10:30"), placesLeft: 4, bookable: false, reason: "too_soon" },
    { startsAt: at("11:00"), placesLeft: 4, bookable: true, reason: null },
  ]);
  assertRefused(await site.agent.get(`${slots}?days=1000`), 422);
  assertRefused(await site.agent.get(`${slots}?from=2030-02-30`), 422);
});

test("a buyer's name stays text in the calendar file", async () => {
  const site = await openSite(world());
  const lead = await world().lead(site.agent, { name: "A;B,C\rSTATUS:X\nEND:VEVENT" });
  const visit = await site.bookConfirmed(at("12:00"), { lead });
  const { headers, body } = await site.agent.get(`/visits/${visit.id}/calendar.ics`);
  assert.match(headers["content-type"], /^text\/calendar/);
  assert.deepEqual(body.match(/^(STATUS:.*|END:VEVENT)/gm), ["STATUS:CONFIRMED", "END:VEVENT"]);
  assert.match(body, /^SUMMARY:Site visit: A\\;B\\,C\\nSTATUS/m);
});
