// What replies are declared with. A route names its reply as `schema.reply`; /openapi.json publishes
// it and the tests check every real reply against it. A running server neither checks nor trims.
import * as z from "zod";

export const text = z.string();
export const id = z.string();
export const flag = z.boolean();
export const number = z.number();
export const count = z.int();
export const rupees = z.number().describe("Rupees");
export const percent = z.number().describe("Percent");
export const instant = z.iso.datetime();
export const date = z.iso.date();

export const shape = z.strictObject;
export const listOf = z.array;

/** One of a list, or of an object's keys. */
export const oneOf = (values) => z.enum(Array.isArray(values) ? values : Object.keys(values));

/** A shape that is published once, under its name. */
export const named = (name, fields) => shape(fields).meta({ id: name });

/** Fields that only some callers get. A field that can be empty is null instead, never absent. */
export const onlyFor = (callers, fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [
      name,
      field.optional().describe(`Only for ${callers}`),
    ]),
  );

/** Some of a record's fields, with the meanings that they have there. */
export const partOf = (record, names, more) =>
  shape({ ...Object.fromEntries(names.map((name) => [name, record.shape[name]])), ...more });

export const pageOf = (item, more) =>
  shape({ items: listOf(item), nextCursor: text.nullable(), ...more });

/** A reply that is not JSON. */
export const fileOf = (...mimeTypes) => ({
  description: "The file",
  content: Object.fromEntries(mimeTypes.map((type) => [type, { schema: z.file() }])),
});
