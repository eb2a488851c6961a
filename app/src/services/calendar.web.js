import { api } from "./api";
import { shareFile } from "./files/share";
import { messageOf } from "./messageOf";
import { toast } from "./toast";

const download = (text) => {
  const uri = `data:text/calendar;charset=utf-8,${encodeURIComponent(text)}`;
  return shareFile({ uri, format: "calendar" }, "Site visit");
};

/** Downloads the visit as a calendar file. */
export const addToCalendar = (visit) =>
  api
    .get(`/visits/${visit.id}/calendar.ics`, { responseType: "text" })
    .then(({ data }) => download(data))
    .catch((error) => toast.error(messageOf(error)));
