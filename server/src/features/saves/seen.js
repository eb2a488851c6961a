// What `was` is compared with. Each takes the locks that its act takes, in the same order, and
// gives the record as its GET does.
import { findInReach, lockInReach } from "../../access/reach.js";
import { lockRow } from "../../db/rows.js";
import { getAccount } from "../account/service.js";
import { getBooking } from "../bookings/queries.js";
import { getInvoiceWithPayee } from "../invoices/service.js";
import { getLeadDetail } from "../lead-lifecycle/service.js";
import { lockLeadToEdit } from "../leads/service.js";
import { getPartner } from "../partners/directory.js";
import { getProject } from "../projects/service.js";
import { getMember } from "../team/queries.js";
import { getUnit } from "../units/service.js";

const lockOwnFirm = ({ db, caller }) => lockRow(db, "partners", caller.partnerId);

export const seenSelf = async (ctx) => {
  await lockRow(ctx.db, "members", ctx.caller.id);
  return (await getAccount(ctx)).member;
};

export const seenMember = async (ctx, { params: { id } }) => {
  await lockOwnFirm(ctx);
  await lockInReach(ctx, "members", id);
  return getMember(ctx, id);
};

export const seenFirm = async (ctx, { params: { id } }) => {
  await lockInReach(ctx, "partners", id);
  return getPartner(ctx, id);
};

export const seenLead = async (ctx, { params: { id } }) => {
  await lockOwnFirm(ctx);
  await lockInReach(ctx, "leads", id);
  return getLeadDetail(ctx, id);
};

export const seenLeadToEdit = async (ctx, { params: { id }, body }) => {
  await lockLeadToEdit(ctx, id, body);
  return getLeadDetail(ctx, id);
};

export const seenProject = async (ctx, { params: { id } }) => {
  await lockInReach(ctx, "projects", id);
  return getProject(ctx, id);
};

export const seenVisitRules = async (ctx, request) => (await seenProject(ctx, request)).visitRules;

export const seenUnit = async (ctx, { params: { id } }) => {
  await lockRow(ctx.db, "projects", (await findInReach(ctx, "units", id)).projectId);
  await lockRow(ctx.db, "units", id);
  return getUnit(ctx, id);
};

export const seenUnitToBlock = async (ctx, { params: { id }, body }) => {
  await lockOwnFirm(ctx);
  await lockInReach(ctx, "leads", body.leadId);
  await lockInReach(ctx, "units", id);
  return getUnit(ctx, id);
};

/** Holds the project too, whose rates a booking shows until it is confirmed. */
export const seenBooking = async (ctx, { params: { id } }) => {
  const { db } = ctx;
  const { projectId, leadId, unitId } = await getBooking(ctx, id);
  await lockRow(db, "leads", leadId);
  await lockRow(db, "projects", projectId);
  await lockRow(db, "units", unitId);
  const { invoiceId } = await lockRow(db, "bookings", id);
  if (invoiceId) await lockRow(db, "invoices", invoiceId);
  return getBooking(ctx, id);
};

/** Holds the firm too, whose account is the payee. */
export const seenInvoice = async (ctx, { params, body }) => {
  const id = params.id ?? body.invoiceId;
  await lockRow(ctx.db, "partners", (await findInReach(ctx, "invoices", id)).partnerId);
  await lockRow(ctx.db, "invoices", id);
  return getInvoiceWithPayee(ctx, id);
};
