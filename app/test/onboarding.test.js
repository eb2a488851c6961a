import {
  choose,
  fixtures,
  holdNextRequest,
  press,
  withSignedInPhone,
} from "./support/files/attaching";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { BackHandler, Platform } from "react-native";
import { formatDate, indiaDate, shiftDate } from "#rules/time";
import { ExpiryWarning } from "../src/components/onboarding/ExpiryWarning";
import { sessionExpired, signedOut } from "../src/redux/slices/session";
import { persistor, store } from "../src/redux/store";
import { FirmDetailsScreen } from "../src/screens/onboarding/FirmDetailsScreen";
import { OnboardingScreen } from "../src/screens/onboarding/OnboardingScreen";
import { api } from "../src/services/api";
import { cancelAllUploads } from "../src/services/files/uploads";
import { cachedFiles } from "./support/files/fileSystem";
import { requireInNode } from "./support/files/node";
import { AN_OWNER, renderInApp, setConnected } from "./support/render";
import { PHONES, signInAs } from "./support/server";

withSignedInPhone();

const inDays = (days) => shiftDate(indiaDate(new Date()), days);
const EXPIRY = formatDate(inDays(900), "dd/MM/yyyy");
const FIRM = { "Firm name": "Harbour Homes", "Contact name": "Asha", "E-mail": "a@example.com" };

const { sampleCertificate } = requireInNode(
  "../../../../server/test/support/certificates/index.js",
);
const certificateOf = (holderName, reraNumber) =>
  sampleCertificate({ form: "pdf", holderName, reraNumber, reraExpiry: inDays(900) });

let serial = 0;
const signInAsNewcomer = () => signInAs(`98123400${String((serial += 1)).padStart(2, "0")}`);

const finishStep = async (fields) => {
  for (const [label, text] of Object.entries(fields)) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }
  await press("Continue");
};

const finishFirstStep = async () => {
  await choose(await fixtures.makePdf());
  await screen.findByText("Uploaded");
  await finishStep({ "RERA number": "A51800012345", "RERA expiry date": EXPIRY });
};

test("each step is checked before the next, and the account number is never stored", async () => {
  await renderInApp(OnboardingScreen, { me: await signInAsNewcomer() });
  await choose(await certificateOf("Zenith Realty", "A51800012345"));
  await screen.findByText("Uploaded");
  await finishStep({ "RERA number": "a51800054321", "RERA expiry date": "1 Jan 2020" });
  expect(screen.getByText(/^This registration expired on 1 Jan 2020/)).toBeTruthy();
  await finishStep({ "RERA expiry date": EXPIRY });

  await finishStep({ ...FIRM, "E-mail": "asha" });
  expect(screen.getByText(/^Enter an e-mail address/)).toBeTruthy();
  expect(screen.getByLabelText("E-mail").props.inputMode).toBe("email");
  await finishStep(FIRM);

  expect(screen.getByLabelText("Account number").props.inputMode).toBe("numeric");
  await finishStep({
    "PAN or GSTIN": "abcfe1234f",
    "Account number": "5010 0123 456789",
    "Account number again": "50100123456789",
    IFSC: "hdfc0001234",
  });
  await screen.findByText("We couldn't find this RERA number and name in your certificate");
  await persistor.flush();
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain("hdfc0001234");
  expect(stored).not.toContain("456789");

  await press("Submit");
  await screen.findByText("Sent for approval");
  expect((await api.get("/me")).data.partner).toMatchObject({
    status: "pending",
    reraNumber: "A51800054321",
    reraExpiry: inDays(900),
    bankAccount: "••••6789",
  });
});

test("Back goes to the step before, with what was typed", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await renderInApp(OnboardingScreen, { me: await signInAsNewcomer() });
  await finishFirstStep();
  await screen.findByText("Step 2 of 4");
  if (Platform.OS === "android") await act(async () => listen.mock.lastCall[1]());
  else await press("Back");
  expect(screen.getByLabelText("RERA number").props.value).toBe("A51800012345");
});

test("a draft waits through an ended session for its own account, and goes at sign-out", async () => {
  const me = await signInAsNewcomer();
  const reopen = async (account) => {
    screen.unmount();
    await renderInApp(OnboardingScreen, { me: account });
  };
  await renderInApp(OnboardingScreen, { me });
  await finishFirstStep();
  await act(async () => store.dispatch(sessionExpired()));

  await reopen(await signInAsNewcomer());
  expect(screen.getByLabelText("RERA number").props.value).toBe("");
  await reopen(me);
  expect(screen.getByText("Step 2 of 4")).toBeTruthy();

  await act(async () => store.dispatch(signedOut({ memberId: me.member.id })));
  screen.unmount();
  expect(store.getState().drafts[me.member.id]).toBeUndefined();
});

test("a certificate that had not got through when the app was killed is sent from the summary", async () => {
  const me = (await api.get("/me")).data;
  const renew = { me, params: { purpose: "renew" } };
  const pdf = await certificateOf(me.partner.firmName, me.partner.reraNumber);
  await renderInApp(OnboardingScreen, renew);
  await setConnected(false);
  await choose(pdf);
  await screen.findByText("Not uploaded");
  await finishStep({ "RERA expiry date": EXPIRY });

  // A kill empties the app's memory, and leaves its files.
  screen.unmount();
  const { uri } = store.getState().drafts[me.member.id].renew.unsent.reraDocUrl;
  cancelAllUploads();
  new File(uri).write(pdf);
  await setConnected(true);

  await renderInApp(OnboardingScreen, renew);
  await press("Retry RERA certificate");
  await screen.findByText("The RERA number, expiry date and name match your certificate.");
  await press("Discard changes");
  await press("Discard");
});

test("discarding the form ends its upload, so that no draft comes back", async () => {
  const me = (await api.get("/me")).data;
  await renderInApp(OnboardingScreen, { me, params: { purpose: "renew" } });
  const release = holdNextRequest();
  await choose(await fixtures.makePdf());
  await screen.findByText(/^Uploading/);
  await press("Discard changes");
  await press("Discard");
  await release();
  expect([cachedFiles(), store.getState().drafts[me.member.id]]).toEqual([[], {}]);
});

test("a member sees the firm without its bank details, certificate or buttons", async () => {
  await renderInApp(FirmDetailsScreen, { me: await signInAs(PHONES.agent) });
  expect(screen.getByText("RERA number")).toBeTruthy();
  expect(screen.queryByText(/Tax and bank|RERA certificate|Renew|Change details/)).toBeNull();
});

test.each([
  ["owner", 31, null, null],
  ["member", 5, null, null],
  ["owner", 30, null, /^Renew now$/],
  ["owner", 5, { kind: "change", status: "pending" }, /^Renew now$/],
  ["owner", 5, { kind: "renewal", status: "withdrawn" }, /^Renew now$/],
  ["owner", 5, { kind: "renewal", status: "pending" }, /awaiting approval/],
  ["owner", 5, { kind: "renewal", status: "rejected", reason: "Blurred." }, /Blurred\.$/],
])("the %s, %i days out with %j, is warned: %s", async (role, days, submission, warning) => {
  const me = {
    member: { ...AN_OWNER.member, role },
    partner: { ...AN_OWNER.partner, reraExpiry: inDays(days), submission },
  };
  await renderInApp(<ExpiryWarning />, { me });
  expect(screen.queryAllByText(warning ?? /RERA/)).toHaveLength(warning ? 1 : 0);
});
