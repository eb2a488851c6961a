// Onboarding, resubmitting, renewing and changing details are all one thing: a submission.
import { expiryProblem } from "#rules/partners/expiry";
import { documentProblem, wasApproved } from "#rules/partners/submissions";
import { insertRow, lockRow, newId, readRow, updateRow } from "../../db/rows.js";
import { conflict, invalid } from "../../refusals.js";
import { record } from "../events/record.js";
import { nameColumns } from "../members/name.js";
import { attachUpload } from "../uploads/service.js";
import { completeDetails } from "./completion.js";
import { endSubmission, startSubmission } from "./lifecycle.js";
import { presentPartner, presentSubmission } from "./present.js";
import { adoptDetails, detailsOf, findSubmission, lockFirm, partnerColumns } from "./queries.js";

const FILES = {
  reraDocUrl: { audience: "owner" },
  photoUrl: { audience: "firm", kinds: ["image"] },
};

const refuseProblems = ({ now }, partner, details) => {
  const problems = Object.entries({
    reraExpiry: expiryProblem(details.reraExpiry, now),
    reraDocUrl: documentProblem(partner, details),
  }).filter(([, problem]) => problem);
  if (problems.length > 0) throw invalid(Object.fromEntries(problems));
};

const attachFiles = async (ctx, partnerId, details) => {
  for (const [field, options] of Object.entries(FILES)) {
    if (details[field]) await attachUpload(ctx, details[field], { field, partnerId, ...options });
  }
  for (const { url } of details.supportingFiles ?? []) {
    await attachUpload(ctx, url, { field: "supportingFiles", partnerId, audience: "owner" });
  }
};

const recordSubmission = async (ctx, partner, sent, options) => {
  const submission = await startSubmission(ctx, partner, sent, options);
  await record(ctx, "partner.submitted", { ...partner, kind: submission.kind });
  return submission;
};

export const createPartner = async (ctx, input) => {
  const { db, now, caller } = ctx;
  const account = await lockRow(db, "members", caller.id);
  if (account.partnerId || account.role !== "owner") {
    throw conflict("firm_exists", "This number already belongs to a firm.");
  }
  const details = detailsOf(input);
  refuseProblems(ctx, null, details);

  const id = newId();
  const partner = await insertRow(db, "partners", {
    ...partnerColumns({ id, ...details }, caller.phone),
    phone: caller.phone,
    status: "pending",
    rejectionReason: null,
    suspensionReason: null,
    createdAt: now,
  });
  await updateRow(db, "members", caller.id, {
    partnerId: partner.id,
    ...nameColumns(details.contactName),
    photoUrl: details.photoUrl,
  });
  await attachFiles(ctx, partner.id, input);
  const supportingFiles = JSON.stringify(input.supportingFiles ?? []);
  await recordSubmission(ctx, partner, { ...details, supportingFiles }, { id });
  return presentPartner(partner, ctx);
};

export const sendSubmission = async (ctx, partnerId, input) => {
  const { db } = ctx;
  let partner = await lockFirm(ctx, partnerId);
  const held = await readRow(db, "submissions", partner.submissionId);
  const waiting = await findSubmission(db, partnerId, "pending");
  const details = await completeDetails(ctx, partner, input);
  refuseProblems(ctx, partner, details);

  const id = newId();
  // Changes are shown against what staff last decided, so that sending twice cannot hide one.
  let comparedWith = held;
  if (!wasApproved(partner)) {
    comparedWith = (await findSubmission(db, partnerId, "rejected")) ?? held;
    const pending = { status: "pending", rejectionReason: null };
    partner = await adoptDetails(db, partner, { id, ...details }, pending);
  }
  await attachFiles(ctx, partnerId, input);
  if (waiting) await endSubmission(ctx, waiting, { status: "replaced", decidedById: null });
  const submission = await recordSubmission(ctx, partner, details, { id, comparedWith });
  return presentSubmission({ ...submission, decidedByName: null });
};
