import { walkInLookupSchema } from "#rules/visits/schemas";
import { reads } from "../../handlers.js";
import { readBuyerRecord } from "./page.js";
import { buyerRecord } from "./replies.js";

export default async (app) => {
  app.get(
    "/claims",
    {
      config: { allow: "seeBuyerRecords" },
      schema: {
        summary: "A buyer's record at a project, and who came first",
        querystring: walkInLookupSchema,
        reply: buyerRecord,
      },
    },
    reads((ctx, { query }) => readBuyerRecord(ctx, query)),
  );
};
