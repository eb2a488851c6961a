// Taking back or refusing some of a submission, and what its owner is told.
import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { assertRefused, countStatuses } from "../support/client.js";
import { decide, firmOf, noticesOfType, renew, submit } from "../support/partners.js";
import { startWorld, worldFor } from "../support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const HELD = { reraExpiry: "2031-06-30", bankAccount: "555500005555", bankCode: "SBIN0000001" };
const NEW_BANK = { bankAccount: "111122223333", bankCode: "HDFC0001234" };

const withRenewalAndBankChange = async () => {
  const owner = await world.firm(HELD);
  await renew(owner, "2036-06-30");
  return { owner, id: (await submit(owner, NEW_BANK)).id };
};
const held = ({ reraExpiry, bankAccount, bankCode }) => [reraExpiry, bankAccount, bankCode];
const historyOf = async (owner) =>
  (await owner.ok.get(`/partners/${owner.partnerId}/submissions`)).items.map(
    ({ kind, status, changedFields }) => `${kind} ${status} ${changedFields}`,
  );

test("staff approve the renewal and refuse the bank change, and the owner hears both", async () => {
  const { owner, id } = await withRenewalAndBankChange();
  const refusal = { refusedParts: ["bank"], reason: "Not the firm's account." };
  const firm = await decide(world.staff, owner, "approve", refusal);
  assert.deepEqual(held(firm), ["2036-06-30", "••••5555", "SBIN0000001"]);
  assert.deepEqual((await historyOf(owner)).slice(0, 3), [
    "change rejected bankAccount,bankCode",
    "renewal approved reraExpiry,reraDocUrl",
    "renewal split reraExpiry,reraDocUrl,bankAccount,bankCode",
  ]);
  assert.match((await noticesOfType(owner, "submission_approved")).at(-1).text, /30 Jun 2036/);
  assert.match((await noticesOfType(owner, "submission_rejected"))[0].text, /change of.*account/);

  const late = await world.staff.post(`/partners/${firm.id}/approve`, { submissionId: id });
  assert.match(assertRefused(late, 409, "already_decided").message, /Test Staff has already/);
  await submit(owner, { basedOn: (await firmOf(owner)).submission.id });
  const mended = await decide(world.staff, owner, "approve");
  assert.deepEqual(held(mended), ["2036-06-30", "••••3333", "HDFC0001234"]);
});

test("refusing the renewal alone leaves the old expiry", async () => {
  const { owner } = await withRenewalAndBankChange();
  const refusal = { refusedParts: ["rera"], reason: "Blurred." };
  const firm = await decide(world.staff, owner, "approve", refusal);
  assert.deepEqual(held(firm), ["2031-06-30", "••••3333", "HDFC0001234"]);
  assert.equal((await historyOf(owner))[0], "renewal rejected reraExpiry,reraDocUrl");
});

test("a part is refused only with a reason, if it changed, and if another is left", async () => {
  const { owner, id } = await withRenewalAndBankChange();
  const applicant = await world.applicant();
  const fieldsRefused = async ({ partnerId }, body) => {
    const reply = await world.staff.post(`/partners/${partnerId}/approve`, body);
    return Object.keys(assertRefused(reply, 422).fields);
  };
  const refusing = (...refusedParts) => ({ submissionId: id, refusedParts, reason: "No." });
  assert.deepEqual(await fieldsRefused(owner, { ...refusing("bank"), reason: " " }), ["reason"]);
  assert.deepEqual(await fieldsRefused(owner, refusing("firm")), ["refusedParts"]);
  assert.deepEqual(await fieldsRefused(owner, refusing("rera", "bank")), ["refusedParts"]);
  assert.deepEqual(await fieldsRefused(applicant, { ...refusing("bank"), submissionId: null }), [
    "refusedParts",
  ]);
  assert.equal((await firmOf(owner)).submission.status, "pending");
});

test("an owner withdraws one part, and then the rest", async () => {
  const { owner, id } = await withRenewalAndBankChange();
  const { submission } = await owner.ok.post(`/submissions/${id}/withdraw`, { parts: ["bank"] });
  assert.deepEqual(held(submission), ["2036-06-30", "••••5555", "SBIN0000001"]);
  assertRefused(await owner.post(`/submissions/${id}/withdraw`), 409, "already_decided");

  const firm = await owner.ok.post(`/submissions/${submission.id}/withdraw`);
  assert.deepEqual([firm.status, firm.reraExpiry], ["approved", HELD.reraExpiry]);
  const late = await world.staff.post(`/partners/${firm.id}/approve`, {
    submissionId: submission.id,
  });
  assert.match(assertRefused(late, 409, "already_decided").message, /already withdrawn/);
  const { items } = await world.staff.ok.get("/submissions?limit=200");
  assert.ok(items.every(({ partnerId }) => partnerId !== firm.id));
});

test("of a withdrawal and an approval at once, one counts", async () => {
  const { owner, id } = await withRenewalAndBankChange();
  const replies = await Promise.all([
    owner.post(`/submissions/${id}/withdraw`),
    world.staff.post(`/partners/${owner.partnerId}/approve`, { submissionId: id }),
  ]);
  assert.deepEqual(countStatuses(replies), { 200: 1, 409: 1 });
});

test("an applicant who withdraws can apply again", async () => {
  const owner = await world.applicant();
  const { id } = (await firmOf(owner)).submission;
  assert.equal((await owner.ok.post(`/submissions/${id}/withdraw`)).status, "rejected");
  await submit(owner, {});
  assert.equal((await decide(world.staff, owner, "approve")).status, "approved");
});

test("a rejection is dismissed for every device, and stays in the history", async () => {
  const { owner, id } = await withRenewalAndBankChange();
  assertRefused(await owner.post(`/submissions/${id}/dismiss`), 409, "not_rejected");
  await decide(world.staff, owner, "reject", { reason: "Blurred." });
  await owner.ok.post(`/submissions/${id}/dismiss`);
  const { submission } = await firmOf(owner);
  assert.deepEqual([submission.reason, Boolean(submission.dismissedAt)], ["Blurred.", true]);
});

test("an owner is told once when the registration runs out while it waits, and only then", async (t) => {
  const { applicant, travelTo } = await worldFor(t);
  const waiting = await applicant({ reraExpiry: "2030-01-20" });
  const mended = await applicant({ reraExpiry: "2030-01-20" });
  await renew(mended, "2035-01-20");
  const told = async (owner) => (await noticesOfType(owner, "submission_expired")).length;
  travelTo("2030-01-19T23:59:00+05:30");
  assert.equal(await told(waiting), 0);
  travelTo("2030-01-20T00:00:00+05:30");
  assert.deepEqual([await told(waiting), await told(mended)], [1, 0]);
});

test("a suspended firm's owner is given the reason, and its members are not", async () => {
  const owner = await world.firm();
  const member = await world.member(owner);
  await world.staff.ok.post(`/partners/${owner.partnerId}/suspend`, { reason: "Misquoted prices" });
  for (const reply of [await owner.get("/me"), await world.trySignIn(owner.phone)]) {
    assert.match(assertRefused(reply, 403, "partner_suspended").message, /Misquoted prices/);
  }
  assert.doesNotMatch(assertRefused(await member.get("/me"), 403).message, /Misquoted/);
});
