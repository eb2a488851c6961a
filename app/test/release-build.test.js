import { render, screen } from "@testing-library/react-native";
import App from "../App";
import { api } from "../src/services/api";
import { addressProblem } from "../src/utils/addressProblem";

// The real module, read as in a release build that was given a plain address.
jest.mock("../src/services/serverAddress", () => {
  process.env.EXPO_PUBLIC_API_URL = "http://partners.example.com";
  globalThis.__DEV__ = false;
  const settings = jest.requireActual("../src/services/serverAddress");
  globalThis.__DEV__ = true;
  delete process.env.EXPO_PUBLIC_API_URL;
  return settings;
});

test("a release build with no HTTPS address says so, and sends nothing", async () => {
  api.defaults.adapter = jest.fn();
  render(<App />);
  await screen.findByRole("heading", { name: "The app is not set up" });
  screen.getByText(/does not start with https:\/\/\. Build it again with EXPO_PUBLIC_API_URL/);
  expect(screen.queryByLabelText("Mobile number")).toBeNull();
  expect(api.defaults.adapter).not.toHaveBeenCalled();
});

test.each([
  ["https://partners.example.com", true, null],
  ["http://partners.example.com", false, null],
  ["", false, "This build has no server address."],
])("the address %j, with release %j, has the problem %j", (address, isRelease, problem) => {
  expect(addressProblem(address, isRelease)).toBe(problem);
});
