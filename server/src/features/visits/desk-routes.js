import {
  MAX_AT_ONCE,
  cancelManySchema,
  deskDayQuery,
  deskSearchQuery,
  feedbackSchema,
  manyVisitsSchema,
  moveManySchema,
  requestListQuery,
  selectionQuery,
  visitRulesChangeSchema,
  walkInLookupSchema,
  walkInSchema,
} from "#rules/visits/schemas";
import { acts, creates, reads } from "../../handlers.js";
import { seenVisitRules } from "../saves/seen.js";
import { cancelVisits, confirmVisits, markNoShows } from "./decisions.js";
import {
  bulkOutcome,
  confirmations,
  deskDay,
  directVisit,
  foundVisits,
  projectWithAffected,
  requestQueue,
  rulesPreview,
  selection,
  walkIn,
  walkInLeads,
} from "./desk-replies.js";
import { findAtDesk, listRequests, listWalkInLeads, readDay, readSelection } from "./desk.js";
import { lockDirectVisit, saveDirectFeedback, undoDirectVisit } from "./direct.js";
import { feedbackOrBlank, lockForFeedback, saveFeedback } from "./feedback.js";
import { getVisit } from "./lists.js";
import { moveVisits } from "./moves.js";
import { recordWalkIn } from "./outcomes.js";
import { visitDetail } from "./replies.js";
import { previewVisitRules, saveVisitRules } from "./visit-rules.js";

const forDesk = (summary, schema) => ({
  config: { allow: "runDesk" },
  schema: { summary, ...schema },
});

const BULK_ACTIONS = {
  confirm: [confirmVisits, manyVisitsSchema, confirmations, "Confirm several requests"],
  cancel: [cancelVisits, cancelManySchema, bulkOutcome, "Cancel several visits"],
  "no-show": [markNoShows, manyVisitsSchema, bulkOutcome, "Mark several visits as no-shows"],
  move: [
    moveVisits,
    moveManySchema,
    bulkOutcome,
    "Move several visits to their times on another day",
  ],
};
const BULK_BODY_LIMIT = MAX_AT_ONCE * 100;

export default async (app) => {
  app.get(
    "/visits/requests",
    forDesk("Requests that wait for an answer", {
      querystring: requestListQuery,
      reply: requestQueue,
    }),
    reads((ctx, { query }) => listRequests(ctx, query)),
  );

  app.get(
    "/visits/selection",
    forDesk("Every request, or every visit with its outcome due, to act on at once", {
      querystring: selectionQuery,
      reply: selection,
    }),
    reads((ctx, { query }) => readSelection(ctx, query)),
  );

  for (const [action, [act, body, reply, summary]] of Object.entries(BULK_ACTIONS)) {
    app.post(
      `/visits/${action}`,
      { ...forDesk(summary, { body, reply }), bodyLimit: BULK_BODY_LIMIT },
      acts((ctx, request) => act(ctx, request.body)),
    );
  }

  app.get(
    "/visits/day",
    forDesk("A project's day, slot by slot", { querystring: deskDayQuery, reply: deskDay }),
    reads((ctx, { query }) => readDay(ctx, query)),
  );

  app.get(
    "/visits/search",
    forDesk("Find a visit by its code, phone or name", {
      querystring: deskSearchQuery,
      reply: foundVisits,
    }),
    reads((ctx, { query }) => findAtDesk(ctx, query)),
  );

  app.get(
    "/visits/walk-in",
    forDesk("The leads that firms hold for a buyer", {
      querystring: walkInLookupSchema,
      reply: walkInLeads,
    }),
    reads((ctx, { query }) => listWalkInLeads(ctx, query)),
  );

  app.post(
    "/visits/walk-in",
    forDesk("Record a walk-in", { body: walkInSchema, reply: walkIn }),
    creates((ctx, { body }) => recordWalkIn(ctx, body)),
  );

  app.post(
    "/visits/:id/feedback",
    forDesk("Record who shows the buyer round, and how it went", {
      body: feedbackSchema,
      reply: visitDetail,
    }),
    acts(
      async (ctx, { params, body }) => {
        await saveFeedback(ctx, params.id, body);
        return getVisit(ctx, params.id);
      },
      async (ctx, { params }) => feedbackOrBlank(await lockForFeedback(ctx, params.id)),
    ),
  );

  app.post(
    "/direct-visits/:id/feedback",
    forDesk("The same for a buyer who came directly", {
      body: feedbackSchema,
      reply: directVisit,
    }),
    acts(
      (ctx, { params, body }) => saveDirectFeedback(ctx, params.id, body),
      async (ctx, { params }) => feedbackOrBlank(await lockDirectVisit(ctx, params.id)),
    ),
  );

  app.post(
    "/direct-visits/:id/undo",
    forDesk("Undo the arrival of a buyer who came directly", { reply: directVisit }),
    acts((ctx, { params }) => undoDirectVisit(ctx, params.id)),
  );

  app.post(
    "/projects/:id/visit-rules/preview",
    forDesk("The visits that new rules would affect", {
      body: visitRulesChangeSchema,
      reply: rulesPreview,
    }),
    reads((ctx, { params, body }) => previewVisitRules(ctx, params.id, body)),
  );

  app.patch(
    "/projects/:id/visit-rules",
    forDesk("Change a project's visit rules", {
      body: visitRulesChangeSchema,
      reply: projectWithAffected,
    }),
    acts((ctx, { params, body }) => saveVisitRules(ctx, params.id, body), seenVisitRules),
  );
};
