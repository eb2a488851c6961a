import { PUBLIC } from "../../access/audiences.js";
import { reads } from "../../handlers.js";
import { readBrand } from "../developer/service.js";
import { appConfig, health } from "./replies.js";

export default async (app, { publicConfig }) => {
  app.get(
    "/health",
    {
      config: { allow: PUBLIC },
      schema: {
        summary: "Whether the server can reach its data, and what is amiss",
        reply: health,
      },
    },
    reads(async (ctx) => ({ status: "ready", problems: await app.listProblems(ctx) })),
  );

  app.get(
    "/config",
    {
      config: { allow: PUBLIC },
      schema: { summary: "The settings that the app follows", reply: appConfig },
    },
    reads(async ({ db, settings }) => ({
      developer: await readBrand(db),
      reraNumberRule: settings.reraNumberRule,
      sentryDsn: settings.sentryDsn,
      publicUrl: settings.publicUrl,
      ...publicConfig,
    })),
  );
};
