import { Readable } from "node:stream";
import { formatSoldUnit } from "#rules/bookings";
import { formatRupees } from "#rules/money";
import { periodAt } from "#rules/performance";
import { indiaDate, startOfIndiaDay } from "#rules/time";
import { getBooking } from "../../features/bookings/queries.js";
import { cancelBooking, confirmBooking, createBooking } from "../../features/bookings/service.js";
import { recordDisbursement, voidDisbursement } from "../../features/disbursements/service.js";
import { approveInvoice, rejectInvoice, submitInvoice } from "../../features/invoices/service.js";
import { storeUpload } from "../../features/uploads/service.js";
import { samplePdf } from "../sample-files.js";
import { leadOwnerOf } from "./leads.js";

const invoicePdf = (number, booking) =>
  samplePdf({
    title: `Tax invoice ${number}`,
    lines: [
      `From ${booking.firmName}`,
      `Commission on ${formatSoldUnit(booking)}, sold to ${booking.leadName}`,
      `${booking.commissionRate}% of ${formatRupees(booking.agreementValue)}: ${formatRupees(booking.commission)}`,
      `Tax at ${booking.taxRate}%: ${formatRupees(booking.amounts.taxAmount)}`,
      `Total: ${formatRupees(booking.amounts.total)}`,
    ],
  });

/** The steps of one lead's sale. Each takes the instant at which it happens. */
const saleTo = ({ scene, aside, ids }, lead) => {
  const made = {};
  const byStaff = (at, play) => scene(at, "staff", play);
  return {
    book: (at, unit, agreementValue) =>
      scene(at, leadOwnerOf(lead), async (ctx) => {
        const booking = { leadId: ids.leads[lead], unitId: ids.units[unit], agreementValue };
        ids.bookings[lead] = (await createBooking(ctx, booking)).id;
      }),
    confirm: (at) => byStaff(at, (ctx) => confirmBooking(ctx, ids.bookings[lead])),
    cancel: (at, reason) => byStaff(at, (ctx) => cancelBooking(ctx, ids.bookings[lead], reason)),
    invoice: (at, invoiceNumber) => {
      aside(at, "owner", async (ctx) => {
        const pdf = await invoicePdf(invoiceNumber, await getBooking(ctx, ids.bookings[lead]));
        made.fileUrl = (await storeUpload(ctx, Readable.from([pdf]))).url;
      });
      scene(at, "owner", async (ctx) => {
        const invoice = { bookingId: ids.bookings[lead], invoiceNumber, fileUrl: made.fileUrl };
        made.invoiceId = (await submitInvoice(ctx, invoice)).id;
      });
    },
    approve: (at) => byStaff(at, (ctx) => approveInvoice(ctx, made.invoiceId)),
    reject: (at, reason) => byStaff(at, (ctx) => rejectInvoice(ctx, made.invoiceId, reason)),
    pay: (at, amount, reference) =>
      byStaff(at, async (ctx) => {
        const payment = { invoiceId: made.invoiceId, amount, paidOn: indiaDate(at), reference };
        made.paymentId = (await recordDisbursement(ctx, payment)).id;
      }),
    voidPayment: (at, reason) =>
      byStaff(at, (ctx) => voidDisbursement(ctx, made.paymentId, reason)),
  };
};

export const earnings = (story) => {
  const { day, minutesAgo, start } = story;
  const monthStart = startOfIndiaDay(periodAt("month", start).from);
  const thisMonth = (minutes) => [minutesAgo(minutes), monthStart].sort().at(-1);

  const paid = saleTo(story, "aarav");
  paid.book(day(-50, "12:00"), "lakeside/A-1203", 10_800_000);
  paid.confirm(day(-49));
  paid.invoice(day(-47), "SKY/0041");
  paid.approve(day(-45));
  paid.pay(day(-40), 150_000, "SAMPLE-UTR-1001");
  paid.pay(day(-24), 104_880, "SAMPLE-UTR-1002");

  const partPaid = saleTo(story, "deepa");
  partPaid.book(day(-42, "15:30"), "orchard/A-603", 14_950_000);
  partPaid.confirm(day(-41));
  partPaid.invoice(day(-38), "SKY/0042");
  partPaid.approve(day(-35));
  partPaid.pay(day(-12), 20_000, "SAMPLE-UTR-1003");
  partPaid.voidPayment(day(-12, "11:00"), "Entered against the wrong invoice");
  partPaid.pay(thisMonth(200), 200_000, "SAMPLE-UTR-1004");

  const rejected = saleTo(story, "farhan");
  rejected.book(day(-31, "13:00"), "lakeside/B-502", 8_740_000);
  rejected.confirm(day(-30));
  rejected.invoice(day(-9), "SKY/0043");
  rejected.reject(day(-7), "The invoice is not signed");

  const submitted = saleTo(story, "gauri");
  submitted.book(day(-22, "11:15"), "orchard/B-401", 12_650_000);
  submitted.cancel(day(-21), "The buyer chose another unit");
  submitted.book(day(-20, "16:45"), "orchard/B-702", 12_800_000);
  submitted.confirm(day(-19));
  submitted.invoice(day(-2), "SKY/0044");

  const readyToInvoice = saleTo(story, "manish");
  readyToInvoice.book(thisMonth(420), "lakeside/C-803", 10_000_000);
  readyToInvoice.confirm(thisMonth(260));

  saleTo(story, "harsha").book(thisMonth(140), "orchard/A-903", 15_150_000);
  saleTo(story, "rekha").book(thisMonth(50), "lakeside/C-303", 10_150_000);
};
