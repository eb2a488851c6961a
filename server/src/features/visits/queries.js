import { sql } from "kysely";
import { groupBy } from "#rules/lists";
import { LAPSE_REASON, dayEndOf } from "#rules/visits/actions";
import { atOwnProjects, firstOrNotFound, oneOrNotFound, reachOf } from "../../access/reach.js";
import { compileOnce } from "../../db/compile-once.js";
import { isLapsedRequest, visitStatusAt } from "../../db/deadlines.js";
import { isAmong } from "../../db/rows.js";
import { passUrlOf } from "./pass-link.js";

// One fragment, since building these columns one by one costs more than reading them.
const STORED = sql.raw(`
  visits.id, visits."leadId", visits."projectId", visits."partnerId", visits."memberId",
  visits."scheduledAt", visits.attendees, visits.code, visits."passKey", visits."headsUp",
  visits.note, visits."outcomeNote", visits.interest, visits.host, visits."tourEndedAt",
  visits."arrivedAt", visits."arrivalPhone", visits."askedByOwner",
  visits."markedAt", visits."createdAt", leads.name as "leadName", leads.phone as "leadPhone",
  projects.name as "projectName", projects.address as "projectAddress", projects."deskPhone",
  projects.city as "projectCity", members.name as "memberName"`);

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

export const feedbackOf = ({ interest = null, outcomeNote: note, host = null }) =>
  interest || note || host ? { interest, note, host } : null;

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
  feedback: feedbackOf(row),
  tourEndedAt: row.tourEndedAt,
  arrivedAt: row.arrivedAt,
  markedAt: row.markedAt,
  createdAt: row.createdAt,
  leadName: row.leadName,
  leadPhone: row.leadPhone,
  projectName: row.projectName,
  projectCity: row.projectCity,
  projectAddress: row.projectAddress,
  deskPhone: row.deskPhone,
  memberName: row.memberName,
});

export const soonestFirst = (visits) => visits.orderBy("visits.scheduledAt").orderBy("visits.id");

const selectTimes = ({ db, now }) =>
  db
    .selectFrom("visits")
    .select(["id", "projectId", "scheduledAt", visitStatusAt(now).as("status")])
    .orderBy("scheduledAt");

/** What the rules on clashes need to know of a lead's visits. */
export const readLeadVisits = compileOnce((ctx, leadId) =>
  selectTimes(ctx).where("leadId", "=", leadId),
);

/** The same for several leads, as a Map. */
export const readVisitsOfLeads = async (ctx, leadIds) =>
  groupBy(
    await selectTimes(ctx).select("leadId").where("leadId", "in", leadIds).execute(),
    ({ leadId }) => leadId,
  );

const lapseOf = (visit) => {
  const { version, status, scheduledAt, attendees, cancelReason: reason } = visit;
  const byTheClock = { action: "lapse", at: dayEndOf(visit), byName: null, byRole: null };
  return { version, status, scheduledAt, attendees, reason, ...byTheClock };
};

const presentHistory = (visit, rows) => {
  if (visit.lapsed && rows.at(-1).version < visit.version) rows.push(lapseOf(visit));
  return rows.map(({ visitId, ...row }, index) => {
    const before = rows[index - 1];
    const previous = before
      ? { scheduledAt: before.scheduledAt, attendees: before.attendees }
      : null;
    return { ...row, previous };
  });
};

/**
 * Gives a function from each of these visits to its history. Each row holds the visit's state after
 * the change, and as `previous` its state before.
 */
export const readHistories = async (db, visits) => {
  const rows = await db
    .selectFrom("visitEvents")
    .leftJoin("members", "members.id", "visitEvents.byMemberId")
    .select(["visitId", "version", "action", "status", "scheduledAt", "attendees", "reason", "at"])
    .select(["members.name as byName", "members.role as byRole"])
    .where(
      isAmong(
        "visitId",
        visits.map(({ id }) => id),
      ),
    )
    .orderBy("visitId")
    .orderBy("version")
    .execute();
  const rowsOf = groupBy(rows, ({ visitId }) => visitId);
  return (visit) => presentHistory(visit, rowsOf.get(visit.id));
};

export const countVisits = async ({ db, caller }, ...conditions) => {
  const { count } = await db
    .selectFrom("visits")
    .select((eb) => eb.fn.countAll().as("count"))
    .where((eb) => eb.and([...conditions, atOwnProjects(caller)]))
    .executeTakeFirstOrThrow();
  return count;
};

export const readProjectChoices = ({ db, caller }) =>
  db
    .selectFrom("projects")
    .select(["id", "name", "city"])
    .where(atOwnProjects(caller, "id"))
    .orderBy("name")
    .execute();

const readSiteById = compileOnce(({ db }, id) =>
  db
    .selectFrom("projects")
    .select(["id", "name", "city", "address", "deskPhone", "visitRules"])
    .where("id", "=", id),
);

/** A project as the visit rules and screens need it. */
export const readSite = async ({ db }, projectId) => {
  const project = firstOrNotFound(await readSiteById({ db }, projectId), "projects");
  return { ...project, visitRules: JSON.parse(project.visitRules) };
};
