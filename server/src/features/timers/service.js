// A timer is a row that says when to tell people something, or to tidy up. It runs in the
// background, perhaps late, so no status may depend on it. A record has at most one of each kind.

/** Sets or moves timers on a record: `{kind: dueAt}`. */
export const setTimers = async ({ db }, targetId, dueAtByKind) => {
  const rows = Object.entries(dueAtByKind).map(([kind, dueAt]) => ({
    targetId,
    kind,
    dueAt,
    runAt: dueAt,
  }));
  if (rows.length === 0) return;
  await db
    .insertInto("timers")
    .values(rows)
    .onConflict((existing) =>
      existing.columns(["targetId", "kind"]).doUpdateSet((eb) => ({
        dueAt: eb.ref("excluded.dueAt"),
        runAt: eb.ref("excluded.runAt"),
        failures: null,
      })),
    )
    .execute();
};

/** Removes every timer on a record. */
export const clearTimers = async ({ db }, targetId) => {
  await db.deleteFrom("timers").where("targetId", "=", targetId).execute();
};
