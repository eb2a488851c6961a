// Sign-in as it is deployed: real servers with no settings, behind a proxy on the same machine.
import assert from "node:assert/strict";
import { test } from "node:test";
import { countStatuses, createClient } from "../server/test/support/client.js";
import { createInstallation, sharedPostgres } from "./support/installation.js";

const PHONE = "+919876543210";
const postgres = sharedPostgres();
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, at) => make(at)));

for (const database of ["SQLite", "PostgreSQL"]) {
  test(`signing in behind a proxy, on ${database}`, async (t) => {
    const onPostgres = database === "PostgreSQL";
    const installation = await createInstallation(t, {
      postgres: onPostgres ? postgres() : undefined,
    });
    const start = () => times(onPostgres ? 2 : 1, () => installation.serve());
    let servers = await start();
    let turn = 0;
    const { post } = createClient((sent) => servers[(turn += 1) % servers.length].transport(sent));

    const at = (address, phone, headers) => {
      const send = (step, code) =>
        post(`/auth/otp/${step}`, { phone, code }, { "x-forwarded-for": address, ...headers });
      const code = () => installation.codeFor(phone);
      return {
        ask: () => send("request"),
        guess: () => send("verify", code() === "000000" ? "000001" : "000000"),
        signIn: async () => {
          const asked = await send("request");
          return asked.status === 200 ? send("verify", code()) : asked;
        },
      };
    };

    await t.test("600 people all get in, though half of them share one network", async () => {
      const replies = [];
      for (let group = 0; group < 12; group += 1) {
        const signIn = (serial) =>
          at(
            serial % 2 ? "198.51.100.1" : `2001:db8:${group}:${serial}::1`,
            `+91${9700000000 + group * 50 + serial}`,
          ).signIn();
        replies.push(...(await times(50, signIn)));
      }
      assert.deepEqual(countStatuses(replies), { 200: 600 });
    });

    await t.test("guesses from all sides stop at 50, and a restart forgets nothing", async () => {
      const { headers } = await at("198.51.100.2", PHONE).signIn();
      await at("198.51.100.3", PHONE).ask();
      const replies = await times(120, (serial) => at(`203.0.113.${serial % 40}`, PHONE).guess());
      assert.deepEqual(countStatuses(replies), { 401: 50, 429: 70 });

      const log = (await Promise.all(servers.map(({ stop }) => stop())))
        .map(({ stderr }) => stderr)
        .join("");
      assert.equal(log.match(/wrong sign-in code/g).length, 50);
      assert.doesNotMatch(log, /9876543210/);

      servers = await start();
      assert.equal((await at("198.51.100.4", PHONE).signIn()).status, 429);
      const device = { "x-device-token": headers["x-device-token"] };
      assert.equal((await at("198.51.100.4", PHONE, device).signIn()).status, 200);
    });
  });
}
