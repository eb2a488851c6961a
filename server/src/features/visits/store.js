// The only writes to a visit. Each keeps its place, history and timers in step with it, and is
// made while holding the lock on its lead.
import { randomInt } from "node:crypto";
import {
  AWAITED_STATUSES,
  LAPSE_REASON,
  dayEndOf,
  isOpen,
  nextReminder,
} from "#rules/visits/actions";
import { CODE_ALPHABET, CODE_LENGTH } from "#rules/visits/code";
import { insertRow } from "../../db/rows.js";
import { clearTimers, setTimers } from "../timers/service.js";
import { newPassKey } from "./pass-link.js";
import { movePlace } from "./places.js";
import { selectAnyVisits } from "./queries.js";

const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    "",
  );

const isAwaited = ({ status }) => Number(AWAITED_STATUSES.includes(status));

const recordEvent = ({ db, now, caller }, visit, { action, reason = null }) => {
  const { id: visitId, version, status, scheduledAt, attendees } = visit;
  // A lapse is the clock's doing, and is dated when it fell due, however late it is noticed.
  const [byMemberId, at] = action === "lapse" ? [null, dayEndOf(visit)] : [caller.id, now];
  return db
    .insertInto("visitEvents")
    .values({
      visitId,
      version,
      action,
      status,
      scheduledAt,
      attendees,
      reason,
      byMemberId,
      at,
    })
    .execute();
};

export const startTimers = async (ctx, visit) => {
  if (!isOpen(visit, ctx.now)) return;
  const visitReminder = visit.status === "confirmed" && nextReminder(visit, ctx.now);
  await setTimers(ctx, visit.id, {
    ...(visit.status === "requested" && { visitDayEnd: dayEndOf(visit) }),
    ...(visitReminder && { visitReminder }),
  });
};

/** Locks these visits' leads in the order that every act takes them, so none waits on another. */
export const lockLeadsOfVisits = (db, visitIds) =>
  db
    .selectFrom("leads")
    .selectAll()
    .where("id", "in", db.selectFrom("visits").select("leadId").where("visits.id", "in", visitIds))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();

/** Locks a visit's lead, then reads both. The caller has checked its reach. */
export const lockVisit = async (ctx, id) => {
  const [lead] = await lockLeadsOfVisits(ctx.db, [id]);
  const visit = await selectAnyVisits(ctx)
    .select(["visits.undo", "visits.awaited"])
    .where("visits.id", "=", id)
    .executeTakeFirstOrThrow();
  return { lead, visit };
};

/** `checkRoom(others)` may refuse, given the number of other parties in the slot entered. */
export const insertVisit = async (ctx, lead, fields, { checkRoom, ...event }) => {
  const others = await movePlace(ctx.db, null, fields);
  await checkRoom?.(others);
  const visit = await insertRow(ctx.db, "visits", {
    leadId: lead.id,
    partnerId: lead.partnerId,
    memberId: lead.ownerMemberId,
    awaited: isAwaited(fields),
    lapsed: 0,
    version: 1,
    code: newCode(),
    passKey: newPassKey(),
    headsUp: null,
    note: null,
    cancelReason: null,
    outcomeNote: null,
    markedAt: null,
    createdAt: ctx.now,
    ...fields,
  });
  await recordEvent(ctx, visit, event);
  await startTimers(ctx, visit);
  return visit;
};

// A lapse is written only when someone acts on it, since a clock that is put back undoes it.
const writeLapse = async (ctx, visit) => {
  await movePlace(ctx.db, { ...visit, status: "requested" }, visit);
  await recordEvent(ctx, visit, { action: "lapse", reason: LAPSE_REASON });
};

/** Gives the visit as changed. `checkRoom` is as for `insertVisit`. */
export const changeVisit = async (ctx, before, changes, { checkRoom, ...event }) => {
  if (before.lapsed && before.awaited) await writeLapse(ctx, before);
  const columns = {
    ...changes,
    awaited: isAwaited({ ...before, ...changes }),
    version: before.version + 1,
    // An answer was given for one time, and does not hold for another.
    ...(changes.scheduledAt && changes.scheduledAt !== before.scheduledAt && { headsUp: null }),
  };
  const visit = { ...before, ...columns };
  const others = await movePlace(ctx.db, before, visit);
  await checkRoom?.(others);
  await ctx.db.updateTable("visits").set(columns).where("id", "=", visit.id).execute();
  await recordEvent(ctx, visit, event);
  await clearTimers(ctx, visit.id);
  await startTimers(ctx, visit);
  return visit;
};
