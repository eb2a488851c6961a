// A record is any object with an `id`. The server gives a field one meaning wherever its record
// appears, so the copies in different replies can be kept alike.

// Some replies mask these and some do not, so they stay in the reply that brought them.
const BANK_FIELDS = ["bankAccount", "bankCode"];

const isNested = (value) => typeof value === "object" && value !== null;

// A refusal in a bulk action's reply has its visit's id, beside a `code` that is not the visit's.
const isRecord = (value) =>
  typeof value.id === "string" && !("code" in value && "message" in value);

const holdsBankDetails = ([field, value]) =>
  BANK_FIELDS.includes(field) || (isNested(value) && Object.entries(value).some(holdsBankDetails));

const shareable = (record) =>
  Object.fromEntries(Object.entries(record).filter((entry) => !holdsBankDetails(entry)));

const collect = (value, records) => {
  if (!isNested(value)) return records;
  if (isRecord(value)) {
    records.set(value.id, { ...records.get(value.id), ...shareable(value) });
  }
  for (const inner of Object.values(value)) collect(inner, records);
  return records;
};

const indexes = new WeakMap();

/** The records in a reply, at any depth, by id. */
export const recordsIn = (reply) => {
  if (!isNested(reply)) return new Map();
  if (!indexes.has(reply)) indexes.set(reply, collect(reply, new Map()));
  return indexes.get(reply);
};

/**
 * The replies that a query's data is made of. A long list is looked at page by page, so that a
 * record costs the same to share however many rows are saved.
 */
export const repliesIn = (data) => (data?.pageParams ? data.pages : [data]);

const isSameRecord = (a, b) => a?.id !== undefined && a.id === b?.id;

/** `reply` with the values of these newer `records`. A copy gains no field that it lacked. */
export const withRecords = (reply, records) => {
  if (!isNested(reply)) return reply;
  if (Array.isArray(reply)) return reply.map((inner) => withRecords(inner, records));
  const found = records.get(reply.id);
  const newer = found && !(found.version < reply.version) ? found : {};
  return Object.fromEntries(
    Object.entries(reply).map(([field, value]) => [
      field,
      field in newer && !isSameRecord(value, newer[field])
        ? newer[field]
        : withRecords(value, records),
    ]),
  );
};
