// Which records each caller may see. A record outside that reach does not exist for them.
import { sql } from "kysely";
import { may, projectsFor } from "#rules/permissions";
import { compileOnce } from "../db/compile-once.js";
import { isAmong, unindexed } from "../db/rows.js";
import { notFound } from "../refusals.js";

const everything = () => sql`1 = 1`;
const nothing = () => sql`1 = 0`;
const ofFirm = (column) => (caller) => sql`${sql.ref(column)} = ${caller.partnerId}`;
const ofSelf = (column) => (caller) => sql`${sql.ref(column)} = ${caller.id}`;

const published = (what) => ({ what, staff: everything, owner: everything, member: everything });

/** The projects to which the caller is confined in what this permission shows, or null. */
const projectsInReach = (caller, permission) =>
  caller.confinedTo ?? projectsFor(caller, permission);

/** Staff see a table by a permission. `atProjects` narrows it for a desk at chosen projects. */
const byDuty = (permission, atProjects) => (caller) => {
  if (!may(caller, permission)) return nothing();
  const projectIds = atProjects && projectsInReach(caller, permission);
  return projectIds ? atProjects(projectIds) : everything();
};

// Hidden from the planner, so that a desk's lists are read from the same indexes as everyone's.
const heldAt = (table) => (projectIds) => unindexed(isAmong(`${table}.projectId`, projectIds));

/** For a query that `reachOf` does not suit: it only keeps a desk to its chosen projects. */
export const atOwnProjects = ({ confinedTo }, column = "visits.projectId") =>
  confinedTo ? unindexed(isAmong(column, confinedTo)) : everything();

const leadsAt = (projectIds) => sql`(${heldAt("leads")(projectIds)} or exists (
  select 1 from visits seen where seen."leadId" = leads.id and ${heldAt("seen")(projectIds)}))`;

/** An owner sees the firm's, and a member their own. */
const ownedByMember = (what, table, staff, memberColumn = "memberId") => ({
  what,
  staff,
  owner: ofFirm(`${table}.partnerId`),
  member: ofSelf(`${table}.${memberColumn}`),
});

const ownersOnly = (what, table, staff) => ({
  what,
  staff,
  owner: ofFirm(`${table}.partnerId`),
});

/** Who may open an upload that a record points at, narrowest first. */
export const UPLOAD_AUDIENCES = ["staff", "owner", "firm", "partners"];

const ownOrSharedWith = (firmAudiences) => (caller) => (eb) =>
  eb.or([
    eb("uploads.memberId", "=", caller.id),
    eb("uploads.partnerId", "=", caller.partnerId).and("uploads.audience", "in", firmAudiences),
    may(caller, "work") ? eb("uploads.audience", "=", "partners") : nothing(),
  ]);

const openToStaff = (caller) => (eb) =>
  eb.or([
    eb("uploads.memberId", "=", caller.id).and("uploads.audience", "is", null),
    eb(
      "uploads.audience",
      "in",
      may(caller, "seeFirmPapers") ? UPLOAD_AUDIENCES : ["firm", "partners"],
    ),
  ]);

// By table, then by role. A role that is left out sees nothing.
const REACH = {
  partners: {
    what: "firm",
    staff: everything,
    owner: ofFirm("partners.id"),
    member: ofFirm("partners.id"),
  },
  submissions: ownersOnly("submission", "submissions", byDuty("seeFirmPapers")),
  invitations: { what: "invitation", staff: byDuty("inviteFirms") },
  members: ownedByMember("member", "members", everything, "id"),
  notices: {
    what: "notice",
    staff: ofSelf("notices.memberId"),
    owner: ofSelf("notices.memberId"),
    member: ofSelf("notices.memberId"),
  },
  uploads: {
    what: "file",
    staff: openToStaff,
    owner: ownOrSharedWith(["owner", "firm"]),
    member: ownOrSharedWith(["firm"]),
  },
  projects: published("project"),
  units: published("unit"),
  collaterals: published("collateral"),
  projectUpdates: published("update"),
  offers: published("offer"),
  leads: ownedByMember("lead", "leads", byDuty("seeLeads", leadsAt), "ownerMemberId"),
  visits: ownedByMember("visit", "visits", byDuty("seeVisits", heldAt("visits"))),
  directVisits: { what: "visit", staff: byDuty("seeVisits", heldAt("directVisits")) },
  blocks: ownedByMember("block", "blocks", byDuty("seeBlocks")),
  bookings: ownedByMember("booking", "bookings", byDuty("seeBookings")),
  invoices: ownersOnly("invoice", "invoices", byDuty("seeInvoices")),
  disbursements: ownersOnly("disbursement", "disbursements", byDuty("seeInvoices")),
};

/** The condition that keeps a query on `table` within the caller's reach. */
export const reachOf = (caller, table) => (REACH[table][caller.role] ?? nothing)(caller);

export const selectInReach = ({ db, caller }, table) =>
  db.selectFrom(table).where(reachOf(caller, table));

/** The same for one lead's rows, which are read from the lead's index and not the firm's. */
export const selectOfLead = ({ db, caller }, table, leadId) =>
  db
    .selectFrom(table)
    .where(`${table}.leadId`, "=", leadId)
    .where(unindexed(reachOf(caller, table)));

/** The first of these rows of `table`, or a 404. */
export const firstOrNotFound = ([row], table) => {
  if (!row) throw notFound(REACH[table].what);
  return row;
};

/** The row that a query on `table` has for this id, or a 404. */
export const oneOrNotFound = async (query, table, id) =>
  firstOrNotFound(await query.where(`${table}.id`, "=", id).execute(), table);

const selectById = (ctx, id, table) =>
  selectInReach(ctx, table).selectAll().where(`${table}.id`, "=", id);
const readById = compileOnce(selectById);
const lockById = compileOnce((...given) => selectById(...given).forNoKeyUpdate());

export const findInReach = async (ctx, table, id) =>
  firstOrNotFound(await readById(ctx, id, table), table);

/** As `findInReach`, holding the row until the transaction ends; see `lockRow` for the order. */
export const lockInReach = async (ctx, table, id) =>
  firstOrNotFound(await lockById(ctx, id, table), table);

/** Whether this id is that of a record, of any kind, which the caller may not see. */
export const isOutOfReach = async (ctx, id) => {
  const hiddenIn = (table) => {
    const only = (rows) => rows.select(`${table}.id`).where(`${table}.id`, "=", id);
    return only(ctx.db.selectFrom(table)).where(({ not, exists }) =>
      not(exists(only(selectInReach(ctx, table)))),
    );
  };
  const hidden = Object.keys(REACH).map(hiddenIn);
  return Boolean(await hidden.reduce((all, one) => all.unionAll(one)).executeTakeFirst());
};
