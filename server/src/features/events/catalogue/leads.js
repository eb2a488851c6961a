// Leads, and the units blocked for them.
import * as z from "zod";
import { formatSoldUnit } from "#rules/bookings";
import { LEAD_STATUS_LABELS } from "#rules/leads";
import { countOf } from "#rules/text";
import { formatMoment } from "#rules/time";
import { toAgent, toMember } from "../../notices/readers.js";
import { SALE, factsOf, noticeAbout, orNull, text } from "./facts.js";

const held = (block) => `${formatSoldUnit(block)} for ${block.leadName}`;

const blockEvent = (noticeType, summary, says, facts) => ({
  summary,
  data: factsOf({ ...SALE, expiresAt: text, ...facts }),
  notices: (block) => [
    noticeAbout("block")(toAgent(block.memberId), noticeType, block.id, says(block)),
  ],
});

export default {
  "lead.added_by_desk": {
    summary: "The desk entered a buyer for a firm, as its owner's lead",
    data: factsOf({ name: text, phone: text, partnerId: text, ownerMemberId: text }),
    notices: ({ id, name, ownerMemberId }) => {
      const words = `The site desk added ${name} to your leads.`;
      return [noticeAbout("lead")(toMember(ownerMemberId), "lead_added", id, words)];
    },
  },
  "lead.status_changed": {
    summary: "Someone changed a lead's status by hand",
    data: factsOf({
      name: text,
      status: z.enum(Object.keys(LEAD_STATUS_LABELS)),
      partnerId: text,
      ownerMemberId: text,
    }),
    notices: ({ id, name, status, ownerMemberId, by }) => {
      const words = `${by.name} moved ${name} to ${LEAD_STATUS_LABELS[status]}.`;
      return [noticeAbout("lead")(toMember(ownerMemberId), "lead_status", id, words)];
    },
  },
  "member.leads_added": {
    summary: "An owner added leads for a member",
    data: factsOf({ name: text, partnerId: text, count: z.int() }),
    notices: ({ id, count, by }) => {
      const words = `${by.name} added ${countOf(count, "lead")} for you.`;
      return [noticeAbout("leads")(toMember(id), "leads_added", id, words)];
    },
  },
  "member.leads_reassigned": {
    summary: "Some or all of a member's leads went to another",
    data: factsOf({
      name: text,
      partnerId: text,
      to: z.object({ id: text, name: text }),
      count: z.int(),
    }),
    notices: ({ id, name, to, count, by }) => {
      const leads = countOf(count, "open lead");
      const tell = (memberId, words) =>
        noticeAbout("leads")(toMember(memberId), "leads_reassigned", memberId, words);
      return [
        tell(to.id, `${by.name} gave you ${leads} from ${name}.`),
        tell(id, `${by.name} gave your ${leads} to ${to.name}.`),
      ];
    },
  },

  "block.created": blockEvent(
    "block_created",
    "A unit was blocked for a buyer",
    (block) => `${block.by.name} blocked ${held(block)}, until ${formatMoment(block.expiresAt)}.`,
  ),
  "block.released": blockEvent(
    "block_released",
    "A block was released by hand, or by booking another unit for its buyer",
    (block) =>
      `${block.by.name} released the block on ${held(block)}${block.reason ? `: ${block.reason}` : "."}`,
    { reason: orNull(text) },
  ),
  "block.expired": blockEvent(
    "block_expired",
    "A block ran out",
    (block) => `Your block on ${held(block)} has expired. The unit is back on sale.`,
  ),
};
