const OWN_FIRM_SCREENS = { applicant: "AwaitingApproval", renewing: "Renew" };

const TARGETS = {
  visit: { icon: "calendar", route: (visitId) => ["VisitDetail", { visitId }] },
  lead: { icon: "user", route: (leadId) => ["LeadDetail", { leadId }] },
  leads: { icon: "users", route: () => ["Leads", { section: "leads" }] },
  member: { icon: "users", route: (memberId) => ["TeamMember", { memberId }] },
  block: { icon: "lock", route: () => ["Blocks"] },
  project: { icon: "grid", route: (projectId) => ["ProjectDetail", { projectId }] },
  offer: { icon: "gift", route: (offerId) => ["OfferDetail", { offerId }] },
  booking: { icon: "key", route: (bookingId) => ["BookingDetail", { bookingId }] },
  invoice: { icon: "file-text", route: (invoiceId) => ["InvoiceDetail", { invoiceId }] },
  partner: {
    icon: "shield",
    route: (partnerId, me) =>
      me.isStaff ? ["FirmReview", { partnerId }] : [OWN_FIRM_SCREENS[me.standing] ?? "FirmDetails"],
  },
};

export const iconOf = (notice) => TARGETS[notice.targetType]?.icon ?? "bell";

/** `[name, params]` of the screen that a notice is about. */
export const routeOf = (notice, me) => TARGETS[notice.targetType]?.route(notice.targetId, me);
