import { indiaDate } from "#rules/time";
import { uploadPdf } from "./files.js";
import { makeUnit } from "./inventory.js";

/**
 * A new firm with an agent, and a project that pays 2% with 18% tax unless `rates` differ.
 * Each maker starts from nothing and goes through the steps before it.
 */
export const openSales = async (world, rates) => {
  const { staff } = world;
  const owner = await world.firm();
  const agent = await world.member(owner);
  const project = await world.project(rates);
  let serial = 0;
  let file;
  const fileUrl = () => (file ??= uploadPdf(owner, { title: "Invoice" }));

  const book = async ({ by = agent, lead, unit, agreementValue = 10_000_000 } = {}) =>
    by.ok.post("/bookings", {
      leadId: (lead ?? (await world.lead(by))).id,
      unitId: (unit ?? (await makeUnit(world, project))).id,
      agreementValue,
    });
  const confirmed = async (details) =>
    staff.ok.post(`/bookings/${(await book(details)).id}/confirm`);

  const invoiceFor = async (booking, details) => ({
    bookingId: booking.id,
    invoiceNumber: `INV-${(serial += 1)}`,
    fileUrl: await fileUrl(),
    ...details,
  });
  const tryInvoice = async (...request) => owner.post("/invoices", await invoiceFor(...request));
  const submitted = async (details) =>
    owner.ok.post("/invoices", await invoiceFor(await confirmed(), details));
  const approved = async () => staff.ok.post(`/invoices/${(await submitted()).id}/approve`);

  const paymentOf = (invoice, amount, details) => ({
    invoiceId: invoice.id,
    amount,
    paidOn: indiaDate(world.clock.now()),
    reference: `UTR-${(serial += 1)}`,
    ...details,
  });
  const tryPay = (...payment) => staff.post("/disbursements", paymentOf(...payment));
  const pay = (...payment) => staff.ok.post("/disbursements", paymentOf(...payment));

  return {
    ...{ staff, owner, agent, project, book, confirmed, submitted, approved },
    ...{ invoiceFor, tryInvoice, paymentOf, tryPay, pay },
  };
};

/** The texts of a client's notices about a record, oldest first. */
export const noticesAbout = async (client, record) =>
  (await client.ok.get("/notices?limit=200")).items
    .filter(({ targetId }) => targetId === record.id)
    .map(({ text }) => text)
    .reverse();
