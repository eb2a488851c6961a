// The count of places taken in each slot.
import { sql } from "kysely";
import { shiftDate, startOfIndiaDay } from "#rules/time";
import { slotHolding } from "#rules/visits/slots";
import { compileOnce } from "../../db/compile-once.js";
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
  visit && visit.status !== "cancelled"
    ? `${visit.projectId} ${slotHolding(visit.scheduledAt)}`
    : null;

const addToSlots = compileOnce(({ db }, changes) =>
  db
    .insertInto("visitSlots")
    .values(changes)
    .onConflict((existing) =>
      existing
        .columns(["projectId", "startsAt"])
        .doUpdateSet({ taken: sql`"visitSlots".taken + excluded.taken` }),
    )
    .returning(["projectId", "startsAt", "taken"]),
);

/**
 * Moves places as visits change, each `{before, after}`, and holds those slots until the transaction
 * ends. Gives for each how many other parties are in the slot that it enters, or 0 if it enters none.
 */
export const movePlaces = async (db, moves) => {
  const gains = new Map();
  const count = (slot, gain) => slot && gains.set(slot, (gains.get(slot) ?? 0) + gain);
  const entered = moves.map(({ before, after }) => {
    const [from, to] = [slotHeldBy(before), slotHeldBy(after)];
    if (from === to) return null;
    count(from, -1);
    count(to, 1);
    return to;
  });
  if (gains.size === 0) return moves.map(() => 0);

  // In one order, so that two desks whose visits swap slots do not wait on each other.
  const changes = [...gains.keys()].sort().map((slot) => {
    const [projectId, startsAt] = slot.split(" ");
    return { projectId, startsAt, taken: gains.get(slot) };
  });
  const slots = await addToSlots({ db }, changes);
  const taken = new Map(slots.map((slot) => [`${slot.projectId} ${slot.startsAt}`, slot.taken]));
  return entered.map((slot) => (slot ? taken.get(slot) - 1 : 0));
};
