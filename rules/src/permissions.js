// Who may do what. The server's routes, rows and files, and the app's tabs, screens and buttons,
// all ask here.

export const DUTIES = ["desk", "onboarding", "sales", "finance", "admin"];

const PARTNERS = ["owner", "member"];
const AT_WORK = [...PARTNERS, "staff"];
const WAITING = ["applicant", "renewing"];
const ANY_OWNER = ["owner", ...WAITING];

/** Each permission, and the standings (see standing.js) and duties that hold it. */
export const PERMISSIONS = {
  holdToken: [...AT_WORK, ...WAITING, "suspended", "deactivated"],
  useAccount: [...AT_WORK, ...WAITING],
  work: AT_WORK,

  awaitApproval: ["applicant"],
  renewRegistration: ["renewing"],
  submitFirm: ANY_OWNER,
  runFirm: ["owner"],
  sell: PARTNERS,

  seeVisits: [...PARTNERS, "desk", "sales"],
  bookVisits: [...PARTNERS, "desk"],
  runDesk: ["desk"],
  seeBuyerRecords: ["desk", "sales"],
  seeLeads: [...PARTNERS, "desk", "sales"],

  browseFirms: ["onboarding", "sales", "finance"],
  seeMembers: [...PARTNERS, "onboarding", "sales", "finance"],
  seeFirmPapers: [...ANY_OWNER, "onboarding", "finance"],
  seeWholeAccounts: ["onboarding", "finance"],
  seeRegister: ["onboarding", "finance"],
  reviewFirms: ["onboarding"],
  inviteFirms: ["onboarding"],

  publish: ["sales"],
  seeReports: ["sales"],
  seeBlocks: [...PARTNERS, "sales"],
  seeBookings: [...PARTNERS, "sales", "finance"],
  decideBookings: ["sales"],

  seeInvoices: ["owner", "finance"],
  // A member may ask for one, and is told that it does not exist.
  askForInvoice: [...PARTNERS, "finance"],
  payInvoices: ["finance"],

  administer: ["admin"],
};

/** `who` is `{standing, duties, projectIds}`. */
const groundsFor = ({ standing, duties }, permission) => {
  if (!Object.hasOwn(PERMISSIONS, permission)) throw new Error(`No permission "${permission}".`);
  return PERMISSIONS[permission].filter(
    (holder) => holder === standing || (standing === "staff" && duties.includes(holder)),
  );
};

export const may = (who, permission) => groundsFor(who, permission).length > 0;

/** The projects to which a held permission is confined, or null. Only the desk duty confines. */
export const projectsFor = (who, permission) =>
  groundsFor(who, permission).every((holder) => holder === "desk") ? who.projectIds : null;

export const mayAt = (who, permission, projectId) =>
  may(who, permission) && (projectsFor(who, permission)?.includes(projectId) ?? true);
