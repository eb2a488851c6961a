// From a photo of a certificate to a review that can be printed.
import assert from "node:assert/strict";
import { test } from "node:test";
import { sampleCertificate } from "../server/test/support/certificates/index.js";
import { makeImage, upload } from "../server/test/support/files.js";
import { decide, firmOf } from "../server/test/support/partners.js";
import { nextPoll } from "./support/activity.js";
import { chooseFile, cropAndUpload } from "./support/attach.js";
import { DESK, SMALL_PHONE, startJourney } from "./support/journey.js";
import { BANK, fillIn, finishStep, openInQueue } from "./support/onboarding.js";
import { printedBy } from "./support/print.js";

const PRINTED = {
  reraNumber: "A51800012345",
  reraExpiry: "2034-12-31",
  holderName: "Harbour Homes",
};

const attachPhoto = async (page, certificate) => {
  await chooseFile(page, "RERA certificate", await sampleCertificate(certificate));
  await cropAndUpload(page);
};
const attachPdf = async (page, certificate) =>
  chooseFile(page, "RERA certificate", await sampleCertificate({ ...certificate, form: "pdf" }));
const seePicture = (page, name) => page.getByRole("img", { name }).first().waitFor();

test("a broker registers from a photo without typing its number, expiry or name", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.signIn();
  const page = await journey.open(owner, "", { viewport: SMALL_PHONE });
  await attachPhoto(page, { ...PRINTED, form: "blurred" });
  await page.see("This is too blurred to read");
  await page.shot("certificates/blurred");
  await attachPhoto(page, { ...PRINTED, form: "photo" });
  await page.see("Read from your certificate. Check it.");
  await seePicture(page, "Firm name on the certificate");
  await page.field("RERA expiry date").scrollIntoViewIfNeeded();
  await page.checkAccess();
  await page.shot("certificates/filled");
  await page.button("Continue").click();
  await finishStep(page, { "Contact name": "Asha Rao", "E-mail": "asha@example.com" });
  await finishStep(page, BANK);
  await page.see("The RERA number, expiry date and name match your certificate.");

  await page.button("Add supporting files").click();
  await chooseFile(page, "File 1", await makeImage());
  await cropAndUpload(page);
  await page.button("Done").click();
  await page.see("Enter a name for this file.");
  await page.shot("certificates/supporting-file");
  await page.getByRole("radio", { name: "Cancelled cheque" }).click();
  await page.button("Done").click();
  await page.button("Submit").click();
  await page.heading("Awaiting approval").waitFor();
  const { reraNumber, reraExpiry, firmName, submission } = await firmOf(owner);
  assert.deepEqual(
    [reraNumber, reraExpiry, firmName.toUpperCase(), submission.supportingFiles[0].name],
    [PRINTED.reraNumber, PRINTED.reraExpiry, "HARBOUR HOMES", "Cancelled cheque"],
  );

  await decide(journey.staff, { partnerId: submission.partnerId }, "reject", { reason: "Again." });
  await nextPoll(page);
  await page.button("Edit and resubmit").click();
  await page.button("View Cancelled cheque").last().waitFor();
  await page.button("Edit RERA registration").click();
  await page.getByText("Photo", { exact: true }).waitFor();
  await page.shot("certificates/resubmit");
});

test("a reading advises, replaces only what it filled in, and never what was typed", async (t) => {
  const journey = await startJourney(t);
  const page = await journey.open(await journey.signIn(), "", { viewport: DESK });
  const seeTyped = async (number, expiry) => {
    await page.seeValue("RERA expiry date", expiry);
    await page.seeValue("RERA number", number);
  };
  await fillIn(page, { "RERA number": "A51800099999" });
  await attachPdf(page, { ...PRINTED, reraExpiry: "2029-12-31" });
  await page.see("This certificate expired on 31 Dec 2029");
  await page.see("Your certificate seems to say A51800012345.");
  await seeTyped("A51800099999", "31/12/2029");
  await page.shot("certificates/advice");

  await attachPdf(page, { ...PRINTED, document: "project" });
  await page.see("This looks like a project's certificate");
  await seeTyped("A51800099999", "");

  await attachPdf(page, PRINTED);
  await page.button("Use the certificate's RERA number").click();
  await page.see("As on your certificate.");
  await seeTyped("A51800012345", "31/12/2034");
});

test("a reviewer is warned of another name, records the checks, moves on and prints", async (t) => {
  const journey = await startJourney(t);
  const { holderName, ...registration } = PRINTED;
  const firmName = "Zenith <b>Realty</b>";
  const owner = await journey.signIn();
  const reraDocUrl = await upload(owner, await sampleCertificate({ ...PRINTED, form: "photo" }));
  const application = await journey.application(owner, { ...registration, firmName });
  const { id } = await owner.ok.post("/partners", { ...application, reraDocUrl });
  await journey.applicant({ firmName: "Next In Line" });

  const desk = await journey.open(journey.staff, "", { viewport: DESK });
  await openInQueue(desk, firmName);
  await desk.see("The certificate is in another name");
  await desk.see(new RegExp(`It is granted to ${holderName}`, "i"));
  await desk.getByRole("tab", { name: "Marked", selected: true }).waitFor();
  await seePicture(desk, "What was read on the certificate");
  await desk.see(owner.phone.slice(-5));
  assert.equal(await desk.getByRole("button", { name: /^Release/ }).count(), 0);
  await desk.checkAccess();
  await desk.shot("certificates/review");

  await desk.getByRole("checkbox", { name: "The RERA authority's own register" }).click();
  await desk.button("Add a note or file").click();
  await fillIn(desk, { "Staff note": "Renamed in 2029. <script>Seen.</script>" });
  await chooseFile(desk, "Reviewer's file", await makeImage());
  const attachmentUrl = await cropAndUpload(desk);
  await desk.shot("certificates/review-notes");
  await desk.button("Approve").click();
  await desk.shot("certificates/approve");
  await desk.button("Approve and next").click();
  await desk.heading("Next In Line").waitFor();
  assert.equal(await desk.getByRole("checkbox", { checked: true }).count(), 0);

  await journey.staff.ok.post(`/partners/${id}/suspend`, { reason: "Misquoted prices." });
  await desk.setViewportSize(SMALL_PHONE);
  await desk.visit(`firms/${id}`);
  await desk.see("Approved despite: The certificate is in another name");
  await desk.shot("certificates/review-on-a-phone");
  await desk.button("View Reviewer's file").scrollIntoViewIfNeeded();
  await desk.shot("certificates/history");
  const paper = await printedBy(desk, () => desk.button("Print history").click());
  const printed = await paper.locator("body").innerText();
  const expected = [firmName, "<script>Seen.</script>", "own register", attachmentUrl, "Misquoted"];
  assert.deepEqual(
    expected.filter((text) => !printed.includes(text)),
    [],
  );
  assert.ok(!printed.includes(application.bankAccount));
});
