import assert from "node:assert/strict";
import { Readable } from "node:stream";
import { test } from "node:test";
import { sql } from "kysely";
import { SAVE_REMEMBERED_FOR } from "#rules/changes";
import { shiftInstant } from "#rules/time";
import { buildApp } from "../src/app.js";
import { assertRefused, countStatuses } from "./support/client.js";
import { at, openSite } from "./support/visits.js";
import { START, worldFor } from "./support/world.js";

const JSON_TYPE = { "content-type": "application/json" };
const KEY = { "idempotency-key": "attempt-1" };
const BUYER = { name: "Asha", phone: "9876543210" };

test("a repeated key gives the first success again, also when the repeats come at once", async (t) => {
  const world = await worldFor(t);
  const owner = await world.firm();
  const replies = await Promise.all([1, 2, 3, 4].map(() => owner.post("/leads", BUYER, KEY)));
  assert.deepEqual(countStatuses(replies), { 201: 4 });
  assert.equal(new Set(replies.map(({ body }) => body.id)).size, 1);
  assertRefused(await owner.post("/leads", { ...BUYER, name: "Other" }, KEY), 422, "key_reused");
});

test("a key holds for one account and a week, and a refusal does not use it up", async (t) => {
  const world = await worldFor(t);
  const [owner, other] = [await world.firm(), await world.firm()];
  assertRefused(await owner.post("/leads", { ...BUYER, projectId: "gone" }, KEY), 404);
  const lead = await owner.ok.post("/leads", BUYER, KEY);
  assert.notEqual((await other.ok.post("/leads", BUYER, KEY)).id, lead.id);
  world.travelTo(shiftInstant(START, SAVE_REMEMBERED_FOR - 1));
  assert.deepEqual(await owner.ok.post("/leads", BUYER, KEY), lead);
  world.travelTo(shiftInstant(START, SAVE_REMEMBERED_FOR));
  assertRefused(await owner.post("/leads", BUYER, KEY), 409, "duplicate_lead");
});

test("a body that cannot be read gets 422 with the cause", async (t) => {
  const owner = await (await worldFor(t)).firm();
  const refusalOf = async (body, headers = JSON_TYPE) =>
    assertRefused(await owner.post("/leads", body, headers), 422);
  assert.match((await refusalOf("{oops")).message, /not valid JSON/);
  assert.match((await refusalOf("[]")).message, /JSON object/);
  assert.match((await refusalOf("a=1", { "content-type": "text/plain" })).message, /Media Type/);
  assert.deepEqual(Object.keys((await refusalOf("")).fields), ["name", "phone"]);
  assert.match((await refusalOf({ ...BUYER, notes: "x".repeat(70_000) })).message, /over 64 KB/);
  assert.match((await refusalOf({ ...BUYER, name: "x".repeat(121) })).message, /at most 120/);
  assert.match((await refusalOf({ ...BUYER, name: "A\0B" })).message, /control character/);
  assert.match(assertRefused(await owner.get("/leads?limit=201"), 422).message, /1 to 200/);
});

test("an action may be sent with no body", async (t) => {
  const { staff } = await worldFor(t);
  assert.equal((await staff.send("POST", "/notices/read-all")).status, 200);
  assert.equal((await staff.send("POST", "/notices/read-all", "", JSON_TYPE)).status, 200);
});

test("an unknown or malformed address gets a refusal in the usual shape", async (t) => {
  const { staff } = await worldFor(t);
  for (const url of ["/nothing", "/leads/%00", "/leads/a'b"]) {
    assertRefused(await staff.get(url), 404, "not_found");
  }
  assertRefused(await staff.get("/leads/%zz"), 422);
});

test("an account past its rate gets 429, and others do not", async (t) => {
  const world = await worldFor(t, { environment: { REQUESTS_PER_MINUTE: "5" } });
  const busy = await world.signIn();
  const replies = await Promise.all(Array.from({ length: 6 }, () => busy.get("/me")));
  assert.deepEqual(countStatuses(replies), { 200: 4, 429: 2 });
  assert.ok(Number(replies.find(({ status }) => status === 429).headers["retry-after"]) > 0);
  assert.equal((await world.staff.get("/me")).status, 200);
});

test("a route that does not say who may call it stops start-up", async (t) => {
  const app = buildApp(await worldFor(t));
  app.register(async (scope) => scope.get("/forgotten", () => ({})));
  await assert.rejects(async () => app.ready(), /GET \/forgotten does not say who may call it/);
});

test("a fault is logged without what the request held, and undoes the whole act", async (t) => {
  const world = await worldFor(t, { expectsErrors: true });
  const owner = await world.firm();
  await sql`alter table "leadEvents" rename to broken`.execute(world.db);
  assertRefused(await owner.post("/leads?search=9876543210", BUYER), 500, "server_error");
  assert.deepEqual((await owner.ok.get("/leads")).items, []);
  assert.match(world.logLines.join(), /leadEvents/);
  assert.doesNotMatch(world.logLines.join(), new RegExp(`9876543210|Asha|${owner.token}`));
});

test("the OpenAPI document comes from the schemas that validate", async (t) => {
  const { paths } = await (await worldFor(t)).anonymous.ok.get("/openapi.json");
  const { requestBody, responses, security } = paths["/leads"].post;
  assert.deepEqual(requestBody.content["application/json"].schema.required, ["name", "phone"]);
  assert.ok(responses[201]);
  assert.deepEqual(security, [{ token: [] }]);
  assert.deepEqual(
    paths["/leads"].post.parameters.map(({ name }) => name),
    ["Idempotency-Key"],
  );

  const upload = paths["/uploads"].post;
  assert.equal(
    upload.requestBody.content["multipart/form-data"].schema.properties.file.format,
    "binary",
  );
  assert.deepEqual(upload.responses[201].content["application/json"].schema.required, ["url"]);
});

test("an act is judged when its body has arrived, not when its headers did", async (t) => {
  const world = await worldFor(t);
  const { owner, agent, book } = await openSite(world);
  const visit = await book(at("15:00"));
  const cancelSlowly = async (meanwhile) => {
    async function* body() {
      await meanwhile();
      yield "{}";
    }
    const headers = { ...JSON_TYPE, "content-length": "2", authorization: `Bearer ${agent.token}` };
    const url = `/visits/${visit.id}/cancel`;
    const payload = Readable.from(body());
    return (await world.app.inject({ method: "POST", url, headers, payload })).json().code;
  };

  assert.equal(await cancelSlowly(() => world.travelTo(at("14:30"))), "too_late");
  world.travelTo(START);
  const deactivate = async () => {
    world.travelTo(at("09:01"));
    await owner.ok.post(`/members/${agent.id}/deactivate`);
  };
  assert.equal(await cancelSlowly(deactivate), "member_deactivated");
});
