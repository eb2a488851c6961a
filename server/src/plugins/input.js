import fp from "fastify-plugin";
import { validatorCompiler } from "fastify-type-provider-zod";
import * as z from "zod";
import { wasSchema } from "#rules/changes";
import { reference } from "#rules/fields";

// A schema drops what it does not name, so it names every part of the path.
const paramsOf = (url) =>
  z.object(
    Object.fromEntries(
      [...url.matchAll(/:(\w+)/g)].map(([, name]) => [name, reference("a record")]),
    ),
  );
const noFields = z.object({});

/** Checks input with zod, and lets an action that takes no fields be sent with no body. */
export default fp(async (app) => {
  app.setValidatorCompiler(validatorCompiler);

  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeContentTypeParser(["application/json", "text/plain"]);
  app.addContentTypeParser("application/json", { parseAs: "string" }, (request, body, done) =>
    body === "" ? done(null, {}) : parseJson(request, body, done),
  );

  app.addHook("onRoute", (route) => {
    route.schema = { ...route.schema };
    if (route.url.includes(":id")) route.schema.params ??= paramsOf(route.url);
    if (route.handler.successStatus) route.schema.body ??= noFields;
    if (route.handler.takesWas) {
      route.schema.body = route.schema.body.safeExtend({ was: wasSchema });
    } else if (route.method === "PATCH") {
      throw new Error(`PATCH ${route.url} does not say what \`was\` is compared with.`);
    }
  });

  app.addHook("preValidation", (request, _reply, done) => {
    if (request.body === undefined && request.method !== "GET") request.body = {};
    done();
  });
});
