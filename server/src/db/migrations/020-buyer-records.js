// Arrivals become entries of a record that is only ever added to.
import { sql } from "kysely";

const NEW_RULES = { specialDates: [], autoConfirm: false, claimDays: 90 };

const FEEDBACK = { interest: "text?", host: "text?", tourEndedAt: "text?" };
const VISIT_COLUMNS = {
  ...FEEDBACK,
  arrivedAt: "text?",
  // The phone whose record holds the arrival, whatever becomes of the lead's.
  arrivalPhone: "text?",
  // The owner asked for it on behalf of the lead's member, and so hears the answer too.
  askedByOwner: "flag?",
};

const CARRY_OVER = [
  sql`insert into "claimEntries" (phone, "projectId", position, kind, "partnerId", "visitId", at,
      "enteredAt", "byMemberId", "claimDays")
    select arrivals.phone, arrivals."projectId",
      row_number() over (partition by arrivals.phone, arrivals."projectId" order by arrivals.at, arrivals.id),
      'arrival', arrivals."partnerId", arrivals."visitId", arrivals.at,
      coalesce(visits."markedAt", arrivals.at),
      (select "byMemberId" from "visitEvents" where "visitId" = visits.id and version = visits.version),
      ${sql.lit(NEW_RULES.claimDays)}
    from arrivals join visits on visits.id = arrivals."visitId"`,
  sql`update visits set "arrivedAt" = arrivals.at, "arrivalPhone" = arrivals.phone
    from arrivals where arrivals."visitId" = visits.id`,
  sql`update visits set "askedByOwner" = 1 where awaited = 1 and exists (
    select 1 from "visitEvents" join members on members.id = "byMemberId"
    where "visitId" = visits.id and members.role = 'owner' and members.id <> visits."memberId")`,
  sql`update bookings set "buyerPhone" = (select phone from leads where leads.id = "leadId")`,
  sql`drop table arrivals`,
];

export const up = async ({ db, createTable, addColumn, createIndex }) => {
  for (const column of Object.entries(VISIT_COLUMNS)) await addColumn("visits", ...column);
  // Outcomes that are due at every project are counted without passing the visits still to come.
  await createIndex("visits", ["scheduledAt", "projectId"], {
    name: "visits_confirmed_by_time",
    where: `"status" = 'confirmed'`,
  });
  // The lead's phone when the booking was submitted.
  await addColumn("bookings", "buyerPhone", "text?");

  // A buyer who came with no firm.
  await createTable("directVisits", {
    id: "text primary",
    projectId: "text -> projects",
    name: "text",
    phone: "text",
    attendees: "integer",
    status: "text",
    arrivedAt: "text",
    markedAt: "text",
    outcomeNote: "text?",
    ...FEEDBACK,
  });
  await createIndex("directVisits", ["projectId", "arrivedAt"]);

  await createTable(
    "claimEntries",
    {
      phone: "text",
      projectId: "text -> projects",
      position: "integer",
      // An `arrival`, the `undo` of one, or an `override`: a booking confirmed against a claim.
      kind: "text",
      partnerId: "text? -> partners",
      visitId: "text? -> visits",
      directVisitId: "text? -> directVisits",
      bookingId: "text? -> bookings",
      undoes: "integer?",
      at: "text",
      enteredAt: "text",
      byMemberId: "text? -> members",
      reason: "text?",
      claimDays: "integer?",
    },
    { primaryKey: ["phone", "projectId", "position"] },
  );
  for (const statement of CARRY_OVER) await statement.execute(db);

  for (const { id, visitRules } of await db.selectFrom("projects").selectAll().execute()) {
    const rules = JSON.stringify({ ...JSON.parse(visitRules), ...NEW_RULES });
    await db.updateTable("projects").set({ visitRules: rules }).where("id", "=", id).execute();
  }
};
