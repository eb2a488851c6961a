import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { formatVisitCode } from "#rules/visits/code";
import { assertRefused, countStatuses } from "./support/client.js";
import { submitPass } from "./support/events.js";
import { at, openSite, sharedWorld } from "./support/visits.js";
import { worldFor } from "./support/world.js";

const getWorld = sharedWorld();
const open = (visit, headers) => getWorld().anonymous.get(visit.passUrl, headers);
const answer = (visit, fields) => submitPass(getWorld(), visit, fields);

const confirmed = async (details) => {
  const site = await openSite(getWorld());
  return { site, visit: await site.bookConfirmed(at("11:00", 1), details) };
};

test("the pass shows the visit and whom to call, and nothing private", async () => {
  const { site, visit } = await confirmed({ note: "Haggles hard" });
  const { status, headers, body, bytes } = await open(visit);
  assert.equal(status, 200);
  const { agent, owner } = site;
  const shown = [
    visit.projectName,
    visit.leadName,
    "11:00 am",
    "Tomorrow, Tue 8 Jan",
    "Confirmed",
    "Baner Road, Pune",
    formatVisitCode(visit.code),
    agent.name,
    owner.sent.firmName,
    `tel:${agent.phone}`,
  ];
  assert.deepEqual(
    shown.filter((text) => !body.includes(text)),
    [],
  );
  assert.ok(bytes.length < 30_000);
  assert.doesNotMatch(body, /<script|\ssrc=/);
  assert.match(headers["content-security-policy"], /default-src 'none'/);
  assert.match(headers["x-robots-tag"], /noindex/);
  assert.deepEqual(
    [headers["referrer-policy"], headers["cache-control"]],
    ["no-referrer", "no-store"],
  );

  const calendar = await getWorld().anonymous.ok.get(`${visit.passUrl}/calendar.ics`);
  assert.match(calendar, /DTSTART:20300108T053000Z/);
  await site.insist(site.staff, visit, "cancel", { reason: "Haggles hard" });
  const cancelled = (await open(visit)).body;
  assert.match(cancelled, /was cancelled/);
  assert.doesNotMatch(cancelled, /Code for the gate|name="answer"/);
  for (const text of [body, calendar, cancelled]) {
    assert.doesNotMatch(text, /Haggles|[0-9a-f]{8}-[0-9a-f]{4}-/);
    assert.ok(!text.replace(/\s/g, "").includes(visit.leadPhone.slice(3)));
  }
});

test("names stay text, and the maps link is the phone's own", async () => {
  const site = await openSite(getWorld());
  const lead = await getWorld().lead(site.agent, { name: '<img src=x> "{{title}}"' });
  const visit = await site.book(at("11:00", 1), { lead });
  assert.match((await open(visit)).body, /&lt;img src&#x3D;x&gt; &quot;{{title}}&quot;/);
  const linkFor = async (browser) =>
    (await open(visit, { "user-agent": browser })).body.match(/class="row" href="([^"]+)/)[1];
  assert.equal(
    await linkFor("Mozilla/5.0 (Linux; Android 14)"),
    "geo:0,0?q=Baner%20Road%2C%20Pune",
  );
  assert.match(
    await linkFor("Mozilla/5.0 (iPhone; CPU iPhone OS 18_0)"),
    /^https:\/\/maps.apple.com/,
  );
});

test("an answer reaches the agent and the desk once, changes no visit, and a move clears it", async () => {
  const { site, visit } = await confirmed();
  await getWorld().anonymous.get(`${visit.passUrl}?answer=late`);
  assert.equal((await site.read(visit)).headsUp, null);

  const replies = await Promise.all([1, 2].map(() => answer(visit, { answer: "another_day" })));
  assert.deepEqual(countStatuses(replies), { 303: 2 });
  const headsUp = { answer: "another_day", minutes: null, from: "buyer", at: at("09:00") };
  assert.deepEqual(await site.read(visit), { ...visit, headsUp });
  assert.match((await open(visit)).body, /value="another_day" aria-pressed="true"/);
  const notices = (await site.noticesOf(site.agent, visit)).filter(
    ({ type }) => type === "visit_heads_up",
  );
  assert.deepEqual(
    notices.map(({ text }) => text),
    [
      `${visit.leadName} needs another day for the visit to ${visit.projectName} on Tue 8 Jan, 11:00 am.`,
    ],
  );

  const change = (to) => site.insist(site.agent, visit, "reschedule", to);
  assert.deepEqual(
    (await change({ scheduledAt: visit.scheduledAt, attendees: 4 })).headsUp,
    headsUp,
  );
  const moved = await change({ scheduledAt: at("11:00", 3) });
  assert.deepEqual([moved.headsUp, moved.passUrl], [null, visit.passUrl]);
});

test("an answer from an old page, for a closed visit or in other words is refused on the page", async () => {
  const { site, visit } = await confirmed();
  const refusal = async (fields) => {
    const { status, body } = await answer(visit, fields);
    return [status, body.match(/role="alert">([^.]+)/)[1]];
  };
  assert.deepEqual(await refusal({ answer: "maybe" }), [
    422,
    "Choose one of the answers on this page",
  ]);
  await site.insist(site.agent, visit, "reschedule", { scheduledAt: at("12:00", 1) });
  assert.deepEqual(await refusal({ answer: "coming", scheduledAt: visit.scheduledAt }), [
    409,
    "Your visit has been moved",
  ]);
  await site.insist(site.agent, visit, "cancel");
  assert.equal((await refusal({ answer: "coming" }))[0], 409);
  assert.equal((await answer(visit, { answer: "x".repeat(2000) })).status, 422);
  assert.equal((await site.read(visit)).headsUp, null);
});

test("a link ends when the buyer's number is corrected, and a week after the visit", async () => {
  const { site, visit } = await confirmed();
  await site.agent.ok.patch(`/leads/${visit.leadId}`, { name: "Asha Rao" });
  assert.equal((await open(visit)).status, 200);
  await site.agent.ok.patch(`/leads/${visit.leadId}`, { phone: "9811122233" });
  const corrected = await site.read(visit);
  const dead = await open(visit);
  assert.deepEqual([dead.status, (await answer(visit, { answer: "coming" })).status], [404, 404]);

  site.travelTo(at("10:59", 8));
  assert.equal((await open(corrected)).status, 200);
  site.travelTo(at("11:00", 8));
  const never = [visit.code, `${visit.code}${"A".repeat(22)}`, "%00%00%00%00%00%00%00"];
  for (const passUrl of [
    corrected.passUrl,
    `${corrected.passUrl}/calendar.ics`,
    ...never.map((token) => `/pass/${token}`),
  ]) {
    const { status, body } = await open({ passUrl });
    assert.deepEqual([status, body], [404, dead.body]);
  }
});

test("guesses, openings and answers are limited apart, and no link is logged", async (t) => {
  const world = await worldFor(t, { environment: { LOG_LEVEL: "debug" }, expectsErrors: true });
  const site = await openSite(world);
  const [visit, other] = [await site.book(at("11:00", 1)), await site.book(at("12:00", 1))];
  const times = async (count, send) =>
    countStatuses(await Promise.all(Array.from({ length: count }, (_, turn) => send(turn))));

  assert.deepEqual(await times(61, (turn) => world.anonymous.get(`/pass/GUESSED${turn}`)), {
    404: 60,
    429: 1,
  });
  assert.deepEqual(await times(61, () => world.anonymous.get(visit.passUrl)), { 200: 60, 429: 1 });
  assert.deepEqual(await times(21, () => submitPass(world, other, { answer: "late" })), {
    303: 20,
    429: 1,
  });
  assert.ok(world.logLines.length > 0);
  assert.ok(!world.logLines.some((line) => line.includes(visit.passUrl)));
});

test("an agent can give a heads-up in the last hour, and the desk is alerted", async () => {
  const { site, visit } = await confirmed();
  const give = (body) => site.act(site.agent, visit, "heads-up", body);
  site.travelTo(at("10:45", 1));
  const { body } = await give({
    answer: "late",
    minutes: 20,
    was: { scheduledAt: visit.scheduledAt },
  });
  assert.deepEqual(body.headsUp, {
    answer: "late",
    minutes: 20,
    from: "agent",
    at: at("10:45", 1),
  });
  assert.match(
    (await site.noticesOf(site.staff, visit)).at(-1).text,
    /says that .* is running 20 min late/,
  );

  assert.ok(assertRefused(await give({ answer: "coming", minutes: 5 }), 422).fields.minutes);
  assertRefused(
    await give({ answer: "coming", was: { scheduledAt: at("15:00", 1) } }),
    409,
    "stale",
  );
  await site.insist(site.staff, visit, "complete");
  assertRefused(await give({ answer: "coming" }), 409, "wrong_status");
});

test("the page's colours are the app's", async () => {
  const read = (path) => readFile(new URL(path, import.meta.url), "utf8");
  const { colors } = JSON.parse(await read("../../app/src/constants/tokens.json"));
  const used = [
    ...(await read("../src/features/pass/page.css")).matchAll(/--(\w+)-?(\w+)?: (#\w+)/g),
  ];
  assert.ok(used.length > 0);
  for (const [, name, shade = "DEFAULT", value] of used) {
    assert.equal(value.toUpperCase(), colors[name][shade] ?? colors[name], name);
  }
});
