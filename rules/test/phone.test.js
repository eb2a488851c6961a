import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { formatPhone, isIndianMobile, normalisePhone } from "../src/phone.js";

const SEEDED = { seed: 91, numRuns: 2000 };
const mobiles = fc.bigInt({ min: 6_000_000_000n, max: 9_999_999_999n }).map(String);
const PREFIXES = ["", "0", "91", "91 ", "+91", "+91 ", "+91-", "0091 ", "(+91) ", "+91 0"];

test("one number is the same however it is typed", () => {
  for (const typed of [
    ...["98765 43210", "098765-43210", "+91 98765 43210", "919876543210", "0091 9876543210"],
    ...["\u202a+91\u00a098765\u200b 43210\u202c", "(098765) 43210", "98765–43210", "987.654.3210"],
    ...["＋９１ ９８７６５４３２１０", "९८७६५ ४३२१०", "௯௮௭௬௫ ௪௩௨௧௦", "9876543210\n"],
  ]) {
    assert.equal(normalisePhone(typed), "+919876543210", typed);
  }
});

test("every Indian mobile is read with each usual prefix, also one that starts with 91", () => {
  const starting91 = mobiles.map((digits) => `91${digits.slice(2)}`);
  fc.assert(
    fc.property(fc.oneof(mobiles, starting91), fc.constantFrom(...PREFIXES), (digits, prefix) => {
      const phone = normalisePhone(prefix + digits);
      assert.equal(phone, `+91${digits}`);
      assert.ok(isIndianMobile(phone));
      assert.equal(normalisePhone(formatPhone(phone)), phone);
    }),
    SEEDED,
  );
});

test("a number abroad or a landline is a phone, but not an Indian mobile", () => {
  for (const [typed, phone] of [
    ["+971 50 123 4567", "+971501234567"],
    ["001 202 555 0123", "+12025550123"],
    ["020 2612 3456", "+912026123456"],
  ]) {
    assert.equal(normalisePhone(typed), phone);
    assert.equal(isIndianMobile(phone), false);
  }
  assert.equal(formatPhone("+971501234567"), "+971 50 123 4567");
  assert.equal(formatPhone("+919876543210"), "+91 98765 43210");
});

test("a digit too few or too many, words and second numbers are refused", () => {
  for (const typed of ["", "98765 4321", "98765 432101", "call me", "9876543210 / 9876543211"]) {
    assert.equal(normalisePhone(typed), null, typed);
  }
});
