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
export const createWriter = (connection) => {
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
    if (connection.inTransaction()) connection.run("rollback");
  };

  const commitBatch = async (due) => {
    const endTurn = await takeTurn();
    try {
      if (batch !== due) return;
      connection.run("commit");
      closeBatch();
    } catch (error) {
      closeBatch(error);
    } finally {
      endTurn();
    }
  };

  const begin = async () => {
    const endTurn = await takeTurn();
    try {
      if (!batch) {
        // A plain BEGIN fails under contention instead of waiting.
        connection.run("begin immediate");
        batch = signal();
        setImmediate(commitBatch, batch);
      }
      connection.run("savepoint work");
    } catch (error) {
      endTurn();
      throw error;
    }

    const joined = batch;
    let isOpen = true;
    const finish = (...statements) => {
      if (!isOpen) return;
      isOpen = false;
      try {
        if (batch === joined) statements.forEach((statement) => connection.run(statement));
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
          if (!connection.inTransaction()) closeBatch(error);
          throw error;
        }
      },
      commit: async () => {
        finish("release work");
        const error = await joined.promise;
        if (error) throw error;
      },
      rollback: () => finish("rollback to work", "release work"),
    };
  };

  return { begin, takeTurn };
};
