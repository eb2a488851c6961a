// The buyer's page, in a browser that runs no script of the page's.
import assert from "node:assert/strict";
import { test } from "node:test";
import jsQR from "jsqr";
import sharp from "sharp";
import { startReceiver } from "../server/test/support/receiver.js";
import { at, openSite } from "../server/test/support/visits.js";
import { findViolations } from "./support/accessibility.js";
import { nextPoll } from "./support/activity.js";
import { startAtSite } from "./support/desk.js";
import { startJourney } from "./support/journey.js";

const NARROW = { width: 320, height: 640 };
const LONG_NAME = "श्रीमती लक्ष्मीप्रिया वेंकटसुब्रह्मण्यम देशपांडे-कुलकर्णी चट्टोपाध्याय";

const scan = async (page) => {
  const picture = sharp(await page.screenshot())
    .ensureAlpha()
    .raw();
  const { data, info } = await picture.toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
};

test("the agent shares, the buyer answers on the page, and the agent and the desk see it", async (t) => {
  const { world, site, confirmed, openAgent, openDesk } = await startAtSite(t);
  const visit = await confirmed("Sneha Reddy", at("15:00"));
  const agent = await openAgent(`visits/${visit.id}`, {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  const shared = async (button) => {
    await agent.button(button).click();
    await agent.see("Copied");
    return agent.evaluate(() => navigator.clipboard.readText());
  };
  const message = await shared("Share the details");
  assert.match(message, new RegExp(`^Hello Sneha Reddy, .*3:00 pm.*${site.agent.name}`));
  const desk = await openDesk("desk");
  await desk.seeOn("Sneha Reddy", "Confirmed");

  const buyer = await world.open(null, message.split(" ").at(-1), {
    viewport: NARROW,
    javaScriptEnabled: false,
  });
  assert.equal(await scan(buyer), visit.code);
  await buyer.button("I need another day").click();
  await buyer.see("Your agent has been told");
  await nextPoll(agent, desk);
  await agent.see("From the buyer · Today, 9:00 am");
  await desk.seeOn("Sneha Reddy", "Needs another day");

  site.travelTo(at("14:30"));
  await nextPoll(agent);
  await agent.button("Give a heads-up").click();
  await agent.choice("Running late").click();
  await agent.choice("20 min").click();
  await agent.checkAccess();
  await agent.shot("pass/heads-up-sheet");
  await agent.pressInSheet("Tell the desk");
  await nextPoll(desk);
  await desk.seeOn("Sneha Reddy", "20 min late");
  await desk.shot("pass/desk");
  await agent.shot("pass/agent");
  await agent.visit("leads?section=visits");
  await agent.see("20 min late");
  await agent.shot("pass/card");

  await site.insist(site.staff, visit, "cancel", { reason: "The site is flooded" });
  buyer.expectRefusal(409);
  await buyer.button("I'm coming").click();
  await buyer.see("This visit was cancelled");
  await agent.visit(`visits/${visit.id}`);
  assert.match(await shared("Share the cancellation"), /is cancelled/);
});

test("the page fits 320 px and is accessible in every state, and asks for nothing else", async (t) => {
  const receiver = await startReceiver();
  t.after(receiver.close);
  const world = await startJourney(t, { environment: receiver.environment });
  const site = await openSite(world);
  const book = async (when, ...actions) => {
    const visit = await site.book(when, {
      lead: await world.lead(site.agent, { name: LONG_NAME }),
    });
    for (const action of actions) await site.insist(site.staff, visit, action, { reason: "Rain" });
    return visit;
  };
  const visits = {
    Requested: await book(at("11:00", 3)),
    Confirmed: await book(at("12:30", 2), "confirm"),
    Cancelled: await book(at("11:00", 3), "cancel"),
    Completed: await book(at("12:00"), "complete"),
    "Not confirmed": await book(at("12:00")),
    Past: await book(at("12:00"), "confirm"),
    Missed: await book(at("12:00"), "confirm"),
    "This link has ended": { passUrl: "/pass/ENDED00" },
  };
  site.travelTo(at("10:00", 1));
  await site.insist(site.staff, visits.Missed, "no-show");

  const page = await world.open(null, world.origin + visits.Requested.passUrl, {
    viewport: NARROW,
    refusals: [404],
  });
  const asked = [];
  page.on("request", (request) => asked.push(new URL(request.url()).pathname));
  const inspect = async (text) => {
    await page.see(text);
    assert.deepEqual(await findViolations(page), [], text);
    assert.equal(await page.evaluate(() => document.documentElement.scrollWidth), NARROW.width);
    await page.shot(`pass/${text}`, { fullPage: true });
  };
  for (const [text, { passUrl }] of Object.entries(visits)) {
    await page.visit(world.origin + passUrl);
    await inspect(text);
  }
  assert.deepEqual(
    asked,
    Object.values(visits).map(({ passUrl }) => passUrl),
  );

  await page.visit(world.origin + visits.Confirmed.passUrl);
  await page.button("I'm coming").click();
  await page.button("Stop the messages").click();
  await inspect("are stopped");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("link", { name: "Add to calendar" }).click(),
  ]);
  assert.equal(download.suggestedFilename(), "site-visit.ics");
});
