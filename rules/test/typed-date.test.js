import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { typedDate } from "#rules/fields";
import { formatDate, shiftDate } from "#rules/time";
import { datesIn, parseTypedDate } from "#rules/typed-date";

const SEEDED = { seed: 20300107, numRuns: 300 };
const anyDate = fc.nat(36_000).map((days) => shiftDate("2000-01-01", days));
const PRINTED = [
  "dd/MM/yyyy",
  "d-M-yyyy",
  "dd.MM.yy",
  "d MMM yyyy",
  "dd-MMM-yy",
  "do MMMM, yyyy",
  "do 'day of' MMMM yyyy",
  "MMMM d, yyyy",
  "yyyy-MM-dd",
];

test("a date reads back however it is written", () => {
  const written = fc.constantFrom(...PRINTED, "ddMMyyyy", "ddMMMyyyy", " dd / MM / yyyy ", "d M y");
  fc.assert(
    fc.property(anyDate, written, (date, pattern) =>
      assert.deepEqual(parseTypedDate(formatDate(date, pattern)), { date }),
    ),
    SEEDED,
  );
});

test("the day comes first, in any digits and with any dash", () => {
  for (const typed of ["03/09/2029", "3 sept. 2029", "०३/०९/२०२९", "\u200e03–09–2029"]) {
    assert.deepEqual(parseTypedDate(typed), { date: "2029-09-03" }, typed);
  }
});

test("what is not a date is refused with the cause", () => {
  const causes = {
    "12/31/2029": /day before the month/,
    "29/02/2029": /no such date/,
    "00/01/2029": /no such date/,
    "31 Decor 2029": /no such date/,
    "31/12": /day, month and year/,
    "Dec 2029": /day, month and year/,
    "31/12/202": /day, month and year/,
    "31/12/0029": /Check the year/,
    " ": /Enter the expiry date/,
  };
  for (const [typed, cause] of Object.entries(causes)) {
    const { error } = typedDate("the expiry date").safeParse(typed);
    assert.match(error?.issues[0].message ?? "accepted", cause, typed);
  }
});

test("both ends of a period are found in a sentence", () => {
  const joined = fc.constantFrom(" to ", " - ", " and ending with\n");
  fc.assert(
    fc.property(
      anyDate,
      anyDate,
      fc.constantFrom(...PRINTED),
      joined,
      (from, to, pattern, join) => {
        const found = datesIn(
          `From ${formatDate(from, pattern)}${join}${formatDate(to, pattern)}.`,
        );
        assert.ok(found.includes(from) && found.includes(to), found.join());
      },
    ),
    SEEDED,
  );
});

test("the digits of a registration number are not a date", () => {
  assert.deepEqual(datesIn("PRM/KA/RERA/1251/309/AG/240101/001234, RC/12/10/2024/7, 31122029"), []);
});
