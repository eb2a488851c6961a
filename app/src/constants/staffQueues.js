/** Each count in a staff Home's `waiting`, and the Review section, or other `tab`, that holds it. */
export const STAFF_QUEUES = [
  { name: "visits", title: "Visits to confirm", icon: "calendar", section: "requests" },
  {
    name: "outcomesDue",
    title: "Visits without an outcome",
    icon: "clipboard",
    tab: "Desk",
    show: "outcomes-due",
  },
  { name: "onboardings", title: "Firms to review", icon: "shield", section: "onboardings" },
  { name: "bookings", title: "Bookings to confirm", icon: "key", section: "bookings" },
  { name: "invoices", title: "Invoices to approve", icon: "file-text", section: "invoices" },
  {
    name: "invoicesToPay",
    title: "Invoices to pay",
    icon: "credit-card",
    section: "invoices",
    status: "approved",
  },
];
