import assert from "node:assert/strict";
import { test } from "node:test";
import { unitKey } from "#rules/units";
import { insertRow, readRow } from "../src/db/rows.js";
import { assertRefused, countStatuses } from "./support/client.js";
import { makeBlock, makeUnit, makeUnits, tryBlock } from "./support/inventory.js";
import { insertOld, openOldStore } from "./support/old-store.js";
import { sharedWorld } from "./support/visits.js";

const world = sharedWorld();

test("the spellings of one flat share a key, and no other flat has it", () => {
  const flats = [
    ["A|101", "a|101", "Tower A|101", "TOWER-A|A-101", "A Wing|Flat No. 101", "TowerA|A101"],
    ["1|101", "Tower 01|101", "T-1|1-101", "T1|१०१", "Building No. 1|0101"],
    ["Émeraude|12A", "emeraude tower|12-a"],
    ...["B|101", "AB|101", "T|101", "11|01", "1|1101", "1|1-1", "1|11", "A|B-101"].map((one) => [
      one,
    ]),
    ...["Tower|101", "Towers|102", "Wings|101", "S|101", "B|B1", "B|1"].map((one) => [one]),
  ];
  const keys = flats.map((spellings) => [
    ...new Set(
      spellings.map((one) => one.split("|")).map(([tower, label]) => unitKey({ tower, label })),
    ),
  ]);
  assert.equal(keys.flat().length, flats.length, JSON.stringify(keys));
  assert.equal(new Set(keys.flat()).size, flats.length, JSON.stringify(keys));
});

test("a tower is one however it is spelled, in a form, an edit or an import", async () => {
  const { staff } = world();
  const project = await world().project();
  const units = `/projects/${project.id}/units`;
  const first = await makeUnit(world(), project, { tower: "A", label: "101" });
  const second = await makeUnit(world(), project, { tower: "Tower A", label: "102" });
  assert.equal(second.tower, "A");

  const { floor, areaSqft, price } = first;
  for (const tower of ["Tower A", "a"]) {
    const again = await staff.post(units, { tower, label: "101", floor, areaSqft, price });
    assertRefused(again, 409, "duplicate_unit");
  }
  const renamed = await staff.patch(`/units/${second.id}`, { tower: "a wing", label: "A-101" });
  assertRefused(renamed, 409, "duplicate_unit");

  const send = (...names) => {
    const rows = names.map((name) => `${name},1,950,8500000`);
    return staff.post(`${units}/import`, {
      csv: ["Tower,Label,Floor,Area,Price", ...rows].join("\n"),
    });
  };
  const { badRows } = assertRefused(await send("Tower A,101", "B,1", "Wing B,1"), 422, "bad_rows");
  assert.deepEqual(
    badRows.map(({ row }) => row),
    [2, 4],
  );
  assert.equal((await send("tower a,103", "B,1", "Wing B,2")).status, 201);
  const { floors, twins } = await staff.ok.get(`/projects/${project.id}/inventory`);
  assert.deepEqual([floors.map(({ tower }) => tower), twins], [["A", "B"], []]);
});

test("twins that were stored earlier are shown to staff, until one is renamed", async () => {
  const { staff, db } = world();
  const project = await world().project();
  const first = await makeUnit(world(), project, { tower: "A", label: "101" });
  const { id, ...row } = await readRow(db, "units", first.id);
  const twin = await insertRow(db, "units", { ...row, tower: "Tower A" });
  const inventoryOf = (client) => client.ok.get(`/projects/${project.id}/inventory`);

  const { floors, twins } = await inventoryOf(staff);
  assert.equal(floors.length, 1);
  assert.deepEqual(
    twins.map((units) => units.map(({ tower }) => tower)),
    [["A", "Tower A"]],
  );
  assert.equal((await inventoryOf(await world().firm())).twins, undefined);

  await staff.ok.patch(`/units/${twin.id}`, { tower: "Tower A", price: 9_000_000 });
  assertRefused(await staff.patch(`/units/${twin.id}`, { tower: "A" }), 409, "duplicate_unit");
  await staff.ok.patch(`/units/${twin.id}`, { label: "104" });
  assert.deepEqual((await inventoryOf(staff)).twins, []);
});

test("an upgrade marks the flats that were stored twice in one project", async (t) => {
  const { old, upgrade } = await openOldStore(t);
  const addProject = async (...towers) => {
    const { id: projectId } = await insertOld(old, "projects", { visitRules: "{}" });
    for (const tower of towers)
      await insertOld(old, "units", { projectId, tower, label: "101", searchKey: tower });
  };
  await addProject("A", "B", "Tower A");
  await addProject("A");
  const units = await (await upgrade()).selectFrom("units").selectAll().orderBy("id").execute();
  assert.deepEqual(
    units.map(({ hadTwin }) => hadTwin),
    [1, null, 1, null],
  );
});

test("a flat that was stored twice is blocked or booked only once", async () => {
  const { staff, db } = world();
  const { id, ...row } = await readRow(db, "units", (await makeUnit(world())).id);
  const takers = [];
  for (const tower of ["B", "Tower B"]) {
    const unit = await insertRow(db, "units", { ...row, tower, label: "101", hadTwin: 1 });
    const firm = await world().firm();
    takers.push([firm, unit, await world().lead(firm)]);
  }
  const book = ([firm, unit, lead]) =>
    firm.post("/bookings", { leadId: lead.id, unitId: unit.id, agreementValue: 8_500_000 });

  const blocks = await Promise.all(takers.map((taker) => tryBlock(...taker)));
  assert.deepEqual(countStatuses(blocks), { 201: 1, 409: 1 });
  const [first, second] = blocks[0].status === 201 ? takers : [...takers].reverse();
  assert.match(assertRefused(await book(second), 409, "twin_taken").message, /is blocked/);
  assert.equal((await book(first)).status, 201);
  assert.match(assertRefused(await book(second), 409, "twin_taken").message, /is booked/);

  await staff.ok.patch(`/units/${second[1].id}`, { label: "102" });
  assert.equal((await book(second)).status, 201);
});

test("a unit can be removed, unless it was ever blocked or booked", async () => {
  const { staff } = world();
  const [spare, held] = await makeUnits(world(), 2);
  const owner = await world().firm();
  await makeBlock(owner, held, await world().lead(owner));

  assertRefused(await staff.post(`/units/${held.id}/remove`), 409, "unit_in_use");
  await staff.ok.post(`/units/${spare.id}/remove`);
  assertRefused(await staff.get(`/units/${spare.id}`), 404);
});
