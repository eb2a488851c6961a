import { invoiceAmounts } from "#rules/commission";
import {
  OPEN_INVOICE_STATUSES,
  cautionsOn,
  decisionProblem,
  invoiceProblem,
  numberInThisYear,
  rejectionProblem,
} from "#rules/invoices";
import { plainCode } from "#rules/text";
import { lockInReach } from "../../access/reach.js";
import { readPage } from "../../db/paging.js";
import { insertRow, lockRow, readRow, updateRow } from "../../db/rows.js";
import { invalid, refuseFor } from "../../refusals.js";
import { getBooking } from "../bookings/queries.js";
import { decisionBy } from "../bookings/service.js";
import { record } from "../events/record.js";
import { findSubmission } from "../partners/queries.js";
import { attachUpload, detachUpload } from "../uploads/service.js";
import { getInvoice, presentInvoice, selectInvoices } from "./queries.js";

export const listInvoices = (ctx, { status, ...page }) =>
  readPage(
    selectInvoices(ctx).$if(Boolean(status), (all) => all.where("invoices.status", "=", status)),
    page,
    {
      keys: ["invoices.submittedAt", "invoices.id"],
      direction: OPEN_INVOICE_STATUSES.includes(status) ? "asc" : "desc",
      present: presentInvoice,
    },
  );

/** Adds the full bank account and the cautions, for staff who have this invoice to pay. Never reply so to a POST. */
export const getInvoiceWithPayee = async (ctx, id) => {
  const invoice = await getInvoice(ctx, id);
  if (ctx.caller.role !== "staff") return invoice;
  if (!OPEN_INVOICE_STATUSES.includes(invoice.status))
    return { ...invoice, payee: null, cautions: [] };
  const { bankAccount, bankCode } = await readRow(ctx.db, "partners", invoice.partnerId);
  const waiting = await findSubmission(ctx.db, invoice.partnerId, "pending");
  const isAccountChanging =
    waiting && (waiting.bankAccount !== bankAccount || waiting.bankCode !== bankCode);
  const cautions = cautionsOn(invoice, { isAccountChanging });
  return { ...invoice, payee: { bankAccount, bankCode }, cautions };
};

export const draftInvoice = async (ctx, bookingId) => {
  const booking = await getBooking(ctx, bookingId);
  refuseFor(invoiceProblem(booking));
  const { agreementValue, commissionRate, taxRate, amounts } = booking;
  return { bookingId, status: "draft", agreementValue, commissionRate, taxRate, ...amounts };
};

const findByNumber = ({ db, caller }, numberKey) =>
  db
    .selectFrom("invoices")
    .select(["id", "bookingId", "fileUrl"])
    .where("partnerId", "=", caller.partnerId)
    .where("numberKey", "=", numberKey)
    .executeTakeFirst();

const usedNumber = async (ctx, invoiceNumber) => {
  const another = numberInThisYear(invoiceNumber, ctx.now);
  const advice = (await findByNumber(ctx, plainCode(another)))
    ? ""
    : ` If your numbers start again each April, put the year in front: ${another}.`;
  return invalid(
    { invoiceNumber: `Your firm has already used this number for another booking.${advice}` },
    { code: "duplicate_invoice_number" },
  );
};

/** Lets go of the file that a resubmitted invoice had, unless the firm uses it elsewhere too. */
const dropReplacedFile = async (ctx, url) => {
  const uses = (table, column, is = "=", value = url) =>
    ctx.db
      .selectFrom(table)
      .select("id")
      .where("partnerId", "=", ctx.caller.partnerId)
      .where(column, is, value);
  const stillUsed = await uses("invoices", "fileUrl")
    .unionAll(uses("submissions", "reraDocUrl"))
    .unionAll(uses("submissions", "photoUrl"))
    .unionAll(uses("submissions", "supportingFiles", "like", `%"${url}"%`))
    .executeTakeFirst();
  if (!stillUsed) await detachUpload(ctx, url);
};

export const submitInvoice = async (ctx, { bookingId, invoiceNumber, fileUrl }) => {
  const { db, now, caller } = ctx;
  const { partnerId } = caller;
  await lockRow(db, "partners", partnerId);
  const booking = await lockInReach(ctx, "bookings", bookingId);
  refuseFor(invoiceProblem(await getBooking(ctx, bookingId)));

  const numberKey = plainCode(invoiceNumber);
  const earlier = await findByNumber(ctx, numberKey);
  if (earlier && earlier.bookingId !== bookingId) throw await usedNumber(ctx, invoiceNumber);
  await attachUpload(ctx, fileUrl, { field: "fileUrl", audience: "owner", partnerId });

  const submission = {
    invoiceNumber,
    fileUrl,
    ...invoiceAmounts(booking),
    status: "submitted",
    rejectionReason: null,
    decidedById: null,
    decidedAt: null,
    submittedAt: now,
  };
  const first = { bookingId, partnerId, numberKey, paidAmount: 0 };
  const { id } = await (earlier
    ? updateRow(db, "invoices", earlier.id, submission)
    : insertRow(db, "invoices", { ...first, ...submission }));
  await updateRow(db, "bookings", bookingId, { invoiceId: id });
  if (earlier) await dropReplacedFile(ctx, earlier.fileUrl);

  const invoice = await getInvoice(ctx, id);
  await record(ctx, "invoice.submitted", invoice);
  return invoice;
};

const decide = async (ctx, id, problemOf, decision) => {
  refuseFor(problemOf(await lockInReach(ctx, "invoices", id)));
  await updateRow(ctx.db, "invoices", id, { ...decision, ...decisionBy(ctx) });
  const invoice = await getInvoice(ctx, id);
  await record(ctx, `invoice.${invoice.status}`, { ...invoice, reason: invoice.rejectionReason });
  return invoice;
};

export const approveInvoice = (ctx, id) => decide(ctx, id, decisionProblem, { status: "approved" });

export const rejectInvoice = (ctx, id, reason) =>
  decide(ctx, id, rejectionProblem, { status: "rejected", rejectionReason: reason });
