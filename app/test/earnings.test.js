import { fireEvent, screen } from "@testing-library/react-native";
import { BookingDetailScreen } from "../src/screens/earnings/BookingDetailScreen";
import { BookingFormScreen } from "../src/screens/earnings/BookingFormScreen";
import { EarningsScreen } from "../src/screens/earnings/EarningsScreen";
import { InvoiceDetailScreen } from "../src/screens/earnings/InvoiceDetailScreen";
import { InvoiceFormScreen } from "../src/screens/earnings/InvoiceFormScreen";
import { api } from "../src/services/api";
import { renderInApp } from "./support/render";
import { PHONES, signInAs, withSampleServer } from "./support/server";

jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

withSampleServer();

const press = async (name, role = "button") =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const findIn = async (path, matches) => (await api.get(path)).data.items.find(matches);
const bookingOf = (name) => findIn("/bookings", ({ leadName }) => leadName.startsWith(name));

test("an owner's Earnings draws each of its sections", async () => {
  await renderInApp(EarningsScreen, { me: await signInAs(PHONES.owner) });
  expect(await screen.findByText("Ready to invoice")).toBeTruthy();
  await press("Disbursements", "tab");
  expect(await screen.findByText("₹4,54,880.00")).toBeTruthy();
  await press("Performance", "tab");
  expect(await screen.findByText("By member")).toBeTruthy();
});

test("the invoice form shows the sum, and asks for what is missing", async () => {
  const me = await signInAs(PHONES.owner);
  const { id: bookingId } = await bookingOf("Manish");
  await renderInApp(InvoiceFormScreen, { me, params: { bookingId } });
  expect(await screen.findByText("₹2,36,000.00")).toBeTruthy();
  await press("Submit invoice");
  expect(await screen.findByText("Attach the signed invoice.")).toBeTruthy();
});

test("the booking form starts from the lead's block", async () => {
  const me = await signInAs(PHONES.agent);
  const { leadId, unitId } = await findIn("/blocks", ({ status }) => status === "active");
  await renderInApp(BookingFormScreen, { me, params: { leadId } });
  await type("Agreement value", "Rs. 86,00,000/-");
  await press("Submit booking");
  await screen.findByText("Booking sent for confirmation");
  const booking = await findIn("/bookings", (one) => one.leadId === leadId);
  expect(booking).toMatchObject({ unitId, agreementValue: 8_600_000 });
});

test("staff confirm a booking", async () => {
  const me = await signInAs(PHONES.staff);
  const { id: bookingId } = await bookingOf("Harsha");
  await renderInApp(BookingDetailScreen, { me, params: { bookingId } });
  await press("Confirm");
  await press("Confirm booking");
  expect(await screen.findByText("₹3,78,750.00")).toBeTruthy();
});

test("a payment above the balance names it, and keeps the form", async () => {
  const me = await signInAs(PHONES.staff);
  const { invoice } = await bookingOf("Deepa");
  await renderInApp(InvoiceDetailScreen, { me, params: { invoiceId: invoice.id } });
  await press("Record a disbursement");
  await type("Amount paid", "2,41,025.01");
  await type("UTR or cheque number", "UTR-9");
  await press("Record payment");
  await screen.findByText("Only ₹2,41,025.00 is left to pay on this invoice.");
  await type("Amount paid", "2,41,025");
  await press("Record payment");
  expect(await screen.findByText("Paid")).toBeTruthy();
});
