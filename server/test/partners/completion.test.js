import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { assertRefused } from "../support/client.js";
import { decide, firmOf, submit } from "../support/partners.js";
import { startWorld } from "../support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const HELD = { bankAccount: "555500005555", bankCode: "SBIN0000001" };
const ASKED = { bankAccount: "111122223333", bankCode: "HDFC0001234" };

const afterRejectedChange = async () => {
  const owner = await world.firm(HELD);
  const { id } = await submit(owner, ASKED);
  await decide(world.staff, owner, "reject", { reason: "Wrong IFSC." });
  const send = (body) => owner.post(`/partners/${owner.partnerId}/submissions`, body);
  return { owner, id, send };
};

test("an account that is left out comes from the submission that the sender names", async () => {
  const { owner, id } = await afterRejectedChange();
  await submit(owner, { bankCode: "HDFC0004321", after: id, basedOn: id });
  const firm = await decide(world.staff, owner, "approve");
  assert.deepEqual([firm.bankAccount, firm.bankCode], ["••••3333", "HDFC0004321"]);
});

test("half a change of bank details is refused when the other half is in doubt", async () => {
  const { owner, id, send } = await afterRejectedChange();
  assert.ok(assertRefused(await send({ bankCode: "HDFC0004321" }), 422).fields.bankAccount);
  assert.ok(assertRefused(await send({ bankAccount: "111122224444" }), 422).fields.bankCode);
  assert.equal(
    (await submit(owner, { bankCode: "SBIN0000002", after: id })).bankAccount,
    "••••5555",
  );
  assert.equal((await submit(owner, { bankCode: "SBIN0000003" })).bankAccount, "••••5555");
});

test("a sender who has not seen the latest submission is shown it, and replaces nothing", async () => {
  const { owner, id, send } = await afterRejectedChange();
  const newer = await submit(owner, { email: "new@example.com" });
  const { current } = assertRefused(await send({ firmName: "Late", after: id }), 409, "stale");
  assert.deepEqual(
    [current.submission.id, (await firmOf(owner)).submission.id],
    [newer.id, newer.id],
  );
});

test("another firm's submission supplies nothing", async () => {
  const [mine, theirs] = [await afterRejectedChange(), await afterRejectedChange()];
  assert.ok(assertRefused(await mine.send({ basedOn: theirs.id }), 422).fields.basedOn);
});
