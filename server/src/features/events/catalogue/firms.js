// A firm's standing, and its team.
import * as z from "zod";
import { describeExpiry } from "#rules/partners/expiry";
import { PARTS, SUBMISSION_KINDS } from "#rules/partners/submissions";
import { formatDate } from "#rules/time";
import { toFirm, toMember, toOwnerOf, toStaff } from "../../notices/readers.js";
import { factsOf, noticeAbout, text } from "./facts.js";

const FIRM = { firmName: text, reraExpiry: text };
const kind = z.enum(Object.keys(SUBMISSION_KINDS));
const MEMBER = { name: text, partnerId: text };

const aboutFirm = noticeAbout("partner");

const toOwner = ({ id }) => toOwnerOf(id);
const isNotRenewed = ({ data }, firm) => firm.reraExpiry === data.reraExpiry;

/** With `holds`, the owner's notice is also sent as a message. */
const firmEvent = (
  noticeType,
  { summary, facts, audience = toOwner, says, holds, isReminder },
) => ({
  summary,
  data: factsOf({ ...FIRM, ...facts }),
  notices: (firm, now) => [aboutFirm(audience(firm), noticeType, firm.id, says(firm, now))],
  messages: holds && { about: "firm", holds, isReminder },
});

const WHAT_WAS_SENT = {
  onboarding: "applied to be a channel partner",
  renewal: "sent a renewed RERA certificate",
  change: "asked to change its details",
};

const approval = ({ kind, firmName, reraExpiry }) =>
  ({
    onboarding: `${firmName} is approved. You can now add leads and book site visits.`,
    renewal: `The renewed RERA certificate is approved, and holds until ${formatDate(reraExpiry)}.`,
    change: "The changes to your firm's details are approved.",
  })[kind];

export default {
  "partner.submitted": firmEvent("submission_received", {
    summary: "A firm applied, renewed or asked for a change",
    facts: { kind },
    audience: () => toStaff("onboarding"),
    says: (firm) => `${firm.firmName} ${WHAT_WAS_SENT[firm.kind]}.`,
  }),
  "partner.approved": firmEvent("submission_approved", {
    summary: "A firm's submission was approved",
    facts: { kind, statusChanged: z.boolean() },
    audience: ({ id, statusChanged }) => (statusChanged ? toFirm(id) : toOwnerOf(id)),
    says: approval,
    holds: (event, firm) => firm.status === "approved" && isNotRenewed(event, firm),
  }),
  "partner.rejected": firmEvent("submission_rejected", {
    summary: "A firm's submission was rejected",
    facts: { kind, reason: text },
    says: (firm) =>
      `Your ${SUBMISSION_KINDS[firm.kind].toLowerCase()} was not approved: ${firm.reason}`,
    holds: ({ data }, { latest }) => latest.status === "rejected" && latest.reason === data.reason,
  }),
  "partner.withdrew": {
    summary: "An owner withdrew a waiting submission, or the parts named",
    data: factsOf({ ...FIRM, kind, parts: z.array(z.enum(Object.keys(PARTS))) }),
    notices: () => [],
  },
  "partner.submission_expired": firmEvent("submission_expired", {
    summary: "A waiting submission reached its expiry date, and cannot be approved",
    facts: { kind },
    says: (firm) =>
      `Your ${SUBMISSION_KINDS[firm.kind].toLowerCase()} can no longer be approved, as its RERA registration ends on ${formatDate(firm.reraExpiry)}. Send a renewed certificate.`,
  }),
  "partner.suspended": firmEvent("firm_suspended", {
    summary: "Staff suspended a firm",
    facts: { reason: text },
    says: ({ reason }) => `Your firm was suspended: ${reason}`,
  }),
  "partner.reinstated": firmEvent("firm_reinstated", {
    summary: "Staff lifted a suspension",
    facts: { reraExpired: z.coerce.boolean() },
    audience: ({ id }) => toFirm(id),
    says: ({ reraExpired }) =>
      reraExpired
        ? "Your firm's suspension is lifted. Work resumes once its RERA registration is renewed."
        : "Your firm is reinstated, and can work again.",
  }),
  "partner.expiring": firmEvent("rera_reminder", {
    summary: "A firm's RERA registration will soon expire",
    says: ({ reraExpiry }, now) =>
      `Your RERA registration ${describeExpiry(reraExpiry, now)}, on ${formatDate(reraExpiry)}. Your firm needs a renewed certificate approved by then to keep working.`,
    isReminder: true,
    holds: (event, firm) => isNotRenewed(event, firm) && !firm.reraExpired,
  }),
  "partner.expired": firmEvent("rera_expired", {
    summary: "A firm's RERA registration expired",
    audience: ({ id }) => toFirm(id),
    says: ({ reraExpiry }) =>
      `Your firm's RERA registration expired on ${formatDate(reraExpiry)}. Work resumes once a renewed certificate is approved.`,
    holds: (event, firm) => isNotRenewed(event, firm) && firm.reraExpired,
  }),

  "member.invited": {
    summary: "An owner added someone to the team",
    data: factsOf(MEMBER),
    notices: ({ id, partnerId, by }) => [
      aboutFirm(
        toMember(id),
        "member_invited",
        partnerId,
        `${by.name} added you to ${by.firmName}.`,
      ),
    ],
  },
  "member.left": {
    summary: "Someone who was invited left the team, having done no work there",
    data: factsOf(MEMBER),
    notices: ({ name, partnerId }) => {
      const words = `The number that you invited as ${name} has left your team.`;
      return [noticeAbout("team")(toOwnerOf(partnerId), "member_left", partnerId, words)];
    },
  },
  "member.released": {
    summary: "Staff released a member's number",
    data: factsOf({ ...MEMBER, openLeads: z.int() }),
    notices: ({ id, name, partnerId, openLeads }) => {
      const nextStep = openLeads > 0 ? " Reassign their open leads." : "";
      const words = `The sales office released ${name}'s number from your team.${nextStep}`;
      return [noticeAbout("member")(toOwnerOf(partnerId), "member_released", id, words)];
    },
  },
};
