import * as z from "zod";
import { choice, listQuery, optional, reason, reference } from "./fields.js";
import { isOpenLead } from "./leads.js";
import { HOUR, MINUTE, SECOND, formatMoment, millisecondsBetween, shiftInstant } from "./time.js";

export const BLOCK_HOURS = 24;
export const MAX_BLOCKS_PER_FIRM = 3;

export const BLOCK_STATUS_LABELS = {
  active: "Active",
  converted: "Booked",
  expired: "Expired",
  released: "Released",
};

export const UNIT_TAKEN = { code: "unit_taken", message: "Unit just taken" };

export const BLOCK_LIMIT = {
  code: "block_limit",
  field: "unitId",
  message: `Your firm has reached its limit of ${MAX_BLOCKS_PER_FIRM} active blocks. Release one, or wait for one to end.`,
};

export const blocksInUse = (held) =>
  `Your firm is using ${held} of its ${MAX_BLOCKS_PER_FIRM} blocks`;

/** Whom to ask. `holders` are the firm's active blocks as `{memberName, expiresAt}`, soonest first. */
export const describeHolders = (holders) => {
  const names = [...new Set(holders.map(({ memberName }) => memberName))].join(", ");
  return `Held by ${names}. The first ends ${formatMoment(holders[0].expiresAt)}.`;
};

export const blockExpiry = (now) => shiftInstant(now, BLOCK_HOURS * HOUR);

/** Why this unit cannot be blocked for this lead, or null. */
export const blockProblem = ({ unitState, leadStatus, holders }) => {
  if (unitState !== "available") return UNIT_TAKEN;
  if (!isOpenLead(leadStatus)) {
    return { code: "lead_closed", message: `This lead is ${leadStatus}. Choose an open lead.` };
  }
  if (holders.length < MAX_BLOCKS_PER_FIRM) return null;
  return { ...BLOCK_LIMIT, message: `${BLOCK_LIMIT.message} ${describeHolders(holders)}` };
};

/** `23:59:07`, and `00:00:00` only once the block has ended. */
export const formatCountdown = (expiresAt, now) => {
  const exact = Math.ceil(millisecondsBetween(now, expiresAt) / SECOND) * SECOND;
  // The phone's idea of the server's time can lag a little, which must not show as extra time.
  const left = Math.min(Math.max(exact, 0), BLOCK_HOURS * HOUR);
  return [left / HOUR, (left % HOUR) / MINUTE, (left % MINUTE) / SECOND]
    .map((part) => String(Math.floor(part)).padStart(2, "0"))
    .join(":");
};

export const blockSchema = z.object({ leadId: reference("a lead") });

/** Staff must give a reason. */
export const releaseSchema = z.object({ reason: optional(reason) });

export const blockListQuery = listQuery({
  status: optional(choice(Object.keys(BLOCK_STATUS_LABELS), "a status")),
  leadId: optional(reference("a lead")),
  unitId: optional(reference("a unit")),
});
