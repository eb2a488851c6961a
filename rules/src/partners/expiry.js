import { countOf } from "../text.js";
import {
  daysBetween,
  endOfIndiaDay,
  formatDate,
  indiaDate,
  shiftDate,
  startOfIndiaDay,
} from "../time.js";

export const REMINDER_DAYS = [90, 30, 7, 1];
export const WARNING_DAYS = 30;

/** Zero on the last day that the registration holds. */
export const daysToExpiry = (expiry, now) => daysBetween(indiaDate(now), expiry);

/** A registration holds through the end of its expiry date. */
export const expiresAt = endOfIndiaDay;

/** Why a certificate with this expiry cannot be sent or approved now, or null. */
export const expiryProblem = (expiry, now) => {
  const days = daysToExpiry(expiry, now);
  if (days > 0) return null;
  const when = days === 0 ? "expires today" : `expired on ${formatDate(expiry)}`;
  return `This registration ${when}. The expiry date must be in the future.`;
};

/** Whether a submission that waits has reached its expiry date, and so cannot be approved. */
export const hasLapsed = ({ status, reraExpiry }, now) =>
  status === "pending" && daysToExpiry(reraExpiry, now) <= 0;

/** `{title, note}` if a new expiry date comes before the approved one, or else null. */
export const shorteningOf = (approved, asked) =>
  approved && asked && asked < approved
    ? {
        title: "This would end the registration sooner",
        note: `It would end on ${formatDate(asked)}, and now holds until ${formatDate(approved)}.`,
      }
    : null;

/** When the owner is next reminded, or null once the last reminder has gone. */
export const nextReminderAt = (expiry, now) =>
  REMINDER_DAYS.map((days) => startOfIndiaDay(shiftDate(expiry, -days))).find((at) => at > now) ??
  null;

const NEAR = { "-1": "expired yesterday", 0: "expires today", 1: "expires tomorrow" };

/** `expires in 12 days`, `expired 3 days ago` */
export const describeExpiry = (expiry, now) => {
  const days = daysToExpiry(expiry, now);
  const span = countOf(Math.abs(days), "day");
  return NEAR[days] ?? (days > 0 ? `expires in ${span}` : `expired ${span} ago`);
};
