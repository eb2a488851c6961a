import { QueryClient, focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { DAY, SECOND } from "#rules/time";
import { version } from "../../package.json";
import { persister } from "./queryPersister";
import { onClockCorrection } from "./serverClock";

export const FRESH_FOR = 2 * SECOND;
const KEPT_FOR = 14 * DAY;
const OF_THE_ACCOUNT = { predicate: ({ queryKey }) => queryKey[0] !== "/config" };

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always" fails at once offline, where the default would wait and send later.
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: false,
      staleTime: FRESH_FOR,
      gcTime: KEPT_FOR,
    },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener("change", (state) =>
    setFocused(state === "active"),
  );
  return () => subscription.remove();
});

// Replies are dated by the phone's clock. Once that is put back, the earlier ones would pass for
// the newest, and for fresh.
onClockCorrection(() => {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => state.dataUpdatedAt > 0 });
  const excess = Math.max(...queries.map(({ state }) => state.dataUpdatedAt)) - Date.now();
  if (excess <= 0) return;
  for (const query of queries) {
    query.setState({ dataUpdatedAt: query.state.dataUpdatedAt - excess - FRESH_FOR });
  }
});

export const persistOptions = {
  persister,
  maxAge: KEPT_FOR,
  buster: version,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    // A query whose last refresh failed still has its data, which is what offline is for.
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && meta?.persist !== false,
  },
};

// A query shows the kind of record that its path starts with, and those in its `meta.shows`.
const kindsShownBy = ({ queryKey: [path], meta }) => [path.split("/")[1], ...(meta?.shows ?? [])];

let gathering = null;

/**
 * Refetches what shows these kinds of record: now if it is on screen, else when it next is.
 * Calls that come together, as for a hundred notices, make one refetch.
 */
export const refresh = (kinds) => {
  gathering ??= {
    kinds: new Set(),
    done: Promise.resolve().then(() => {
      const changed = gathering.kinds;
      gathering = null;
      return queryClient.invalidateQueries({
        predicate: (query) => kindsShownBy(query).some((kind) => changed.has(kind)),
      });
    }),
  };
  for (const kind of kinds) gathering.kinds.add(kind);
  return gathering.done;
};

/** For a pull to refresh. */
export const refreshScreens = () => queryClient.invalidateQueries(OF_THE_ACCOUNT);

/** Drops everything but the account itself, in memory and then on the phone. */
export const forgetRecords = () =>
  queryClient.removeQueries({
    predicate: ({ queryKey }) => !["/me", "/config"].includes(queryKey[0]),
  });

export const clearCache = () => {
  queryClient.removeQueries(OF_THE_ACCOUNT);
  return persister.removeClient();
};
