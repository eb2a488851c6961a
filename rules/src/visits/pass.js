// The buyer's pass, and what a buyer or an agent can say of a visit without changing it.
import * as z from "zod";
import { choice, wholeNumberBetween } from "../fields.js";
import {
  DAY,
  atIndiaTime,
  formatMoment,
  indiaClock,
  indiaDate,
  shiftDate,
  shiftInstant,
} from "../time.js";
import { isOpen, nextReminder } from "./actions.js";

const PASS_LASTS = 7 * DAY;
const QUIET_HOURS = { from: "21:00", until: "08:00" };
const MAX_MINUTES_LATE = 240;

/** The most that one firm's own acts can send to one number. */
export const BUYER_MESSAGES_A_DAY = 10;

export const passHasEnded = (visit, now) => now >= shiftInstant(visit.scheduledAt, PASS_LASTS);

/** When the quiet hours that hold this instant end, or null outside them. */
export const quietUntil = (instant) => {
  const [date, clock] = [indiaDate(instant), indiaClock(instant)];
  if (clock < QUIET_HOURS.until) return atIndiaTime(date, QUIET_HOURS.until);
  return clock < QUIET_HOURS.from ? null : atIndiaTime(shiftDate(date, 1), QUIET_HOURS.until);
};

/** A reminder holds until the next one, or until the visit. */
export const reminderHoldsUntil = (visit, madeAt) =>
  nextReminder(visit, madeAt) ?? visit.scheduledAt;

/** The buyer taps `choice` and reads `thanks`. Everyone else reads `label`. */
export const ANSWERS = {
  coming: {
    choice: "I'm coming",
    label: "Coming",
    tone: "success",
    thanks: "Thank you. Your agent and the site desk know that you are coming.",
  },
  late: {
    choice: "Running late",
    label: "Running late",
    tone: "warning",
    thanks: "Your agent and the site desk know that you are running late.",
  },
  another_day: {
    choice: "I need another day",
    label: "Needs another day",
    tone: "danger",
    thanks: "Your agent has been told. This time stays booked until they move it.",
  },
};

export const answer = choice(Object.keys(ANSWERS), "an answer");

export const headsUpSchema = z
  .object({
    answer,
    minutes: wholeNumberBetween("a number of minutes", 1, MAX_MINUTES_LATE).nullish(),
  })
  .refine((given) => given.answer === "late" || !given.minutes, {
    path: ["minutes"],
    error: "Give minutes only for a buyer who is running late.",
  });

/** Why nobody can answer for this visit now, or null. The last hour is no bar. */
export const headsUpProblem = (visit, now) =>
  isOpen(visit, now)
    ? null
    : { code: "wrong_status", message: "This visit is no longer expected, so it takes no answer." };

/** `{label, tone}` */
export const describeHeadsUp = ({ answer, minutes }) => ({
  label: minutes ? `${minutes} min late` : ANSWERS[answer].label,
  tone: ANSWERS[answer].tone,
});

/** A cancelled visit can be shared too, so that its buyer does not set out. */
export const canSharePass = (visit, now) =>
  isOpen(visit, now) || (visit.status === "cancelled" && !passHasEnded(visit, now));

const STANDING = {
  requested: "is requested for",
  confirmed: "is confirmed for",
  cancelled: "is cancelled. It was for",
};

/** What an agent sends the buyer. It ends with the link, so that nothing sticks to that. */
export const messageToShare = (visit, link) =>
  [
    `Hello ${visit.leadName}, your visit to ${visit.projectName} ${STANDING[visit.status]} ${formatMoment(visit.scheduledAt)}.`,
    `Your agent is ${visit.memberName}.`,
    `${visit.status === "cancelled" ? "Details" : "Directions and your gate code"}: ${link}`,
  ].join(" ");
