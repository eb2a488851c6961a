import { sampleCertificate } from "../../server/test/support/certificates/index.js";
import { chooseFile, uploadedBy } from "./attach.js";

export const FIRM = {
  "Firm name": "Harbour Homes",
  "Contact name": "Asha Rao",
  "E-mail": "asha@example.com",
};
export const RERA = { "RERA number": "a51800012345 ", "RERA expiry date": "31-12-2034" };
export const BANK = {
  "PAN or GSTIN": "27 abcfe1234f 1zw",
  "Account number": "5010 0123 456789",
  "Account number again": "50100123456789",
  IFSC: "hdfc 0001234",
};

export const fillIn = async (page, fields) => {
  for (const [label, value] of Object.entries(fields)) await page.field(label).fill(value);
};

export const makeCertificate = (reraExpiry = "2034-12-31") =>
  sampleCertificate({
    form: "pdf",
    reraNumber: "A51800012345",
    reraExpiry,
    holderName: "Harbour Homes",
  });

export const attachCertificate = async (page, expiry) => {
  const pdf = await makeCertificate(expiry);
  const url = await uploadedBy(page, () => chooseFile(page, "RERA certificate", pdf));
  await page.see("Uploaded");
  return url;
};

export const finishStep = async (page, fields) => {
  await fillIn(page, fields);
  await page.button("Continue").click();
};

/** From the form's first step to its summary. */
export const fillApplication = async (page) => {
  await attachCertificate(page);
  await finishStep(page, RERA);
  await finishStep(page, FIRM);
  await finishStep(page, BANK);
  await page.heading("Check and submit").waitFor();
};

export const openInQueue = async (desk, firmName) => {
  await desk.visit("review?section=onboardings");
  await desk.getByRole("button", { name: firmName }).click();
  await desk.heading("Checks").waitFor();
};

export const approveOnScreen = async (desk) => {
  await desk.button("Approve").click();
  await desk
    .sheet()
    .getByRole("button", { name: /^Approve( anyway)?$/ })
    .click();
  await desk.see("No firm is waiting");
};

/** All that the app keeps in this browser, but for downloaded files. */
export const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

/** The same without what the server sent: drafts, saves under way and settings. */
export const storedWork = (page) =>
  page.evaluate(() => Object.values({ ...localStorage, "query-cache": "" }).join());
