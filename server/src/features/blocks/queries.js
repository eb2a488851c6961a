import { sql } from "kysely";
import { toRupees } from "#rules/money";
import { selectInReach, selectOfLead } from "../../access/reach.js";
import { blockStatusAt, isActiveBlock } from "../../db/deadlines.js";

/** Nobody has ended it, though its time may be up. */
export const IS_UNENDED = sql`blocks.status = 'active'`;

const withNames = ({ now }, blocks) =>
  blocks
    .innerJoin("units", "units.id", "blocks.unitId")
    .innerJoin("projects", "projects.id", "units.projectId")
    .innerJoin("leads", "leads.id", "blocks.leadId")
    .innerJoin("members", "members.id", "blocks.memberId")
    .innerJoin("partners", "partners.id", "blocks.partnerId")
    .select(["blocks.id", "unitId", "blocks.leadId", "blocks.memberId", "blocks.partnerId"])
    .select(["blocks.createdAt", "expiresAt", "endedAt", blockStatusAt(now).as("status")])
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

export const selectBlocks = (ctx) => withNames(ctx, selectInReach(ctx, "blocks"));

export const presentBlock = (row) => ({
  ...row,
  price: toRupees(row.price),
  endedAt: row.status === "expired" ? row.expiresAt : row.endedAt,
});

export const selectAnyBlocks = (ctx) => withNames(ctx, ctx.db.selectFrom("blocks"));

/** The unit's active block, or the expired one that nothing has replaced, whoever's it is. */
export const findLastBlock = (ctx, unitId) =>
  selectAnyBlocks(ctx).where("blocks.unitId", "=", unitId).where(IS_UNENDED).executeTakeFirst();

/** Who holds the active blocks of the caller's firm, soonest to end first. Null for staff. */
export const readHolders = async ({ db, now, caller }) =>
  caller.partnerId &&
  db
    .selectFrom("blocks")
    .leftJoin("members", "members.id", "blocks.memberId")
    .select(["members.name as memberName", "expiresAt"])
    .where("blocks.partnerId", "=", caller.partnerId)
    .where(isActiveBlock(now))
    .orderBy("expiresAt")
    .execute();

const LATEST_OF_LEAD = 20;

export const readBlocksOfLead = async (ctx, leadId) => {
  const blocks = await withNames(ctx, selectOfLead(ctx, "blocks", leadId))
    .orderBy(isActiveBlock(ctx.now), "desc")
    .orderBy("blocks.id", "desc")
    .limit(LATEST_OF_LEAD)
    .execute();
  return blocks.map(presentBlock);
};
