import { indiaDate, shiftDate, atIndiaTime } from "#rules/time";
import { uploadImage, uploadPdf } from "./files.js";
import { makeBlock, makeUnit } from "./inventory.js";

export const PRIVATE = {
  buyerName: "Āśā देशमुख",
  buyerPhone: "+919712345678",
  bankAccount: "000987654321",
  invoiceNumber: "INV/2030/77",
};

const publish = async (staff, { id: projectId }, validUntil) => ({
  offer: await staff.ok.post("/offers", { title: "Offer", body: "One percent more", validUntil }),
  update: await staff.ok.post("/project-updates", { projectId, title: "Slab", body: "Cast" }),
  collateral: await staff.ok.post("/collaterals", {
    projectId,
    title: "Brochure",
    kind: "pdf",
    url: await uploadPdf(staff),
  }),
});

const sell = async (business, { owner, member, project, today }) => {
  const { staff } = business;
  const book = async () =>
    member.ok.post("/bookings", {
      leadId: (await business.lead(member)).id,
      unitId: (await makeUnit(business, project)).id,
      agreementValue: 5_000_009,
    });
  const confirmed = async () => staff.ok.post(`/bookings/${(await book()).id}/confirm`);
  const fileUrl = await uploadPdf(owner);
  const raise = async (invoiceNumber) =>
    owner.ok.post("/invoices", { bookingId: (await confirmed()).id, invoiceNumber, fileUrl });

  const approvedInvoice = await raise(PRIVATE.invoiceNumber);
  await staff.ok.post(`/invoices/${approvedInvoice.id}/approve`);
  const payment = { invoiceId: approvedInvoice.id, amount: 1000.5, paidOn: today };
  return {
    submittedBooking: await book(),
    confirmedBooking: await confirmed(),
    submittedInvoice: await raise("INV/2030/78"),
    approvedInvoice,
    disbursement: await staff.ok.post("/disbursements", { ...payment, reference: "UTR1" }),
  };
};

/** One firm with a record of every kind, all of them its `member`'s where that can be. */
export const makeEverything = async (business, now) => {
  const { staff } = business;
  const today = indiaDate(now);
  const owner = await business.firm({ bankAccount: PRIVATE.bankAccount });
  const member = await business.member(owner);
  const photoUrl = await uploadImage(owner, { width: 60, height: 80 });
  await owner.ok.post(`/partners/${owner.partnerId}/submissions`, { photoUrl });

  const project = await business.project();
  const lead = await business.lead(member, { name: PRIVATE.buyerName, phone: PRIVATE.buyerPhone });
  const inTwoDays = (clock) => atIndiaTime(shiftDate(today, 2), clock);
  const visit = await member.ok.post("/visits", {
    leadId: lead.id,
    projectId: project.id,
    scheduledAt: inTwoDays("11:00"),
    attendees: 2,
  });
  const walkIn = await staff.ok.post("/visits/walk-in", {
    leadId: (await business.lead(member)).id,
    projectId: project.id,
  });

  return {
    ...{ owner, member, photoUrl, project, lead, visit, walkIn, today, inTwoDays },
    unit: await makeUnit(business, project),
    block: await makeBlock(member, await makeUnit(business, project), lead),
    ...(await publish(staff, project, shiftDate(today, 30))),
    ...(await sell(business, { owner, member, project, today })),
  };
};
