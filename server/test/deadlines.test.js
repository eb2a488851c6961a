import assert from "node:assert/strict";
import { test } from "node:test";
import { indiaDate } from "#rules/time";
import { assertRefused } from "./support/client.js";
import { makeBlock, makeUnit, tryBlock } from "./support/inventory.js";
import { noticesOfType } from "./support/partners.js";
import { at, openSite } from "./support/visits.js";
import { START, worldFor } from "./support/world.js";

const LATER = at("10:00", 29);
const idsOf = ({ items }) => items.map(({ id }) => id);

/** A firm that expires, a request, a confirmed visit and three blocks. No timer runs unasked. */
const startScene = async (t) => {
  const world = await worldFor(t, { runsTimers: false, expectsErrors: true });
  const site = await openSite(world);
  const expiring = await world.firm({ reraExpiry: "2030-01-20" });
  const requested = await site.book(at("11:00", 2));
  const confirmed = await site.bookConfirmed(at("11:00", 2));
  const ofExpiring = await site.book(at("12:00", 40), { by: expiring });
  const lead = await world.lead(site.agent);
  const units = [];
  const blocks = [];
  for (let count = 0; count < 3; count += 1) {
    units.push(await makeUnit(world, site.project));
    blocks.push(await makeBlock(site.agent, units.at(-1), lead));
  }
  return { ...site, world, expiring, requested, confirmed, ofExpiring, lead, units, blocks };
};

const readAll = async ({ staff, owner, project, requested, expiring, lead, blocks }) => {
  const date = indiaDate(requested.scheduledAt);
  const urls = [
    ...["", "?segment=past", "?segment=upcoming", "?status=cancelled", "?status=requested"].map(
      (query) => `/visits${query}`,
    ),
    ...["", "?status=active", "?status=expired"].map((query) => `/blocks${query}`),
    ...["", "?state=available", "?state=blocked"].map((query) => `/units${query}`),
    ...["/home", "/projects", `/projects/${project.id}/inventory`, `/blocks/${blocks[0].id}`],
    ...[`/visits/${requested.id}`, `/leads/${requested.leadId}`, `/leads/${lead.id}`],
    `/projects/${project.id}/slots?from=${date}&days=1`,
  ];
  const forStaff = [
    ...["approved", "suspended", "expiring"].map((status) => `/partners?status=${status}`),
    ...[`/partners/${expiring.partnerId}`, "/visits/requests", `/visits/day?date=${date}`],
  ];
  const replies = {};
  for (const url of urls) replies[`owner ${url}`] = await owner.ok.get(url);
  for (const url of [...urls, ...forStaff]) replies[url] = await staff.ok.get(url);
  return replies;
};

test("every list, filter and count shows a deadline that no timer has run for", async (t) => {
  const scene = await startScene(t);
  const { world, project, expiring, requested, confirmed, ofExpiring, blocks } = scene;
  world.travelTo(LATER);
  const read = await readAll(scene);

  assert.deepEqual(idsOf(read["/visits?segment=upcoming"]), [ofExpiring.id]);
  assert.deepEqual(idsOf(read["/visits?segment=past"]), [confirmed.id, requested.id]);
  assert.deepEqual(idsOf(read["/visits?status=cancelled"]), [requested.id]);
  assert.deepEqual(idsOf(read["/visits?status=requested"]), [ofExpiring.id]);
  assert.equal(read["/visits/requests"].total, 1);
  assert.equal(read["/visits/requests"].items[0].flags[0].code, "firm_suspended");
  assert.equal(read["/home"].waiting.visits, 1);
  const lapsed = read[`/visits/${requested.id}`];
  assert.deepEqual([lapsed.status, lapsed.lapsed, lapsed.slot.taken], ["cancelled", true, 1]);
  assert.deepEqual(idsOf(read["/visits/day?date=2030-01-09"].outcomeDue), [confirmed.id]);

  assert.deepEqual(read["owner /blocks?status=active"], {
    items: [],
    nextCursor: null,
    holders: [],
    heldByFirm: 0,
  });
  assert.equal(read["/blocks?status=expired"].items.length, 3);
  assert.equal(read[`/blocks/${blocks[0].id}`].endedAt, blocks[0].expiresAt);
  assert.equal(read["/units?state=available"].items.length, 3);
  assert.equal(read["/projects"].items.find(({ id }) => id === project.id).availableCount, 3);

  assert.deepEqual(idsOf(read["/partners?status=suspended"]), [expiring.partnerId]);
  assert.deepEqual(idsOf(read["/partners?status=approved"]), [scene.owner.partnerId]);
  assert.deepEqual(idsOf(read["/partners?status=expiring"]), []);
  assertRefused(await expiring.get("/leads"), 403, "partner_suspended");

  await world.runDue();
  assert.deepEqual(await readAll(scene), read);
});

test("a clock that leaps and is put back leaves all as it was, reminders too", async (t) => {
  const scene = await startScene(t);
  const { world, agent, expiring } = scene;
  const before = await readAll(scene);
  world.travelTo(LATER);
  await world.runDue();
  world.travelTo(START);
  assert.deepEqual(await readAll(scene), before);
  await expiring.ok.get("/leads");

  await world.runDue();
  assert.match(world.logLines.join(), /the clock was put back/);
  world.travelTo(at("11:00", 1));
  await world.runDue();
  assert.equal((await noticesOfType(agent, "visit_reminder")).length, 1);
});

test("notices that a leaping clock gave early are taken back, and come once at their time", async (t) => {
  const { world, agent, expiring } = await startScene(t);
  const noticesAt = async (instant) => {
    world.travelTo(instant);
    await world.runDue();
    const lists = await Promise.all([agent, expiring].map(({ ok }) => ok.get("/notices")));
    return lists.flatMap(({ items }) => items.map(({ type }) => type));
  };
  const before = await noticesAt(START);
  for (const [leap, early] of [
    [at("11:00", 1), "visit_reminder"],
    [LATER, "rera_expired"],
  ]) {
    assert.ok((await noticesAt(leap)).includes(early));
    assert.deepEqual(await noticesAt(START), before);
  }

  await noticesAt(at("11:00", 1));
  assert.equal((await noticesOfType(agent, "visit_reminder")).length, 1);
  await noticesAt(at("09:00", 2));
  await noticesAt(LATER);
  await noticesAt(at("10:00", 2));
  assert.equal((await noticesOfType(agent, "visit_reminder")).length, 2);
  assert.deepEqual(await noticesOfType(agent, "visit_lapsed"), []);
});

test("an expired block frees its unit and its firm, and is not revived over a later sale", async (t) => {
  const { world, agent, lead, units, blocks, project, expiring } = await startScene(t);
  world.travelTo(blocks[0].expiresAt);
  assertRefused(await agent.post(`/blocks/${blocks[0].id}/release`), 409, "block_ended");
  await makeBlock(agent, await makeUnit(world, project), lead);
  const buyer = await world.lead(expiring);
  await makeBlock(expiring, units[0], buyer);
  const sale = { leadId: buyer.id, unitId: units[1].id, agreementValue: 8_500_000 };
  await expiring.ok.post("/bookings", sale);
  await world.runDue();
  assert.equal((await noticesOfType(agent, "block_expired")).length, 3);

  world.travelTo(START);
  const statusOf = async ({ id }) => (await agent.ok.get(`/blocks/${id}`)).status;
  assert.deepEqual(await Promise.all(blocks.map(statusOf)), ["expired", "expired", "active"]);
  assertRefused(await tryBlock(expiring, units[2], await world.lead(expiring)), 409, "unit_taken");
});

test("a lapsed request cannot be confirmed, and its check-in keeps the lapse in its history", async (t) => {
  const { world, staff, requested, act, insist, read } = await startScene(t);
  world.travelTo(at("00:00", 3));
  assertRefused(await act(staff, requested, "confirm"), 409, "wrong_status");
  const { version } = await read(requested);
  const done = await insist(staff, requested, "complete", {
    arrivedAt: requested.scheduledAt,
    version,
  });
  assert.deepEqual(
    done.history.map(({ action }) => action),
    ["request", "lapse", "complete"],
  );
  assert.equal(done.slot.taken, 2);
  assert.equal((await insist(staff, requested, "undo")).slot.taken, 1);
});

test("pages of any size give the same list across upcoming, unmarked and settled visits", async (t) => {
  const { world, owner, agent, book, insist } = await startScene(t);
  for (const days of [1, 2, 3, 5, 6]) {
    await book(at("11:00", days));
    await insist(agent, await book(at("11:00", days)), "cancel");
  }
  world.travelTo(at("10:00", 4));
  for (const segment of ["", "&segment=past"]) {
    const whole = await owner.ok.get(`/visits?limit=50${segment}`);
    const times = whole.items.slice(segment ? 0 : 2).map(({ scheduledAt }) => scheduledAt);
    assert.equal(times.length, 10);
    assert.deepEqual(times, times.toSorted().reverse());
    for (const limit of [1, 2, 3]) {
      const paged = [];
      for (let cursor = ""; cursor !== null;) {
        const after = cursor && `&cursor=${cursor}`;
        const page = await owner.ok.get(`/visits?limit=${limit}${segment}${after}`);
        paged.push(...idsOf(page));
        cursor = page.nextCursor;
      }
      assert.deepEqual(paged, idsOf(whole));
    }
  }
});
