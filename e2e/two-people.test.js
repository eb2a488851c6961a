// Two people work on one record, and one of them has an old screen.
import assert from "node:assert/strict";
import { test } from "node:test";
import { openSales } from "../server/test/support/earnings.js";
import { uploadPdf } from "../server/test/support/files.js";
import { makeUnit } from "../server/test/support/inventory.js";
import { decide } from "../server/test/support/partners.js";
import { at } from "../server/test/support/visits.js";
import { holdPolls, nextPoll } from "./support/activity.js";
import { startAtSite } from "./support/desk.js";
import { openInQueue, storedText } from "./support/onboarding.js";
import { whenStored } from "./support/signal.js";

const CONFLICT = "Someone else changed this too";
const STALE = { refusals: [409] };

test("edits of different fields both stand, on a lead, a project and a unit", async (t) => {
  const { world, site, leadCalled, openAgent, openDesk } = await startAtSite(t);
  const { staff, owner, project } = site;
  const [lead, unit] = [await leadCalled("Asha", { budget: 8e6 }), await makeUnit(world, project)];

  const saveAfter = async (page, button, colleague, path, theirs) => {
    await holdPolls(page);
    await colleague.ok.patch(path, theirs);
    await page.button(button).click();
    await page.see(/^(Lead|Project|Unit) saved$/);
    return colleague.ok.get(path);
  };

  const phone = await openAgent(`lead-form?leadId=${lead.id}`);
  await phone.field("Notes").fill("Two beds");
  let saved = await saveAfter(phone, "Save lead", owner, `/leads/${lead.id}`, { budget: 9e6 });
  assert.deepEqual([saved.budget, saved.notes], [9e6, "Two beds"]);

  const desk = await openDesk(`publish/project?projectId=${project.id}`);
  await desk.field("City").fill("Nashik");
  const rate = { commissionRate: 3 };
  saved = await saveAfter(desk, "Save project", staff, `/projects/${project.id}`, rate);
  assert.deepEqual([saved.commissionRate, saved.city], [3, "Nashik"]);

  await desk.visit(`publish/unit?unitId=${unit.id}`);
  await desk.field("Label").fill("B-7");
  saved = await saveAfter(desk, "Save unit", staff, `/units/${unit.id}`, { price: 9e6 });
  assert.deepEqual([saved.price, saved.label], [9e6, "B-7"]);
});

test("on the same field both values are shown, and the choice outlasts a refusal", async (t) => {
  const { site, leadCalled, openAgent } = await startAtSite(t);
  const lead = await leadCalled("Asha Rao", { budget: 8e6 });
  const { phone: taken } = await leadCalled("Bala Iyer");
  const page = await openAgent(`lead-form?leadId=${lead.id}`, STALE);
  await page.field("Budget").fill("85,00,000");
  await page.field("Notes").fill("Mine");
  await page.field("Phone").fill(taken);
  await holdPolls(page);
  await site.owner.ok.patch(`/leads/${lead.id}`, { budget: 9e6, notes: "Theirs" });

  await page.button("Save lead").click();
  await page.heading(CONFLICT).waitFor();
  await page.button("Close").click();
  await page.see("Save again to choose.");
  await page.button("Save lead").click();
  await page.choice("₹85,00,000").click();
  await page.choice("Theirs").click();
  await page.shot("saves/conflict");
  await page.checkAccess();
  await page.button("Save with this choice").click();

  await page.see("Bala Iyer is already a lead with this number.");
  await page.seeValue("Notes", "Theirs");
  await page.field("Phone").fill(lead.phone);
  await page.button("Save lead").click();
  await page.see("Lead saved");
  const { budget, notes } = await site.owner.ok.get(`/leads/${lead.id}`);
  assert.deepEqual([budget, notes], [85e5, "Theirs"]);
});

test("two people each close a date, and both dates stay closed", async (t) => {
  const { site, openDesk } = await startAtSite(t);
  const desk = await openDesk(`projects/${site.project.id}/visit-rules`, STALE);
  await desk.button("Close dates").click();
  await desk.getByRole("checkbox", { name: "Wednesday 9 January" }).click();
  await desk.pressInSheet("Done");
  await holdPolls(desk);
  await site.setRules({ closedDates: ["2030-01-26"] });
  await desk.button("Save rules").click();

  await desk.see("Visit rules saved");
  await desk.button("Reopen Sat 26 Jan").waitFor();
  const { visitRules } = await site.staff.ok.get(`/projects/${site.project.id}`);
  assert.deepEqual(visitRules.closedDates, ["2030-01-09", "2030-01-26"]);
});

test("a rate or a file that was not seen is not approved", async (t) => {
  const { world, openDesk } = await startAtSite(t);
  const { staff, owner, project, book, submitted } = await openSales(world);
  const [booking, invoice] = [await book(), await submitted()];

  const desk = await openDesk(`bookings/${booking.id}`, { refusals: [404, 409] });
  await desk.button("Confirm").click();
  await desk.see("This fixes the commission at 2%");
  await holdPolls(desk);
  await staff.ok.patch(`/projects/${project.id}`, { commissionRate: 3 });
  await desk.button("Confirm booking").click();
  await desk.see("The rates have just changed, to 3% commission");
  await desk.see("This fixes the commission at 3%");
  assert.equal((await staff.ok.get(`/bookings/${booking.id}`)).status, "submitted");
  await desk.pressInSheet("Confirm booking");
  await desk.see("₹3,00,000.00");

  await desk.visit(`invoices/${invoice.id}`);
  await desk.button("Approve").click();
  await desk.heading("Approve this invoice?").waitFor();
  await holdPolls(desk);
  await staff.ok.post(`/invoices/${invoice.id}/reject`, { reason: "Not signed" });
  const { bookingId, invoiceNumber } = invoice;
  const fileUrl = await uploadPdf(owner, { title: "Another" });
  await owner.ok.post("/invoices", { bookingId, invoiceNumber, fileUrl });
  await desk.button("Approve invoice").click();
  await desk.see("This invoice has just changed.");
  assert.equal((await staff.ok.get(`/invoices/${invoice.id}`)).status, "submitted");
});

test("a refusal outlasts refetches and notices, and no account number is stored", async (t) => {
  const { world, openDesk } = await startAtSite(t);
  const owner = await world.applicant({ firmName: "Harbour Homes", bankAccount: "777700004321" });
  const desk = await openDesk("", STALE);
  await openInQueue(desk, "Harbour Homes");
  await desk.see("777700004321");
  await desk.button("Reject").click();
  await desk.field("Reason").fill("The stamp is missing");
  await holdPolls(desk);
  await decide(world.staff, owner, "approve");
  const [reply] = await Promise.all([
    desk.waitForResponse("**/reject"),
    desk
      .sheet()
      .getByRole("button", { name: /^Reject/ })
      .click(),
  ]);
  const { message } = await reply.json();
  await desk.see(message);

  await world.applicant({ firmName: "Keystone Realty" });
  await nextPoll(desk);
  await desk.see("Keystone Realty");
  await nextPoll(desk);
  await desk.shot("saves/refused-decision");
  assert.ok(await desk.getByRole("alert").getByText(message).isVisible());
  await desk.seeValue("Reason", "The stamp is missing");

  await whenStored(desk, "Keystone Realty");
  assert.doesNotMatch(await storedText(desk), /777700004321/);
});

test("every change to a visit is told, and so is the desk's, under an open form", async (t) => {
  const { site, confirmed, openAgent } = await startAtSite(t);
  const visit = await confirmed("Tarun Das", at("15:00", 1));
  const page = await openAgent(`visits/${visit.id}`, STALE);
  await page.button("Reschedule").click();
  await page.choice("4:00 pm").click();
  await page.button("Increase attendees").click();
  await holdPolls(page);
  const moved = { scheduledAt: at("12:00", 1), reason: "Crowded" };
  await site.insist(site.staff, visit, "reschedule", moved);

  await page.button("Save changes").click();
  await page
    .getByRole("alert")
    .filter({ hasText: /just changed.*12:00 pm/ })
    .first()
    .waitFor();
  assert.equal((await site.read(visit)).scheduledAt, moved.scheduledAt);
  await page.see("Booked for Tue 8 Jan, 12:00 pm");
  await page.button("Save changes").click();

  await page.see(/Moved to Tue 8 Jan, 4:00 pm.*3 people/);
  assert.match((await site.noticesOf(site.staff, visit)).at(-1).text, /4:00 pm.*3 people/);
});
