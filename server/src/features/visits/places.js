// The count of places taken in each slot.
import { sql } from "kysely";
import { shiftDate, startOfIndiaDay } from "#rules/time";
import { slotHolding } from "#rules/visits/slots";
import { isLapsedRequest, startOfToday } from "../../db/deadlines.js";

/** A request that has lapsed is still in the stored count, and holds no place. */
export const selectSlots = ({ db, now }) => {
  const lapsed = sql`select count(*) from visits where ${isLapsedRequest(now)}
    and visits."scheduledAt" = "startsAt" and visits."projectId" = "visitSlots"."projectId"`;
  const taken = sql`taken - case when "startsAt" < ${startOfToday(now)} then (${lapsed}) else 0 end`;
  return db.selectFrom("visitSlots").select(["projectId", "startsAt", taken.as("taken")]);
};

/** `{startsAt: parties}` for a run of days. */
export const readTaken = async (ctx, projectId, from, days) => {
  const slots = await selectSlots(ctx)
    .where("projectId", "=", projectId)
    .where("startsAt", ">=", startOfIndiaDay(from))
    .where("startsAt", "<", startOfIndiaDay(shiftDate(from, days)))
    .where("taken", ">", 0)
    .execute();
  return Object.fromEntries(slots.map(({ startsAt, taken }) => [startsAt, taken]));
};

const slotHeldBy = (visit) =>
  visit && visit.status !== "cancelled" ? slotHolding(visit.scheduledAt) : null;

/**
 * Moves a visit's place as the visit changes, and holds those slots until the transaction ends.
 * Gives how many other parties are in the slot that it enters, or 0 if it enters none.
 */
export const movePlace = async (db, before, after) => {
  const [left, entered] = [slotHeldBy(before), slotHeldBy(after)];
  if (left === entered) return 0;
  // In order of time, so that two visits that swap slots do not wait on each other.
  const changes = [left, entered]
    .filter(Boolean)
    .sort()
    .map((startsAt) => ({
      projectId: after.projectId,
      startsAt,
      taken: startsAt === left ? -1 : 1,
    }));
  const slots = await db
    .insertInto("visitSlots")
    .values(changes)
    .onConflict((existing) =>
      existing
        .columns(["projectId", "startsAt"])
        .doUpdateSet({ taken: sql`"visitSlots".taken + excluded.taken` }),
    )
    .returning(["startsAt", "taken"])
    .execute();
  return entered ? slots.find((slot) => slot.startsAt === entered).taken - 1 : 0;
};
