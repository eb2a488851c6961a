import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient, focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { DAY, SECOND } from "#rules/time";
import { version } from "../../package.json";
import { boundedSnapshot } from "../utils/boundedSnapshot";

const KEPT_FOR = 14 * DAY;
const OF_THE_ACCOUNT = { predicate: ({ queryKey }) => queryKey[0] !== "/config" };

export const queryClient = new QueryClient({
  defaultOptions: {
    // "always" fails at once offline, where the default would wait and send later.
    queries: {
      networkMode: "always",
      refetchOnReconnect: true,
      retry: false,
      staleTime: 2 * SECOND,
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

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "query-cache",
  serialize: boundedSnapshot,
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

/** Refetches what is on screen. Everything else is refetched when it is next shown. */
export const refreshScreens = () => queryClient.invalidateQueries(OF_THE_ACCOUNT);

export const clearCache = () => {
  queryClient.removeQueries(OF_THE_ACCOUNT);
  return persister.removeClient();
};
