import {
  cancelSchema,
  checkInSchema,
  plannerQuery,
  rejectSchema,
  rescheduleSchema,
  slotsQuery,
  versionSchema,
  visitBookingSchema,
  visitListQuery,
} from "#rules/visits/schemas";
import { acts, creates, reads } from "../../handlers.js";
import { requestVisit } from "./booking.js";
import { sendCalendarFile } from "./calendar.js";
import { cancelVisit, confirmVisit, markNoShow, rejectVisit } from "./decisions.js";
import deskRoutes from "./desk-routes.js";
import { getVisit, listVisits } from "./lists.js";
import { rescheduleVisit } from "./moves.js";
import { completeVisit, undoOutcome } from "./outcomes.js";
import { listSlots, planVisit } from "./planner.js";
import { readVisit } from "./queries.js";
import { calendarFile, plan, slotDays, visit, visitDetail, visitPage } from "./replies.js";

const ACTIONS = {
  reschedule: [
    rescheduleVisit,
    "bookVisits",
    rescheduleSchema,
    "Move a visit, or change its party",
  ],
  cancel: [cancelVisit, "bookVisits", cancelSchema, "Cancel a visit"],
  confirm: [confirmVisit, "runDesk", versionSchema, "Confirm a request"],
  reject: [rejectVisit, "runDesk", rejectSchema, "Reject a request"],
  complete: [completeVisit, "runDesk", checkInSchema, "Check the buyer in"],
  "no-show": [markNoShow, "runDesk", versionSchema, "Record that the buyer did not come"],
  undo: [undoOutcome, "runDesk", versionSchema, "Undo a check-in or a no-show"],
};

export default async (app) => {
  app.register(deskRoutes);

  app.get(
    "/projects/:id/slots",
    {
      config: { allow: "bookVisits" },
      schema: {
        summary: "A project's slots, day by day",
        querystring: slotsQuery,
        reply: slotDays,
      },
    },
    reads((ctx, { params, query }) => listSlots(ctx, params.id, query)),
  );

  app.get(
    "/visits/planner",
    {
      config: { allow: "bookVisits" },
      schema: { summary: "All that the visit form needs", querystring: plannerQuery, reply: plan },
    },
    reads((ctx, { query }) => planVisit(ctx, query)),
  );

  app.post(
    "/visits",
    {
      config: { allow: "bookVisits" },
      schema: {
        summary: "Request a visit or, as staff, book one for a firm",
        body: visitBookingSchema,
        reply: visit,
      },
    },
    creates((ctx, { body }) => requestVisit(ctx, body)),
  );

  app.get(
    "/visits",
    {
      config: { allow: "seeVisits" },
      schema: {
        summary: "Visits: upcoming soonest first, past latest first",
        querystring: visitListQuery,
        reply: visitPage,
      },
    },
    reads((ctx, { query }) => listVisits(ctx, query)),
  );

  app.get(
    "/visits/:id",
    {
      config: { allow: "seeVisits" },
      schema: { summary: "A visit, with its history", reply: visitDetail },
    },
    reads((ctx, { params }) => getVisit(ctx, params.id)),
  );

  app.get(
    "/visits/:id/calendar.ics",
    {
      config: { allow: "seeVisits" },
      schema: { summary: "A visit as a calendar file", reply: calendarFile },
    },
    async ({ ctx, params }, reply) =>
      sendCalendarFile(reply, await readVisit(ctx, params.id), ctx.now),
  );

  for (const [action, [act, allow, body, summary]] of Object.entries(ACTIONS)) {
    app.post(
      `/visits/:id/${action}`,
      { config: { allow }, schema: { summary, body, reply: visitDetail } },
      acts(async (ctx, { params, body: input }) => {
        await act(ctx, params.id, input);
        return getVisit(ctx, params.id);
      }),
    );
  }
};
