import { formatPhone } from "#rules/phone";
import { countOf } from "#rules/text";
import { formatDate, formatMoment, formatTime } from "#rules/time";
import { formatVisitCode } from "#rules/visits/code";
import { visitsUnder } from "#rules/visits/desk";
import { doubtsOf } from "#rules/visits/flags";
import { describeStatus } from "#rules/visits/wording";

const COLUMNS = ["Time", "Code", "Buyer", "Party", "Firm and agent", "Notes", "Came at"];

const lines = (...parts) => parts.filter(Boolean).join("\n");

const rowOf = (visit, now) => [
  formatTime(visit.scheduledAt),
  visit.code && formatVisitCode(visit.code),
  lines(visit.leadName, formatPhone(visit.leadPhone)),
  String(visit.attendees),
  lines(visit.firmName, visit.memberName),
  lines(
    !["confirmed", "completed"].includes(visit.status) && describeStatus(visit, now).label,
    visit.note,
    ...doubtsOf(visit).map(({ message }) => message),
  ),
  visit.arrivedAt && formatTime(visit.arrivedAt),
];

/** The day's list, as of `readAt`, with room to write each arrival down while the network is out. */
export const dayPage = ({ project, date, slots, closure }, readAt) => {
  const visits = visitsUnder("all", slots, readAt);
  return {
    title: `${project.name}, ${formatDate(date, "EEEE d MMMM yyyy")}`,
    subtitle: lines(
      `${countOf(visits.length, "visit")}, as of ${formatMoment(readAt)}. For staff only.`,
      "Write down when each buyer comes. Later, check them in with Came earlier.",
      closure,
    ),
    sections: [
      visits.length > 0 && {
        table: {
          columns: COLUMNS,
          widths: [11, 13, 22, 7, 20, 17, 10],
          rows: visits.map((visit) => rowOf(visit, readAt)),
        },
      },
      {
        heading: "Walk-ins",
        table: {
          columns: ["Came at", "Buyer", "Phone", "Party", "Firm, or came directly"],
          rows: Array.from({ length: 6 }, () => ["\n\n", "", "", "", ""]),
        },
      },
    ],
  };
};
