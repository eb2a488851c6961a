// A buyer's record in plain words, for its screen and its printed sheet.
import { formatPhone } from "../phone.js";
import { formatDate, formatMoment, indiaDate } from "../time.js";
import { describeFirst, formatArrival } from "./claims.js";

const visitOn = ({ scheduledAt }) => `visit of ${formatMoment(scheduledAt)}`;

const WHAT = {
  lead: ({ buyerName }) => `Lead added, as ${buyerName}`,
  phone_change: ({ fromPhone, toPhone }) =>
    `Lead's phone changed from ${formatPhone(fromPhone)} to ${formatPhone(toPhone)}`,
  request: ({ scheduledAt }) => `Visit asked for ${formatMoment(scheduledAt)}`,
  reschedule: ({ scheduledAt }) => `Visit moved to ${formatMoment(scheduledAt)}`,
  cancellation: (entry) => `Cancelled: ${visitOn(entry)}`,
  no_show: (entry) => `No-show: ${visitOn(entry)}`,
  arrival: ({ isFirst, isUndone }) => {
    if (isUndone) return "Arrived (undone)";
    return isFirst ? "Arrived first" : "Arrived";
  },
  undo: () => "Check-in undone",
  booking: ({ unitLabel }) => `Booking of ${unitLabel} submitted`,
  booking_confirmed: ({ unitLabel }) => `Booking of ${unitLabel} confirmed`,
  booking_cancelled: ({ unitLabel }) => `Booking of ${unitLabel} cancelled`,
};
export const ENTRY_KINDS = Object.keys(WHAT);

/** `{when, firm, what, entered, isLate}` */
export const describeEntry = (entry) => {
  const isLate = entry.at < entry.enteredAt;
  const by = entry.byName && `by ${entry.byName}`;
  const late = isLate && `on ${formatArrival({ at: entry.enteredAt })}`;
  return {
    when: formatArrival(entry),
    firm: entry.firmName ?? "Came directly",
    what: WHAT[entry.kind](entry),
    entered:
      by || late ? [isLate ? "Entered late" : "Entered", by, late].filter(Boolean).join(" ") : null,
    isLate,
  };
};

/** The name that the buyer first came under or, failing that, was first entered under. */
export const buyerNameIn = ({ entries }) =>
  (entries.find((entry) => entry.isFirst) ?? entries[0])?.buyerName ?? null;

/** `{title, detail}`: who holds the buyer now. */
export const describeStanding = ({ first, entries, claimDays }) => {
  if (first) {
    const detail = `That holds for ${claimDays} days, until ${formatDate(indiaDate(first.until))}.`;
    return { title: describeFirst(first), detail };
  }
  const lapsed = entries.filter((entry) => entry.isFirst).at(-1);
  return lapsed
    ? {
        title: "No claim holds now.",
        detail: `${describeFirst(lapsed)} That has run out, so the next arrival is first.`,
      }
    : { title: "This buyer has not come here yet.", detail: "The next arrival is first." };
};
