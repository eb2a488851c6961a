import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { changedFields, sameValue, staleFields, wasSchema } from "#rules/changes";

test("blanks are alike, and the order of a list or of keys does not matter", () => {
  assert.ok(sameValue(null, "") && sameValue(undefined, null));
  assert.ok(
    sameValue(
      [
        { a: 1, b: null },
        { a: 2, c: 3 },
      ],
      [{ c: 3, a: 2 }, { a: 1 }],
    ),
  );
});

test("zero, false, an empty list and a number's text are values of their own", () => {
  const values = [null, 0, false, [], {}, "0", "null", ["a,b"], ["a", "b"], ["a", "a", "b"]];
  for (const a of values) for (const b of values) assert.equal(sameValue(a, b), a === b);
});

test("a field is stale once it has changed, unless to what the sender wants", () => {
  const [was, current] = [
    { price: 1, floor: 2, label: "" },
    { price: 5, floor: 2, label: null },
  ];
  assert.deepEqual(staleFields(was, current), ["price"]);
  assert.deepEqual(staleFields(was, current, { price: 5 }), []);
  assert.deepEqual(staleFields({ email: "a@example.com" }, { email: null }, {}), ["email"]);
});

test("laying the changed fields over a record gives the edited one", () => {
  const value = fc.jsonValue({ maxDepth: 2 });
  const record = fc.record({ a: value, b: value });
  const property = fc.property(record, record, (before, after) => {
    assert.ok(sameValue({ ...before, ...changedFields(before, after) }, after));
    assert.deepEqual(changedFields(before, structuredClone(before)), {});
  });
  fc.assert(property, { seed: 11 });
});

test("`was` is refused when it is nested deeper than any record", () => {
  const deep = JSON.parse(`${"[".repeat(20_000)}${"]".repeat(20_000)}`);
  assert.match(wasSchema.safeParse({ deep }).error.issues[0].message, /at most 6 deep/);
});
