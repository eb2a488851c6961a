import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { startJourney } from "./support/journey.js";

const CRASH = "Could not save 98765 43210, account 000111222333 at HDFC0000001, asha@example.com";

/** Takes Sentry's envelopes on loopback. */
const startReceiver = async (t) => {
  const received = new EventEmitter();
  const server = createServer(async (request, response) => {
    received.emit("envelope", { headers: request.headers, body: await text(request) });
    response.setHeader("access-control-allow-origin", "*").end("{}");
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const stop = () => server.close().closeAllConnections();
  t.after(stop);
  return { dsn: `http://key@127.0.0.1:${server.address().port}/1`, received, stop };
};

const openWithSentry = async (t, path) => {
  const receiver = await startReceiver(t);
  const world = await startJourney(t, { environment: { SENTRY_DSN: receiver.dsn } });
  const owner = await world.firm();
  const page = await world.open(owner, path, { crashes: [CRASH] });
  await page.waitForFunction(() => window.__SENTRY__);
  return { ...receiver, owner, page };
};

const crash = (page) =>
  page.evaluate((message) => {
    console.log(message);
    setTimeout(() => {
      throw new Error(message);
    });
  }, CRASH);

test("a crash is reported with the failed requests before it, and nothing personal", async (t) => {
  const { page, owner, received } = await openWithSentry(t, "profile/notifications?q=9876543210");
  page.expectRefusal(0);
  await page.route("**/me", (route) =>
    route.request().method() === "PATCH" ? route.abort() : route.continue(),
  );
  await page.getByRole("switch", { name: "Visit updates" }).click();
  await page.see("That didn't go through");

  const [[envelope]] = await Promise.all([once(received, "envelope"), crash(page)]);
  const event = JSON.parse(envelope.body.split("\n")[2]);
  assert.equal(
    event.exception.values[0].value,
    "Could not save [removed], account [removed] at [removed], [removed]",
  );
  assert.deepEqual(
    event.breadcrumbs.map(({ data }) => data),
    [{ method: "PATCH", url: "/me", status_code: 0, code: "unreachable" }],
  );
  const sent = JSON.stringify(envelope);
  for (const secret of [
    "98765 43210",
    "9876543210",
    "000111222333",
    "HDFC",
    "asha@",
    owner.token,
    owner.phone,
  ]) {
    assert.ok(!sent.includes(secret), `${secret} was sent`);
  }
});

test("the app carries on when Sentry cannot be reached", async (t) => {
  const { page, stop } = await openWithSentry(t, "");
  stop();
  page.expectRefusal(0);
  await Promise.all([page.waitForEvent("requestfailed"), crash(page)]);
  await page.openTab("Profile");
  await page.heading("Profile").waitFor();
  assert.equal(await page.getByText("You're offline").count(), 0);
});

test("with no DSN, Sentry is never downloaded", async (t) => {
  const world = await startJourney(t);
  const page = await world.open(await world.firm(), "profile");
  await page.heading("Profile").waitFor();
  assert.equal(await page.evaluate(() => window.__SENTRY__), undefined);
});
