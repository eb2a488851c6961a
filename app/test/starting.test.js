// The whole app, started in Expo Go on a phone whose keystore misbehaves.
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import App from "../App";
import "../src/navigation/SignedInApp";
import { signOut } from "../src/redux/effects/session";
import { pushChannel } from "../src/services/pushChannel";
import { expectConsoleError } from "./support/consoleErrors";
import { PHONES, signInAs, withSampleServer } from "./support/server";

// From here on, whatever imports expo-notifications throws.
jest.mock("expo/src/environment/ExpoGo", () => ({
  ...jest.requireActual("expo/src/environment/ExpoGo"),
  isRunningInExpoGo: () => true,
}));
jest.mock("expo-contacts", () => ({}));
jest.mock("../src/services/serverAddress", () => ({
  SERVER_ADDRESS: "",
  SERVER_ADDRESS_PROBLEM: null,
}));

withSampleServer();
afterEach(() => act(signOut));

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

test("in Expo Go, the app runs without loading expo-notifications", async () => {
  await signInAs(PHONES.agent);
  render(<App />);
  await screen.findByRole("heading", { name: "Home" });
  expect(await pushChannel.register()).toBe("unavailable");
  expect(() => require("expo-notifications")).toThrow(/Expo Go/);
});

test("a token that cannot be read leads to Sign in, which works", async () => {
  expectConsoleError(/Could not decrypt/);
  await signInAs(PHONES.agent);
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt the value"));
  render(<App />);

  fireEvent.changeText(await screen.findByLabelText("Mobile number"), PHONES.agent);
  expect(await SecureStore.getItemAsync("session-token")).toBeNull();
  await press("Send code");
  await press("Use this code");
  await screen.findByRole("heading", { name: "Home" });
});
