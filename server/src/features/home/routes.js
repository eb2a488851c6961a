import { reads } from "../../handlers.js";
import { home } from "./replies.js";
import { getHome } from "./service.js";

export default async (app) => {
  app.get(
    "/home",
    {
      config: { allow: "work" },
      schema: {
        summary: "A partner's month, next visits and latest offer, or what waits for staff",
        reply: home,
      },
    },
    reads(getHome),
  );
};
