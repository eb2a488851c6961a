import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import { at, openSite } from "../server/test/support/visits.js";
import { DESK, SMALL_PHONE, startJourney } from "./support/journey.js";

const downloaded = async (page, button) => {
  const [file] = await Promise.all([page.waitForEvent("download"), page.button(button).click()]);
  const rows = parse(await readFile(await file.path()), { bom: true, columns: true });
  return { name: file.suggestedFilename(), rows };
};

test("sales go from a firm's figure to its visits and their file, and an owner takes theirs", async (t) => {
  const journey = await startJourney(t);
  const { staff, owner, agent, book, bookConfirmed, insist } = await openSite(journey);
  const { firmName } = owner.sent;
  const lead = await journey.lead(agent, { name: "रमेश पाटील" });
  const missed = await bookConfirmed(at("11:30"), { lead });
  const came = [];
  for (const clock of ["12:00", "12:30", "13:00"]) came.push(await bookConfirmed(at(clock)));
  const rivals = await book(at("11:00", 2), { by: await journey.firm() });
  journey.travelTo(at("13:00"));
  await insist(staff, missed, "no-show");
  for (const visit of came) await insist(staff, visit, "complete");

  const desk = await journey.open(staff, "", { viewport: DESK });
  await desk.openTab("Reports");
  const row = desk.getByRole("row").filter({ hasText: firmName });
  await row.waitFor();
  assert.deepEqual(await row.getByRole("cell").allInnerTexts(), ["4", "3", "1", "0", "75%", "0"]);
  await desk.getByRole("img", { name: /^Visits by firm/ }).waitFor();
  await desk.checkAccess();

  await desk.button(`1, No-show, ${firmName}`).click();
  const visits = desk.getByRole("table", { name: "Visits" });
  await visits.getByText(lead.name).waitFor();
  assert.equal(await visits.getByRole("rowheader").count(), 1);
  await desk.checkAccess();
  const file = await downloaded(desk, "Download Visits as CSV");
  assert.equal(file.name, "Visits 2030-01-01 to 2030-01-31.csv");
  assert.deepEqual(
    file.rows.map(({ Buyer, Status }) => [Buyer, Status]),
    [[lead.name, "no_show"]],
  );
  await desk.getByRole("radio", { name: "All · 4" }).click();
  await visits.getByText(came[0].leadName).waitFor();
  assert.equal((await downloaded(desk, "Download Visits as CSV")).rows.length, 4);

  await desk.visit(`firms/${owner.partnerId}`);
  await desk.getByRole("button", { name: /Turn-up rate 75%/ }).waitFor();

  const phone = await journey.open(staff, "reports?by=day", { viewport: SMALL_PHONE });
  await phone.button("Period: This month").click();
  await phone.field("First day").fill("9/1/2030");
  await phone.field("Last day").fill("8/1/2030");
  await phone.button("Use these dates").click();
  await phone.see("The last day cannot be before the first.");
  await phone.field("Last day").fill("10 Jan 2030");
  await phone.button("Use these dates").click();
  await phone.seeNo("Mon 7 Jan 2030");
  await phone.getByRole("button", { name: /Wed 9 Jan 2030/ }).click();
  await phone.see(rivals.leadName);

  const own = await journey.open(owner, "profile", { viewport: SMALL_PHONE });
  await own.button("Export data").click();
  assert.equal((await downloaded(own, "Download Leads as CSV")).rows.length, 4);
  assert.equal(await own.getByText("RERA register").count(), 0);
  await own.setOffline(true);
  await own.button("Download Bookings as CSV").click();
  await own.see(/offline/);
});
