import { reasonSchema } from "#rules/fields";
import { disbursementListQuery, disbursementSchema } from "#rules/payments";
import { acts, creates, reads } from "../../handlers.js";
import { seenInvoice } from "../saves/seen.js";
import { disbursement, disbursementPage } from "./replies.js";
import {
  getDisbursement,
  listDisbursements,
  recordDisbursement,
  voidDisbursement,
} from "./service.js";

export default async (app) => {
  app.post(
    "/disbursements",
    {
      config: { allow: "payInvoices" },
      schema: {
        summary: "Record a payment on an approved invoice",
        body: disbursementSchema,
        reply: disbursement,
      },
    },
    creates((ctx, { body }) => recordDisbursement(ctx, body), seenInvoice),
  );

  app.get(
    "/disbursements",
    {
      config: { allow: "seeInvoices" },
      schema: {
        summary: "Disbursements, last paid first, with their total and what is still due",
        querystring: disbursementListQuery,
        reply: disbursementPage,
      },
    },
    reads((ctx, { query }) => listDisbursements(ctx, query)),
  );

  app.get(
    "/disbursements/:id",
    {
      config: { allow: "askForInvoice" },
      schema: { summary: "One disbursement", reply: disbursement },
    },
    reads((ctx, { params }) => getDisbursement(ctx, params.id)),
  );

  app.post(
    "/disbursements/:id/void",
    {
      config: { allow: "payInvoices" },
      schema: { summary: "Void a mistaken disbursement", body: reasonSchema, reply: disbursement },
    },
    acts((ctx, { params, body }) => voidDisbursement(ctx, params.id, body.reason)),
  );
};
