import { leadStatusSchema, reopenSchema } from "#rules/leads";
import { acts, reads } from "../../handlers.js";
import { seenLead } from "../saves/seen.js";
import { leadDetail } from "./replies.js";
import { changeLeadStatus, getLeadDetail, reopenLead } from "./service.js";

export default async (app) => {
  app.get(
    "/leads/:id",
    {
      config: { allow: "seeLeads" },
      schema: { summary: "A lead, with all that hangs from it", reply: leadDetail },
    },
    reads((ctx, { params }) => getLeadDetail(ctx, params.id)),
  );

  app.post(
    "/leads/:id/status",
    {
      config: { allow: "sell" },
      schema: {
        summary: "Move a lead forward, or lose it",
        body: leadStatusSchema,
        reply: leadDetail,
      },
    },
    acts((ctx, { params, body }) => changeLeadStatus(ctx, params.id, body), seenLead),
  );

  app.post(
    "/leads/:id/reopen",
    {
      config: { allow: "sell" },
      schema: {
        summary: "Reopen a lost lead, and perhaps assign it",
        body: reopenSchema,
        reply: leadDetail,
      },
    },
    acts((ctx, { params, body }) => reopenLead(ctx, params.id, body), seenLead),
  );
};
