const OWN_FIRM_SCREENS = { applicant: "AwaitingApproval", renewing: "Renew" };

const PUBLISHED = {
  collateral: { kind: "collaterals", section: "collaterals" },
  project_update: { kind: "project-updates", section: "updates" },
};

// A notice stored by 0.1.0 names only the project.
const publishedRoute = (projectId, { type, itemId }) => {
  const { kind, section } = PUBLISHED[type] ?? {};
  return itemId ? ["PublishedItem", { kind, itemId }] : ["ProjectDetail", { projectId, section }];
};

export const HAS_MOVED = "This lead has moved to a colleague";

const ABOUT_LEADS = ["leads", "visits", "blocks"];

// `changes` are the kinds of record that the notice may be news of.
const TARGETS = {
  visit: {
    icon: "calendar",
    changes: ["visits", "leads"],
    route: (visitId) => ["VisitDetail", { visitId }],
  },
  lead: { icon: "user", changes: ABOUT_LEADS, route: (leadId) => ["LeadDetail", { leadId }] },
  leads: {
    icon: "users",
    changes: [...ABOUT_LEADS, "notices"],
    route: () => ["Leads", { section: "leads" }],
  },
  member: {
    icon: "users",
    changes: ["members"],
    route: (memberId) => ["TeamMember", { memberId }],
  },
  team: { icon: "users", changes: ["members", "leads"], route: () => ["Team"] },
  block: { icon: "lock", changes: ["blocks"], route: () => ["Blocks"] },
  project: { icon: "grid", changes: ["collaterals", "project-updates"], route: publishedRoute },
  offer: { icon: "gift", changes: ["offers"], route: (offerId) => ["OfferDetail", { offerId }] },
  booking: {
    icon: "key",
    changes: ["bookings", "leads", "blocks", "invoices"],
    route: (bookingId) => ["BookingDetail", { bookingId }],
  },
  invoice: {
    icon: "file-text",
    changes: ["invoices", "disbursements"],
    route: (invoiceId) => ["InvoiceDetail", { invoiceId }],
  },
  partner: {
    icon: "shield",
    changes: ["me", "partners", "submissions"],
    route: (partnerId, _notice, me) =>
      me.isStaff ? ["FirmReview", { partnerId }] : [OWN_FIRM_SCREENS[me.standing] ?? "FirmDetails"],
  },
};

export const iconOf = (notice) => TARGETS[notice.targetType]?.icon ?? "bell";

export const changesIn = (notice) => TARGETS[notice.targetType]?.changes ?? [];

/** `[name, params]` of the screen that a notice is about. */
export const routeOf = (notice, me) =>
  TARGETS[notice.targetType]?.route(notice.targetId, notice, me);
