import { BLOCK_STATUS_LABELS } from "#rules/blocks";
import {
  count,
  id,
  instant,
  listOf,
  named,
  oneOf,
  pageOf,
  rupees,
  shape,
  text,
} from "../../replies/shapes.js";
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
export const blockPage = pageOf(block, {
  heldByFirm: count.nullable(),
  holders: listOf(shape({ memberName: text, expiresAt: instant })).nullable(),
});
