// A launch weekend: hundreds of visits, handled together.
import assert from "node:assert/strict";
import { test } from "node:test";
import { SLOT_CLOCKS } from "#rules/visits/slots";
import { at } from "../server/test/support/visits.js";
import { holdPolls } from "./support/activity.js";
import { startAtSite } from "./support/desk.js";

const ROOMY = { slotCapacity: 30 };
const nameOf = (index) => `Buyer ${String(index + 1).padStart(3, "0")}`;

/** Visits in the order of their times, spread over tomorrow. */
const fillTomorrow = async (book, count) => {
  const visits = [];
  for (let index = 0; index < count; index += 1) {
    const clock = SLOT_CLOCKS[Math.floor((index * SLOT_CLOCKS.length) / count)];
    visits.push(await book(nameOf(index), at(clock, 1)));
  }
  return visits;
};

const countClicks = async (page) => {
  let clicks = 0;
  await page.exposeFunction("noteClick", () => (clicks += 1));
  await page.evaluate(() => document.addEventListener("click", () => window.noteClick(), true));
  return () => clicks;
};

const visitsOn = async ({ staff, project }, date) =>
  (await staff.ok.get(`/visits/day?projectId=${project.id}&date=${date}`)).slots.flatMap(
    (slot) => slot.visits,
  );

test("300 requests are confirmed in 3 clicks, and their day opens at the current time", async (t) => {
  const { site, request, openDesk } = await startAtSite(t, ROOMY);
  await fillTomorrow(request, 300);
  const desk = await openDesk("");
  const clicks = await countClicks(desk);

  await desk.button("Visits to confirm: 300").click();
  await desk.button("Select all").click();
  await desk.button("Confirm 300").click();
  await desk.see("No requests waiting");
  assert.equal(clicks(), 3);
  const statuses = (await visitsOn(site, "2030-01-08")).map(({ status }) => status);
  assert.deepEqual(statuses, Array(300).fill("confirmed"));

  site.travelTo(at("14:10", 1));
  await desk.visit("desk");
  await desk.group("2:00 pm").getByText("Now").waitFor();
  await desk.soon(async () => assert.ok((await desk.group("2:00 pm").boundingBox()).y < 300));
  assert.ok((await desk.getByRole("group", { name: /^Buyer/ }).count()) < 100);
  await desk.group("2:00 pm").hover();
  await desk.scrollTo(desk.group(nameOf(299)), 1500);
  assert.ok((await desk.getByRole("group", { name: /^Buyer/ }).count()) < 100);

  await desk.choice("Late · 143").click();
  await desk.button("Select all").click();
  await desk.button("No-show 143").click();
  await desk.pressInSheet("Mark 143 no-shows");
  await desk.choice("No-show · 143").waitFor();
});

test("a closed day's 130 visits are moved in 6 clicks, and one that cannot move is named", async (t) => {
  const { site, confirmed, openDesk } = await startAtSite(t, ROOMY);
  const [first] = await fillTomorrow(confirmed, 130);
  const desk = await openDesk(`projects/${site.project.id}/visit-rules`);
  await desk.button("Close dates").click();
  await desk.getByRole("checkbox", { name: "Tuesday 8 January" }).click();
  await desk.pressInSheet("Done");
  const clicks = await countClicks(desk);

  await desk.button("Save rules").click();
  await desk.pressInSheet("Save anyway");
  await desk.button("Move 130: Tue 8 Jan").click();
  await desk.choice("Thursday 10 January").click();
  await desk.choice("The site is closed then").click();
  await desk.checkAccess();
  await holdPolls(desk);
  await site.insist(site.staff, first, "cancel", { reason: "The buyer called" });
  await desk.pressInSheet("Move to Thu 10 Jan");
  assert.equal(clicks(), 6);

  await desk.see("Every booked visit fits these rules.");
  await desk.see("Moved 129 visits. 1 did not go through");
  await desk.see("Buyer 001's visit. It is now: Cancelled");
  const moved = await visitsOn(site, "2030-01-10");
  assert.deepEqual([moved.length, moved.at(-1).scheduledAt], [129, at("19:00", 3)]);
});

test("flagged requests are asked about, and each that is refused is named until dismissed", async (t) => {
  const { site, request, openDesk } = await startAtSite(t);
  const [passed, closed, lost, moved, clean] = [
    await request("Asha", at("11:00")),
    await request("Bala", at("11:00", 2)),
    await request("Chitra", at("12:00")),
    await request("Dev", at("13:00", 1)),
    await request("Esha", at("14:00", 1)),
  ];
  await site.setRules({ closedDates: ["2030-01-09"] });
  site.travelTo(at("11:20"));
  const loss = { status: "lost", lostReason: "Budget" };
  await site.agent.ok.post(`/leads/${lost.leadId}/status`, loss);
  const desk = await openDesk("review?section=requests", { refusals: [409] });

  await desk.button("Confirm: Chitra").click();
  await desk.getByRole("alert").getByText(/lost/).waitFor();
  await desk.button("Dismiss").click();
  await desk.button("Select all").click();
  await desk.button("Confirm 5").click();
  await desk.heading("2 requests are flagged").waitFor();
  await desk.checkAccess();
  await holdPolls(desk);
  await site.insist(site.agent, moved, "reschedule", { scheduledAt: at("16:00", 1) });
  await desk.pressInSheet("Confirm the other 3");
  await desk.see("4 requests waiting");

  await desk.button("Confirm: Asha").click();
  await desk.sheet().getByText("Its time has passed.").waitFor();
  await desk.pressInSheet("Confirm anyway");
  await desk.see("3 requests waiting");
  const report = await desk.getByRole("alert").innerText();
  assert.match(report, /Confirmed 1 visit. 2 did not go through/);
  assert.match(report, /Chitra, Mon 7 Jan, 12:00 pm: .*lost/);
  assert.match(report, /Dev's visit. It is now: Requested, Tue 8 Jan, 4:00 pm/);
  await desk.checkAccess();
  await desk.button("Dismiss").click();
  await desk.seeNo("did not go through");

  const saved = await Promise.all([passed, closed, lost, moved, clean].map(site.read));
  assert.deepEqual(
    saved.map(({ status }) => status === "confirmed"),
    [true, false, false, false, true],
  );
});

test("Tab follows the screen down a long list, Space ticks, and Enter confirms that buyer", async (t) => {
  const { site, request, openDesk } = await startAtSite(t, ROOMY);
  await fillTomorrow(request, 40);
  const desk = await openDesk("review?section=requests");
  const seeFocusOn = (label) => desk.locator(`[aria-label="${label}"]:focus`).waitFor();
  const press = async (...keys) => {
    for (const key of keys) await desk.keyboard.press(key);
  };

  await desk.getByRole("checkbox", { name: `Select ${nameOf(0)}` }).focus();
  for (let index = 0; index < 40; index += 1) {
    await seeFocusOn(`Select ${nameOf(index)}`);
    if (index % 4 === 0) {
      await press("Tab", "Tab");
      await seeFocusOn(`Confirm: ${nameOf(index)}`);
      await press("Enter");
      await desk.group(nameOf(index)).waitFor({ state: "detached" });
    } else {
      await press("Space", "Tab", "Tab", "Tab", "Tab");
    }
    if (index < 39) await desk.group(nameOf(index + 1)).waitFor();
    await press("Tab");
  }
  await desk.see("30 selected");
  const confirmed = (await visitsOn(site, "2030-01-08")).filter(
    (one) => one.status === "confirmed",
  );
  assert.deepEqual(
    confirmed.map(({ leadName }) => leadName),
    Array.from({ length: 10 }, (_, index) => nameOf(index * 4)),
  );
});

test("Home counts visits without an outcome at any project, and they can be cancelled", async (t) => {
  const { world, site, leadCalled, openDesk } = await startAtSite(t);
  const other = await world.project({ name: "Zenith Towers" });
  const visits = [];
  for (const name of ["Asha", "Bala"]) {
    const there = { lead: await leadCalled(name), projectId: other.id };
    visits.push(await site.bookConfirmed(at("12:00"), there));
  }
  site.travelTo(at("10:00", 2));
  const desk = await openDesk("");

  await desk.button("Visits without an outcome: 2").click();
  await desk.getByText("Zenith Towers: 2 earlier visits need an outcome").click();
  await desk.button("Select all 2").click();
  await desk.button("Cancel 2").click();
  await desk.choice("Bad weather").click();
  await desk.pressInSheet("Cancel 2 visits");
  await desk.see("Cancelled 2 visits");
  const saved = await Promise.all(visits.map(site.read));
  assert.deepEqual(
    saved.map(({ cancelReason }) => cancelReason),
    ["Bad weather", "Bad weather"],
  );
});

test("a launch date opens on a day off, and two people who set it are shown both values", async (t) => {
  const { site, openDesk } = await startAtSite(t, { weeklyOff: ["sunday"] });
  const desk = await openDesk(`projects/${site.project.id}/visit-rules`, { refusals: [409] });
  const saturday = { date: "2030-01-12", lastSlot: "18:00" };

  await desk.getByRole("switch", { name: "Confirm automatically" }).click();
  await desk.field("Days that a first arrival holds").fill("0");
  await desk.soon(async () => assert.ok(await desk.button("Save rules").isDisabled()));
  await desk.field("Days that a first arrival holds").fill("45");
  await desk.button("Add a special date").click();
  await desk.choice("Sunday 13 January").click();
  await desk.sheet().getByRole("button", { name: "Increase parties per slot" }).click();
  await desk.checkAccess();
  await desk.pressInSheet("Done");
  await holdPolls(desk);
  await site.setRules({ specialDates: [saturday, { date: "2030-01-13", slotCapacity: 20 }] });

  await desk.button("Save rules").click();
  await desk.choice("Sun 13 Jan: 9:00 am to 7:00 pm, 20 per slot").waitFor();
  await desk.choice("Sun 13 Jan: 9:00 am to 7:00 pm, 5 per slot").click();
  await desk.pressInSheet("Save with this choice");
  await desk.see("Visit rules saved");
  const { visitRules } = await site.staff.ok.get(`/projects/${site.project.id}`);
  assert.deepEqual(visitRules.specialDates, [saturday, { date: "2030-01-13", slotCapacity: 5 }]);
  assert.equal(visitRules.claimDays, 45);
  assert.equal((await site.book(at("11:00", 6))).status, "confirmed");
});
