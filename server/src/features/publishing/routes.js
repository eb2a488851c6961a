import {
  collateralSchema,
  offerSchema,
  projectUpdateSchema,
  publishedListQuery,
} from "#rules/publishing";
import { acts, creates, reads } from "../../handlers.js";
import { pageOf } from "../../replies/shapes.js";
import { collateral, offer, projectUpdate } from "./replies.js";
import {
  getPublished,
  listOfProject,
  listOffers,
  publishCollateral,
  publishOffer,
  publishUpdate,
  takeDown,
  takeDownCollateral,
} from "./service.js";

const addRoutes = (app, resource) => {
  const {
    path,
    table,
    one,
    many,
    schema,
    record,
    publish,
    list = (ctx, query) => listOfProject(ctx, table, query),
    remove = (ctx, id) => takeDown(ctx, table, id),
  } = resource;

  app.post(
    path,
    {
      config: { allow: "publish" },
      schema: { summary: `Publish ${one}`, body: schema, reply: record },
    },
    creates((ctx, { body }) => publish(ctx, body)),
  );

  app.get(
    path,
    {
      config: { allow: "work" },
      schema: {
        summary: `${many}, newest first`,
        querystring: publishedListQuery,
        reply: pageOf(record),
      },
    },
    reads((ctx, { query }) => list(ctx, query)),
  );

  app.get(
    `${path}/:id`,
    { config: { allow: "work" }, schema: { summary: `Read ${one}`, reply: record } },
    reads((ctx, { params }) => getPublished(ctx, table, params.id)),
  );

  app.post(
    `${path}/:id/take-down`,
    { config: { allow: "publish" }, schema: { summary: `Take down ${one}`, reply: record } },
    acts((ctx, { params }) => remove(ctx, params.id)),
  );
};

export default async (app) => {
  addRoutes(app, {
    path: "/offers",
    table: "offers",
    one: "an offer",
    many: "Offers that still hold",
    schema: offerSchema,
    record: offer,
    publish: publishOffer,
    list: listOffers,
  });
  addRoutes(app, {
    path: "/collaterals",
    table: "collaterals",
    one: "a collateral",
    many: "Collaterals",
    schema: collateralSchema,
    record: collateral,
    publish: publishCollateral,
    remove: takeDownCollateral,
  });
  addRoutes(app, {
    path: "/project-updates",
    table: "projectUpdates",
    one: "a project update",
    many: "Project updates",
    schema: projectUpdateSchema,
    record: projectUpdate,
    publish: publishUpdate,
  });
};
