// A route names a permission from rules/src/permissions.js as `config.allow`, or else PUBLIC.
// Which records the caller then gets is decided in reach.js.
import { forbidden } from "../refusals.js";

export const PUBLIC = "public";

/** Why a caller is kept out of a route, or out of signing in. */
export const refusalFor = ({ standing, role, partner }, details) => {
  if (standing === "deactivated") {
    return forbidden("member_deactivated", "Your account was deactivated. Ask your firm's owner.");
  }
  if (standing === "suspended" || standing === "renewing") {
    const reason = role === "owner" ? `\nThe reason given: ${partner.suspensionReason}` : "";
    const message = partner.reraExpired
      ? "Your firm's RERA registration has expired. Work resumes once the owner's new certificate is approved."
      : `Your firm has been suspended. Contact the developer's sales office.${reason}`;
    return forbidden("partner_suspended", message, details);
  }
  if (standing === "applicant") {
    return forbidden("not_approved", "Your firm must be approved before you can do this.");
  }
  if (standing === "staff") {
    return forbidden("not_allowed", "This is not among your duties. An admin can change them.");
  }
  return forbidden("not_allowed", "Your account is not allowed to do this.");
};
