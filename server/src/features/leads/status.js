// The only ways in which a lead's status changes. Each takes a row that the caller has locked.
import { isForward } from "#rules/leads";
import { insertRow, readRow, updateRow } from "../../db/rows.js";

/** Sets the status and adds it to the timeline. Gives the event's id, for `restoreLead`. */
export const moveLead = async ({ db, now, caller }, lead, status, note = null) => {
  const event = await insertRow(db, "leadEvents", {
    leadId: lead.id,
    fromStatus: lead.status,
    status,
    note,
    byMemberId: caller?.id ?? null,
    at: now,
  });
  await updateRow(db, "leads", lead.id, {
    status,
    lostReason: status === "lost" ? note : null,
    statusEventId: event.id,
    updatedAt: now,
  });
  return event.id;
};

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
