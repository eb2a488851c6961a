// A unit's row guards its state and its block: whatever changes either locks the unit first.
import { UNIT_TAKEN, blockExpiry, blockProblem } from "#rules/blocks";
import { findInReach, lockInReach, oneOrNotFound } from "../../access/reach.js";
import { hasBlockStatus } from "../../db/deadlines.js";
import { readPage } from "../../db/paging.js";
import { insertRow, lockRow, updateRow } from "../../db/rows.js";
import { conflict, invalid, refuseFor } from "../../refusals.js";
import { record } from "../events/record.js";
import { clearTimers, setTimers } from "../timers/service.js";
import { refuseTakenTwin } from "../units/twins.js";
import {
  IS_UNENDED,
  findLastBlock,
  presentBlock,
  readHolders,
  selectAnyBlocks,
  selectBlocks,
} from "./queries.js";

export const getBlock = async (ctx, id) =>
  presentBlock(await oneOrNotFound(selectBlocks(ctx), "blocks", id));

export const listBlocks = async (ctx, { status, leadId, unitId, ...page }) => {
  let blocks = selectBlocks(ctx);
  if (status) blocks = blocks.where(hasBlockStatus(status, ctx.now));
  if (leadId) blocks = blocks.where("blocks.leadId", "=", leadId);
  if (unitId) blocks = blocks.where("blocks.unitId", "=", unitId);
  const [listed, holders] = await Promise.all([
    readPage(blocks, page, { keys: ["blocks.id"], present: presentBlock }),
    readHolders(ctx),
  ]);
  return { ...listed, holders, heldByFirm: holders && holders.length };
};

const close = async ({ db }, block, status, endedAt) => {
  await updateRow(db, "blocks", block.id, { status, endedAt });
  await updateRow(db, "units", block.unitId, { blockedUntil: null });
};

/**
 * Locks a unit, and gives it with its active `block`. One whose time is up is ended for good, so
 * that a clock that is put back cannot revive it over what is done to the unit now.
 */
const lockUnit = async (ctx, unitId) => {
  const unit = await lockInReach(ctx, "units", unitId);
  const block = unit.blockedUntil && (await findLastBlock(ctx, unitId));
  if (block?.status !== "expired") return { ...unit, block };
  await close(ctx, block, "expired", block.expiresAt);
  return unit;
};

export const blockUnit = async (ctx, unitId, { leadId }) => {
  const { db, now, caller } = ctx;
  await lockRow(db, "partners", caller.partnerId);
  const lead = await lockInReach(ctx, "leads", leadId);
  const unit = await lockUnit(ctx, unitId);
  const problem = blockProblem({
    unitState: unit.block ? "blocked" : unit.state,
    leadStatus: lead.status,
    holders: await readHolders(ctx),
  });
  refuseFor(problem);
  await refuseTakenTwin(ctx, unit);

  const { id, expiresAt } = await insertRow(db, "blocks", {
    unitId,
    leadId,
    memberId: lead.ownerMemberId,
    partnerId: lead.partnerId,
    status: "active",
    createdAt: now,
    expiresAt: blockExpiry(now),
  });
  await updateRow(db, "units", unitId, { blockedUntil: expiresAt });
  await setTimers(ctx, id, { blockExpiry: expiresAt });
  const block = await getBlock(ctx, id);
  await record(ctx, "block.created", block);
  return block;
};

const endEarly = async (ctx, block, status) => {
  await close(ctx, block, status, ctx.now);
  await clearTimers(ctx, block.id);
};

export const returnUnitToSale = async ({ db }, unitId) => {
  await updateRow(db, "units", unitId, { state: "available" });
};

/** Ends a block and frees its unit. Gives the block, or null if it had already ended. */
const release = async (ctx, { id, unitId }) => {
  const { block } = await lockUnit(ctx, unitId);
  if (block?.id !== id) return null;
  await endEarly(ctx, block, "released");
  return block;
};

export const releaseBlock = async (ctx, id, { reason = null } = {}) => {
  if (ctx.caller.role === "staff" && !reason) {
    throw invalid({ reason: "Enter a reason. The firm will see it." });
  }
  const block = await release(ctx, await findInReach(ctx, "blocks", id));
  if (!block) throw conflict("block_ended", "This block has already ended.");
  await record(ctx, "block.released", { ...block, reason });
  return getBlock(ctx, id);
};

export const expireBlock = async (ctx, { targetId }) => {
  const block = await oneOrNotFound(selectAnyBlocks(ctx), "blocks", targetId);
  await record(ctx, "block.expired", block);
};

const readUnendedOfLead = ({ db }, leadId) =>
  db
    .selectFrom("blocks")
    .select(["id", "unitId"])
    .where("leadId", "=", leadId)
    .where(IS_UNENDED)
    .orderBy("unitId")
    .execute();

/** For a lead that the caller has locked, and is losing. */
export const releaseBlocksOfLead = async (ctx, leadId) => {
  for (const block of await readUnendedOfLead(ctx, leadId)) await release(ctx, block);
};

/**
 * Books a unit that is available, or blocked for this lead, which the caller has locked. The lead's
 * other blocks are released.
 */
export const takeUnitForBooking = async (ctx, { unitId, lead }) => {
  const others = (await readUnendedOfLead(ctx, lead.id)).filter((one) => one.unitId !== unitId);
  const unitIds = [unitId, ...others.map((one) => one.unitId)];
  for (const id of unitIds.sort()) await lockRow(ctx.db, "units", id);

  const unit = await lockUnit(ctx, unitId);
  const { state, block } = unit;
  if (state !== "available" || (block && block.leadId !== lead.id)) refuseFor(UNIT_TAKEN);
  if (block) await endEarly(ctx, block, "converted");
  for (const other of others) {
    const released = await release(ctx, other);
    const reason = "The buyer has booked another unit";
    if (released) await record(ctx, "block.released", { ...released, reason });
  }
  await refuseTakenTwin(ctx, unit);
  return updateRow(ctx.db, "units", unitId, { state: "booked" });
};
