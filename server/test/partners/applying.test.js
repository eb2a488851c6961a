import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { assertRefused, countStatuses } from "../support/client.js";
import { uploadImage, uploadPdf } from "../support/files.js";
import { decide, firmOf, noticesOfType, submit } from "../support/partners.js";
import { startWorld, worldFor } from "../support/world.js";

let world;
before(async () => (world = await startWorld()));
after(() => world.close());

test("an expiry of today or earlier is refused, and tomorrow's makes a pending firm", async () => {
  const owner = await world.signIn();
  const application = await world.application(owner);
  for (const reraExpiry of ["2029-12-31", "2030-01-07"]) {
    const reply = await owner.post("/partners", { ...application, reraExpiry });
    assert.match(assertRefused(reply, 422).fields.reraExpiry, /must be in the future/);
  }
  assert.equal(await firmOf(owner), null);
  const reply = await owner.post("/partners", { ...application, reraExpiry: "2030-01-08" });
  assert.deepEqual([reply.status, reply.body.status], [201, "pending"]);
  assertRefused(await owner.get("/leads"), 403, "not_approved");
});

test("approval tells the owner once, and opens the app to the same token", async () => {
  const owner = await world.applicant({ firmName: "Harbour Homes" });
  const heard = (await noticesOfType(world.staff, "submission_received")).at(-1);
  assert.deepEqual([heard.targetType, heard.targetId], ["partner", owner.partnerId]);

  await world.staff.ok.post(`/partners/${owner.partnerId}/approve`);
  const { items } = await owner.ok.get("/notices");
  assert.equal(items.length, 1);
  assert.match(items[0].text, /^Harbour Homes is approved/);
  assert.deepEqual((await owner.ok.get("/leads")).items, []);
});

test("every missing field is named", async () => {
  const { fields } = assertRefused(await (await world.signIn()).post("/partners", {}), 422);
  assert.equal(
    Object.keys(fields).join(" "),
    "firmName contactName email reraNumber reraExpiry reraDocUrl taxId bankAccount bankCode",
  );
});

test("loosely typed values are stored clean", async () => {
  const owner = await world.applicant({
    email: " Owner@Example.COM ",
    reraNumber: " \u200fup–rera/agt12345 ",
    taxId: "27 abcfe 1234 f1zw",
    bankAccount: "0001 1122 2333",
    bankCode: "hdfc 0001234",
  });
  const firm = await world.staff.ok.get(`/partners/${owner.partnerId}`);
  assert.deepEqual(
    [firm.email, firm.reraNumber, firm.taxId, firm.bankAccount, firm.bankCode],
    ["owner@example.com", "UP-RERA/AGT12345", "27ABCFE1234F1ZW", "000111222333", "HDFC0001234"],
  );
});

test("a long RERA number needs the extended rule", async (t) => {
  const reraNumber = "AG/GJ/AHMEDABAD/AHMEDABAD CITY/AUDA/AA01234/010129R1";
  const owner = await world.signIn();
  const reply = await owner.post("/partners", await world.application(owner, { reraNumber }));
  assert.match(assertRefused(reply, 422).fields.reraNumber, /at most 30/);

  const extended = await worldFor(t, { environment: { RERA_NUMBER_RULE: "extended" } });
  assert.equal((await firmOf(await extended.applicant({ reraNumber }))).reraNumber, reraNumber);
});

test("the certificate must be the sender's own upload, and the photo a picture", async () => {
  const [owner, other] = [await world.signIn(), await world.signIn()];
  const application = await world.application(owner);
  const wrong = { reraDocUrl: await uploadPdf(other), photoUrl: await uploadPdf(owner) };
  for (const [field, url] of Object.entries(wrong)) {
    const reply = await owner.post("/partners", { ...application, [field]: url });
    assert.deepEqual(Object.keys(assertRefused(reply, 422).fields), [field]);
  }
  assert.equal(await firmOf(owner), null);

  const photoUrl = await uploadImage(owner);
  await owner.ok.post("/partners", { ...application, photoUrl });
  const { member } = await owner.ok.get("/me");
  assert.deepEqual([member.name, member.photoUrl], [application.contactName, photoUrl]);
});

test("five applications at once make one firm", async () => {
  const owner = await world.signIn();
  const application = await world.application(owner);
  const replies = await Promise.all(
    [1, 2, 3, 4, 5].map(() => owner.post("/partners", application)),
  );
  assert.deepEqual(countStatuses(replies), { 201: 1, 409: 4 });
});

test("a rejected firm sees why, sends only what it fixed, and keeps its history", async () => {
  const owner = await world.applicant();
  const path = `/partners/${owner.partnerId}`;
  assertRefused(await world.staff.post(`${path}/reject`, { reason: " " }), 422);
  await world.staff.ok.post(`${path}/reject`, { reason: "Wrong number." });
  const rejected = await firmOf(owner);
  assert.deepEqual([rejected.status, rejected.rejectionReason], ["rejected", "Wrong number."]);
  assert.match((await noticesOfType(owner, "submission_rejected"))[0].text, /Wrong number\.$/);

  await submit(owner, { reraNumber: "A51899999999" });
  const again = await firmOf(owner);
  assert.deepEqual(
    [again.status, again.rejectionReason, again.reraNumber, again.taxId],
    ["pending", null, "A51899999999", owner.sent.taxId],
  );

  await decide(world.staff, owner, "approve");
  const { items } = await owner.ok.get(`${path}/submissions`);
  assert.deepEqual(
    items.map((one) => [one.status, one.decidedByName, one.reason, one.changedFields]),
    [
      ["approved", "Test Staff", null, ["reraNumber"]],
      ["rejected", "Test Staff", "Wrong number.", []],
    ],
  );
});

test("a certificate opens for its owner and staff, and for nobody else", async () => {
  const owner = await world.firm();
  const { reraDocUrl, reraNumber, reraExpiry } = owner.sent;
  const check = `${reraDocUrl}/certificate-check?${new URLSearchParams({ reraNumber, reraExpiry })}`;
  const others = [await world.firm(), await world.applicant(), await world.member(owner)];
  const statuses = (url) =>
    Promise.all(
      [owner, world.staff, ...others, world.anonymous].map(
        async (client) => (await client.get(url)).status,
      ),
    );
  assert.deepEqual(await statuses(reraDocUrl), [200, 200, 404, 404, 404, 401]);
  assert.deepEqual(await statuses(check), [200, 200, 404, 404, 403, 401]);
});

test("another firm's record is not there, and a member sees no bank details", async () => {
  const [owner, rival] = [await world.firm(), await world.firm()];
  const path = `/partners/${owner.partnerId}`;
  assertRefused(await rival.get(path), 404);
  assertRefused(await rival.get(`${path}/submissions`), 404);
  assertRefused(await rival.post(`${path}/submissions`, { firmName: "Taken" }), 404);
  assert.deepEqual(
    (await rival.ok.get("/partners")).items.map(({ id }) => id),
    [rival.partnerId],
  );

  const member = await world.member(owner);
  for (const firm of [await member.ok.get(path), await firmOf(member)]) {
    const hidden = ["bankAccount", "bankCode", "taxId", "reraDocUrl", "submission", "checks"];
    assert.deepEqual(
      hidden.filter((field) => field in firm),
      [],
    );
  }
});

test("the whole account number is only in the reviewer's view of the firm", async () => {
  const bankAccount = "987650001234";
  const { staff } = world;
  const owner = await world.signIn();
  const once = { "idempotency-key": "the-same-attempt" };
  const application = await world.application(owner, { bankAccount });
  const created = await owner.ok.post("/partners", application, once);
  const path = `/partners/${created.id}`;
  const seen = [
    created,
    await staff.ok.get("/submissions?limit=200"),
    await staff.ok.post(`${path}/approve`, {}, once),
    await owner.ok.post(`${path}/submissions`, { firmName: "Renamed" }, once),
    await staff.ok.get("/partners?limit=200"),
    await staff.ok.get(`${path}/submissions`),
    await owner.ok.get(path),
    await owner.ok.get("/me"),
    await world.db.selectFrom("rememberedReplies").selectAll().execute(),
    world.logLines,
  ];
  assert.doesNotMatch(JSON.stringify(seen), new RegExp(bankAccount));
  assert.equal(created.bankAccount, "••••1234");
  const review = await staff.ok.get(path);
  assert.deepEqual([review.bankAccount, review.submission.bankAccount], [bankAccount, bankAccount]);
});
