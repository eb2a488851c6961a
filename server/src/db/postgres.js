import { PostgresDialect, PostgresQueryCompiler } from "kysely";
import pg from "pg";
import { withLiteralLimits } from "./literal-limits.js";
import { connectionOn } from "./postgres-connection.js";

const Compiler = withLiteralLimits(PostgresQueryCompiler);

const beginFor = ({ isolationLevel, accessMode }, waitLimit) => {
  if (isolationLevel || accessMode) {
    return `begin isolation level ${isolationLevel ?? "read committed"} ${accessMode ?? ""}`;
  }
  // One try at a lock. `inTransaction` makes more.
  return waitLimit ? "begin; set local lock_timeout = 250" : "begin";
};

const createDriver = (pool, waitLimit) => ({
  init: async () => undefined,
  acquireConnection: async () => connectionOn(await pool.connect()),
  beginTransaction: async (connection, settings) => connection.begin(beginFor(settings, waitLimit)),
  commitTransaction: (connection) => connection.commit(),
  rollbackTransaction: (connection) => connection.rollback(),
  releaseConnection: async (connection) => connection.release(),
  destroy: () => pool.end(),
});

// Starting workers, or compiling a plan, takes longer than any of a request's queries.
const FOR_SHORT_QUERIES = "set max_parallel_workers_per_gather = 0; set jit = off";

// PostgreSQL frees the locks of a server that has gone silent, so that the others can go on. These
// are set once connected, since a pooler may refuse them as parameters of the connection.
// Only tcp_user_timeout ends a session that was cut off while it sent a long answer.
const setDeadlines = (waitLimit) => async (client) => {
  const { stream } = client.connection;
  // pg's own query_timeout would hand the dead connection to the next request.
  stream.setTimeout(waitLimit * 2.4, () =>
    stream.destroy(Object.assign(new Error("PostgreSQL has gone silent."), { code: "ETIMEDOUT" })),
  );
  await client.query(`
    set lock_timeout = ${waitLimit};
    set statement_timeout = ${waitLimit * 2};
    set idle_in_transaction_session_timeout = ${waitLimit * 2};
    set tcp_user_timeout = ${waitLimit * 2};
    set tcp_keepalives_idle = 10;
    set tcp_keepalives_interval = 3;
    set tcp_keepalives_count = 3;
    ${FOR_SHORT_QUERIES}`);
};

/** `waitLimit` is the milliseconds that a lock is waited for. With none, no query has a deadline. */
export const postgresDialect = (connectionString, waitLimit) => {
  // Counts and sums of paise are far below 2^53, and SQLite gives them as numbers.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    pipeline: true,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A connection that lay idle while the network failed is dropped before it is needed again.
    ...(waitLimit && { onConnect: setDeadlines(waitLimit), idleTimeoutMillis: waitLimit * 2 }),
  });
  // Unheard, these would end the process. Whoever uses a lost connection gets the error too.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => client.on("error", () => undefined));
  return Object.assign(new PostgresDialect({ pool }), {
    createDriver: () => createDriver(pool, waitLimit),
    createQueryCompiler: () => new Compiler(),
  });
};
