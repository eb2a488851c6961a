import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY, shiftInstant } from "../src/time.js";
import { checkInQuestion, isOnSite } from "../src/visits/arrivals.js";
import {
  arrivalTimeNow,
  cameFirst,
  claimsIn,
  displacedBy,
  presentClaim,
} from "../src/visits/claims.js";

const day = (days) => shiftInstant("2030-01-07T06:00:00.000Z", days * DAY);
const arrival = (partnerId, days, claimDays = 90) => ({
  kind: "arrival",
  partnerId,
  at: day(days),
  claimDays,
});
const recordOf = (...entries) => entries.map((entry, index) => ({ ...entry, position: index + 1 }));
const firsts = (entries, claimDays = 90) =>
  claimsIn(entries, claimDays).map(({ first }) => first.partnerId);
const holder = (entries, now, claimDays = 90) =>
  presentClaim(claimsIn(entries, claimDays), now)?.first.partnerId;

test("a claim holds for its days from the first arrival, and coming again does not renew it", () => {
  const record = recordOf(arrival("a", 0), arrival("b", 40), arrival("a", 89));
  assert.equal(holder(record, shiftInstant(day(90), -1)), "a");
  assert.equal(holder(record, day(90)), undefined);
  assert.deepEqual(firsts(recordOf(...record, arrival("c", 90))), ["a", "c"]);
});

test("a tie goes to the first entered, an undone arrival is passed over, and a direct one counts", () => {
  const record = recordOf(arrival("b", 0), arrival(null, 0), arrival("a", 0));
  assert.deepEqual(firsts(record), ["b"]);
  assert.deepEqual(firsts(recordOf(...record, { kind: "undo", undoes: 1 })), [null]);
});

test("a visit that is read just as its check-in is undone is told nothing", () => {
  const record = recordOf({ ...arrival("a", 0), visitId: "v" }, { kind: "undo", undoes: 1 });
  assert.equal(cameFirst(record, { id: "v", partnerId: "a" }), null);
});

test("changing the days moves the end of a claim, and never who was first", () => {
  const record = recordOf(arrival("a", 0), arrival("b", 40));
  assert.deepEqual([firsts(record, 30), holder(record, day(41), 30)], [["a"], undefined]);
  const after = recordOf(...record, arrival("c", 42, 30));
  assert.deepEqual([firsts(after, 365), holder(after, day(43), 365)], [["a", "c"], "c"]);
});

test("a late entry displaces only a claim that it takes away or cuts short", () => {
  const record = recordOf(arrival("a", 0));
  const displaced = (late) => displacedBy({ ...late, position: 2 }, record, day(10))?.partnerId;
  assert.deepEqual(
    [arrival("b", -1), arrival("b", 0), arrival("b", -90), arrival("a", -1), arrival("a", -85)].map(
      displaced,
    ),
    ["a", undefined, undefined, undefined, "a"],
  );
});

test("a buyer who is here now displaces nobody, whatever the record and the clock", () => {
  const firm = fc.constantFrom("a", "b", null);
  const [days, span] = [fc.integer({ min: 0, max: 200 }), fc.constantFrom(1, 30, 90)];
  const past = fc.array(fc.tuple(firm, days, span), { maxLength: 8 });
  fc.assert(
    fc.property(past, firm, days, span, (came, partnerId, today, claimDays) => {
      const record = recordOf(...came.map((one) => arrival(...one)));
      const at = arrivalTimeNow(record, day(today));
      const next = { kind: "arrival", partnerId, at, claimDays, position: record.length + 1 };
      assert.equal(displacedBy(next, record, at), undefined);
    }),
    { seed: 90, numRuns: 500 },
  );
});

test("the desk is asked about another site's visit, and about another day's", () => {
  const ask = (days, projectId) =>
    checkInQuestion({ projectId: "here", scheduledAt: day(days) }, { projectId, now: day(0) });
  assert.deepEqual(
    [ask(0, "here"), ask(0, "there"), ask(-3, "here"), ask(1, "here"), ask(0)],
    [null, "which_site", "when", "later_day", null],
  );
});

test("a buyer is on site from arriving until the tour is recorded or the day ends", () => {
  const visit = { status: "completed", arrivedAt: day(0), tourEndedAt: null };
  assert.deepEqual(
    [
      isOnSite(visit, day(0)),
      isOnSite(visit, day(1)),
      isOnSite({ ...visit, tourEndedAt: day(0) }, day(0)),
    ],
    [true, false, false],
  );
});
