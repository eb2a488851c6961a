import * as z from "zod";
import { formatMoment } from "#rules/time";
import { VISIT_STATUSES } from "#rules/visits/actions";
import { describeMove, describeStatus, partyOf } from "#rules/visits/wording";
import { toAgent, toStaff } from "../../notices/readers.js";
import { factsOf, noticeAbout, orNull, text } from "./facts.js";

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
/** The desk does not need telling of what a colleague did. */
const AGENT_AND_DESK = (visit) => [
  ...AGENT(visit),
  ...(visit.by?.role === "staff" ? [] : DESK(visit)),
];

const visitEvent = (noticeType, { summary, facts, audiences = AGENT, says }) => ({
  summary,
  data: factsOf({ ...VISIT, ...facts }),
  notices: (visit, now) => {
    const reason = visit.reason ? ` Reason: ${visit.reason}` : "";
    const words = `${says(visit, now)}${reason}`;
    return audiences(visit).map((to) => notice(to, noticeType, visit.id, words));
  },
});

export default {
  "visit.requested": visitEvent("visit_requested", {
    summary: "A visit was requested",
    audiences: AGENT_AND_DESK,
    says: (visit) => `${who(visit)} requested ${whole(visit)}.`,
  }),
  "visit.confirmed": visitEvent("visit_confirmed", {
    summary: "A visit was confirmed",
    says: (visit) => `${whole(visit)} is confirmed.`,
  }),
  "visit.rejected": visitEvent("visit_rejected", {
    summary: "The desk declined a request",
    says: (visit) => `${who(visit)} declined ${whole(visit)}.`,
  }),
  "visit.rescheduled": visitEvent("visit_rescheduled", {
    summary: "A visit was moved",
    facts: { previous },
    audiences: AGENT_AND_DESK,
    says: (visit) => `${who(visit)} moved ${which(visit)} to ${describeMove(visit)}.`,
  }),
  "visit.attendees_changed": visitEvent("visit_attendees", {
    summary: "Only the size of the party changed",
    facts: { previous },
    says: (visit) => `${who(visit)} changed ${whole(visit)} to ${partyOf(visit.attendees)}.`,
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
  }),
  "visit.completed": visitEvent("visit_completed", {
    summary: "The buyer was checked in",
    says: (visit) => `${whole(visit)} is completed.`,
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
    says: (visit) => `${whole(visit)} was not confirmed in time. You can book it again.`,
  }),
  "visit.reminder": visitEvent("visit_reminder", {
    summary: "A confirmed visit is a day, or two hours, away",
    says: (visit) => `Reminder: ${which(visit)} is on ${when(visit)}.`,
  }),
};
