import AsyncStorage from "@react-native-async-storage/async-storage";
import { shallowEqual } from "react-redux";
import { SECOND } from "#rules/time";
import { boundedSnapshot } from "../utils/boundedSnapshot";
import { reportError } from "./crashReports";

const KEY = "query-cache";
const WRITE_EVERY = SECOND;

let storedData = [];
let waiting = null;
let pause = null;

const writeWaiting = () => {
  pause = waiting && setTimeout(writeWaiting, WRITE_EVERY);
  if (waiting) AsyncStorage.setItem(KEY, boundedSnapshot(waiting)).catch(reportError);
  waiting = null;
};

/**
 * Keeps the query cache on the phone. TanStack's own persister spaces its writes by the phone's
 * clock, and so stops for as long as that was put back.
 */
export const persister = {
  persistClient: (snapshot) => {
    // Most refreshes bring nothing new, and then leave the same objects in the cache.
    const data = snapshot.clientState.queries.map(({ state }) => state.data);
    if (shallowEqual(data, storedData)) return;
    storedData = data;
    waiting = snapshot;
    if (!pause) writeWaiting();
  },
  restoreClient: async () => JSON.parse(await AsyncStorage.getItem(KEY)),
  removeClient: () => {
    storedData = [];
    waiting = null;
    return AsyncStorage.removeItem(KEY);
  },
};
