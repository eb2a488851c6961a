import { assignSchema } from "#rules/leads";
import { memberListQuery, personSchema, reassignSchema } from "#rules/members";
import { acts, creates, reads } from "../../handlers.js";
import { seenMember } from "../saves/seen.js";
import { editMember, withdrawMember } from "./membership.js";
import { getMember, listMembers } from "./queries.js";
import { assignLeads, reassignLeads } from "./reassign.js";
import { assignment, reassignment, teamMember, teamPage } from "./replies.js";
import { deactivateMember, inviteMember, reactivateMember, releaseMember } from "./service.js";

export default async (app) => {
  app.get(
    "/members",
    {
      config: { allow: "seeMembers" },
      schema: {
        summary: "Members, with their open leads counted",
        querystring: memberListQuery,
        reply: teamPage,
      },
    },
    reads((ctx, { query }) => listMembers(ctx, query)),
  );

  app.get(
    "/members/:id",
    { config: { allow: "seeMembers" }, schema: { summary: "A member", reply: teamMember } },
    reads((ctx, { params }) => getMember(ctx, params.id)),
  );

  app.post(
    "/members",
    {
      config: { allow: "runFirm" },
      schema: { summary: "Invite a member", body: personSchema, reply: teamMember },
    },
    creates((ctx, { body }) => inviteMember(ctx, body)),
  );

  app.patch(
    "/members/:id",
    {
      config: { allow: "runFirm" },
      schema: {
        summary: "Correct a member's name, or the number of one who has not worked",
        body: personSchema.partial(),
        reply: teamMember,
      },
    },
    acts((ctx, { params, body }) => editMember(ctx, params.id, body), seenMember),
  );

  app.post(
    "/members/:id/withdraw",
    {
      config: { allow: "sell" },
      schema: {
        summary: "Withdraw an invitation, or leave the firm, before any work there",
        reply: teamMember,
      },
    },
    acts((ctx, { params }) => withdrawMember(ctx, params.id)),
  );

  app.post(
    "/members/:id/deactivate",
    { config: { allow: "runFirm" }, schema: { summary: "Shut a member out", reply: teamMember } },
    acts((ctx, { params }) => deactivateMember(ctx, params.id)),
  );

  app.post(
    "/members/:id/reactivate",
    {
      config: { allow: "runFirm" },
      schema: { summary: "Let a member back in", reply: teamMember },
    },
    acts((ctx, { params }) => reactivateMember(ctx, params.id)),
  );

  app.post(
    "/members/:id/reassign-leads",
    {
      config: { allow: "runFirm" },
      schema: {
        summary: "Give a member's open leads to another",
        body: reassignSchema,
        reply: reassignment,
      },
    },
    acts((ctx, { params, body }) => reassignLeads(ctx, params.id, body), seenMember),
  );

  app.post(
    "/leads/assign",
    {
      config: { allow: "runFirm" },
      schema: { summary: "Give chosen leads to a member", body: assignSchema, reply: assignment },
    },
    acts((ctx, { body }) => assignLeads(ctx, body)),
  );

  app.post(
    "/members/:id/release",
    {
      config: { allow: "reviewFirms" },
      schema: { summary: "Free a member's number for another firm", reply: teamMember },
    },
    acts((ctx, { params }) => releaseMember(ctx, params.id)),
  );
};
