// The same story is played in two worlds. A rival has the firm's buyer in one, and another buyer in
// the other. All that the firm and its buyer can read must be the same in both.
import assert from "node:assert/strict";
import { test } from "node:test";
import { formatVisitCode } from "#rules/visits/code";
import { siteWithReceiver } from "../support/events.js";
import { makeUnit } from "../support/inventory.js";
import { at } from "../support/visits.js";

const BUYER = "+919812345670";

const withoutChanceIn =
  ({ code, passUrl }) =>
  (value) =>
    JSON.stringify(value)
      .replaceAll(passUrl, "PASS")
      .replace(new RegExp(`${code}|${formatVisitCode(code)}`, "g"), "CODE")
      .replace(/[0-9a-f]{8}-[0-9a-f-]{27}/g, "ID")
      .replace(/<svg.*?<\/svg>/g, "QR");

const play = async (t, rivalsBuyer, visitRules) => {
  const site = await siteWithReceiver(t);
  const { world, staff, owner, agent, project } = site;
  await site.setRules(visitRules);
  const rival = await world.firm({ firmName: "Keystone Estates" });
  const theirs = await world.lead(rival, { phone: rivalsBuyer });
  await site.walkIn(theirs.id);
  await site.walkIn(undefined, { name: "Ira Sen", phone: rivalsBuyer, direct: true });
  await site.book(at("15:00", 1), { lead: theirs, by: rival });

  const seen = [];
  const attempt = async (path, body) => {
    const { status, body: reply } = await agent.post(path, body);
    seen.push({ path, status, reply });
    return reply;
  };
  const lead = await attempt("/leads", { name: "Ira Sen", phone: BUYER });
  const asked = { projectId: project.id, scheduledAt: at("15:00", 1), attendees: 2 };
  await attempt("/visits", { ...asked, name: "Ira", phone: BUYER, partnerId: rival.partnerId });
  const visit = await attempt("/visits", { ...asked, leadId: lead.id });
  await attempt("/visits", { ...asked, leadId: lead.id });
  await attempt(`/visits/${visit.id}/reschedule`, { scheduledAt: at("12:00") });
  await attempt(`/visits/${visit.id}/heads-up`, { answer: "coming" });

  const withoutChance = withoutChanceIn(visit);
  const readEverything = async () => {
    const paths = [
      ...["/home", "/notices", "/visits", "/leads", "/bookings", "/performance"],
      ...[`/visits/${visit.id}`, `/visits/${visit.id}/calendar.ics`, `/leads/${lead.id}`],
      ...[`/visits/planner?visitId=${visit.id}`, `/projects/${project.id}/slots?days=2`],
      `/claims?${new URLSearchParams({ projectId: project.id, phone: BUYER })}`,
      visit.passUrl,
    ];
    for (const client of [agent, owner]) {
      for (const path of paths) {
        const { status, body } = await client.get(path);
        // A calendar folds its long lines, wherever that falls.
        seen.push({
          path,
          status,
          body: typeof body === "string" ? body.replaceAll("\r\n ", "") : body,
        });
      }
    }
    const events = (await site.deliver()).filter(({ data }) => data.partnerId === owner.partnerId);
    assert.ok(events.length > 0);
    const told = events.map(({ type, data, messages }) => withoutChance({ type, data, messages }));
    return [...seen.splice(0).map(withoutChance), ...told.sort()];
  };
  await staff.post(`/visits/${visit.id}/confirm`);
  const beforeCheckIn = await readEverything();

  site.travelTo(at("12:00"));
  await site.insist(staff, visit, "complete");
  const unitId = (await makeUnit(world, project, { label: "A-1" })).id;
  const booking = await attempt("/bookings", {
    leadId: lead.id,
    unitId,
    agreementValue: 9_000_000,
  });
  const reason = rivalsBuyer === BUYER ? "Keystone gave it up" : undefined;
  await staff.ok.post(`/bookings/${booking.id}/confirm`, { reason });
  return { beforeCheckIn, afterwards: await readEverything() };
};

for (const autoConfirm of [false, true]) {
  test(`a firm learns only whether its own check-in was first, with autoConfirm ${autoConfirm}`, async (t) => {
    const contested = await play(t, BUYER, { autoConfirm });
    const alone = await play(t, "+919812345671", { autoConfirm });
    assert.deepEqual(contested.beforeCheckIn, alone.beforeCheckIn);
    assert.notDeepEqual(contested.afterwards, alone.afterwards);
    assert.deepEqual(
      contested.afterwards.map((text) =>
        text.replace('"cameFirst":"no"', '"cameFirst":"this_visit"'),
      ),
      alone.afterwards,
    );
  });
}
