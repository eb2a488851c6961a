// The agent and the site desk, each in a window that is never reloaded.
import assert from "node:assert/strict";
import { test } from "node:test";
import { formatVisitCode } from "#rules/visits/code";
import { at } from "../server/test/support/visits.js";
import { nextPoll } from "./support/activity.js";
import { startAtSite } from "./support/desk.js";
import { SMALL_PHONE } from "./support/journey.js";

test("request, confirm, reschedule, confirm, check in", async (t) => {
  const { site, leadCalled, openAgent, openDesk, actionsOn } = await startAtSite(t);
  const lead = await leadCalled("Sneha Reddy");
  const desk = await openDesk("review?section=requests");
  await desk.see("No requests waiting");
  const agent = await openAgent(`visits/schedule?leadId=${lead.id}`);

  await agent.choice("Tue 8 Jan").click();
  await agent.choice("11:00 am").click();
  await agent.button("Request visit").click();
  await agent.see("Waiting for the site desk to confirm.");
  const [visit] = (await site.agent.ok.get("/visits")).items;

  await nextPoll(desk);
  await desk.heading("Tomorrow").waitFor();
  for (const fact of ["11:00 am", "1 of 4 booked", "2 people", site.agent.name]) {
    await desk.seeOn("Sneha Reddy", fact);
  }
  await desk.checkAccess();
  await desk.button("Confirm: Sneha Reddy").click();
  await desk.see("No requests waiting");
  await nextPoll(agent);
  await agent.see("The site desk is expecting");
  assert.equal(await site.leadStatus(visit), "visit_scheduled");

  await agent.button("Reschedule").click();
  await agent.choice("Today 7 Jan").click();
  await agent.choice("3:00 pm").click();
  await agent.button("Save changes").click();
  await agent.see("Waiting for the site desk to confirm.");

  await nextPoll(desk);
  await desk.heading("Today").waitFor();
  await desk.seeOn("Sneha Reddy", "3:00 pm");
  await desk.button("Confirm: Sneha Reddy").click();
  await desk.see("No requests waiting");
  await nextPoll(agent);
  await agent.see("The site desk is expecting");

  site.travelTo(at("15:05"));
  await desk.openTab("Desk");
  await desk.group("3:00 pm").getByText("Now").waitFor();
  await desk.checkAccess();
  await desk.getByRole("searchbox").fill(formatVisitCode(visit.code).toLowerCase());
  await desk.seeOn("Sneha Reddy", "Mon 7 Jan, 3:00 pm");
  await desk.button("Check in: Sneha Reddy").click();
  await desk.button("Increase people who came").click();
  await desk.field("Outcome note").fill("Liked the corner flat.");
  await desk.checkAccess();
  await desk.pressInSheet("Check in");
  await desk.seeOn("Sneha Reddy", "In at 3:05 pm");

  await nextPoll(agent);
  await agent.see("Checked in, 3 people");
  await agent.see("Liked the corner flat.");
  const expected = ["request", "confirm", "reschedule", "confirm", "complete"];
  assert.deepEqual(await actionsOn(visit), expected);
  assert.equal(await site.leadStatus(visit), "visited");
});

test("the agent cancels one visit, and the desk marks another a no-show", async (t) => {
  const { site, confirmed, openAgent, openDesk, actionsOn } = await startAtSite(t);
  const dropped = await confirmed("Karan Bose", at("12:00"));
  const missed = await confirmed("Lata Pillai", at("12:00"));
  const desk = await openDesk("desk", { viewport: SMALL_PHONE });
  await desk.see("2 of 4 booked");
  assert.equal(await desk.button("No-show: Lata Pillai").count(), 0);
  const agent = await openAgent(`visits/${dropped.id}`);

  await agent.button("Cancel visit").click();
  await agent.choice("Buyer can't come").click();
  await agent.pressInSheet("Cancel visit");
  await nextPoll(desk);
  await desk.see("1 of 4 booked");
  await desk.choice("Cancelled · 1").click();
  await desk.seeOn("Karan Bose", "Buyer can't come");
  await desk.choice("Booked · 1").click();

  await agent.visit(`visits/${missed.id}`);
  await agent.see("The site desk is expecting");
  site.travelTo(at("12:40"));
  await nextPoll(desk);
  await desk.seeOn("Lata Pillai", "Late");
  await desk.checkAccess();
  await desk.button("No-show: Lata Pillai").click();
  await desk.button("Undo: Lata Pillai").waitFor();

  await nextPoll(agent);
  await agent.see("The site desk recorded that the buyer did not come.");
  await agent.button("Book again").waitFor();
  assert.deepEqual(await actionsOn(dropped), ["request", "confirm", "cancel"]);
  assert.deepEqual(await actionsOn(missed), ["request", "confirm", "no-show"]);
});

test("the desk moves a request into a full slot, then cancels it from its screen", async (t) => {
  const { site, request, confirmed, openAgent, openDesk } = await startAtSite(t, {
    slotCapacity: 1,
  });
  const visit = await request("Nisha Rao", at("12:00", 1));
  await confirmed("Tarun Das", at("16:00", 1));
  const agent = await openAgent(`visits/${visit.id}`);
  const desk = await openDesk("review?section=requests");

  await desk.button("Move: Nisha Rao").click();
  await desk.choice("4:00 pm, Full").click();
  desk.expectRefusal(422);
  await desk.button("Save changes").click();
  await desk.see("Give the agent a reason.");
  await desk.choice("As the buyer asked").click();
  await desk.button("Save changes").click();
  await desk.see("No requests waiting");
  await nextPoll(agent);
  await agent.see("Moved to Tue 8 Jan, 4:00 pm");

  await desk.openTab("Desk");
  await desk.button("Day after").click();
  await desk.see("2 of 1, overbooked");
  await desk.getByRole("button", { name: /^Nisha Rao/ }).click();
  await desk.button("Move to another time").waitFor();
  assert.equal(await desk.button("Check in").count(), 0);
  await desk.checkAccess();
  await desk.button("Cancel visit").click();
  await desk.choice("Bad weather").click();
  await desk.pressInSheet("Cancel visit");

  await nextPoll(agent);
  await agent.see("Reason: Bad weather");
  assert.equal((await site.read(visit)).status, "cancelled");
});
