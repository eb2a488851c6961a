// Files that every partner may open. One file can be shown in several places.
import { uploadIdOf } from "#rules/files";
import { lockRow } from "../../db/rows.js";
import { attachUpload, detachUpload } from "./service.js";

const SHOWN_IN = { collaterals: "url", projects: "coverUrl", developer: "logoUrl" };

/** Lets a file go once nothing shows it. Call it after the row that did has changed. */
export const unpublishUpload = async (ctx, url) => {
  const { db } = ctx;
  if ((await lockRow(db, "uploads", uploadIdOf(url))).audience !== "partners") return;
  for (const [table, column] of Object.entries(SHOWN_IN)) {
    if (await db.selectFrom(table).select("id").where(column, "=", url).executeTakeFirst()) return;
  }
  await detachUpload(ctx, url);
};

/** For a picture `field` of a row that has been changed from `before` to `after`. */
export const replacePicture = async (ctx, field, before, after) => {
  if (before[field] === after[field]) return;
  if (after[field]) {
    await attachUpload(ctx, after[field], { field, audience: "partners", kinds: ["image"] });
  }
  if (before[field]) await unpublishUpload(ctx, before[field]);
};
