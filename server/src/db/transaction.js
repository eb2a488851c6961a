const POSTGRES_DEADLOCK = "40P01";
const TRIES = 3;

/**
 * Runs `work` with a context whose `db` is one transaction. PostgreSQL ends one of two
 * transactions that wait on each other; that one is run again.
 */
export const inTransaction = async (ctx, work) => {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await ctx.db.transaction().execute((db) => work({ ...ctx, db }));
    } catch (error) {
      if (error.code !== POSTGRES_DEADLOCK || attempt === TRIES) throw error;
    }
  }
};
