import { paymentProblem } from "#rules/invoices";
import { toPaise, toRupees } from "#rules/money";
import { findInReach, lockInReach, oneOrNotFound, selectInReach } from "../../access/reach.js";
import { readPage } from "../../db/paging.js";
import { insertRow, lockRow, readRow, sumOf, updateRow } from "../../db/rows.js";
import { conflict, refuseFor } from "../../refusals.js";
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
  const { total, paid } = await selectInReach(ctx, "invoices")
    .select([sumOf("total").as("total"), sumOf("paidAmount").as("paid")])
    .where("status", "in", ["approved", "paid"])
    .$if(Boolean(invoiceId), (all) => all.where("id", "=", invoiceId))
    .executeTakeFirstOrThrow();
  return { total: toRupees(paid), due: toRupees(total - paid) };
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

/** Changes what is paid on a locked invoice. Its status follows. Gives the rupees still due. */
const addToPaid = async (ctx, invoice, paise) => {
  const paidAmount = invoice.paidAmount + paise;
  const due = toRupees(invoice.total - paidAmount);
  const status = due === 0 ? "paid" : "approved";
  await updateRow(ctx.db, "invoices", invoice.id, { paidAmount, status });
  return due;
};

export const recordDisbursement = async (ctx, payment) => {
  const invoice = await lockInReach(ctx, "invoices", payment.invoiceId);
  refuseFor(paymentProblem(await getInvoice(ctx, invoice.id), payment, ctx.now));
  const { id, amount } = await insertRow(ctx.db, "disbursements", {
    ...payment,
    partnerId: invoice.partnerId,
    amount: toPaise(payment.amount),
    recordedById: ctx.caller.id,
    createdAt: ctx.now,
  });
  const due = await addToPaid(ctx, invoice, amount);
  const recorded = await getDisbursement(ctx, id);
  await record(ctx, "disbursement.recorded", { ...recorded, due });
  return recorded;
};

export const voidDisbursement = async (ctx, id, reason) => {
  const { db, now, caller } = ctx;
  const { invoiceId } = await findInReach(ctx, "disbursements", id);
  const invoice = await lockRow(db, "invoices", invoiceId);
  const { amount, voidedAt } = await readRow(db, "disbursements", id);
  if (voidedAt) throw conflict("already_void", "This disbursement is already void.");
  await updateRow(db, "disbursements", id, {
    voidReason: reason,
    voidedById: caller.id,
    voidedAt: now,
  });
  const due = await addToPaid(ctx, invoice, -amount);
  const voided = await getDisbursement(ctx, id);
  await record(ctx, "disbursement.voided", { ...voided, due, reason });
  return voided;
};
