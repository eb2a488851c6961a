import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import * as limits from "#rules/sign-in-limits";
import { DAY, HOUR, MINUTE, SECOND, millisecondsBetween, shiftInstant } from "#rules/time";

const START = "2030-01-07T03:30:00.000Z";
const address = (serial) => ({ id: `address ${serial}`, isKnown: false });

const steps = (addresses) =>
  fc.array(
    fc.record({
      source: fc.integer({ min: 1, max: addresses }).map(address),
      guesses: fc.nat(7),
      after: fc.constantFrom(0, 30 * SECOND, 30 * SECOND, 4 * MINUTE, HOUR),
    }),
    { minLength: 40, maxLength: 120 },
  );

const ask = (number, source, now) =>
  limits.withSending(limits.withCodeFor(number, source, now, now), { ...source, at: now });

const mayAsk = (number, source, now) =>
  limits.waitToAsk(number, source, now) + limits.waitToGuess(number, source, now) === 0;

const mayGuess = (number, source, now) =>
  limits.waitToGuess(number, source, now) === 0 && limits.seedOpenTo(number, source, now) !== null;

/** Strangers ask and guess all that they are let to. Gives each state, and the guesses so far. */
function* pester(planned, start = limits.NEW_NUMBER) {
  let [number, now] = [start, START];
  const guessedAt = [];
  for (const { source, guesses, after } of planned) {
    now = shiftInstant(now, after);
    if (mayAsk(number, source, now)) number = ask(number, source, now);
    for (let tried = 0; tried < guesses && mayGuess(number, source, now); tried += 1) {
      number = limits.withWrongGuess(number, source, now);
      guessedAt.push(now);
    }
    yield { number, now, guessedAt };
  }
}

const holds = (addresses, check) =>
  fc.assert(fc.property(steps(addresses), check), { seed: 8, numRuns: 30 });

test("any number of strangers get 50 guesses in a day, and leave a known device its own", () => {
  let most = 0;
  holds(30, (planned) => {
    for (const { number, now, guessedAt } of pester(planned)) {
      most = Math.max(most, guessedAt.filter((at) => millisecondsBetween(at, now) < DAY).length);
      assert.ok(mayAsk(number, { id: "device", isKnown: true }, now));
    }
  });
  assert.equal(most, 50);
});

test("four addresses can neither keep a fifth from asking, nor end its code", () => {
  const owner = address(5);
  holds(4, (planned) => {
    for (const { number, now } of pester(planned, ask(limits.NEW_NUMBER, owner, START))) {
      if (millisecondsBetween(START, now) >= 5 * MINUTE) assert.ok(mayAsk(number, owner, now));
      else assert.ok(mayGuess(number, owner, now) && number.code.seed === START);
    }
  });
});

test("guesses count in whatever order they are saved, but not from a clock that was far ahead", () => {
  let number = ask(limits.NEW_NUMBER, address(0), START);
  for (let serial = 50; serial > 0; serial -= 1) {
    number = limits.withWrongGuess(number, address(serial), shiftInstant(START, serial));
  }
  assert.ok(limits.waitToGuess(number, address(0), START) > 0);
  assert.equal(limits.waitToGuess(number, address(0), shiftInstant(START, -29 * DAY)), 0);
});
