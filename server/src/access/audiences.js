// Who may call a route. Every route names one of these as `config.allow`; which records
// the caller then gets is decided in reach.js. The names are standings, from the rules.
import { forbidden } from "../refusals.js";

const WAITING = ["applicant", "renewing"];

export const PUBLIC = "public";
export const STAFF = ["staff"];
export const OWNER = ["owner"];
export const PARTNER = ["owner", "member"];
export const OWNER_OR_STAFF = ["owner", "staff"];
export const AT_WORK = ["owner", "member", "staff"];
export const ANY_OWNER = ["owner", ...WAITING];
export const ANY_OWNER_OR_STAFF = [...ANY_OWNER, "staff"];
export const ADMITTED = [...AT_WORK, ...WAITING];
export const ANY_TOKEN = [...ADMITTED, "suspended", "deactivated"];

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
  return forbidden("not_allowed", "Your account is not allowed to do this.");
};
