// The lead queue as it is stored. A browser's tabs share one storage, so each lead has a key of its
// own, and no tab ever writes the whole queue over another's.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { leadsLoaded } from "../slices/leadQueue";
import { store } from "../store";
import { reportError } from "../../services/crashReports";
import { onStoredByOtherTab } from "../../services/otherTabs";

const PREFIX = "queued-lead:";

const read = async () => {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const stored = await Promise.all(keys.sort().map((key) => AsyncStorage.getItem(key)));
  return stored
    .filter(Boolean)
    .map((text) => JSON.parse(text))
    .sort((a, b) => a.place - b.place);
};

const write = (entry) => AsyncStorage.setItem(PREFIX + entry.id, JSON.stringify(entry));

let lastChange = Promise.resolve();

/** Changes go one at a time, each on what is stored now, and the screens then follow. */
const change = (apply) => {
  const run = async () => {
    await apply(await read());
    store.dispatch(leadsLoaded(await read()));
  };
  lastChange = lastChange.then(run, run);
  return lastChange;
};

export const loadLeads = () => change(() => {});

/** A corrected lead keeps its id, and so its place. */
export const storeLead = (entry) =>
  change((entries) => {
    const next = (entries.at(-1)?.place ?? 0) + 1;
    const place = entries.find(({ id }) => id === entry.id)?.place ?? next;
    return write({ ...entry, place, state: "waiting" });
  });

/** A lead that was dropped while its request was out stays dropped, and one that was corrected waits. */
export const storeAnswer = ({ id, key }, answer) =>
  change((entries) => {
    const entry = entries.find((each) => each.id === id && each.key === key);
    return entry && write({ ...entry, ...answer });
  });

export const dropLeads = (isUnwanted) =>
  change((entries) =>
    Promise.all(entries.filter(isUnwanted).map(({ id }) => AsyncStorage.removeItem(PREFIX + id))),
  );

export const dropLeadsOf = (memberId) => dropLeads((entry) => entry.memberId === memberId);

onStoredByOtherTab(PREFIX, () => loadLeads().catch(reportError));
