import * as z from "zod";
import { choice, listQuery, optional, reference } from "./fields.js";
import { isOpenLead } from "./leads.js";
import { HOUR, MINUTE, SECOND, millisecondsBetween, shiftInstant } from "./time.js";

export const BLOCK_HOURS = 24;
export const MOST_BLOCKS_PER_FIRM = 3;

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
  message: `Your firm has reached its limit of ${MOST_BLOCKS_PER_FIRM} active blocks. Release one, or wait for one to end.`,
};

export const blocksInUse = (held) =>
  `Your firm is using ${held} of its ${MOST_BLOCKS_PER_FIRM} blocks`;

export const blockExpiry = (now) => shiftInstant(now, BLOCK_HOURS * HOUR);

/** Why this unit cannot be blocked for this lead, or null. */
export const blockProblem = ({ unitState, leadStatus, heldByFirm }) => {
  if (unitState !== "available") return UNIT_TAKEN;
  if (!isOpenLead(leadStatus)) {
    return { code: "lead_closed", message: `This lead is ${leadStatus}. Choose an open lead.` };
  }
  return heldByFirm >= MOST_BLOCKS_PER_FIRM ? BLOCK_LIMIT : null;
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

export const blockListQuery = listQuery({
  status: optional(choice(Object.keys(BLOCK_STATUS_LABELS), "a status")),
  leadId: optional(reference("a lead")),
});
