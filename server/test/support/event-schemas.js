import * as z from "zod";
import { CATALOGUE } from "../../src/features/events/catalogue/index.js";

const describeType = (schema) => {
  if (schema.anyOf) return schema.anyOf.map(describeType).join(" | ");
  if (schema.enum) return schema.enum.map((value) => `"${value}"`).join(" | ");
  if (schema.properties) return `{${factsIn(schema).join(", ")}}`;
  return schema.items ? `[${describeType(schema.items)}]` : schema.type;
};

const factsIn = ({ properties }) =>
  Object.entries(properties).map(([name, schema]) => `${name}: ${describeType(schema)}`);

const sharedBy = (entries) =>
  entries[0].facts.filter((fact) => entries.every(({ facts }) => facts.includes(fact)));

const section = (heading, facts, given) => [
  heading,
  ...facts.filter((fact) => !given.includes(fact)).map((fact) => `  ${fact}`),
];

/** The catalogue's schemas, as docs/events.md gives them. */
export const describeEventSchemas = () => {
  const entries = Object.entries(CATALOGUE).map(([type, { summary, data }]) => ({
    type,
    summary,
    area: type.split(".")[0],
    facts: factsIn(z.toJSONSchema(data)),
  }));
  const everywhere = sharedBy(entries);
  const areas = [...new Set(entries.map(({ area }) => area))].map((area) => {
    const types = entries.filter((entry) => entry.area === area);
    const shared = types.length > 1 ? sharedBy(types) : everywhere;
    return [
      ...(types.length > 1 ? section(`every ${area}.*`, shared, everywhere) : []),
      ...types.flatMap(({ type, summary, facts }) => section(`${type}: ${summary}`, facts, shared)),
    ];
  });
  return [section("every event", everywhere, []), ...areas]
    .map((lines) => lines.join("\n"))
    .join("\n\n");
};
