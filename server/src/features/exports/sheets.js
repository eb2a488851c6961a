// The columns and rows of each export, as csv.js takes them. None selects a bank account.
// Left joins keep both databases reading the first table first, in the order of its index.
import { sql } from "kysely";
import { paiseCell, phoneCell, textCell, timeCell, valueCell } from "#rules/csv-cells";
import { REVIEW_CHECKS } from "#rules/partners/submissions";
import { may } from "#rules/permissions";
import { indiaDate } from "#rules/time";
import { LAPSE_REASON } from "#rules/visits/actions";
import { selectInReach } from "../../access/reach.js";
import { firmStatusAt, isLapsedRequest, visitStatusAt } from "../../db/deadlines.js";
import { readPage, readSectionedPage } from "../../db/paging.js";
import { atInstants, onDates } from "../../db/periods.js";
import { allOf } from "../../db/rows.js";
import { visitConditions } from "../visits/filters.js";

/** Here a column is `[heading, column or expression, cellOf]`. `keys` order the rows. */
const sheet = (columns, keys, read) => {
  const selection = sql.join([
    ...keys.map((key) => sql.ref(key)),
    ...columns.map(([, source], at) => {
      const value = typeof source === "string" ? sql.ref(source) : source;
      return sql`${value} as ${sql.ref(`c${at}`)}`;
    }),
  ]);
  return {
    columns: columns.map(([heading, , cellOf], at) => [heading, `c${at}`, cellOf]),
    read: (page) => read(selection, page, { keys }),
  };
};

const from = (rows) => (selection, page, order) => readPage(rows.select(selection), page, order);

const FIRM = ["Firm", "partners.firmName"];
const AGENT = ["Agent", "members.name"];
const PROJECT = ["Project", "projects.name"];
const BUYER = ["Buyer", "leads.name"];
const UNIT = [PROJECT, ["Tower", "units.tower"], ["Unit", "units.label"]];

const withSeller = (rows, table, memberColumn = "memberId") =>
  rows
    .leftJoin("partners", "partners.id", `${table}.partnerId`)
    .leftJoin("members", "members.id", `${table}.${memberColumn}`);

const withSale = (rows) =>
  rows
    .leftJoin("leads", "leads.id", "bookings.leadId")
    .leftJoin("units", "units.id", "bookings.unitId")
    .leftJoin("projects", "projects.id", "units.projectId");

const visits = (ctx, filters) => {
  const { db, now } = ctx;
  const rows = withSeller(selectInReach(ctx, "visits"), "visits")
    .leftJoin("leads", "leads.id", "visits.leadId")
    .leftJoin("projects", "projects.id", "visits.projectId");
  const reason = sql`case when ${isLapsedRequest(now)} then ${LAPSE_REASON} else visits."cancelReason" end`;
  const columns = [
    ["Visit time", "visits.scheduledAt", timeCell],
    ["Status", visitStatusAt(now), valueCell],
    ...[PROJECT, FIRM, AGENT, BUYER],
    ["Phone", "leads.phone", phoneCell],
    ["Party", "visits.attendees", valueCell],
    ["Gate code", "visits.code"],
    ["Arrived", "visits.arrivedAt", timeCell],
    ["Interest", "visits.interest", valueCell],
    ["Desk's note", "visits.outcomeNote"],
    ["Cancelled because", reason],
  ];
  // The indexes by time hold the awaited visits apart from the settled ones.
  const halves = [0, 1].map((awaited) =>
    rows.where(allOf(visitConditions(now, { ...filters, awaited }))),
  );
  return sheet(columns, ["visits.scheduledAt", "visits.id"], (selection, page, order) =>
    readSectionedPage(db, [halves.map((half) => half.select(selection))], page, order),
  );
};

const leads = (ctx, period) => {
  const rows = withSeller(selectInReach(ctx, "leads"), "leads", "ownerMemberId")
    .leftJoin("projects", "projects.id", "leads.projectId")
    .where(atInstants("leads.createdAt", period));
  const columns = [
    ["Name", "leads.name"],
    ["Phone", "leads.phone", phoneCell],
    ["E-mail", "leads.email"],
    PROJECT,
    ["Budget", "leads.budget", paiseCell],
    ["Notes", "leads.notes"],
    ["Status", "leads.status", valueCell],
    ["Lost because", "leads.lostReason"],
    ...[FIRM, AGENT],
    ["Added", "leads.createdAt", timeCell],
  ];
  return sheet(columns, ["leads.createdAt", "leads.id"], from(rows));
};

const INVOICE_OF_BOOKING = [
  ["Invoice", "invoices.invoiceNumber"],
  ["Invoice status", "invoices.status", valueCell],
  ["Invoice total", "invoices.total", paiseCell],
  ["Disbursed", "invoices.paidAmount", paiseCell],
  ["Tax withheld", "invoices.taxWithheld", paiseCell],
  ["Round-off", "invoices.roundOff", paiseCell],
];

const bookings = (ctx, period) => {
  const rows = withSale(withSeller(selectInReach(ctx, "bookings"), "bookings"))
    .leftJoin("invoices", "invoices.id", "bookings.invoiceId")
    .where(onDates("bookings.bookedAt", period));
  const ifConfirmed = (column) =>
    sql`case when bookings.status = 'confirmed' then ${sql.ref(column)} end`;
  const columns = [
    ["Booked on", "bookings.bookedAt", valueCell],
    ["Status", "bookings.status", valueCell],
    ...[...UNIT, FIRM, AGENT, BUYER],
    ["Phone", "leads.phone", phoneCell],
    ["Agreement value", "bookings.agreementValue", paiseCell],
    ["Commission %", ifConfirmed("bookings.commissionRate"), valueCell],
    ["Commission", ifConfirmed("bookings.commission"), paiseCell],
    ["Cancelled because", "bookings.rejectionReason"],
    ...(may(ctx.caller, "seeInvoices") ? INVOICE_OF_BOOKING : []),
  ];
  return sheet(columns, ["bookings.bookedAt", "bookings.id"], from(rows));
};

const disbursements = (ctx, period) => {
  const payments = selectInReach(ctx, "disbursements")
    .leftJoin("partners", "partners.id", "disbursements.partnerId")
    .leftJoin("invoices", "invoices.id", "disbursements.invoiceId")
    .leftJoin("bookings", "bookings.id", "invoices.bookingId")
    .where(onDates("disbursements.paidOn", period));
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
  return sheet(columns, ["disbursements.paidOn", "disbursements.id"], from(withSale(payments)));
};

const listCell = (wordsOf) => (json) => textCell(JSON.parse(json)?.map(wordsOf).join("; "));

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
  return sheet(columns, ["partners.sortName", "partners.id"], (selection, page, order) =>
    from(rows)(selection, page, { ...order, direction: "asc" }),
  );
};

export const SHEETS = { visits, leads, bookings, disbursements, partners };
