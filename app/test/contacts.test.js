import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { phone } from "expo-contacts";
import * as Linking from "expo-linking";
import { LeadFormScreen } from "../src/screens/leads/LeadFormScreen";
import { reportError } from "../src/services/crashReports";
import { renderInApp } from "./support/render";

// As the native modules behave: the picker opens without permission, reading needs it, only the
// fields asked for come back, and a second picker throws. The older functions are absent.
jest.mock("expo-contacts", () => {
  const { ContactField } = jest.requireActual(
    "../../node_modules/expo-contacts/src/types/Contact.props",
  );
  const state = {};
  const getDetails = async (fields) => {
    if (!state.permission.granted || state.unreadable) throw new Error("Contact not found");
    if (!fields.every((field) => Object.values(ContactField).includes(field))) {
      throw new Error("Cannot convert to ContactField");
    }
    return Object.fromEntries(fields.map((field) => [field, state.picked[field]]));
  };
  const presentPicker = async () => {
    if (state.picking) throw new Error("Different contact picking in progress");
    state.picking = true;
    state.opened += 1;
    await new Promise((resolve) => setTimeout(resolve));
    state.picking = false;
    return state.picked && { id: "1", getDetails };
  };
  return {
    phone: state,
    ContactField,
    Contact: { presentPicker },
    requestPermissionsAsync: async () => state.permission,
  };
});
jest.mock("expo-linking", () => ({ openSettings: jest.fn(async () => {}) }));
jest.mock("../src/services/crashReports");

const GRANTED = { granted: true, canAskAgain: true };
const contact = (fullName, ...numbers) => ({
  fullName,
  phones: numbers.map((number, id) => ({ id: String(id), number })),
});
const importButton = () => screen.getByRole("button", { name: "Import from contacts" });
const filled = () => ["Name", "Phone"].map((label) => screen.getByLabelText(label).props.value);

const importFrom = async (setup) => {
  Object.assign(phone, { permission: GRANTED, picked: null, unreadable: false, opened: 0 }, setup);
  await renderInApp(LeadFormScreen);
  fireEvent.changeText(screen.getByLabelText("Name"), "Typed");
  fireEvent.press(importButton());
  // A second tap while the picker opens does nothing.
  fireEvent.press(importButton());
  await waitFor(() => expect(screen.queryByRole("button", { busy: true })).not.toBeOnTheScreen());
};

test("one number, however many times it is saved, fills the form at once", async () => {
  await importFrom({ picked: contact("Asha Rao", "\u202a098765 43210\u202c", "+919876543210") });
  expect(filled()).toEqual(["Asha Rao", "+91 98765 43210"]);
  expect(phone.opened).toBe(1);
});

test("several numbers are offered to choose from", async () => {
  await importFrom({ picked: contact("Asha Rao", "9876543210", "+971501234567") });
  fireEvent.press(await screen.findByText("+971 50 123 4567"));
  await waitFor(() => expect(filled()).toEqual(["Asha Rao", "+971 50 123 4567"]));
});

test("a contact with no number gives its name, and says so", async () => {
  await importFrom({ picked: { fullName: "Asha Rao" } });
  expect(filled()).toEqual(["Asha Rao", ""]);
  expect(screen.getByText(/has no phone number/)).toBeOnTheScreen();
});

test("a contact with no name leaves the typed name", async () => {
  await importFrom({ picked: contact(null, "9876543210") });
  expect(filled()).toEqual(["Typed", "+91 98765 43210"]);
});

test("backing out of the picker changes nothing", async () => {
  await importFrom({ picked: null });
  expect([filled(), phone.opened]).toEqual([["Typed", ""], 1]);
});

test("a permission that can be asked for again opens neither the picker nor Settings", async () => {
  await importFrom({ permission: { granted: false, canAskAgain: true } });
  expect(phone.opened).toBe(0);
  expect(screen.queryByText("Open Settings")).toBeNull();
});

test.each([
  ["a permission denied for good", { permission: { granted: false, canAskAgain: false } }],
  [
    "a contact outside limited access",
    { permission: { ...GRANTED, accessPrivileges: "limited" }, picked: {}, unreadable: true },
  ],
])("%s is explained, with a way to Settings", async (_cause, setup) => {
  Linking.openSettings.mockClear();
  await importFrom(setup);
  fireEvent.press(screen.getByText("Open Settings"));
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(filled()).toEqual(["Typed", ""]);
});

test("a contact that cannot be read is reported, and the form stays", async () => {
  await importFrom({ picked: {}, unreadable: true });
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
  expect(reportError).toHaveBeenCalledTimes(1);
  expect(filled()).toEqual(["Typed", ""]);
});
