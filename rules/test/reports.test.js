import assert from "node:assert/strict";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import fc from "fast-check";
import { phoneCell, textCell, timeCell } from "../src/csv-cells.js";
import { normalisePhone } from "../src/phone.js";
import { NO_FIGURES, barsOverTime, usualPeriods } from "../src/reports.js";
import { indiaClock, indiaDate } from "../src/time.js";

test("what a spreadsheet would run or change is guarded, and ordinary text is not", () => {
  const changed = ["001", "1-2", "3/4", "2E34", "Mar 5", "5-Sept", "10:30 am", "50%", "(7)", "००१"];
  const run = ["=1+1", "+91", "-A1", "@SUM(A1)", " =1", "＝1", "TRUE", "123456789012"];
  for (const text of [...changed, ...run]) assert.equal(textCell(text), `'${text}`);
  for (const text of ["1204", "A-101", "Market 5", "May", "रमेश", "INV/001", "2 BHK"]) {
    assert.equal(textCell(text), text);
  }
});

test("any text comes back whole as one cell, which starts no formula", () => {
  const unit = fc.constantFrom(..."=+-@\t\r\n ,;\"'01eaक");
  fc.assert(
    fc.property(fc.string({ unit, minLength: 1 }), (text) => {
      const [[cell, next], ...more] = parse(`${textCell(text)},next\r\n`);
      assert.deepEqual([next, more], ["next", []]);
      assert.ok([text, `'${text}`].includes(cell));
      assert.doesNotMatch(cell, /^\s*[=+\-@]|^[\t\r]/);
    }),
    { seed: 16, numRuns: 3000 },
  );
});

test("an exported phone reads back as the same number, and a time is India's", () => {
  for (const phone of ["+919876543210", "+912012345678", "+971501234567", "+14155552671"]) {
    assert.equal(normalisePhone(phoneCell(phone)), phone);
  }
  assert.equal(timeCell("2030-01-08T18:40:00.000Z"), "2030-01-09 00:10");
  const moments = fc.date({ min: new Date("2000"), max: new Date("2100"), noInvalidDate: true });
  fc.assert(
    fc.property(
      moments,
      (at) => timeCell(at.toISOString()) === `${indiaDate(at)} ${indiaClock(at)}`,
    ),
    { seed: 16, numRuns: 1000 },
  );
});

test("the usual periods turn with India's months and its financial year", () => {
  assert.deepEqual(usualPeriods("2030-03-31T18:30:00.000Z").map(Object.values), [
    ["This month", "2030-04-01", "2030-04-30"],
    ["Last month", "2030-03-01", "2030-03-31"],
    ["Last 7 days", "2030-03-26", "2030-04-01"],
    ["This financial year", "2030-04-01", "2030-04-30"],
    ["Last financial year", "2029-04-01", "2030-03-31"],
  ]);
});

test("a chart over time has a bar for every day, week or month, and loses no visit", () => {
  const rows = ["2030-01-06", "2030-01-07", "2030-01-13"].map((name) => ({
    ...NO_FIGURES,
    name,
    visits: 2,
  }));
  const drawn = (to) => {
    const { unit, bars } = barsOverTime(rows, { from: "2030-01-06", to });
    return [unit, ...bars.map(({ visits }) => visits)].join(" ");
  };
  assert.equal(drawn("2030-01-13"), "day 2 2 0 0 0 0 0 2");
  assert.equal(drawn("2030-02-10"), "week, from Monday 2 4 0 0 0 0");
  assert.equal(drawn("2030-06-30"), "month 6 0 0 0 0 0");
  assert.equal(drawn("2032-06-30"), "year 6 0 0");
});
