import assert from "node:assert/strict";
import { test } from "node:test";
import { openSales } from "../server/test/support/earnings.js";
import { makeImage, makePdf } from "../server/test/support/files.js";
import { makeBlock, makeUnit } from "../server/test/support/inventory.js";
import { holdPolls } from "./support/activity.js";
import { chooseFile, cropAndUpload, uploadedBy } from "./support/attach.js";
import { DESK, SMALL_PHONE, startJourney, startSampleJourney } from "./support/journey.js";

const FILE = "Signed invoice";

const openCard = (page, text) => page.getByRole("button").filter({ hasText: text }).click();
const inSheet = (page, name) => page.sheet().getByRole("button", { name, exact: true });

/** Waits for a label of the screen in front to have this value beside it. */
const seeLine = (page, label, value) =>
  page
    .getByText(label, { exact: true })
    .filter({ visible: true })
    .locator("..")
    .getByText(value, { exact: true })
    .first()
    .waitFor();

const fillPayment = async (page, amount, reference) => {
  await page.field("Amount paid").fill(amount);
  await page.field("UTR or cheque number").fill(reference);
  await page.button("Record payment").click();
};

const recordPayment = async (page, amount, reference) => {
  await page.button("Record a disbursement").click();
  await fillPayment(page, amount, reference);
};

test("acceptance 8: the invoice form works out 2,00,000, 36,000 and 2,36,000", async (t) => {
  const journey = await startJourney(t);
  const { owner, confirmed, submitted } = await openSales(journey);
  await submitted({ invoiceNumber: "SKY/1" });
  const booking = await confirmed({ agreementValue: 10_000_000 });

  const page = await journey.open(owner, "earnings", { viewport: SMALL_PHONE, refusals: [422] });
  await openCard(page, "Ready to invoice");
  await page.button("Raise invoice").click();
  await seeLine(page, "Agreement value", "₹1,00,00,000.00");
  await seeLine(page, "Commission at 2%", "₹2,00,000.00");
  await seeLine(page, "Tax at 18%", "₹36,000.00");
  await seeLine(page, "Total", "₹2,36,000.00");
  await page.checkAccess();

  await page.button("Submit invoice").click();
  await page.see("Enter the invoice number.");
  await page.see("Attach the signed invoice.");
  await page.field("Invoice number").fill("sky/1");
  await chooseFile(page, FILE, await makeImage());
  const fileUrl = await cropAndUpload(page);
  await page.button("Submit invoice").click();
  await page.see("already used this number");
  await page.shot("earnings/invoice-number-used");

  await page.field("Invoice number").fill("SKY/2");
  await page.button("Submit invoice").click();
  await page.heading("Invoice SKY/2").waitFor();
  const { invoice } = await owner.ok.get(`/bookings/${booking.id}`);
  const stored = await owner.ok.get(`/invoices/${invoice.id}`);
  assert.deepEqual([stored.status, stored.total, stored.fileUrl], ["submitted", 236_000, fileUrl]);
});

test("acceptance 9: 1,00,000 and 1,36,000 pay the invoice, and a further 1 is refused", async (t) => {
  const journey = await startJourney(t);
  const { staff, owner, approved } = await openSales(journey);
  const invoice = await approved();
  const { bankAccount } = (await staff.ok.get(`/invoices/${invoice.id}`)).payee;

  const desk = await journey.open(staff, "review?section=invoices", { viewport: DESK });
  await desk.getByRole("tab", { name: "To pay" }).click();
  await openCard(desk, invoice.invoiceNumber);
  await seeLine(desk, "Bank account", bankAccount);
  await recordPayment(desk, "1,00,000", "UTR-A");
  await desk.see("Part paid");
  await seeLine(desk, "Still due", "₹1,36,000.00");
  await desk.checkAccess();

  // Once the queue is stored with this payment, the invoice has had its chance to be stored too.
  await desk.button("Back").click();
  await desk.waitForFunction(() => localStorage["query-cache"]?.includes('"paidAmount":100000'));
  assert.ok(!(await desk.evaluate(() => JSON.stringify(localStorage))).includes(bankAccount));
  await openCard(desk, invoice.invoiceNumber);

  // A paid invoice offers no form, so the further rupee comes from one that was already open.
  const options = { viewport: SMALL_PHONE, refusals: [409] };
  const colleague = await journey.open(staff, `invoices/${invoice.id}`, options);
  await colleague.button("Record a disbursement").click();
  await holdPolls(colleague);
  await recordPayment(desk, "₹1,36,000", "UTR-B");
  await desk.see(/^Paid$/);
  await seeLine(desk, "Disbursed", "₹2,36,000.00");
  await fillPayment(colleague, "1", "UTR-C");
  await colleague.button("Yes, ₹1").click();
  await colleague.button("Record payment").click();
  await colleague.see("This invoice is paid in full.");
  await colleague.sheet().getByText("₹0.00").waitFor();
  await colleague.shot("earnings/payment-refused");

  const phone = await journey.open(owner, "earnings?section=disbursements");
  await seeLine(phone, "Total disbursed", "₹2,36,000.00");
  assert.equal((await owner.ok.get(`/invoices/${invoice.id}`)).status, "paid");
});

test("a payment whose reply is lost is made once, and can be voided", async (t) => {
  const journey = await startJourney(t);
  const { staff, approved } = await openSales(journey);
  const invoice = await approved();
  const desk = await journey.open(staff, `invoices/${invoice.id}`, {
    viewport: DESK,
    refusals: [0],
  });
  const loseReply = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await desk.route("**/disbursements", loseReply, { times: 1 });
  await recordPayment(desk, "236000", "UTR-A");
  await desk.see("₹2,36,000.00 recorded");
  assert.equal((await staff.ok.get("/disbursements")).items.length, 1);

  await desk.button("Void UTR-A").click();
  await desk.getByRole("radio", { name: "Wrong amount" }).click();
  await desk.button("Void payment").click();
  await seeLine(desk, "Still due", "₹2,36,000.00");
  await desk.button("Record a disbursement").waitFor();
});

test("an agent marks a lead booked from its block, and staff confirm it", async (t) => {
  const journey = await startJourney(t);
  const { staff, agent, project } = await openSales(journey);
  const [unit, lead] = [await makeUnit(journey, project), await journey.lead(agent)];
  const block = await makeBlock(agent, unit, lead);

  const phone = await journey.open(agent, `leads/${lead.id}`, { viewport: SMALL_PHONE });
  await phone.button("Mark booked").click();
  await phone.button(`Unit: ${unit.label}, Tower A`).waitFor();
  await phone.field("Agreement value").fill("84,50,000");
  await phone.see("That is ₹84.5 L.");
  await phone.checkAccess();
  await phone.shot("earnings/booking-form-blocked");
  await phone.button("Submit booking").click();
  await phone.heading("Booking").waitFor();
  await phone.see("Awaiting confirmation");
  assert.equal((await agent.ok.get(`/blocks/${block.id}`)).status, "converted");
  assert.equal((await agent.ok.get(`/units/${unit.id}`)).state, "booked");

  const desk = await journey.open(staff, "review?section=bookings", { viewport: DESK });
  await openCard(desk, lead.name);
  await desk.button("Confirm").click();
  await desk.button("Confirm booking").click();
  await seeLine(desk, "Commission at 2%", "₹1,69,000.00");

  await phone.reload();
  await seeLine(phone, "Commission at 2%", "₹1,69,000.00");
  assert.equal(await phone.getByText(/invoice/i).count(), 0);
});

test("a unit taken meanwhile keeps the form, and a rejection shows its reason", async (t) => {
  const journey = await startJourney(t);
  const { staff, owner, agent, project, book } = await openSales(journey);
  const [wanted, other] = [await makeUnit(journey, project), await makeUnit(journey, project)];
  const lead = await journey.lead(agent);
  const phone = await journey.open(agent, `leads/${lead.id}/book`, { refusals: [409] });
  const pick = async (field, name) => {
    await phone.getByRole("button", { name: `${field}:` }).click();
    await phone.getByRole("radio", { name }).click();
  };

  await pick("Project", project.name);
  await pick("Unit", `${wanted.label},`);
  await phone.field("Agreement value").fill("9000000");
  await holdPolls(phone);
  await book({ by: owner, unit: wanted });
  await phone.button("Submit booking").click();
  await phone.see("Unit just taken");
  await phone.shot("earnings/booking-unit-taken");
  await pick("Unit", `${other.label},`);
  await phone.button("Submit booking").click();
  await phone.heading("Booking").waitFor();
  await seeLine(phone, "Agreement value", "₹90,00,000.00");

  const desk = await journey.open(staff, "review?section=bookings");
  await openCard(desk, lead.name);
  await desk.button("Reject").click();
  await desk.field("Reason").fill("The cheque bounced");
  await inSheet(desk, "Reject booking").click();
  await desk.see("Why it was cancelled");
  await phone.reload();
  await phone.see("The cheque bounced");
});

test("a rejected invoice shows its reason, is raised again and approved", async (t) => {
  const journey = await startJourney(t);
  const { staff, owner, submitted } = await openSales(journey);
  const invoice = await submitted();

  const desk = await journey.open(staff, "review?section=invoices", { viewport: DESK });
  await openCard(desk, invoice.invoiceNumber);
  await desk.button("Reject").click();
  await desk.getByRole("radio", { name: "The invoice is not signed" }).click();
  await desk.button("Reject invoice").click();
  await desk.see("was rejected");

  const phone = await journey.open(owner, `invoices/${invoice.id}`);
  await phone.see("The invoice is not signed");
  await phone.button("Raise invoice again").click();
  await phone.seeValue("Invoice number", invoice.invoiceNumber);
  const pdf = await makePdf({ title: "Signed" });
  const fileUrl = await uploadedBy(phone, () => chooseFile(phone, FILE, pdf));
  await phone.button(`Replace ${FILE}`).waitFor();
  await phone.setOffline(true);
  await phone.button("Submit invoice").click();
  await phone
    .getByRole("alert")
    .filter({ hasText: /try again/i })
    .waitFor();
  await phone.shot("earnings/invoice-offline");
  await phone.setOffline(false);
  await phone.button("Submit invoice").click();
  await phone.see(/^Submitted$/);

  // Until the reply comes, the stored row names the file that was replaced.
  desk.expectRefusal(404);
  await desk.reload();
  await desk.button("Approve").click();
  await desk.button("Approve invoice").click();
  await desk.button("Record a disbursement").waitFor();
  const { items } = await owner.ok.get("/invoices");
  assert.deepEqual(
    items.map((item) => [item.id, item.status, item.fileUrl]),
    [[invoice.id, "approved", fileUrl]],
  );
});

test("a new firm's Earnings prompts, and shows a dash for conversion", async (t) => {
  const journey = await startJourney(t);
  const page = await journey.open(await journey.firm(), "earnings", { viewport: SMALL_PHONE });
  await page.see("Make your first booking");
  await page.shot("earnings/empty-bookings");
  await page.getByRole("tab", { name: "Disbursements" }).click();
  await page.see("No payments yet");
  await page.shot("earnings/empty-disbursements");
  await page.getByRole("tab", { name: "Performance" }).click();
  await seeLine(page, "Conversion", "—");
});

test("the sample data shows each state to the owner, and a member only their own", async (t) => {
  const journey = await startSampleJourney(t);
  const tall = { viewport: { ...SMALL_PHONE, height: 1600 } };
  const owner = await journey.open(await journey.as("owner"), "earnings", tall);
  for (const state of [
    ...["Awaiting confirmation", "Ready to invoice", "Cancelled", "Invoice submitted"],
    ...["Invoice rejected", "Invoice part paid", "Invoice paid"],
  ]) {
    await owner.see(state);
  }
  await owner.checkAccess();
  await owner.getByRole("tab", { name: "Disbursements" }).click();
  await seeLine(owner, "Total disbursed", "₹4,54,880.00");
  await owner.see(/^Voided$/);
  await owner.getByRole("tab", { name: "Performance" }).click();
  await seeLine(owner, "Commission", "₹2,00,000.00");
  await owner.getByRole("radio", { name: "Year to date" }).click();
  await owner.see("Since 1 April 2029");
  await seeLine(owner, "Commission", "₹12,84,550.00");
  await owner.see("Imran Shaikh");
  await owner.checkAccess();

  const agent = await journey.open(await journey.as("agent"), "earnings?section=disbursements");
  await agent.see("Aarav Kulkarni");
  assert.equal(await agent.getByText(/invoice|disburse|Deepa/i).count(), 0);
  await agent.getByRole("tab", { name: "Performance" }).click();
  await agent.getByRole("radio", { name: "Year to date" }).click();
  await seeLine(agent, "Commission", "₹5,36,000.00");
  assert.equal(await agent.getByText("By member").count(), 0);
});

test("a link to the Invoices queue keeps its chip in sight when the counts arrive", async (t) => {
  const journey = await startSampleJourney(t);
  const page = await journey.open(await journey.as("staff"), "profile", { viewport: SMALL_PHONE });
  await page.heading("Profile").waitFor();
  await page.settle();
  const counts = new Promise((resolve) => page.route("**/home", resolve, { times: 1 }));
  await page.visit("review?section=invoices");
  await page.see("SKY/0044");
  await (await counts).continue();
  await page.waitForFunction(() => {
    const box = document.querySelector('[aria-label="Invoices · 1"]')?.getBoundingClientRect();
    return box && box.left >= 0 && box.right <= window.innerWidth;
  });
});
