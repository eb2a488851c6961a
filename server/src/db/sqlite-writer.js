import { setTimeout as pause } from "node:timers/promises";

const RETRY_EVERY = 5;

const waitedTooLong = () =>
  Object.assign(new Error("The database is locked by another write."), { code: "SQLITE_BUSY" });

const signal = () => {
  const handle = {};
  handle.promise = new Promise((resolve) => (handle.resolve = resolve));
  return handle;
};

/**
 * Takes transactions in turn on SQLite's one writing connection. Those that arrive together
 * run as savepoints of one transaction, so they share one sync to disk, and none is
 * acknowledged before that sync.
 */
export const createWriter = (connection, waitLimit) => {
  const run = (sql) => connection.execute({ sql });
  let lastInLine = Promise.resolve();
  let batch = null;

  const takeTurn = async () => {
    const ahead = lastInLine;
    const turn = signal();
    lastInLine = turn.promise;
    await ahead;
    return turn.resolve;
  };

  const closeBatch = (error) => {
    batch.resolve(error);
    batch = null;
    if (connection.database.inTransaction) run("rollback");
  };

  const commit = () => {
    try {
      run("commit");
      closeBatch();
    } catch (error) {
      closeBatch(error);
    }
  };

  const commitBatch = async (due) => {
    const endTurn = await takeTurn();
    if (batch === due) commit();
    endTurn();
  };

  const takeTurnInTime = () =>
    new Promise((resolve, reject) => {
      const turn = takeTurn();
      const timer = setTimeout(() => {
        reject(waitedTooLong());
        turn.then((endTurn) => endTurn());
      }, waitLimit);
      turn.then((endTurn) => {
        clearTimeout(timer);
        resolve(endTurn);
      });
    });

  // Another process may hold the file.
  const lockFile = async (deadline) => {
    for (;;) {
      try {
        return run("begin immediate");
      } catch (error) {
        if (!error.code?.startsWith("SQLITE_BUSY") || performance.now() > deadline) throw error;
      }
      await pause(RETRY_EVERY);
    }
  };

  const begin = async () => {
    const deadline = performance.now() + waitLimit;
    const endTurn = await takeTurnInTime();
    try {
      if (!batch) {
        await lockFile(deadline);
        batch = signal();
        // Two turns of the event loop, so that the requests that arrive meanwhile join in.
        setImmediate(setImmediate, commitBatch, batch);
      }
      run("savepoint work");
    } catch (error) {
      endTurn();
      throw error;
    }

    const joined = batch;
    let isOpen = true;
    const end = (...statements) => {
      if (!isOpen) return;
      isOpen = false;
      try {
        if (batch === joined) statements.forEach((statement) => run(statement));
      } catch (error) {
        closeBatch(error);
      } finally {
        endTurn();
      }
    };

    return {
      execute: async (query) => {
        if (batch !== joined) throw await joined.promise;
        try {
          return connection.execute(query);
        } catch (error) {
          // A full disk makes SQLite roll back the whole batch.
          if (!connection.database.inTransaction) closeBatch(error);
          throw error;
        }
      },
      commit: async () => {
        end("release work");
        const error = await joined.promise;
        if (error) throw error;
      },
      rollback: () => end("rollback to work", "release work"),
    };
  };

  /** Waits for the transactions in line, commits them, and lets no more begin. */
  const finish = async () => {
    await takeTurn();
    if (batch) commit();
  };

  return { begin, finish };
};
