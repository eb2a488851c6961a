// A unit's row guards its state and its block: whatever changes either locks the unit first.
import { UNIT_TAKEN, blockExpiry, blockProblem } from "#rules/blocks";
import { findInReach, lockInReach, oneOrNotFound } from "../../access/reach.js";
import { readPage } from "../../db/paging.js";
import { insertRow, lockRow, readRow, updateRow } from "../../db/rows.js";
import { conflict, refuseFor } from "../../refusals.js";
import { record } from "../events/record.js";
import { clearTimers, setTimers } from "../timers/service.js";
import {
  IS_ACTIVE,
  countHeldByFirm,
  findActiveBlock,
  presentBlock,
  selectBlocks,
} from "./queries.js";

export const getBlock = async (ctx, id) =>
  presentBlock(await oneOrNotFound(selectBlocks(ctx), "blocks", id));

export const listBlocks = async (ctx, { status, leadId, ...page }) => {
  let blocks = selectBlocks(ctx);
  if (status) blocks = blocks.where("blocks.status", "=", status);
  if (leadId) blocks = blocks.where("blocks.leadId", "=", leadId);
  const [listed, heldByFirm] = await Promise.all([
    readPage(blocks, page, { keys: ["blocks.id"], present: presentBlock }),
    countHeldByFirm(ctx),
  ]);
  return { ...listed, heldByFirm };
};

export const blockUnit = async (ctx, unitId, { leadId }) => {
  const { db, now, caller } = ctx;
  await lockRow(db, "partners", caller.partnerId);
  const lead = await lockInReach(ctx, "leads", leadId);
  const unit = await lockInReach(ctx, "units", unitId);
  const problem = blockProblem({
    unitState: unit.state,
    leadStatus: lead.status,
    heldByFirm: await countHeldByFirm(ctx),
  });
  refuseFor(problem);

  const { id, expiresAt } = await insertRow(db, "blocks", {
    unitId,
    leadId,
    memberId: lead.ownerMemberId,
    partnerId: lead.partnerId,
    status: "active",
    createdAt: now,
    expiresAt: blockExpiry(now),
  });
  await updateRow(db, "units", unitId, { state: "blocked" });
  await setTimers(ctx, id, { blockExpiry: expiresAt });
  const block = await getBlock(ctx, id);
  await record(ctx, "block.created", block);
  return block;
};

const close = async (ctx, block, status, endedAt) => {
  await updateRow(ctx.db, "blocks", block.id, { status, endedAt });
  await clearTimers(ctx, block.id);
};

export const returnUnitToSale = async ({ db }, unitId) => {
  await updateRow(db, "units", unitId, { state: "available" });
};

/** Ends a block and frees its unit. Gives the block, or null if it had already ended. */
const endBlock = async (ctx, { id, unitId }, status, endedAt = ctx.now) => {
  await lockRow(ctx.db, "units", unitId);
  const block = await findActiveBlock(ctx.db, unitId);
  if (block?.id !== id) return null;
  await close(ctx, block, status, endedAt);
  await returnUnitToSale(ctx, unitId);
  return block;
};

export const releaseBlock = async (ctx, id) => {
  const block = await endBlock(ctx, await findInReach(ctx, "blocks", id), "released");
  if (!block) throw conflict("block_ended", "This block has already ended.");
  await record(ctx, "block.released", block);
  return getBlock(ctx, id);
};

export const expireBlock = async (ctx, { targetId }) => {
  const due = await readRow(ctx.db, "blocks", targetId);
  const block = await endBlock(ctx, due, "expired", due.expiresAt);
  if (!block) return;
  await record(ctx, "block.expired", block);
};

/** For a lead that the caller has locked, and is losing. */
export const releaseBlocksOfLead = async (ctx, leadId) => {
  const blocks = await ctx.db
    .selectFrom("blocks")
    .select(["id", "unitId"])
    .where("leadId", "=", leadId)
    .where(IS_ACTIVE)
    .orderBy("unitId")
    .execute();
  for (const block of blocks) await endBlock(ctx, block, "released");
};

/** Books a unit that is available, or blocked for this lead, which the caller has locked. */
export const takeUnitForBooking = async (ctx, { unitId, lead }) => {
  const unit = await lockInReach(ctx, "units", unitId);
  if (unit.state !== "available") {
    const block = await findActiveBlock(ctx.db, unitId);
    if (block?.leadId !== lead.id) refuseFor(UNIT_TAKEN);
    await close(ctx, block, "converted", ctx.now);
  }
  return updateRow(ctx.db, "units", unitId, { state: "booked" });
};
