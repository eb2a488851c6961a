import { developerSchema } from "#rules/developer";
import { acts, reads } from "../../handlers.js";
import { developer } from "./replies.js";
import { editDeveloper, getDeveloper, lockDeveloper } from "./service.js";

const config = { allow: "administer" };

export default async (app) => {
  app.get(
    "/developer",
    { config, schema: { summary: "The developer's name and logo", reply: developer } },
    reads(getDeveloper),
  );

  app.patch(
    "/developer",
    {
      config,
      schema: {
        summary: "Set the name and logo, which anyone can then see",
        body: developerSchema.partial(),
        reply: developer,
      },
    },
    acts((ctx, { body }) => editDeveloper(ctx, body), lockDeveloper),
  );
};
