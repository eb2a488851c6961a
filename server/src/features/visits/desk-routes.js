import {
  confirmManySchema,
  deskDayQuery,
  deskSearchQuery,
  requestListQuery,
  visitRulesChangeSchema,
  walkInLookupSchema,
  walkInSchema,
} from "#rules/visits/schemas";
import { STAFF } from "../../access/audiences.js";
import { acts, creates, reads } from "../../handlers.js";
import { seenVisitRules } from "../saves/seen.js";
import { confirmVisits } from "./decisions.js";
import {
  confirmations,
  deskDay,
  foundVisits,
  projectWithAffected,
  requestQueue,
  rulesPreview,
  walkInLeads,
} from "./desk-replies.js";
import { findAtDesk, listRequests, listWalkInLeads, readDay } from "./desk.js";
import { getVisit } from "./lists.js";
import { recordWalkIn } from "./outcomes.js";
import { visitDetail } from "./replies.js";
import { previewVisitRules, saveVisitRules } from "./visit-rules.js";

const forStaff = (summary, schema) => ({
  config: { allow: STAFF },
  schema: { summary, ...schema },
});

export default async (app) => {
  app.get(
    "/visits/requests",
    forStaff("Requests that wait for an answer", {
      querystring: requestListQuery,
      reply: requestQueue,
    }),
    reads((ctx, { query }) => listRequests(ctx, query)),
  );

  app.post(
    "/visits/confirm",
    forStaff("Confirm several requests", { body: confirmManySchema, reply: confirmations }),
    acts((ctx, { body }) => confirmVisits(ctx, body.visits)),
  );

  app.get(
    "/visits/day",
    forStaff("A project's day, slot by slot", { querystring: deskDayQuery, reply: deskDay }),
    reads((ctx, { query }) => readDay(ctx, query)),
  );

  app.get(
    "/visits/search",
    forStaff("Find a visit by its code, phone or name", {
      querystring: deskSearchQuery,
      reply: foundVisits,
    }),
    reads((ctx, { query }) => findAtDesk(ctx, query)),
  );

  app.get(
    "/visits/walk-in",
    forStaff("The leads that firms hold for a buyer", {
      querystring: walkInLookupSchema,
      reply: walkInLeads,
    }),
    reads((ctx, { query }) => listWalkInLeads(ctx, query)),
  );

  app.post(
    "/visits/walk-in",
    forStaff("Record a walk-in", { body: walkInSchema, reply: visitDetail }),
    creates(async (ctx, { body }) => getVisit(ctx, await recordWalkIn(ctx, body))),
  );

  app.post(
    "/projects/:id/visit-rules/preview",
    forStaff("The visits that new rules would affect", {
      body: visitRulesChangeSchema,
      reply: rulesPreview,
    }),
    reads((ctx, { params, body }) => previewVisitRules(ctx, params.id, body)),
  );

  app.patch(
    "/projects/:id/visit-rules",
    forStaff("Change a project's visit rules", {
      body: visitRulesChangeSchema,
      reply: projectWithAffected,
    }),
    acts((ctx, { params, body }) => saveVisitRules(ctx, params.id, body), seenVisitRules),
  );
};
