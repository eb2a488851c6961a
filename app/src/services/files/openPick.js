// Android may kill the app behind a picker, or only its activity, which unmounts every screen.
// So a pick is kept here and in storage, and goes to its field when that mounts again.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { HOUR } from "#rules/time";
import { PICKERS, outlivesActivity, unansweredPhoto } from "./pickers";

const NOTE = "open-pick";
const WORTH_RESUMING_FOR = HOUR;

/** `{field, answer, isAnswered, isOrphan}`. An orphan's field has unmounted. */
let open = null;

export const forgetPick = () => {
  open = null;
  return AsyncStorage.removeItem(NOTE);
};

/** The address of what the user chose from `camera`, `library` or `file`, or null. */
export const pickFrom = async (source, { field, purpose }) => {
  if (open && !open.isOrphan) return null;
  const pick = { field };
  open = pick;
  const note = JSON.stringify({ field, source, launchedAt: Date.now() });
  pick.answer = AsyncStorage.setItem(NOTE, note).then(() => PICKERS[source](purpose));

  await Promise.allSettled([pick.answer]);
  pick.isAnswered = true;
  if (pick.isOrphan || open !== pick) return null;
  await forgetPick();
  return pick.answer;
};

export const leavePick = (field) => {
  if (open?.field === field) open.isOrphan = true;
};

/**
 * The pick that this field began before it last unmounted, or null. Its `answer()` gives the
 * address, or null. When it `wasCutOff`, null may mean that a chosen file was lost.
 */
export const resumePick = async (field) => {
  const note = JSON.parse(await AsyncStorage.getItem(NOTE));
  const pick = open;
  if (note?.field !== field || (pick && !pick.isOrphan)) return null;
  await forgetPick();

  const { source, launchedAt } = note;
  if (Date.now() - launchedAt > WORTH_RESUMING_FOR) return null;
  const wasCutOff = !pick || !(pick.isAnswered || outlivesActivity(source));
  return {
    source,
    wasCutOff,
    answer: () => (wasCutOff ? unansweredPhoto(launchedAt) : pick.answer),
  };
};
