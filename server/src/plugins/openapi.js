import swagger from "@fastify/swagger";
import fp from "fastify-plugin";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";
import * as z from "zod";
import { PERMISSIONS } from "#rules/permissions";
import { PUBLIC } from "../access/audiences.js";
import { refusal } from "../replies/refusal.js";
import { version } from "../version.js";

const repeatable = z.object({
  "Idempotency-Key": z.string().optional().describe("A repeat gets the first success again"),
});

const describeRoute = (input) => {
  const { config, handler } = input.route;
  const isPublic = config.allow === PUBLIC;
  const { reply, ...declared } = input.schema;
  const schema = {
    description: `Open to: ${isPublic ? "anyone" : PERMISSIONS[config.allow].join(", ")}.`,
    security: isPublic ? [] : [{ token: [] }],
    tags: [input.url.split("/")[1]],
    ...(handler.takesKey && { headers: repeatable }),
    ...declared,
    response: { [handler.successStatus ?? 200]: reply, "4xx": refusal },
  };
  return jsonSchemaTransform({ ...input, schema });
};

// The library also lists each named shape as an input, which no request uses.
const addNamedShapes = (input) => {
  const document = jsonSchemaTransformObject(input);
  const replies = Object.entries(document.components.schemas).filter(
    ([name]) => !name.endsWith("Input"),
  );
  document.components.schemas = Object.fromEntries(replies);
  return document;
};

export default fp(async (app) => {
  app.addHook("onRoute", ({ method, url, schema }) => {
    if (!schema.reply && !schema.hide)
      throw new Error(`${method} ${url} does not declare its reply.`);
  });
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Channel Partner", version },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
    },
    transform: describeRoute,
    transformObject: addNamedShapes,
  });
  app.get("/openapi.json", { config: { allow: PUBLIC }, schema: { hide: true } }, () =>
    app.swagger(),
  );
});
