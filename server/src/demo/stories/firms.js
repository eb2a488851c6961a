import { Readable } from "node:stream";
import { gstinCheckCharacter } from "#rules/partners/identifiers";
import { formatDate, shiftInstant, MINUTE } from "#rules/time";
import {
  approvePartner,
  rejectPartner,
  suspendPartner,
} from "../../features/partners/decisions.js";
import { createPartner, sendSubmission } from "../../features/partners/submissions.js";
import { storeUpload } from "../../features/uploads/service.js";
import { FIRM_NAMES, PEOPLE } from "../cast.js";
import { samplePdf } from "../sample-files.js";

const detailsOf = (ownerKey, serial, reraExpiry) => {
  const { firm, name } = PEOPLE[ownerKey];
  const gstin = `27SMPFL${1000 + serial}A1Z`;
  return {
    firmName: FIRM_NAMES[firm],
    contactName: name,
    email: `${firm}@example.com`,
    reraNumber: `A5990000000${serial}`,
    reraExpiry,
    taxId: gstin + gstinCheckCharacter(gstin),
    bankAccount: `00011122233${serial}`,
    bankCode: "SMPL0000001",
  };
};

const uploadCertificate = async (ctx, { firmName, contactName, reraNumber, reraExpiry }) => {
  const pdf = await samplePdf({
    title: "Registration certificate of real estate agent",
    lines: [
      `Registration number: ${reraNumber}`,
      `This registration is granted under section 9 of the Act to ${firmName}, represented by ${contactName}, to act as a real estate agent in the sale of plots, apartments and buildings in registered projects.`,
      "The agent shall keep books of account, and shall not facilitate a sale in any project that is not registered.",
      `The registration is valid until ${formatDate(reraExpiry, "dd/MM/yyyy")}, unless it is renewed.`,
    ],
  });
  return (await storeUpload(ctx, Readable.from([pdf]))).url;
};

export const firms = ({ scene, aside, day, date, ids }) => {
  const idOf = (ownerKey) => ids.firms[PEOPLE[ownerKey].firm];
  const decide = (at, ownerKey, decision, body = {}) =>
    scene(at, "staff", (ctx) => decision(ctx, idOf(ownerKey), body));

  /** `printed` is where the certificate says otherwise than the form. */
  const apply = (at, ownerKey, details, printed) => {
    let reraDocUrl;
    aside(shiftInstant(at, -MINUTE), ownerKey, async (ctx) => {
      reraDocUrl = await uploadCertificate(ctx, { ...details, ...printed });
    });
    scene(at, ownerKey, async (ctx) => {
      ids.firms[PEOPLE[ownerKey].firm] = (await createPartner(ctx, { ...details, reraDocUrl })).id;
    });
  };

  const daysToExpiry = { owner: 700, rival: 21, expired: -6, suspended: 400 };
  Object.entries(daysToExpiry).forEach(([ownerKey, days], index) => {
    apply(day(-101), ownerKey, detailsOf(ownerKey, index + 1, date(days)));
    decide(day(-100), ownerKey, approvePartner, {
      checked: ["certificate", "register", "bank"],
      note: "The register shows the same name and dates.",
    });
  });
  decide(day(-12), "suspended", suspendPartner, {
    reason: "Buyers were quoted prices that are not on our price sheet.",
  });

  apply(day(-4), "rejected", detailsOf("rejected", 5, date(1100)), { reraExpiry: date(735) });
  decide(day(-3), "rejected", rejectPartner, {
    reason: "The expiry date does not match the certificate.",
  });

  // It names the suspended firm's bank account, which the reviewer is told.
  const { bankAccount } = detailsOf("suspended", 4);
  apply(day(-2, "16:20"), "pending", { ...detailsOf("pending", 6, date(1790)), bankAccount });

  scene(day(-1, "12:05"), "rival", (ctx) =>
    sendSubmission(ctx, idOf("rival"), { bankAccount: "000444555666", bankCode: "SMPL0000002" }),
  );
};
