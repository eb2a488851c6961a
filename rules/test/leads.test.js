import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  LEAD_STATUSES,
  describeLeadEvent,
  leadSchema,
  leadStatusSchema,
  nextLeadStatuses,
  statusChangeProblem,
} from "#rules/leads";
import { releaseProblem } from "#rules/members";
import { distinctPhones } from "#rules/phone";

const SEEDED = { seed: 11 };

test("each status offers those after it and lost, but never booked", () => {
  assert.deepEqual(
    Object.fromEntries(LEAD_STATUSES.map((from) => [from, nextLeadStatuses(from)])),
    {
      new: ["contacted", "visit_scheduled", "visited", "negotiation", "lost"],
      contacted: ["visit_scheduled", "visited", "negotiation", "lost"],
      visit_scheduled: ["visited", "negotiation", "lost"],
      visited: ["negotiation", "lost"],
      negotiation: ["lost"],
      booked: [],
      lost: [],
    },
  );
});

test("a refused change of status names its cause", () => {
  assert.equal(statusChangeProblem("visited", "visited").code, "not_forward");
  assert.equal(statusChangeProblem("new", "booked").code, "needs_booking");
  assert.match(statusChangeProblem("lost", "visited").message, /Reopen/);
  assert.match(statusChangeProblem("booked", "lost").message, /already booked/);
});

test("losing a lead needs a reason that is more than spaces and invisible marks", () => {
  for (const lostReason of [undefined, null, "", " \u200b "]) {
    const { error } = leadStatusSchema.safeParse({ status: "lost", lostReason });
    assert.deepEqual(error.issues[0].path, ["lostReason"]);
  }
});

test("a lead as people type it parses like a clean one, and parses again unchanged", () => {
  const spellings = (digits) => [
    `${digits.slice(0, 5)} ${digits.slice(5)}`,
    `0${digits.slice(0, 5)}-${digits.slice(5)}`,
    `(+91) ${digits}`,
    `0091 ${digits}`,
    `\u202a+91 ${digits}\u202c`,
  ];
  const mobiles = fc.integer({ min: 6_000_000_000, max: 9_999_999_999 }).map(String);
  const budgets = fc.integer({ min: 1, max: 2_000_000_000 });
  fc.assert(
    fc.property(mobiles, budgets, (digits, budget) => {
      for (const phone of spellings(digits)) {
        const typed = {
          name: " Asha ",
          phone,
          email: "",
          budget: `₹${budget.toLocaleString("en-IN")}`,
        };
        const lead = leadSchema.parse(typed);
        assert.deepEqual(lead, { name: "Asha", phone: `+91${digits}`, email: null, budget });
        assert.deepEqual(leadSchema.parse(lead), lead);
      }
      assert.equal(distinctPhones(spellings(digits)).length, 1);
    }),
    SEEDED,
  );
});

test("a lead may live abroad, and a missed digit is refused", () => {
  assert.equal(leadSchema.parse({ name: "A", phone: "+971 50 123 4567" }).phone, "+971501234567");
  assert.equal(leadSchema.safeParse({ name: "A", phone: "98765 4321" }).success, false);
});

test("a contact's blank numbers are dropped, and a short code stays to be corrected", () => {
  assert.deepEqual(distinctPhones([" ", "121", "9876543210"]), ["121", "+91 98765 43210"]);
});

test("the timeline tells an addition, a move and a reassignment apart", () => {
  const titleOf = (fromStatus, status, note) =>
    describeLeadEvent({ fromStatus, status, note }).title;
  assert.equal(titleOf(null, "new", null), "Lead added");
  assert.equal(titleOf("visited", "new", "Undone"), "New");
  assert.equal(titleOf("new", "new", "Reassigned"), "Reassigned");
});

test("an owner's number is released only from a firm that staff rejected or suspended", () => {
  const owner = { role: "owner", name: "Asha" };
  assert.equal(releaseProblem({ role: "member" }, { status: "approved" }), null);
  assert.equal(releaseProblem(owner, { status: "rejected" }), null);
  assert.equal(releaseProblem(owner, { status: "suspended", suspensionReason: "Closed" }), null);
  assert.match(releaseProblem(owner, { status: "pending" }).message, /Reject its application/);
  assert.match(releaseProblem(owner, { status: "approved" }).message, /Suspend the firm/);
  // A firm whose registration has only expired returns to work when its owner renews it.
  assert.equal(releaseProblem(owner, { status: "suspended" }).code, "owns_firm");
});
