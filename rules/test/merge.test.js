import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { sameValue, staleFields } from "#rules/changes";
import { rebase } from "#rules/merge";

const SEEDED = { seed: 20300107, numRuns: 500 };
const PLAIN = ["budget", "notes"];
const DAYS = ["monday", "tuesday", "friday"];

const FIELDS = {
  budget: fc.constantFrom(null, 0, 1, 2),
  notes: fc.constantFrom(null, "", "a", "b"),
  days: fc.shuffledSubarray(DAYS),
};
const edits = fc.record({
  seen: fc.record(FIELDS),
  changes: fc.record(FIELDS, { requiredKeys: [] }),
  current: fc.record(FIELDS),
});

const holds = (check) =>
  fc.assert(
    fc.property(edits, (edit) => {
      const result = rebase(edit);
      const mine = { ...edit.seen, ...edit.changes };
      check({ ...edit, mine, result, stored: { ...edit.current, ...result.changes } });
    }),
    SEEDED,
  );

test("a field that was changed takes its new value, and any other keeps the colleague's", () =>
  holds(({ seen, mine, current, stored }) => {
    for (const field of PLAIN) {
      const wanted = sameValue(mine[field], seen[field]) ? current : mine;
      assert.ok(sameValue(stored[field], wanted[field]), field);
    }
  }));

test("a conflict is exactly a field that both changed, to different values", () =>
  holds(({ seen, mine, current, result }) => {
    const differs = (field, a, b) => !sameValue(a[field], b[field]);
    const expected = PLAIN.filter(
      (field) =>
        differs(field, seen, mine) &&
        differs(field, seen, current) &&
        differs(field, mine, current),
    ).map((field) => ({ field, mine: mine[field], theirs: current[field] }));
    assert.ok(sameValue(result.conflicts, expected));
  }));

test("in a list, what each person added or removed stands, and nothing is there twice", () =>
  holds(({ seen, mine, current, stored }) => {
    const wanted = DAYS.filter((day) =>
      (mine.days.includes(day) === seen.days.includes(day) ? current : mine).days.includes(day),
    );
    assert.deepEqual(stored.days.toSorted(), wanted.toSorted());
  }));

test("the server accepts what is sent, and once it is stored nothing is left to send", () =>
  holds(({ seen, changes, current, result, stored }) => {
    assert.deepEqual(Object.keys(result.was), Object.keys(result.changes));
    assert.deepEqual(staleFields(result.was, current, result.changes), []);
    assert.deepEqual(rebase({ seen, changes, current: stored }).changes, {});
  }));

const DATES = ["2030-01-12", "2030-01-13", "2030-01-14"];
const anyList = fc
  .tuple(...DATES.map(() => fc.constantFrom(null, 5, 6, 7)))
  .map((capacities) =>
    capacities.flatMap((slotCapacity, index) =>
      slotCapacity ? { date: DATES[index], slotCapacity } : [],
    ),
  );
const on = (list, date) => list.filter((item) => item.date === date);

test("two people's special dates merge date by date, and they are asked where both changed one", () => {
  const merges = (seen, mine, theirs) => {
    const { changes, conflicts } = rebase({
      seen: { list: seen },
      changes: { list: mine },
      current: { list: theirs },
    });
    const [conflict] = conflicts;
    for (const date of DATES) {
      const [was, my, their] = [seen, mine, theirs].map((list) => on(list, date));
      const merged = sameValue(was, my) ? their : my;
      const isContested = !sameValue(was, their) && !sameValue(merged, their);
      assert.deepEqual(on(changes.list ?? theirs, date), merged);
      assert.equal(conflict?.dates.includes(date) ?? false, isContested);
      if (!conflict) continue;
      assert.deepEqual(on(conflict.mine, date), merged);
      assert.deepEqual(on(conflict.theirs, date), isContested ? their : merged);
    }
  };
  fc.assert(fc.property(anyList, anyList, anyList, merges), SEEDED);
});
