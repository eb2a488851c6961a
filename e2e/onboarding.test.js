import assert from "node:assert/strict";
import { test } from "node:test";
import { makeImage } from "../server/test/support/files.js";
import { firmOf } from "../server/test/support/partners.js";
import { nextPoll } from "./support/activity.js";
import { chooseFile, cropAndUpload } from "./support/attach.js";
import { DESK, SMALL_PHONE, startJourney } from "./support/journey.js";
import {
  BANK,
  FIRM,
  RERA,
  approveOnScreen,
  attachCertificate,
  fillApplication,
  fillIn,
  finishStep,
  makeCertificate,
  openInQueue,
  storedText,
  storedWork,
} from "./support/onboarding.js";

test("a past expiry is blocked, a future one is pending, and approval opens Home", async (t) => {
  const journey = await startJourney(t);
  const phone = journey.newPhone();
  const page = await journey.open(null);
  await journey.signInOnScreen(page, phone);
  await page.heading("RERA registration").waitFor();
  await page.shot("onboarding/rera-empty");
  await finishStep(page, { ...RERA, "RERA expiry date": "31/12/2029" });
  await page.see("This registration expired on 31 Dec 2029.");
  await page.see("Attach your RERA certificate.");
  await page.shot("onboarding/rera-errors");
  await attachCertificate(page);
  await fillIn(page, { "RERA expiry date": "31 dec 2034" });
  await page.see("Valid until 31 December 2034");
  await page.shot("onboarding/rera");
  await page.button("Continue").click();

  await finishStep(page, { "E-mail": "" });
  await page.see("Enter the contact's name.");
  await fillIn(page, FIRM);
  await page.seeNo("Enter the contact's name.");
  await chooseFile(page, "Profile photo", await makeImage());
  const photoUrl = await cropAndUpload(page);
  await page.checkAccess();
  await page.button("Continue").click();

  await finishStep(page, { ...BANK, "Account number again": "50100123456798" });
  await page.see("The two account numbers differ.");
  await page.shot("onboarding/bank");
  await finishStep(page, BANK);
  await page.see("The RERA number, expiry date and name match your certificate.");
  await page.checkAccess();
  await page.shot("onboarding/summary");
  await page.button("Submit").click();
  await page.heading("Awaiting approval").waitFor();
  await page.checkAccess();
  await page.shot("onboarding/awaiting");

  const { member, partner } = await (await journey.signIn(phone)).ok.get("/me");
  assert.deepEqual(
    [partner.status, partner.reraNumber, partner.reraExpiry, partner.taxId, member.photoUrl],
    ["pending", "A51800012345", "2034-12-31", "27ABCFE1234F1ZW", photoUrl],
  );

  const desk = await journey.open(journey.staff, "", { viewport: DESK });
  await openInQueue(desk, "Harbour Homes");
  await desk.see("RERA number found in the certificate");
  await desk.see("50100123456789");
  await desk.checkAccess();
  await approveOnScreen(desk);
  await nextPoll(page);

  await page.button("Notifications, 1 unread").and(page.locator(":visible")).waitFor();
  await page.openTab("Profile");
  await page.visit("");
  await page.button("Notifications, 1 unread").click();
  await page.see("Harbour Homes is approved.");
  for (const window of [page, desk]) assert.doesNotMatch(await storedText(window), /456789/);
});

test("a mismatch is shown before sending, and a rejected owner fixes it", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.signIn();
  const page = await journey.open(owner, "", { viewport: SMALL_PHONE });
  await fillApplication(page);
  await page.button("Edit RERA registration").click();
  await fillIn(page, { "RERA expiry date": "31/12/2035" });
  await page.button("Done").click();
  await page.see("It seems to run to 31 Dec 2034.");
  await page.shot("onboarding/summary-mismatch");
  await page.button("Submit").click();
  await page.heading("Awaiting approval").waitFor();

  const desk = await journey.open(journey.staff, "", { viewport: DESK });
  await openInQueue(desk, "Harbour Homes");
  await desk.see("Expiry date not found in the certificate");
  await desk.button("Reject").click();
  await desk.getByRole("radio", { name: "The expiry date does not match" }).click();
  await desk.shot("onboarding/reject-sheet");
  await desk.sheet().getByRole("button", { name: "Reject" }).click();
  await desk.see("No firm is waiting");

  await nextPoll(page);
  await page.heading("Changes needed").waitFor();
  await page.see("The expiry date does not match the certificate.");
  await page.shot("onboarding/rejected");
  await page.button("Edit and resubmit").click();
  await page.see("••••6789");
  await page.button("Edit RERA registration").click();
  await page.seeValue("RERA number", "A51800012345");
  await fillIn(page, { "RERA expiry date": "31/12/2034" });
  await page.button("Done").click();
  await page.see("was 31 Dec 2035");
  await page.shot("onboarding/resubmit");
  await page.button("Submit").click();
  await page.heading("Awaiting approval").waitFor();

  await openInQueue(desk, "Harbour Homes");
  await desk.see("Changed since the rejected submission");
  await desk.see("50100123456789");
  await desk.shot("onboarding/review-resubmitted");
  await approveOnScreen(desk);
  await nextPoll(page);
  await page.openTab("Leads");
});

test("the draft outlives a reload and an ended session, without the account number", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.signIn();
  const page = await journey.open(owner, "", { refusals: [401] });
  await fillApplication(page);
  await page.soon(async () => assert.match(await storedWork(page), /hdfc 0001234/));
  assert.doesNotMatch(await storedText(page), /456789/);

  const assertResumed = async () => {
    await page.heading("Tax and bank").waitFor();
    await page.seeValue("IFSC", BANK.IFSC);
    await page.seeValue("Account number", "");
  };
  await page.reload();
  await assertResumed();

  await owner.ok.post("/auth/sign-out");
  await nextPoll(page);
  await journey.signInOnScreen(page, owner.phone);
  await assertResumed();
  await finishStep(page, BANK);
  await page.see("The RERA number, expiry date and name match your certificate.");
  await page.button("Submit").click();
  await page.heading("Awaiting approval").waitFor();
  await page.soon(async () => assert.doesNotMatch(await storedWork(page), /Harbour/));
});

test("the form goes on during an upload, waits for it, and returns to one that failed", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.signIn();
  const page = await journey.open(owner, "", { refusals: [0] });
  const held = new Promise((resolve) => page.route("**/uploads", resolve, { times: 1 }));
  await chooseFile(page, "RERA certificate", await makeCertificate());
  const upload = await held;
  await finishStep(page, RERA);
  await finishStep(page, FIRM);
  await finishStep(page, BANK);
  assert.equal(
    await page.getByRole("button", { name: /^(Uploading|Finishing)…/ }).isDisabled(),
    true,
  );
  await page.shot("onboarding/summary-uploading");

  await upload.abort();
  await page.button("Submit").click();
  await page.button("Retry").click();
  await page.button("Done").click();
  await page.see("The RERA number, expiry date and name match your certificate.");

  await page.setOffline(true);
  await page.button("Submit").click();
  await page.getByRole("alert").filter({ hasText: "You're offline. Connect" }).first().waitFor();
  await page.shot("onboarding/summary-offline");
  await page.setOffline(false);
  await page.button("Submit").click();
  await page.heading("Awaiting approval").waitFor();
  assert.equal((await firmOf(owner)).bankAccount, "••••6789");
});

test("the server's refusal lands on the step that holds the field", async (t) => {
  const journey = await startJourney(t);
  const page = await journey.open(await journey.signIn(), "", { refusals: [404, 422] });
  await fillApplication(page);
  // An upload that nothing points at is deleted after 30 days.
  journey.travelTo("2030-02-10T10:00:00+05:30");
  await journey.runDue();
  await page.button("Submit").click();
  await page.see("Attach it again.");
  await attachCertificate(page);
  await page.button("Done").click();
  await page.button("Submit").click();
  await page.heading("Awaiting approval").waitFor();
});
