import { OPEN_LEAD_STATUSES } from "#rules/leads";
import { insertRows } from "../../db/rows.js";

/** Moves a member's open leads to another, noting it on each timeline. Gives how many moved. */
export const handOverOpenLeads = async ({ db, now, caller }, from, to) => {
  // Locked in the order that every act takes leads, which an update alone does not promise.
  const open = db
    .selectFrom("leads")
    .select("id")
    .where("ownerMemberId", "=", from.id)
    .where("status", "in", OPEN_LEAD_STATUSES)
    .orderBy("id")
    .forNoKeyUpdate();
  const leads = await db
    .updateTable("leads")
    .set({ ownerMemberId: to.id, updatedAt: now })
    .where("id", "in", open)
    .returning(["id", "status"])
    .execute();
  await insertRows(
    db,
    "leadEvents",
    leads.map(({ id, status }) => ({
      leadId: id,
      fromStatus: status,
      status,
      note: `Reassigned from ${from.name} to ${to.name}`,
      byMemberId: caller.id,
      at: now,
    })),
  );
  return leads.length;
};
