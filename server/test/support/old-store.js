import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { openDatabase } from "../../src/db/open.js";
import { insertRow } from "../../src/db/rows.js";
import { createEmptyStore } from "./database.js";

/** Columns that are not given and may not be null get a filler. */
export const insertOld = async (db, table, values) => {
  const { columns } = (await db.introspection.getTables()).find(({ name }) => name === table);
  const needed = columns.filter(({ name, isNullable }) => !isNullable && name !== "id");
  const blank = Object.fromEntries(needed.map(({ name }) => [name, "0"]));
  return insertRow(db, table, { ...blank, ...values });
};

/** A database as 0.1.0 made it. `upgrade()` closes that, and gives it as today's version opens it. */
export const openOldStore = async (t) => {
  const { environment, remove } = await createEmptyStore();
  await mkdir(environment.DATA_DIR);
  const place = { url: environment.DATABASE_URL, path: join(environment.DATA_DIR, "old.sqlite") };
  const old = await openDatabase({ ...place, upTo: "012-suspensions" });
  const upgrade = async () => {
    await old.destroy();
    const db = await openDatabase(place);
    t.after(() => db.destroy().then(remove));
    return db;
  };
  return { old, upgrade };
};
