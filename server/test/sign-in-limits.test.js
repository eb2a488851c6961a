import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, MINUTE, SECOND, shiftInstant } from "#rules/time";
import { assertRefused, countStatuses, createClient, fetchFrom } from "./support/client.js";
import { worldFor } from "./support/world.js";

const PHONE = "+919876543210";
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, at) => make(at)));

const setUp = async (t, options) => {
  const environment = { TRUSTED_PROXIES: "127.0.0.1" };
  const world = await worldFor(t, { environment, expectsErrors: true, ...options });
  /** Someone at an address, on a device that keeps its token as the app does. */
  const at = (address, deviceToken = "") => {
    const post = async (url, body) => {
      const headers = { "x-forwarded-for": address, "x-device-token": deviceToken };
      const reply = await world.anonymous.post(url, body, headers);
      deviceToken = reply.headers["x-device-token"] ?? deviceToken;
      return reply;
    };
    const ask = (phone = PHONE) => post("/auth/otp/request", { phone });
    const verify = (code = world.codeFor(PHONE), phone = PHONE) =>
      post("/auth/otp/verify", { phone, code });
    return {
      ask,
      verify,
      guess: () => verify(world.codeFor(PHONE) === "000000" ? "000001" : "000000"),
      signIn: async (phone = PHONE) => {
        const asked = await ask(phone);
        return asked.status === 200
          ? (await verify(world.codeFor(phone), phone)).status
          : asked.status;
      },
      token: () => deviceToken,
    };
  };
  const wait = (milliseconds) => world.travelTo(shiftInstant(world.clock.now(), milliseconds));
  /** Six addresses ask and guess all that they can. Gives how many guesses were heard. */
  const besiege = async () => {
    const replies = [];
    for (let round = 0; round < 3; round += 1) {
      wait(30 * SECOND);
      await times(6, async (serial) => {
        const stranger = at(`203.0.113.${serial}`);
        await stranger.ask();
        replies.push(...(await times(6, stranger.guess)));
      });
    }
    return replies.filter(({ body }) => body.code === "wrong_code").length;
  };
  return { world, at, wait, besiege };
};

test("a stranger's requests and guesses neither end the owner's code nor refuse a new one", async (t) => {
  const { world, at, wait } = await setUp(t);
  const [owner, stranger] = [at("198.51.100.1"), at("203.0.113.1")];
  await owner.ask();
  const code = world.codeFor(PHONE);
  for (let round = 0; round < 6; round += 1) {
    await stranger.ask();
    await times(6, stranger.guess);
    wait(30 * SECOND);
  }
  assert.match(assertRefused(await stranger.verify(code), 429).message, /wrong codes.*24 hours/);
  assert.equal((await owner.verify(code)).status, 200);

  const asker = at("203.0.113.2");
  while ((await asker.ask()).status === 200) wait(30 * SECOND);
  assert.equal(await at("198.51.100.2").signIn(), 200);
});

test("a code works from another network than the one that asked for it", async (t) => {
  const { at } = await setUp(t);
  await at("198.51.100.1").ask();
  assert.equal((await at("2001:db8::1").verify()).status, 200);
});

test("the addresses of one IPv6 subscriber count as one, and so do made-up ones", async (t) => {
  const { at } = await setUp(t);
  for (const [first, second] of [
    ["2001:db8:0:1::1", "2001:DB8:0:1:ffff::2"],
    ["203.0.113.9", "::ffff:203.0.113.9"],
    ["unknown", "x".repeat(4000)],
  ]) {
    assert.equal((await at(first).ask()).status, 200);
    assertRefused(await at(second).ask(), 429);
  }
});

test("strangers get 50 wrong guesses a day, logged, while a known device signs in", async (t) => {
  const { world, at, wait, besiege } = await setUp(t);
  const known = at("203.0.113.0");
  await known.signIn();
  assert.equal(await besiege(), 50);
  assert.equal(await known.signIn(), 200);
  assert.equal(await besiege(), 0);
  assert.match(assertRefused(await at("198.51.100.1").ask(), 429).message, /signed in with it/);

  const logged = world.logLines.map((line) => JSON.parse(line));
  assert.equal(logged.filter(({ numberEndsIn }) => numberEndsIn === "3210").length, 50);
  assert.doesNotMatch(world.logLines.join(), /9876543210/);
  wait(DAY);
  assert.equal(await at("198.51.100.1").signIn(), 200);
});

test("a device's token serves only its own numbers, unaltered, for a year", async (t) => {
  const { world, at, besiege } = await setUp(t);
  const [shared, other] = [at("198.51.100.1"), at("198.51.100.2")];
  for (const phone of [PHONE, world.newPhone(), world.newPhone()]) await shared.signIn(phone);
  await other.signIn(world.newPhone());
  await besiege();

  const altered = shared.token().replace(/\.[\da-f]{16}\./g, ".0123456789abcdef.");
  for (const token of [other.token(), altered, world.staff.token, ",".repeat(5000)]) {
    assert.equal(await at("198.51.100.3", token).signIn(), 429);
  }
  assertRefused(await world.client(shared.token()).get("/me"), 401);
  assert.equal(await shared.signIn(), 200);
  assert.equal(shared.token().split(",").length, 3);
  world.clock.real = () => shiftInstant(Date.now(), 366 * DAY);
  assert.equal(await shared.signIn(), 429);
});

test("a known device's wrong guesses are bounded too, and cost no other device", async (t) => {
  const { at, wait } = await setUp(t);
  const [stolen, own] = [at("198.51.100.1"), at("198.51.100.1")];
  for (const device of [stolen, own]) await device.signIn();
  for (let round = 0; round < 2; round += 1) {
    await stolen.ask();
    await times(5, stolen.guess);
    wait(MINUTE);
  }
  assert.deepEqual([await stolen.signIn(), await own.signIn()], [429, 200]);
});

test("a failed send costs nothing and ends no code, and its code works if it arrives", async (t) => {
  let isDown = false;
  const deliverCode = () => isDown && Promise.reject(new Error("No answer."));
  const { world, at, wait } = await setUp(t, { deliverCode });
  const person = at("198.51.100.1");
  await person.ask();
  const first = world.codeFor(PHONE);
  wait(MINUTE);
  isDown = true;
  for (let tried = 0; tried < 6; tried += 1) assertRefused(await person.ask(), 503);
  assert.deepEqual(countStatuses(await times(290, () => person.ask(world.newPhone()))), {
    503: 290,
  });
  assert.equal((await person.verify(first)).status, 200);

  assertRefused(await person.ask(), 503, "code_not_sent");
  const late = world.codeFor(PHONE);
  isDown = false;
  const elsewhere = await times(20, () => at("198.51.100.1").ask(world.newPhone()));
  assert.deepEqual(countStatuses(elsewhere), { 200: 20 });
  assert.equal((await person.ask()).status, 200);
  assert.equal((await person.verify(late)).status, 200);
});

test("an address gets 300 codes an hour, besides each number's first sign-in", async (t) => {
  const { world, at, wait } = await setUp(t);
  const hall = () => at("198.51.100.1");
  const known = hall();
  await known.signIn();
  await times(20, () => hall().signIn(world.newPhone()));
  for (let again = 0; again < 10; again += 1) await hall().signIn();
  assert.deepEqual(countStatuses(await times(291, () => hall().ask(world.newPhone()))), {
    200: 290,
    429: 1,
  });
  assert.equal(await known.signIn(), 200);
  wait(HOUR);
  assert.equal(await hall().signIn(), 200);
});

test("with no settings, only a server on loopback believes its proxy, and only that", async (t) => {
  const secondAsk = async (host, forwarded) => {
    const { app } = await worldFor(t);
    await app.listen({ host, port: 0 });
    const { post } = createClient(fetchFrom(`http://127.0.0.1:${app.server.address().port}`));
    const ask = (chain) =>
      post("/auth/otp/request", { phone: PHONE }, { "x-forwarded-for": chain });
    return (await ask(forwarded[0]).then(() => ask(forwarded[1]))).status;
  };
  const two = ["198.51.100.1", "198.51.100.2"];
  assert.equal(await secondAsk("127.0.0.1", two), 200);
  assert.equal(
    await secondAsk(
      "127.0.0.1",
      two.map((claimed) => `${claimed}, 127.0.0.2`),
    ),
    429,
  );
  assert.equal(await secondAsk("0.0.0.0", two), 429);
});
