import * as z from "zod";
import { HOUR, formatMoment, indiaDate, shiftInstant } from "#rules/time";
import { AWAITED_STATUSES, VISIT_STATUSES, dayEndOf, isOpen } from "#rules/visits/actions";
import { describeFeedback } from "#rules/visits/arrivals";
import { formatVisitCode } from "#rules/visits/code";
import { ANSWERS, quietUntil, reminderHoldsUntil } from "#rules/visits/pass";
import { describeMove, describeStatus, partyOf } from "#rules/visits/wording";
import { toAgent, toOwnerOf, toStaff } from "../../notices/readers.js";
import { factsOf, feedback, noticeAbout, orNull, text } from "./facts.js";

const VISIT = {
  version: z.int(),
  status: z.enum(VISIT_STATUSES),
  lapsed: z.coerce.boolean(),
  scheduledAt: text,
  attendees: z.int(),
  leadId: text,
  leadName: text,
  leadPhone: text,
  projectId: text,
  projectName: text,
  partnerId: text,
  memberId: text,
  memberName: text,
  askedByOwner: z.coerce.boolean().default(false),
  reason: orNull(text),
};
const previous = z.object({ scheduledAt: text, attendees: z.int() });

const who = ({ by }) => (by?.firmName ? `${by.name} (${by.firmName})` : "The site desk");
const which = (visit) => `${visit.leadName}'s visit to ${visit.projectName}`;
const when = (visit) => formatMoment(visit.scheduledAt);
const whole = (visit) => `${which(visit)} on ${when(visit)}`;

const notice = noticeAbout("visit");
const AGENT = (visit) => [toAgent(visit.memberId)];
const DESK = (visit) => [toStaff("desk", visit.projectId)];
/** Whoever asked hears the desk's answer. */
const ASKERS = (visit) => [
  ...AGENT(visit),
  ...(visit.askedByOwner ? [toOwnerOf(visit.partnerId)] : []),
];
/** The desk does not need telling of what a colleague did, or of what the rule confirms. */
const AGENT_AND_DESK = (visit) =>
  visit.by?.role === "staff"
    ? ASKERS(visit)
    : [...AGENT(visit), ...(visit.autoConfirmed ? [] : DESK(visit))];
const autoConfirmed = z.boolean().default(false);

const isUnchanged = ({ data }, visit) =>
  visit.status === data.status && visit.scheduledAt === data.scheduledAt;
// The desk can confirm or cancel after the start, and that is news for a while.
const isInTime = ({ timestamp }, visit, now) =>
  now < visit.scheduledAt || now < shiftInstant(timestamp, HOUR);
const stillHolds = (event, visit, now) =>
  isUnchanged(event, visit) &&
  (!AWAITED_STATUSES.includes(visit.status) || isInTime(event, visit, now));

const yours = (visit) => `visit to ${visit.projectName}`;
const gate = (visit) => `Gate code: ${formatVisitCode(visit.code)}.`;
// A reason is written for the agent or the desk, so the buyer is not given it. Nor are they told
// when the desk tidies away a visit of an earlier day.
const calledOff = (visit, event, now) =>
  isInTime(event, visit, now) &&
  event.timestamp < dayEndOf(visit) &&
  `Your ${yours(visit)} on ${when(visit)} is cancelled. Your agent, ${visit.memberName}, can book another.`;

const headsUp = z.object({
  answer: z.enum(Object.keys(ANSWERS)),
  minutes: orNull(z.int()),
  from: z.enum(["buyer", "agent"]),
  at: text,
});
const describeAnswer = ({ answer, minutes }) =>
  ({
    coming: "is coming to",
    late: `is running ${minutes ? `${minutes} min ` : ""}late for`,
    another_day: "needs another day for",
  })[answer];

/** The agent's notice is also their message. `forBuyer(visit now, event, now)` is the buyer's. */
const visitEvent = (noticeType, { summary, facts, audiences = AGENT, says, ...messages }) => ({
  summary,
  data: factsOf({ ...VISIT, ...facts }),
  notices: (visit, now) => {
    const reason = visit.reason ? ` Reason: ${visit.reason}` : "";
    const words = `${says(visit, now)}${reason}`;
    return audiences(visit).map((to) => notice(to, noticeType, visit.id, words));
  },
  messages: { about: "visit", holds: stillHolds, ...messages },
});

export default {
  "visit.requested": visitEvent("visit_requested", {
    summary: "A visit was requested",
    facts: { autoConfirmed },
    audiences: AGENT_AND_DESK,
    says: (visit) => `${who(visit)} requested ${whole(visit)}.`,
  }),
  "visit.confirmed": visitEvent("visit_confirmed", {
    summary: "A visit was confirmed, by the desk or by the project's rule, or booked by the desk",
    facts: { bookedByDesk: z.boolean().default(false) },
    audiences: ASKERS,
    says: (visit) =>
      visit.bookedByDesk
        ? `${who(visit)} booked ${whole(visit)}.`
        : `${whole(visit)} is confirmed.`,
    forBuyer: (visit) => `Your ${yours(visit)} is confirmed for ${when(visit)}. ${gate(visit)}`,
  }),
  "visit.rejected": visitEvent("visit_rejected", {
    summary: "The desk rejected a request",
    audiences: ASKERS,
    says: (visit) => `${who(visit)} rejected ${whole(visit)}.`,
    forBuyer: calledOff,
  }),
  "visit.rescheduled": visitEvent("visit_rescheduled", {
    summary: "A visit was moved",
    facts: { previous, autoConfirmed },
    audiences: AGENT_AND_DESK,
    says: (visit) => `${who(visit)} moved ${which(visit)} to ${describeMove(visit)}.`,
    forBuyer: (visit) =>
      `Your ${yours(visit)} has moved to ${when(visit)}. ${visit.status === "confirmed" ? gate(visit) : "The site desk has yet to confirm it."}`,
  }),
  "visit.attendees_changed": visitEvent("visit_attendees", {
    summary: "Only the size of the party changed",
    facts: { previous },
    says: (visit) => `${who(visit)} changed ${whole(visit)} to ${partyOf(visit.attendees)}.`,
    holds: (event, visit, now) =>
      stillHolds(event, visit, now) && visit.attendees === event.data.attendees,
  }),
  "visit.cancelled": visitEvent("visit_cancelled", {
    summary: "A visit was cancelled, by itself or with its lead",
    facts: { leadLost: z.boolean().default(false) },
    // The agent has the notice that the lead is lost.
    audiences: (visit) => (visit.leadLost ? DESK(visit) : AGENT_AND_DESK(visit)),
    says: (visit) =>
      visit.leadLost
        ? `${visit.leadName} is no longer coming to ${visit.projectName} on ${when(visit)}.`
        : `${who(visit)} cancelled ${whole(visit)}.`,
    forBuyer: calledOff,
  }),
  "visit.completed": visitEvent("visit_completed", {
    summary: "The buyer was checked in",
    says: (visit) => `${whole(visit)} is completed.`,
  }),
  "visit.feedback": visitEvent("visit_feedback", {
    summary: "The desk recorded or corrected how the tour went",
    facts: { feedback, isCorrection: z.boolean() },
    says: (visit) =>
      `${who(visit)} ${visit.isCorrection ? "corrected its feedback on" : "gave feedback on"} ${which(visit)}. ${describeFeedback(visit.feedback) || "There is now none."}`,
    holds: ({ data }, visit) =>
      visit.feedback?.interest === data.feedback.interest &&
      visit.feedback.note === data.feedback.note,
  }),
  "visit.no_show": visitEvent("visit_no_show", {
    summary: "The buyer did not come",
    says: (visit) => `${whole(visit)} was marked as a no-show.`,
  }),
  "visit.undone": visitEvent("visit_undone", {
    summary: "A check-in or no-show was undone",
    says: (visit, now) =>
      `${who(visit)} corrected ${whole(visit)}. Its status is now: ${describeStatus(visit, now).label}.`,
  }),
  "visit.lapsed": visitEvent("visit_lapsed", {
    summary: "A request's day ended with no answer",
    audiences: ASKERS,
    says: (visit) => `${whole(visit)} was not confirmed in time. You can book it again.`,
  }),
  "visit.reminder": visitEvent("visit_reminder", {
    summary: "A confirmed visit is a day, or two hours, away",
    facts: { onlyForBuyer: z.boolean().default(false) },
    audiences: (visit) => (visit.onlyForBuyer ? [] : AGENT(visit)),
    says: (visit) => `Reminder: ${which(visit)} is on ${when(visit)}.`,
    isReminder: true,
    holds: (event, visit, now) =>
      isUnchanged(event, visit) && now < reminderHoldsUntil(visit, event.timestamp),
    forBuyer: (visit, { timestamp }, now) =>
      !quietUntil(timestamp) &&
      !quietUntil(now) &&
      `Reminder: your ${yours(visit)} is on ${when(visit)}. ${gate(visit)}`,
  }),
  "visit.heads_up": visitEvent("visit_heads_up", {
    summary: "The buyer or the agent said whether the buyer is coming",
    facts: { headsUp },
    // The desk sees every answer on its row, and is alerted to those that upset its day.
    audiences: (visit) =>
      visit.headsUp.answer !== "coming" &&
      indiaDate(visit.headsUp.at) === indiaDate(visit.scheduledAt)
        ? AGENT_AND_DESK(visit)
        : AGENT(visit),
    says: (visit) => {
      const source = visit.by ? `${who(visit)} says that ` : "";
      return `${source}${visit.leadName} ${describeAnswer(visit.headsUp)} the ${yours(visit)} on ${when(visit)}.`;
    },
    holds: (event, visit, now) =>
      visit.headsUp?.answer === event.data.headsUp.answer &&
      isOpen(visit, now) &&
      isInTime(event, visit, now),
  }),
};
