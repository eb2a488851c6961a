import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { MIN_USUAL, doubtAboutAmount } from "../src/amount-doubts.js";
import {
  MAX_RUPEES,
  formatRupees,
  formatRupeesShort,
  hasAtMostTwoDecimals,
  parseTypedAmount,
  toPaise,
  toRupees,
} from "../src/money.js";

const SEEDED = { seed: 100, numRuns: 3000 };
const paise = fc.bigInt({ min: 0n, max: BigInt(MAX_RUPEES) * 100n }).map(Number);

test("any amount survives being shown, typed back and stored", () => {
  fc.assert(
    fc.property(paise, (exact) => {
      const typed = parseTypedAmount(formatRupees(toRupees(exact)));
      assert.ok(hasAtMostTwoDecimals(typed));
      assert.equal(toPaise(typed), exact);
    }),
    SEEDED,
  );
});

test("amounts are grouped as India's locale groups them", () => {
  const locale = new Intl.NumberFormat("en-IN", { style: "currency", currency: "INR" });
  fc.assert(
    fc.property(paise, (exact) => {
      assert.equal(formatRupees(toRupees(exact)), locale.format(toRupees(exact)));
    }),
    SEEDED,
  );
  assert.equal(formatRupees(236_000), "₹2,36,000.00");
  assert.equal(formatRupees(-1234.5), "-₹1,234.50");
});

test("a third decimal is always noticed", () => {
  fc.assert(
    fc.property(paise, fc.integer({ min: 1, max: 9 }), (exact, digit) => {
      assert.equal(hasAtMostTwoDecimals(Number(`${exact}${digit}e-3`)), false);
    }),
    SEEDED,
  );
});

test("prices shorten to lakh and crore, and never to 100 L", () => {
  const prices = [999, 99_999.5, 100_000, 8_550_000, 9_999_499, 9_999_500, 12_500_000];
  assert.deepEqual(prices.map(formatRupeesShort), [
    ...["₹999", "₹99,999.50", "₹1 L", "₹85.5 L", "₹99.99 L", "₹1 Cr", "₹1.25 Cr"],
  ]);
  assert.equal(formatRupeesShort(MAX_RUPEES), "₹1,000 Cr");
});

test("an amount is read however people write it", () => {
  for (const typed of [
    ...["8500000", "85,00,000", "8,500,000", "85,00,000.00", "8500000.", "85 00 000"],
    ...["₹85,00,000", " ₹ 85,00,000 ", "Rs. 8500000/-", "rs 85,00,000 /-", "INR 85,00,000"],
    ...["85,00,000 INR", "85,00,000 Rs", "\u200e₹\u00a085,00,000\u200f", "८५,००,०००"],
  ]) {
    assert.equal(parseTypedAmount(typed), 8_500_000, typed);
  }
  assert.equal(parseTypedAmount(".50"), 0.5);
  assert.equal(parseTypedAmount("Rs.50"), 50);
});

test("lakh and crore are understood, to the paisa", () => {
  const meanings = [
    [8_550_000, "85.5 L", "85.5l", "₹85.50 Lakhs", "Rs. 85.5 lac/-", "85 L 50 K", "८५.५ लाख"],
    [
      10_500_000,
      "1.05 Cr",
      "1.05cr.",
      "1.05 Crs",
      "1 crore 5 lakh only",
      "105 L",
      "1.05 करो\u095c",
    ],
    [75_000, "75k", ".75 L", "75 thousand rupees"],
  ];
  for (const [rupees, ...writings] of meanings) {
    for (const typed of writings) assert.equal(parseTypedAmount(typed), rupees, typed);
  }
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e12 }), (exact) => {
      const crores = (exact / 1e9).toFixed(9);
      assert.equal(parseTypedAmount(`${crores} Cr`), exact / 100);
    }),
    SEEDED,
  );
});

test("a small amount, or one far from the unit's price, is asked about", () => {
  assert.deepEqual(doubtAboutAmount("85.5"), {
    rupees: 85.5,
    likely: ["85.5 L"],
    question: "This is only ₹85.50. Is that right?",
  });
  assert.deepEqual(doubtAboutAmount("1.05").likely, ["1.05 L", "1.05 Cr"]);
  const price = 10_000_000;
  assert.deepEqual(doubtAboutAmount("1.05", { price }).likely, ["1.05 Cr"]);
  assert.match(doubtAboutAmount("10.5 L", { price }).question, /^₹10.5 L is 90% below .* ₹1 Cr/);
  assert.match(doubtAboutAmount("10.5 Cr", { price }).question, /10.5 times the unit's price/);
  for (const typed of ["1.05 Cr", "75 L", "", "abc"]) {
    assert.equal(doubtAboutAmount(typed, { price }), null, typed);
  }
  assert.equal(doubtAboutAmount("5,000", { leastUsual: MIN_USUAL.payment }), null);
});

test("an unclear amount is not guessed at", () => {
  for (const typed of [
    ...["", "₹", ".", "12,50", "1,2,3", "85,00,00", "1.000,50", "1.2.3", "12 50", "85 00 00"],
    ...[
      "L",
      "85 M",
      "85,5 L",
      "1 Cr 5",
      "5 L 1 Cr",
      "80-85 L",
      "1e6",
      "0x10",
      "-500",
      "$500",
      "Infinity",
    ],
  ]) {
    assert.ok(Number.isNaN(parseTypedAmount(typed)), typed);
  }
});
