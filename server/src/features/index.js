import account from "./account/routes.js";
import blocks from "./blocks/routes.js";
import { expireBlock } from "./blocks/service.js";
import bookings from "./bookings/routes.js";
import certificates from "./certificates/routes.js";
import claims from "./claims/routes.js";
import developer from "./developer/routes.js";
import disbursements from "./disbursements/routes.js";
import exportRoutes from "./exports/routes.js";
import home from "./home/routes.js";
import invitations from "./invitations/routes.js";
import invoices from "./invoices/routes.js";
import leadLifecycle from "./lead-lifecycle/routes.js";
import leads from "./leads/routes.js";
import notices from "./notices/routes.js";
import { expireRegistration, remindOfExpiry } from "./partners/expiry.js";
import { warnOfExpiredSubmission } from "./partners/lifecycle.js";
import partners from "./partners/routes.js";
import pass from "./pass/routes.js";
import performance from "./performance/routes.js";
import projects from "./projects/routes.js";
import publishing from "./publishing/routes.js";
import reports from "./reports/routes.js";
import saves from "./saves/routes.js";
import system from "./system/routes.js";
import signIn from "./sign-in/routes.js";
import staff from "./staff/routes.js";
import team from "./team/routes.js";
import units from "./units/routes.js";
import uploads from "./uploads/routes.js";
import { endUnattachedUpload, eraseEndedUpload } from "./uploads/service.js";
import visits from "./visits/routes.js";
import { endVisitDay, remindBuyer, remindOfVisit } from "./visits/timed.js";

export const featureRoutes = [
  saves,
  system,
  signIn,
  account,
  notices,
  uploads,
  certificates,
  partners,
  invitations,
  projects,
  units,
  blocks,
  publishing,
  leads,
  visits,
  claims,
  pass,
  leadLifecycle,
  bookings,
  invoices,
  disbursements,
  performance,
  reports,
  exportRoutes,
  team,
  staff,
  developer,
  home,
];

/** What each kind of timer does: `kind: (ctx, {targetId, dueAt}) => …`, in one transaction. */
export const timerHandlers = {
  unattachedUpload: endUnattachedUpload,
  endedUpload: eraseEndedUpload,
  reraReminder: remindOfExpiry,
  reraExpiry: expireRegistration,
  submissionExpiry: warnOfExpiredSubmission,
  visitReminder: remindOfVisit,
  buyerReminder: remindBuyer,
  visitDayEnd: endVisitDay,
  blockExpiry: expireBlock,
};
