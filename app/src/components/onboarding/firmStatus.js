import { REMINDER_DAYS, WARNING_DAYS, daysToExpiry, describeExpiry } from "#rules/partners/expiry";
import { formatDate, formatTime, indiaDate } from "#rules/time";

const STATUS_CHIPS = {
  pending: { label: "Pending", tone: "warning" },
  approved: { label: "Approved", tone: "success" },
  rejected: { label: "Rejected", tone: "danger" },
  suspended: { label: "Suspended", tone: "danger" },
  replaced: { label: "Replaced", tone: "neutral" },
  withdrawn: { label: "Withdrawn", tone: "neutral" },
  split: { label: "Decided in parts", tone: "neutral" },
};

/** A StatusChip's props, for a firm or a submission. */
export const statusChipOf = ({ status }) => STATUS_CHIPS[status];

/** A StatusChip's props, for how long a registration has left. */
export const expiryChipOf = ({ reraExpiry }, now) => {
  const days = daysToExpiry(reraExpiry, now);
  if (days > REMINDER_DAYS[0]) {
    return { label: `RERA valid for ${days.toLocaleString("en-IN")} days`, tone: "neutral" };
  }
  const soon = days <= WARNING_DAYS ? "warning" : "info";
  return { label: `RERA ${describeExpiry(reraExpiry, now)}`, tone: days < 0 ? "danger" : soon };
};

/** A Banner's or a StatusHero's props, for a submission that reached its expiry date as it waited. */
export const lapseOf = ({ reraExpiry }) => ({
  icon: "alert-circle",
  tone: "danger",
  title: "A renewed certificate is needed",
  message: `What you sent can no longer be approved, as its registration runs only to ${formatDate(reraExpiry)}.`,
});

/** `7 Jan 2030, 9:00 am`. A firm's history runs over years. */
export const formatStamp = (instant) => `${formatDate(indiaDate(instant))}, ${formatTime(instant)}`;
