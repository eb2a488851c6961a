import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { DAY, MINUTE, SECOND, shiftInstant } from "#rules/time";
import { postCodeTo } from "../src/features/sign-in/senders.js";
import { assertRefused, countStatuses } from "./support/client.js";
import { START, worldFor } from "./support/world.js";

const PHONE = "+919876543210";

const signingIn = async (t, options) => {
  const world = await worldFor(t, options);
  const ask = (phone = PHONE, headers) =>
    world.anonymous.post("/auth/otp/request", { phone }, headers);
  const verify = (code = world.codeFor(PHONE)) =>
    world.anonymous.post("/auth/otp/verify", { phone: PHONE, code });
  const wrongCode = () => (world.codeFor(PHONE) === "000000" ? "000001" : "000000");
  const wait = (milliseconds) => world.travelTo(shiftInstant(world.clock.now(), milliseconds));
  return { world, ask, verify, wrongCode, wait };
};

test("a new number signs in as an owner with no firm, and its code works once", async (t) => {
  const { world, ask, verify } = await signingIn(t);
  assert.deepEqual((await ask("098765-43210")).body, { resendAfterSeconds: 30 });
  const stored = await world.db.selectFrom("signInRecords").selectAll().execute();
  assert.ok(!new RegExp(`\\b${world.codeFor(PHONE)}\\b`).test(JSON.stringify(stored)));

  const { token, ...rest } = (await verify()).body;
  assert.deepEqual(rest, { role: "owner", partnerStatus: null });
  assert.equal(world.app.jwt.decode(token).role, "owner");
  assert.equal((await world.client(token).ok.get("/me")).partner, null);
  assertRefused(await verify(), 401);
});

test("asking for a code tells nothing about the number", async (t) => {
  const { world, ask } = await signingIn(t);
  assert.deepEqual((await ask(world.staff.phone)).body, (await ask()).body);
});

test("only an Indian mobile can sign in", async (t) => {
  const { ask } = await signingIn(t);
  for (const phone of ["+971501234567", "020 2612 3456", "98765", 9876543210]) {
    assert.match(assertRefused(await ask(phone), 422).fields.phone, /Indian mobile/);
  }
});

test("a code lasts five minutes", async (t) => {
  const { ask, verify, wait } = await signingIn(t);
  await ask();
  wait(5 * MINUTE - 1);
  assert.equal((await verify()).status, 200);
  await ask();
  wait(5 * MINUTE);
  assertRefused(await verify(), 401, "code_expired");
});

test("a code dies after five wrong tries, even when they come at once", async (t) => {
  const { world, ask, verify, wrongCode, wait } = await signingIn(t, { expectsErrors: true });
  await ask();
  const dead = world.codeFor(PHONE);
  const replies = await Promise.all(Array.from({ length: 12 }, () => verify(wrongCode())));
  assert.equal(replies.filter(({ body }) => body.code === "wrong_code").length, 5);
  assertRefused(await verify(), 401, "code_expired");
  wait(30 * SECOND);
  await ask();
  assertRefused(await verify(dead), 401, "wrong_code");
  assert.equal((await verify()).status, 200);
});

test("a number gets a code every 30 seconds and five an hour, until it signs in", async (t) => {
  const { ask, verify, wait } = await signingIn(t);
  assert.deepEqual(countStatuses(await Promise.all([ask(), ask(), ask()])), { 200: 1, 429: 2 });
  wait(29 * SECOND);
  assert.equal((await ask()).headers["retry-after"], "1");
  for (let sent = 1; sent < 5; sent += 1) {
    wait(30 * SECOND);
    assert.equal((await ask()).status, 200);
  }
  wait(MINUTE);
  assert.match(assertRefused(await ask(), 429).message, /57 minutes/);
  assert.equal((await verify()).status, 200);
  assert.equal((await ask()).status, 200);
});

test("a token lasts 30 days, and signing out ends only that token", async (t) => {
  const { world } = await signingIn(t);
  world.clock.real = () => START;
  const [first, second] = [await world.signIn(PHONE), await world.signIn(PHONE)];
  await first.ok.post("/auth/sign-out");
  assertRefused(await first.get("/me"), 401);
  world.clock.real = () => shiftInstant(START, 30 * DAY - 1);
  assert.equal((await second.get("/me")).status, 200);
  world.clock.real = () => shiftInstant(START, 30 * DAY);
  assertRefused(await second.get("/me"), 401);
});

test("a token that was altered is refused, also once the true one has been seen", async (t) => {
  const { world } = await signingIn(t);
  const [header, claims, signature] = world.staff.token.split(".");
  const unsigned = Buffer.from('{"alg":"none"}').toString("base64url");
  for (const token of [`${header}.${claims}.${signature.slice(2)}AA`, `${unsigned}.${claims}.`]) {
    assertRefused(await world.client(token).get("/me"), 401);
  }
});

test("codes go to the gateway; while it is down the error is clear and costs no wait", async (t) => {
  const received = [];
  let answer = (response) => response.end();
  const gateway = createServer(async (request, response) => {
    received.push({ ...(await json(request)), login: request.headers.authorization });
    answer(response);
  }).listen(0, "127.0.0.1");
  await once(gateway, "listening");
  t.after(() => gateway.close());

  const post = postCodeTo(`http://user:p%40ss@127.0.0.1:${gateway.address().port}/codes`);
  const { world, ask, verify } = await signingIn(t, { deliverCode: post, expectsErrors: true });

  for (answer of [(response) => response.writeHead(500).end(), (response) => response.destroy()]) {
    assertRefused(await ask(), 503, "code_not_sent");
  }
  answer = (response) => response.end();
  assert.equal((await ask()).status, 200);
  const { phone, code, login } = received.at(-1);
  assert.deepEqual([phone, login], [PHONE, `Basic ${btoa("user:p@ss")}`]);
  assert.equal((await verify(code)).status, 200);

  assert.match((await world.anonymous.ok.get("/health")).problems.join(), /gateway has failed/);
  assert.equal(world.logLines.length, 2);
  assert.doesNotMatch(world.logLines.join(), /9876543210|p%40ss|p@ss/);
});

test("a code may be typed in an Indian script's digits", async (t) => {
  const { anonymous, codeFor } = await worldFor(t);
  await anonymous.ok.post("/auth/otp/request", { phone: PHONE });
  const code = codeFor(PHONE).replace(/\d/g, (digit) => "०१२३४५६७८९"[digit]);
  assert.ok((await anonymous.ok.post("/auth/otp/verify", { phone: PHONE, code })).token);
});

test("a guess for a number that was sent no code stores nothing", async (t) => {
  const { anonymous, db } = await worldFor(t);
  assertRefused(await anonymous.post("/auth/otp/verify", { phone: PHONE, code: "123456" }), 401);
  const counts = db.selectFrom("signInRecords").selectAll().where("subject", "=", PHONE);
  assert.deepEqual(await counts.execute(), []);
});
