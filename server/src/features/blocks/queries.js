import { sql } from "kysely";
import { toRupees } from "#rules/money";
import { selectInReach, selectOfLead } from "../../access/reach.js";

export const IS_ACTIVE = sql`${sql.ref("blocks.status")} = 'active'`;

const withNames = (blocks) =>
  blocks
    .innerJoin("units", "units.id", "blocks.unitId")
    .innerJoin("projects", "projects.id", "units.projectId")
    .innerJoin("leads", "leads.id", "blocks.leadId")
    .innerJoin("members", "members.id", "blocks.memberId")
    .innerJoin("partners", "partners.id", "blocks.partnerId")
    .selectAll("blocks")
    .select([
      "units.label as unitLabel",
      "units.tower",
      "units.price",
      "units.projectId",
      "projects.name as projectName",
      "leads.name as leadName",
      "members.name as memberName",
      "partners.firmName",
    ]);

export const selectBlocks = (ctx) => withNames(selectInReach(ctx, "blocks"));

export const presentBlock = (row) => ({ ...row, price: toRupees(row.price) });

/** The block that holds a unit, whoever's it is. */
export const findActiveBlock = (db, unitId) =>
  withNames(db.selectFrom("blocks"))
    .where("blocks.unitId", "=", unitId)
    .where(IS_ACTIVE)
    .executeTakeFirst();

/** How many of its three blocks the caller's firm is using. Null for staff. */
export const countHeldByFirm = async ({ db, caller }) => {
  if (!caller.partnerId) return null;
  const held = await db
    .selectFrom("blocks")
    .select("id")
    .where("partnerId", "=", caller.partnerId)
    .where(IS_ACTIVE)
    .execute();
  return held.length;
};

const LATEST_OF_LEAD = 20;

export const readBlocksOfLead = async (ctx, leadId) => {
  const blocks = await withNames(selectOfLead(ctx, "blocks", leadId))
    .orderBy(IS_ACTIVE, "desc")
    .orderBy("blocks.id", "desc")
    .limit(LATEST_OF_LEAD)
    .execute();
  return blocks.map(presentBlock);
};
