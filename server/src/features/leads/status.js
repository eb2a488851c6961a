// The only ways in which a lead's status changes. Each takes a row that the caller has locked.
import { isForward } from "#rules/leads";
import { insertAll, newId, readRow } from "../../db/rows.js";

const moveLeads = async ({ db, now, caller }, leads, status, note = null) => {
  if (leads.length === 0) return [];
  const events = leads.map((lead) => ({
    id: newId(),
    leadId: lead.id,
    fromStatus: lead.status,
    status,
    note,
    byMemberId: caller?.id ?? null,
    at: now,
  }));
  const eventIds = events.map(({ id }) => id);
  await insertAll(db, "leadEvents", events);
  await db
    .updateTable("leads")
    .from("leadEvents")
    .set((eb) => ({
      status,
      lostReason: status === "lost" ? note : null,
      statusEventId: eb.ref("leadEvents.id"),
      updatedAt: now,
    }))
    .where("leadEvents.id", "in", eventIds)
    .whereRef("leads.id", "=", "leadEvents.leadId")
    .execute();
  return eventIds;
};

/** Sets the status and adds it to the timeline. Gives the event's id, for `restoreLead`. */
export const moveLead = async (ctx, lead, status, note) =>
  (await moveLeads(ctx, [lead], status, note))[0];

/** Moves those for which that is forward, each once. */
export const advanceLeads = (ctx, leads, status) =>
  moveLeads(
    ctx,
    [...new Set(leads)].filter((lead) => isForward(lead.status, status)),
    status,
  );

/** As `moveLead`, but only if that is forward; gives null otherwise. */
export const advanceLead = (ctx, lead, status, note) =>
  isForward(lead.status, status) ? moveLead(ctx, lead, status, note) : null;

/** Puts the lead back to before an event and gives it, or null if something has moved it since. */
export const restoreLead = async (ctx, lead, eventId, note) => {
  if (lead.statusEventId !== eventId) return null;
  const { fromStatus } = await readRow(ctx.db, "leadEvents", eventId);
  const statusEventId = await moveLead(ctx, lead, fromStatus, note);
  return { ...lead, status: fromStatus, statusEventId };
};
