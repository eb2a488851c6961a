/** A comparison by these fields in turn, as the server sorts text. `direction` is 1 or -1. */
export const orderBy = (fields, direction) => (a, b) => {
  const field = fields.find((name) => a[name] !== b[name]);
  return field ? (a[field] < b[field] ? -direction : direction) : 0;
};
