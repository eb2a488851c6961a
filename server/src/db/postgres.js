import { PostgresDialect, PostgresQueryCompiler } from "kysely";
import pg from "pg";
import { withLiteralLimits } from "./literal-limits.js";

const MOST_PREPARED = 1000;
// Longer lists of values vary in length, and would use up the names.
const MOST_VALUES_PREPARED = 64;
const statementNames = new Map();

const nameOf = (text) => {
  if (!statementNames.has(text) && statementNames.size < MOST_PREPARED) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
};

// A named statement is parsed and planned once for each connection.
class PreparingClient extends pg.Client {
  query(text, values, ...rest) {
    if (!values?.length || values.length > MOST_VALUES_PREPARED)
      return super.query(text, values, ...rest);
    return super.query({ name: nameOf(text), text, values });
  }
}

const Compiler = withLiteralLimits(PostgresQueryCompiler);

class Dialect extends PostgresDialect {
  createQueryCompiler() {
    return new Compiler();
  }
}

export const postgresDialect = (connectionString, onLostConnection) => {
  // Counts and sums of paise are far below 2^53, and SQLite gives them as numbers.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    Client: PreparingClient,
    connectionTimeoutMillis: 10_000,
  });
  // Unheard, either event would end the process when PostgreSQL restarts.
  pool.on("error", onLostConnection);
  pool.on("acquire", (client) => client.on("error", onLostConnection));
  pool.on("release", (_error, client) => client.off("error", onLostConnection));
  return new Dialect({ pool });
};
