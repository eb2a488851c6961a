// Two people work on the same records at once, from old screens and over a poor connection. They
// save as the app does. Every value is used once, so the record's history can be traced.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import fc from "fast-check";
import { rebase } from "#rules/merge";
import { shiftDate } from "#rules/time";
import { addStaff } from "../src/features/members/staff.js";
import { assertRefused } from "./support/client.js";
import { openSales } from "./support/earnings.js";
import { makeUnit } from "./support/inventory.js";
import { worldFor } from "./support/world.js";

// Each gives the nth value that anyone types into its field.
const FIELDS = {
  lead: { budget: (n) => 5e6 + n, notes: (n) => `Note ${n}`, email: (n) => `b${n}@example.com` },
  project: { commissionRate: (n) => 3 + n / 8, taxRate: (n) => 20 + n / 8, city: (n) => `C${n}` },
  unit: { price: (n) => 9e6 + n, areaSqft: (n) => 1000 + n },
  rules: { slotCapacity: (n) => 5 + n },
};

const FATES = ["answered", "answered", "reply lost", "request lost", "late", "crossing"];

const move = fc.record({
  target: fc.constantFrom(...Object.keys(FIELDS), "rules", "booking"),
  refreshes: fc.boolean(),
  touches: fc.array(fc.boolean(), { minLength: 3, maxLength: 3 }),
  fates: fc.array(fc.constantFrom(...FATES), { minLength: 3, maxLength: 3 }),
  keepsOwn: fc.boolean(),
});

/** Gives `{outcome}`, which is `done`, `not_done`, or `stale` with `current`. */
const save = async (client, fate, method, path, body) => {
  const key = randomUUID();
  const send = () => client.send(method, path, body, { "idempotency-key": key });
  const check = () => client.ok.post("/saves/check", { method, path, key });

  if (fate === "answered") {
    const reply = await send();
    if (reply.status === 200) return { outcome: "done" };
    if (reply.body.code === "booking_confirmed") return { outcome: "not_done" };
    return { outcome: "stale", current: assertRefused(reply, 409, "stale").current };
  }
  if (fate === "crossing") return (await Promise.all([check(), send()]))[0];
  if (fate === "reply lost") await send();
  const found = await check();
  if (fate === "late") await send();
  return found;
};

const openRecords = async (world, colleague) => {
  const { staff, owner, agent, project, book } = await openSales(world);
  const [lead, unit, booking] = [await world.lead(agent), await makeUnit(world), await book()];
  const record = (path, clients = [staff, colleague]) => ({
    path,
    clients,
    read: () => staff.ok.get(path),
  });
  const ofProject = record(`/projects/${project.id}`);
  const records = {
    lead: record(`/leads/${lead.id}`, [owner, agent]),
    project: ofProject,
    unit: record(`/units/${unit.id}`),
    booking: record(`/bookings/${booking.id}`),
    rules: {
      ...record(`${ofProject.path}/visit-rules`),
      read: async () => (await ofProject.read()).visitRules,
    },
  };
  for (const one of Object.values(records)) {
    const first = await one.read();
    Object.assign(one, { first, screens: [first, first], acknowledged: [] });
  }
  return records;
};

const typeInto = (seen, target, touches, serial) => {
  const touched = Object.entries(FIELDS[target]).filter((_, index) => touches[index]);
  const typed = Object.fromEntries(touched.map(([field, nth]) => [field, nth(serial)]));
  if (target !== "rules") return typed;
  const kept = seen.closedDates.slice(touches[1] ? 1 : 0);
  return { ...typed, closedDates: [...kept, shiftDate("2030-02-01", serial)] };
};

const edit = async (record, person, { target, touches, fates, keepsOwn }, serial) => {
  const seen = record.screens[person];
  const typed = typeInto(seen, target, touches, serial);
  const shown = { ...seen };
  let current = seen;
  for (const fate of fates) {
    const { changes, was, conflicts } = rebase({ seen, changes: typed, current });
    if (conflicts.length > 0 && !keepsOwn) return;
    for (const { field, theirs } of conflicts) shown[field] = theirs;
    const result = await save(record.clients[person], fate, "PATCH", record.path, {
      ...changes,
      was,
    });
    if (result.outcome === "done") {
      record.acknowledged.push({ shown, typed });
      return;
    }
    current = result.current ?? current;
  }
};

const confirm = async (record, person, { fates: [fate] }) => {
  const { commissionRate, taxRate } = record.screens[person];
  const was = { commissionRate, taxRate };
  const result = await save(record.clients[person], fate, "POST", `${record.path}/confirm`, {
    was,
  });
  if (result.outcome === "done") record.acknowledged.push(was);
  if (result.current) record.screens[person] = result.current;
};

/** Each acknowledged value replaced one that its sender was shown, and the last one is stored. */
const assertUnbroken = ({ first, acknowledged }, stored, field) => {
  const writes = acknowledged.filter(({ typed }) => field in typed);
  const successors = new Map(writes.map(({ shown, typed }) => [shown[field], typed[field]]));
  const chain = [first[field]];
  while (successors.has(chain.at(-1))) chain.push(successors.get(chain.at(-1)));
  assert.equal(chain.length - 1, writes.length, `a ${field} was overwritten unseen`);
  assert.equal(stored[field], chain.at(-1));
};

const assertClosedAsAcknowledged = ({ acknowledged }, { closedDates }) => {
  const only = (side, other) => side.closedDates.filter((one) => !other.closedDates.includes(one));
  const closed = acknowledged.flatMap(({ shown, typed }) => only(typed, shown));
  const opened = acknowledged.flatMap(({ shown, typed }) => only(shown, typed));
  assert.deepEqual(closedDates, closed.filter((date) => !opened.includes(date)).sort());
};

test("no acknowledged change is lost, and nothing is stored that its sender did not see", async (t) => {
  const world = await worldFor(t, { environment: { REQUESTS_PER_MINUTE: "1000000" } });
  const person = { name: "Second Staff", phone: "+919000000002" };
  await addStaff(world.app.createContext(), person);
  const colleague = await world.signIn(person.phone);

  const play = async (rounds) => {
    const records = await openRecords(world, colleague);
    let serial = 0;
    const take = async (one, who) => {
      const record = records[one.target];
      if (one.refreshes) record.screens[who] = await record.read();
      await (one.target === "booking" ? confirm : edit)(record, who, one, (serial += 1));
    };
    for (const moves of rounds) await Promise.all(moves.map(take));

    for (const [target, fields] of Object.entries(FIELDS)) {
      const stored = await records[target].read();
      for (const field of Object.keys(fields)) assertUnbroken(records[target], stored, field);
    }
    assertClosedAsAcknowledged(records.rules, await records.rules.read());
    const { status, commissionRate, taxRate } = await records.booking.read();
    const fixed = status === "confirmed" ? [{ commissionRate, taxRate }] : [];
    assert.deepEqual(records.booking.acknowledged, fixed);
  };

  const rounds = fc.array(fc.tuple(move, move), { minLength: 20, maxLength: 30 });
  await fc.assert(fc.asyncProperty(rounds, play), { seed: 11, numRuns: 10, endOnFailure: true });
});
