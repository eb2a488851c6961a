/** What can be taken out as CSV. `datedBy` says which date the period is of, if it has one. */
export const EXPORTS = {
  visits: { title: "Visits", permission: "seeVisits", datedBy: "the day of the visit" },
  leads: { title: "Leads", permission: "seeLeads", datedBy: "the day added" },
  bookings: { title: "Bookings", permission: "seeBookings", datedBy: "the day booked" },
  disbursements: { title: "Disbursements", permission: "seeInvoices", datedBy: "the day paid" },
  partners: { title: "RERA register", permission: "seeRegister" },
};

/** `me` is the app's account. */
export const mayExport = (me) =>
  Object.values(EXPORTS).some(({ permission }) => me.may(permission));

/** `Visits 2030-01-01 to 2030-01-31` */
export const exportTitle = (name, { from, to }) => {
  const { title, datedBy } = EXPORTS[name];
  return [title, ...(datedBy ? [from, to && `to ${to}`] : [])].filter(Boolean).join(" ");
};
