import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import fc from "fast-check";
import { ROWS } from "./rows.js";
import { requestOf, send, setScene } from "./scene.js";

let scene;
let described;
before(async () => {
  scene = await setScene();
  described = (await scene.noToken.ok.get("/openapi.json")).paths;
});
after(() => scene.world.close());

const cursorOf = (...keys) =>
  JSON.stringify(Buffer.from(JSON.stringify(keys)).toString("base64url"));

// As JSON text, since some of these have no JavaScript value that would be sent the same way.
const AWKWARD = [
  ...["null", "true", "{}", "[]", "[null]", '""', '" "', '"a\\u0000b"', '"\\ud800"'],
  ...["0", "-1", "0.001", "2147483648", "1e21", "1e999", "-1e999", '"99999999999999999999"'],
  ...['"0000-01-01"', '"9999-12-31"', '"2199-12-31"', '"2030-02-30"', '"24:00"'],
  ...['"9999-12-31T23:59:59-23:59"', '"1970-01-01T00:00:00+23:59"', '"constructor"'],
  ...[`"'; drop table leads; --"`, '"%_!\\\\"', '"a\\r\\nb: c"', '"<script>"', '"../../secret"'],
  '"देवनागरी தமிழ் বাংলা اردو 中文 ß İ 👩‍👩‍👧"',
  `"${"\ufdfa".repeat(120)}"`,
  `"${"x".repeat(30_000)}"`,
  `${"[".repeat(10_000)}${"]".repeat(10_000)}`,
  '{"toString":1,"length":1e9}',
  ...[cursorOf("a"), cursorOf("a", "b"), cursorOf("\0", "b"), cursorOf(1e12, "a", "b")],
];
const SEEDED = fc.oneof(
  fc.json({ maxDepth: 2 }),
  fc.string({ unit: "grapheme" }).map(JSON.stringify),
);

const asText = (json) => {
  const value = JSON.parse(json);
  return (typeof value === "string" ? value : json).toWellFormed();
};

/** The row's right request, with one part at a time replaced by this value. */
const spoiledRequests = ([route, describe], request, json) => {
  const [method, path] = route.split(" ");
  const { parameters = [], requestBody } = described[path][method.toLowerCase()];
  const fields = Object.keys(requestBody?.content["application/json"]?.schema.properties ?? {});
  const inAddress = parameters.filter((parameter) => parameter.in !== "header");
  const headers = { "content-type": "application/json", "idempotency-key": "key" };
  const withField = (field) =>
    JSON.stringify({ ...request.body, [field]: "<here>" }).replace('"<here>"', () => json);
  const withId = (id) => requestOf([route, (given) => ({ ...describe(given), id })], scene);

  return [
    ...(method === "GET" ? [] : [{ ...request, headers, body: json }]),
    ...fields.map((field) => ({ ...request, headers, body: withField(field) })),
    ...inAddress.map(({ name, in: place }) =>
      place === "path"
        ? withId(encodeURIComponent(asText(json)))
        : { ...request, query: { ...request.query, [name]: asText(json) } },
    ),
  ];
};

const firstOfEachRoute = ROWS.filter(
  ([route], at) => ROWS.findIndex(([one]) => one === route) === at,
);

firstOfEachRoute.forEach((row, seed) => {
  test(`${row[0]} takes or clearly refuses whatever it is sent`, async () => {
    const caller = scene.callers[row[2].ok?.at(-1) ?? "noToken"];
    const request = requestOf(row, scene);
    assert.ok((await send(caller, request)).status < 500);
    for (const json of [...AWKWARD, ...fc.sample(SEEDED, { seed, numRuns: 8 })]) {
      for (const spoiled of spoiledRequests(row, request, json)) {
        const { status, body } = await send(caller, spoiled);
        const sent = `${status} for ${JSON.stringify(spoiled).slice(0, 500)}`;
        assert.ok(status < 500, sent);
        if (status >= 400) assert.ok(body.code && body.message, sent);
      }
    }
  });
});
