import assert from "node:assert/strict";
import { test } from "node:test";
import { formatted, workbookOf } from "../server/test/support/workbooks.js";
import { DESK, SMALL_PHONE, startJourney } from "./support/journey.js";
import { fillLead } from "./support/leads.js";
import { BANK, attachCertificate, finishStep } from "./support/onboarding.js";
import { chooseSheet } from "./support/sheets.js";

const named = (page, role, name) => page.getByRole(role, { name }).filter({ visible: true });

test("staff invite firms from a workbook, and an owner finds the form filled", async (t) => {
  const journey = await startJourney(t);
  const desk = await journey.open(journey.staff, "review?section=firms", {
    viewport: DESK,
    refusals: [422],
  });
  await named(desk, "button", /^Invitations/).click();
  await desk.see("No firm is invited yet");
  await desk.button("Import firms").click();
  const header = ["Firm", "Owner", "Mobile", "E-mail", "RERA No.", "Valid till", "Area"];
  const expiry = formatted(49309, "dd-mm-yyyy");
  const xlsx = workbookOf({
    Pune: [
      header,
      [
        "Harbour Homes",
        "Asha Rao",
        9876543210,
        "asha@example.com",
        "A51800012345",
        expiry,
        "Baner",
      ],
      ["Sen Estates", "Ira Sen", 9876543211],
      ["Short Number", "Om", 98765],
    ],
    Mumbai: [header, ["Coast Realty", "Dev", 9876543212]],
  });
  await chooseSheet(desk, "brokers.xlsx", Buffer.from(xlsx, "base64"));
  await named(desk, "radio", "Pune").click();
  await desk.see("2 firms will be invited");
  await desk.see("Columns left out: Area");
  await desk.checkAccess();
  await desk.shot("imports/firms-preview");
  await desk.button("Import 2 firms").click();
  await desk.see("1 row skipped");
  await desk.button("Done").click();
  await desk.see("Not joined · 2");
  await desk.shot("imports/invitations");

  await named(desk, "button", /Sen Estates/).click();
  await desk.checkAccess();
  await desk.button("Withdraw invitation").click();
  await desk.see("Not joined · 1");

  const owner = await journey.open(await journey.signIn("+919876543210"));
  await owner.seeValue("RERA expiry date", "31/12/2034");
  await attachCertificate(owner);
  await finishStep(owner, {});
  await owner.seeValue("E-mail", "asha@example.com");
  await finishStep(owner, {});
  await finishStep(owner, BANK);
  await named(owner, "button", /^Submit/).click();
  await owner.heading("Check and submit").waitFor({ state: "detached" });

  await desk.reload();
  await desk.see("Every invited firm has joined");
  await named(desk, "radio", "Joined · 1").click();
  await named(desk, "button", /Harbour Homes/).click();
  await desk.heading("Checks").waitFor();
});

test("an owner imports leads for a member, filters them offline, and assigns some", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm();
  const vikram = await journey.member(owner, "Vikram Rao");
  await journey.member(owner, "Priya Sharma");
  await journey.project({ name: "Lakeside" });
  const page = await journey.open(owner, "leads", { viewport: SMALL_PHONE });

  await page.button("Import leads").click();
  await page.button("For: Yourself").click();
  await named(page, "radio", /Vikram Rao/).click();
  const csv =
    "Name,Mobile,Project\nOmkar,9876500001,Lakeside\nBhavna,9876500002,\nChirag,9876500003,";
  await chooseSheet(page, "leads.csv", Buffer.from(csv));
  await page.see("3 leads will be added");
  await page.shot("imports/leads-preview");
  await page.button("Import 3 leads").click();
  await named(page, "button", /Chirag.*Vikram Rao/).waitFor();
  await page.shot("imports/leads");

  await page.button("Assign leads").click();
  await named(page, "checkbox", /Chirag/).click();
  await named(page, "checkbox", /Bhavna/).click();
  await page.checkAccess();
  await page.shot("imports/assigning");
  await page.button("Assign to").click();
  await named(page, "radio", /Priya Sharma/).click();
  await named(page, "button", /Chirag.*Priya Sharma/).waitFor();

  await page.setOffline(true);
  await page.button("Filter by team member").click();
  await named(page, "radio", /Vikram Rao/).click();
  await page.seeNo("Chirag");
  await page.see("Omkar");
  await page.button("Vikram Rao: clear this filter").click();
  await page.see("Chirag");
  await page.button("Filter by project").click();
  await named(page, "radio", /Lakeside/).click();
  await page.seeNo("Chirag");

  await page.button("Add lead").click();
  await page.button("For: Yourself").click();
  await named(page, "radio", /Vikram Rao/).click();
  await fillLead(page, "Omkar Again", "9876500001");
  await page.see("Duplicate lead");
  await page.button("Back").click();
  await fillLead(page, "Deepq", "9876500004");
  await named(page, "button", /Deepq/).click();
  await page.seeNo("Not saved");
  await page.shot("imports/pending");
  await page.button("Edit lead").click();
  await fillLead(page, "Deepa", "9876500004");
  await page.heading("Deepa").waitFor();
  await page.setOffline(false);
  await page.see("Timeline");
  const { items } = await vikram.ok.get("/leads");
  assert.deepEqual(
    items.map(({ name }) => name),
    ["Deepa", "Omkar"],
  );
});

test("a mistaken member is corrected or leaves, and a departed one's lead is taken on", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm();
  const [former, stranger, heir] = [
    await journey.member(owner, "Vikram Rao"),
    await journey.member(owner, "Wrong Number"),
    await journey.member(owner, "Priya Shrama"),
  ];
  const [lost, moved] = [await journey.lead(former), await journey.lead(former)];
  await owner.ok.post(`/leads/${moved.id}/status`, { status: "contacted" });
  await owner.ok.post("/leads/assign", { leadIds: [moved.id], toMemberId: heir.id });
  const his = await journey.open(former, "notifications");
  await named(his, "button", /to Contacted.*has moved to a colleague/).waitFor();
  await his.close();
  await former.ok.post(`/leads/${lost.id}/status`, { status: "lost", lostReason: "Budget" });
  await owner.ok.post(`/members/${former.id}/deactivate`);

  const page = await journey.open(owner, `team/${heir.id}`, { viewport: SMALL_PHONE });
  await page.shot("imports/member");
  await page.button("Edit member").click();
  await page.field("Name").fill("Priya Sharma");
  await page.button("Save member").click();
  await page.heading("Priya Sharma").waitFor();

  await page.visit(`leads/${lost.id}`);
  await page.button("Reopen and assign").click();
  await named(page, "radio", /Priya Sharma/).click();
  await page.see("Reassigned from Vikram Rao to Priya Sharma");

  const theirs = await journey.open(stranger, "profile", { refusals: [401, 403] });
  await named(theirs, "button", /^Leave this firm/).click();
  await theirs.button("Leave").click();
  await theirs.field("Mobile number").waitFor();
  assert.equal((await journey.signIn(stranger.phone)).partnerId, null);
});
