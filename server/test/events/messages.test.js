import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { HOUR, MINUTE, formatMoment } from "#rules/time";
import { formatVisitCode } from "#rules/visits/code";
import { siteWithReceiver, submitPass } from "../support/events.js";
import { at } from "../support/visits.js";

/** `["visit.confirmed: buyer agent", …]` */
const summarise = (events) =>
  events.map(({ type, messages }) =>
    `${type}: ${messages.map((one) => one.audience).join(" ")}`.trim(),
  );
const sent = async (site) => summarise(await site.deliver());

const confirmedSite = async (t, scheduledAt) => {
  const site = await siteWithReceiver(t);
  const visit = await site.bookConfirmed(scheduledAt);
  await site.deliver();
  return { site, visit };
};

test("the buyer hears of each change with the link, and the agent of what the desk did", async (t) => {
  const site = await siteWithReceiver(t);
  const visit = await site.bookConfirmed(at("11:00", 2));
  const details = `Details: https://partners.example.com${visit.passUrl}`;
  const gate = `Gate code: ${formatVisitCode(visit.code)}.`;
  const yours = `Your visit to ${visit.projectName}`;
  assert.deepEqual((await site.deliver()).at(-1).messages, [
    {
      to: visit.leadPhone,
      audience: "buyer",
      text: `${yours} is confirmed for Wed 9 Jan, 11:00 am. ${gate} ${details}`,
    },
    {
      to: site.agent.phone,
      audience: "agent",
      text: (await site.noticesOf(site.agent, visit)).at(-1).text,
    },
  ]);

  await site.insist(site.owner, visit, "reschedule", { scheduledAt: at("15:00", 2) });
  const [moved] = await site.deliver();
  assert.deepEqual(
    moved.messages.map(({ text }) => text),
    [`${yours} has moved to Wed 9 Jan, 3:00 pm. The site desk has yet to confirm it. ${details}`],
  );

  await site.insist(site.staff, visit, "cancel", { reason: "Not a serious buyer" });
  const [toBuyer, toAgent] = (await site.deliver())[0].messages;
  assert.ok(toBuyer.text.includes("is cancelled") && toBuyer.text.endsWith(details));
  assert.doesNotMatch(toBuyer.text, /serious/);
  assert.match(toAgent.text, /serious/);
});

test("with no public address, the buyer gets the code and no link", async (t) => {
  const site = await siteWithReceiver(t, { PUBLIC_URL: "" });
  const visit = await site.bookConfirmed(at("11:00", 2));
  const [{ text }] = (await site.deliver()).at(-1).messages;
  assert.ok(text.endsWith(`Gate code: ${formatVisitCode(visit.code)}.`), text);
});

test("both are reminded a day and two hours before, the buyer not before eight", async (t) => {
  const { site } = await confirmedSite(t, at("09:00", 2));
  const reminded = [];
  for (const moment of [at("09:00", 1), at("07:00", 2), at("07:59", 2), at("08:00", 2)]) {
    await site.runAt(moment);
    reminded.push(await sent(site));
  }
  assert.deepEqual(reminded, [
    ["visit.reminder: buyer agent"],
    ["visit.reminder: agent"],
    [],
    ["visit.reminder: buyer"],
  ]);
  const { items } = await site.agent.ok.get("/notices");
  assert.equal(items.filter(({ type }) => type === "visit_reminder").length, 2);
});

test("a reminder that is held up into the night does not wake the buyer", async (t) => {
  const { site } = await confirmedSite(t, at("19:00", 2));
  await site.runAt(at("19:00", 1));
  site.travelTo(at("21:00", 1));
  assert.deepEqual(await sent(site), ["visit.reminder: agent"]);
});

test("a reminder is dropped once the next is due, or the visit has moved or begun", async (t) => {
  const { site, visit } = await confirmedSite(t, at("15:00", 2));
  await site.runAt(at("15:00", 1));
  await site.runAt(at("13:00", 2));
  assert.deepEqual(await sent(site), ["visit.reminder: buyer agent"]);

  const move = (day) =>
    site.insist(site.staff, visit, "reschedule", { scheduledAt: at("15:00", day), reason: "Rain" });
  await move(4);
  await site.runAt(at("15:00", 3));
  await move(6);
  assert.deepEqual(await sent(site), ["visit.rescheduled:", "visit.rescheduled: buyer agent"]);

  await site.runAt(at("13:00", 6));
  site.travelTo(at("15:00", 6));
  assert.deepEqual(await sent(site), []);
});

test("after an outage every event arrives, with only the messages that are still true", async (t) => {
  const site = await siteWithReceiver(t);
  site.receiver.answer = () => 503;
  const visit = await site.bookConfirmed(at("11:00", 2));
  await site.deliver();
  await site.insist(site.agent, visit, "cancel");
  await site.agent.ok.patch(`/leads/${visit.leadId}`, { phone: "9811122233" });

  site.receiver.answer = () => 204;
  site.wait(MINUTE);
  const events = await site.deliver();
  assert.deepEqual(summarise(events), [
    "visit.requested:",
    "visit.confirmed:",
    "visit.cancelled: buyer",
  ]);
  const [{ to, text }] = events[2].messages;
  assert.equal(to, "+919811122233");
  assert.ok(text.endsWith((await site.read(visit)).passUrl));
});

test("a muted topic sends the agent nothing, and the owner stands in for one who has left", async (t) => {
  const { site, visit } = await confirmedSite(t, at("15:00", 2));
  await site.agent.ok.patch("/me", { mutedTopics: ["reminders"] });
  await site.runAt(at("15:00", 1));
  await submitPass(site.world, visit, { answer: "coming" });
  assert.deepEqual(await sent(site), ["visit.reminder: buyer", "visit.heads_up: agent"]);

  await site.owner.ok.post(`/members/${site.agent.id}/deactivate`);
  await submitPass(site.world, visit, { answer: "late" });
  assert.deepEqual(
    (await site.deliver())[0].messages.map(({ to }) => to),
    [site.owner.phone],
  );
});

test("a buyer can stop one firm's messages, which no other firm can see or undo", async (t) => {
  const { site, visit } = await confirmedSite(t, at("15:00", 2));
  const { world } = site;
  const rival = await world.firm();
  const lead = await world.lead(rival, { phone: visit.leadPhone });
  const rivalVisit = await site.book(at("12:00", 5), { by: rival, lead });
  await site.deliver();

  assert.equal((await submitPass(world, visit, { messages: "stop" })).status, 303);
  assert.match(await world.anonymous.ok.get(visit.passUrl), /are stopped/);
  assert.doesNotMatch(await world.anonymous.ok.get(rivalVisit.passUrl), /are stopped/);
  await submitPass(world, rivalVisit, { messages: "resume" });
  await site.runAt(at("15:00", 1));
  assert.deepEqual(await sent(site), ["visit.reminder: agent"]);

  await submitPass(world, visit, { messages: "resume" });
  await site.runAt(at("13:00", 2));
  assert.deepEqual(await sent(site), ["visit.reminder: buyer agent"]);
});

test("a firm's own acts send one number ten messages a day, and the desk's still go", async (t) => {
  const site = await siteWithReceiver(t);
  const { world, agent, staff } = site;
  await site.setRules({ autoConfirm: true });
  const toBuyers = async () =>
    (await site.deliver()).flatMap(({ messages }) =>
      messages.filter(({ audience }) => audience === "buyer").map(({ text }) => text),
    );
  const move = async (by, visit, day) => {
    await site.insist(by, visit, "reschedule", { scheduledAt: at("11:00", day), reason: "Rain" });
    return toBuyers();
  };

  const lead = await world.lead(agent);
  const texts = [];
  for (let round = 0; round < 4; round += 1) {
    const visit = await site.book(at("11:00", 3), { lead });
    texts.push(...(await toBuyers()), ...(await move(agent, visit, 4)));
    await site.insist(agent, visit, "cancel");
    texts.push(...(await toBuyers()));
  }
  assert.deepEqual(
    texts.map((text) => text.includes("check with your agent")),
    [...Array(9).fill(false), true],
  );

  const visit = await site.book(at("11:00", 3), { lead });
  assert.deepEqual(await toBuyers(), []);
  assert.equal((await move(staff, visit, 4)).length, 1);
  const rival = await world.firm();
  await site.book(at("12:00", 5), {
    by: rival,
    lead: await world.lead(rival, { phone: lead.phone }),
  });
  assert.equal((await toBuyers()).length, 1);
  site.travelTo(at("09:00", 1));
  assert.equal((await move(agent, visit, 6)).length, 1);
});

test("each of the desk's acts gives its event, and tells only whom it should", async (t) => {
  const site = await siteWithReceiver(t);
  const { world, agent, staff, project } = site;
  const booked = await site.book(at("11:00", 2), { by: staff, lead: await world.lead(agent) });
  assert.deepEqual(await sent(site), ["visit.confirmed: buyer agent"]);

  const asked = await site.book(at("12:00", 2));
  await site.deliver();
  const visits = [booked, asked].map(({ id }) => ({ id }));
  const onBoth = async (action, details) => {
    await staff.ok.post(`/visits/${action}`, { visits, ...details });
    return sent(site);
  };
  const twice = (summary) => [summary, summary];
  assert.deepEqual(await onBoth("confirm"), ["visit.confirmed: buyer agent"]);
  assert.deepEqual(
    await onBoth("move", { date: "2030-01-10", reason: "Rain" }),
    twice("visit.rescheduled: buyer agent"),
  );
  assert.deepEqual(
    await onBoth("cancel", { reason: "Rain" }),
    twice("visit.cancelled: buyer agent"),
  );

  await site.setRules({ autoConfirm: true });
  const automatic = await site.book(at("11:00", 2));
  assert.deepEqual(await sent(site), ["visit.requested:", "visit.confirmed: buyer agent"]);
  await site.insist(agent, automatic, "reschedule", { scheduledAt: at("15:00", 2) });
  assert.deepEqual(await sent(site), ["visit.rescheduled:", "visit.confirmed: buyer agent"]);

  const { body: walkedIn } = await site.walkIn(booked.leadId);
  await site.insist(staff, walkedIn, "feedback", { interest: "hot" });
  assert.deepEqual(await sent(site), ["visit.completed: agent", "visit.feedback: agent"]);

  const stranger = { name: "Ira Sen", phone: "9812345670", projectId: project.id, direct: true };
  const direct = await staff.ok.post("/visits/walk-in", stranger);
  await staff.ok.post(`/direct-visits/${direct.id}/feedback`, { interest: "warm" });
  await staff.ok.post(`/direct-visits/${direct.id}/undo`);
  assert.deepEqual(await sent(site), [
    "direct_visit.completed:",
    "direct_visit.feedback:",
    "direct_visit.undone:",
  ]);
});

test("the owner hears of approval, rejection and expiry", async (t) => {
  const site = await siteWithReceiver(t);
  const { world, staff } = site;
  const toOwners = async () =>
    (await site.deliver()).flatMap(({ type, messages }) =>
      messages.map(({ to, audience }) => [type, audience, to]),
    );

  const refused = await world.applicant();
  await staff.ok.post(`/partners/${refused.partnerId}/reject`, { reason: "Blurred" });
  assert.deepEqual(await toOwners(), [["partner.rejected", "owner", refused.phone]]);
  const owner = await world.firm({ reraExpiry: "2030-03-01" });
  await world.member(owner);
  assert.deepEqual(await toOwners(), [["partner.approved", "owner", owner.phone]]);
  await site.runAt(at("10:00", 30));
  assert.deepEqual(await toOwners(), [["partner.expiring", "owner", owner.phone]]);
  await site.runAt(at("10:00", 60));
  assert.deepEqual(await toOwners(), [["partner.expired", "owner", owner.phone]]);
});

test("whatever is done while the receiver comes and goes, the buyer is sent only what is true", async (t) => {
  const site = await siteWithReceiver(t);
  const { agent, staff, receiver } = site;
  const move = (by) => (visit, day) =>
    site.act(by, visit, "reschedule", { scheduledAt: at("11:00", day), reason: "Rain" });
  const STEPS = {
    confirm: (visit) => site.act(staff, visit, "confirm"),
    agentMoves: move(agent),
    deskMoves: move(staff),
    cancel: (visit) => site.act(agent, visit, "cancel"),
    receiverFails: () => (receiver.answer = () => 500),
    receiverMends: () => (receiver.answer = () => 204),
  };
  await site.setRules({ slotCapacity: 50 });
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.integer({ min: 3, max: 5 }));

  for (const steps of fc.sample(fc.array(step, { minLength: 6, maxLength: 8 }), {
    seed: 3,
    numRuns: 8,
  })) {
    const visit = await site.book(at("11:00", 3));
    const versions = [];
    for (const [name, day] of [...steps, ["receiverMends"]]) {
      await STEPS[name](visit, day);
      site.wait(HOUR);
      const [events, { status, scheduledAt }] = [await site.deliver(), await site.read(visit)];
      versions.push(...events.map(({ data }) => data.version));
      for (const { text } of events.flatMap(({ messages }) =>
        messages.filter(({ audience }) => audience === "buyer"),
      )) {
        assert.ok(text.includes(formatMoment(scheduledAt)), text);
        assert.equal(text.includes("is cancelled"), status === "cancelled", text);
        assert.equal(text.includes("Gate code"), status === "confirmed", text);
      }
    }
    assert.deepEqual(
      versions,
      (await site.read(visit)).history.map(({ version }) => version),
    );
  }
});
