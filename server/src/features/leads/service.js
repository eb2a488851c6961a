import { sql } from "kysely";
import { OPEN_LEAD_STATUSES } from "#rules/leads";
import { toPaise } from "#rules/money";
import { searchTextOf } from "#rules/search";
import {
  findInReach,
  lockInReach,
  oneOrNotFound,
  reachOf,
  selectInReach,
} from "../../access/reach.js";
import { readPage } from "../../db/paging.js";
import {
  insertAll,
  insertRow,
  isAmong,
  lockRow,
  newId,
  unindexed,
  updateRow,
} from "../../db/rows.js";
import { withSearch } from "../../db/search.js";
import { conflict } from "../../refusals.js";
import { record } from "../events/record.js";
import { duplicateMessage } from "./duplicates.js";
import { lockHolder } from "./holder.js";
import { findLeadWithClientId, findLeadWithPhone, presentLead, selectAnyLeads } from "./queries.js";

export const getLead = async (ctx, id) =>
  presentLead(
    await oneOrNotFound(selectAnyLeads(ctx).where(reachOf(ctx.caller, "leads")), "leads", id),
  );

export const listLeads = async (ctx, { search, status, memberId, projectId, ...page }) => {
  const { db, caller } = ctx;
  const conditions = [
    reachOf(caller, "leads"),
    // Most leads are open, so the index in the list's own order is the one to read.
    status === "open" && unindexed(isAmong("leads.status", OPEN_LEAD_STATUSES)),
    status && status !== "open" && sql`leads.status = ${status}`,
    memberId && sql`leads."ownerMemberId" = ${memberId}`,
    projectId && sql`leads."projectId" = ${projectId}`,
  ];
  const holders = {
    partnerId: caller.partnerId,
    memberId: caller.role === "member" ? caller.id : memberId,
  };
  const leads = selectAnyLeads(ctx).where(
    await withSearch(db, "leads", conditions, { search, ...holders }),
  );
  return readPage(leads, page, { keys: ["leads.updatedAt", "leads.id"], present: presentLead });
};

/** `{leadId}` if the caller may open the lead. */
const linkTo = (ctx, { id }) =>
  selectInReach(ctx, "leads").select("id as leadId").where("id", "=", id).executeTakeFirst();

// A queued lead can be sent again long after its Idempotency-Key has been forgotten.
const refuseRepeat = async (ctx, clientId) => {
  const existing = await findLeadWithClientId(ctx.db, ctx.caller.partnerId, clientId);
  if (!existing) return;
  throw conflict("already_added", "This lead was already added.", await linkTo(ctx, existing));
};

const refuseDuplicate = async (ctx, phone) => {
  const existing = await findLeadWithPhone(ctx.db, ctx.caller.partnerId, phone);
  if (!existing) return;
  const message = duplicateMessage(ctx.caller, existing);
  throw conflict("duplicate_lead", message, await linkTo(ctx, existing));
};

const toColumns = ({ now }, { name, budget, notes, ...rest }) => ({
  ...rest,
  ...(name !== undefined && { name, searchName: searchTextOf([name]) }),
  ...(budget !== undefined && { budget: budget === null ? null : toPaise(budget) }),
  ...(notes !== undefined && { notes: notes ?? "" }),
  updatedAt: now,
});

const checkProject = (ctx, { projectId }) => projectId && findInReach(ctx, "projects", projectId);

/** For a firm that is locked, and has no lead with any of these phones. Gives the rows. */
export const insertLeads = async (ctx, { partnerId, ownerMemberId }, buyers) => {
  const { db, now, caller } = ctx;
  const leads = buyers.map((fields) => ({
    notes: "",
    ...toColumns(ctx, fields),
    id: newId(),
    partnerId,
    ownerMemberId,
    addedForId: ownerMemberId,
    status: "new",
    statusEventId: newId(),
    createdAt: now,
  }));
  const events = leads.map(({ id, statusEventId }) => ({
    id: statusEventId,
    leadId: id,
    status: "new",
    byMemberId: caller.id,
    at: now,
  }));
  await insertAll(db, "leads", leads);
  await insertAll(db, "leadEvents", events);
  return leads;
};

export const insertLead = async (ctx, { partnerId, ownerMemberId, ...fields }) => {
  await checkProject(ctx, fields);
  return (await insertLeads(ctx, { partnerId, ownerMemberId }, [fields]))[0];
};

export const createLead = async (ctx, { toMemberId, ...input }) => {
  const { db, caller } = ctx;
  const { partnerId } = caller;
  await lockRow(db, "partners", partnerId);
  if (input.clientId) await refuseRepeat(ctx, input.clientId);
  const holder = await lockHolder(ctx, toMemberId);
  await refuseDuplicate(ctx, input.phone);
  const lead = await insertLead(ctx, { ...input, partnerId, ownerMemberId: holder.id });
  if (holder.id !== caller.id) await record(ctx, "member.leads_added", { ...holder, count: 1 });
  return getLead(ctx, lead.id);
};

/** Kept for the buyer's record, where it shows since when the firm has had this number. */
const keepPhoneChange = ({ db, now, caller }, lead, toPhone) =>
  insertRow(db, "phoneChanges", {
    leadId: lead.id,
    fromPhone: lead.phone,
    toPhone,
    byMemberId: caller.id,
    at: now,
  });

/** Only a new phone needs the firm, whose other saves would wait behind an edit that is held up. */
export const lockLeadToEdit = async (ctx, id, { phone }) => {
  if (phone) await lockRow(ctx.db, "partners", ctx.caller.partnerId);
  return lockInReach(ctx, "leads", id);
};

export const editLead = async (ctx, id, changes) => {
  const lead = await lockLeadToEdit(ctx, id, changes);
  if (changes.phone && changes.phone !== lead.phone) {
    await refuseDuplicate(ctx, changes.phone);
    await keepPhoneChange(ctx, lead, changes.phone);
  }
  await checkProject(ctx, changes);
  await updateRow(ctx.db, "leads", id, toColumns(ctx, changes));
  return getLead(ctx, id);
};
