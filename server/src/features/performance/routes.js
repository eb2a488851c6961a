import { performanceQuery } from "#rules/performance";
import { reads } from "../../handlers.js";
import { performance } from "./replies.js";
import { getPerformance } from "./service.js";

export default async (app) => {
  app.get(
    "/performance",
    {
      config: { allow: "sell" },
      schema: {
        summary: "The figures of the month or the year to date, for the firm and each member",
        querystring: performanceQuery,
        reply: performance,
      },
    },
    reads((ctx, { query }) => getPerformance(ctx, query)),
  );
};
