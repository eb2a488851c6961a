// Who an event is told to. An audience is `{kind, key}`, so that those of many events are read
// together, in one query.
import { sql } from "kysely";
import { hasDutyAt } from "#rules/staff";
import { dutiesOf } from "../../access/caller.js";
import { compileOnce } from "../../db/compile-once.js";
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

const unkeyed = (members) => members.select(sql`null`.as("key"));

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
    unkeyed(members)
      .innerJoin("partners", "partners.id", "members.partnerId")
      .where(firmStatusAt(now), "=", "approved"),
  staff: (members) => unkeyed(members).where("members.role", "=", "staff"),
};

const READER = ["id", "name", "role", "phone", "mutedTopics", "duties", "projectIds"];

const readKinds = compileOnce(({ db, now }, keysOfKinds) =>
  Object.entries(keysOfKinds)
    .map(([kind, keys]) =>
      KINDS[kind](db.selectFrom("members"), keys, now)
        .select([sql.lit(kind).as("kind"), ...READER.map((column) => `members.${column}`)])
        .where("members.active", "=", 1),
    )
    .reduce((all, one) => all.unionAll(one)),
);

const nameOf = ({ kind, key }) => `${kind} ${key}`;

/** Gives a function from each of these audiences to its active members. */
export const findReaders = async ({ db, now }, audiences) => {
  const found = new Map();
  const keysOfKinds = {};
  for (const audience of audiences) {
    if (!found.has(nameOf(audience))) (keysOfKinds[audience.kind] ??= []).push(audience.key);
    found.set(nameOf(audience), []);
  }
  for (const row of found.size > 0 ? await readKinds({ db, now }, keysOfKinds) : []) {
    found.get(nameOf(row)).push({ ...row, mutedTopics: JSON.parse(row.mutedTopics) });
  }
  return (audience) => {
    const members = found.get(nameOf(audience));
    if (!audience.duty) return members;
    return members.filter((one) => hasDutyAt(dutiesOf(one), audience.duty, audience.projectId));
  };
};
