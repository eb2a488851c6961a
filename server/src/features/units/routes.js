import { unitListQuery, unitSchema } from "#rules/units";
import { acts, creates, reads } from "../../handlers.js";
import { importRoute } from "../imports/route.js";
import { seenUnit } from "../saves/seen.js";
import { importUnits } from "./import.js";
import { getInventory } from "./inventory.js";
import { inventory, unit, unitImport, unitPage } from "./replies.js";
import { createUnit, editUnit, getUnit, listUnits, removeUnit } from "./service.js";

export default async (app) => {
  app.post(
    "/projects/:id/units",
    {
      config: { allow: "publish" },
      schema: { summary: "Add a unit", body: unitSchema, reply: unit },
    },
    creates((ctx, { params, body }) => createUnit(ctx, params.id, body)),
  );

  app.post(
    "/projects/:id/units/import",
    importRoute(
      "units",
      { allow: "publish", summary: "Add every unit of a file, or none", reply: unitImport },
      (ctx, file, { params }) => importUnits(ctx, file, params.id),
    ),
  );

  app.get(
    "/projects/:id/inventory",
    {
      config: { allow: "work" },
      schema: {
        summary: "All units by floor, each as [id, label, areaSqft, price, state]",
        reply: inventory,
      },
    },
    reads((ctx, { params }) => getInventory(ctx, params.id)),
  );

  app.get(
    "/units",
    {
      config: { allow: "work" },
      schema: { summary: "Units, by tower and floor", querystring: unitListQuery, reply: unitPage },
    },
    reads((ctx, { query }) => listUnits(ctx, query)),
  );

  app.get(
    "/units/:id",
    { config: { allow: "work" }, schema: { summary: "One unit", reply: unit } },
    reads((ctx, { params }) => getUnit(ctx, params.id)),
  );

  app.patch(
    "/units/:id",
    {
      config: { allow: "publish" },
      schema: { summary: "Edit a unit", body: unitSchema.partial(), reply: unit },
    },
    acts((ctx, { params, body }) => editUnit(ctx, params.id, body), seenUnit),
  );

  app.post(
    "/units/:id/remove",
    {
      config: { allow: "publish" },
      schema: { summary: "Remove a unit that was never blocked or booked", reply: unit },
    },
    acts((ctx, { params }) => removeUnit(ctx, params.id)),
  );
};
