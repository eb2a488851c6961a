import { HOUR, shiftInstant } from "../time.js";
import { VISIT_LENGTH } from "./clashes.js";
import { detailsForBuyer, placeOf } from "./wording.js";

/** A visit as a calendar holds it, whether it gets there by a file or by the phone's dialog. */
export const calendarEntryOf = (visit) => ({
  title: `Site visit: ${visit.leadName}, ${visit.projectName}`,
  start: new Date(visit.scheduledAt),
  end: new Date(shiftInstant(visit.scheduledAt, VISIT_LENGTH)),
  location: placeOf(visit),
  details: detailsForBuyer(visit),
  alarmBefore: 2 * HOUR,
});
