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
import { insertRow, isAmong, lockRow, newId, unindexed, updateRow } from "../../db/rows.js";
import { withSearch } from "../../db/search.js";
import { conflict } from "../../refusals.js";
import { findLeadWithClientId, findLeadWithPhone, presentLead, selectAnyLeads } from "./queries.js";

export const getLead = async (ctx, id) =>
  presentLead(
    await oneOrNotFound(selectAnyLeads(ctx).where(reachOf(ctx.caller, "leads")), "leads", id),
  );

export const listLeads = async (ctx, { search, status, memberId, ...page }) => {
  const { db, caller } = ctx;
  const conditions = [
    reachOf(caller, "leads"),
    // Most leads are open, so the index in the list's own order is the one to read.
    status === "open" && unindexed(isAmong("leads.status", OPEN_LEAD_STATUSES)),
    status && status !== "open" && sql`leads.status = ${status}`,
    memberId && sql`leads."ownerMemberId" = ${memberId}`,
  ];
  const holders = [caller.partnerId, memberId, caller.role === "member" && caller.id];
  const leads = selectAnyLeads(ctx).where(
    await withSearch(db, "leads", conditions, { search, holders }),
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
  const openable = await linkTo(ctx, existing);
  const message = openable
    ? `${existing.name} is already a lead with this number.`
    : `${existing.ownerName} already has a lead with this number.`;
  throw conflict("duplicate_lead", message, openable);
};

const toColumns = async (ctx, { name, budget, notes, ...rest }) => {
  if (rest.projectId) await findInReach(ctx, "projects", rest.projectId);
  return {
    ...rest,
    ...(name !== undefined && { name, searchName: searchTextOf([name]) }),
    ...(budget !== undefined && { budget: budget === null ? null : toPaise(budget) }),
    ...(notes !== undefined && { notes: notes ?? "" }),
    updatedAt: ctx.now,
  };
};

/** For a firm that is locked, and has no lead with this phone. Gives the row. */
export const insertLead = async (ctx, fields) => {
  const { db, now, caller } = ctx;
  const eventId = newId();
  const lead = await insertRow(db, "leads", {
    notes: "",
    ...(await toColumns(ctx, fields)),
    status: "new",
    statusEventId: eventId,
    createdAt: now,
  });
  await insertRow(db, "leadEvents", {
    id: eventId,
    leadId: lead.id,
    status: "new",
    byMemberId: caller.id,
    at: now,
  });
  return lead;
};

export const createLead = async (ctx, input) => {
  const { partnerId, id: ownerMemberId } = ctx.caller;
  await lockRow(ctx.db, "partners", partnerId);
  if (input.clientId) await refuseRepeat(ctx, input.clientId);
  await refuseDuplicate(ctx, input.phone);
  return getLead(ctx, (await insertLead(ctx, { ...input, partnerId, ownerMemberId })).id);
};

export const editLead = async (ctx, id, changes) => {
  await lockRow(ctx.db, "partners", ctx.caller.partnerId);
  const lead = await lockInReach(ctx, "leads", id);
  if (changes.phone && changes.phone !== lead.phone) await refuseDuplicate(ctx, changes.phone);
  await updateRow(ctx.db, "leads", id, await toColumns(ctx, changes));
  return getLead(ctx, id);
};
