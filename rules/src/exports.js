import * as z from "zod";
import { choice, optional } from "./fields.js";
import { inDateOrder, periodFields, subjectFields } from "./reports.js";
import { VISIT_STATUSES } from "./visits/actions.js";

const inPeriod = (filters) => inDateOrder(z.object({ ...periodFields, ...filters }));

/** What can be taken out as CSV. `datedBy` says which date the period is of, if it has one. */
export const EXPORTS = {
  visits: {
    title: "Visits",
    permission: "seeVisits",
    datedBy: "the day of the visit",
    query: inPeriod({ ...subjectFields, status: optional(choice(VISIT_STATUSES, "a status")) }),
  },
  leads: { title: "Leads", permission: "seeLeads", datedBy: "the day added", query: inPeriod() },
  bookings: {
    title: "Bookings",
    permission: "seeBookings",
    datedBy: "the day booked",
    query: inPeriod(),
  },
  disbursements: {
    title: "Disbursements",
    permission: "seeInvoices",
    datedBy: "the day paid",
    query: inPeriod(),
  },
  partners: { title: "RERA register", permission: "seeRegister", query: inPeriod() },
};

/** `me` is the app's account. */
export const mayExport = (me) =>
  Object.values(EXPORTS).some(({ permission }) => me.may(permission));

/** `Visits 2030-01-01 to 2030-01-31` */
export const exportTitle = (name, { from, to }) => {
  const { title, datedBy } = EXPORTS[name];
  return [title, ...(datedBy ? [from, to && `to ${to}`] : [])].filter(Boolean).join(" ");
};
