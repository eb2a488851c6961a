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
import { inDateOrder, periodFields, subjectFields } from "../reports.js";
import { WEEKDAYS, formatClock, formatDay } from "../time.js";
import { VISIT_STATUSES } from "./actions.js";
import { INTEREST_LABELS } from "./arrivals.js";
import { CLAIM_DAYS } from "./claims.js";
import { BOOKING_HORIZON_DAYS, DEFAULT_VISIT_RULES, SLOT_CLOCKS, rulesOn } from "./slots.js";

export { CLAIM_DAYS };

export const PARTY_SIZE = { least: 1, usual: 2, most: 10 };
export const MAX_PARTIES_IN_SLOT = 100;
export const MAX_CLOSED_DATES = 366;
export const MAX_AT_ONCE = 5000;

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

// Staff may name a buyer whom the firm has not entered, in place of a lead.
const buyerFields = {
  leadId: optional(reference("a lead")),
  name: optional(text("the buyer's name")),
  phone: optional(anyPhone),
  partnerId: optional(reference("a firm")),
};

const requireBuyer = (noBuyer) => (buyer, context) => {
  const refuse = (field, message) => context.addIssue({ code: "custom", path: [field], message });
  const { leadId, name, phone, partnerId, direct } = buyer;
  if (direct && (leadId || partnerId)) {
    return refuse("direct", "A buyer comes with a firm or directly, and not both.");
  }
  if (leadId) return;
  if (!name && !phone) return refuse("leadId", noBuyer);
  if (!name) refuse("name", "Enter the buyer's name.");
  if (!phone) refuse("phone", "Enter the buyer's phone number.");
  if (!partnerId && !direct) refuse("partnerId", "Choose the firm.");
};

export const visitBookingSchema = visitRequestSchema
  .extend(buyerFields)
  .superRefine(requireBuyer("Choose a lead."));

export const versionSchema = z.object({ version });
export const cancelSchema = z.object({ reason: optional(reason), version });
export const rejectSchema = z.object({ reason, version });
export const rescheduleSchema = z.object({
  scheduledAt: instant,
  attendees: attendees.optional(),
  reason: optional(reason),
  version,
});

const arrivalFields = {
  attendees: attendees.optional(),
  outcomeNote: note,
  arrivedAt: optional(instant),
  reason: optional(reason),
};
export const checkInSchema = z.object({ ...arrivalFields, version });

export const feedbackSchema = z.object({
  interest: optional(choice(Object.keys(INTEREST_LABELS), "the buyer's interest")),
  note,
  host: optional(text("who shows them round")),
});

export const manyVisitsSchema = z.object({
  visits: z
    .array(z.object({ id: reference("a visit"), version }), { error: "Choose the visits." })
    .min(1, "Choose at least one visit.")
    .max(MAX_AT_ONCE, `Choose at most ${MAX_AT_ONCE} visits at once.`),
});
export const cancelManySchema = manyVisitsSchema.extend({ reason });
export const moveManySchema = manyVisitsSchema.extend({ date, reason });

export const walkInLookupSchema = z.object({
  projectId: reference("a project"),
  phone: anyPhone,
});
export const walkInSchema = z
  .object({
    projectId: reference("a project"),
    ...buyerFields,
    direct: z.boolean({ error: "Give true or false." }).optional(),
    ...arrivalFields,
  })
  .superRefine(requireBuyer("Choose the firm that brought the buyer."));

const widestHours = [DEFAULT_VISIT_RULES.firstSlot, DEFAULT_VISIT_RULES.lastSlot].map(formatClock);
const slotClock = z.enum(SLOT_CLOCKS, {
  error: `Choose an hour or half hour from ${widestHours.join(" to ")}, written as HH:MM.`,
});

const dayRules = z.object({
  firstSlot: slotClock,
  lastSlot: slotClock,
  slotCapacity: wholeNumberBetween("a number of parties", 1, MAX_PARTIES_IN_SLOT),
});

const specialDates = z
  .array(dayRules.partial().extend({ date }), { error: "Give a list of dates with their rules." })
  .max(MAX_CLOSED_DATES, `Keep at most ${MAX_CLOSED_DATES} special dates.`)
  .refine(
    (all) => new Set(all.map((special) => special.date)).size === all.length,
    "Give each date once.",
  )
  .transform((all) => all.sort((a, b) => a.date.localeCompare(b.date)));

const visitRuleFields = dayRules.extend({
  weeklyOff: z
    .array(choice(WEEKDAYS, "a weekday"), { error: "Give a list of weekdays." })
    .transform((days) => WEEKDAYS.filter((day) => days.includes(day))),
  closedDates: z
    .array(date, { error: "Give a list of dates." })
    .max(MAX_CLOSED_DATES, `Keep at most ${MAX_CLOSED_DATES} closed dates.`)
    .transform((dates) => [...new Set(dates)].sort()),
  specialDates,
  autoConfirm: z.boolean({ error: "Give true or false." }),
  claimDays: wholeNumberBetween("a number of days", CLAIM_DAYS.least, CLAIM_DAYS.most),
});

/** Any of the rules. The server lays them over the present ones, and checks the whole. */
export const visitRulesChangeSchema = visitRuleFields.partial();
export const visitRulesSchema = visitRuleFields.superRefine((rules, context) => {
  const refuse = (field, message) => context.addIssue({ code: "custom", path: [field], message });
  const isBackwards = ({ firstSlot, lastSlot }) => firstSlot > lastSlot;
  if (isBackwards(rules)) return refuse("lastSlot", "The last slot cannot start before the first.");
  const special = rules.specialDates.find((one) => isBackwards(rulesOn(rules, one.date)));
  if (!special) return;
  refuse(
    "specialDates",
    `On ${formatDay(special.date)}, the last slot would start before the first.`,
  );
});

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
export const visitListQuery = inDateOrder(
  listQuery({
    segment: optional(choice(["upcoming", "past"], "a segment")),
    status: optional(choice(VISIT_STATUSES, "a status")),
    memberId: optional(reference("a member")),
    leadId,
    ...subjectFields,
    ...periodFields,
    search,
  }),
);
export const requestListQuery = listQuery({ projectId });
export const selectionQuery = z.object({
  of: choice(["requests", "outcome-due"], "what to select"),
  projectId,
});
export const deskDayQuery = z.object({ projectId, date: optional(date) });
export const deskSearchQuery = z.object({
  projectId,
  search: text("a visit code, phone or name", TEXT_LIMITS.search),
});
