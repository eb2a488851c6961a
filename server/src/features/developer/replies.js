import { count, named, shape, text } from "../../replies/shapes.js";

export const developer = named("Developer", { name: text.nullable(), logoUrl: text.nullable() });

export const brand = shape({
  name: text.nullable(),
  logo: shape({ uri: text.describe("A data: address"), width: count, height: count }).nullable(),
});
