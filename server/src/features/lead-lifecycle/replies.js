import { listOf, named } from "../../replies/shapes.js";
import { block } from "../blocks/replies.js";
import { booking } from "../bookings/replies.js";
import { lead, leadEvent } from "../leads/replies.js";
import { visit } from "../visits/replies.js";

export const leadDetail = named("LeadDetail", {
  ...lead.shape,
  timeline: listOf(leadEvent),
  visits: listOf(visit),
  blocks: listOf(block),
  bookings: listOf(booking),
});
