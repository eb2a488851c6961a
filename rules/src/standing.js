import { expiresAt } from "./partners/expiry.js";
import { wasApproved } from "./partners/submissions.js";

export const PARTNER_STATUSES = ["pending", "approved", "rejected", "suspended"];

/** A stored firm as it stands now. Expiry suspends it, apart from any suspension by staff. */
export const firmAt = (partner, now) => {
  const reraExpired = wasApproved(partner) && expiresAt(partner.reraExpiry) <= now;
  return { ...partner, reraExpired, status: reraExpired ? "suspended" : partner.status };
};

/**
 * Where an account stands, which decides its routes on the server and its screens in the app.
 *
 * - `staff`, `owner`, `member`: at work
 * - `applicant`: a new number, or the owner of a pending or rejected firm
 * - `renewing`: the owner of a firm whose RERA registration has expired
 * - `suspended`, `deactivated`: shut out
 */
export const standingOf = (member, partner) => {
  if (!member.active) return "deactivated";
  if (member.role === "staff") return "staff";
  if (partner?.status === "approved") return member.role;
  if (partner?.status !== "suspended") return "applicant";
  return member.role === "owner" && partner.reraExpired ? "renewing" : "suspended";
};
