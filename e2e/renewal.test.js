import assert from "node:assert/strict";
import { test } from "node:test";
import { decide, firmOf, renew, submit } from "../server/test/support/partners.js";
import { holdPolls, nextPoll } from "./support/activity.js";
import { DESK, SMALL_PHONE, startJourney } from "./support/journey.js";
import { approveOnScreen, attachCertificate, fillIn, openInQueue } from "./support/onboarding.js";

const HARBOUR = { firmName: "Harbour Homes", reraNumber: "A51800012345" };

test("expiry stops the firm, its owner renews, and approval lets everyone back in", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm({ ...HARBOUR, reraExpiry: "2030-01-19" });
  const member = await journey.member(owner);
  const home = await journey.open(owner);
  await home.see("Your RERA registration expires in 12 days");
  await home.shot("onboarding/home-warning");
  await home.button("Renew now").click();
  await home.heading("Renew registration").waitFor();
  await home.close();
  journey.travelTo("2030-01-20T00:00:00+05:30");

  const agent = await journey.open(member, "", { refusals: [403] });
  await agent.see("Your firm's RERA registration has expired.");
  const page = await journey.open(null, "", { refusals: [403], viewport: SMALL_PHONE });
  await journey.signInOnScreen(page, owner.phone);
  await page.heading("Your RERA registration has expired").waitFor();
  await page.checkAccess();
  await page.shot("onboarding/renew");

  await page.button("Send renewed certificate").click();
  await page.seeValue("RERA number", HARBOUR.reraNumber);
  await attachCertificate(page, "2035-01-19");
  await page.see("Valid until 19 January 2035");
  await page.button("Continue").click();
  await page.button("Submit").click();
  await page.heading("Renewal awaiting approval").waitFor();
  await page.shot("onboarding/renew-waiting");

  const desk = await journey.open(journey.staff, "", { viewport: DESK });
  await openInQueue(desk, "Harbour Homes");
  await desk.see("was 19 Jan 2030");
  await desk.shot("onboarding/review-renewal");
  await approveOnScreen(desk);
  await nextPoll(page, agent);
  for (const window of [page, agent]) await window.openTab("Leads");
});

test("a change of account waits for approval, and a rejected one can be sent again", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm({ ...HARBOUR, bankAccount: "111100001111" });
  const page = await journey.open(owner, "firm");
  await page.see("••••1111");
  await page.checkAccess();
  await page.button("Change details").click();
  await page.soon(async () => assert.equal(await page.button("Submit").isDisabled(), true));

  const account = { "Account number": "222200002222", "Account number again": "222200002222" };
  await page.button("Edit Tax and bank").click();
  await page.getByRole("switch", { name: "Keep account ••••1111" }).click();
  await fillIn(page, account);
  await page.shot("onboarding/change-bank");
  await page.button("Done").click();
  await page.button("Back").click();
  await page.see("Your change of details is not sent yet");
  await page.shot("onboarding/unsent");
  await page.button("Finish or discard").click();
  await page.button("Submit").click();
  await page.see("Enter the account number.");
  await fillIn(page, account);
  await page.button("Done").click();
  await page.button("Submit").click();
  await page.see("Change of details awaiting approval");
  await page.shot("onboarding/firm-details");

  await decide(journey.staff, owner, "reject", { reason: "Send it from the firm's e-mail." });
  await page.reload();
  await page.button("Edit and resubmit").click();
  await page.see("was ••••1111");
  await page.button("Submit").click();
  await page.see("Change of details awaiting approval");
  await decide(journey.staff, owner, "approve");
  assert.equal((await firmOf(owner)).bankAccount, "••••2222");
});

test("a renewal and a bank change are withdrawn, approved and refused one by one", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm({ ...HARBOUR, reraExpiry: "2036-01-01" });
  await renew(owner, "2035-01-19");
  await submit(owner, { email: "new@example.com", bankAccount: "222200002222" });
  const page = await journey.open(owner, "firm", { viewport: SMALL_PHONE });
  await page.button("See or edit").click();
  await page.see("This would end the registration sooner");
  await page.shot("onboarding/summary-changes");
  await page.button("Back").click();
  await page.button("Withdraw").click();
  for (const name of ["RERA registration", "Tax and bank"]) {
    await page.getByRole("checkbox", { name }).click();
  }
  await page.shot("onboarding/withdraw");
  await page.sheet().getByRole("button", { name: "Withdraw" }).click();
  await page.see("Changed: RERA expiry date, RERA certificate, Account number. Until");

  const desk = await journey.open(journey.staff, "", { viewport: SMALL_PHONE });
  await openInQueue(desk, "Harbour Homes");
  await desk.see("This would end the registration sooner");
  await desk.button("Approve").click();
  await desk.getByRole("checkbox", { name: "Tax and bank" }).click();
  await desk.button("Approve in part").click();
  await desk.see("Say why that part is refused.");
  await desk.shot("onboarding/approve-in-part");
  await fillIn(desk, { Reason: "Not the firm's account." });
  await desk.button("Approve in part").click();
  await desk.see("No firm is waiting");

  await page.reload();
  await page.see("Change of details not approved");
  await page.see("19 Jan 2035");
  await page.shot("onboarding/part-refused");
  await page.button("Dismiss").click();
  await page.seeNo("Change of details not approved");
  const { email, bankAccount } = await firmOf(owner);
  assert.deepEqual(
    [email, bankAccount],
    [owner.sent.email, `••••${owner.sent.bankAccount.slice(-4)}`],
  );
});

test("an applicant whose registration runs out while waiting is told, and may withdraw", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.applicant({ reraExpiry: "2030-01-09" });
  journey.travelTo("2030-01-09T10:00:00+05:30");
  const page = await journey.open(owner, "", { viewport: SMALL_PHONE });
  await page.heading("A renewed certificate is needed").waitFor();
  await page.shot("onboarding/lapsed");
  await page.button("Withdraw").click();
  await page.sheet().getByRole("button", { name: "Withdraw" }).click();
  await page.heading("Application withdrawn").waitFor();
});

test("staff cannot approve details that changed while they were deciding", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.applicant(HARBOUR);
  const desk = await journey.open(journey.staff, "", { viewport: DESK, refusals: [409] });
  await openInQueue(desk, "Harbour Homes");
  await desk.button("Approve").click();
  await holdPolls(desk);
  await submit(owner, { bankAccount: "999900009999" });

  for (let tries = 0; tries < 2; tries += 1) {
    await Promise.all([
      desk.waitForResponse("**/approve"),
      desk.sheet().getByRole("button", { name: "Approve anyway" }).click(),
    ]);
    await desk.see("Review those instead.");
    await desk.see("The firm has just sent newer details");
  }
  assert.equal((await firmOf(owner)).status, "pending");
});

test("staff find a firm, suspend it and reinstate it", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm({ ...HARBOUR, reraExpiry: "2030-01-19" });
  await journey.firm({ firmName: "Zenith Realty" });
  const desk = await journey.open(journey.staff, "review?section=firms");
  await desk.see("RERA expires in 12 days");
  await desk.checkAccess();
  await desk.getByRole("searchbox", { name: "Search firms" }).fill("a51800012345");
  await desk.seeNo("Zenith Realty");
  await desk.getByRole("button", { name: "Harbour Homes" }).click();

  await desk.button("Suspend firm").click();
  await desk.field("Reason").fill("Misquoted prices.");
  await desk.button("Suspend").click();
  await desk.see("Suspended by staff");
  const locked = await journey.open(owner, "", { refusals: [403], viewport: SMALL_PHONE });
  await locked.see("The reason given: Misquoted prices.");
  await locked.shot("onboarding/locked-out");
  assert.equal((await owner.get("/leads")).status, 403);
  await desk.button("Reinstate firm").click();
  await desk.button("Reinstate").click();
  await desk.see(/^Reinstated by /);
  await desk.button("Suspend firm").waitFor();
  assert.equal((await owner.get("/leads")).status, 200);
});
