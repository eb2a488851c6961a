/**
 * Parts a file's rows into the `records` to add and the rows `skipped`. Two records with one
 * `keyOf` are the `same` thing, and `causeOf(record)` says why one cannot be added, if anything does.
 */
export const siftRows = (rows, { keyOf, same, causeOf }) => {
  const [records, skipped, firstRowOf] = [[], [], new Map()];
  const objectionTo = (record) => {
    const first = firstRowOf.get(keyOf(record));
    return causeOf(record) ?? (first && `This is the same ${same} as row ${first}.`);
  };
  for (const { row, record, causes } of rows) {
    const cause = record && objectionTo(record);
    if (causes || cause) {
      skipped.push({ row, causes: causes ?? [cause] });
    } else {
      firstRowOf.set(keyOf(record), row);
      records.push(record);
    }
  }
  return { records, skipped };
};

export const phonesIn = (rows) => rows.flatMap(({ record }) => record?.phone ?? []);

export const outcomeOf = ({ records, skipped }, { dryRun, preview }) => ({
  imported: records.length,
  skipped,
  ...(dryRun && { preview }),
});
