import { invitationListQuery, invitationSchema } from "#rules/invitations";
import { acts, creates, reads } from "../../handlers.js";
import { importRoute } from "../imports/route.js";
import { listInvitations } from "./queries.js";
import { invitation, invitationPage } from "./replies.js";
import { importInvitations, inviteFirm, withdrawInvitation } from "./service.js";

export default async (app, { settings }) => {
  const config = { allow: "inviteFirms" };

  app.get(
    "/invitations",
    {
      config,
      schema: {
        summary: "Invited firms, and how far each has come",
        querystring: invitationListQuery,
        reply: invitationPage,
      },
    },
    reads((ctx, { query }) => listInvitations(ctx, query)),
  );

  app.post(
    "/invitations",
    {
      config,
      schema: {
        summary: "Invite a firm",
        body: invitationSchema(settings.reraNumberRule),
        reply: invitation,
      },
    },
    creates((ctx, { body }) => inviteFirm(ctx, body)),
  );

  app.post(
    "/invitations/import",
    importRoute("firms", { ...config, summary: "Invite the firms of a file" }, importInvitations),
  );

  app.post(
    "/invitations/:id/withdraw",
    { config, schema: { summary: "Withdraw an invitation", reply: invitation } },
    acts((ctx, { params }) => withdrawInvitation(ctx, params.id)),
  );
};
