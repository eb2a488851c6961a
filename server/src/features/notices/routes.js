import { noticeListQuery } from "#rules/notices";
import { acts, reads } from "../../handlers.js";
import { notice, noticePage, unread } from "./replies.js";
import { getNotice, listNotices, markAllNoticesRead, markNoticeRead } from "./service.js";

const config = { allow: "useAccount" };

export default async (app) => {
  app.get(
    "/notices",
    {
      config,
      schema: { summary: "Notices, newest first", querystring: noticeListQuery, reply: noticePage },
    },
    reads((ctx, { query }) => listNotices(ctx, query)),
  );

  app.get(
    "/notices/:id",
    { config, schema: { summary: "One notice", reply: notice } },
    reads((ctx, { params }) => getNotice(ctx, params.id)),
  );

  app.post(
    "/notices/:id/read",
    { config, schema: { summary: "Mark a notice read", reply: notice } },
    acts((ctx, { params }) => markNoticeRead(ctx, params.id)),
  );

  app.post(
    "/notices/read-all",
    { config, schema: { summary: "Mark every notice read", reply: unread } },
    acts(markAllNoticesRead),
  );
};
