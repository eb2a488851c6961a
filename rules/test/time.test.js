import assert from "node:assert/strict";
import { before, describe, test } from "node:test";
import fc from "fast-check";
import {
  atIndiaTime,
  daysBetween,
  endOfIndiaDay,
  formatDate,
  formatFullDay,
  formatMoment,
  formatNearDay,
  formatTime,
  indiaClock,
  indiaDate,
  shiftDate,
  startOfIndiaDay,
  weekdayOf,
} from "../src/time.js";

const SEEDED = { seed: 330, numRuns: 500 };
const instants = fc
  .date({ min: new Date("1990"), max: new Date("2150"), noInvalidDate: true })
  .map((moment) => moment.toISOString());
const inKolkata = (locale, options) =>
  new Intl.DateTimeFormat(locale, { timeZone: "Asia/Kolkata", ...options });

for (const zone of ["UTC", "Asia/Kolkata", "America/Los_Angeles", "Pacific/Kiritimati"]) {
  describe(`on a device in ${zone}`, () => {
    before(() => {
      process.env.TZ = zone;
    });

    test("the date, clock and weekday agree with the zone database", () => {
      const stamp = inKolkata("sv-SE", { dateStyle: "short", timeStyle: "short" });
      const weekday = inKolkata("en", { weekday: "long" });
      fc.assert(
        fc.property(instants, (instant) => {
          const [date, moment] = [indiaDate(instant), new Date(instant)];
          assert.equal(`${date} ${indiaClock(instant)}`, stamp.format(moment));
          assert.equal(weekdayOf(date), weekday.format(moment).toLowerCase());
          assert.equal(atIndiaTime(date, indiaClock(instant)).slice(0, 16), instant.slice(0, 16));
          assert.ok(startOfIndiaDay(date) <= instant && instant < endOfIndiaDay(date));
        }),
        SEEDED,
      );
    });

    test("days are counted across months, leap days and others' clock changes", () => {
      assert.equal(shiftDate("2032-02-28", 1), "2032-02-29");
      assert.equal(shiftDate("2030-01-01", -1), "2029-12-31");
      assert.equal(daysBetween("2030-03-09", "2030-03-11"), 2);
    });

    test("times are worded as they are in India", () => {
      assert.equal(formatMoment("2027-01-09T05:30:00.000Z"), "Sat 9 Jan, 11:00 am");
      assert.equal(formatMoment("2029-12-31T18:30:00.000Z"), "Tue 1 Jan, 12:00 am");
      assert.equal(formatTime("2030-03-10T06:30:00.000Z"), "12:00 pm");
      assert.equal(formatDate("2029-12-31"), "31 Dec 2029");
    });

    test("today turns at midnight in India", () => {
      assert.equal(formatNearDay("2030-01-08", "2030-01-07T18:29:59.999Z"), "Tomorrow");
      assert.equal(formatNearDay("2030-01-08", "2030-01-07T18:30:00.000Z"), "Today");
      assert.equal(formatNearDay("2030-01-07", "2030-01-07T18:30:00.000Z"), "Yesterday");
      assert.equal(formatNearDay("2030-01-10", "2030-01-07T18:30:00.000Z"), "Thu 10 Jan");
    });

    test("a day in full is named when near, and has its year when in another", () => {
      const days = ["2029-12-30", "2029-12-31", "2030-01-01", "2030-01-03"];
      assert.deepEqual(
        days.map((date) => formatFullDay(date, "2029-12-31T18:30:00.000Z")),
        ["Sun 30 Dec 2029", "Yesterday, Mon 31 Dec", "Today, Tue 1 Jan", "Thu 3 Jan"],
      );
    });
  });
}
