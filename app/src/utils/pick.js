/** These fields of a record, with null for one that it lacks. */
export const pick = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));
