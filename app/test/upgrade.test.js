// The fixture is all that three phones stored while version 0.1.0 ran on the sample data. Each
// starts here with no signal, so whatever shows came from the phone.
import "./support/files/fakes";
import phones from "./released-phones/0.1.0.json";

jest.mock("expo-contacts", () => ({}));
jest.mock("../src/services/serverAddress", () => ({
  SERVER_ADDRESS: "",
  SERVER_ADDRESS_PROBLEM: null,
}));

let library;
afterEach(() => {
  library.cleanup();
  jest.restoreAllMocks();
});

/** The store reads the phone once, as it is first imported, so each phone gets fresh modules. */
const startOn = async ({ at, storage, secureStore }) => {
  jest.resetModules();
  const sinceThen = Date.now() - Date.parse(at);
  jest.spyOn(Date, "now").mockImplementation(() => new Date().getTime() - sinceThen);
  await require("@react-native-async-storage/async-storage").multiSet(Object.entries(storage));
  await require("expo-secure-store").setItemAsync(...Object.entries(secureStore)[0]);
  require("expo-network").setConnected(false);

  library = require("@testing-library/react-native/pure");
  library.configure({ asyncUtilTimeout: 15_000 });
  library.render(require("react").createElement(require("../App").default));
  const { screen, fireEvent } = library;
  return {
    screen,
    press: async (name) => fireEvent.press(await screen.findByRole("button", { name })),
    open: async (label) => fireEvent.press(await screen.findByLabelText(label)),
  };
};

test("an applicant goes on where they stopped, with all but the account number", async () => {
  const { screen, press } = await startOn(phones.applicant);
  await screen.findByDisplayValue("HDFC0001234");
  expect(screen.getByDisplayValue("ABCFE1234F")).toBeTruthy();
  expect(screen.getByLabelText("Account number").props.value).toBe("");
  await press("Back");
  await screen.findByDisplayValue("Harbour Homes");
  await press("Back");
  await screen.findByDisplayValue("31/12/2049");
  expect(screen.getByText("Uploaded")).toBeTruthy();
});

test("an owner has their open invoice, saved lists, pending lead and unsent change", async () => {
  const { screen, press, open } = await startOn(phones.owner);
  await screen.findByDisplayValue("SKY/0045");
  await press("Back");
  await press("Discard");

  await open("Leads");
  await screen.findByText("Farah Khan");
  expect(screen.getByText("Pending")).toBeTruthy();
  expect(screen.getAllByTestId("lead-row").length).toBeGreaterThan(3);

  await open("Profile");
  await press(/Firm details/);
  await screen.findByText("Your change of details is not sent yet");
  await press("Finish or discard");
  await screen.findAllByText("ICIC0004321");
});

test("staff have their open form, and the desk its project", async () => {
  const { screen, press, open } = await startOn(phones.staff);
  await screen.findByDisplayValue("Tower B floor plan");
  await press("Back");
  await press("Discard");
  await open(/^Desk/);
  await screen.findByRole("button", { name: "Project: The Meadows" });
});
