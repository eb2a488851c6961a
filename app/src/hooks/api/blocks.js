import { formatRupees } from "#rules/money";
import { formatUnit, formatUnitOf } from "#rules/units";
import { orderBy } from "../../utils/orderBy";
import { useDecision } from "../useDecision";
import { useList } from "../useList";
import { useRecord } from "../useResource";

const BLOCKS = {
  path: "/blocks",
  isWhole: (block) => "expiresAt" in block && "unitLabel" in block,
  matches: (block, { status, unitId }) =>
    (!status || block.status === status) && (!unitId || block.unitId === unitId),
  order: () => orderBy(["id"], -1),
};

const BLOCK_ACTION = { changes: ["blocks", "units"], resource: BLOCKS };

export const useBlockList = (filters, options) => useList(BLOCKS, filters, options);

export const useBlock = (id) => useRecord(BLOCKS, id);

export const useBlockUnit = () =>
  useDecision(({ id }) => `/units/${id}/block`, {
    ...BLOCK_ACTION,
    facts: ["price"],
    describeStale: ({ price }) => `Its price has just changed, to ${formatRupees(price)}.`,
    what: (unit) => `Blocking ${formatUnit(unit)}`,
    success: "Unit blocked",
  });

export const useReleaseBlock = () =>
  useDecision(({ id }) => `/blocks/${id}/release`, {
    ...BLOCK_ACTION,
    what: (block) => `Releasing ${formatUnitOf(block)}`,
    success: "Block released",
  });
