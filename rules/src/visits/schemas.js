import * as z from "zod";
import {
  TEXT_LIMITS,
  anyPhone,
  choice,
  date,
  instant,
  listQuery,
  optional,
  reason,
  reference,
  search,
  text,
  wholeNumberBetween,
} from "../fields.js";
import { WEEKDAYS, formatClock } from "../time.js";
import { VISIT_STATUSES } from "./actions.js";
import { BOOKING_HORIZON_DAYS, DEFAULT_VISIT_RULES, SLOT_CLOCKS } from "./slots.js";

export const PARTY_SIZE = { least: 1, usual: 2, most: 10 };
export const MOST_PARTIES_IN_SLOT = 100;
export const MOST_CLOSED_DATES = 366;
export const MOST_CONFIRMED_AT_ONCE = 200;

const attendees = wholeNumberBetween("a party size", PARTY_SIZE.least, PARTY_SIZE.most);
const version = wholeNumberBetween("the visit's version", 0, 1_000_000).optional();
const note = optional(text("a note", TEXT_LIMITS.reason));

export const visitRequestSchema = z.object({
  leadId: reference("a lead"),
  projectId: reference("a project"),
  scheduledAt: instant,
  attendees,
  note,
});

export const versionSchema = z.object({ version });
export const cancelSchema = z.object({ reason: optional(reason), version });
export const rejectSchema = z.object({ reason, version });
export const rescheduleSchema = z.object({
  scheduledAt: instant,
  attendees: attendees.optional(),
  reason: optional(reason),
  version,
});
export const checkInSchema = z.object({
  attendees: attendees.optional(),
  outcomeNote: note,
  version,
});

export const confirmManySchema = z.object({
  visits: z
    .array(z.object({ id: reference("a visit"), version }), { error: "Choose the visits." })
    .min(1, "Choose at least one visit.")
    .max(MOST_CONFIRMED_AT_ONCE, `Confirm at most ${MOST_CONFIRMED_AT_ONCE} visits at once.`),
});

export const walkInLookupSchema = z.object({ projectId: reference("a project"), phone: anyPhone });
export const walkInSchema = z.object({
  leadId: reference("the firm that brought the buyer"),
  projectId: reference("a project"),
  attendees: attendees.optional(),
  outcomeNote: note,
});

const widestHours = [DEFAULT_VISIT_RULES.firstSlot, DEFAULT_VISIT_RULES.lastSlot].map(formatClock);
const slotClock = z.enum(SLOT_CLOCKS, {
  error: `Choose an hour or half hour from ${widestHours.join(" to ")}, written as HH:MM.`,
});

const visitRuleFields = z.object({
  firstSlot: slotClock,
  lastSlot: slotClock,
  slotCapacity: wholeNumberBetween("a number of parties", 1, MOST_PARTIES_IN_SLOT),
  weeklyOff: z
    .array(choice(WEEKDAYS, "a weekday"), { error: "Give a list of weekdays." })
    .transform((days) => WEEKDAYS.filter((day) => days.includes(day))),
  closedDates: z
    .array(date, { error: "Give a list of dates." })
    .max(MOST_CLOSED_DATES, `Keep at most ${MOST_CLOSED_DATES} closed dates.`)
    .transform((dates) => [...new Set(dates)].sort()),
});

/** Any of the rules. The server lays them over the present ones, and checks the whole. */
export const visitRulesChangeSchema = visitRuleFields.partial();
export const visitRulesSchema = visitRuleFields.refine(
  (rules) => rules.firstSlot <= rules.lastSlot,
  { path: ["lastSlot"], error: "The last slot cannot start before the first." },
);

const projectId = optional(reference("a project"));
const leadId = optional(reference("a lead"));

export const slotsQuery = z.object({
  from: optional(date),
  days: wholeNumberBetween("a number of days", 1, BOOKING_HORIZON_DAYS + 2).default(7),
});
export const plannerQuery = z.object({
  leadId,
  projectId,
  visitId: optional(reference("a visit")),
});
export const visitListQuery = listQuery({
  segment: optional(choice(["upcoming", "past"], "a segment")),
  status: optional(choice(VISIT_STATUSES, "a status")),
  memberId: optional(reference("a member")),
  leadId,
  projectId,
  search,
});
export const requestListQuery = listQuery({ projectId });
export const deskDayQuery = z.object({ projectId, date: optional(date) });
export const deskSearchQuery = z.object({
  projectId,
  search: text("a visit code, phone or name", TEXT_LIMITS.search),
});
