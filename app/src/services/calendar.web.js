import { api } from "./api";
import { shareTextAsFile } from "./files/share";
import { messageOf } from "./messageOf";
import { toast } from "./toast";

/** Downloads the visit as a calendar file. */
export const addToCalendar = (visit) =>
  api
    .get(`/visits/${visit.id}/calendar.ics`, { responseType: "text" })
    .then(({ data }) => shareTextAsFile({ text: data, format: "calendar" }, "Site visit"))
    .catch((error) => toast.error(messageOf(error)));
