import assert from "node:assert/strict";
import { test } from "node:test";
import { readBuyerRecord } from "../../src/features/claims/page.js";
import { insertOld, openOldStore } from "../support/old-store.js";
import { at } from "../support/visits.js";

test("arrivals stored by 0.1.0 keep their order, their times and who entered them", async (t) => {
  const { old, upgrade } = await openOldStore(t);
  const phone = "+919812345670";
  const { id: projectId } = await insertOld(old, "projects", { visitRules: "{}" });
  const desk = await insertOld(old, "members", { name: "Meera", role: "staff" });
  for (const [firmName, cameAt, markedAt] of [
    ["Second", at("12:00", 1), at("12:00", 1)],
    ["Tied, and entered after", at("12:00", 1), at("12:00", 1)],
    ["First, and entered last", at("11:00"), at("10:00", 3)],
  ]) {
    const { id: partnerId } = await insertOld(old, "partners", { firmName });
    const lead = await insertOld(old, "leads", { partnerId, ownerMemberId: desk.id });
    const place = { projectId, partnerId };
    const visit = { ...place, leadId: lead.id, memberId: desk.id, markedAt, version: 3 };
    const { id: visitId } = await insertOld(old, "visits", visit);
    const event = { visitId, version: 3, action: "complete", status: "completed", attendees: 2 };
    await old
      .insertInto("visitEvents")
      .values({ ...event, scheduledAt: cameAt, at: markedAt, byMemberId: desk.id })
      .execute();
    await insertOld(old, "arrivals", { ...place, visitId, phone, at: cameAt });
  }

  const ctx = { db: await upgrade(), now: at("09:00", 5) };
  const { first, entries } = await readBuyerRecord(ctx, { projectId, phone });
  assert.deepEqual([first.firmName, first.until], ["First, and entered last", at("11:00", 90)]);
  assert.deepEqual(
    entries.map((entry) => [entry.firmName, entry.at, entry.enteredAt, entry.byName]),
    [
      ["First, and entered last", at("11:00"), at("10:00", 3), "Meera"],
      ["Second", at("12:00", 1), at("12:00", 1), "Meera"],
      ["Tied, and entered after", at("12:00", 1), at("12:00", 1), "Meera"],
    ],
  );
});
