import { fixtures, press, withSignedInPhone } from "../support/files/attaching";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { truncateSync, utimesSync } from "node:fs";
import { store } from "../../src/redux/store";
import { ViewerScreen } from "../../src/screens/files/ViewerScreen";
import { api, authHeaders, setToken } from "../../src/services/api";
import { CACHE_BYTES } from "../../src/services/files/cacheFolder";
import { cachedUri, copyToCache } from "../../src/services/files/documentCache";
import { formWith } from "../../src/services/files/localFile";
import { queryClient } from "../../src/services/queryCache";
import { signOut } from "../../src/redux/effects/session";
import {
  File,
  cachedFiles,
  contentOf,
  emptyCache,
  writeToCache,
} from "../support/files/fileSystem";
import { exchange } from "../support/files/network";
import { injectJavaScript } from "../support/files/WebView";
import { renderInApp, setConnected } from "../support/render";

withSignedInPhone();

const onServer = async (content) => {
  const { data } = await api.post("/uploads", await formWith(writeToCache("file", content)));
  emptyCache();
  return data.url;
};

const view = (url) => renderInApp(ViewerScreen, { params: { url, title: "Price list: 2/3 BHK" } });
const leave = () => {
  screen.unmount();
  queryClient.clear();
};

const pageSays = async (event) =>
  fireEvent(await screen.findByTestId("web-view"), "message", {
    nativeEvent: { data: JSON.stringify(event) },
  });

const commandsSent = () =>
  injectJavaScript.mock.calls.map(([script]) => JSON.parse(script.match(/\{.*\}/)[0]));

test("the page is handed the bytes, and never the token or an address", async () => {
  const pdf = await fixtures.makePdf({ bytes: 1_000_000 });
  const url = await onServer(pdf);
  await view(url);
  await pageSays({ type: "ready" });
  await waitFor(() => expect(commandsSent().at(-1)).toMatchObject({ type: "open", kind: "pdf" }));

  const parts = commandsSent().filter(({ type }) => type === "part");
  expect(parts).toHaveLength(3);
  expect(Buffer.concat(parts.map(({ base64 }) => Buffer.from(base64, "base64"))).equals(pdf)).toBe(
    true,
  );
  const { source, onShouldStartLoadWithRequest } = screen.getByTestId("web-view").props;
  const everythingSent = JSON.stringify([source, injectJavaScript.mock.calls]);
  expect(everythingSent.includes(authHeaders().Authorization.split(" ")[1])).toBe(false);
  expect(everythingSent.includes(url)).toBe(false);
  expect(onShouldStartLoadWithRequest({ url: "https://example.com/" })).toBe(false);

  await pageSays({ type: "view", page: 1, pages: 4, zoom: 1, mostZoom: 6 });
  await press("Next page");
  expect(commandsSent().at(-1)).toEqual({ type: "page", number: 2 });
});

test("Share hands over a local copy with a name and a type, as often as it is pressed", async () => {
  const pdf = await fixtures.makePdf();
  await view(await onServer(pdf));
  await screen.findByTestId("web-view");
  for (const times of [1, 2]) {
    await waitFor(() => expect(screen.getByRole("button", { name: "Share" })).toBeEnabled());
    await press("Share");
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(times));
  }
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect([new File(uri).name, mimeType]).toEqual(["Price list 2 3 BHK.pdf", "application/pdf"]);
  expect(contentOf(uri).equals(pdf)).toBe(true);
});

test("a file opened once opens again offline, until signing out", async () => {
  const url = await onServer(await fixtures.makePdf());
  await view(url);
  await screen.findByTestId("web-view");
  leave();

  await setConnected(false);
  await view(url);
  await screen.findByTestId("web-view");
  leave();

  await signOut();
  await view(url);
  expect(await screen.findByText("No connection")).toBeOnTheScreen();
  await setConnected(true);
});

test.each([
  ["a connection that is cut", () => Promise.reject(new Error("Connection reset"))],
  ["a Wi-Fi sign-in page", async () => ({ status: 200, body: Buffer.from("<html>") })],
])("%s leaves nothing in the cache, and trying again works", async (_cause, answer) => {
  const url = await onServer(await fixtures.makePdf());
  exchange.mockImplementationOnce(answer);
  await view(url);
  await screen.findByText("No connection");
  expect(cachedFiles()).toEqual([]);
  await press("Try again");
  expect(await screen.findByTestId("web-view")).toBeOnTheScreen();
});

test("an address that is not one of our uploads is never fetched", async () => {
  await view("https://example.com/uploads/brochure");
  await screen.findByText("Not found");
  expect(exchange.mock.calls.filter(([url]) => url.includes("brochure"))).toEqual([]);
});

test("a download that is refused gives the server's reason, and a 401 ends the session", async () => {
  await view("/uploads/missing");
  await screen.findByText("This file was not found.");
  setToken("dead");
  await press("Try again");
  await waitFor(() => expect(store.getState().session.expired).toBe(true));
  await act(async () => leave());
});

test("the cache drops its oldest files to stay within its size", async () => {
  const source = writeToCache("source", "%PDF-");
  for (const [age, id] of ["newer", "older"].entries()) {
    const { path } = new File(await copyToCache(id, source));
    truncateSync(path, CACHE_BYTES / 2);
    utimesSync(path, 1000 - age, 1000 - age);
  }
  await copyToCache("newest", source);
  expect(["older", "newer", "newest"].filter(cachedUri)).toEqual(["newer", "newest"]);
});
