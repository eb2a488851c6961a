import { AbortedTransactionError, CompiledQuery, InsertQueryNode, SelectQueryNode } from "kysely";
import pg from "pg";
import { MAX_REUSED_VALUES } from "./compile-once.js";

const MAX_PREPARED = 1000;
const MAX_HELD = 8;
const COMMIT = CompiledQuery.raw("commit");
const ROLLBACK = CompiledQuery.raw("rollback");

const statementNames = new Map();

// A named statement is parsed and planned once for each connection.
const nameOf = ({ sql, parameters }) => {
  if (parameters.length === 0 || parameters.length > MAX_REUSED_VALUES) return undefined;
  if (!statementNames.has(sql) && statementNames.size < MAX_PREPARED) {
    statementNames.set(sql, `s${statementNames.size}`);
  }
  return statementNames.get(sql);
};

// Named afterwards, since pg copies a query's options slowly.
const send = (client, statement) =>
  new Promise((resolve, reject) => {
    const answer = (error, result) => (error ? reject(error) : resolve(result));
    const query = new pg.Query(statement.sql, statement.parameters, answer);
    query.name = nameOf(statement);
    client.query(query);
  });

/** In one write to the socket. Gives the last one's result, or the first failure. */
const sendTogether = async (client, statements) => {
  const { stream } = client.connection;
  stream.cork();
  const results = statements.map((statement) => send(client, statement));
  stream.uncork();
  try {
    return (await Promise.all(results)).at(-1);
  } catch (error) {
    // Its own stack leads only to the socket.
    Error.captureStackTrace(error);
    throw error;
  }
};

const needsNoAnswer = ({ query, parameters }) =>
  InsertQueryNode.is(query) && !query.returning && parameters.length <= MAX_REUSED_VALUES;

/**
 * A client in pipeline mode, as Kysely's connection. A round trip costs more than a small statement,
 * so a transaction holds back its BEGIN, and each insert that returns nothing, and sends them with
 * the next statement. If one fails, that statement fails with its error, and so does the whole
 * transaction, as it would have anyway.
 */
export const connectionOn = (client) => {
  let unsentBegin = null;
  // Null outside a transaction.
  let held = null;
  let isBroken = false;

  const sendWithHeld = async (statement) => {
    const statements = [...(held?.splice(0) ?? []), statement];
    const begin = unsentBegin;
    unsentBegin = null;
    // A write that was sent behind a BEGIN that then failed would be committed by itself.
    if (begin && statements.every(({ query }) => SelectQueryNode.is(query))) {
      statements.unshift(begin);
    } else if (begin) await sendTogether(client, [begin]);
    return sendTogether(client, statements);
  };

  return {
    executeQuery: async (statement) => {
      if (held && held.length < MAX_HELD && needsNoAnswer(statement)) {
        held.push(statement);
        return { rows: [] };
      }
      const { rows = [], rowCount } = await sendWithHeld(statement);
      return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
    },
    begin: (sql) => {
      unsentBegin = CompiledQuery.raw(sql);
      held = [];
    },
    commit: async () => {
      const { command } = await sendWithHeld(COMMIT);
      held = null;
      if (command === "ROLLBACK") throw new AbortedTransactionError();
    },
    rollback: async () => {
      const hasBegun = !unsentBegin;
      unsentBegin = held = null;
      try {
        if (hasBegun) await sendTogether(client, [ROLLBACK]);
      } catch (error) {
        isBroken = true;
        throw error;
      }
    },
    release: () => client.release(isBroken),
  };
};
