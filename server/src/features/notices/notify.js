import { sql } from "kysely";
import { topicOf } from "#rules/notices";
import { insertRows } from "../../db/rows.js";

export const toMembers =
  (...ids) =>
  (members) =>
    members.where("members.id", "in", ids);

/** The member who works a lead or, once they are deactivated, the owner, who has to step in. */
export const isAgent = (memberId) => sql`members.id = (
  select case when agent.active = 1 then agent.id else (
    select boss.id from members boss where boss."partnerId" = agent."partnerId" and boss.role = 'owner'
  ) end from members agent where agent.id = ${memberId})`;
export const toAgent = (memberId) => (members) => members.where(isAgent(memberId));

export const toStaff = (members) => members.where("members.role", "=", "staff");
export const toFirm = (partnerId) => (members) =>
  members.where("members.partnerId", "=", partnerId);
export const toOwnerOf = (partnerId) => (members) =>
  toFirm(partnerId)(members).where("members.role", "=", "owner");
export const toApprovedFirms = (members) =>
  members
    .innerJoin("partners", "partners.id", "members.partnerId")
    .where("partners.status", "=", "approved");

/**
 * Gives each active member of the audience one notice, but never the one who acted.
 * A notice on a topic that its reader has muted arrives already read, so it raises no alert.
 */
export const notify = async ({ db, now, caller }, audience, notice) => {
  const { type, targetType, targetId, text } = notice;
  const members = await audience(db.selectFrom("members"))
    .select(["members.id", "members.mutedTopics"])
    .where("members.active", "=", 1)
    .execute();
  const rows = members
    .filter(({ id }) => id !== caller?.id)
    .map(({ id, mutedTopics }) => ({
      memberId: id,
      type,
      targetType,
      targetId,
      text,
      read: Number(JSON.parse(mutedTopics).includes(topicOf(notice))),
      createdAt: now,
    }));
  await insertRows(db, "notices", rows);
};
