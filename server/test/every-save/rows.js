// A row is a save of the app, by its hook in app/src/hooks/api, and a way to prepare one that will
// succeed: `by` whom, the hook's `args`, and the `input` to run it with. A hook may have several.
import { indiaDate } from "#rules/time";
import { openSales } from "../support/earnings.js";
import { uploadPdf } from "../support/files.js";
import { makeBlock, makeUnit, unitsCsv } from "../support/inventory.js";
import { firmOf } from "../support/partners.js";
import { at, openSite } from "../support/visits.js";
import { START } from "../support/world.js";

export const setScene = async (world) => {
  const site = await openSite(world, { slotCapacity: 50 });
  const { staff, owner, agent, project } = site;
  return {
    ...{ world, site, staff, owner, agent, project },
    sales: await openSales(world),
    lead: () => world.lead(agent),
    unit: () => makeUnit(world, project),
    request: () => site.book(at("11:00", 1)),
    arrival: async () => (await site.walkIn((await world.lead(agent)).id)).body,
    member: async () => owner.ok.get(`/members/${(await world.member(owner)).id}`),
    firm: async () => staff.ok.get(`/partners/${(await world.firm()).partnerId}`),
    submission: async () => (await firmOf(await world.applicant())).submission,
  };
};

const reason = "Asked for";
const NEWS = { title: "Slab cast", body: "Floor 9." };
const OFFER = { ...NEWS, validUntil: "2030-03-01" };

/** `who` decides on the record that `make` gives. */
const deciding = (who, make, fields, args) => async (s) => ({
  by: s[who],
  args,
  input: { seen: await make(s), ...fields },
});
const editing = (who, make, values) => async (s) => {
  const seen = await make(s);
  return { by: s[who], args: [seen], input: { seen, values } };
};
const sending = (who, inputOf, args) => async (s) => ({
  by: s[who],
  args,
  input: await inputOf(s),
});
const after = (who, make, path, body) => async (s) => s[who].ok.post(path(await make(s)), body);

const lead = (s) => s.lead();
const firm = (s) => s.firm();
const lostLead = after("agent", lead, ({ id }) => `/leads/${id}/status`, {
  status: "lost",
  lostReason: reason,
});
const block = async (s) => makeBlock(s.agent, await s.unit(), await s.lead());
const request = (s) => s.request();
const member = (s) => s.member();
const deactivated = after("owner", member, ({ id }) => `/members/${id}/deactivate`);
const suspended = after("staff", firm, ({ id }) => `/partners/${id}/suspend`, { reason });
const newStaff = (world) => ({ name: "Nila Rao", phone: world.newPhone(), duties: ["desk"] });
const colleague = (s) => s.staff.ok.post("/staff", newStaff(s.world));
const invitee = ({ world }) => ({ firmName: "Sen Homes", phone: world.newPhone() });
const importing = (who, kind, csv, fieldsOf) =>
  sending(who, async (s) => ({ file: { content: { csv } }, fields: await fieldsOf?.(s) }), [kind]);
const offer = (s) => s.staff.ok.post("/offers", OFFER);

// prettier-ignore
export const ROWS = [
  ["useRequestVisit", async (s) => {
    const lead = await s.lead();
    return { by: s.agent, args: [lead], input: { leadId: lead.id, projectId: s.project.id, scheduledAt: at("12:00", 1), attendees: 2 } };
  }],
  ["useVisitAction", deciding("agent", request, { action: "cancel", reason }, ["Visit cancelled"])],
  ["useVisitAction", deciding("agent", request, { action: "reschedule", scheduledAt: at("15:00", 1) }, ["Visit updated"])],
  ["useHeadsUp", deciding("agent", (s) => s.site.bookConfirmed(at("15:00")), { answer: "late", minutes: 15 })],
  ["useDeskAction", deciding("staff", request, { action: "confirm" })],
  ["useDeskAction", deciding("staff", request, { action: "reject", reason })],
  ["useDeskAction", deciding("staff", (s) => s.site.bookConfirmed(at("15:00")), { action: "complete" })],
  ["useDeskAction", deciding("staff", (s) => s.arrival(), { action: "undo" })],
  ["useBulkAction", sending("staff", async (s) => ({ action: "confirm", visits: [await s.request(), await s.request()] }))],
  ["useBulkAction", sending("staff", async (s) => ({ action: "move", visits: [await s.request()], date: "2030-01-10", reason }))],
  ["useBookForFirm", sending("staff", async (s) => ({ leadId: (await s.lead()).id, projectId: s.project.id, scheduledAt: at("11:00", 1), attendees: 2 }))],
  ["useFeedback", async (s) => ({ by: s.staff, args: [await s.arrival()], input: { seen: {}, values: { interest: "hot" } } })],
  ["useUndoDirect", deciding("staff", async (s) => (await s.site.walkIn(undefined, { name: "Tarun Das", phone: "9812300000", direct: true })).body)],
  ["useWalkIn", sending("staff", async (s) => ({ leadId: (await s.lead()).id, projectId: s.project.id }))],
  ["useEditVisitRules", async (s) => {
    const { id, visitRules: seen } = await s.world.project();
    return { by: s.staff, args: [id], input: { seen, values: { slotCapacity: 9 } } };
  }],

  ["useEditLead", editing("agent", lead, { notes: "Two beds" })],
  ["useChangeLeadStatus", deciding("agent", lead, { status: "contacted" })],
  ["useReopenLead", deciding("agent", lostLead)],

  ["useBlockUnit", async (s) => ({ by: s.agent, input: { seen: await s.unit(), leadId: (await s.lead()).id } })],
  ["useReleaseBlock", deciding("agent", block)],

  ["useSubmitBooking", async (s) => {
    const lead = await s.lead();
    return { by: s.agent, args: [lead], input: { leadId: lead.id, unitId: (await s.unit()).id, agreementValue: 8_500_000 } };
  }],
  ["useConfirmBooking", deciding("staff", (s) => s.sales.book())],
  ["useCancelBooking", deciding("staff", (s) => s.sales.book(), { reason })],
  ["useRaiseInvoice", async ({ sales }) => ({ by: sales.owner, input: await sales.invoiceFor(await sales.confirmed()) })],
  ["useApproveInvoice", deciding("staff", (s) => s.sales.submitted())],
  ["useRejectInvoice", deciding("staff", (s) => s.sales.submitted(), { reason })],
  ["useRecordPayment", sending("staff", async ({ staff, sales }) => {
    const seen = await staff.ok.get(`/invoices/${(await sales.approved()).id}`);
    return { seen, invoiceId: seen.id, amount: 1000, paidOn: indiaDate(START), reference: "UTR1" };
  })],
  ["useVoidPayment", deciding("staff", async ({ sales }) => sales.pay(await sales.approved(), 1000), { reason })],

  ["useSendSubmission", async ({ world }) => {
    const by = await world.signIn();
    return { by, args: [null], input: await world.application(by) };
  }],
  ["useSendSubmission", async ({ world }) => {
    const by = await world.firm();
    return { by, args: [await firmOf(by)], input: { reraExpiry: "2041-12-31", reraDocUrl: await uploadPdf(by) } };
  }],
  ["useWithdrawSubmission", async ({ world }) => {
    const by = await world.applicant();
    return { by, input: { seen: (await firmOf(by)).submission } };
  }],
  ["useDismissRejection", async ({ world, staff }) => {
    const by = await world.applicant();
    await staff.ok.post(`/partners/${by.partnerId}/reject`, { reason });
    return { by, input: (await firmOf(by)).submission };
  }],
  ["useApproveSubmission", deciding("staff", (s) => s.submission())],
  ["useRejectSubmission", deciding("staff", (s) => s.submission(), { reason })],
  ["useSuspendFirm", deciding("staff", firm, { reason })],
  ["useReinstateFirm", deciding("staff", suspended)],

  ["useInviteMember", sending("owner", ({ world }) => ({ name: "Ira Sen", phone: world.newPhone() }))],
  ["useDeactivateMember", deciding("owner", member)],
  ["useReactivateMember", deciding("owner", deactivated)],
  ["useEditMember", editing("owner", member, { name: "Ira Sen" })],
  ["useWithdrawMember", deciding("owner", member)],
  ["useLeaveFirm", async ({ world, owner }) => {
    const by = await world.member(owner);
    return { by, input: { seen: { id: by.id } } };
  }],
  ["useAssignLeads", sending("owner", async (s) => ({ leadIds: [(await s.lead()).id], toMemberId: s.owner.id }))],
  ["useInviteFirm", sending("staff", invitee)],
  ["useWithdrawInvitation", deciding("staff", (s) => s.staff.ok.post("/invitations", invitee(s)))],
  ["useReleaseNumber", deciding("staff", member)],
  ["useReassignLeads", sending("owner", async (s) => ({ seen: await s.member(), toMemberId: s.agent.id }))],

  ["useCreateProject", sending("staff", () => ({ name: "Lakeside", city: "Pune", status: "ready", startingPrice: 8_500_000, commissionRate: 2, taxRate: 18 }))],
  ["useEditProject", editing("staff", ({ world }) => world.project(), { commissionRate: 3 })],
  ["useAddUnit", sending("staff", (s) => ({ projectId: s.project.id, label: "Z-1", tower: "Z", floor: 3, areaSqft: 900, price: 7_000_000 }))],
  ["useEditUnit", editing("staff", (s) => s.unit(), { price: 9_000_000 })],
  ["useRemoveUnit", async (s) => ({ by: s.staff, args: [await s.unit()] })],
  ["useImport", importing("staff", "units", unitsCsv(2), async ({ world }) => ({ projectId: (await world.project()).id }))],
  ["useImport", importing("agent", "leads", "Name,Phone\nRavi,9700000000")],
  ["useImport", importing("staff", "firms", "Firm,Phone\nSen Homes,9700000003")],

  ["usePublish", sending("staff", () => OFFER, ["offers"])],
  ["usePublish", sending("staff", (s) => ({ ...NEWS, projectId: s.project.id }), ["project-updates"])],
  ["usePublish", sending("staff", async (s) => ({ projectId: s.project.id, title: "Brochure", kind: "pdf", url: await uploadPdf(s.staff) }), ["collaterals"])],
  ["useTakeDown", deciding("staff", offer, {}, ["offers"])],

  ["useAddStaff", sending("staff", ({ world }) => newStaff(world))],
  ["useEditStaff", editing("staff", colleague, { duties: ["desk", "sales"] })],
  ["useRemoveStaff", deciding("staff", colleague)],
  ["useEditDeveloper", editing("staff", (s) => s.staff.ok.get("/developer"), { name: "Rao Homes" })],

  ["useMarkAllRead", sending("agent", () => undefined)],
  ["useEditNoticeSettings", sending("agent", () => ({ seen: { mutedTopics: [] }, values: { mutedTopics: ["offers"] } }))],
];
