import swagger from "@fastify/swagger";
import fp from "fastify-plugin";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import * as z from "zod";
import { PUBLIC } from "../access/audiences.js";
import { version } from "../version.js";

const refusal = z
  .looseObject({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .describe("A refusal, whose message is fit to show");

const repeatable = z.object({
  "Idempotency-Key": z.string().optional().describe("A repeat gets the first success again"),
});

const describeRoute = (input) => {
  const { config, handler } = input.route;
  const isPublic = config.allow === PUBLIC;
  const { consumes, response } = input.schema;
  const success = response ?? { [handler.successStatus ?? 200]: z.unknown().describe("Done") };
  const schema = {
    description: `Open to: ${isPublic ? "anyone" : config.allow.join(", ")}.`,
    security: isPublic ? [] : [{ token: [] }],
    tags: [input.url.split("/")[1]],
    ...(handler.successStatus && !consumes && { headers: repeatable }),
    ...input.schema,
    response: { ...success, "4xx": refusal },
  };
  return jsonSchemaTransform({ ...input, schema });
};

export default fp(async (app) => {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Channel Partner", version },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
    },
    transform: describeRoute,
  });
  app.get("/openapi.json", { config: { allow: PUBLIC }, schema: { hide: true } }, () =>
    app.swagger(),
  );
});
