import assert from "node:assert/strict";
import { test } from "node:test";
import { DUTIES } from "#rules/permissions";
import { PRIVATE } from "./support/everything.js";
import { makeUnit } from "./support/inventory.js";
import { hire } from "./support/staff.js";
import { at } from "./support/visits.js";
import { worldFor } from "./support/world.js";

const refusalOf = ({ status, body }) => `${status} ${body.code}`;
const noticesOf = async (client) => (await client.ok.get("/notices")).items;

/** Two projects, with a request waiting at each. */
const openTwoSites = async (world) => {
  const owner = await world.firm();
  const [here, there] = [await world.project(), await world.project()];
  const desk = await hire(world, ["desk"], [here.id]);
  const request = async (project, clock, lead) =>
    owner.ok.post("/visits", {
      leadId: (lead ?? (await world.lead(owner))).id,
      projectId: project.id,
      scheduledAt: at(clock, 1),
      attendees: 2,
    });
  const [mine, theirs] = [await request(here, "11:00"), await request(there, "15:00")];
  return { owner, here, there, desk, request, mine, theirs };
};

test("an admin adds, edits and removes staff, and each change holds from the next request", async (t) => {
  const world = await worldFor(t);
  const { staff: admin } = world;
  assert.deepEqual((await admin.ok.get("/me")).member.duties, DUTIES);

  const person = { name: "Nila", phone: "98123 00001", duties: ["finance", "desk", "desk"] };
  const added = await admin.ok.post("/staff", person);
  assert.deepEqual([added.duties, added.projectIds], [["desk", "finance"], null]);
  assert.equal(refusalOf(await admin.post("/staff", person)), "409 already_staff");
  const nila = await world.signIn(added.phone);
  await nila.ok.get("/invoices");

  const was = { duties: added.duties };
  await admin.ok.patch(`/staff/${added.id}`, { duties: ["desk"], was });
  assert.equal(refusalOf(await nila.get("/invoices")), "403 not_allowed");
  const late = await admin.patch(`/staff/${added.id}`, { duties: ["admin"], was });
  assert.equal(refusalOf(late), "409 stale");

  await admin.ok.post(`/staff/${added.id}/remove`);
  assert.equal(refusalOf(await nila.get("/me")), "403 member_deactivated");
  assert.deepEqual(
    (await admin.ok.get("/staff")).items.map(({ id }) => id),
    [admin.id],
  );
});

test("duties and projects that could be misread are refused, and a firm's people are not staff", async (t) => {
  const world = await worldFor(t);
  const { staff: admin } = world;
  const [project, owner] = [await world.project(), await world.firm()];
  const add = (details) => admin.post("/staff", { name: "N", phone: "9812300001", ...details });
  for (const [field, details] of [
    ["duties", {}],
    ["duties", { duties: [] }],
    ["projectIds", { duties: ["desk"], projectIds: [] }],
    ["projectIds", { duties: ["desk"], projectIds: [project.id, "unknown"] }],
    ["projectIds", { duties: ["sales"], projectIds: [project.id] }],
  ]) {
    assert.deepEqual(Object.keys((await add(details)).body.fields), [field]);
  }
  assert.equal((await add({ duties: ["boss"] })).status, 422);
  assert.equal(refusalOf(await add({ duties: ["desk"], phone: owner.phone })), "409 number_taken");
  assert.equal((await admin.patch(`/staff/${owner.id}`, { duties: ["admin"] })).status, 404);
  assert.equal((await admin.post(`/staff/${owner.id}/remove`)).status, 404);
});

test("the last admin stays one, also when two act on each other at once", async (t) => {
  const world = await worldFor(t);
  let admin = world.staff;
  const demote = (by, { id }) => by.patch(`/staff/${id}`, { duties: ["desk"] });
  const remove = (by, { id }) => by.post(`/staff/${id}/remove`);
  assert.equal(refusalOf(await demote(admin, admin)), "409 last_admin");
  assert.equal(refusalOf(await remove(admin, admin)), "409 last_admin");

  for (const [first, second] of [
    [remove, remove],
    [demote, demote],
    [demote, remove],
  ]) {
    const other = await hire({ ...world, staff: admin }, ["admin"]);
    const replies = await Promise.all([first(admin, other), second(other, admin)]);
    assert.equal(replies.filter(({ status }) => status === 200).length, 1);
    if (replies[1].status === 200) admin = other;
    const { items } = await admin.ok.get("/staff");
    assert.equal(items.filter(({ duties }) => duties.includes("admin")).length, 1);
  }
});

test("a desk at chosen projects counts, finds and is told of only their visits", async (t) => {
  const world = await worldFor(t);
  const { here, desk, mine, theirs, there, request } = await openTwoSites(world);
  const idsIn = ({ items }) => items.map(({ id }) => id);

  const home = await desk.ok.get("/home");
  assert.deepEqual(home.waiting, { visits: 1, outcomesDue: 0 });
  assert.deepEqual(idsIn({ items: home.visits }), [mine.id]);
  const queue = await desk.ok.get("/visits/requests");
  assert.deepEqual([idsIn(queue), queue.total, queue.projects.length], [[mine.id], 1, 1]);
  assert.equal((await desk.ok.get("/visits/selection?of=requests")).total, 1);
  const day = await desk.ok.get("/visits/day");
  assert.deepEqual([day.project.id, day.projects.length], [here.id, 1]);
  for (const search of [theirs.code, theirs.leadPhone.slice(3)]) {
    assert.deepEqual(idsIn(await desk.ok.get(`/visits/search?search=${search}`)), []);
  }
  assert.deepEqual(idsIn(await desk.ok.get("/leads")), [mine.leadId]);
  assert.deepEqual(
    (await noticesOf(desk)).map(({ targetId }) => targetId),
    [mine.id],
  );

  await request(there, "17:00", { id: mine.leadId });
  const lead = await desk.ok.get(`/leads/${mine.leadId}`);
  assert.deepEqual(idsIn({ items: lead.visits }), [mine.id]);
  const plan = await desk.ok.get(`/visits/planner?visitId=${mine.id}`);
  assert.deepEqual([plan.leadVisits.length, plan.agentVisits.length], [1, 1]);
});

test("a desk receives a buyer whose lead was entered for another project", async (t) => {
  const world = await worldFor(t);
  const { here, desk, theirs } = await openTwoSites(world);
  const query = new URLSearchParams({ projectId: here.id, phone: theirs.leadPhone });
  const [lead] = (await desk.ok.get(`/visits/walk-in?${query}`)).items;
  await desk.ok.get(`/visits/planner?leadId=${lead.id}&projectId=${here.id}`);
  const visit = await desk.ok.post("/visits/walk-in", { leadId: lead.id, projectId: here.id });
  assert.equal(visit.status, "completed");
});

test("a lead's timeline tells a desk nothing of a booking at another project", async (t) => {
  const world = await worldFor(t);
  const { owner, here, there, desk } = await openTwoSites(world);
  const lead = await world.lead(owner, { projectId: here.id });
  const unit = await makeUnit(world, there, { label: "1204" });
  const sale = { leadId: lead.id, unitId: unit.id, agreementValue: 8_500_000 };
  const booking = await owner.ok.post("/bookings", sale);
  await world.staff.ok.post(`/bookings/${booking.id}/reject`, { reason: "Loan refused" });

  const notesFor = async (client) =>
    (await client.ok.get(`/leads/${lead.id}`)).timeline.flatMap(({ note }) => note ?? []);
  assert.deepEqual(await notesFor(desk), []);
  assert.deepEqual(await notesFor(owner), ["1204, Tower A", "Booking cancelled: Loan refused"]);
});

test("sales who also keep one desk read every visit, and act only at that desk", async (t) => {
  const world = await worldFor(t);
  const { here, mine, theirs } = await openTwoSites(world);
  const both = await hire(world, ["desk", "sales"], [here.id]);
  await both.ok.get(`/visits/${theirs.id}`);
  assert.equal((await both.ok.get("/home")).waiting.visits, 1);
  assert.equal((await both.post(`/visits/${theirs.id}/confirm`)).status, 404);
  const visits = [{ id: mine.id }, { id: theirs.id }];
  const { refused } = await both.ok.post("/visits/confirm", { visits });
  assert.deepEqual(
    refused.map(({ id }) => id),
    [theirs.id],
  );
});

test("a desk that is moved loses its notices and its saves' replies", async (t) => {
  const world = await worldFor(t);
  const { there, desk, mine } = await openTwoSites(world);
  const path = "/visits/confirm";
  const stale = { visits: [{ id: mine.id, version: 9 }] };
  await desk.send("POST", path, stale, { "idempotency-key": "k" });
  const check = () => desk.ok.post("/saves/check", { method: "POST", path, key: "k" });
  assert.ok(JSON.stringify(await check()).includes(mine.leadPhone));
  await world.staff.ok.patch(`/staff/${desk.id}`, { projectIds: [there.id] });

  assert.deepEqual(await noticesOf(desk), []);
  assert.deepEqual(await check(), { outcome: "done", reply: null });
});

test("a firm's papers leave with the onboarding duty: files, notices, conflicts and saves", async (t) => {
  const world = await worldFor(t);
  const [reviewer, sales] = [await hire(world, ["onboarding"]), await hire(world, ["sales"])];
  const owner = await world.applicant({ bankAccount: PRIVATE.bankAccount });
  assert.deepEqual([(await noticesOf(reviewer)).length, await noticesOf(sales)], [1, []]);
  const path = `/partners/${owner.partnerId}/approve`;
  const approveStale = (client) => client.post(path, { was: { status: "rejected" } });
  assert.equal((await approveStale(reviewer)).body.current.bankAccount, PRIVATE.bankAccount);
  await reviewer.send("POST", path, {}, { "idempotency-key": "k" });

  await world.staff.ok.patch(`/staff/${reviewer.id}`, { duties: ["sales"] });
  assert.equal((await approveStale(reviewer)).status, 403);
  assert.equal((await reviewer.get(owner.sent.reraDocUrl)).status, 404);
  assert.deepEqual(await noticesOf(reviewer), []);
  const outcome = await reviewer.ok.post("/saves/check", { method: "POST", path, key: "k" });
  assert.deepEqual(outcome, { outcome: "done", reply: null });
});
