// Giving leads to another member. A lead still counts for whom it was added, and a past visit for
// who held it.
import { sql } from "kysely";
import { insertRows } from "../../db/rows.js";
import { recordAll } from "../events/record.js";

const LEADS_AT_ONCE = 1000;
// Each keeps a copy of its lead's owner, so that a member's list is read from one index.
const FOLLOWING_THE_LEAD = ["visits", "blocks", "bookings"];

const markNotices = (db, leadIds, { to, formerIds }) => {
  const targets = FOLLOWING_THE_LEAD.reduce(
    (all, table) => all.unionAll(db.selectFrom(table).select("id").where("leadId", "in", leadIds)),
    db.selectFrom("leads").select("id").where("id", "in", leadIds),
  );
  // An owner can still open them all.
  const readers = db
    .selectFrom("members")
    .select("id")
    .where("id", "in", [to.id, ...formerIds])
    .where("role", "=", "member");
  return db
    .updateTable("notices")
    .set({ moved: sql`case when "memberId" = ${to.id} then 0 else 1 end` })
    .where("memberId", "in", readers)
    .where("targetId", "in", targets)
    .execute();
};

const moveAll = async ({ db, now }, leadIds, members) => {
  const { id: memberId } = members.to;
  await db
    .updateTable("leads")
    .set({ ownerMemberId: memberId, updatedAt: now })
    .where("id", "in", leadIds)
    .execute();
  for (const table of FOLLOWING_THE_LEAD) {
    await db.updateTable(table).set({ memberId }).where("leadId", "in", leadIds).execute();
  }
  await db
    .updateTable("visits")
    .set({ heldById: memberId })
    .where("leadId", "in", leadIds)
    .where(sql`status in ('requested', 'confirmed') and "scheduledAt" > ${now}`)
    .execute();
  await markNotices(db, leadIds, members);
};

/** Locks the leads of a query, in the order that every act takes them. */
export const lockLeads = (leads) =>
  leads.select(["id", "name", "status", "ownerMemberId"]).orderBy("id").forNoKeyUpdate().execute();

/** Moves locked leads, and all that hangs from them, and notes it on each. Gives how many moved. */
export const handOver = async (ctx, chosen, to) => {
  const { db, now, caller } = ctx;
  const leads = chosen.filter(({ ownerMemberId }) => ownerMemberId !== to.id);
  if (leads.length === 0) return 0;
  const formerIds = [...new Set(leads.map(({ ownerMemberId }) => ownerMemberId))];
  for (let start = 0; start < leads.length; start += LEADS_AT_ONCE) {
    const leadIds = leads.slice(start, start + LEADS_AT_ONCE).map(({ id }) => id);
    await moveAll(ctx, leadIds, { to, formerIds });
  }

  const formers = await db
    .selectFrom("members")
    .select(["id", "name", "partnerId"])
    .where("id", "in", formerIds)
    .execute();
  const heldBy = (member) => leads.filter(({ ownerMemberId }) => ownerMemberId === member.id);
  const notes = formers.flatMap((from) =>
    heldBy(from).map(({ id, status }) => ({
      leadId: id,
      fromStatus: status,
      status,
      note: `Reassigned from ${from.name} to ${to.name}`,
      byMemberId: caller.id,
      at: now,
    })),
  );
  await insertRows(db, "leadEvents", notes);
  const facts = formers.map((from) => ({ ...from, to, count: heldBy(from).length }));
  await recordAll(ctx, "member.leads_reassigned", facts);
  return leads.length;
};
