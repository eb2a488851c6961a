import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "./support/client.js";
import { openSales } from "./support/earnings.js";
import { at, openSite } from "./support/visits.js";
import { worldFor } from "./support/world.js";

const homeOf = (client) => client.ok.get("/home");

test("Home counts the month as Performance does, and a member sees only their own", async (t) => {
  const world = await worldFor(t);
  const { owner, agent, approved, pay } = await openSales(world);
  await pay(await approved(), 100_000);
  await world.lead(owner);
  await world.lead(await world.firm());

  const { month } = await homeOf(owner);
  const { members, ...performance } = await owner.ok.get("/performance");
  assert.deepEqual(month, performance);
  assert.deepEqual([month.leads, month.bookings, month.disbursed], [2, 1, 100_000]);

  const own = (await homeOf(agent)).month;
  assert.deepEqual([own.leads, own.bookings, "disbursed" in own], [1, 1, false]);
});

test("Home has the next three open visits in reach, soonest first", async (t) => {
  const world = await worldFor(t);
  const { owner, agent, book, insist } = await openSite(world);
  await insist(agent, await book(at("11:00")), "cancel");
  for (const days of [4, 2, 3]) await book(at("11:00", days));
  await book(at("11:00", 1), { by: owner });

  const timesOf = async (client) => (await homeOf(client)).visits.map((visit) => visit.scheduledAt);
  const onDays = (...days) => days.map((day) => at("11:00", day));
  assert.deepEqual(await timesOf(owner), onDays(1, 2, 3));
  assert.deepEqual(await timesOf(agent), onDays(2, 3, 4));
  assert.deepEqual(await timesOf(await world.firm()), []);
});

test("Home has the latest offer that still holds", async (t) => {
  const world = await worldFor(t);
  const owner = await world.firm();
  const publish = (title, validUntil) =>
    world.staff.ok.post("/offers", { title, body: "Details.", validUntil });
  assert.equal((await homeOf(owner)).offer, null);

  await publish("Long", "2030-01-31");
  await publish("Today only", "2030-01-07");
  world.travelTo(at("23:59:59"));
  assert.equal((await homeOf(owner)).offer.title, "Today only");
  world.travelTo(at("00:00", 1));
  assert.equal((await homeOf(owner)).offer.title, "Long");
});

test("staff see what waits for them, and an applicant has no Home", async (t) => {
  const world = await worldFor(t);
  const site = await openSite(world);
  await site.book(at("11:00", 1));
  await site.bookConfirmed(at("12:00", 1));
  const sales = await openSales(world);
  await sales.book();
  await sales.submitted();
  await sales.approved();
  await sales.approved();

  assert.deepEqual((await homeOf(world.staff)).waiting, {
    visits: 1,
    outcomesDue: 0,
    onboardings: 0,
    bookings: 1,
    invoices: 1,
    invoicesToPay: 2,
  });
  assertRefused(await (await world.signIn()).get("/home"), 403, "not_approved");
});

test("visits that ended unmarked do not keep the next ones off Home", async (t) => {
  const { agent, bookConfirmed, travelTo } = await openSite(await worldFor(t));
  for (const clock of ["11:00", "12:00", "13:00", "13:30", "17:00"]) await bookConfirmed(at(clock));
  travelTo(at("14:00"));
  const times = (await homeOf(agent)).visits.map(({ scheduledAt }) => scheduledAt);
  assert.deepEqual(times, [at("13:30"), at("17:00")]);
});
