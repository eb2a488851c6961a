import { noticeSettingsSchema } from "#rules/notices";
import { acts, reads } from "../../handlers.js";
import { seenSelf } from "../saves/seen.js";
import { account } from "./replies.js";
import { changeNoticeSettings, getAccount } from "./service.js";

export default async (app) => {
  app.get(
    "/me",
    {
      config: { allow: "useAccount" },
      schema: { summary: "The caller and their firm", reply: account },
    },
    reads(getAccount),
  );

  app.patch(
    "/me",
    {
      config: { allow: "useAccount" },
      schema: {
        summary: "Choose which notices alert the caller",
        body: noticeSettingsSchema.partial(),
        reply: account,
      },
    },
    acts((ctx, { body }) => changeNoticeSettings(ctx, body), seenSelf),
  );
};
