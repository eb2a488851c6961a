// What the desk should know before it acts on a visit. No firm ever sees these.
import { formatDate, formatMoment, formatTime, indiaDate } from "../time.js";
import { isOpen } from "./actions.js";
import { timetableRefusal } from "./slots.js";

const flag = (code, tone, message) => ({ code, tone, message });
const arrivalTime = ({ at }) => `${formatDate(indiaDate(at))}, ${formatTime(at)}`;

/**
 * Flags on one firm's bringing of one buyer to one project. `arrivals` are that buyer's check-ins
 * there, earliest first, and `expected` the open visits.
 */
export const firmFlags = (partnerId, { firmStatus, arrivals, expected }) => {
  const isRival = (row) => row.partnerId !== partnerId;
  const [came, coming] = [arrivals.find(isRival), expected.find(isRival)];
  const flags = [];
  if (came && came === arrivals[0]) {
    const message = `${came.firmName} brought this buyer first, on ${arrivalTime(came)}.`;
    flags.push(flag("other_firm_first", "danger", message));
  } else if (came) {
    const message = `This firm brought the buyer first, on ${arrivalTime(arrivals[0])}. ${came.firmName} did on ${arrivalTime(came)}.`;
    flags.push(flag("this_firm_first", "info", message));
  }
  if (coming) {
    const message = `${coming.firmName} has also booked this buyer, for ${formatMoment(coming.scheduledAt)}.`;
    flags.push(flag("other_firm_expected", "warning", message));
  }
  if (firmStatus === "suspended") {
    flags.push(flag("firm_suspended", "danger", "This firm is suspended."));
  }
  return flags;
};

export const visitFlags = (visit, { now, visitRules, ...buyer }) => {
  const outside = isOpen(visit, now) && timetableRefusal(visitRules, visit.scheduledAt);
  return [
    ...firmFlags(visit.partnerId, buyer),
    ...(outside ? [flag("outside_rules", "warning", outside.message)] : []),
  ];
};

/** Why these rules would leave an open visit in need of moving, or null. */
export const misfitUnder = (visitRules, scheduledAt, taken) =>
  timetableRefusal(visitRules, scheduledAt)?.message ??
  (taken > visitRules.slotCapacity
    ? `Its slot holds ${taken} parties, and would take ${visitRules.slotCapacity}.`
    : null);
