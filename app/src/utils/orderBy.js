const valueOf = (row, key) => (typeof key === "function" ? key(row) : row[key]);

/**
 * A comparison by these keys in turn, as the server sorts text. A key is a field, or a function of
 * the row. `direction` is 1 or -1.
 */
export const orderBy = (keys, direction) => (a, b) => {
  for (const key of keys) {
    const [first, second] = [valueOf(a, key), valueOf(b, key)];
    if (first !== second) return first < second ? -direction : direction;
  }
  return 0;
};
