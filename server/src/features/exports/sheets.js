// Each export's `columns`, as `[heading, column or expression, cellOf?]`, its `rowsIn(period)`, and
// the `keys` that order them, newest first. In place of `cellOf`, a `{table, column}` turns an id
// into a name. None selects a bank account.
// Left joins keep both databases reading the first table first, in the order of its index.
import { sql } from "kysely";
import { paiseCell, phoneCell, textCell, timeCell, valueCell } from "#rules/csv-cells";
import { REVIEW_CHECKS } from "#rules/partners/submissions";
import { may } from "#rules/permissions";
import { indiaDate } from "#rules/time";
import { LAPSE_REASON } from "#rules/visits/actions";
import { selectInReach } from "../../access/reach.js";
import { firmStatusAt, isLapsedRequest, visitStatusAt } from "../../db/deadlines.js";
import { readSectionedPage } from "../../db/paging.js";
import { atInstants, onDates } from "../../db/periods.js";
import { visitConditions } from "../visits/filters.js";

const FIRM = ["Firm", "partners.firmName"];
const BUYER = ["Buyer", "leads.name"];

const projectOf = (table) => [
  "Project",
  `${table}.projectId`,
  { table: "projects", column: "name" },
];
const sellerOf = (table, memberColumn = "memberId") => [
  ["Firm", `${table}.partnerId`, { table: "partners", column: "firmName" }],
  ["Agent", `${table}.${memberColumn}`, { table: "members", column: "name" }],
];
const UNIT = [projectOf("units"), ["Tower", "units.tower"], ["Unit", "units.label"]];

const withSale = (rows) =>
  rows
    .leftJoin("leads", "leads.id", "bookings.leadId")
    .leftJoin("units", "units.id", "bookings.unitId");

const visits = (ctx, { status, projectId, partnerId }) => {
  const { db, now } = ctx;
  const rows = selectInReach(ctx, "visits").leftJoin("leads", "leads.id", "visits.leadId");
  const reason = sql`case when ${isLapsedRequest(now)} then ${LAPSE_REASON} else visits."cancelReason" end`;
  const columns = [
    ["Visit time", "visits.scheduledAt", timeCell],
    ["Status", visitStatusAt(now), valueCell],
    ...[projectOf("visits"), ...sellerOf("visits"), BUYER],
    ["Phone", "leads.phone", phoneCell],
    ["Party", "visits.attendees", valueCell],
    ["Gate code", "visits.code"],
    ["Arrived", "visits.arrivedAt", timeCell],
    ["Interest", "visits.interest", valueCell],
    ["Desk's note", "visits.outcomeNote"],
    ["Cancelled because", reason],
  ];
  return {
    columns,
    keys: ["visits.scheduledAt", "visits.id"],
    rowsIn: (period) =>
      rows.where((eb) => eb.and(visitConditions(now, { status, projectId, partnerId, ...period }))),
    // The indexes by time hold the awaited visits apart from the settled ones.
    pageOf: (all, ...paging) =>
      readSectionedPage(
        db,
        [[0, 1].map((flag) => all.where("visits.awaited", "=", flag))],
        ...paging,
      ),
  };
};

const leads = (ctx) => {
  const columns = [
    ["Name", "leads.name"],
    ["Phone", "leads.phone", phoneCell],
    ["E-mail", "leads.email"],
    projectOf("leads"),
    ["Budget", "leads.budget", paiseCell],
    ["Notes", "leads.notes"],
    ["Status", "leads.status", valueCell],
    ["Lost because", "leads.lostReason"],
    ...sellerOf("leads", "ownerMemberId"),
    ["Added", "leads.createdAt", timeCell],
  ];
  return {
    columns,
    keys: ["leads.createdAt", "leads.id"],
    rowsIn: (period) => selectInReach(ctx, "leads").where(atInstants("leads.createdAt", period)),
  };
};

const INVOICE_OF_BOOKING = [
  ["Invoice", "invoices.invoiceNumber"],
  ["Invoice status", "invoices.status", valueCell],
  ["Invoice total", "invoices.total", paiseCell],
  ["Disbursed", "invoices.paidAmount", paiseCell],
  ["Tax withheld", "invoices.taxWithheld", paiseCell],
  ["Round-off", "invoices.roundOff", paiseCell],
];

const bookings = (ctx) => {
  const rows = withSale(selectInReach(ctx, "bookings")).leftJoin(
    "invoices",
    "invoices.id",
    "bookings.invoiceId",
  );
  const ifConfirmed = (column) =>
    sql`case when bookings.status = 'confirmed' then ${sql.ref(column)} end`;
  const columns = [
    ["Booked on", "bookings.bookedAt", valueCell],
    ["Status", "bookings.status", valueCell],
    ...[...UNIT, ...sellerOf("bookings"), BUYER],
    ["Phone", "leads.phone", phoneCell],
    ["Agreement value", "bookings.agreementValue", paiseCell],
    ["Commission %", ifConfirmed("bookings.commissionRate"), valueCell],
    ["Commission", ifConfirmed("bookings.commission"), paiseCell],
    ["Cancelled because", "bookings.rejectionReason"],
    ...(may(ctx.caller, "seeInvoices") ? INVOICE_OF_BOOKING : []),
  ];
  return {
    columns,
    keys: ["bookings.bookedAt", "bookings.id"],
    rowsIn: (period) => rows.where(onDates("bookings.bookedAt", period)),
  };
};

const disbursements = (ctx) => {
  const payments = selectInReach(ctx, "disbursements")
    .leftJoin("partners", "partners.id", "disbursements.partnerId")
    .leftJoin("invoices", "invoices.id", "disbursements.invoiceId")
    .leftJoin("bookings", "bookings.id", "invoices.bookingId");
  // A void payment's amounts stay out of these columns, so that their sums are right.
  const unlessVoid = (column) =>
    sql`case when disbursements."voidedAt" is null then ${sql.ref(`disbursements.${column}`)} end`;
  const columns = [
    ["Paid on", "disbursements.paidOn", valueCell],
    FIRM,
    ["PAN or GSTIN", "partners.taxId"],
    ["Invoice", "invoices.invoiceNumber"],
    ["Reference", "disbursements.reference"],
    ["Disbursed", unlessVoid("amount"), paiseCell],
    ["Tax withheld", unlessVoid("taxWithheld"), paiseCell],
    ["Round-off", unlessVoid("roundOff"), paiseCell],
    ...[...UNIT, BUYER],
    [
      "Voided amount",
      sql`case when disbursements."voidedAt" is not null then disbursements.amount end`,
      paiseCell,
    ],
    ["Voided because", "disbursements.voidReason"],
  ];
  return {
    columns,
    keys: ["disbursements.paidOn", "disbursements.id"],
    rowsIn: (period) => withSale(payments).where(onDates("disbursements.paidOn", period)),
  };
};

const listCell = (wordsOf) => (json) => textCell(JSON.parse(json).map(wordsOf).join("; "));

/** The approval is of the details in force, which are those of the firm's `submissionId`. */
const partners = (ctx) => {
  const rows = selectInReach(ctx, "partners")
    .leftJoin("submissions", (join) =>
      join
        .onRef("submissions.id", "=", "partners.submissionId")
        .on("submissions.status", "=", "approved"),
    )
    .leftJoin("members", "members.id", "submissions.decidedById")
    .leftJoin("approvals", "approvals.id", "submissions.id");
  const hasExpired = sql`case when partners."reraExpiry" < ${indiaDate(ctx.now)} then 'yes' else 'no' end`;
  const columns = [
    FIRM,
    ["RERA number", "partners.reraNumber"],
    ["RERA expiry", "partners.reraExpiry", valueCell],
    ["Expired", hasExpired, valueCell],
    ["Status", firmStatusAt(ctx.now), valueCell],
    ["Approved by", "members.name"],
    ["Approved at", "submissions.decidedAt", timeCell],
    ["Checked", "approvals.checked", listCell((check) => REVIEW_CHECKS[check])],
    ["Warnings at approval", "approvals.warnings", listCell(String)],
    ["Contact", "partners.contactName"],
    ["Phone", "partners.phone", phoneCell],
    ["E-mail", "partners.email"],
    ["Applied", "partners.createdAt", timeCell],
  ];
  return {
    columns,
    keys: ["partners.sortName", "partners.id"],
    direction: "asc",
    rowsIn: () => rows,
  };
};

export const SHEETS = { visits, leads, bookings, disbursements, partners };
