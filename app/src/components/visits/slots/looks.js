import { formatDate } from "#rules/time";
import { dayState } from "#rules/visits/slots";

/** The box and the two text tones of a day or a slot. */
export const choiceLook = ({ selected, available }) => {
  if (selected) return { box: "border-brand bg-brand", main: "white", minor: "white" };
  if (available) return { box: "border-outline bg-white", main: "ink", minor: "muted" };
  return { box: "border-fill bg-fill", main: "muted", minor: "muted" };
};

const DAY_NOTES = { closed: "Closed", full: "Full", over: "Over" };

/** `note` says why a day has no room, and is undefined when it has. */
export const describeDay = (day) => {
  const note = DAY_NOTES[dayState(day)];
  const name = formatDate(day.date, "EEEE d MMMM");
  return { note, label: note ? `${name}, ${note.toLowerCase()}` : name };
};
