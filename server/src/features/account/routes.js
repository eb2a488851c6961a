import { noticeSettingsSchema } from "#rules/notices";
import { ADMITTED } from "../../access/audiences.js";
import { acts, reads } from "../../handlers.js";
import { changeNoticeSettings, getAccount } from "./service.js";

export default async (app) => {
  app.get(
    "/me",
    { config: { allow: ADMITTED }, schema: { summary: "The caller and their firm" } },
    reads(getAccount),
  );

  app.patch(
    "/me",
    {
      config: { allow: ADMITTED },
      schema: { summary: "Choose which notices alert the caller", body: noticeSettingsSchema },
    },
    acts((ctx, { body }) => changeNoticeSettings(ctx, body)),
  );
};
