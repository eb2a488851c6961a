// Each scene is one picture of the staff's guide.
import { formatPhone } from "#rules/phone";

const openSiteDesk = async (open, project) => {
  const page = await open("staff", "desk");
  await page.button(/^Project/).click();
  await page.sheet().getByText(project.name).click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  return page;
};

const openBesideDocument = async (open, path) => {
  const page = await open("staff", path);
  await page.frameLocator("iframe[title]").locator("canvas").first().waitFor();
  return page;
};

export const STAFF_SCENES = {
  "staff-home": async ({ open, snap }) => snap("queues", await open("staff")),

  requests: async ({ open, snap }) =>
    snap("requests", await open("staff", "review?section=requests")),

  "site-desk": async ({ open, snap, project }) => snap("day", await openSiteDesk(open, project)),

  "walk-in": async ({ open, snap, project, leadAtTwoFirms }) => {
    const page = await openSiteDesk(open, project);
    await page.button(/^Walk-in/i).click();
    await page.field(/phone$/).fill(formatPhone(leadAtTwoFirms.phone));
    await page.sheet().getByRole("radio").first().waitFor();
    await snap("walk-in", page);
  },

  "visit-rules": async ({ open, snap, project }) => {
    const page = await open("staff", `projects/${project.id}/visit-rules`);
    await Promise.all([
      page.waitForResponse(/visit-rules/),
      page.getByRole("checkbox", { name: /^Sun/ }).click(),
    ]);
    await snap("rules", page);
  },

  "firm-review": async ({ open, snap, waitingFirm }) => {
    const page = await open("staff", `firms/${waitingFirm.id}`);
    await page.getByRole("img", { name: "What was read on the certificate" }).first().waitFor();
    await snap("review", page);
  },

  payments: async ({ open, snap, partPaidInvoice }) =>
    snap("payments", await openBesideDocument(open, `invoices/${partPaidInvoice.id}`)),

  inventory: async ({ open, snap, project }) =>
    snap("inventory", await open("staff", `projects/${project.id}?section=units`)),
};
