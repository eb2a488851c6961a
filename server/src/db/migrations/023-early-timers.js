// What a clock that was ahead did too early can be found, and undone.
export const up = async ({ addColumn, createIndex }) => {
  for (const [table, column] of [
    // When its last run was due. A reminder that sets the next one keeps this.
    ["timers", "ranFor"],
    // When the timer that wrote it was due.
    ["notices", "dueAt"],
  ]) {
    await addColumn(table, column, "text?");
    await createIndex(table, [column], { where: `"${column}" is not null` });
  }
};
