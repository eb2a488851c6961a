import Database from "better-sqlite3";
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from "kysely";
import { LRUCache } from "lru-cache";
import { withLiteralLimits } from "./literal-limits.js";
import { createWriter } from "./sqlite-writer.js";

export const IN_MEMORY = ":memory:";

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
  };
};

const connect = (path) => {
  const database = new Database(path);
  database.pragma("journal_mode = WAL");
  // Neither of these is remembered by the file.
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  database.pragma("temp_store = MEMORY");
  const statements = new LRUCache({ max: 1000 });
  const prepared = (sql) =>
    statements.get(sql) ?? statements.set(sql, prepare(database, sql)).get(sql);
  return {
    inTransaction: () => database.inTransaction,
    onlyReads: ({ sql }) => prepared(sql).onlyReads,
    run: (sql) => prepared(sql).execute([]),
    execute: ({ sql, parameters }) => prepared(sql).execute(parameters),
    close: () => database.close(),
  };
};

const beginSnapshot = (path) => {
  const connection = connect(path);
  connection.run("begin");
  return { execute: connection.execute, commit: connection.close, rollback: connection.close };
};

const createDriver = (path) => {
  const writing = connect(path);
  const writer = createWriter(writing);
  // Reads have a connection of their own, which sees only what is committed and never waits.
  const reading = path === IN_MEMORY ? null : connect(path);

  const executeAlone = async (query) => {
    if (reading?.onlyReads(query)) return reading.execute(query);
    const transaction = await writer.begin();
    try {
      const result = await transaction.execute(query);
      await transaction.commit();
      return result;
    } catch (error) {
      transaction.rollback();
      throw error;
    }
  };

  return {
    init: async () => undefined,
    acquireConnection: async () => ({
      transaction: null,
      async executeQuery(query) {
        return this.transaction ? this.transaction.execute(query) : executeAlone(query);
      },
    }),
    beginTransaction: async (connection, { accessMode }) => {
      connection.transaction =
        accessMode === "read only" ? beginSnapshot(path) : await writer.begin();
    },
    commitTransaction: async (connection) => connection.transaction.commit(),
    rollbackTransaction: async (connection) => connection.transaction?.rollback(),
    releaseConnection: async () => undefined,
    destroy: async () => {
      await writer.takeTurn();
      reading?.close();
      writing.close();
    },
  };
};

class Adapter extends SqliteAdapter {
  // Otherwise a failed migration would stay half applied.
  get supportsTransactionalDdl() {
    return true;
  }
}

class Compiler extends withLiteralLimits(SqliteQueryCompiler) {
  // Row locks are dropped: a transaction here already excludes all others.
  visitSelectModifier(node) {
    if (node.modifier !== "ForNoKeyUpdate") super.visitSelectModifier(node);
  }
}

export const sqliteDialect = (path) => ({
  createDriver: () => createDriver(path),
  createAdapter: () => new Adapter(),
  createQueryCompiler: () => new Compiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
