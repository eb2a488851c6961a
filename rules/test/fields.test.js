import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  amount,
  anyPhone,
  date,
  email,
  instant,
  listQuery,
  mobile,
  numberBetween,
  optional,
  reference,
  text,
  wholeNumberBetween,
} from "../src/fields.js";

const name = text("a name");
const price = amount("the price");
const floor = wholeNumberBetween("a floor", -10, 200);
const rate = numberBetween("a rate", 0, 100);

const assertRefused = (field, values, message) => {
  for (const value of values) {
    assert.match(field.safeParse(value).error?.issues[0].message ?? "", message, String(value));
  }
};

test("text is trimmed, and keeps the joiners of Indian scripts", () => {
  assert.equal(name.parse("  Asha Rao \n"), "Asha Rao");
  assert.equal(name.parse("श्\u200dरी"), "श्\u200dरी");
  assertRefused(name, ["", "   ", "\u200b\u200e", null, undefined, 5], /^Enter a name\.$/);
  assertRefused(name, ["a".repeat(121)], /at most 120/);
  assertRefused(name, ["a\0b", "a\ud800"], /hidden control character/);
});

test("an optional field tells left out from cleared", () => {
  const values = [undefined, null, "", " \u200b", "₹5"];
  assert.deepEqual(
    values.map((value) => optional(price).parse(value)),
    [undefined, null, null, null, 5],
  );
});

test("an amount is above zero, within the limit and in whole paise", () => {
  assert.equal(price.parse("₹ 2,36,000.50"), 236_000.5);
  assert.equal(price.parse(0.01), 0.01);
  assert.equal(price.parse("10,00,00,00,000"), 1e10);
  assertRefused(price, [0, -1, "0.00"], /above zero/);
  assertRefused(price, [1e10 + 0.01, 1e300], /at most ₹1,000 Cr/);
  assertRefused(price, [0.001, "10.005"], /two decimals/);
  assertRefused(price, ["", "12,50", "85 M", "9".repeat(41), null, NaN, Infinity, [5]], /such as/);
});

test("a number in a range takes its sign and its ends", () => {
  assert.deepEqual(
    ["-10", " -2 ", "200", 0].map((typed) => floor.parse(typed)),
    [-10, -2, 200, 0],
  );
  assert.equal(rate.parse(".5"), 0.5);
  assertRefused(floor, ["-11", "201", "", "--2", "2-"], /from -10 to 200/);
  assertRefused(floor, ["1.5"], /whole number/);
});

test("sign-in takes an Indian mobile, and a lead any phone", () => {
  assert.equal(mobile.parse("098765-43210"), "+919876543210");
  assert.equal(anyPhone.parse("+971 50 123 4567"), "+971501234567");
  assertRefused(mobile, ["+971501234567", "58765 43210", "98765", "9".repeat(61)], /Indian mobile/);
  assertRefused(anyPhone, ["98765", "", null], /country code/);
});

test("an e-mail address is cleaned and lower-cased", () => {
  assert.equal(email.parse(" \u200eAsha.Rao@Example.COM "), "asha.rao@example.com");
  assertRefused(email, ["asha", "asha@", "a b@example.com"], /such as name@example.com/);
});

test("any address that a browser's e-mail field takes is taken", () => {
  const locals = ["shah&sons", "d'souza", "a+b=c/d", "#1!$%*?^`{|}~", ".a..b.", "_"];
  const domains = ["localhost", "x.y", "1.2.3.4", "a.xn--h2brj9c", "उदाहरण.भारत"];
  const addresses = [
    ...locals.map((one) => `${one}@example.com`),
    ...domains.map((one) => `a@${one}`),
  ];
  for (const address of addresses) assert.equal(email.parse(address), address);
  assertRefused(email, ["a@b@c.in", "a@-b.in", "a@b..in", "a,b@c.in", "<a>@c.in"], /such as/);
});

test("an instant needs its offset, and a date must exist", () => {
  assert.equal(instant.parse("2030-01-09T11:00:00+05:30"), "2030-01-09T05:30:00.000Z");
  assertRefused(instant, ["2030-01-09T11:00:00", "2030-02-30T11:00:00Z", 0], /with its offset/);
  assertRefused(instant, ["0030-01-09T11:00:00Z", "9999-01-09T11:00:00Z"], /Check the year/);
  assert.equal(date.parse("2032-02-29"), "2032-02-29");
  assertRefused(date, ["2030-02-29", "2030-13-01", ""], /YYYY-MM-DD/);
});

test("a page holds 20 unless asked, and 200 at most", () => {
  assert.equal(listQuery().parse({}).limit, 20);
  assert.equal(listQuery().parse({ limit: "200" }).limit, 200);
  assertRefused(listQuery(), [{ limit: "0" }, { limit: "201" }], /from 1 to 200/);
});

test("no input makes a field throw, and each accepts its own output unchanged", () => {
  const fields = [name, price, floor, rate, mobile, anyPhone, email, instant, date];
  const nearlyRight = fc
    .array(fc.constantFrom("98765", "43210", "+91", "₹", ",", ".", "-", " ", "\u200b", "a@b.in"))
    .map((parts) => parts.join(""));
  const inputs = fc.oneof(nearlyRight, fc.string({ unit: "binary" }), fc.jsonValue());
  fc.assert(
    fc.property(inputs, (input) => {
      for (const field of [...fields, reference("a lead")]) {
        const { success, data } = field.safeParse(input);
        if (success) assert.deepEqual(field.parse(data), data);
      }
    }),
    { seed: 422, numRuns: 2000 },
  );
});

test("an instant may leave out its seconds or shorten its offset, but not leave that out", () => {
  for (const time of ["11:00+05:30", "11:00:00+0530", "05:30Z", "00:30:00.000-05", "00:30-0500"]) {
    assert.equal(instant.parse(`2030-01-09T${time}`), "2030-01-09T05:30:00.000Z");
  }
  for (const text of ["2030-01-09T11:00", "2030-01-09", "2030-01-09T11:00+5", 5]) {
    assert.match(instant.safeParse(text).error.issues[0].message, /with its offset/);
  }
});
