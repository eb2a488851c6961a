import { visitReportQuery } from "#rules/reports";
import { reads } from "../../handlers.js";
import { visitReport } from "./replies.js";
import { reportVisits } from "./service.js";

export default async (app) => {
  app.get(
    "/reports/visits",
    {
      config: { allow: "seeReports" },
      schema: {
        summary: "Visits and bookings over any dates, by firm, project or day",
        querystring: visitReportQuery,
        reply: visitReport,
      },
    },
    reads((ctx, { query }) => reportVisits(ctx, query)),
  );
};
