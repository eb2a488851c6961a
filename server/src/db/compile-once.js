// Building and compiling a query costs about as much as running a small one.
import { LRUCache } from "lru-cache";

/** A statement with more values is a list of rows or ids, whose length varies too much to keep. */
export const MAX_REUSED_VALUES = 64;
const MAX_SHAPES = 200;

class Placeholder {
  constructor(read) {
    this.read = read;
  }

  [Symbol.toPrimitive]() {
    throw new Error("This value is not known until the query runs. Use `derived`, or `fixed`.");
  }
}

/** Lets a function of one value, such as `now`, be given a placeholder for it. */
export const derived = (compute) => {
  let last;
  const remembered = (value) =>
    (last?.value === value ? last : (last = { value, result: compute(value) })).result;
  return (value) =>
    value instanceof Placeholder
      ? new Placeholder((bound) => remembered(value.read(bound)))
      : compute(value);
};

const isFlag = (value) => !value || value === true;
const isNested = (value) => Array.isArray(value) || value.constructor === Object;
const isScalar = (value) => typeof value === "string" || typeof value === "number";

/** Moves what can be bound into `bound`, and describes all the rest. */
const shapeOf = (value, bound) => {
  if (isFlag(value)) return String(value);
  if (!isNested(value)) return `$${bound.push(value)}`;
  let shape = "(";
  for (const name of Object.keys(value)) {
    if (bound.length > MAX_REUSED_VALUES) break;
    shape += `${name}:${shapeOf(value[name], bound)},`;
  }
  return `${shape})`;
};

/** Takes the values in the same order as `shapeOf`. */
const withPlaceholders = (values) => {
  let count = 0;
  const replace = (value) => {
    if (isFlag(value)) return value;
    if (Array.isArray(value)) return value.map(replace);
    if (isNested(value)) {
      return Object.fromEntries(Object.entries(value).map(([name, one]) => [name, replace(one)]));
    }
    const at = count++;
    return new Placeholder((bound) => bound[at]);
  };
  return replace(values);
};

/**
 * Gives `(ctx, values, fixed) => rows` for the query that `build` makes of the same three, which is
 * compiled once for each shape of them.
 *
 * `build` gets placeholders for `now`, the caller's ids, and the text and numbers in `values`. It
 * may bind them, count them and ask if they were given, but not compare them. What it must read
 * goes in `fixed`, which is JSON. Of the caller it gets only what decides their reach.
 */
export const compileOnce = (build) => {
  const compiledFor = new LRUCache({ max: MAX_SHAPES });
  return async ({ db, now, caller }, values, fixed) => {
    const { role, standing, duties, id, partnerId, projectIds, confinedTo } = caller ?? {};
    const compile = ([now, [id, partnerId, projectIds, confinedTo], values]) => {
      const reach = { role, standing, duties, id, partnerId, projectIds, confinedTo };
      return build({ db, now, caller: reach }, values, fixed).compile(db);
    };

    const given = [now, [id, partnerId, projectIds, confinedTo], values];
    const bound = [];
    const shape = shapeOf(given, bound);
    if (bound.length > MAX_REUSED_VALUES || !bound.every(isScalar)) {
      return (await db.executeQuery(compile(given))).rows;
    }

    const dialect = db.getExecutor().adapter.constructor.name;
    const key = JSON.stringify([dialect, role, standing, duties, fixed]) + shape;
    const {
      query,
      queryId,
      sql,
      parameters: places,
    } = compiledFor.get(key) ?? compiledFor.set(key, compile(withPlaceholders(given))).get(key);
    const parameters = places.map((one) => (one instanceof Placeholder ? one.read(bound) : one));
    return (await db.executeQuery({ query, queryId, sql, parameters })).rows;
  };
};
