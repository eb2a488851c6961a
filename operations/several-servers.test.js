import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";
import { HOUR, indiaDate, shiftInstant } from "#rules/time";
import { countStatuses } from "../server/test/support/client.js";
import { uploadPdf } from "../server/test/support/files.js";
import { makeUnit, makeUnits, tryBlock } from "../server/test/support/inventory.js";
import { noticesOfType } from "../server/test/support/partners.js";
import { assertNothingHalfDone } from "./support/consistency.js";
import { eventually } from "./support/eventually.js";
import { createInstallation, inDays, sharedPostgres, stoppedAt } from "./support/installation.js";

const postgres = sharedPostgres();
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, at) => make(at)));

test("three servers on one PostgreSQL and one DATA_DIR", async (t) => {
  const installation = await createInstallation(t, { postgres: postgres() });
  const startThree = (options) => times(3, () => installation.serve(options));
  let servers = await startThree();

  // Every request goes to the next server, so each code, token and upload crosses between them.
  let turn = 0;
  const transport = (request) => servers[(turn += 1) % servers.length].transport(request);
  const business = await installation.businessOn({ transport });
  const { staff } = business;
  const project = await business.project();
  const owner = await business.firm();
  const askForVisit = ({ id }, scheduledAt) =>
    owner.post("/visits", { leadId: id, projectId: project.id, scheduledAt, attendees: 2 });

  await t.test("starting together migrates once", async () => {
    const done = await installation.withDatabase((db) =>
      db.selectFrom("kysely_migration").select("name").orderBy("name").execute(),
    );
    assert.deepEqual(
      done.map(({ name }) => `${name}.js`),
      readdirSync(new URL("../server/src/db/migrations", import.meta.url)),
    );
    for (const { printed } of servers) assert.equal(printed.stderr, "");
  });

  await t.test("an upload and an idempotency key work on every server", async () => {
    const url = await uploadPdf(owner);
    assert.deepEqual(countStatuses(await times(3, () => owner.get(url))), { 200: 3 });
    const lead = { name: "Asha", phone: business.newPhone() };
    const made = await times(9, () => owner.ok.post("/leads", lead, { "idempotency-key": "k" }));
    assert.equal(new Set(made.map(({ id }) => id)).size, 1);
  });

  await t.test("thirty requests for a slot of four give four", async () => {
    const leads = await times(30, () => business.lead(owner));
    const replies = await times(30, (at) => askForVisit(leads[at], inDays(5, "11:00")));
    assert.deepEqual(countStatuses(replies), { 201: 4, 409: 26 });
  });

  await t.test("twelve firms blocking one unit give one block", async () => {
    const unit = await makeUnit(business, project);
    const firms = [];
    while (firms.length < 12) firms.push(await business.firm());
    const leads = await Promise.all(firms.map((firm) => business.lead(firm)));
    const replies = await times(12, (at) => tryBlock(firms[at], unit, leads[at]));
    assert.deepEqual(countStatuses(replies), { 201: 1, 409: 11 });
  });

  await t.test("one firm blocking twelve units gets three", async () => {
    const units = await makeUnits(business, 12);
    const leads = await times(12, () => business.lead(owner));
    const replies = await times(12, (at) => tryBlock(owner, units[at], leads[at]));
    assert.deepEqual(countStatuses(replies), { 201: 3, 422: 9 });
  });

  await t.test("simultaneous disbursements never pass the total", async () => {
    const booking = await owner.ok.post("/bookings", {
      leadId: (await business.lead(owner)).id,
      unitId: (await makeUnit(business, project)).id,
      agreementValue: 10_000_000,
    });
    await staff.ok.post(`/bookings/${booking.id}/confirm`);
    const { id: invoiceId } = await owner.ok.post("/invoices", {
      bookingId: booking.id,
      invoiceNumber: "INV-1",
      fileUrl: await uploadPdf(owner),
    });
    await staff.ok.post(`/invoices/${invoiceId}/approve`);
    const payment = { invoiceId, amount: 100_000, paidOn: indiaDate(Date.now()) };
    const replies = await times(12, (at) =>
      staff.post("/disbursements", { ...payment, reference: `UTR${at}` }),
    );
    assert.deepEqual(countStatuses(replies), { 201: 2, 422: 10 });
  });

  await t.test("each reminder is sent once", { timeout: 120_000 }, async (t) => {
    const visitIds = await times(9, async (at) => {
      const asked = await askForVisit(await business.lead(owner), inDays(3, `${10 + at}:00`));
      return (await staff.ok.post(`/visits/${asked.body.id}/confirm`)).id;
    });
    await Promise.all(servers.map((server) => server.stop()));
    servers = await startThree(stoppedAt(shiftInstant(inDays(3, "18:00"), -24 * HOUR)));
    const reminded = async () =>
      (await noticesOfType(owner, "visit_reminder")).map(({ targetId }) => targetId).sort();
    await eventually(t, async () => assert.ok((await reminded()).length >= visitIds.length));
    for (const ids of await times(6, reminded)) assert.deepEqual(ids, visitIds.toSorted());
  });

  await assertNothingHalfDone(installation);
});
