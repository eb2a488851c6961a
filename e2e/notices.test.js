import assert from "node:assert/strict";
import { test } from "node:test";
import { at, openSite } from "../server/test/support/visits.js";
import { holdPolls, nextPoll } from "./support/activity.js";
import { startJourney } from "./support/journey.js";

const publish = (world, title) =>
  world.staff.ok.post("/offers", { title, body: "On every booking.", validUntil: "2030-02-28" });

test("a confirmed visit reaches the agent's open Home, and its notice opens the visit", async (t) => {
  const world = await startJourney(t);
  const { agent, staff, book, insist } = await openSite(world);
  const visit = await book(at("11:00", 1));
  await agent.ok.post("/notices/read-all");
  const page = await world.open(agent);
  await page.getByRole("button", { name: /11:00 am.*Requested/ }).waitFor();

  await insist(staff, visit, "confirm");
  await nextPoll(page);
  await page.getByRole("button", { name: /11:00 am.*Confirmed/ }).waitFor();
  await page.button("Notifications, 1 unread").click();
  await page.checkAccess();
  await page.getByRole("button", { name: /^Unread\./ }).click();
  await page.waitForURL(`**/visits/${visit.id}`);

  await page.button("Back").click();
  await page.button("Back").click();
  await page.button("Notifications").waitFor();
});

test("a muted topic raises no alert, and all can be marked read", async (t) => {
  const world = await startJourney(t);
  const owner = await world.firm();
  const page = await world.open(owner, "profile/notifications");
  await holdPolls(page);
  const alerts = page.getByRole("status");
  await publish(world, "Loud offer");
  await nextPoll(page);
  await alerts.getByText("Loud offer").waitFor();

  await Promise.all([
    page.waitForResponse((reply) => reply.request().method() === "PATCH"),
    page.getByRole("switch", { name: "Offers and project news" }).click(),
  ]);
  await publish(world, "Quiet offer");
  await Promise.all([
    page.waitForResponse(
      async (reply) => /notices/.test(reply.url()) && /Quiet/.test(await reply.text()),
    ),
    nextPoll(page),
  ]);
  await page.settle();
  assert.equal(await alerts.getByText("Quiet offer").count(), 0);

  await page.visit("notifications");
  await page.see("Quiet offer");
  const unread = page.getByRole("button", { name: /^Unread\./ });
  assert.equal(await unread.filter({ hasText: "Loud offer" }).count(), 1);
  assert.equal(await unread.filter({ hasText: "Quiet offer" }).count(), 0);

  await page.button("Mark all read").click();
  await unread.first().waitFor({ state: "detached" });
  assert.equal((await owner.ok.get("/notices")).unreadCount, 0);
});

test("a setting that could not be saved goes back, and says so", async (t) => {
  const world = await startJourney(t);
  const page = await world.open(await world.firm(), "profile/notifications");
  const reminders = page.getByRole("switch", { name: "Visit reminders" });
  await reminders.waitFor();

  await page.setOffline(true);
  await reminders.click();
  await page.see("Connect to the internet and try again.");
  await reminders.and(page.getByRole("switch", { checked: true })).waitFor();
});
