import { reasonSchema } from "#rules/fields";
import { invoiceListQuery, invoiceSchema } from "#rules/invoices";
import { acts, creates, reads } from "../../handlers.js";
import { seenInvoice } from "../saves/seen.js";
import { invoiceDetail, invoiceDraft, invoicePage, invoiceWithPayee } from "./replies.js";
import {
  approveInvoice,
  draftInvoice,
  getInvoiceWithPayee,
  listInvoices,
  rejectInvoice,
  submitInvoice,
} from "./service.js";

export default async (app) => {
  app.get(
    "/bookings/:id/invoice-draft",
    {
      config: { allow: "seeInvoices" },
      schema: {
        summary: "The amounts of the invoice that a booking is ready for",
        reply: invoiceDraft,
      },
    },
    reads((ctx, { params }) => draftInvoice(ctx, params.id)),
  );

  app.post(
    "/invoices",
    {
      config: { allow: "runFirm" },
      schema: {
        summary: "Submit an invoice, or a rejected one again",
        body: invoiceSchema,
        reply: invoiceDetail,
      },
    },
    creates((ctx, { body }) => submitInvoice(ctx, body)),
  );

  app.get(
    "/invoices",
    {
      config: { allow: "seeInvoices" },
      schema: {
        summary: "Invoices, newest first; the queues of submitted and approved ones, oldest first",
        querystring: invoiceListQuery,
        reply: invoicePage,
      },
    },
    reads((ctx, { query }) => listInvoices(ctx, query)),
  );

  app.get(
    "/invoices/:id",
    {
      config: { allow: "askForInvoice" },
      schema: {
        summary: "An invoice with its disbursements and, for staff, the account to pay",
        reply: invoiceWithPayee,
      },
    },
    reads((ctx, { params }) => getInvoiceWithPayee(ctx, params.id)),
  );

  app.post(
    "/invoices/:id/approve",
    {
      config: { allow: "payInvoices" },
      schema: { summary: "Approve an invoice", reply: invoiceDetail },
    },
    acts((ctx, { params }) => approveInvoice(ctx, params.id), seenInvoice),
  );

  app.post(
    "/invoices/:id/reject",
    {
      config: { allow: "payInvoices" },
      schema: { summary: "Reject an invoice", body: reasonSchema, reply: invoiceDetail },
    },
    acts((ctx, { params, body }) => rejectInvoice(ctx, params.id, body.reason), seenInvoice),
  );
};
