import { sql } from "kysely";

const ROWS_AT_ONCE = 500;

/** A SQLite database's tables with their keys, parents first. The search index fills itself. */
export const tablesOf = async (sqlite) => {
  const { rows } = await sql`
    select t.name as name, json_group_array(c.name order by c.pk) as key
    from sqlite_master t, pragma_table_list(t.name) kind, pragma_table_info(t.name) c
    where kind.type = 'table' and c.pk > 0 and t.name not like 'kysely%'
    group by t.name order by min(t.rowid)`.execute(sqlite);
  return rows.map(({ name, key }) => ({ name, key: JSON.parse(key) }));
};

/** Every row of a table, a few hundred at a time. */
export async function* batchesOf(db, { name, key }) {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const ordered = db.selectFrom(name).selectAll().orderBy(columns).limit(ROWS_AT_ONCE);
  let rows = await ordered.execute();
  while (rows.length > 0) {
    yield rows;
    const last = sql.join(key.map((column) => rows.at(-1)[column]));
    rows = await ordered.where(sql`(${columns})`, ">", sql`(${last})`).execute();
  }
}

export const copyRows = async (tables, from, to) => {
  for (const table of tables) {
    for await (const rows of batchesOf(from, table)) {
      await to.insertInto(table.name).values(rows).execute();
    }
  }
};

/** Runs `read` on the database as it is at one moment, without holding up its writers. */
export const inSnapshot = (db, read) =>
  db.transaction().setIsolationLevel("repeatable read").setAccessMode("read only").execute(read);
