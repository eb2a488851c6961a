import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient, dehydrate, onlineManager } from "@tanstack/react-query";
import { persistQueryClientSave } from "@tanstack/react-query-persist-client";
import * as Network from "expo-network";
import { DAY, SECOND } from "#rules/time";
import { noteServerAnswers } from "../src/services/connection";
import { persistOptions, queryClient } from "../src/services/queryCache";
import { noteServerTime, serverNow } from "../src/services/serverClock";
import { PAGES_KEPT, SNAPSHOT_CHARACTERS, boundedSnapshot } from "../src/utils/boundedSnapshot";
import { withoutPersonalData } from "../src/utils/withoutPersonalData";

const storedAfter = async (queries) => {
  const client = new QueryClient();
  for (const [updatedAt, { path, data, meta }] of queries.entries()) {
    await client.fetchQuery({ queryKey: [path], queryFn: () => data, meta });
    client.setQueryData([path], data, { updatedAt });
  }
  const text = boundedSnapshot({ clientState: dehydrate(client, persistOptions.dehydrateOptions) });
  return { text, queries: JSON.parse(text).clientState.queries };
};

test("the stored cache is bounded, and keeps the account and then the most recent", async () => {
  const large = "x".repeat(SNAPSHOT_CHARACTERS / 3);
  const { text, queries } = await storedAfter([
    { path: "/me", data: "me", meta: { essential: true } },
    ...["/a", "/b", "/c", "/d"].map((path) => ({ path, data: large })),
  ]);
  expect(queries.map(({ queryKey }) => queryKey[0])).toEqual(["/me", "/d", "/c"]);
  expect(text.length).toBeLessThan(SNAPSHOT_CHARACTERS);
});

test("only a long list's first pages are stored, and nothing that opts out", async () => {
  const pages = Array.from({ length: 40 }, (_, page) => page);
  const { queries } = await storedAfter([
    { path: "/leads", data: { pages, pageParams: pages } },
    { path: "/partners/1", data: { bankAccount: "000111222333" }, meta: { persist: false } },
  ]);
  const kept = pages.slice(0, PAGES_KEPT);
  expect(queries.map(({ state }) => state.data)).toEqual([{ pages: kept, pageParams: kept }]);
});

const readAndStore = async (path, data) => {
  queryClient.setQueryData([path], data);
  persistQueryClientSave({ queryClient, ...persistOptions });
  await jest.advanceTimersByTimeAsync(2 * SECOND);
};

afterEach(() => jest.useRealTimers());

test("a refresh that brings nothing new is not stored again", async () => {
  jest.useFakeTimers();
  for (const unread of [1, 1, 1, 2]) await readAndStore("/notices", { unread });
  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(2);
});

test("after the phone's clock is put back, replies are still stored, and count as the newer", async () => {
  jest.useFakeTimers();
  noteServerTime(new Date().toISOString());
  await readAndStore("/visits", "before");
  const rightTime = new Date().toISOString();
  jest.setSystemTime(Date.now() - DAY);
  noteServerTime(rightTime);
  await readAndStore("/home", "after");

  const { queries } = JSON.parse(await AsyncStorage.getItem("query-cache")).clientState;
  expect(queries.map(({ state }) => state.data)).toEqual(["after", "before"]);
});

test("a silent server keeps the app offline until the network really changes", () => {
  Network.setConnected(true);
  noteServerAnswers(false);
  Network.setConnected(true);
  expect(onlineManager.isOnline()).toBe(false);
  Network.setConnected(false);
  Network.setConnected(true);
  expect(onlineManager.isOnline()).toBe(true);
});

test.each([
  "+91 98765 43210",
  "098765-43210",
  "98765\u200e 43210",
  "९८७६५४३२१०",
  "0001 1122 2333",
  "hdfc0000001",
  "ABCFE1234F",
  "27ABCFE1234F1ZW",
  "asha.rao+site@example.co.in",
  "eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2lnbmF0dXJl",
])("a crash report leaves out %s", (personal) => {
  expect(withoutPersonalData(`Failed on "${personal}" at step 3`)).toBe(
    'Failed on "[removed]" at step 3',
  );
});

test("the time is the server's, however wrong the phone's clock is", () => {
  const phoneClock = jest.spyOn(Date, "now").mockReturnValue(Date.parse("2001-01-01T00:00:00Z"));
  noteServerTime("2030-01-07T03:30:00.000Z");
  phoneClock.mockReturnValue(Date.parse("2001-01-01T00:00:05Z"));
  expect(serverNow()).toBe("2030-01-07T03:30:05.000Z");
  phoneClock.mockRestore();
});
