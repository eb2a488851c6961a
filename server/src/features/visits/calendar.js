import ical from "ical-generator";
import { SECOND } from "#rules/time";
import { fellThrough } from "#rules/visits/actions";
import { calendarEntryOf } from "#rules/visits/calendar";

const statusOf = (visit) => {
  if (fellThrough(visit)) return "CANCELLED";
  return visit.status === "requested" ? "TENTATIVE" : "CONFIRMED";
};

/** The id and version make a calendar replace the entry that it has. Times are written in UTC. */
export const sendCalendarFile = (reply, visit, now) => {
  const { title, start, end, location, details, alarmBefore } = calendarEntryOf(visit);
  const calendar = ical({ prodId: { company: "Channel Partner", product: "Site visits" } });
  calendar.createEvent({
    id: visit.id,
    sequence: visit.version,
    stamp: new Date(now),
    start,
    end,
    status: statusOf(visit),
    summary: title,
    description: details,
    location,
    alarms: fellThrough(visit) ? [] : [{ type: "display", trigger: alarmBefore / SECOND }],
  });
  reply.type("text/calendar; charset=utf-8");
  reply.header("content-disposition", 'attachment; filename="site-visit.ics"');
  // The format ends every line, the last too, and the library leaves that one out.
  return reply.send(`${calendar.toString()}\r\n`);
};
