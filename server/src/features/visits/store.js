// The only writes to a visit. Each keeps its place, history and timers in step with it, and is
// made while holding the lock on its lead.
import { randomInt } from "node:crypto";
import { sql } from "kysely";
import { groupBy } from "#rules/lists";
import {
  AWAITED_STATUSES,
  LAPSE_REASON,
  dayEndOf,
  isOpen,
  nextReminder,
} from "#rules/visits/actions";
import { CODE_ALPHABET, CODE_LENGTH } from "#rules/visits/code";
import { insertAll, insertRow } from "../../db/rows.js";
import { clearTimers, setAllTimers } from "../timers/service.js";
import { newPassKey } from "./pass-link.js";
import { movePlaces } from "./places.js";
import { selectAnyVisits } from "./queries.js";

const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    "",
  );

const isAwaited = ({ status }) => Number(AWAITED_STATUSES.includes(status));

// What a check-in fills in, and undoing it empties.
export const NOT_ARRIVED = {
  ...{ arrivedAt: null, arrivalPhone: null, outcomeNote: null },
  ...{ interest: null, host: null, tourEndedAt: null },
};

const eventRow = ({ now, caller }, visit, { action, reason = null }) => {
  const { id: visitId, version, status, scheduledAt, attendees } = visit;
  // A lapse is the clock's doing, and is dated when it fell due, however late it is noticed.
  const [byMemberId, at] = action === "lapse" ? [null, dayEndOf(visit)] : [caller?.id ?? null, now];
  return { visitId, version, action, status, scheduledAt, attendees, reason, byMemberId, at };
};

const timersOf = (visit, now) => {
  if (!isOpen(visit, now)) return [];
  const [kind, dueAt] =
    visit.status === "requested"
      ? ["visitDayEnd", dayEndOf(visit)]
      : ["visitReminder", nextReminder(visit, now)];
  return dueAt ? [{ targetId: visit.id, kind, dueAt }] : [];
};

export const startTimers = (ctx, ...visits) =>
  setAllTimers(
    ctx,
    visits.flatMap((visit) => timersOf(visit, ctx.now)),
  );

/**
 * Locks these visits' leads in the order that every act takes them, so none waits on another.
 * Gives a Map from the id of each visit within `reach` to `{lead, visit}`.
 */
export const lockVisits = async (ctx, ids, reach = sql`1 = 1`) => {
  const { db } = ctx;
  const wanted = (visits) => visits.where("visits.id", "in", ids).where(reach);
  const leads = await db
    .selectFrom("leads")
    .selectAll()
    .where("id", "in", wanted(db.selectFrom("visits").select("leadId")))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  const leadOf = new Map(leads.map((lead) => [lead.id, lead]));
  const visits = await wanted(selectAnyVisits(ctx))
    .select(["visits.undo", "visits.awaited"])
    .execute();
  return new Map(
    visits
      .filter((visit) => leadOf.has(visit.leadId))
      .map((visit) => [visit.id, { lead: leadOf.get(visit.leadId), visit }]),
  );
};

/** The caller has checked its reach. */
export const lockVisit = async (ctx, id) => (await lockVisits(ctx, [id])).get(id);

/** `checkRoom(others)` may refuse, given the number of other parties in the slot entered. */
export const insertVisit = async (ctx, lead, fields, { checkRoom, ...event }) => {
  const [others] = await movePlaces(ctx.db, [{ before: null, after: fields }]);
  await checkRoom?.(others);
  const saved = await insertRow(ctx.db, "visits", {
    leadId: lead.id,
    partnerId: lead.partnerId,
    memberId: lead.ownerMemberId,
    heldById: lead.ownerMemberId,
    awaited: isAwaited(fields),
    lapsed: 0,
    version: 1,
    code: newCode(),
    passKey: newPassKey(),
    createdAt: ctx.now,
    ...fields,
  });
  const visit = {
    headsUp: null,
    note: null,
    cancelReason: null,
    markedAt: null,
    ...NOT_ARRIVED,
    ...saved,
  };
  await insertAll(ctx.db, "visitEvents", [eventRow(ctx, visit, event)]);
  await startTimers(ctx, visit);
  return visit;
};

// A lapse is written only when someone acts on it, since a clock that is put back undoes it.
const hasUnwrittenLapse = (visit) => Boolean(visit.lapsed && visit.awaited);

const columnsOf = ({ before, set }) => ({
  ...set,
  awaited: isAwaited({ ...before, ...set }),
  version: before.version + 1,
  // An answer was given for one time, and does not hold for another.
  ...(set.scheduledAt && set.scheduledAt !== before.scheduledAt && { headsUp: null }),
});

/**
 * Each change is `{before, set, action, reason?, checkRoom?}`, with `checkRoom` as for
 * `insertVisit`. Gives the visits as changed.
 */
export const changeVisits = async (ctx, changes) => {
  const { db } = ctx;
  if (changes.length === 0) return [];
  const updates = changes.map((change) => ({ id: change.before.id, columns: columnsOf(change) }));
  const visits = changes.map(({ before }, index) => ({ ...before, ...updates[index].columns }));

  const others = await movePlaces(
    db,
    changes.map(({ before }, index) => ({
      before: hasUnwrittenLapse(before) ? { ...before, status: "requested" } : before,
      after: visits[index],
    })),
  );
  for (const [index, { checkRoom }] of changes.entries()) await checkRoom?.(others[index]);

  const idsOf = (rows) => rows.map(({ id }) => id);
  for (const alike of groupBy(updates, ({ columns }) => JSON.stringify(columns)).values()) {
    await db.updateTable("visits").set(alike[0].columns).where("id", "in", idsOf(alike)).execute();
  }
  const history = changes.flatMap(({ before, ...event }, index) => [
    ...(hasUnwrittenLapse(before)
      ? [eventRow(ctx, before, { action: "lapse", reason: LAPSE_REASON })]
      : []),
    eventRow(ctx, visits[index], event),
  ]);
  await insertAll(db, "visitEvents", history);
  await clearTimers(ctx, ...idsOf(visits));
  await startTimers(ctx, ...visits);
  return visits;
};

export const changeVisit = async (ctx, change) => (await changeVisits(ctx, [change]))[0];
