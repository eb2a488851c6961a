import { sql } from "kysely";
import { oneOrNotFound, reachOf } from "../../access/reach.js";

// One fragment, since building these columns one by one costs more than reading them.
const COLUMNS = sql.raw(`
  visits.id, visits."leadId", visits."projectId", visits."partnerId", visits."memberId",
  visits."scheduledAt", visits.attendees, visits.status, visits.open, visits.lapsed,
  visits.version, visits.code, visits.note, visits."cancelReason", visits."outcomeNote",
  visits."markedAt", visits."createdAt", leads.name as "leadName", leads.phone as "leadPhone",
  projects.name as "projectName", projects.address as "projectAddress", projects."deskPhone",
  members.name as "memberName"`);

// Left joins keep both databases reading visits first, in the order of their index.
export const selectAnyVisits = (db) =>
  db
    .selectFrom("visits")
    .leftJoin("leads", "leads.id", "visits.leadId")
    .leftJoin("projects", "projects.id", "visits.projectId")
    .leftJoin("members", "members.id", "visits.memberId")
    .select(COLUMNS);

export const selectVisits = ({ db, caller }) =>
  selectAnyVisits(db).where(reachOf(caller, "visits"));

export const readVisit = (ctx, id) => oneOrNotFound(selectVisits(ctx), "visits", id);

/** All that a firm may see of a visit. */
export const presentVisit = (row) => ({
  id: row.id,
  leadId: row.leadId,
  projectId: row.projectId,
  partnerId: row.partnerId,
  memberId: row.memberId,
  scheduledAt: row.scheduledAt,
  attendees: row.attendees,
  status: row.status,
  lapsed: row.lapsed === 1,
  version: row.version,
  code: row.code,
  note: row.note,
  cancelReason: row.cancelReason,
  outcomeNote: row.outcomeNote,
  markedAt: row.markedAt,
  createdAt: row.createdAt,
  leadName: row.leadName,
  leadPhone: row.leadPhone,
  projectName: row.projectName,
  projectAddress: row.projectAddress,
  deskPhone: row.deskPhone,
  memberName: row.memberName,
});

export const soonestFirst = (visits) => visits.orderBy("visits.scheduledAt").orderBy("visits.id");

// Written as literals, so that the partial indexes are used.
export const IS_REQUESTED = sql`visits.status = 'requested'`;
export const IS_OUTCOME_DUE = sql`visits.status = 'confirmed' and visits.open = 0`;

/** What the rules on clashes need to know of a lead's visits. */
export const readLeadVisits = (db, leadId) =>
  db
    .selectFrom("visits")
    .select(["id", "projectId", "scheduledAt", "status"])
    .where("leadId", "=", leadId)
    .orderBy("scheduledAt")
    .execute();

/** Each row holds the visit's state after the change, and as `previous` its state before. */
export const readHistory = async (db, visitId) => {
  const rows = await db
    .selectFrom("visitEvents")
    .leftJoin("members", "members.id", "visitEvents.byMemberId")
    .select(["version", "action", "status", "scheduledAt", "attendees", "reason", "at"])
    .select(["members.name as byName", "members.role as byRole"])
    .where("visitId", "=", visitId)
    .orderBy("version")
    .execute();
  return rows.map((row, index) => {
    const before = rows[index - 1];
    const previous = before
      ? { scheduledAt: before.scheduledAt, attendees: before.attendees }
      : null;
    return { ...row, previous };
  });
};

export const countVisits = async (db, ...conditions) => {
  const { count } = await db
    .selectFrom("visits")
    .select((eb) => eb.fn.countAll().as("count"))
    .where((eb) => eb.and(conditions))
    .executeTakeFirstOrThrow();
  return count;
};

export const readProjectChoices = (db) =>
  db.selectFrom("projects").select(["id", "name", "city"]).orderBy("name").execute();

/** A project as the visit rules and screens need it. */
export const readSite = async ({ db }, projectId) => {
  const columns = ["id", "name", "city", "address", "deskPhone", "visitRules"];
  const project = await oneOrNotFound(
    db.selectFrom("projects").select(columns),
    "projects",
    projectId,
  );
  return { ...project, visitRules: JSON.parse(project.visitRules) };
};
