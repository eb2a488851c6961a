// What the desk should know before it acts on a visit. No firm ever sees these.
import { formatMoment, indiaDate } from "../time.js";
import { isOpen } from "./actions.js";
import { claimOverVisit, describeFirst, formatArrival, presentClaim } from "./claims.js";
import { rulesOn, timetableProblem } from "./slots.js";

const flag = (code, tone, message) => ({ code, tone, message });

const claimFlag = (partnerId, { first, arrivals }) => {
  if (first.partnerId !== partnerId) {
    const code = first.partnerId ? "other_firm_first" : "came_directly";
    return flag(code, "danger", describeFirst(first));
  }
  const later = arrivals.find((arrival) => arrival.partnerId !== partnerId);
  if (!later) return null;
  const other = later.partnerId ? `${later.firmName} did` : "They came directly";
  const message = `This firm brought the buyer first, on ${formatArrival(first)}. ${other} on ${formatArrival(later)}.`;
  return flag("this_firm_first", "info", message);
};

/**
 * Flags on one firm's bringing of one buyer to one project. `claim` is the one that holds there,
 * if any, and `expected` the buyer's open visits.
 */
export const firmFlags = (partnerId, { firmStatus, claim, expected }) => {
  const coming = expected.find((visit) => visit.partnerId !== partnerId);
  return [
    claim && claimFlag(partnerId, claim),
    coming &&
      flag(
        "other_firm_expected",
        "warning",
        `${coming.firmName} has also booked this buyer, for ${formatMoment(coming.scheduledAt)}.`,
      ),
    firmStatus === "suspended" && flag("firm_suspended", "danger", "This firm is suspended."),
  ].filter(Boolean);
};

const openVisitFlags = (visit, { now, visitRules, leadStatus }) => {
  const outside = timetableProblem(visitRules, visit.scheduledAt);
  const isOverdue = visit.status === "requested" && now > visit.scheduledAt;
  return [
    outside && flag("outside_rules", "warning", outside.message),
    isOverdue && flag("time_passed", "warning", "Its time has passed."),
    leadStatus === "lost" && flag("lead_lost", "danger", "The firm has marked this lead lost."),
  ].filter(Boolean);
};

/** A visit that took place is flagged by the claim that held then, and any other by today's. */
export const visitFlags = (visit, facts) => {
  const { now, claims, firmStatus, expected } = facts;
  const claim = claimOverVisit(claims, visit.id) ?? presentClaim(claims, now);
  return [
    ...firmFlags(visit.partnerId, { firmStatus, claim, expected }),
    ...(isOpen(visit, now) ? openVisitFlags(visit, facts) : []),
  ];
};

/** What staff are asked about before they confirm a request. */
export const doubtsOf = (visit) => visit.flags.filter(({ tone }) => tone !== "info");

/** Whether the buyer's record tells more of this flag. */
export const isAboutRecord = ({ code }) => /^(other_firm|this_firm|came_directly)/.test(code);

/** Why these rules would leave an open visit in need of moving, or null. */
export const misfitUnder = (visitRules, scheduledAt, taken) => {
  const { slotCapacity } = rulesOn(visitRules, indiaDate(scheduledAt));
  return (
    timetableProblem(visitRules, scheduledAt)?.message ??
    (taken > slotCapacity
      ? `Its slot holds ${taken} parties, and would take ${slotCapacity}.`
      : null)
  );
};
