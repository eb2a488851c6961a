import assert from "node:assert/strict";
import { test } from "node:test";
import { at } from "../server/test/support/visits.js";
import { startAtSite } from "./support/desk.js";
import { SMALL_PHONE } from "./support/journey.js";

test("several requests are confirmed at once, and one is rejected", async (t) => {
  const { site, request, openDesk } = await startAtSite(t);
  const visits = [];
  for (const [name, clock] of [
    ["Asha", "11:00"],
    ["Bala", "12:00"],
    ["Chitra", "13:00"],
  ]) {
    visits.push(await request(name, at(clock, 1)));
  }
  const desk = await openDesk("review?section=requests", { viewport: SMALL_PHONE });

  await desk.button("Select all").click();
  await desk.getByRole("checkbox", { name: "Select Bala" }).click();
  await desk.checkAccess();
  await desk.button("Confirm 2").click();
  await desk.see("1 request waiting");
  await desk.button("Reject: Bala").click();
  await desk.choice("The show flat is not available").click();
  await desk.pressInSheet("Reject request");
  await desk.see("No requests waiting");

  const saved = await Promise.all(visits.map(site.read));
  assert.deepEqual(
    saved.map(({ status, cancelReason }) => cancelReason ?? status),
    ["confirmed", "The show flat is not available", "confirmed"],
  );
});

test("a walk-in goes to the firm that the desk chooses, and can be undone", async (t) => {
  const { world, site, leadCalled, openDesk } = await startAtSite(t);
  const rival = await world.firm({ firmName: "Keystone Homes" });
  const buyer = { phone: "9812345678" };
  await site.walkIn((await leadCalled("S. Reddy", buyer, rival)).id);
  const lead = await leadCalled("Sneha Reddy", buyer);
  const leadStatus = () => site.leadStatus({ leadId: lead.id });
  site.travelTo(at("16:10", 1));
  const desk = await openDesk("desk", { viewport: SMALL_PHONE });
  await desk.see("No visits on this day");

  await desk.button("Walk-in").click();
  await desk.field("Buyer's phone").fill("98123");
  await desk.button("Record walk-in").click();
  await desk.sheet().getByRole("alert").waitFor();
  await desk.field("Buyer's phone").fill("98123 00000");
  await desk.see("No firm has this buyer as a lead");
  await desk.field("Buyer's phone").fill("098123-45678");
  await desk.see("Keystone Homes brought this buyer first, on 7 Jan 2030, 9:00 am.");
  await desk.button("Record walk-in").click();
  await desk.see("Choose who brings the buyer");
  await desk.checkAccess();
  await desk.choice("Firm \\d").click();
  await desk.pressInSheet("Record walk-in");

  await desk.seeOn("Sneha Reddy", "In at 4:10 pm");
  await desk.seeOn("Sneha Reddy", "Keystone Homes brought this buyer first");
  assert.equal(await leadStatus(), "visited");

  await desk.button("Undo: Sneha Reddy").click();
  await desk.choice("Cancelled · 1").click();
  await desk.seeOn("Sneha Reddy", "Walk-in recorded by mistake");
  assert.equal(await leadStatus(), "new");
});

test("an earlier day's visit stays in sight until it is marked, and a slip is undone", async (t) => {
  const { site, confirmed, openDesk, actionsOn } = await startAtSite(t);
  const visit = await confirmed("Tarun Das", at("17:30"));
  await site.staff.ok.post(`/partners/${site.owner.partnerId}/suspend`, { reason: "Under review" });
  site.travelTo(at("10:00", 2));
  const desk = await openDesk("desk");

  await desk.getByText("1 earlier visit needs an outcome").click();
  await desk.seeOn("Tarun Das", "This firm is suspended.");
  await desk.button("No-show: Tarun Das").click();
  await desk.see("Earlier visits are all marked");
  await desk.button("Undo: Tarun Das").click();
  await desk.see("1 earlier visit needs an outcome");
  await desk.button("Check in: Tarun Das").click();
  await desk.choice("They came on Mon 7 Jan").click();
  await desk.pressInSheet("Record the arrival");
  await desk.see("Earlier visits are all marked");
  assert.deepEqual((await actionsOn(visit)).slice(2), ["no-show", "undo", "complete"]);
});

test("new rules show the visits affected first, and the desk then moves or cancels them", async (t) => {
  const { site, request, confirmed, openDesk } = await startAtSite(t);
  const late = await confirmed("Asha", at("18:30", 1));
  const onHoliday = await request("Bala", at("11:00", 2));
  await confirmed("Chitra", at("11:00", 1));
  const savedRules = async () =>
    (await site.staff.ok.get(`/projects/${site.project.id}`)).visitRules;
  const desk = await openDesk("desk");

  await desk.button("Visit rules").click();
  await desk.see("Every booked visit fits these rules.");
  await desk.button("Last slot: 7:00 pm").click();
  await desk.choice("5:00 pm").click();
  await desk.see("1 visit would be affected");
  await desk.getByRole("checkbox", { name: "Fri" }).click();
  await desk.button("Close dates").click();
  await desk.getByRole("checkbox", { name: "Wednesday 9 January" }).click();
  await desk.checkAccess();
  await desk.pressInSheet("Done");
  await desk.see("The site is closed on Wed 9 Jan.");
  await desk.checkAccess();

  await desk.button("Save rules").click();
  await desk.heading("2 visits will not fit").waitFor();
  assert.equal((await savedRules()).lastSlot, "19:00");
  await desk.pressInSheet("Save anyway");
  await desk.see("2 visits do not fit");
  assert.deepEqual(await savedRules(), {
    firstSlot: "09:00",
    lastSlot: "17:00",
    slotCapacity: 4,
    weeklyOff: ["friday"],
    closedDates: ["2030-01-09"],
    specialDates: [],
    autoConfirm: false,
    claimDays: 90,
  });
  const [flag] = (await site.read(late)).flags;
  assert.equal(flag.code, "outside_rules");

  await desk.button("Cancel: Bala").click();
  await desk.choice("The site is closed then").click();
  await desk.pressInSheet("Cancel visit");
  await desk.button("Move: Asha").click();
  await desk.choice("5:00 pm").click();
  await desk.choice("The site is closed then").click();
  await desk.button("Save changes").click();
  await desk.see("Every booked visit fits these rules.");
  assert.equal((await site.read(onHoliday)).status, "cancelled");
  assert.equal((await site.read(late)).scheduledAt, at("17:00", 1));
});

test("offline, the day stays readable, and a check-in keeps its note for a retry", async (t) => {
  const { site, confirmed, openDesk } = await startAtSite(t);
  const visit = await confirmed("Lata Pillai", at("12:00"));
  const desk = await openDesk("desk", { viewport: SMALL_PHONE });
  await desk.seeOn("Lata Pillai", "Confirmed");

  await desk.setOffline(true);
  await desk.getByRole("searchbox").fill("lata");
  await desk.seeOn("Lata Pillai", "Mon 7 Jan, 12:00 pm");
  await desk.button("Check in: Lata Pillai").click();
  await desk.field("Outcome note").fill("Came with her son.");
  await desk.button("Check in").click();
  await desk
    .sheet()
    .getByText(/offline/)
    .waitFor();
  await desk.setOffline(false);
  await desk.seeNo("Showing what was last saved");
  assert.equal((await site.read(visit)).status, "confirmed");

  await desk.pressInSheet("Check in");
  assert.equal((await site.read(visit)).outcomeNote, "Came with her son.");
});

test("the desk remembers its project, and turns to any day", async (t) => {
  const { world, site, openDesk } = await startAtSite(t);
  const other = await world.project({ name: "Zenith Towers" });
  await site.staff.ok.patch(`/projects/${other.id}/visit-rules`, { weeklyOff: ["sunday"] });
  const desk = await openDesk("desk");

  await desk.button(`Project: ${site.project.name}`).click();
  await desk.choice("Zenith Towers").click();
  await desk.button("Day: Today, Mon 7 Jan").click();
  await desk.choice("Sunday 13 January").click();
  await desk.see("The site is closed on Sundays.");

  await desk.reload();
  await desk.button("Project: Zenith Towers").waitFor();
  await desk.button("Day: Today, Mon 7 Jan").waitFor();
});

test("changing only a request's party confirms it", async (t) => {
  const { site, request, openDesk } = await startAtSite(t);
  const visit = await request("Asha", at("11:00", 1));
  const desk = await openDesk("review?section=requests");

  await desk.button("Move: Asha").click();
  await desk.button("Increase attendees").click();
  await desk.button("Save changes").click();
  await desk.see("No requests waiting");
  const { status, attendees } = await site.read(visit);
  assert.deepEqual([status, attendees], ["confirmed", 3]);
});
