import { unitListQuery, unitSchema } from "#rules/units";
import { AT_WORK, STAFF } from "../../access/audiences.js";
import { acts, creates, reads } from "../../handlers.js";
import { createUnit, editUnit, getUnit, listUnits } from "./service.js";

export default async (app) => {
  app.post(
    "/projects/:id/units",
    { config: { allow: STAFF }, schema: { summary: "Add a unit", body: unitSchema } },
    creates((ctx, { params, body }) => createUnit(ctx, params.id, body)),
  );

  app.get(
    "/units",
    {
      config: { allow: AT_WORK },
      schema: { summary: "Units, by tower and floor", querystring: unitListQuery },
    },
    reads((ctx, { query }) => listUnits(ctx, query)),
  );

  app.get(
    "/units/:id",
    { config: { allow: AT_WORK }, schema: { summary: "One unit" } },
    reads((ctx, { params }) => getUnit(ctx, params.id)),
  );

  app.patch(
    "/units/:id",
    { config: { allow: STAFF }, schema: { summary: "Edit a unit", body: unitSchema.partial() } },
    acts((ctx, { params, body }) => editUnit(ctx, params.id, body)),
  );
};
