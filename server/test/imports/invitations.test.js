import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "../support/client.js";
import { worldFor } from "../support/world.js";

const HEADER = "Firm name,Contact person,Mobile,Email,MahaRERA No.,Valid till,PAN,GSTIN";
const RAO = "Rao Realty,Asha Rao,98765 43210,asha@example.com,a51800012345,31/12/2034,ABCFE1234F,";

test("an invited owner finds the details, and staff follow each firm until it joins", async (t) => {
  const world = await worldFor(t);
  const { staff } = world;
  await staff.ok.post("/invitations/import", { csv: `${HEADER}\n${RAO}\nSen Homes,,9876543211` });
  const listed = async (query) =>
    (await staff.ok.get(`/invitations?${query}`)).items.map(
      (one) => `${one.firmName} ${one.status}`,
    );
  assert.deepEqual(await listed("search=asha"), ["Rao Realty invited"]);

  const owner = await world.signIn("+919876543210");
  assert.deepEqual((await owner.ok.get("/me")).invitation, {
    firmName: "Rao Realty",
    contactName: "Asha Rao",
    email: "asha@example.com",
    reraNumber: "A51800012345",
    reraExpiry: "2034-12-31",
    taxId: "ABCFE1234F",
  });
  assert.equal((await (await world.signIn()).ok.get("/me")).invitation, null);
  assert.deepEqual(await listed("status=not_joined"), [
    "Rao Realty signed_in",
    "Sen Homes invited",
  ]);

  const firm = await owner.ok.post("/partners", await world.application(owner));
  assert.equal(firm.status, "pending");
  assert.deepEqual(await listed("status=not_joined"), ["Sen Homes invited"]);
  const { items, counts } = await staff.ok.get("/invitations?status=joined");
  assert.deepEqual(counts, { invited: 1, signed_in: 0, joined: 1 });
  assert.equal(items[0].partnerId, firm.id);
  assertRefused(await staff.post(`/invitations/${items[0].id}/withdraw`), 409, "already_joined");
});

test("a number is invited once, and never if it is in use", async (t) => {
  const world = await worldFor(t);
  const { staff } = world;
  const owner = await world.firm();
  const csv = [HEADER, RAO, RAO, `A,,${owner.phone}`, `B,,${staff.phone}`, "C,,02223456789"].join(
    "\n",
  );
  assert.equal((await staff.ok.post("/invitations/import", { csv, dryRun: true })).imported, 1);
  assert.deepEqual((await staff.ok.get("/invitations")).items, []);

  const send = () => staff.ok.post("/invitations/import", { csv });
  const [second, first] = (await Promise.all([send(), send()])).sort(
    (a, b) => a.imported - b.imported,
  );
  assert.deepEqual([first.imported, second.imported], [1, 0]);
  assert.match(
    first.skipped.map(({ causes }) => causes).join("\n"),
    /same number as row 2.\n.*already belongs to.*\n.*staff member.*\n.*Indian mobile/,
  );
  assert.match(second.skipped[0].causes[0], /Rao Realty is already invited/);
});

test("a withdrawn invitation fills no form, and its number can be invited afresh", async (t) => {
  const world = await worldFor(t);
  const { staff } = world;
  const firm = { firmName: "Rao Realty", phone: "9876543210" };
  const { id } = await staff.ok.post("/invitations", firm);
  assertRefused(await staff.post("/invitations", firm), 409, "number_taken");
  await staff.ok.post(`/invitations/${id}/withdraw`);
  const owner = await world.signIn("+919876543210");
  assert.equal((await owner.ok.get("/me")).invitation, null);
  assert.equal((await staff.ok.post("/invitations", firm)).status, "signed_in");
});
