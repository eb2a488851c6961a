// Each scene is one picture of the partners' guide. Screens are opened by address where they can be.
import sharp from "sharp";
import { sampleImage } from "../../server/src/demo/sample-files.js";
import { chooseFile, dragCrop, uploadedBy } from "../support/attach.js";
import { FIRM } from "../support/onboarding.js";

const RERA = { "RERA number": "A59900000123", "RERA expiry date": "31/12/2031" };
const TABLE = "#8a6f52";

const photoOnTable = async () => {
  const page = await sampleImage({
    title: "Registration certificate of real estate agent",
    lines: [
      `Registration number: ${RERA["RERA number"]}`,
      "",
      "This registration is granted under section 9 of the Act",
      `to ${FIRM["Firm name"]}, represented by ${FIRM["Contact name"]},`,
      "to act as a real estate agent in the sale of plots, apartments and buildings",
      "in registered projects, on these conditions:",
      "",
      "1. The agent shall not facilitate a sale in a project that is not registered.",
      "2. The agent shall keep books of account, records and documents.",
      "3. The agent shall not use any unfair trade practice.",
      "4. The agent shall give each buyer the documents due at booking.",
      "",
      `The registration is valid until ${RERA["RERA expiry date"]}, unless it is renewed.`,
    ],
  });
  return sharp(page)
    .rotate(1, { background: TABLE })
    .extend({ top: 160, right: 160, bottom: 160, left: 160, background: TABLE })
    .jpeg({ quality: 92 })
    .toBuffer();
};

export const PARTNER_SCENES = {
  apply: async ({ open, snap }) => {
    await snap("sign-in", await open(null));
    await snap("first-step", await open("newcomer"));
    await snap("waiting", await open("pending"));
  },

  certificate: async ({ open, snap }) => {
    const page = await open("newcomer");
    await chooseFile(page, "RERA certificate", await photoOnTable());
    await dragCrop(page, "top-left", { x: 0.08, y: 0.06 });
    await dragCrop(page, "bottom-right", { x: -0.09, y: -0.065 });
    await snap("crop", page);
    await page.button("Crop").click();
    const accept = page.button(/^Use /);
    await accept.waitFor();
    await snap("check", page);
    await uploadedBy(page, () => accept.click());
    await page.see("Read from your certificate");
    await snap("rera", page);
  },

  leads: async ({ open, snap, leadAtTwoFirms }) => {
    await snap("home", await open("owner"));
    await snap("leads", await open("agent", "leads"));
    await snap("lead", await open("agent", `leads/${leadAtTwoFirms.id}`));
  },

  visits: async ({ open, snap, leadToVisit, confirmedVisit }) => {
    const form = await open("agent", `visits/schedule?leadId=${leadToVisit.id}`);
    await form.getByRole("radio", { name: /^Sun/ }).first().click();
    await form.getByRole("radio", { name: /^10:00 am/ }).click();
    await snap("slots", form);
    await snap("visit", await open("agent", `visits/${confirmedVisit.id}`));
    await snap("visits", await open("agent", "leads?section=visits"));
  },

  units: async ({ open, snap, project, leadToVisit }) => {
    await snap("project", await open("agent", `projects/${project.id}`));
    const grid = await open(
      "agent",
      `projects/${project.id}?section=units&leadId=${leadToVisit.id}`,
    );
    await snap("units", grid);
    await snap("blocks", await open("owner", "blocks"));
  },

  earnings: async ({ open, snap, bookingToInvoice }) => {
    await snap("bookings", await open("owner", "earnings"));
    await snap("invoice", await open("owner", `bookings/${bookingToInvoice.id}/invoice`));
    await snap("performance", await open("owner", "earnings?section=performance"));
  },

  firm: async ({ open, snap }) => {
    await snap("team", await open("owner", "team"));
    await snap("details", await open("owner", "firm"));
    await snap("renew", await open("expired"));
  },
};
