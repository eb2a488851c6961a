import "./support/files/fakes";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import * as SecureStore from "expo-secure-store";
import { BackHandler, Platform } from "react-native";
import { DEVICE_HEADER } from "#rules/sign-in";
import App from "../App";
// Loaded here, so that compiling every screen does not count against the first test's time.
import "../src/navigation/SignedInApp";
import { api, setToken } from "../src/services/api";
import { queryClient, refreshScreens } from "../src/services/queryCache";
import { signOut } from "../src/redux/effects/session";
import { setConnected } from "./support/render";
import { PHONES, overNodeHttp, postAs, signInAs, withSampleServer } from "./support/server";

jest.mock("expo-contacts", () => ({}));
jest.mock("../src/services/serverAddress", () => ({
  SERVER_ADDRESS: "",
  SERVER_ADDRESS_PROBLEM: null,
}));

withSampleServer();
afterEach(() => act(signOut));

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const openTab = async (name) => fireEvent.press(await screen.findByLabelText(name));
const stored = async () => (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();
const untilStored = (text) => waitFor(async () => expect(await stored()).toContain(text));

const startAs = async (phone) => {
  const account = await signInAs(phone);
  render(<App />);
  await screen.findByRole("heading", { name: "Home" });
  return account;
};

/** Leaves only what the phone has stored. */
const killApp = () => {
  screen.unmount();
  queryClient.clear();
  setToken(null);
};

test("signing in keeps the token in the secure store alone, and asks to notify", async () => {
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText("Mobile number"), "90000 00002");
  await press("Send code");
  await press("Use this code");
  await screen.findByRole("heading", { name: "Home" });
  await untilStored("firmName");

  const token = await SecureStore.getItemAsync("session-token");
  expect(token).toMatch(/^eyJ/);
  expect(await stored()).not.toContain(token);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();
});

test("the code's step survives a restart, and the device's token survives signing out", async () => {
  const sent = [];
  api.defaults.adapter = (config) => {
    if (config.url.startsWith("/auth/otp")) sent.push(config.headers[DEVICE_HEADER]);
    return overNodeHttp(config);
  };
  await SecureStore.deleteItemAsync("device-token");
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText("Mobile number"), PHONES.agent);
  await press("Send code");
  await untilStored("wasSent");
  killApp();
  render(<App />);
  await press("Use this code");
  await screen.findByRole("heading", { name: "Home" });

  await act(signOut);
  fireEvent.changeText(await screen.findByLabelText("Mobile number"), PHONES.agent);
  const device = await SecureStore.getItemAsync("device-token");
  await press("Send code");
  await press("Use this code");
  await screen.findByRole("heading", { name: "Home" });
  expect(sent).toEqual([undefined, undefined, device, device]);
});

test.each(["staff", "agent"])(
  "the %s's Home is asked for together with the account",
  async (who) => {
    const asked = [];
    // The account never arrives, so nothing that waits for it is asked for.
    api.defaults.adapter = (config) => {
      asked.push(config.url);
      return config.url === "/me" ? new Promise(() => {}) : overNodeHttp(config);
    };
    render(<App />);
    fireEvent.changeText(await screen.findByLabelText("Mobile number"), PHONES[who]);
    await press("Send code");
    await press("Use this code");
    await waitFor(() => expect(asked).toEqual(expect.arrayContaining(["/me", "/home"])));
  },
);

if (Platform.OS === "android") {
  test("Android's Back button leads from the code to the number", async () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    render(<App />);
    fireEvent.changeText(await screen.findByLabelText("Mobile number"), "91234 50000");
    await press("Send code");
    await screen.findByLabelText("Code");
    await waitFor(() => expect(listen).toHaveBeenCalled());
    expect(listen.mock.lastCall[1]()).toBe(true);
    await screen.findByLabelText("Mobile number");
    listen.mockRestore();
  });
}

test.each([
  ["owner", ["Home", "Leads", "Projects", "Earnings", "Profile"]],
  ["agent", ["Home", "Leads", "Projects", "Earnings", "Profile"]],
  ["staff", ["Home", "Desk", "Review", "Projects", "Profile"]],
])("the %s has the tabs %j", async (who, tabs) => {
  await startAs(PHONES[who]);
  const shown = screen.getAllByLabelText(/^(Home|Desk|Review|Leads|Projects|Earnings|Profile)$/);
  expect(shown.map(({ props }) => props.accessibilityLabel)).toEqual(tabs);
});

test("after a cold start with no network, what was seen is there under the offline bar", async () => {
  await startAs(PHONES.owner);
  const [notice] = (await api.get("/notices")).data.items;
  await press(/^Notifications/);
  await screen.findAllByText(notice.text);
  await untilStored(JSON.stringify(["/notices", {}, "pages"]));

  killApp();
  await setConnected(false);
  render(<App />);
  await screen.findByText(/You're offline/);
  await screen.findByText("This month");
  await press(/^Notifications/);
  await screen.findAllByText(notice.text);

  await setConnected(true);
  await waitFor(() => expect(screen.queryByText(/You're offline/)).not.toBeOnTheScreen());
});

test("signing out leaves nothing of the account on the phone", async () => {
  await startAs(PHONES.owner);
  await untilStored("firmName");
  await openTab("Profile");
  await press("Sign out");
  await screen.findByText("Sign out?");
  fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));

  await screen.findByLabelText("Mobile number");
  await waitFor(async () => expect(await stored()).not.toContain("firmName"));
  expect(await SecureStore.getItemAsync("session-token")).toBeNull();
});

test("a token that an earlier install left in the keychain is not used", async () => {
  await SecureStore.setItemAsync("session-token", "left-behind");
  render(<App />);
  await screen.findByLabelText("Mobile number");
  expect(await SecureStore.getItemAsync("session-token")).toBeNull();
});

test("a member who is deactivated is told so, and their lists leave the phone", async () => {
  const { member } = await startAs(PHONES.teammate);
  await untilStored("/home");

  await postAs(PHONES.owner, `/members/${member.id}/deactivate`);
  await act(refreshScreens);

  await screen.findByText("Your account is deactivated");
  await waitFor(async () => expect(await stored()).not.toContain("/home"));
});
