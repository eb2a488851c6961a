// What staff publish to every approved firm: the tables offers, collaterals and projectUpdates.
import { isOfferValid } from "#rules/publishing";
import { findInReach, lockInReach, oneOrNotFound, selectInReach } from "../../access/reach.js";
import { today } from "../../db/deadlines.js";
import { compilePage, readPage } from "../../db/paging.js";
import { insertRow } from "../../db/rows.js";
import { invalid } from "../../refusals.js";
import { record } from "../events/record.js";
import { unpublishUpload } from "../uploads/published.js";
import { attachUpload } from "../uploads/service.js";

const selectPublished = (ctx, table) =>
  selectInReach(ctx, table)
    .leftJoin("projects", "projects.id", `${table}.projectId`)
    .selectAll(table)
    .select("projects.name as projectName");

export const getPublished = (ctx, table, id) =>
  oneOrNotFound(selectPublished(ctx, table), table, id);

export const listOfProject = (ctx, table, { projectId, ...page }) => {
  let records = selectPublished(ctx, table);
  if (projectId) records = records.where(`${table}.projectId`, "=", projectId);
  return readPage(records, page, { keys: [`${table}.id`] });
};

/** The offers that still hold. An offer with no project holds for every project. */
const selectOffers = (ctx, projectId) => {
  const offers = selectPublished(ctx, "offers").where("validUntil", ">=", today(ctx.now));
  if (!projectId) return offers;
  return offers.where((eb) => eb("projectId", "=", projectId).or("projectId", "is", null));
};
const readOffers = compilePage(selectOffers, { keys: ["offers.id"] });

export const listOffers = (ctx, { projectId, ...page }) => readOffers(ctx, page, projectId);

export const latestOffer = async (ctx) => (await listOffers(ctx, { limit: 1 })).items[0] ?? null;

const publish = async (ctx, table, input) => {
  if (input.projectId) await findInReach(ctx, "projects", input.projectId);
  const { id } = await insertRow(ctx.db, table, { ...input, publishedAt: ctx.now });
  return getPublished(ctx, table, id);
};

export const publishOffer = async (ctx, input) => {
  if (!isOfferValid(input, ctx.now)) {
    throw invalid({ validUntil: "This date has passed. Enter today or a later date." });
  }
  const offer = await publish(ctx, "offers", input);
  await record(ctx, "offer.published", offer);
  return offer;
};

export const publishCollateral = async (ctx, input) => {
  if (input.kind !== "video") {
    await attachUpload(ctx, input.url, { field: "url", audience: "partners", kinds: [input.kind] });
  }
  const collateral = await publish(ctx, "collaterals", input);
  await record(ctx, "collateral.published", collateral);
  return collateral;
};

export const publishUpdate = async (ctx, input) => {
  const update = await publish(ctx, "projectUpdates", input);
  await record(ctx, "project_update.published", update);
  return update;
};

/** Removes something published by mistake, and gives it for the last time. */
export const takeDown = async (ctx, table, id) => {
  await lockInReach(ctx, table, id);
  const published = await getPublished(ctx, table, id);
  await ctx.db.deleteFrom(table).where("id", "=", id).execute();
  return published;
};

export const takeDownCollateral = async (ctx, id) => {
  const collateral = await takeDown(ctx, "collaterals", id);
  if (collateral.kind !== "video") await unpublishUpload(ctx, collateral.url);
  return collateral;
};
