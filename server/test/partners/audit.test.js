// What is kept with a submission: the firm's supporting files, and what its reviewer checked.
import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { assertRefused } from "../support/client.js";
import { uploadImage, uploadPdf } from "../support/files.js";
import { decide, firmOf, submit } from "../support/partners.js";
import { startWorld, worldFor } from "../support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

const historyFor = async (client, { partnerId }) =>
  (await client.ok.get(`/partners/${partnerId}/submissions`)).items;

test("an approval keeps what was checked, its warnings, a note and a file, for staff alone", async () => {
  const { staff } = world;
  const twin = await world.firm({ firmName: "Twin Realty", bankAccount: "777700007777" });
  const owner = await world.applicant({ bankAccount: twin.sent.bankAccount });
  const attachmentUrl = await uploadImage(staff);
  const review = { checked: ["register", "bank"], note: "Rang the branch.", attachmentUrl };
  await decide(staff, owner, "approve", review);

  const [{ approval }] = await historyFor(staff, owner);
  const { warnings, ...entered } = approval;
  assert.deepEqual(entered, review);
  assert.ok(warnings.includes("Account number is also used by Twin Realty"));

  const ownersView = [
    await historyFor(owner, owner),
    await firmOf(owner),
    await owner.ok.get("/notices"),
  ];
  assert.doesNotMatch(JSON.stringify(ownersView), /Rang the branch|Twin|"approval"/);
  assertRefused(await owner.get(attachmentUrl), 404);
  assert.equal((await staff.get(attachmentUrl)).status, 200);
});

test("approving with nothing ticked records that", async () => {
  const owner = await world.applicant();
  await world.staff.ok.post(`/partners/${owner.partnerId}/approve`);
  const [{ approval }] = await historyFor(world.staff, owner);
  assert.deepEqual([approval.checked, approval.note], [[], null]);
});

test("up to four named files go with a submission until it is approved", async () => {
  const owner = await world.signIn();
  const cheque = { name: "Cancelled cheque", url: await uploadImage(owner) };
  const application = await world.application(owner);
  const wrong = [
    Array(5).fill(cheque),
    [{ ...cheque, name: " " }],
    [{ ...cheque, url: await uploadPdf(await world.signIn()) }],
  ];
  for (const supportingFiles of wrong) {
    const reply = await owner.post("/partners", { ...application, supportingFiles });
    assert.match(Object.keys(assertRefused(reply, 422).fields)[0], /^supportingFiles/);
  }

  const { id } = await owner.ok.post("/partners", { ...application, supportingFiles: [cheque] });
  const firm = { ...owner, partnerId: id };
  assert.deepEqual((await submit(firm, { firmName: "Renamed" })).supportingFiles, [cheque]);
  await decide(world.staff, firm, "approve");
  assert.deepEqual((await submit(firm, { firmName: "Again" })).supportingFiles, []);
  assert.deepEqual((await historyFor(world.staff, firm))[1].supportingFiles, [cheque]);

  const readers = [world.staff, await world.member(firm), await world.firm()];
  const replies = await Promise.all(readers.map((client) => client.get(cheque.url)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 404, 404],
  );
});

test("each waiting firm names the next in the queue, and the last the first", async (t) => {
  const { staff, applicant } = await worldFor(t);
  const nextAfter = async ({ partnerId }) =>
    (await staff.ok.get(`/partners/${partnerId}`)).nextPartnerId;
  const first = await applicant();
  assert.equal(await nextAfter(first), null);
  const [second, third] = [await applicant(), await applicant()];
  assert.deepEqual(
    [await nextAfter(second), await nextAfter(third)],
    [third.partnerId, first.partnerId],
  );
});
