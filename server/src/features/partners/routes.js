import { listQuery, reasonSchema } from "#rules/fields";
import {
  applicationSchema,
  approvalSchema,
  partnerListQuery,
  rejectionSchema,
  submissionSchema,
  withdrawalSchema,
} from "#rules/partners/schemas";
import { acts, creates, reads } from "../../handlers.js";
import { seenFirm } from "../saves/seen.js";
import { approvePartner, reinstatePartner, rejectPartner, suspendPartner } from "./decisions.js";
import { getPartner, listPartners, listSubmissionsOf } from "./directory.js";
import {
  firm,
  firmDetail,
  firmPage,
  ownFirm,
  submission,
  submissionPage,
  submissionQueue,
} from "./replies.js";
import { listWaitingSubmissions } from "./review.js";
import { createPartner, sendSubmission } from "./submissions.js";
import { dismissRejection, withdrawSubmission } from "./withdrawal.js";

const DECISIONS = [
  ["approve", "Approve a firm's waiting submission", approvalSchema, approvePartner],
  ["reject", "Reject a firm's waiting submission", rejectionSchema, rejectPartner],
  ["suspend", "Suspend an approved firm", reasonSchema, suspendPartner],
  ["reinstate", "Lift a suspension by staff", undefined, reinstatePartner],
];

const OWNERS_ACTS = [
  [
    "withdraw",
    "Withdraw a waiting submission, or parts of it",
    withdrawalSchema,
    withdrawSubmission,
  ],
  ["dismiss", "Stop showing a submission's rejection", undefined, dismissRejection],
];

export default async (app, { settings: { reraNumberRule } }) => {
  app.post(
    "/partners",
    {
      config: { allow: "submitFirm" },
      schema: { summary: "Apply as a firm", body: applicationSchema(reraNumberRule), reply: firm },
    },
    creates((ctx, { body }) => createPartner(ctx, body)),
  );

  app.get(
    "/partners",
    {
      config: { allow: "useAccount" },
      schema: {
        summary: "Firms by name, or those expiring by date",
        querystring: partnerListQuery,
        reply: firmPage,
      },
    },
    reads((ctx, { query }) => listPartners(ctx, query)),
  );

  app.get(
    "/partners/:id",
    {
      config: { allow: "useAccount" },
      schema: { summary: "A firm; for staff, with checks on it", reply: firmDetail },
    },
    reads((ctx, { params }) => getPartner(ctx, params.id)),
  );

  app.post(
    "/partners/:id/submissions",
    {
      config: { allow: "submitFirm" },
      schema: {
        summary: "Resubmit, renew or change a firm's details",
        body: submissionSchema(reraNumberRule),
        reply: submission,
      },
    },
    creates((ctx, { params, body }) => sendSubmission(ctx, params.id, body)),
  );

  app.get(
    "/partners/:id/submissions",
    {
      config: { allow: "seeFirmPapers" },
      schema: {
        summary: "A firm's submissions, newest first",
        querystring: listQuery(),
        reply: submissionPage,
      },
    },
    reads((ctx, { params, query }) => listSubmissionsOf(ctx, params.id, query)),
  );

  app.get(
    "/submissions",
    {
      config: { allow: "reviewFirms" },
      schema: {
        summary: "Waiting submissions, oldest first",
        querystring: listQuery(),
        reply: submissionQueue,
      },
    },
    reads((ctx, { query }) => listWaitingSubmissions(ctx, query)),
  );

  for (const [action, summary, body, service] of OWNERS_ACTS) {
    app.post(
      `/submissions/:id/${action}`,
      { config: { allow: "submitFirm" }, schema: { summary, body, reply: ownFirm } },
      acts((ctx, request) => service(ctx, request.params.id, request.body)),
    );
  }

  for (const [action, summary, body, service] of DECISIONS) {
    app.post(
      `/partners/:id/${action}`,
      { config: { allow: "reviewFirms" }, schema: { summary, body, reply: firm } },
      acts((ctx, request) => service(ctx, request.params.id, request.body), seenFirm),
    );
  }
};
