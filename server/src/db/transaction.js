// PostgreSQL's codes for a lock that was not given in time, and for a deadlock.
const WORTH_RETRYING = ["55P03", "40P01"];

/** Milliseconds that a request waits for a lock. PostgreSQL's other deadlines follow from it. */
export const WAIT_LIMIT = 5000;

/**
 * Runs `work` with a context whose `db` is one transaction. On PostgreSQL one that meets a lock
 * soon lets go of its own locks and its connection, which others may need, and starts again.
 */
export const inTransaction = async (ctx, work) => {
  let deadline;
  for (;;) {
    try {
      return await ctx.db.transaction().execute((db) => work({ ...ctx, db }));
    } catch (error) {
      deadline ??= performance.now() + WAIT_LIMIT;
      if (!WORTH_RETRYING.includes(error.code) || performance.now() > deadline) throw error;
    }
  }
};
