// An instant is ISO 8601 text in UTC, so instants compare and sort as text. A date is
// YYYY-MM-DD in India. India has no daylight saving, and some phones lack its zone data,
// so the offset is fixed here.
import { format } from "date-fns/format";

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const INDIA_OFFSET_MINUTES = 330;
export const WEEKDAYS = [
  "sunday",
  "monday",
  "tuesday",
  "wednesday",
  "thursday",
  "friday",
  "saturday",
];

const INDIA_OFFSET = INDIA_OFFSET_MINUTES * MINUTE;
const epoch = (instant) => new Date(instant).getTime();

export const toInstant = (value) => new Date(value).toISOString();
export const shiftInstant = (instant, milliseconds) => toInstant(epoch(instant) + milliseconds);
export const millisecondsBetween = (from, to) => epoch(to) - epoch(from);

export const indiaDate = (instant) => shiftInstant(instant, INDIA_OFFSET).slice(0, 10);
export const indiaClock = (instant) => shiftInstant(instant, INDIA_OFFSET).slice(11, 16);
export const atIndiaTime = (date, clock) => shiftInstant(`${date}T${clock}:00Z`, -INDIA_OFFSET);

export const shiftDate = (date, days) => shiftInstant(date, days * DAY).slice(0, 10);
export const daysBetween = (fromDate, toDate) => millisecondsBetween(fromDate, toDate) / DAY;
export const weekdayOf = (date) => WEEKDAYS[new Date(date).getUTCDay()];

export const startOfIndiaDay = (date) => atIndiaTime(date, "00:00");
/** The first instant that is no longer on this date. */
export const endOfIndiaDay = (date) => startOfIndiaDay(shiftDate(date, 1));

// date-fns reads a Date in the device's own zone, so it is given one built in that zone.
const formatLocally = (date, clock, pattern) => {
  const [year, month, day] = date.split("-").map(Number);
  return format(new Date(year, month - 1, day, ...clock.split(":").map(Number)), pattern);
};

/** Takes a date-fns pattern; by default `31 Dec 2029`. */
export const formatDate = (date, pattern = "d MMM yyyy") => formatLocally(date, "12:00", pattern);
/** `Sat 9 Jan` */
export const formatDay = (date) => formatDate(date, "EEE d MMM");
/** `11:00 am` from `11:00` */
export const formatClock = (clock) => formatLocally("2001-01-15", clock, "h:mm aaa");
export const formatTime = (instant) => formatClock(indiaClock(instant));
/** `Sat 9 Jan, 11:00 am` */
export const formatMoment = (instant) => `${formatDay(indiaDate(instant))}, ${formatTime(instant)}`;

const NEAR_DAYS = { "-1": "Yesterday", 0: "Today", 1: "Tomorrow" };
export const formatNearDay = (date, now) =>
  NEAR_DAYS[daysBetween(indiaDate(now), date)] ?? formatDay(date);

/** `Today, Mon 7 Jan` or `Thu 10 Jan`, and in another year `Thu 20 Dec 2029` */
export const formatFullDay = (date, now) => {
  const today = indiaDate(now);
  const near = NEAR_DAYS[daysBetween(today, date)];
  if (near) return `${near}, ${formatDay(date)}`;
  return date.slice(0, 4) === today.slice(0, 4)
    ? formatDay(date)
    : formatDate(date, "EEE d MMM yyyy");
};
