// Who an event is told to. An audience is `{kind, key}`, so that those of many events are read
// together, in one query for each kind.
import { sql } from "kysely";
import { hasDutyAt } from "#rules/staff";
import { dutiesOf } from "../../access/caller.js";
import { firmStatusAt } from "../../db/deadlines.js";

export const toMember = (memberId) => ({ kind: "member", key: memberId });
/** The member who works a lead or, once they are deactivated, the owner, who has to step in. */
export const toAgent = (memberId) => ({ kind: "agent", key: memberId });
export const toOwnerOf = (partnerId) => ({ kind: "owner", key: partnerId });
export const toFirm = (partnerId) => ({ kind: "firm", key: partnerId });
export const toApprovedFirms = { kind: "approvedFirms", key: null };
/** `duty` is `desk`, `onboarding`, `sales` or `finance`. */
export const toStaff = (duty, projectId = null) => ({ kind: "staff", key: null, duty, projectId });

const AGENT_OR_OWNER = sql`members.id = case when agent.active = 1 then agent.id else (
  select boss.id from members boss where boss."partnerId" = agent."partnerId" and boss.role = 'owner'
) end`;

const keyedBy = (column, members, keys) =>
  members.select(`${column} as key`).where(column, "in", keys);

const KINDS = {
  member: (members, keys) => keyedBy("members.id", members, keys),
  agent: (members, keys) =>
    keyedBy(
      "agent.id",
      members.innerJoin("members as agent", (join) => join.on(AGENT_OR_OWNER)),
      keys,
    ),
  firm: (members, keys) => keyedBy("members.partnerId", members, keys),
  owner: (members, keys) => KINDS.firm(members, keys).where("members.role", "=", "owner"),
  approvedFirms: (members, _keys, now) =>
    members
      .innerJoin("partners", "partners.id", "members.partnerId")
      .where(firmStatusAt(now), "=", "approved"),
  staff: (members) => members.where("members.role", "=", "staff").select(["duties", "projectIds"]),
};

const nameOf = ({ kind, key = null }) => `${kind} ${key}`;

/** Gives a function from each of these audiences to its active members. */
export const findReaders = async ({ db, now }, audiences) => {
  const found = new Map(audiences.map((audience) => [nameOf(audience), []]));
  for (const kind of new Set(audiences.map((audience) => audience.kind))) {
    const keys = new Set(audiences.filter((one) => one.kind === kind).map(({ key }) => key));
    const members = await KINDS[kind](db.selectFrom("members"), [...keys], now)
      .select([
        "members.id",
        "members.name",
        "members.role",
        "members.phone",
        "members.mutedTopics",
      ])
      .where("members.active", "=", 1)
      .execute();
    for (const { key, mutedTopics, ...member } of members) {
      found.get(nameOf({ kind, key })).push({ ...member, mutedTopics: JSON.parse(mutedTopics) });
    }
  }
  return (audience) => {
    const members = found.get(nameOf(audience));
    if (!audience.duty) return members;
    return members.filter((one) => hasDutyAt(dutiesOf(one), audience.duty, audience.projectId));
  };
};
