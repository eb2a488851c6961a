import * as z from "zod";
import { choice, optional, reference } from "./fields.js";
import { formatDate, indiaDate, shiftDate } from "./time.js";

export const PERIOD_LABELS = { month: "This month", year: "Year to date" };

/** How each figure is counted, wherever it is shown. */
export const FIGURE_NOTES = {
  leads: "Added in the period",
  visits: "Dated in the period, less the cancelled",
  bookings: "Made in the period, less the cancelled",
  conversion: "Bookings ÷ leads × 100",
  commission: "On the period's confirmed bookings, before tax",
};

const firstOfMonth = (date) => `${date.slice(0, 7)}-01`;

/**
 * The dates `from` and `to`, both included. The year runs from 1 April. It too ends with this
 * month, so that visits still to come never make the month's count the larger.
 */
export const periodAt = (kind, now) => {
  const month = firstOfMonth(indiaDate(now));
  const to = shiftDate(firstOfMonth(shiftDate(month, 31)), -1);
  if (kind === "month") return { kind, from: month, to, label: formatDate(month, "MMMM yyyy") };
  const year = Number(month.slice(0, 4)) - (month.slice(5, 7) < "04" ? 1 : 0);
  return { kind, from: `${year}-04-01`, to, label: `Since 1 April ${year}` };
};

/** A percentage to one decimal, or null when there are no leads. */
export const conversionOf = ({ leads, bookings }) =>
  leads === 0 ? null : Math.round((bookings * 1000) / leads) / 10;

export const formatConversion = (conversion) => (conversion === null ? "—" : `${conversion}%`);

export const performanceQuery = z.object({
  period: choice(Object.keys(PERIOD_LABELS), "a period").default("month"),
  memberId: optional(reference("a member")),
});
