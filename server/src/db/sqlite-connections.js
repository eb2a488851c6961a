import Database from "better-sqlite3";
import { LRUCache } from "lru-cache";

export const IN_MEMORY = ":memory:";
// The log grows for as long as a snapshot is open, and is then cut back to this.
const LOG_BYTES_KEPT = 16 * 1024 * 1024;
const CHANGES_SCHEMA = /^\s*(alter|drop)\b/i;

// Rows are read as arrays and shaped here, which takes half the time of the library's own objects.
const prepare = (database, sql) => {
  const statement = database.prepare(sql);
  if (!statement.reader) {
    const execute = (parameters) => ({
      rows: [],
      numAffectedRows: BigInt(statement.run(parameters).changes),
    });
    return { onlyReads: false, execute };
  }

  let names = [];
  let blank;
  const toRow = (values) => {
    // Also true when another process has added a column.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    for (let column = 0; column < names.length; column += 1) row[names[column]] = values[column];
    return row;
  };
  statement.raw();
  return {
    onlyReads: statement.readonly,
    execute: (parameters) => ({ rows: statement.all(parameters).map(toRow) }),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
};

const connect = (source) => {
  const database = new Database(source);
  database.pragma("journal_mode = WAL");
  // None of these is remembered by the file.
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  database.pragma("temp_store = MEMORY");
  database.pragma(`journal_size_limit = ${LOG_BYTES_KEPT}`);
  const statements = new LRUCache({ max: 1000 });
  const prepared = (sql) => {
    const known = statements.get(sql);
    if (known) return known;
    // Those already prepared would go on using the old names of columns.
    if (CHANGES_SCHEMA.test(sql)) statements.clear();
    return statements.set(sql, prepare(database, sql)).get(sql);
  };
  return {
    database,
    onlyReads: ({ sql }) => prepared(sql).onlyReads,
    execute: ({ sql, parameters = [] }) => prepared(sql).execute(parameters),
    iterate: ({ sql, parameters }) => prepared(sql).iterate(parameters),
  };
};

// SQLite's own waiting stops the whole process.
const neverWaiting = (connection) => {
  connection.database.pragma("busy_timeout = 0");
  return connection;
};

const onFile = (path) => ({
  writing: neverWaiting(connect(path)),
  reading: connect(path),
  connectAnother: () => connect(path),
});

// Two connections cannot share memory, so the reader is a twin that repeats each transaction
// once it has ended.
const inMemory = () => {
  const [first, twin] = [connect(IN_MEMORY), connect(IN_MEMORY)];
  let unrepeated = [];
  const execute = (query) => {
    if (first.onlyReads(query)) return first.execute(query);
    if (!first.database.inTransaction) unrepeated = [];
    const result = first.execute(query);
    unrepeated.push(query);
    if (!first.database.inTransaction) unrepeated.forEach(twin.execute);
    return result;
  };
  return {
    writing: { ...first, execute },
    reading: twin,
    connectAnother: () => connect(twin.database.serialize()),
  };
};

/** One connection for `writing`, and one for `reading` that sees only what is committed. */
export const openConnections = (path) => (path === IN_MEMORY ? inMemory() : onFile(path));
