import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY, HOUR, MINUTE, SECOND } from "#rules/time";
import {
  deleteOldEvents,
  listEvents,
  retryEvents,
  rewindEvents,
} from "../../src/features/events/outbox.js";
import { createSender } from "../../src/features/webhook/sender.js";
import { readSettings } from "../../src/settings.js";
import { siteWithReceiver } from "../support/events.js";
import { WEBHOOK_SECRET } from "../support/receiver.js";
import { at, openSite } from "../support/visits.js";
import { START, worldFor } from "../support/world.js";

const typesOf = (events, { id }) =>
  events.filter(({ data }) => data.id === id).map(({ type }) => type);
const problemsOf = async ({ world }) => (await world.anonymous.ok.get("/health")).problems;
const stored = (db) => listEvents(db, { limit: 100 });

test("with no webhook set, no event is kept", async (t) => {
  const world = await worldFor(t);
  await (await openSite(world)).bookConfirmed(at("11:00", 2));
  assert.deepEqual(await stored(world.db), []);
});

test("an act is posted once, signed, and a refused or repeated one is not", async (t) => {
  const site = await siteWithReceiver(t);
  const request = {
    lead: await site.world.lead(site.agent),
    headers: { "idempotency-key": "one" },
  };
  const visit = await site.book(at("11:00", 2), request);
  await site.book(at("11:00", 2), request);
  assert.equal((await site.ask(at("03:00", 2))).status, 422);

  const [event, ...others] = await site.deliver();
  assert.deepEqual(others, []);
  assert.deepEqual([event.type, event.timestamp, event.messages], ["visit.requested", START, []]);
  assert.deepEqual([event.data.id, event.data.by.id], [visit.id, site.agent.id]);
  site.wait(HOUR);
  assert.deepEqual(await site.deliver(), []);
});

test("a visit's events wait for the one that fails, and other visits' do not", async (t) => {
  const site = await siteWithReceiver(t);
  const stuck = await site.bookConfirmed(at("11:00", 2));
  const other = await site.bookConfirmed(at("12:00", 2));
  site.receiver.answer = ({ data }) => (data.id === stuck.id ? 500 : 204);
  assert.deepEqual(typesOf(await site.deliver(), other), ["visit.requested", "visit.confirmed"]);
  await site.insist(site.agent, stuck, "cancel");
  await site.deliver();
  assert.deepEqual(typesOf(site.receiver.tried, stuck), ["visit.requested"]);
  assert.match((await problemsOf(site)).join(), /EVENTS_WEBHOOK_URL answered 500/);

  site.receiver.answer = () => 200;
  site.wait(5 * SECOND);
  const taken = await site.deliver();
  assert.deepEqual(typesOf(taken, stuck), [
    "visit.requested",
    "visit.confirmed",
    "visit.cancelled",
  ]);
  assert.equal(taken[0].id, site.receiver.tried.find(({ data }) => data.id === stuck.id).id);
  assert.deepEqual(await problemsOf(site), []);
});

test("retries back off for three days, and can then be asked for again", async (t) => {
  const site = await siteWithReceiver(t);
  const { receiver, world } = site;
  const visit = await site.book(at("11:00", 9));
  receiver.answer = () => "die";
  const triesAfter = async (time) => {
    site.wait(time);
    await site.deliver();
    return receiver.tried.splice(0).length;
  };
  const tries = [];
  for (const time of [0, SECOND, SECOND, HOUR, 10 * MINUTE, 20 * MINUTE, 2 * DAY, DAY, DAY]) {
    tries.push(await triesAfter(time));
  }
  assert.deepEqual(tries, [1, 0, 1, 1, 0, 1, 1, 1, 0]);
  assert.match((await problemsOf(site)).join(), /given up/);

  receiver.answer = () => 204;
  assert.equal(await retryEvents(world.db), 1);
  assert.deepEqual(typesOf(await site.deliver(), visit), ["visit.requested"]);
  assert.deepEqual(await problemsOf(site), []);
});

test("a redirect is a failure, and a password in the address is sent but never shown", async (t) => {
  const site = await siteWithReceiver(t);
  const { eventsWebhook } = site.world.settings;
  eventsWebhook.url = eventsWebhook.url.replace("//", "//gate:s3cret@");
  const logins = [];
  site.receiver.answer = (_event, request) => logins.push(request.headers.authorization) && 302;
  await site.book(at("11:00", 2));
  await site.deliver();
  site.receiver.close();
  site.wait(MINUTE);
  await site.deliver();

  assert.deepEqual(logins, [`Basic ${btoa("gate:s3cret")}`]);
  const shown = [...(await problemsOf(site)), ...site.world.logLines].join();
  assert.match(shown, /could not be reached.*answered 302/s);
  assert.doesNotMatch(shown, /s3cret|127\.0\.0\.1/);
});

test("several servers share the events, each once and in order", async (t) => {
  const site = await siteWithReceiver(t);
  const { app, db, clock, settings } = site.world;
  const visits = [];
  for (let day = 1; day <= 20; day += 1) {
    visits.push(
      await site.insist(site.agent, await site.bookConfirmed(at("11:00", day)), "cancel"),
    );
  }
  const parts = { db, clock, settings, createContext: app.createContext, log: app.log };
  const senders = [createSender(parts), createSender(parts), createSender(parts)];
  await Promise.all(senders.map((sender) => sender.sendDue().then(sender.whenIdle)));

  for (const visit of visits) {
    const types = typesOf(site.receiver.tried, visit);
    assert.deepEqual(types, ["visit.requested", "visit.confirmed", "visit.cancelled"]);
  }
});

test("events are deleted after thirty days, unless a webhook still waits for them", async (t) => {
  const site = await siteWithReceiver(t);
  const { db, settings } = site.world;
  await site.book(at("11:00", 2));
  const statesAfter = async (days, given) => {
    await deleteOldEvents({ db, settings: given }, new Date(Date.now() + days * DAY).toISOString());
    return [...new Set((await stored(db)).map(({ state }) => state))];
  };
  assert.deepEqual(await statesAfter(29, settings), ["waiting", "delivered"]);
  assert.deepEqual(await statesAfter(31, settings), ["waiting"]);
  assert.deepEqual(await statesAfter(31, {}), []);
});

test("an event that failed while the clock was ahead is tried once it is put back", async (t) => {
  const site = await siteWithReceiver(t);
  const { db, clock } = site.world;
  const visit = await site.book(at("11:00", 2));
  site.receiver.answer = () => 500;
  site.wait(10 * DAY);
  await site.deliver();
  site.wait(-10 * DAY);
  await rewindEvents(db, clock.real());
  await site.deliver();

  site.receiver.answer = () => 204;
  assert.deepEqual(await site.deliver(), []);
  site.wait(5 * SECOND);
  assert.deepEqual(typesOf(await site.deliver(), visit), ["visit.requested"]);
});

test("the webhook's settings are checked, and the public address is taken as it is copied", () => {
  const url = { EVENTS_WEBHOOK_URL: "https://gateway.example.com/events" };
  assert.throws(() => readSettings(url), /EVENTS_WEBHOOK_SECRET must be set/);
  for (const secret of ["hunter2", "whsec_c2hvcnQ=", `${WEBHOOK_SECRET}!`]) {
    assert.throws(
      () => readSettings({ ...url, EVENTS_WEBHOOK_SECRET: secret }),
      /SECRET must be whsec_/,
    );
  }
  for (const path of ["", "/", "/app", "/app/"]) {
    const { publicUrl } = readSettings({ PUBLIC_URL: `https://p.example.com${path}` });
    assert.equal(publicUrl, "https://p.example.com");
  }
  for (const wrong of ["p.example.com", "https://example.com/partners"]) {
    assert.throws(() => readSettings({ PUBLIC_URL: wrong }), /PUBLIC_URL must/);
  }
});
