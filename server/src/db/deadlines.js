// A row stores what people did, and the clock never changes it. These say in SQL how a row stands
// at `now`, so every read, filter and count of a status goes through one of them.
// A filter is not written on a CASE, which PostgreSQL takes for rare, and so sorts the whole list.
import { sql } from "kysely";
import { indiaDate, startOfIndiaDay } from "#rules/time";
import { unindexed } from "./rows.js";
import { derived } from "./compile-once.js";

export const today = derived(indiaDate);

/** As `firmAt` in the rules, which does the same for a row at hand. */
export const firmStatusAt = (now) => sql`(case
  when partners.status = 'approved' and partners."reraExpiry" < ${today(now)} then 'suspended'
  else partners.status end)`;

export const unitStateAt = (now) =>
  sql`(case when units."blockedUntil" > ${now} then 'blocked' else units.state end)`;

export const hasUnitState = (state, now) =>
  state === "blocked"
    ? sql`units."blockedUntil" > ${now}`
    : sql`(units.state = ${state} and (units."blockedUntil" is null or units."blockedUntil" <= ${now}))`;

/** An upload that nothing points at ends when its timer is due, whether or not that has run. */
export const isKeptUpload = (now) => sql`not exists (select 1 from timers
  where "targetId" = uploads.id and kind = 'unattachedUpload' and "dueAt" <= ${now})`;

export const isActiveBlock = (now) =>
  sql`(blocks.status = 'active' and blocks."expiresAt" > ${now})`;

const isOverdueBlock = (now) => sql`(blocks.status = 'active' and blocks."expiresAt" <= ${now})`;

export const blockStatusAt = (now) =>
  sql`(case when ${isOverdueBlock(now)} then 'expired' else blocks.status end)`;

export const hasBlockStatus = (status, now) => {
  if (status === "active") return isActiveBlock(now);
  const stored = sql`blocks.status = ${status}`;
  // A good share of blocks expire, so the index in the list's own order is the one to read.
  return status === "expired" ? unindexed(sql`(${stored} or ${isOverdueBlock(now)})`) : stored;
};

// Statuses are written as literals, so that the partial indexes are used.
export const startOfToday = derived((now) => startOfIndiaDay(indiaDate(now)));
const isDayOver = (now) => sql`visits."scheduledAt" < ${startOfToday(now)}`;
const isDayToCome = (now) => sql`visits."scheduledAt" >= ${startOfToday(now)}`;

/** Upcoming. Every other visit is settled or left open, and is Past. */
export const isOpenVisit = (now) => sql`(visits.awaited = 1 and ${isDayToCome(now)})`;
export const isLeftOpen = (now) => sql`(visits.awaited = 1 and ${isDayOver(now)})`;
export const IS_SETTLED = sql`visits.awaited = 0`;

export const isWaitingRequest = (now) => sql`(visits.status = 'requested' and ${isDayToCome(now)})`;
export const isLapsedRequest = (now) => sql`(visits.status = 'requested' and ${isDayOver(now)})`;
export const isOutcomeDue = (now) => sql`(visits.status = 'confirmed' and ${isDayOver(now)})`;

export const visitStatusAt = (now) =>
  sql`(case when ${isLapsedRequest(now)} then 'cancelled' else visits.status end)`;

export const hasVisitStatus = (status, now) => {
  if (status === "requested") return isWaitingRequest(now);
  const stored = sql`visits.status = ${status}`;
  return status === "cancelled" ? sql`(${stored} or ${isLapsedRequest(now)})` : stored;
};
