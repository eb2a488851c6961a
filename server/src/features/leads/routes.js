import { leadImportSchema, leadListQuery, leadSchema, newLeadSchema } from "#rules/leads";
import { acts, creates, reads } from "../../handlers.js";
import { importRoute } from "../imports/route.js";
import { seenLeadToEdit } from "../saves/seen.js";
import { importLeads } from "./import.js";
import { lead, leadPage } from "./replies.js";
import { createLead, editLead, listLeads } from "./service.js";

export default async (app) => {
  app.post(
    "/leads",
    {
      config: { allow: "sell" },
      schema: { summary: "Add a lead", body: newLeadSchema, reply: lead },
    },
    creates((ctx, { body }) => createLead(ctx, body)),
  );

  app.post(
    "/leads/import",
    importRoute(
      "leads",
      { allow: "sell", summary: "Add the good rows of a file as leads", body: leadImportSchema },
      (ctx, file, { body }) => importLeads(ctx, file, body.toMemberId),
    ),
  );

  app.get(
    "/leads",
    {
      config: { allow: "seeLeads" },
      schema: { summary: "Leads, last changed first", querystring: leadListQuery, reply: leadPage },
    },
    reads((ctx, { query }) => listLeads(ctx, query)),
  );

  app.patch(
    "/leads/:id",
    {
      config: { allow: "sell" },
      schema: { summary: "Edit a lead", body: leadSchema.partial(), reply: lead },
    },
    acts((ctx, { params, body }) => editLead(ctx, params.id, body), seenLeadToEdit),
  );
};
