import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "../support/client.js";
import { noticesAbout } from "../support/earnings.js";
import { at, openSite, sharedWorld } from "../support/visits.js";

const world = sharedWorld();
const unlisted = (more) => ({ name: "Ira Sen", phone: world().newPhone(), ...more });
const today = ({ staff, project }) => staff.ok.get(`/visits/day?projectId=${project.id}`);

test("a buyer whom no firm has entered becomes the owner's lead, once", async () => {
  const site = await openSite(world());
  const buyer = unlisted({ partnerId: site.owner.partnerId });
  const replies = await Promise.all([site.walkIn(undefined, buyer), site.walkIn(undefined, buyer)]);
  const [done, repeat] = replies.sort((a, b) => a.status - b.status);
  assertRefused(repeat, 409, "already_here");
  const lead = await site.owner.ok.get(`/leads/${done.body.leadId}`);
  assert.deepEqual(
    [lead.ownerMemberId, lead.status, lead.projectId],
    [site.owner.id, "visited", site.project.id],
  );
  assert.deepEqual(await noticesAbout(site.owner, lead), [
    "The site desk added Ira Sen to your leads.",
  ]);

  const known = await world().lead(site.agent);
  const { body } = await site.walkIn(undefined, { ...buyer, phone: known.phone });
  assert.deepEqual(
    [body.leadId, body.memberId, body.leadName],
    [known.id, site.agent.id, known.name],
  );
});

test("a walk-in that does not say who came, or with whom, names what is missing", async () => {
  const site = await openSite(world());
  const { partnerId } = await world().applicant();
  for (const [buyer, field] of [
    [{}, "leadId"],
    [unlisted(), "partnerId"],
    [unlisted({ direct: true, name: " " }), "name"],
    [unlisted({ direct: true, partnerId }), "direct"],
    [unlisted({ direct: true, arrivedAt: at("12:00", -8) }), "arrivedAt"],
  ]) {
    assert.ok(assertRefused(await site.walkIn(undefined, buyer), 422).fields[field], field);
  }
  assertRefused(await site.walkIn(undefined, unlisted({ partnerId })), 409, "firm_not_approved");
});

test("a buyer who came directly is on the day's list, with feedback, until undone", async () => {
  const site = await openSite(world());
  const { body: visit } = await site.walkIn(undefined, unlisted({ direct: true }));
  const path = `/direct-visits/${visit.id}`;
  await site.staff.ok.post(`${path}/feedback`, { host: "Meera" });
  assert.deepEqual(
    (await today(site)).direct.map(({ feedback }) => feedback.host),
    ["Meera"],
  );
  await site.staff.ok.post(`${path}/undo`);
  assertRefused(await site.staff.post(`${path}/undo`), 409, "wrong_status");
  assert.deepEqual((await today(site)).direct, []);
});

test("a note written while a colleague checks the buyer in can be added, and corrected", async () => {
  const site = await openSite(world());
  const { staff, agent } = site;
  const visit = await site.bookConfirmed(at("12:00"));
  const give = (feedback) => site.act(staff, visit, "feedback", feedback);
  assertRefused(await give({ note: "Keen" }), 409, "wrong_status");
  await site.insist(staff, visit, "complete");
  const late = { outcomeNote: "Keen", version: visit.version };
  assertRefused(await site.act(staff, visit, "complete", late), 409, "stale");

  assert.equal((await give({ host: "Meera" })).body.tourEndedAt, null);
  await give({ note: "Keen", interest: "hot" });
  assertRefused(await give({ note: "Wary", was: { note: null } }), 409, "stale");
  await give({ interest: "warm" });
  await give({ interest: "warm" });
  const { feedback, outcomeNote, tourEndedAt } = await agent.ok.get(`/visits/${visit.id}`);
  assert.deepEqual(
    [feedback, outcomeNote, tourEndedAt],
    [{ interest: "warm", note: "Keen", host: "Meera" }, "Keen", at("09:00")],
  );
  const told = (await noticesAbout(agent, visit)).filter((text) => text.includes("feedback"));
  assert.equal(told.length, 2);
  assert.match(told[1], /corrected its feedback .* Warm\. Keen\./);
  assert.equal((await site.insist(staff, visit, "undo")).feedback, null);
});

test("staff book for a firm under the firm's own slot rules, and it is confirmed", async () => {
  const site = await openSite(world(), { slotCapacity: 1 });
  const { staff, agent, owner } = site;
  const forFirm = async (time) => site.ask(time, { by: staff, lead: await world().lead(agent) });
  const { body: visit } = await forFirm(at("12:00"));
  assert.deepEqual(
    [visit.status, visit.memberId, await site.leadStatus(visit)],
    ["confirmed", agent.id, "visit_scheduled"],
  );
  assert.match((await noticesAbout(agent, visit))[0], /^The site desk booked/);
  assertRefused(await forFirm(at("12:00")), 409, "slot_full");
  assertRefused(await forFirm(at("10:30")), 422, "too_soon");

  const named = (time) =>
    site.ask(time, { by: staff, lead: {}, ...unlisted({ partnerId: owner.partnerId }) });
  assertRefused(await named(at("20:00")), 422, "outside_hours");
  assert.deepEqual((await owner.ok.get("/leads?search=Ira")).items, []);
  assert.equal((await named(at("13:00"))).body.memberId, owner.id);
  await staff.ok.post(`/partners/${owner.partnerId}/suspend`, { reason: "Dues" });
  const suspended = await site.ask(at("14:00", 1), { by: staff, lead: { id: visit.leadId } });
  assertRefused(suspended, 409, "firm_not_approved");
});

test("staff who change only a request's party confirm it", async () => {
  const site = await openSite(world());
  const visit = await site.book(at("12:00"));
  const moved = await site.insist(site.staff, visit, "reschedule", {
    scheduledAt: visit.scheduledAt,
    attendees: 5,
  });
  assert.deepEqual([moved.status, moved.attendees], ["confirmed", 5]);
});

test("adding a project whose name sorts first leaves the desk where it was", async () => {
  const { staff } = await openSite(world());
  const before = (await staff.ok.get("/visits/day")).project.id;
  await world().project({ name: "Aalap" });
  assert.equal((await staff.ok.get("/visits/day")).project.id, before);
});

test("an owner who asks for a member's visit is told that it was rejected", async () => {
  const site = await openSite(world());
  const visit = await site.book(at("12:00"), {
    by: site.owner,
    lead: await world().lead(site.agent),
  });
  const members = await site.book(at("12:00"));
  for (const one of [visit, members])
    await site.insist(site.staff, one, "reject", { reason: "Shut" });
  assert.match((await noticesAbout(site.owner, visit))[0], /rejected/);
  assert.deepEqual(await noticesAbout(site.owner, members), []);
});

test("a lead whose only visit is cancelled says that none is booked", async () => {
  const site = await openSite(world());
  const visit = await site.bookConfirmed(at("12:00"));
  const lacksVisit = async () => (await site.agent.ok.get("/leads")).items[0].lacksVisit;
  assert.equal(await lacksVisit(), false);
  await site.insist(site.agent, visit, "cancel");
  assert.equal(await lacksVisit(), true);
  await site.book(at("13:00"), { lead: { id: visit.leadId } });
  assert.equal(await lacksVisit(), false);
});
