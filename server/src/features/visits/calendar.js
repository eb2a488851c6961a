import ical from "ical-generator";
import { HOUR, SECOND, shiftInstant } from "#rules/time";
import { fellThrough } from "#rules/visits/actions";
import { VISIT_LENGTH } from "#rules/visits/clashes";
import { detailsForBuyer } from "#rules/visits/wording";
import { readVisit } from "./queries.js";

const ALARM_BEFORE = 2 * HOUR;

const statusOf = (visit) => {
  if (fellThrough(visit)) return "CANCELLED";
  return visit.status === "requested" ? "TENTATIVE" : "CONFIRMED";
};

/** The id and version make a calendar replace the entry that it has. Times are written in UTC. */
export const writeCalendarFile = async (ctx, id) => {
  const visit = await readVisit(ctx, id);
  const calendar = ical({ prodId: { company: "Channel Partner", product: "Site visits" } });
  calendar.createEvent({
    id: visit.id,
    sequence: visit.version,
    stamp: new Date(ctx.now),
    start: new Date(visit.scheduledAt),
    end: new Date(shiftInstant(visit.scheduledAt, VISIT_LENGTH)),
    status: statusOf(visit),
    summary: `Site visit: ${visit.leadName}, ${visit.projectName}`,
    description: detailsForBuyer(visit),
    location: visit.projectAddress ?? visit.projectName,
    alarms: fellThrough(visit) ? [] : [{ type: "display", trigger: ALARM_BEFORE / SECOND }],
  });
  // The format ends every line, the last too, and the library leaves that one out.
  return `${calendar.toString()}\r\n`;
};
