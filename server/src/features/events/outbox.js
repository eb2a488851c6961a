// The events that wait for the webhook. Its times are the real clock's, not the business's.
import { sql } from "kysely";
import { v7 } from "uuid";
import { DAY, MINUTE, SECOND, millisecondsBetween, shiftInstant } from "#rules/time";
import { insertRows } from "../../db/rows.js";
import { inTransaction } from "../../db/transaction.js";

const FIRST_RETRY = 2 * SECOND;
const LONGEST_WAIT = 30 * MINUTE;
const TRIED_FOR = 3 * DAY;
const KEPT_FOR = 30 * DAY;
const AT_ONCE = "";

// A literal, so that the partial index is used.
const IS_WAITING = sql`events.state = 'waiting'`;
const IS_FIRST_OF_ITS_RECORD = sql`not exists (
  select 1 from events earlier
  where earlier."recordId" = events."recordId" and earlier.state = 'waiting'
    and (earlier.version, earlier.id) < (events.version, events.id))`;

export const addToOutbox = (db, events) =>
  insertRows(
    db,
    "events",
    events.map(({ type, timestamp, data }) => ({
      type,
      timestamp,
      data: JSON.stringify(data),
      recordId: data.id,
      version: data.version ?? 0,
      state: "waiting",
      dueAt: AT_ONCE,
      tries: 0,
    })),
  );

/** Takes due events from the other servers `until` then. If this one dies, they fall due again. */
export const claimDue = async (db, { now, until, most }) => {
  const isDue = sql`${IS_WAITING} and events."dueAt" <= ${now}`;
  const due = await db
    .selectFrom("events")
    .select("id")
    .where(isDue)
    .where(IS_FIRST_OF_ITS_RECORD)
    .orderBy("dueAt")
    .orderBy("id")
    .limit(most)
    .execute();
  if (due.length === 0) return [];
  const ids = due.map(({ id }) => id);
  return db
    .updateTable("events")
    .set({ dueAt: until })
    .where("id", "in", ids)
    .where(isDue)
    .returningAll()
    .execute();
};

// Those behind an event wait as long as it does, so that no search for what is due reads them.
const endTry = (db, event, changes, nextDueAt) =>
  inTransaction({ db }, async (ctx) => {
    const waiting = ctx.db.updateTable("events").where(IS_WAITING);
    const { numUpdatedRows } = await waiting
      .set({ ...changes, tries: event.tries + 1 })
      .where("id", "=", event.id)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) return;
    await waiting.set({ dueAt: nextDueAt }).where("recordId", "=", event.recordId).execute();
  });

export const markEnded = (db, event, outcome, now) =>
  endTry(db, event, { ...outcome, dueAt: now }, now);

/** Each wait is half as long as the event has been failing. */
export const markFailure = (db, event, lastError, now) => {
  const failingSince = event.failingSince ?? now;
  const failingFor = millisecondsBetween(failingSince, now);
  if (failingFor >= TRIED_FOR)
    return endTry(db, event, { lastError, state: "failed", dueAt: now }, now);
  const wait = Math.min(FIRST_RETRY + failingFor / 2, LONGEST_WAIT);
  return endTry(db, event, { lastError, failingSince }, shiftInstant(now, wait));
};

/** Makes one event due again, or else all that are failing or have failed. Gives how many. */
export const retryEvents = async (db, id) => {
  const { numUpdatedRows } = await db
    .updateTable("events")
    .set({ state: "waiting", dueAt: AT_ONCE, failingSince: null })
    .where((eb) =>
      id ? eb("id", "=", id) : eb("state", "in", ["waiting", "failed"]).and("tries", ">", 0),
    )
    .executeTakeFirst();
  return Number(numUpdatedRows);
};

export const listEvents = (db, { state, limit }) =>
  db
    .selectFrom("events")
    .select(["id", "type", "timestamp", "state", "tries", "lastError"])
    .$if(Boolean(state), (all) => all.where("state", "=", state))
    .orderBy("id", "desc")
    .limit(limit)
    .execute();

/** An event in this state whose last try failed, if there is one. */
export const findFailure = (db, state) =>
  db
    .selectFrom("events")
    .select("lastError")
    .where("state", "=", state)
    .where("tries", ">", 0)
    .where("lastError", "is not", null)
    .limit(1)
    .executeTakeFirst();

/** One that waits is spared while there is a webhook, however long the server was off. */
export const deleteOldEvents = ({ db, settings }, now) =>
  db
    .deleteFrom("events")
    // Ids rise with time.
    .where("id", "<", v7({ msecs: Date.parse(now) - KEPT_FOR }))
    .$if(Boolean(settings.eventsWebhook), (old) => old.where("state", "!=", "waiting"))
    .execute();

/** Frees those that were put off while the clock was ahead. */
export const rewindEvents = (db, now) =>
  db
    .updateTable("events")
    .set({ dueAt: AT_ONCE, failingSince: null })
    .where(IS_WAITING)
    .where("dueAt", ">", shiftInstant(now, 2 * LONGEST_WAIT))
    .execute();
