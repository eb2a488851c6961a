// The agent's side of site visits, in a browser that is in Los Angeles with its clock a day wrong.
import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { formatVisitCode } from "#rules/visits/code";
import { at, openSite } from "../server/test/support/visits.js";
import { holdPolls } from "./support/activity.js";
import { SMALL_PHONE, startJourney } from "./support/journey.js";

const ABROAD = { zone: "America/Los_Angeles", clock: at("09:00", 1), viewport: SMALL_PHONE };

const start = async (t, visitRules) => {
  const world = await startJourney(t);
  const site = await openSite(world, visitRules);
  const lead = await world.lead(site.agent, { name: "Sneha Reddy", projectId: site.project.id });
  const open = async (path, options) => {
    const page = await world.open(site.agent, path, { ...ABROAD, ...options });
    const choice = (name) => page.getByRole("radio", { name: new RegExp(`^${name}`) });
    return Object.assign(page, { choice });
  };
  const openFormAt = async (time) => {
    const page = await open(`visits/schedule?leadId=${lead.id}`);
    await page.choice("Tue 8 Jan").click();
    await page.choice(time).click();
    return page;
  };
  const saved = async () => (await site.agent.ok.get(`/visits?leadId=${lead.id}`)).items;
  return { world, site, lead, open, openFormAt, saved };
};

const timesOf = (visits) => visits.map(({ scheduledAt, status }) => [scheduledAt, status]);

test("20:00 gets a validation error, and 11:00 the next day is requested", async (t) => {
  const { lead, open, saved } = await start(t);
  const page = await open(`visits/schedule?leadId=${lead.id}`);
  await page.see("Times are in India time");
  await page.soon(async () => assert.equal(await page.choice("Today 7 Jan").isChecked(), true));
  assert.equal(await page.choice("10:30 am").count(), 0);
  await page.see("Visits are booked at least 2 hours ahead.");
  await page.checkAccess();

  await page.choice("Tue 8 Jan").click();
  await page.button("Another time").click();
  for (const typed of ["20:00", "8 pm"]) {
    await page.field("Time").fill(typed);
    await page.button("Use this time").click();
    await page.see("Visits start between 9:00 am and 7:00 pm.");
    await page.button("7:00 pm").waitFor();
  }
  await page.checkAccess();
  await page.field("Time").fill("11:00");
  await page.button("Use this time").click();
  await page.see("Tomorrow, 11:00 am · 2 people");
  await page.button("Request visit").click();

  await page.see("Waiting for the site desk to confirm.");
  assert.deepEqual(timesOf(await saved()), [[at("11:00", 1), "requested"]]);
  await page.see("Requested for Tue 8 Jan, 11:00 am");
  await page.checkAccess();
});

test("from a lead, a visit tomorrow takes four taps, and a double tap makes one", async (t) => {
  const { lead, open, saved } = await start(t);
  const page = await open(`leads/${lead.id}`);
  await page.button("Schedule visit").click();
  await page.choice("Tue 8 Jan").click();
  await page.choice("4:30 pm").click();
  await page.button("Request visit").dblclick();

  await page.see("Code for the gate");
  assert.deepEqual(timesOf(await saved()), [[at("16:30", 1), "requested"]]);
});

/** Whether a tap on its lowest edge would reach it, with the screen as it opened. */
const isInReach = async (page, locator) => {
  await page.settle();
  return locator.evaluate((element) => {
    const { left, width, bottom } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(left + width / 2, bottom - 2));
  });
};

test("on a small phone the next visit and the times need no scrolling, and a second project follows", async (t) => {
  const { world, site, lead, saved } = await start(t);
  await world.project({ name: "Orchard Heights" });
  // At 9:00 sharp the app's clock, which runs, has already passed the last moment to book 11:00.
  world.travelTo(at("08:45"));
  const page = await world.open(site.owner, `visits/schedule?leadId=${lead.id}`, {
    viewport: SMALL_PHONE,
  });
  const noon = page.getByRole("radio", { name: /^12:00 pm/ });
  assert.equal(await isInReach(page, page.getByRole("radio", { name: /^11:00 am/ })), true);
  await noon.click();
  await page.button("Increase attendees").click();
  await page.button("Request visit").click();

  await page.button("Another project the same day").click();
  await page.button("Project: Orchard Heights").waitFor();
  await page.see("Today, 1:30 pm · 3 people");
  await page.button("Request visit").click();
  await page.see("Requested for Mon 7 Jan, 1:30 pm");
  assert.deepEqual(
    (await saved()).reverse().map(({ projectName, attendees }) => [projectName, attendees]),
    [
      [site.project.name, 3],
      ["Orchard Heights", 3],
    ],
  );

  await page.visit("");
  assert.equal(
    await isInReach(page, page.getByRole("button", { name: /12:00.*Sneha Reddy/ })),
    true,
  );
});

test("a slot lost while the form is open keeps the form and offers the nearest", async (t) => {
  const { site, world, openFormAt, saved } = await start(t, { slotCapacity: 1 });
  const page = await openFormAt("11:00 am");
  await page.field("Note for the desk").fill("Needs a wheelchair");
  await page.button("Increase attendees").click();
  await holdPolls(page);
  await site.book(at("11:00", 1), { by: await world.firm() });

  page.expectRefusal(409);
  await page.button("Request visit").click();
  await page.see("That slot is full.");
  await page.soon(async () => assert.equal(await page.choice("11:00 am, Full").isDisabled(), true));
  await page.button("11:30 am").click();
  await page.seeNo("That slot is full.");
  await page.button("Request visit").click();

  await page.see("Code for the gate");
  const [{ scheduledAt, note, attendees }] = await saved();
  assert.deepEqual([scheduledAt, note, attendees], [at("11:30", 1), "Needs a wheelchair", 3]);
});

test("a lost reply is found out, and the visit shows", async (t) => {
  const { openFormAt, saved } = await start(t, { slotCapacity: 1 });
  const page = await openFormAt("11:00 am");
  page.expectRefusal(0);
  const loseReply = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route((url) => url.pathname === "/visits", loseReply, { times: 1 });

  await page.button("Request visit").click();
  await page.see("Code for the gate");
  assert.deepEqual(timesOf(await saved()), [[at("11:00", 1), "requested"]]);
});

test("offline, the form needs a connection and sends nothing by itself", async (t) => {
  const { openFormAt, saved } = await start(t);
  const page = await openFormAt("11:00 am");
  await page.field("Note for the desk").fill("Coming by cab");
  await page.setOffline(true);
  await page.see("A visit needs a connection");
  await page.button("Request visit").click();

  await page.setOffline(false);
  await page.seeNo(/needs a connection|offline/);
  assert.deepEqual(await saved(), []);
  await page.button("Request visit").click();
  await page.see("Code for the gate");
  assert.equal((await saved())[0].note, "Coming by cab");
});

test("a lead that has a visit is offered its reschedule, on a day from the month view", async (t) => {
  const { site, lead, open, saved } = await start(t, { closedDates: ["2030-02-13"] });
  await site.bookConfirmed(at("11:00", 1), { lead });
  await site.book(at("15:00", 38));
  const page = await open(`visits/schedule?leadId=${lead.id}`);
  await page.button("Reschedule that visit").click();
  await page.soon(async () =>
    assert.equal(await page.choice("11:00 am, Current").isChecked(), true),
  );

  await page.button("Month view").click();
  await page.button("Later month").click();
  await page.soon(async () =>
    assert.equal(await page.button("Wednesday, February 13, Closed").isDisabled(), true),
  );
  await page.checkAccess();
  await page.button("Thursday, February 14").click();
  // A closing sheet gives the focus back, which can scroll the slots from under a click.
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await page.settle();
  await page.choice("3:30 pm").click();
  await page.see(/Overlaps Buyer \d+ at 3:00 pm/);
  await page.button("Save changes").click();

  await page.see("Visit updated");
  assert.deepEqual(timesOf(await saved()), [[at("15:30", 38), "requested"]]);
});

test("a visit is found, shared, added to a calendar, changed, cancelled and booked again", async (t) => {
  const { site, lead, open } = await start(t);
  const visit = await site.bookConfirmed(at("15:00"), { lead });
  await site.book(at("09:00", 1));
  const page = await open("leads?section=visits", {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await page.heading("Today, Mon 7 Jan").waitFor();
  await page.checkAccess();
  await page.getByLabel("Search visits", { exact: true }).fill(formatVisitCode(visit.code));
  await page.seeNo("Tomorrow, Tue 8 Jan");
  await page.getByRole("button", { name: /3:00 pm Sneha Reddy/ }).click();

  await page.see("Until Mon 7 Jan, 2:00 pm");
  await page.button("Share the details").click();
  await page.see("Copied");
  assert.match(await page.evaluate(() => navigator.clipboard.readText()), /Mon 7 Jan, 3:00 pm/);
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.button("Add to calendar").click(),
  ]);
  assert.match(await readFile(await download.path(), "utf8"), /DTSTART:20300107T093000Z\r\n/);

  await page.button("Change attendees").click();
  await page.button("Increase attendees").click();
  await page.button("Save").click();
  await page.see("Party changed to 3 people");
  await page.button("Cancel visit").click();
  await page.choice("Buyer can't come").click();
  await page.sheet().getByRole("button", { name: "Cancel visit" }).click();
  await page.see("This visit was cancelled. Reason: Buyer can't come");

  await page.button("Book again").click();
  await page.choice("3:00 pm, 4 left").click();
  await page.see("3:00 pm · 3 people");
  await page.button("Request visit").click();
  await page.see("Waiting for the site desk to confirm.");
});

test("a visit on Home opens offline, with its code", async (t) => {
  const { site, lead, open } = await start(t);
  const visit = await site.bookConfirmed(at("15:00"), { lead });
  const page = await open("");
  await page.see("Sneha Reddy");
  await page.setOffline(true);
  await page.getByRole("button", { name: /Sneha Reddy/ }).click();
  await page.see(formatVisitCode(visit.code));
  await page.see("The history needs a connection.");
});
