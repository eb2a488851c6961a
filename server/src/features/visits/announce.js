// Who hears of a change to a visit, and in what words. `notify` leaves out whoever made it.
import { formatMoment } from "#rules/time";
import { describeStatus, partyOf } from "#rules/visits/wording";
import { isAgent, notify, toAgent } from "../notices/notify.js";

const toAgentAndDesk = (memberId) => (members) =>
  members.where((eb) => eb("members.role", "=", "staff").or(isAgent(memberId)));

const which = (visit) => `${visit.leadName}'s visit to ${visit.projectName}`;
const when = (visit) => formatMoment(visit.scheduledAt);
const whole = (visit) => `${which(visit)} on ${when(visit)}`;

const TEXTS = {
  requested: (visit, who) => `${who} requested ${whole(visit)}.`,
  confirmed: (visit) => `${whole(visit)} is confirmed.`,
  rejected: (visit, who) => `${who} declined ${whole(visit)}.`,
  rescheduled: (visit, who) => `${who} moved ${which(visit)} to ${when(visit)}.`,
  attendees: (visit, who) => `${who} changed ${whole(visit)} to ${partyOf(visit.attendees)}.`,
  cancelled: (visit, who) => `${who} cancelled ${whole(visit)}.`,
  completed: (visit) => `${whole(visit)} is completed.`,
  no_show: (visit) => `${whole(visit)} was marked as a no-show.`,
  undone: (visit, who, now) =>
    `${who} corrected ${whole(visit)}. Its status is now: ${describeStatus(visit, now).label}.`,
  lapsed: (visit) => `${whole(visit)} was not confirmed in time. You can book it again.`,
  reminder: (visit) => `Reminder: ${which(visit)} is on ${when(visit)}.`,
};

// The desk hears of these when a partner does them.
const OF_INTEREST_TO_DESK = ["requested", "rescheduled", "cancelled"];

const nameOf = (caller) =>
  caller?.partner ? `${caller.name} (${caller.partner.firmName})` : "The site desk";

export const announce = (ctx, what, visit, reason) => {
  const toDesk = ctx.caller?.partner && OF_INTEREST_TO_DESK.includes(what);
  const text = TEXTS[what](visit, nameOf(ctx.caller), ctx.now);
  return notify(ctx, (toDesk ? toAgentAndDesk : toAgent)(visit.memberId), {
    type: `visit_${what}`,
    targetType: "visit",
    targetId: visit.id,
    text: reason ? `${text} Reason: ${reason}` : text,
  });
};
