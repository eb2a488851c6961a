import assert from "node:assert/strict";
import { test } from "node:test";
import { unpackFloor } from "#rules/units";
import { assertRefused, countStatuses } from "./support/client.js";
import { makeBlock, makeUnit } from "./support/inventory.js";
import { worldFor } from "./support/world.js";

const UNIT = { label: "101", tower: "A", floor: 1, areaSqft: 950, price: 8_500_000 };

test("an edit changes only what it names, and search follows it", async (t) => {
  const { staff, project } = await worldFor(t);
  const before = await project({ name: "Palm Grove", address: "1 Hill Road" });
  await project({ name: "Other" });
  const after = await staff.ok.patch(`/projects/${before.id}`, {
    city: "Nashik",
    startingPrice: "₹90,00,000",
    address: "",
  });
  assert.deepEqual(after, { ...before, city: "Nashik", startingPrice: 9_000_000, address: null });
  for (const search of ["PALM", "nashik"]) {
    assert.deepEqual((await staff.ok.get(`/projects?search=${search}`)).items, [after]);
  }
  assert.deepEqual(await staff.ok.patch(`/projects/${before.id}`, {}), after);
});

test("a label is unique within its tower, whatever its case, even in a race", async (t) => {
  const world = await worldFor(t);
  const project = await world.project();
  const add = (changes) =>
    world.staff.post(`/projects/${project.id}/units`, { ...UNIT, ...changes });
  const replies = await Promise.all(["A", "a", " A ", "A"].map((tower) => add({ tower })));
  assert.deepEqual(countStatuses(replies), { 201: 1, 409: 3 });

  const twin = await makeUnit(world, project, { ...UNIT, tower: "B" });
  assertRefused(
    await world.staff.patch(`/units/${twin.id}`, { tower: "A" }),
    409,
    "duplicate_unit",
  );
  const edited = await world.staff.ok.patch(`/units/${twin.id}`, { floor: 2, state: "booked" });
  assert.deepEqual(edited, { ...twin, floor: 2 });
});

test("units are filtered by project, state and search, and page without gaps", async (t) => {
  const world = await worldFor(t);
  const [project, owner] = [await world.project(), await world.firm()];
  await makeUnit(world);
  const units = [];
  for (const floor of [10, -1, 2]) {
    units.push(await makeUnit(world, project, { floor, label: `F${floor}%` }));
  }
  await makeBlock(owner, units[2], await world.lead(owner));
  const list = (query) => owner.ok.get(`/units?projectId=${project.id}&${query}`);
  const floorsOf = ({ items }) => items.map(({ floor }) => floor);

  const first = await list("limit=2");
  assert.deepEqual(floorsOf(first), [-1, 2]);
  assert.deepEqual(floorsOf(await list(`cursor=${first.nextCursor}`)), [10]);
  assert.deepEqual(floorsOf(await list("state=available")), [-1, 10]);
  assert.deepEqual(floorsOf(await list("search=f10%25")), [10]);
  const { unitCount, availableCount } = await owner.ok.get(`/projects/${project.id}`);
  assert.deepEqual([unitCount, availableCount], [3, 2]);
});

test("the inventory runs by tower, floor and label as people count", async (t) => {
  const world = await worldFor(t);
  const project = await world.project();
  const places = [
    ["2", 9, "9"],
    ["2", 9, "10"],
    ["2", 10, "1"],
    ["10", 0, "1"],
  ];
  const expected = [];
  for (const [tower, floor, label] of places.toReversed()) {
    const { projectId, projectName, ...unit } = await makeUnit(world, project, {
      tower,
      floor,
      label,
    });
    expected.unshift(unit);
  }
  const { floors } = await world.staff.ok.get(`/projects/${project.id}/inventory`);
  assert.equal(floors.length, 3);
  assert.deepEqual(floors.flatMap(unpackFloor), expected);
  assertRefused(await world.staff.get("/projects/none/inventory"), 404);
});

test("the longest name and city in an Indian script can end a page", async (t) => {
  const { staff, project } = await worldFor(t);
  for (const letter of "कख") await project({ name: letter.repeat(120), city: "ग".repeat(120) });
  const { nextCursor } = await staff.ok.get("/projects?limit=1");
  const { items } = await staff.ok.get(`/projects?limit=1&cursor=${nextCursor}`);
  assert.equal(items[0].name[0], "ख");
});
