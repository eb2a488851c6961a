import assert from "node:assert/strict";
import { test } from "node:test";
import { atIndiaTime, shiftInstant } from "../src/time.js";
import {
  actionProblem,
  agentNextStep,
  allowedActions,
  nextReminder,
} from "../src/visits/actions.js";
import { clashProblem, overlapping } from "../src/visits/clashes.js";
import { formatVisitCode, visitCodeIn } from "../src/visits/code.js";
import { describeStatus, detailsForBuyer } from "../src/visits/wording.js";

const at = (clock, date = "2030-01-09") => atIndiaTime(date, clock);
const justAfter = (instant) => shiftInstant(instant, 1);
const EVE = at("23:59", "2030-01-08");
const MIDNIGHT = at("00:00", "2030-01-10");
const visit = (changes) => ({
  id: "first",
  projectId: "north",
  scheduledAt: at("15:00"),
  status: "confirmed",
  ...changes,
});

test("each role is offered what the table of actions allows", () => {
  const both = ["reschedule", "cancel"];
  const marked = { markedAt: at("15:30") };
  for (const [changes, now, partner, staff] of [
    [{ status: "requested" }, EVE, both, ["confirm", "reject", ...both]],
    [{ status: "requested" }, at("16:00"), [], ["confirm", "reject", ...both, "complete"]],
    [{}, EVE, both, both],
    [{}, at("00:00"), both, [...both, "complete"]],
    [{}, at("14:00"), both, [...both, "complete"]],
    [{}, justAfter(at("14:00")), [], [...both, "complete"]],
    [{}, at("15:00"), [], [...both, "complete"]],
    [{}, justAfter(at("15:00")), [], [...both, "complete", "no-show"]],
    [{}, MIDNIGHT, [], ["cancel", "complete", "no-show"]],
    [{ status: "cancelled" }, at("12:00"), [], []],
    [{ status: "cancelled", lapsed: true }, MIDNIGHT, [], ["complete"]],
    [{ status: "no_show", ...marked }, at("16:00"), [], ["complete", "undo"]],
    [{ status: "completed", ...marked }, at("15:30", "2030-01-10"), [], ["undo"]],
    [{ status: "completed", ...marked }, justAfter(at("15:30", "2030-01-10")), [], []],
  ]) {
    const offered = (role) => allowedActions(visit(changes), { role, now });
    const row = JSON.stringify([changes, now]);
    assert.deepEqual(offered("member"), partner, row);
    assert.deepEqual(offered("owner"), partner, row);
    assert.deepEqual(offered("staff"), staff, row);
  }
});

test("the cut-off says when it was, and what to do", () => {
  const problem = actionProblem("cancel", visit(), { role: "member", now: at("14:30") });
  assert.equal(problem.code, "too_late");
  assert.match(problem.message, /2:00 pm, 1 hour before the visit\. Give the site desk a heads-up/);
  const withPhone = visit({ deskPhone: "+919000000100" });
  assert.match(
    actionProblem("cancel", withPhone, { role: "member", now: at("14:30") }).message,
    /Call the site desk/,
  );
});

test("reminders fall 24 hours and 2 hours before, and never in the past", () => {
  const dayBefore = at("15:00", "2030-01-08");
  assert.equal(nextReminder(visit(), at("09:00", "2030-01-07")), dayBefore);
  assert.equal(nextReminder(visit(), dayBefore), at("13:00"));
  assert.equal(nextReminder(visit(), at("13:00")), null);
});

test("a lead gets a second visit to a project only once the first cannot be moved", () => {
  const wanted = visit({ id: "second", status: "requested", scheduledAt: at("18:00") });
  assert.equal(clashProblem(wanted, [visit()], at("14:00")).visitId, "first");
  assert.equal(clashProblem(wanted, [visit()], justAfter(at("14:00"))), null);
  assert.equal(clashProblem(wanted, [visit({ projectId: "south" })], EVE), null);
  assert.equal(clashProblem(visit(), [visit()], EVE), null);
});

test("a lead is never at two sites in one slot", () => {
  const wanted = visit({ id: "second", projectId: "south" });
  assert.equal(clashProblem(wanted, [visit()], EVE).code, "visit_exists");
  assert.equal(clashProblem(wanted, [visit({ status: "cancelled" })], EVE), null);
});

test("an agent's visits overlap when they start less than an hour apart", () => {
  const counts = ["14:00", "14:30", "15:00", "15:30", "16:00"].map(
    (clock) => overlapping(at(clock), [visit()], EVE).length,
  );
  assert.deepEqual(counts, [0, 1, 1, 1, 0]);
});

test("a status reads rightly after its day has ended", () => {
  assert.equal(describeStatus(visit(), EVE).label, "Confirmed");
  assert.equal(describeStatus(visit(), MIDNIGHT).label, "Outcome due");
  assert.equal(describeStatus(visit({ status: "requested" }), MIDNIGHT).label, "Not confirmed");
});

test("a gate code is found however it is typed", () => {
  for (const typed of [formatVisitCode("K7M43Q"), "k7m 43q", " k7m–43q\u200e"]) {
    assert.equal(visitCodeIn(typed), "K7M43Q");
  }
  assert.equal(visitCodeIn("Suresh"), null);
});

test("the buyer's details leave out what the project lacks", () => {
  assert.equal(
    detailsForBuyer(visit({ projectName: "Lakeview", attendees: 1, code: "K7M43Q" })),
    "Site visit to Lakeview\nWed 9 Jan, 3:00 pm (India time), 1 person\nCode for the gate: K7M-43Q",
  );
});

test("an agent's next step follows the cut-off and the outcome", () => {
  const deskPhone = "+919000000100";
  for (const [changes, now, step] of [
    [{ deskPhone }, at("14:00"), "reschedule"],
    [{ deskPhone }, justAfter(at("14:00")), "call-desk"],
    [{}, justAfter(at("14:00")), null],
    [{ deskPhone }, MIDNIGHT, null],
    [{ status: "cancelled" }, EVE, "book-again"],
    [{ status: "no_show" }, at("16:00"), "book-again"],
    [{ status: "completed", deskPhone }, at("16:00"), null],
  ]) {
    assert.equal(agentNextStep(visit(changes), now), step);
  }
});
