// The owner's form in the whole app: what it keeps, and what it sends.
import { choose, fixtures, press, withSignedInPhone } from "./support/files/attaching";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import App from "../App";
import "../src/navigation/SignedInApp";
import { signOut } from "../src/redux/effects/session";
import { draftChanged } from "../src/redux/slices/drafts";
import { saveSent } from "../src/redux/slices/saves";
import { store } from "../src/redux/store";
import { api } from "../src/services/api";
import { refreshScreens } from "../src/services/queryCache";
import { PHONES, postAs } from "./support/server";

jest.mock("expo-contacts", () => ({}));
jest.mock("../src/services/serverAddress", () => ({
  SERVER_ADDRESS: "",
  SERVER_ADDRESS_PROBLEM: null,
}));

withSignedInPhone();

const firm = async () => (await api.get("/me")).data.partner;
const sendElsewhere = async (details) =>
  postAs(PHONES.owner, `/partners/${(await firm()).id}/submissions`, details);
const rejectWaiting = async () => {
  const { id, submission } = await firm();
  if (submission.status !== "pending") return;
  const decision = { submissionId: submission.id, reason: "Not confirmed." };
  await postAs(PHONES.staff, `/partners/${id}/reject`, decision);
};

afterEach(async () => {
  await rejectWaiting();
  await act(signOut);
});

const type = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};
const edit = async (part, label, text) => {
  await press(`Edit ${part}`);
  await type(label, text);
  await press("Done");
};
const openFirmDetails = async () => {
  render(<App />);
  fireEvent.press(await screen.findByLabelText("Profile"));
  await press(/Firm details/);
};
const leaveSummary = async (button) => {
  await press(button);
  await waitFor(() => expect(screen.queryByText("Check and submit")).not.toBeOnTheScreen());
};

test("the account on the summary is the one stored, though its submission is rejected meanwhile", async () => {
  await sendElsewhere({ bankAccount: "111122223333", bankCode: "HDFC0001234" });
  await openFirmDetails();
  await press("See or edit");
  await rejectWaiting();
  await act(refreshScreens);
  await edit("Tax and bank", "IFSC", "HDFC0004321");
  expect(screen.getAllByText("••••3333")).toHaveLength(2);
  await leaveSummary("Submit");
  expect((await firm()).submission).toMatchObject({
    bankAccount: "••••3333",
    bankCode: "HDFC0004321",
  });
});

test("a change that was left stays in sight, and out of a renewal", async () => {
  await openFirmDetails();
  await press("Change details");
  await edit("Tax and bank", "IFSC", "ICIC0004321");
  await leaveSummary("Back");
  await screen.findByText("You were editing: IFSC.");

  await press("Renew");
  await choose(await fixtures.makePdf());
  await screen.findByText("Uploaded");
  await type("RERA expiry date", "31/12/2049");
  await press("Continue");
  await screen.findByText("What changes");
  await leaveSummary("Submit");
  expect((await firm()).submission.changedFields).toEqual(["reraExpiry", "reraDocUrl"]);

  await press("Finish or discard");
  expect(await screen.findAllByText("ICIC0004321")).toHaveLength(2);
  await press("Discard changes");
  await leaveSummary("Discard");
  expect(screen.queryByText(/^You were editing/)).toBeNull();
});

test("what another device sent is not overwritten unseen, nor joined to an IFSC typed here", async () => {
  await openFirmDetails();
  await press("Change details");
  await edit("Tax and bank", "IFSC", "ICIC0004321");
  const { id } = await sendElsewhere({
    email: "new@example.com",
    bankAccount: "444455556666",
    bankCode: "SBIN0000001",
  });
  await press("Submit");
  await press("Bring them in");
  expect((await firm()).submission.id).toBe(id);
  await screen.findAllByText("new@example.com");
  expect(screen.getAllByText("ICIC0004321")).toHaveLength(2);
  expect(screen.getByText("Enter the account number.")).toBeTruthy();
});

test("a draft that went through just before the app was killed is not called unsent", async () => {
  const { member, partner } = (await api.get("/me")).data;
  const [memberId, values] = [member.id, { email: "sent@example.com" }];
  const save = { key: "killed", method: "POST", path: `/partners/${partner.id}/submissions` };
  await api.post(save.path, values, { headers: { "Idempotency-Key": save.key } });
  store.dispatch(draftChanged({ memberId, purpose: "change", values }));
  store.dispatch(saveSent({ ...save, what: "Sending", changes: [], draft: "change", memberId }));

  await openFirmDetails();
  await screen.findByText("Sending went through");
  await screen.findByText("Change of details awaiting approval");
  expect(screen.queryByText(/not sent yet/)).toBeNull();
});

test("a form that was open when the app was unmounted opens again, and one that was left does not", async () => {
  await openFirmDetails();
  await press("Change details");
  await edit("Firm", "E-mail", "half@example.com");
  screen.unmount();

  render(<App />);
  await screen.findAllByText("half@example.com");
  await leaveSummary("Back");
  screen.unmount();

  render(<App />);
  await screen.findByRole("heading", { name: "Home" });
  expect(screen.queryByText("Check and submit")).toBeNull();
});
