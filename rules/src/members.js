import * as z from "zod";
import { listQuery, mobile, optional, reference, search, text } from "./fields.js";

export const personSchema = z.object({ name: text("a name"), phone: mobile });

export const reassignSchema = z.object({ toMemberId: reference("who takes the leads") });

export const memberListQuery = listQuery({
  partnerId: optional(reference("a firm")),
  active: optional(z.stringbool("Give active as true or false.")),
  search,
});

const RELEASED = { code: "released", message: "This number is already released." };

export const renameProblem = (member) => {
  if (member.releasedAt) return RELEASED;
  return member.role === "owner"
    ? { code: "owns_firm", message: "The owner is named in the firm's details." }
    : null;
};

/** Why a member's number may not be corrected, nor their invitation undone by either side, or null. */
export const undoInvitationProblem = (member) => {
  if (!member.hasWorked) return renameProblem(member);
  const message = `${member.name} has worked in this firm, and stays in its records. The developer's sales office can release the number.`;
  return renameProblem(member) ?? { code: "has_worked", message };
};

/**
 * Why staff may not release this member's number, or null. Only the owner can invoice, renew and
 * run the team, so the owner leaves only a firm that staff have rejected or suspended.
 */
export const releaseProblem = (member, partner) => {
  if (member.releasedAt) return RELEASED;
  if (member.role !== "owner" || partner.status === "rejected" || partner.suspensionReason) {
    return null;
  }
  const step = partner.status === "pending" ? "Reject its application" : "Suspend the firm";
  return {
    code: "owns_firm",
    message: `${member.name} owns ${partner.firmName}, which cannot work without an owner. ${step} first.`,
  };
};
