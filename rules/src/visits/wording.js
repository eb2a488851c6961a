// A visit in plain words.
import { formatPhone } from "../phone.js";
import { countOf } from "../text.js";
import { formatMoment } from "../time.js";
import { isOpen } from "./actions.js";
import { formatVisitCode } from "./code.js";

export const partyOf = (attendees) => countOf(attendees, "person", "people");

const WORDING = {
  requested: ["Requested", "warning", "Waiting for the site desk to confirm."],
  confirmed: ["Confirmed", "success", "The site desk is expecting the buyer."],
  unmarked: ["Outcome due", "warning", "The site desk has not yet recorded this visit."],
  completed: ["Completed", "info", "The site desk checked the buyer in."],
  cancelled: ["Cancelled", "neutral", "This visit was cancelled."],
  lapsed: ["Not confirmed", "neutral", "The site desk did not confirm this visit in time."],
  no_show: ["No-show", "danger", "The site desk recorded that the buyer did not come."],
};

/** The status, or `lapsed` or `unmarked` for a visit that nobody settled. */
export const stateOf = (visit, now) => {
  if (visit.status === "cancelled" && visit.lapsed) return "lapsed";
  // A list kept offline can outlive the day of its visits.
  if (visit.status === "requested" && !isOpen(visit, now)) return "lapsed";
  if (visit.status === "confirmed" && !isOpen(visit, now)) return "unmarked";
  return visit.status;
};

/** `{label, tone, sentence}` */
export const describeStatus = (visit, now) => {
  const [label, tone, sentence] = WORDING[stateOf(visit, now)];
  return { label, tone, sentence };
};

/** For someone who is acting on a visit that another person has changed meanwhile. */
export const describeChange = (visit, now) => {
  const { leadName, scheduledAt, attendees } = visit;
  const facts = [describeStatus(visit, now).label, formatMoment(scheduledAt), partyOf(attendees)];
  return `Someone has just changed ${leadName}'s visit. It is now: ${facts.join(", ")}.`;
};

/** Where a visit was moved to, and the size of its party if that changed too. */
export const describeMove = ({ scheduledAt, attendees, previous }) =>
  previous && previous.attendees !== attendees
    ? `${formatMoment(scheduledAt)}, now for ${partyOf(attendees)}`
    : formatMoment(scheduledAt);

const EVENTS = {
  request: ({ scheduledAt }) => `Requested for ${formatMoment(scheduledAt)}`,
  book: ({ scheduledAt }) => `Booked by the site desk for ${formatMoment(scheduledAt)}`,
  confirm: ({ attendees, previous }) =>
    previous && previous.attendees !== attendees
      ? `Confirmed, now for ${partyOf(attendees)}`
      : "Confirmed",
  "auto-confirm": () => "Confirmed by the project's rule",
  feedback: () => "Feedback recorded",
  reject: () => "Rejected",
  reschedule: (event) => `Moved to ${describeMove(event)}`,
  attendees: ({ attendees }) => `Party changed to ${partyOf(attendees)}`,
  cancel: () => "Cancelled",
  complete: ({ attendees }) => `Checked in, ${partyOf(attendees)}`,
  "no-show": () => "Marked as a no-show",
  undo: ({ status }) => `Undone: now ${WORDING[status][0].toLowerCase()}`,
  "walk-in": ({ attendees }) => `Walked in, ${partyOf(attendees)}`,
  lapse: () => "Lapsed",
};

/** One line of a visit's history. An event holds the visit's state after it. */
export const describeEvent = (event) => EVENTS[event.action](event);

/** What a map can find: the address or else the project's name, and always the city. */
export const placeOf = ({ projectAddress, projectName, projectCity = "" }) => {
  const place = projectAddress ?? projectName;
  return place.toLowerCase().includes(projectCity.toLowerCase())
    ? place
    : `${place}, ${projectCity}`;
};

/** What the buyer needs to know, for a message or a calendar entry. */
export const detailsForBuyer = (visit) =>
  [
    `Site visit to ${visit.projectName}`,
    `${formatMoment(visit.scheduledAt)} (India time), ${partyOf(visit.attendees)}`,
    visit.status === "requested" && "Waiting for the site desk to confirm",
    `Code for the gate: ${formatVisitCode(visit.code)}`,
    visit.projectAddress && `Address: ${visit.projectAddress}`,
    visit.deskPhone && `Site desk: ${formatPhone(visit.deskPhone)}`,
  ]
    .filter(Boolean)
    .join("\n");
