import {
  collateralSchema,
  offerSchema,
  projectUpdateSchema,
  publishedListQuery,
} from "#rules/publishing";
import { AT_WORK, STAFF } from "../../access/audiences.js";
import { acts, creates, reads } from "../../handlers.js";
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
    publish,
    list = (ctx, query) => listOfProject(ctx, table, query),
    remove = (ctx, id) => takeDown(ctx, table, id),
  } = resource;

  app.post(
    path,
    { config: { allow: STAFF }, schema: { summary: `Publish ${one}`, body: schema } },
    creates((ctx, { body }) => publish(ctx, body)),
  );

  app.get(
    path,
    {
      config: { allow: AT_WORK },
      schema: { summary: `${many}, newest first`, querystring: publishedListQuery },
    },
    reads((ctx, { query }) => list(ctx, query)),
  );

  app.get(
    `${path}/:id`,
    { config: { allow: AT_WORK }, schema: { summary: `Read ${one}` } },
    reads((ctx, { params }) => getPublished(ctx, table, params.id)),
  );

  app.post(
    `${path}/:id/take-down`,
    { config: { allow: STAFF }, schema: { summary: `Take down ${one}` } },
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
    publish: publishOffer,
    list: listOffers,
  });
  addRoutes(app, {
    path: "/collaterals",
    table: "collaterals",
    one: "a collateral",
    many: "Collaterals",
    schema: collateralSchema,
    publish: publishCollateral,
    remove: takeDownCollateral,
  });
  addRoutes(app, {
    path: "/project-updates",
    table: "projectUpdates",
    one: "a project update",
    many: "Project updates",
    schema: projectUpdateSchema,
    publish: publishUpdate,
  });
};
