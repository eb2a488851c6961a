import { sql } from "kysely";
import { LAPSE_REASON, dayEndOf } from "#rules/visits/actions";
import { oneOrNotFound, reachOf } from "../../access/reach.js";
import { isLapsedRequest, visitStatusAt } from "../../db/deadlines.js";
import { passUrlOf } from "./pass-link.js";

// One fragment, since building these columns one by one costs more than reading them.
const STORED = sql.raw(`
  visits.id, visits."leadId", visits."projectId", visits."partnerId", visits."memberId",
  visits."scheduledAt", visits.attendees, visits.code, visits."passKey", visits."headsUp",
  visits.note, visits."outcomeNote",
  visits."markedAt", visits."createdAt", leads.name as "leadName", leads.phone as "leadPhone",
  projects.name as "projectName", projects.address as "projectAddress", projects."deskPhone",
  members.name as "memberName"`);

// A request whose day is over reads just as if its lapse had been written.
const columnsAt = (now) => {
  const hasLapsed = isLapsedRequest(now);
  return sql`${STORED}, ${visitStatusAt(now)} as status,
    case when ${hasLapsed} then 1 else visits.lapsed end as lapsed,
    case when ${hasLapsed} then visits.version + 1 else visits.version end as version,
    case when ${hasLapsed} then ${sql.lit(LAPSE_REASON)} else visits."cancelReason" end as "cancelReason"`;
};

// Left joins keep both databases reading visits first, in the order of their index.
export const selectAnyVisits = ({ db, now }) =>
  db
    .selectFrom("visits")
    .leftJoin("leads", "leads.id", "visits.leadId")
    .leftJoin("projects", "projects.id", "visits.projectId")
    .leftJoin("members", "members.id", "visits.memberId")
    .select(columnsAt(now));

export const selectVisits = (ctx) => selectAnyVisits(ctx).where(reachOf(ctx.caller, "visits"));

export const readVisit = (ctx, id) => oneOrNotFound(selectVisits(ctx), "visits", id);

export const readAnyVisit = (ctx, id) => oneOrNotFound(selectAnyVisits(ctx), "visits", id);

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
  passUrl: passUrlOf(row),
  headsUp: JSON.parse(row.headsUp),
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

/** What the rules on clashes need to know of a lead's visits. */
export const readLeadVisits = ({ db, now }, leadId) =>
  db
    .selectFrom("visits")
    .select(["id", "projectId", "scheduledAt", visitStatusAt(now).as("status")])
    .where("leadId", "=", leadId)
    .orderBy("scheduledAt")
    .execute();

const lapseOf = (visit) => {
  const { version, status, scheduledAt, attendees, cancelReason: reason } = visit;
  const byTheClock = { action: "lapse", at: dayEndOf(visit), byName: null, byRole: null };
  return { version, status, scheduledAt, attendees, reason, ...byTheClock };
};

/** Each row holds the visit's state after the change, and as `previous` its state before. */
export const readHistory = async (db, visit) => {
  const rows = await db
    .selectFrom("visitEvents")
    .leftJoin("members", "members.id", "visitEvents.byMemberId")
    .select(["version", "action", "status", "scheduledAt", "attendees", "reason", "at"])
    .select(["members.name as byName", "members.role as byRole"])
    .where("visitId", "=", visit.id)
    .orderBy("version")
    .execute();
  if (visit.lapsed && rows.at(-1).version < visit.version) rows.push(lapseOf(visit));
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
