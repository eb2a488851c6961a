// A timer is a row that says when to tell people something, or to tidy up. It runs in the
// background, perhaps late, so no status may depend on it. A record has at most one of each kind.
import { compileOnce } from "../../db/compile-once.js";

const saveTimers = compileOnce(({ db }, rows) =>
  db
    .insertInto("timers")
    .values(rows)
    .onConflict((existing) =>
      existing.columns(["targetId", "kind"]).doUpdateSet((eb) => ({
        dueAt: eb.ref("excluded.dueAt"),
        runAt: eb.ref("excluded.runAt"),
        failures: null,
      })),
    ),
);

/** Sets or moves timers: `[{targetId, kind, dueAt}]`. */
export const setAllTimers = async ({ db }, timers) => {
  const rows = timers.map((timer) => ({ runAt: timer.dueAt, ...timer }));
  if (rows.length > 0) await saveTimers({ db }, rows);
};

/** The same on one record: `{kind: dueAt}`. */
export const setTimers = (ctx, targetId, dueAtByKind) =>
  setAllTimers(
    ctx,
    Object.entries(dueAtByKind).map(([kind, dueAt]) => ({ targetId, kind, dueAt })),
  );

/** Removes every timer on these records. */
export const clearTimers = async ({ db }, ...targetIds) => {
  await db.deleteFrom("timers").where("targetId", "in", targetIds).execute();
};
