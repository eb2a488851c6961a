import { BLOCK_STATUS_LABELS } from "#rules/blocks";
import { count, id, instant, named, oneOf, pageOf, rupees, text } from "../../replies/shapes.js";
import { sale } from "../units/replies.js";

export const block = named("Block", {
  id,
  ...sale,
  unitId: id,
  leadId: id,
  memberId: id,
  memberName: text,
  price: rupees,
  status: oneOf(BLOCK_STATUS_LABELS),
  createdAt: instant,
  expiresAt: instant,
  endedAt: instant.nullable(),
});
export const blockPage = pageOf(block, { heldByFirm: count.nullable() });
