// A row is a route, a right request for it, and who gets which status. Unless a row says
// otherwise, no token gets 401 and everyone else 403. `ok` is any success.
import { PRIVATE } from "../support/everything.js";

const WAITING = ["newNumber", "pending", "rejected", "renewing"];
const PARTNERS = ["member", "teammate", "owner", "rival"];
const AT_WORK = [...PARTNERS, "staff"];
const ADMITTED = [...AT_WORK, ...WAITING];
const SIGNED_IN = [...ADMITTED, "suspended", "deactivated"];
const ANYONE = [...SIGNED_IN, "noToken"];

const staffOnly = { ok: ["staff"] };
const atWork = { ok: AT_WORK };
const membersAct = { ok: ["member", "owner"], 404: ["teammate", "rival"] };
const membersRecord = { ...membersAct, ok: [...membersAct.ok, "staff"] };
const ownersAct = { ok: ["owner"], 404: ["rival"] };
const ownersRecord = { ok: ["owner", "staff"], 404: ["rival"] };
const moneyRecord = { ...ownersRecord, 404: ["member", "teammate", "rival"] };
const ownersList = { ok: ["owner", "rival", "staff"] };
const ownersFile = { ok: ["owner", "staff"], 404: ["member", "teammate", "rival", ...WAITING] };
const firmsRecord = { ok: ["member", "teammate", "owner", "staff"], 404: ["rival", ...WAITING] };
const application = { ok: ["owner", "staff"], 404: ["rival", ...WAITING] };
const submissionOf = (sender) => ({
  ok: [sender],
  404: ["owner", "rival", ...WAITING.filter((name) => name !== sender)],
});
const ownNotice = { ok: ["member"], 404: ADMITTED.filter((name) => name !== "member") };

const on = (name, body) => (scene) => ({ id: scene[name].id, body });
const onFirm = (name, body) => (scene) => ({ id: scene[name].partnerId, body });
const onFile = (urlIn) => (scene) => ({ id: urlIn(scene).split("/").pop() });
const sending = (bodyOf) => (scene) => ({ body: bodyOf(scene) });
const asking = (queryOf) => (scene) => ({ query: queryOf(scene) });
const inProject = asking((s) => ({ projectId: s.project.id }));

const reason = { reason: "Asked for" };
const thisYear = { from: "2030-01-01", to: "2030-12-31" };
const unlisted = { name: "Ira Sen", phone: "9812300045" };
const feedback = { interest: "hot", note: "Keen", host: "Meera" };
const missed = (more) =>
  sending((s) => ({ visits: [{ id: s.missedVisit.id, version: 2 }], ...more?.(s) }));
const unit = { label: "Z-1", tower: "Z", floor: 3, areaSqft: 900, price: 7_000_000 };
const project = {
  ...{ name: "P", city: "Pune", status: "ready", address: "Road", deskPhone: "9000000100" },
  ...{ startingPrice: 1, commissionRate: 2, taxRate: 18 },
};
const rules = {
  ...{ firstSlot: "10:00", lastSlot: "18:00", slotCapacity: 2 },
  ...{ weeklyOff: ["monday"], closedDates: ["2030-01-26"] },
};
const leadIn = (s) => ({
  ...{ name: "Ravi", phone: "9700000000", email: "r@example.com", notes: "Two beds" },
  ...{ projectId: s.project.id, budget: 9_000_000 },
});
const news = (s) => ({ projectId: s.project.id, title: "Title", body: "Words" });

// prettier-ignore
export const ROWS = [
  ["GET /health", null, { ok: ANYONE }],
  ["GET /config", null, { ok: ANYONE }],
  ["POST /auth/otp/request", sending(() => ({ phone: "9700000001" })), { ok: ANYONE }],
  ["POST /auth/otp/verify", sending((s) => ({ phone: s.owner.phone, code: "123456" })), { 401: ANYONE }],
  ["POST /auth/sign-out", null, { ok: SIGNED_IN }],
  ["POST /saves/check", sending(() => ({ method: "POST", path: "/leads", key: "unsent" })), { ok: SIGNED_IN }],
  ["GET /me", null, { ok: ADMITTED }],
  ["PATCH /me", sending(() => ({ mutedTopics: ["offers"] })), { ok: ADMITTED }],
  ["GET /home", null, atWork],

  ["GET /staff", null, staffOnly],
  ["POST /staff", sending((s) => ({ ...unlisted, duties: ["desk"], projectIds: [s.project.id] })), staffOnly],
  ["GET /staff/{id}", on("deskElsewhere"), staffOnly],
  ["PATCH /staff/{id}", on("deskElsewhere", { name: "Nila", duties: ["desk"], projectIds: null }), staffOnly],
  ["POST /staff/{id}/remove", on("deskElsewhere"), staffOnly],
  ["GET /developer", null, staffOnly],
  ["PATCH /developer", sending(() => ({ name: "Rao Homes", logoUrl: null })), staffOnly],

  ["GET /notices", asking(() => ({ after: "0" })), { ok: ADMITTED }],
  ["GET /notices/{id}", on("notice"), ownNotice],
  ["POST /notices/{id}/read", on("notice"), ownNotice],
  ["POST /notices/read-all", null, { ok: ADMITTED }],

  ["POST /uploads", ({ form }) => ({ body: form.payload, headers: form.headers }), { ok: ADMITTED }],
  ["GET /uploads/{id}", onFile((s) => s.owner.sent.reraDocUrl), ownersFile],
  ["GET /uploads/{id}", onFile((s) => s.approvedInvoice.fileUrl), ownersFile],
  ["GET /uploads/{id}", onFile((s) => s.photoUrl), firmsRecord],
  ["GET /uploads/{id}", onFile((s) => s.collateral.url), { ok: AT_WORK, 404: WAITING }],
  ["GET /uploads/{id}/reading", onFile((s) => s.owner.sent.reraDocUrl), application],
  ["GET /uploads/{id}/reading/{picture}", (s) => ({ ...onFile(() => s.owner.sent.reraDocUrl)(s), picture: "reraNumber" }), application],
  ["GET /uploads/{id}/certificate-check", (s) => ({ ...onFile(() => s.owner.sent.reraDocUrl)(s), query: { reraNumber: "A51800000001", reraExpiry: "2039-12-31" } }), application],

  ["POST /partners", sending((s) => s.application), { ok: ["newNumber"], 409: ["pending", "rejected", "renewing", "owner", "rival"] }],
  ["POST /partners", sending((s) => ({ ...s.application, reraDocUrl: s.owner.sent.reraDocUrl })), { 422: ["newNumber"], 409: ["pending", "rejected", "renewing", "owner", "rival"] }],
  ["GET /partners", asking(() => ({ search: "firm", status: "approved" })), { ok: ADMITTED }],
  ["GET /partners/{id}", onFirm("owner"), firmsRecord],
  ["POST /partners/{id}/submissions", (s) => ({ id: s.owner.partnerId, body: { ...s.application, reraDocUrl: s.ownersFile, supportingFiles: [{ name: "Cheque", url: s.ownersFile }] } }), { ...application, ok: ["owner"] }],
  ["GET /partners/{id}/submissions", onFirm("owner"), application],
  ["GET /submissions", null, staffOnly],
  ["POST /submissions/{id}/withdraw", on("waitingSubmission", { parts: [] }), submissionOf("pending")],
  ["POST /submissions/{id}/dismiss", on("rejectedSubmission"), submissionOf("rejected")],
  ["POST /partners/{id}/approve", (s) => ({ id: s.pending.partnerId, body: { checked: ["bank"], note: "Rang them", attachmentUrl: s.staffFile, refusedParts: [], ...reason } }), staffOnly],
  ["POST /partners/{id}/reject", onFirm("pending", reason), staffOnly],
  ["POST /partners/{id}/suspend", onFirm("owner", reason), staffOnly],
  ["POST /partners/{id}/reinstate", onFirm("suspended"), staffOnly],

  ["GET /invitations", asking(() => ({ search: "rao", status: "not_joined" })), staffOnly],
  ["POST /invitations", sending(() => ({ firmName: "Sen Homes", phone: "9700000003", contactName: "Ira", email: "i@example.com", reraNumber: "A51800012345", reraExpiry: "2034-12-31", taxId: "ABCFE1234F" })), staffOnly],
  ["POST /invitations/import", sending(() => ({ csv: "Firm,Phone\nSen Homes,9700000003", dryRun: false })), staffOnly],
  ["POST /invitations/{id}/withdraw", on("invitation"), staffOnly],

  ["GET /members", asking((s) => ({ partnerId: s.owner.partnerId })), atWork],
  ["POST /members", sending(() => ({ name: "New", phone: "9700000002" })), { ok: ["owner", "rival"] }],
  ["GET /members/{id}", on("member"), membersRecord],
  ["PATCH /members/{id}", on("teammate", { name: "Asha", phone: "9700000004" }), ownersAct],
  ["POST /members/{id}/withdraw", on("teammate"), { ok: ["teammate", "owner"], 404: ["member", "rival"] }],
  ["POST /members/{id}/deactivate", on("member"), ownersAct],
  ["POST /members/{id}/reactivate", on("deactivated"), ownersAct],
  ["POST /members/{id}/reassign-leads", (s) => ({ id: s.member.id, body: { toMemberId: s.teammate.id } }), ownersAct],
  ["POST /members/{id}/reassign-leads", (s) => ({ id: s.member.id, body: { toMemberId: s.rival.id } }), { 404: ["owner", "rival"] }],
  ["POST /members/{id}/release", on("member"), staffOnly],

  ["POST /projects", sending(() => project), staffOnly],
  ["GET /projects", asking(() => ({ search: "project" })), atWork],
  ["GET /projects/{id}", on("project"), atWork],
  ["PATCH /projects/{id}", on("project", project), staffOnly],
  ["POST /projects/{id}/units", on("project", unit), staffOnly],
  ["POST /projects/{id}/units/import", on("project", { csv: "label,tower,floor,areaSqft,price\nZ-1,Z,3,900,7000000" }), staffOnly],
  ["GET /projects/{id}/inventory", on("project"), atWork],
  ["GET /units", asking((s) => ({ projectId: s.project.id, search: "u" })), atWork],
  ["GET /units/{id}", (s) => ({ id: s.block.unitId }), atWork],
  ["PATCH /units/{id}", on("unit", unit), staffOnly],
  ["POST /units/{id}/remove", on("unit"), staffOnly],
  ["POST /units/{id}/block", (s) => ({ id: s.unit.id, body: { leadId: s.lead.id } }), membersAct],
  ["GET /blocks", asking((s) => ({ leadId: s.lead.id })), atWork],
  ["GET /blocks/{id}", on("block"), membersRecord],
  ["POST /blocks/{id}/release", on("block", reason), membersRecord],

  ["POST /offers", sending((s) => ({ ...news(s), validUntil: "2030-03-01" })), staffOnly],
  ["POST /collaterals", sending((s) => ({ ...news(s), kind: "pdf", url: s.staffFile })), staffOnly],
  ["POST /collaterals", sending((s) => ({ ...news(s), kind: "pdf", url: s.owner.sent.reraDocUrl })), { 422: ["staff"] }],
  ["POST /project-updates", sending(news), staffOnly],
  ...Object.entries({ offers: "offer", collaterals: "collateral", "project-updates": "update" }).flatMap(([path, name]) => [
    [`GET /${path}`, inProject, atWork],
    [`GET /${path}/{id}`, on(name), atWork],
    [`POST /${path}/{id}/take-down`, on(name), staffOnly],
  ]),

  ["POST /leads", sending(leadIn), { ok: PARTNERS }],
  ["POST /leads", sending(() => ({ name: "Same", phone: "9712345678" })), { ok: ["rival"], 409: ["member", "teammate", "owner"] }],
  ["POST /leads", sending((s) => ({ ...leadIn(s), toMemberId: s.member.id })), membersAct],
  ["POST /leads/import", sending((s) => ({ csv: "Name,Phone\nRavi,9700000000\nSame,9712345678", toMemberId: s.member.id })), membersAct],
  ["POST /leads/import", sending(() => ({ csv: "Name,Phone\nSame,9712345678", dryRun: true })), { ok: PARTNERS }],
  ["POST /leads/assign", sending((s) => ({ leadIds: [s.lead.id], toMemberId: s.teammate.id })), ownersAct],
  ["GET /leads", asking((s) => ({ memberId: s.member.id, search: PRIVATE.buyerName })), atWork],
  ["GET /leads/{id}", on("lead"), membersRecord],
  ["PATCH /leads/{id}", (s) => ({ id: s.lead.id, body: leadIn(s) }), membersAct],
  ["POST /leads/{id}/status", on("lead", { status: "lost", lostReason: "Budget" }), membersAct],
  ["POST /leads/{id}/reopen", on("lostLead"), membersAct],
  ["POST /leads/{id}/reopen", (s) => ({ id: s.lostLead.id, body: { toMemberId: s.teammate.id } }), { ok: ["owner"], 404: ["member", "teammate", "rival"] }],

  ["GET /projects/{id}/slots", (s) => ({ id: s.project.id, query: { from: s.today, days: 7 } }), atWork],
  ["POST /projects/{id}/visit-rules/preview", on("project", rules), staffOnly],
  ["PATCH /projects/{id}/visit-rules", on("project", rules), staffOnly],
  ["GET /visits/planner", asking((s) => ({ leadId: s.lead.id, projectId: s.project.id })), membersRecord],
  ["GET /visits/planner", asking((s) => ({ visitId: s.visit.id })), membersRecord],
  ["POST /visits", sending((s) => ({ leadId: s.freshLead.id, projectId: s.project.id, scheduledAt: s.inTwoDays("12:00"), attendees: 2, note: "Hi" })), membersRecord],
  ["POST /visits", sending((s) => ({ ...unlisted, partnerId: s.owner.partnerId, projectId: s.project.id, scheduledAt: s.inTwoDays("12:00"), attendees: 2 })), { ok: ["staff"], 422: PARTNERS }],
  ["GET /visits", asking((s) => ({ memberId: s.member.id, leadId: s.lead.id, search: s.visit.code })), atWork],
  ["GET /visits/{id}", on("visit"), membersRecord],
  ["GET /visits/{id}/calendar.ics", on("visit"), membersRecord],
  ["POST /visits/{id}/reschedule", (s) => ({ id: s.visit.id, body: { scheduledAt: s.inTwoDays("15:00"), attendees: 3, version: 1, ...reason } }), membersRecord],
  ["POST /visits/{id}/heads-up", on("visit", { answer: "late", minutes: 15 }), membersAct],
  ["POST /visits/{id}/cancel", on("visit", reason), membersRecord],
  ["POST /visits/{id}/confirm", on("visit", { version: 1 }), staffOnly],
  ["POST /visits/{id}/reject", on("visit", reason), staffOnly],
  ["POST /visits/{id}/complete", on("missedVisit", { attendees: 2, outcomeNote: "Keen" }), staffOnly],
  ["POST /visits/{id}/no-show", on("missedVisit"), staffOnly],
  ["POST /visits/{id}/undo", on("walkIn"), staffOnly],
  ["GET /visits/requests", inProject, staffOnly],
  ["POST /visits/confirm", sending((s) => ({ visits: [{ id: s.visit.id, version: 1 }] })), staffOnly],
  ["POST /visits/cancel", missed(() => reason), staffOnly],
  ["POST /visits/no-show", missed(), staffOnly],
  ["POST /visits/move", missed((s) => ({ date: s.inTwoDays("12:00").slice(0, 10), ...reason })), staffOnly],
  ["GET /visits/selection", asking((s) => ({ of: "requests", projectId: s.project.id })), staffOnly],
  ["POST /visits/{id}/feedback", on("walkIn", feedback), staffOnly],
  ["POST /direct-visits/{id}/feedback", on("directVisit", feedback), staffOnly],
  ["POST /direct-visits/{id}/undo", on("directVisit"), staffOnly],
  ["GET /claims", asking((s) => ({ projectId: s.project.id, phone: PRIVATE.buyerPhone })), staffOnly],
  ["POST /visits/walk-in", sending((s) => ({ ...unlisted, partnerId: s.owner.partnerId, projectId: s.project.id, arrivedAt: s.missedVisit.scheduledAt, ...reason })), staffOnly],
  ["GET /visits/day", asking((s) => ({ projectId: s.project.id, date: s.today })), staffOnly],
  ["GET /visits/search", asking((s) => ({ projectId: s.project.id, search: "97123" })), staffOnly],
  ["GET /visits/walk-in", asking((s) => ({ projectId: s.project.id, phone: PRIVATE.buyerPhone })), staffOnly],
  ["POST /visits/walk-in", sending((s) => ({ leadId: s.freshLead.id, projectId: s.project.id })), staffOnly],

  ["POST /bookings", sending((s) => ({ leadId: s.lead.id, unitId: s.block.unitId, agreementValue: 9_000_000 })), membersAct],
  ["GET /bookings", null, atWork],
  ["GET /bookings/{id}", (s) => ({ id: s.approvedInvoice.bookingId }), membersRecord],
  ["POST /bookings/{id}/confirm", on("submittedBooking"), staffOnly],
  ["POST /bookings/{id}/reject", on("submittedBooking", reason), staffOnly],
  ["GET /bookings/{id}/invoice-draft", on("confirmedBooking"), ownersRecord],
  ["POST /invoices", sending((s) => ({ bookingId: s.confirmedBooking.id, invoiceNumber: "N-1", fileUrl: s.ownersFile })), ownersAct],
  ["POST /invoices", sending((s) => ({ bookingId: s.confirmedBooking.id, invoiceNumber: "N-1", fileUrl: s.rival.sent.reraDocUrl })), { 422: ["owner"], 404: ["rival"] }],
  ["GET /invoices", null, ownersList],
  ["GET /invoices/{id}", on("approvedInvoice"), moneyRecord],
  ["POST /invoices/{id}/approve", on("submittedInvoice"), staffOnly],
  ["POST /invoices/{id}/reject", on("submittedInvoice", reason), staffOnly],
  ["POST /disbursements", sending((s) => ({ invoiceId: s.approvedInvoice.id, amount: 5, paidOn: s.today, reference: "UTR2" })), staffOnly],
  ["GET /disbursements", asking((s) => ({ invoiceId: s.approvedInvoice.id })), ownersList],
  ["GET /disbursements/{id}", on("disbursement"), moneyRecord],
  ["POST /disbursements/{id}/void", on("disbursement", reason), staffOnly],
  ["GET /reports/visits", asking((s) => ({ ...thisYear, by: "day", projectId: s.project.id })), staffOnly],
  ["GET /exports/visits.csv", asking((s) => ({ ...thisYear, partnerId: s.owner.partnerId })), atWork],
  ["GET /exports/leads.csv", asking(() => thisYear), atWork],
  ["GET /exports/bookings.csv", asking(() => thisYear), atWork],
  ["GET /exports/disbursements.csv", asking(() => thisYear), ownersList],
  ["GET /exports/partners.csv", null, staffOnly],
  ["GET /performance", asking(() => ({ period: "year" })), { ok: PARTNERS }],
  ["GET /performance", asking((s) => ({ memberId: s.member.id })), membersAct],
];
