import assert from "node:assert/strict";
import { test } from "node:test";
import { atIndiaTime, shiftDate } from "#rules/time";
import { assertRefused } from "../support/client.js";
import { decide, firmOf, noticesOfType, renew, submit } from "../support/partners.js";
import { worldFor } from "../support/world.js";

const EXPIRY = "2030-06-30";
const LAST_MOMENT = "2030-06-30T23:59:59.999+05:30";
const EXPIRED = "2030-07-01T00:00:00+05:30";

const startFirm = async (t) => {
  const world = await worldFor(t);
  const owner = await world.firm({ reraExpiry: EXPIRY });
  const member = await world.member(owner);
  const act = (action, body) => world.staff.post(`/partners/${owner.partnerId}/${action}`, body);
  return { world, owner, member, act };
};

const reminders = async (owner) =>
  (await noticesOfType(owner, "rera_reminder")).map(({ text }) => /expires (.*?),/.exec(text)[1]);

test("a registration holds through its last day in India, and then stops the firm", async (t) => {
  const { world, owner, member } = await startFirm(t);
  world.travelTo(LAST_MOMENT);
  await member.ok.get("/leads");
  world.travelTo(EXPIRED);
  for (const client of [member, owner]) {
    assertRefused(await client.get("/leads"), 403, "partner_suspended");
  }
  assert.equal((await firmOf(owner)).status, "suspended");
});

test("the owner renews with the token in the refusal, and approval restores everyone", async (t) => {
  const { world, owner, member } = await startFirm(t);
  world.travelTo(EXPIRED);
  const refusalOf = async ({ phone }) =>
    assertRefused(await world.trySignIn(phone), 403, "partner_suspended");
  assert.equal((await refusalOf(member)).renewalToken, undefined);
  const renewing = { ...owner, ...world.client((await refusalOf(owner)).renewalToken) };
  assertRefused(await renewing.get("/projects"), 403);

  const path = `/partners/${owner.partnerId}/submissions`;
  const sameFile = await renewing.post(path, { reraExpiry: "2035-06-30" });
  assert.match(assertRefused(sameFile, 422).fields.reraDocUrl, /Attach the renewed one/);
  assert.ok(assertRefused(await renewing.post(path, { firmName: "New" }), 422).fields.reraExpiry);

  await renew(renewing, "2035-06-30");
  await decide(world.staff, owner, "reject", { reason: "Blurred." });
  assertRefused(await member.get("/leads"), 403, "partner_suspended");
  assert.equal((await renew(renewing, "2035-06-30")).kind, "renewal");
  await decide(world.staff, owner, "approve");
  for (const client of [renewing, member]) await client.ok.get("/leads");
  assert.match((await noticesOfType(member, "submission_approved"))[0].text, /30 Jun 2035/);
});

test("the owner alone is reminded 90, 30, 7 and 1 days before, once each", async (t) => {
  const { world, owner, member } = await startFirm(t);
  for (let days = -92; days <= 1; days += 1) {
    world.travelTo(atIndiaTime(shiftDate(EXPIRY, days), "10:00"));
    await world.runDue();
    if (days === -30) {
      await submit(owner, { email: "new@example.com" });
      await decide(world.staff, owner, "approve");
    }
    if (days === 0) assert.deepEqual(await reminders(member), []);
  }
  assert.deepEqual(await reminders(owner), ["in 90 days", "in 30 days", "in 7 days", "tomorrow"]);
  assert.equal((await noticesOfType(owner, "rera_expired")).length, 1);
});

test("reminders missed while the server was off become one that is true", async (t) => {
  const { world, owner } = await startFirm(t);
  world.travelTo("2030-06-25T10:00:00+05:30");
  assert.deepEqual(await reminders(owner), ["in 5 days"]);
});

test("a renewal approved in time moves the expiry and its reminders", async (t) => {
  const { world, owner, member } = await startFirm(t);
  await renew(owner, "2035-06-30");
  await decide(world.staff, owner, "approve");
  world.travelTo(EXPIRED);
  await member.ok.get("/leads");
  assert.deepEqual(await reminders(owner), []);
  world.travelTo("2035-07-01T00:00:00+05:30");
  assertRefused(await member.get("/leads"), 403, "partner_suspended");
});

test("a renewal that still waits does not hold off the expiry", async (t) => {
  const { world, owner, member } = await startFirm(t);
  await renew(owner, "2035-06-30");
  world.travelTo(EXPIRED);
  assertRefused(await member.get("/leads"), 403, "partner_suspended");
  assert.equal((await decide(world.staff, owner, "approve")).status, "approved");
});

test("a certificate that expired while it waited cannot be approved", async (t) => {
  const world = await worldFor(t);
  const owner = await world.applicant({ reraExpiry: EXPIRY });
  world.travelTo(EXPIRED);
  const path = `/partners/${owner.partnerId}`;
  assertRefused(await world.staff.post(`${path}/approve`), 409, "rera_expired");
  assertRefused(await world.staff.post(`${path}/suspend`, { reason: "No." }), 409, "not_approved");
  assert.equal((await firmOf(owner)).status, "pending");
});

test("suspension by staff shuts everyone out until reinstatement", async (t) => {
  const { world, owner, member, act } = await startFirm(t);
  assertRefused(await act("reinstate"), 409, "not_suspended");
  assertRefused(await act("suspend", {}), 422);
  assert.equal((await act("suspend", { reason: "Misquoted prices." })).body.status, "suspended");
  assertRefused(await act("suspend", { reason: "Again." }), 409, "already_suspended");
  assert.equal(assertRefused(await world.trySignIn(owner.phone), 403).renewalToken, undefined);
  assertRefused(await member.get("/leads"), 403, "partner_suspended");
  assert.equal((await act("reinstate")).body.status, "approved");
  await member.ok.get("/leads");
});

test("a renewal does not lift a suspension, nor reinstating an expiry", async (t) => {
  const { world, owner, act } = await startFirm(t);
  await act("suspend", { reason: "Misquoted prices." });
  world.travelTo(EXPIRED);
  assert.equal((await act("reinstate")).body.status, "suspended");
  assertRefused(await act("reinstate"), 409, "not_suspended");

  await act("suspend", { reason: "Misquoted prices again." });
  await renew(owner, "2035-06-30");
  assert.equal((await decide(world.staff, owner, "approve")).status, "suspended");
  assert.equal((await act("reinstate")).body.status, "approved");
});

test("a new date sent with the old certificate does not lift an expiry that came since", async (t) => {
  const { world, owner, act } = await startFirm(t);
  const { id: submissionId } = await submit(owner, { reraExpiry: "2035-06-30" });
  world.travelTo(EXPIRED);
  assertRefused(await act("approve", { submissionId }), 409, "rera_expired");
  assert.equal((await firmOf(owner)).status, "suspended");
});

test("staff see who suspended and reinstated a firm, and when; the firm does not", async (t) => {
  const { world, owner, act } = await startFirm(t);
  const steps = [["suspend", "Wrong prices"], ["reinstate"], ["suspend", "Wrong again"]];
  const days = ["2030-02-01", "2030-02-02", "2030-02-03"].map((date) => atIndiaTime(date, "10:00"));
  for (const [index, [action, reason]] of steps.entries()) {
    world.travelTo(days[index]);
    await act(action, { reason });
    if (action === "reinstate") assert.equal((await firmOf(owner)).suspensions, undefined);
  }
  const { name } = world.staff;
  const { suspensions } = await world.staff.ok.get(`/partners/${owner.partnerId}`);
  assert.deepEqual(
    suspensions.map((one) => [
      one.reason,
      one.suspendedByName,
      one.suspendedAt,
      one.reinstatedByName,
      one.reinstatedAt,
    ]),
    [
      ["Wrong again", name, days[2], null, null],
      ["Wrong prices", name, days[0], name, days[1]],
    ],
  );
});
