// The gate on a busy day: codes, walk-ins, tours and the record.
import assert from "node:assert/strict";
import { test } from "node:test";
import { formatVisitCode } from "#rules/visits/code";
import { at } from "../server/test/support/visits.js";
import { holdPolls } from "./support/activity.js";
import { startAtSite } from "./support/desk.js";
import { SMALL_PHONE } from "./support/journey.js";
import { printedBy } from "./support/print.js";
import { holdRequests } from "./support/signal.js";

const BUYER = { phone: "9812345678" };

const seeProject = (desk) => desk.getByRole("button", { name: /^Project: (?!Choose$)/ }).waitFor();

const enterCode = async (desk, { code }) => {
  await seeProject(desk);
  await desk.locator("[role=searchbox]:focus").waitFor();
  await desk.keyboard.type(formatVisitCode(code).toLowerCase());
  await desk.keyboard.press("Enter");
  await desk.heading("Check in").waitFor();
};

test("a code and two keys check a buyer in, and the box is ready for the next", async (t) => {
  const { site, confirmed, openCounter } = await startAtSite(t);
  const visits = [await confirmed("Asha", at("12:00")), await confirmed("Bala", at("11:00", 1))];
  await site.insist(site.agent, visits[0], "heads-up", { answer: "late", minutes: 15 });
  site.travelTo(at("12:05"));
  const desk = await openCounter("desk");
  await desk.seeOn("Asha", "From the agent");

  for (const visit of visits) {
    await enterCode(desk, visit);
    await desk.keyboard.press("Enter");
    await desk.getByRole("dialog").waitFor({ state: "detached" });
    await desk.seeOn(visit.leadName, "In at 12:05 pm");
    await desk.soon(async () => assert.equal(await desk.getByRole("searchbox").inputValue(), ""));
    assert.equal((await site.read(visit)).arrivedAt, at("12:05"));
  }

  // A code that has been used stays on show, and the next one replaces it.
  await desk.locator("[role=searchbox]:focus").waitFor();
  await desk.keyboard.type(visits[0].code);
  await desk.keyboard.press("Enter");
  await desk.seeOn("Asha", "Mon 7 Jan, 12:00 pm");
  await enterCode(desk, await confirmed("Chitra", at("15:00")));
  await desk.settle();
  await desk.keyboard.press("Escape");
  await desk.locator("[role=searchbox]:focus").waitFor();
  await desk.getByRole("searchbox").fill(site.agent.name);
  await desk.seeOn("Chitra", "Mon 7 Jan, 3:00 pm");
  await desk.seeOn("Asha", "Mon 7 Jan, 12:00 pm");
});

test("a fast typist need not wait between the two keys", async (t) => {
  const { site, confirmed, openDesk } = await startAtSite(t);
  const visit = await confirmed("Asha", at("12:00"));
  const desk = await openDesk("desk", { viewport: SMALL_PHONE });
  await desk.seeOn("Asha", "Confirmed");

  await desk.getByRole("searchbox").click();
  await desk.keyboard.type(`${visit.code}\n\n`);
  await desk.see("Checked in: Asha");
  assert.equal((await site.read(visit)).status, "completed");
});

test("a code that is entered before the day has loaded still opens its check-in", async (t) => {
  const { confirmed, openDesk } = await startAtSite(t);
  const visit = await confirmed("Asha", at("12:00"));
  let releaseDay;
  const desk = await openDesk("desk", {
    beforeOpening: async (page) => (releaseDay = await holdRequests(page, /visits\/day/)),
  });
  const releaseSearch = await holdRequests(desk, /visits\/search/);

  await desk.locator("[role=searchbox]:focus").waitFor();
  await desk.keyboard.type(`${visit.code}\n`);
  releaseDay();
  await seeProject(desk);
  releaseSearch();
  await desk.heading("Check in").waitFor();
});

test("a cancelled visit's code receives its buyer as a walk-in", async (t) => {
  const { site, confirmed, openDesk } = await startAtSite(t);
  const visit = await confirmed("Asha", at("12:00"));
  await site.insist(site.agent, visit, "cancel");
  site.travelTo(at("12:05"));
  const desk = await openDesk("desk");

  await enterCode(desk, visit);
  await desk.see("This visit was cancelled. Checking in records a walk-in.");
  await desk.pressInSheet("Check in");
  await desk.seeOn("Asha", "In at 12:05 pm");
  const { items } = await site.agent.ok.get("/visits");
  assert.deepEqual(items.map(({ status }) => status).sort(), ["cancelled", "completed"]);
});

test("an old code asks when the buyer came, and a time that changes who was first needs a reason", async (t) => {
  const { world, site, leadCalled, openCounter } = await startAtSite(t);
  const missed = await site.bookConfirmed(at("12:00"), { lead: await leadCalled("Sneha", BUYER) });
  site.travelTo(at("13:00"));
  await site.insist(site.staff, missed, "no-show");
  site.travelTo(at("10:00", 1));
  const rival = await world.firm({ firmName: "Keystone Homes" });
  await site.walkIn((await leadCalled("S. Reddy", BUYER, rival)).id);
  site.travelTo(at("11:00", 3));
  const firstFirm = async () =>
    (await site.staff.ok.get(`/claims?projectId=${site.project.id}&phone=${BUYER.phone}`)).first
      .partnerId;
  const desk = await openCounter("desk", { refusals: [409] });

  await enterCode(desk, missed);
  await desk.button("Check in").click();
  await desk.see("Say when the buyer came.");
  await desk.choice("They are here now").click();
  await desk.pressInSheet("Check in");
  assert.equal((await site.read(missed)).arrivedAt, at("11:00", 3));
  assert.equal(await firstFirm(), rival.partnerId);

  await desk.button("Undo: Sneha").click();
  await desk.see("No visits on this day");
  await desk.getByRole("searchbox").focus();
  await enterCode(desk, missed);
  await desk.choice("They came on Mon 7 Jan").click();
  await desk.field("Time they came").fill("12.20");
  await desk.button("Record the arrival").click();
  await desk.see("This earlier time would change that");
  await desk.checkAccess();
  assert.equal(await firstFirm(), rival.partnerId);
  await desk.field("Reason for the late entry").fill("In the gate's paper register");
  await desk.pressInSheet("Record the arrival");
  assert.equal(await firstFirm(), site.owner.partnerId);

  await desk.getByRole("searchbox").fill(BUYER.phone);
  await desk.seeOn("Sneha", "In at 12:20 pm, entered late");
  await desk
    .group("S. Reddy")
    .getByRole("button", { name: /Open the buyer's record$/ })
    .click();
  await desk.see("In the gate's paper register");
});

test("another project's code asks which site the buyer is at", async (t) => {
  const { world, site, leadCalled, openDesk } = await startAtSite(t);
  const other = await world.project({ name: "Aardvark Heights" });
  const bookThere = async (name) =>
    site.bookConfirmed(at("12:00"), { lead: await leadCalled(name), projectId: other.id });
  const [strayed, there] = [await bookThere("Asha"), await bookThere("Bala")];
  const desk = await openDesk("desk");
  await desk.button(`Project: ${site.project.name}`).waitFor();

  await enterCode(desk, strayed);
  await desk.see("Which site is the buyer at?");
  assert.equal(await desk.button("Check in").count(), 0);
  await desk.choice("Here, at").click();
  await desk.pressInSheet("Check in");
  await desk.seeOn("Asha", "On site");
  assert.equal((await site.read(strayed)).status, "confirmed");

  await enterCode(desk, there);
  await desk.choice("At Aardvark Heights").click();
  await desk.pressInSheet("Check in");
  assert.equal((await site.read(there)).status, "completed");
});

test("unlisted and direct buyers are recorded on the spot, shown round, and printed", async (t) => {
  const { world, site, confirmed, openCounter } = await startAtSite(t);
  const firm = await world.firm({ firmName: "Keystone Homes" });
  const booked = await confirmed("Lata Pillai", at("15:00"));
  site.travelTo(at("12:10"));
  const desk = await openCounter("desk", { viewport: SMALL_PHONE, refusals: [409] });
  const walkIn = async (phone, source, name) => {
    await desk.button("Walk-in").click();
    await desk.field("Buyer's phone").fill(phone);
    await desk.choice(source).click();
    if (name) await desk.field("Buyer's name").fill(name);
  };

  await walkIn("98123 45678", "A firm", "Sneha Reddy");
  await desk.button("Record walk-in").click();
  await desk.see("Choose the firm.");
  await desk.button("Firm: Choose").click();
  await desk.choice("Keystone Homes").click();
  await desk.heading("Firm").waitFor({ state: "detached" });
  await desk.pressInSheet("Record walk-in");
  const [lead] = (await firm.ok.get("/leads")).items;
  assert.deepEqual([lead.name, lead.status], ["Sneha Reddy", "visited"]);

  await walkIn("98123 45678", "Keystone Homes");
  await desk.button("Record walk-in").click();
  await desk.see("Sneha Reddy is already checked in");
  await desk.pressInSheet("Done");
  await walkIn("98123 00000", "Came directly", "Tarun Das");
  await desk.pressInSheet("Record walk-in");
  await desk.choice("On site · 2").click();

  await desk.button("Assign host: Sneha Reddy").click();
  await desk.field("Shown round by").fill("Meera");
  await desk.pressInSheet("Save");
  await desk.seeOn("Sneha Reddy", "With Meera");
  await desk.button("Assign host: Tarun Das").click();
  await desk.choice("Meera").click();
  await desk.pressInSheet("Save");
  await desk.seeOn("Tarun Das", "With Meera");
  await desk.button("Feedback: Sneha Reddy").click();
  await desk.choice("Hot").click();
  await desk.field("Note").fill("Wants a high floor");
  await desk.checkAccess();
  await desk.pressInSheet("Save");
  await desk.choice("On site · 1").waitFor();

  await desk.choice("Checked in · 2").click();
  await desk.button("Edit feedback: Sneha Reddy").click();
  await desk.choice("Warm").click();
  await desk.pressInSheet("Save");
  await desk.seeOn("Sneha Reddy", "Warm. Wants a high floor. Shown round by Meera.");
  const [visit] = (await firm.ok.get("/visits")).items;
  assert.match((await site.noticesOf(firm, visit)).at(-1).text, /Warm/i);

  await desk.setOffline(true);
  const paper = await printedBy(desk, () => desk.button("Print the day").click());
  const rowOf = (name) => paper.getByRole("row", { name }).innerText();
  assert.match(
    await rowOf("Lata Pillai"),
    new RegExp(`3:00 pm\\s+${formatVisitCode(booked.code)}`),
  );
  assert.match(await rowOf("Tarun Das"), /Came directly\s+12:10 pm/);
  await desk.setOffline(false);

  await desk.button("Undo: Tarun Das").click();
  await desk.choice("Checked in · 1").waitFor();
});

test("the desk books for a firm that phones, and cannot overfill a slot", async (t) => {
  const { world, confirmed, openCounter } = await startAtSite(t, { slotCapacity: 1 });
  const firm = await world.firm({ firmName: "Keystone Homes" });
  const taken = await confirmed("Asha", at("12:00"));
  const desk = await openCounter("desk");

  await desk.button("Book for a firm").click();
  await desk.field("Buyer's phone").fill(taken.leadPhone);
  await desk.button("Move that visit").waitFor();
  await desk.field("Buyer's phone").fill(BUYER.phone);
  await desk.button("Firm: Choose").click();
  await desk.choice("Keystone Homes").click();
  await desk.field("Buyer's name").fill("Sneha Reddy");
  await desk.soon(async () => assert.ok(await desk.choice("12:00 pm, Full").isDisabled()));
  await desk.choice("12:30 pm").click();
  await desk.checkAccess();
  await desk.button("Book visit").click();
  await desk.heading("Site visit").waitFor();

  const [visit] = (await firm.ok.get("/visits")).items;
  assert.deepEqual([visit.status, visit.scheduledAt], ["confirmed", at("12:30")]);
  await desk.see(formatVisitCode(visit.code));
});

test("a note is kept, and can be added, when a colleague checks the buyer in first", async (t) => {
  const { site, confirmed, openDesk } = await startAtSite(t);
  const visit = await confirmed("Asha", at("12:00"));
  const desk = await openDesk("desk", { refusals: [409] });

  await desk.button("Check in: Asha").click();
  await desk.field("Outcome note").fill("Needs a loan.");
  await holdPolls(desk);
  await site.insist(site.staff, visit, "complete", { outcomeNote: "Came with her son." });
  await desk.button("Check in").click();
  await desk.see("Asha is already checked in");
  await desk.pressInSheet("Add my note");
  assert.equal((await site.read(visit)).outcomeNote, "Came with her son.\nNeeds a loan.");
});
