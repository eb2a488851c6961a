// The company that runs this installation: one row, which is made when it is first edited.
import { lockRow, readRow, updateRow } from "../../db/rows.js";
import { replacePicture } from "../uploads/published.js";
import { findUpload, pathOfUpload } from "../uploads/service.js";
import { makeLogo } from "./logo.js";

const ID = "developer";

const present = ({ name = null, logoUrl = null } = {}) => ({ name, logoUrl });

export const getDeveloper = async ({ db }) => present(await readRow(db, "developer", ID));

/** What anyone may see: `{name, logo}`, or nothing while neither is set. */
export const readBrand = async (db) => {
  const { name = null, logo = null } = (await readRow(db, "developer", ID)) ?? {};
  return name || logo ? { name, logo: JSON.parse(logo) } : undefined;
};

export const lockDeveloper = async ({ db }) => {
  await db
    .insertInto("developer")
    .values({ id: ID })
    .onConflict((existing) => existing.doNothing())
    .execute();
  return present(await lockRow(db, "developer", ID));
};

const logoFrom = async (ctx, url) =>
  JSON.stringify(await makeLogo(await pathOfUpload(ctx, await findUpload(ctx, url))));

export const editDeveloper = async (ctx, changes) => {
  const before = await lockDeveloper(ctx);
  const after = { ...before, ...changes };
  await updateRow(ctx.db, "developer", ID, after);
  if (after.logoUrl !== before.logoUrl) {
    await replacePicture(ctx, "logoUrl", before, after);
    const logo = after.logoUrl && (await logoFrom(ctx, after.logoUrl));
    await updateRow(ctx.db, "developer", ID, { logo });
  }
  return after;
};
