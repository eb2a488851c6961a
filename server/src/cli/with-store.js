import { systemClock } from "../clock.js";
import { inTransaction } from "../db/transaction.js";
import { openStore } from "../store.js";

export const transact = (db, work) => inTransaction({ db, now: systemClock.now() }, work);

/** Opens the store for one transaction. */
export const withStore = async (settings, work) => {
  const { db, warnings } = await openStore(settings);
  warnings.forEach((warning) => console.error(warning));
  try {
    return await transact(db, work);
  } finally {
    await db.destroy();
  }
};
