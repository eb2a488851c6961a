import { dayState } from "#rules/visits/slots";

/** The box and the two text tones of a day or a slot. */
export const choiceLook = ({ selected, available }) => {
  if (selected) return { box: "border-brand bg-brand", main: "white", minor: "white" };
  if (available) return { box: "border-outline bg-white", main: "ink", minor: "muted" };
  return { box: "border-fill bg-fill", main: "muted", minor: "muted" };
};

const DAY_NOTES = { closed: "Closed", full: "Full", over: "Over" };

/** Why a day has no room, in a word; undefined when it has. */
export const noteOnDay = (day) => DAY_NOTES[dayState(day)];
