import { headsUpSchema } from "#rules/visits/pass";
import { acts } from "../../handlers.js";
import { getVisit } from "../visits/lists.js";
import { visitDetail } from "../visits/replies.js";
import pageRoutes from "./page-routes.js";
import { giveHeadsUp, lockOwnVisit } from "./service.js";

export default async (app) => {
  app.register(pageRoutes);

  app.post(
    "/visits/:id/heads-up",
    {
      config: { allow: "sell" },
      schema: {
        summary: "Tell the desk that the buyer is coming, late, or needs another day",
        body: headsUpSchema,
        reply: visitDetail,
      },
    },
    acts(
      async (ctx, { params, body }) => {
        await giveHeadsUp(ctx, params.id, body);
        return getVisit(ctx, params.id);
      },
      async (ctx, { params }) => {
        await lockOwnVisit(ctx, params.id);
        return getVisit(ctx, params.id);
      },
    ),
  );
};
