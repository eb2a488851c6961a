// Who brought the buyer, as staff and each firm see it.
import assert from "node:assert/strict";
import { test } from "node:test";
import { PDFDocument } from "pdf-lib";
import { contestBuyer } from "../server/test/support/claims.js";
import { at } from "../server/test/support/visits.js";
import { DESK, SMALL_PHONE, startJourney } from "./support/journey.js";
import { printedBy } from "./support/print.js";

test("a rival's booking stops at the record, which keeps the reason and prints on one sheet", async (t) => {
  const world = await startJourney(t);
  const site = await contestBuyer(world);
  const { staff, agent, rival } = site;
  const theirs = await site.bookConfirmed(at("11:00"), { lead: site.theirs, by: rival });
  const ours = await site.bookConfirmed(at("12:00", 1), { lead: site.ours });
  site.travelTo(at("12:05", 1));
  await site.insist(staff, ours, "complete");
  await site.insist(staff, ours, "feedback", { interest: "hot", note: "Wants a high floor" });
  site.travelTo(at("15:00", 1));
  await site.insist(staff, theirs, "complete", {
    arrivedAt: at("11:10"),
    reason: "In the gate's register",
  });
  const booking = await site.sell(agent, site.ours);

  const desk = await world.open(staff, `bookings/${booking.id}`, {
    viewport: DESK,
    refusals: [409],
  });
  await desk.button("Confirm").click();
  await desk.button("Confirm booking").click();
  await desk.see("Keystone Estates brought this buyer first, on 7 Jan 2030, 11:10 am.");
  await desk.see("Keystone Estates: Arrived first");
  await desk.checkAccess();
  await desk.button("Confirm anyway").click();
  await desk.see("Enter a reason.");
  await desk.field("Why it gets the commission").fill("Both firms agreed");
  await desk.button("Confirm anyway").click();
  await desk.see("Booking confirmed");

  await desk.getByRole("button", { name: /Buyer's record/ }).click();
  await desk.see("Reason: Both firms agreed");
  await desk.reload();
  await desk.see("Entered late by Test Staff on 8 Jan 2030, 3:00 pm");
  await desk.checkAccess();
  const paper = await printedBy(desk, () => desk.button("Print").click());
  assert.match(await paper.innerText("table"), /Arrived first\s+Reason: In the gate's register/);
  assert.equal((await PDFDocument.load(await paper.pdf({ format: "A4" }))).getPageCount(), 1);

  const phone = await world.open(agent, `visits/${ours.id}`, { viewport: SMALL_PHONE });
  await phone.see("This visit was not the buyer's first to this project.");
  await phone.see("Hot. Wants a high floor.");
  assert.doesNotMatch(await phone.innerText("body"), /Keystone|register|agreed/);
});
