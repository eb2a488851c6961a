import { waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { MINUTE, SECOND } from "#rules/time";
import { NOTING_TAPS } from "../src/hooks/useTapGuard";
import { meQuery } from "../src/redux/effects/session";
import { noteUse, paced } from "../src/services/pollPace";
import { latestNotices, pushChannel } from "../src/services/pushChannel";
import { queryClient, refreshScreens } from "../src/services/queryCache";
import { PHONES, postAs, signInAs, withSampleServer } from "./support/server";

withSampleServer();

const publishOffer = (title) =>
  postAs(PHONES.staff, "/offers", { title, body: "For a test.", validUntil: "2099-01-01" });

test("with permission denied, each new notice is emitted once, oldest first", async () => {
  await signInAs(PHONES.agent);
  await publishOffer("Old news");
  expect(await pushChannel.register()).toBe("denied");

  const texts = [];
  const stop = pushChannel.onMessage(({ text }) => texts.push(text));
  await waitFor(() => expect(queryClient.getQueryData(latestNotices.queryKey)).toBeDefined());
  await publishOffer("First");
  await publishOffer("Second");
  await refreshScreens();
  await refreshScreens();
  stop();

  expect(texts).toEqual([expect.stringContaining("First"), expect.stringContaining("Second")]);
});

test("someone who has already answered is not asked again", async () => {
  Notifications.requestPermissionsAsync.mockClear();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: "denied" });
  expect(await pushChannel.register()).toBe("denied");
  expect(await pushChannel.permission()).toBe("denied");
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("a dozen notices that come at once are all emitted, in order", async () => {
  await signInAs(PHONES.teammate);
  const titles = Array.from({ length: 12 }, (_, index) => `Offer ${index + 10}`);
  const texts = [];
  const stop = pushChannel.onMessage(({ text }) => texts.push(text));
  await waitFor(() => expect(queryClient.getQueryData(latestNotices.queryKey)).toBeDefined());
  for (const title of titles) await publishOffer(title);
  await refreshScreens();
  await refreshScreens();
  stop();

  expect(texts).toEqual(titles.map((title) => expect.stringContaining(title)));
});

test("a notice that was saved after a later one had been seen is emitted too", async () => {
  await signInAs(PHONES.owner);
  for (const title of ["Slow", "Quick"]) await publishOffer(title);
  const { items, unreadCount } = await latestNotices.queryFn({});
  const texts = [];
  const withoutSlow = { items: items.filter(({ text }) => !text.includes("Slow")), unreadCount };
  jest.spyOn(latestNotices, "queryFn").mockResolvedValueOnce(withoutSlow);
  const stop = pushChannel.onMessage(({ text }) => texts.push(text));
  await waitFor(() => expect(queryClient.getQueryData(latestNotices.queryKey)).toBeDefined());
  const later = Array.from({ length: 5 }, (_, index) => `Later ${index}`);
  for (const title of later) await publishOffer(title);
  await refreshScreens();
  await refreshScreens();
  stop();

  expect(texts).toEqual(["Slow", ...later].map((title) => expect.stringContaining(title)));
});

test("a partner's app polls less often once it lies untouched, and the desk's never does", async () => {
  const clock = jest.spyOn(performance, "now");
  const start = Math.round(performance.now());
  const paceAfter = (minutes) => {
    clock.mockReturnValue(start + minutes * MINUTE);
    return paced(10 * SECOND) / SECOND;
  };
  queryClient.setQueryData(meQuery.queryKey, { member: { role: "member" } });
  noteUse();
  expect([paceAfter(4), paceAfter(6)]).toEqual([10, 30]);
  NOTING_TAPS.onStartShouldSetResponderCapture();
  expect([paceAfter(10), paceAfter(12)]).toEqual([10, 30]);
  queryClient.setQueryData(meQuery.queryKey, { member: { role: "staff" } });
  expect(paceAfter(60)).toBe(10);
  clock.mockRestore();
});
