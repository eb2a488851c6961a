import { toPaise } from "#rules/money";
import { paymentProblem } from "#rules/payments";
import { findInReach, lockInReach, oneOrNotFound, selectInReach } from "../../access/reach.js";
import { readPage } from "../../db/paging.js";
import { insertRow, lockRow, readRow, sumOf, updateRow } from "../../db/rows.js";
import { conflict, refuseFor } from "../../refusals.js";
import { paidAndDue } from "../bookings/queries.js";
import { record } from "../events/record.js";
import { getInvoice, presentDisbursement } from "../invoices/queries.js";

const selectDisbursements = (ctx) =>
  selectInReach(ctx, "disbursements")
    .innerJoin("invoices", "invoices.id", "disbursements.invoiceId")
    .selectAll("disbursements")
    .select(["invoices.invoiceNumber", "invoices.status as invoiceStatus"]);

export const getDisbursement = async (ctx, id) =>
  presentDisbursement(await oneOrNotFound(selectDisbursements(ctx), "disbursements", id));

/** What has been paid on all the invoices in reach, and what is approved and still `due`. */
const readTotals = async (ctx, invoiceId) => {
  const sums = await selectInReach(ctx, "invoices")
    .select(["total", "paidAmount", "taxWithheld", "roundOff"].map((name) => sumOf(name).as(name)))
    .where("status", "in", ["approved", "paid"])
    .$if(Boolean(invoiceId), (all) => all.where("id", "=", invoiceId))
    .executeTakeFirstOrThrow();
  const { paidAmount, balance, ...deductions } = paidAndDue(sums);
  return { total: paidAmount, ...deductions, due: balance };
};

export const listDisbursements = async (ctx, { invoiceId, ...page }) => {
  const disbursements = selectDisbursements(ctx).$if(Boolean(invoiceId), (all) =>
    all.where("disbursements.invoiceId", "=", invoiceId),
  );
  const keys = ["disbursements.paidOn", "disbursements.id"];
  const [list, totals] = await Promise.all([
    readPage(disbursements, page, { keys, present: presentDisbursement }),
    readTotals(ctx, invoiceId),
  ]);
  return { ...list, ...totals };
};

/** Adds a payment to a locked invoice, or with `sign` -1 takes it off. Gives the rupees still due. */
const settle = async (ctx, invoice, payment, sign = 1) => {
  const sums = {
    paidAmount: invoice.paidAmount + sign * payment.amount,
    taxWithheld: invoice.taxWithheld + sign * payment.taxWithheld,
    roundOff: invoice.roundOff + sign * payment.roundOff,
  };
  const due = paidAndDue({ ...invoice, ...sums }).balance;
  const status = due === 0 ? "paid" : "approved";
  await updateRow(ctx.db, "invoices", invoice.id, { ...sums, status });
  return due;
};

export const recordDisbursement = async (ctx, payment) => {
  const invoice = await lockInReach(ctx, "invoices", payment.invoiceId);
  refuseFor(paymentProblem(await getInvoice(ctx, invoice.id), payment, ctx.now));
  const row = await insertRow(ctx.db, "disbursements", {
    ...payment,
    partnerId: invoice.partnerId,
    amount: toPaise(payment.amount),
    taxWithheld: toPaise(payment.taxWithheld ?? 0),
    roundOff: toPaise(payment.roundOff ?? 0),
    recordedById: ctx.caller.id,
    createdAt: ctx.now,
  });
  const due = await settle(ctx, invoice, row);
  const recorded = await getDisbursement(ctx, row.id);
  await record(ctx, "disbursement.recorded", { ...recorded, due });
  return recorded;
};

export const voidDisbursement = async (ctx, id, reason) => {
  const { db, now, caller } = ctx;
  const { invoiceId } = await findInReach(ctx, "disbursements", id);
  const invoice = await lockRow(db, "invoices", invoiceId);
  const payment = await readRow(db, "disbursements", id);
  if (payment.voidedAt) throw conflict("already_void", "This disbursement is already void.");
  await updateRow(db, "disbursements", id, {
    voidReason: reason,
    voidedById: caller.id,
    voidedAt: now,
  });
  const due = await settle(ctx, invoice, payment, -1);
  const voided = await getDisbursement(ctx, id);
  await record(ctx, "disbursement.voided", { ...voided, due, reason });
  return voided;
};
