// Kysely's own driver has one connection, prepares each statement afresh and syncs each commit.
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from "kysely";
import { storageFailureOf } from "./failures.js";
import { withLiteralLimits } from "./literal-limits.js";
import { openConnections } from "./sqlite-connections.js";
import { createWriter } from "./sqlite-writer.js";

export { IN_MEMORY } from "./sqlite-connections.js";

// The log could not be emptied while the snapshot was open. The first step does the slow part
// without holding up writers. If there is no room for it, a later commit does the same.
const emptyLog = (database) => {
  try {
    database.exec("pragma wal_checkpoint(passive); pragma busy_timeout = 0");
    database.exec("pragma wal_checkpoint(truncate)");
  } catch (error) {
    if (!storageFailureOf(error)) throw error;
  }
};

const beginSnapshot = ({ database, execute }) => {
  database.exec("pragma query_only = on; begin");
  const end = () => {
    try {
      emptyLog(database.exec("rollback; pragma query_only = off"));
    } finally {
      database.close();
    }
  };
  return { execute, commit: end, rollback: end };
};

const createDriver = (path, waitLimit) => {
  const { writing, reading, connectAnother } = openConnections(path);
  const writer = createWriter(writing, waitLimit);

  const executeAlone = async (query) => {
    if (reading.onlyReads(query)) return reading.execute(query);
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

  const endTransaction = (how) => async (connection) => {
    const { transaction } = connection;
    connection.transaction = null;
    await transaction?.[how]();
  };

  return {
    init: async () => undefined,
    acquireConnection: async () => ({
      transaction: null,
      async executeQuery(query) {
        return this.transaction ? this.transaction.execute(query) : executeAlone(query);
      },
      // A connection that is part way through its rows cannot write, or see what others commit.
      // So a stream has one of its own. In a transaction, it takes all of its rows at once.
      async *streamQuery(query) {
        if (this.transaction || !reading.onlyReads(query)) {
          yield await this.executeQuery(query);
          return;
        }
        const own = connectAnother();
        try {
          for (const row of own.iterate(query)) yield { rows: [row] };
        } finally {
          own.database.close();
        }
      },
    }),
    beginTransaction: async (connection, { accessMode }) => {
      connection.transaction =
        accessMode === "read only" ? beginSnapshot(connectAnother()) : await writer.begin();
    },
    commitTransaction: endTransaction("commit"),
    rollbackTransaction: endTransaction("rollback"),
    releaseConnection: async () => undefined,
    destroy: async () => {
      await writer.finish();
      reading.database.close();
      writing.database.close();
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

/** `waitLimit` is how many milliseconds a write waits for its turn. */
export const sqliteDialect = (path, waitLimit) => ({
  createDriver: () => createDriver(path, waitLimit),
  createAdapter: () => new Adapter(),
  createQueryCompiler: () => new Compiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
});
