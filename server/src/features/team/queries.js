import { sql } from "kysely";
import { OPEN_LEAD_STATUSES } from "#rules/leads";
import { oneOrNotFound, reachOf } from "../../access/reach.js";
import { readPage } from "../../db/paging.js";
import { withSearch } from "../../db/search.js";
import { presentMember } from "../members/present.js";

const inTeamOf = (caller) => sql`${reachOf(caller, "members")} and members."partnerId" is not null`;

// Whatever a member does begins with a lead, and shows on its timeline.
const HAS_WORKED = sql`case when exists (
  select 1 from "leadEvents" where "byMemberId" = members.id) then 1 else 0 end`;

const selectTeam = (db) =>
  db
    .selectFrom("members")
    .selectAll("members")
    .select(({ selectFrom, fn }) =>
      selectFrom("leads")
        .select(fn.countAll().as("count"))
        .whereRef("leads.ownerMemberId", "=", "members.id")
        .where("leads.status", "in", OPEN_LEAD_STATUSES)
        .as("openLeads"),
    )
    .select(HAS_WORKED.as("hasWorked"));

const present = (row) => ({
  ...presentMember(row),
  openLeads: row.openLeads,
  hasWorked: row.hasWorked === 1,
});

export const getMember = async ({ db, caller }, id) =>
  present(await oneOrNotFound(selectTeam(db).where(inTeamOf(caller)), "members", id));

export const listMembers = async ({ db, caller }, { partnerId, active, search, ...page }) => {
  const conditions = [
    inTeamOf(caller),
    partnerId && sql`members."partnerId" = ${partnerId}`,
    active != null && sql`members.active = ${sql.lit(Number(active))}`,
  ];
  const members = selectTeam(db).where(
    await withSearch(db, "members", conditions, {
      search,
      partnerId: caller.partnerId ?? partnerId,
    }),
  );
  return readPage(members, page, { keys: ["members.id"], direction: "asc", present });
};
