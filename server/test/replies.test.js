import assert from "node:assert/strict";
import { test } from "node:test";
import { PUBLIC } from "../src/access/audiences.js";
import { buildApp } from "../src/app.js";
import { acts } from "../src/handlers.js";
import { shape, text } from "../src/replies/shapes.js";
import { worldFor } from "./support/world.js";

const config = { allow: PUBLIC };
const schema = { reply: shape({ name: text }) };

const appWith = async (t, addRoute) => {
  const app = buildApp(await worldFor(t));
  app.register(async (scope) => addRoute(scope));
  await app.ready();
  return app;
};

test("a route that does not declare its reply stops start-up", (t) =>
  assert.rejects(
    appWith(t, (app) => app.get("/forgotten", { config }, () => ({}))),
    /GET \/forgotten does not declare its reply/,
  ));

test("an edit that cannot be told what its sender saw stops start-up", (t) =>
  assert.rejects(
    appWith(t, (app) =>
      app.patch(
        "/blind",
        { config, schema },
        acts(() => ({})),
      ),
    ),
    /PATCH \/blind does not say what `was` is compared with/,
  ));

test("a field that a route does not declare fails the test that meets it", async (t) => {
  const app = await appWith(t, (scope) =>
    scope.get("/leaky", { config, schema }, () => ({ name: "Asha", secret: "x" })),
  );
  t.mock.method(console, "error", () => {});
  const exitCode = process.exitCode;
  const reply = await app.inject("/leaky");
  assert.equal(process.exitCode, 1);
  process.exitCode = exitCode;
  assert.equal(reply.statusCode, 500);
  assert.match(reply.json().message, /GET \/leaky.*\n.*secret/);
});

test("the OpenAPI document describes every reply, naming each record once", async (t) => {
  const document = await (await worldFor(t)).anonymous.ok.get("/openapi.json");
  const { paths, components } = document;
  for (const [path, methods] of Object.entries(paths)) {
    for (const { responses } of Object.values(methods)) {
      const [status] = Object.keys(responses);
      assert.match(status, /^20[01]$/, path);
      for (const { schema: declared } of Object.values(responses[status].content)) {
        assert.notDeepEqual(declared, {}, path);
      }
    }
  }
  const named = JSON.stringify(document).matchAll(/"\$ref":"#\/components\/schemas\/([^"]*)"/g);
  assert.deepEqual(
    new Set([...named].map(([, name]) => name)),
    new Set(Object.keys(components.schemas)),
  );
  assert.ok(components.schemas.Lead.required.includes("budget"));
  assert.ok(
    paths["/leads/{id}"].patch.requestBody.content["application/json"].schema.properties.was,
  );
});
