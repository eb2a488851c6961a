import { sql } from "kysely";

/**
 * What a migration is written with. A column is `"type"` or `"type?"` (may be null), followed
 * by `primary` and by `-> table`, with `cascade` for a row that is deleted with that one.
 * Flags are 0 or 1 and times are ISO text on both databases.
 */
export const schemaTools = (db, isPostgres) => {
  const types = {
    // Byte order, so that both databases sort and page alike.
    text: isPostgres ? sql`text collate "C"` : "text",
    integer: "integer",
    flag: "integer",
    paise: "bigint",
    real: "double precision",
  };

  const column = (name, description) => {
    const [, type, nullable, primary, parent, cascade] = description.match(
      /^(\w+)(\?)?( primary)?(?: -> (\w+)( cascade)?)?$/,
    );
    const build = (start) => {
      let built = nullable ? start : start.notNull();
      if (primary) built = built.primaryKey();
      if (parent) built = built.references(`${parent}.id`);
      return cascade ? built.onDelete("cascade") : built;
    };
    return [name, types[type], build];
  };

  const createTable = (table, columns, { primaryKey } = {}) => {
    let builder = db.schema.createTable(table);
    for (const entry of Object.entries(columns)) builder = builder.addColumn(...column(...entry));
    if (primaryKey) builder = builder.addPrimaryKeyConstraint(`${table}_key`, primaryKey);
    return builder.execute();
  };

  const addColumn = (table, name, description) =>
    db.schema
      .alterTable(table)
      .addColumn(...column(name, description))
      .execute();

  /** A query uses an index with `where` only if it states that condition with `sql.lit`. */
  const createIndex = (table, columns, { unique = false, where, name } = {}) => {
    let builder = db.schema
      .createIndex(name ?? `${table}_${columns.join("_")}`)
      .on(table)
      .columns(columns);
    if (unique) builder = builder.unique();
    if (where) builder = builder.where(sql.raw(where));
    return builder.execute();
  };

  return { db, isPostgres, createTable, addColumn, createIndex };
};
