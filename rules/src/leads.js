import * as z from "zod";
import {
  TEXT_LIMITS,
  amount,
  anyPhone,
  choice,
  email,
  listQuery,
  optional,
  reason,
  reference,
  search,
  text,
} from "./fields.js";
import { importSchema } from "./imports.js";

export const LEAD_STATUS_LABELS = {
  new: "New",
  contacted: "Contacted",
  visit_scheduled: "Visit scheduled",
  visited: "Visited",
  negotiation: "Negotiation",
  booked: "Booked",
  lost: "Lost",
};
export const LEAD_STATUSES = Object.keys(LEAD_STATUS_LABELS);
export const REOPENED_STATUS = "contacted";

export const isOpenLead = (status) => status !== "booked" && status !== "lost";
export const OPEN_LEAD_STATUSES = LEAD_STATUSES.filter(isOpenLead);

export const isForward = (from, to) =>
  isOpenLead(from) && to !== "lost" && LEAD_STATUSES.indexOf(to) > LEAD_STATUSES.indexOf(from);

/** Why a partner may not set this status by hand, or null. */
export const statusChangeProblem = (from, to) => {
  if (to === "booked") {
    return {
      code: "needs_booking",
      field: "status",
      message: "Use Mark booked, which records the unit and value.",
    };
  }
  if (!isOpenLead(from)) {
    const message =
      from === "lost" ? "This lead is lost. Reopen it first." : "This lead is already booked.";
    return { code: "lead_closed", message };
  }
  if (to === "lost" || isForward(from, to)) return null;
  return {
    code: "not_forward",
    field: "status",
    message: `A lead only moves forward, and this one is at ${LEAD_STATUS_LABELS[from]}.`,
  };
};

export const reopenProblem = (status) =>
  status === "lost" ? null : { code: "not_lost", message: "Only a lost lead can be reopened." };

export const assignProblem = ({ name, status }) =>
  status === "booked"
    ? { code: "lead_closed", message: `${name} is booked, and stays with whoever booked.` }
    : null;

export const nextLeadStatuses = (from) =>
  LEAD_STATUSES.filter((to) => !statusChangeProblem(from, to));

export const leadSchema = z.object({
  name: text("the buyer's name"),
  phone: anyPhone,
  email: optional(email),
  projectId: optional(reference("a project")),
  budget: optional(amount("the budget")),
  notes: optional(text("a note", TEXT_LIMITS.note)),
});

const toMemberId = optional(reference("a member")).describe("The member whom an owner gives it to");

/** `clientId` is the sender's own id for the lead. A firm never gets a second lead with it. */
export const newLeadSchema = leadSchema.extend({
  clientId: optional(reference("an id of up to 64 letters, digits and hyphens")),
  toMemberId,
});

export const leadImportSchema = importSchema.extend({ toMemberId });

export const MAX_LEADS_ASSIGNED = 1000;

export const assignSchema = z.object({
  leadIds: z
    .array(reference("a lead"), "Choose the leads to assign.")
    .min(1, "Choose the leads to assign.")
    .max(MAX_LEADS_ASSIGNED, `Assign at most ${MAX_LEADS_ASSIGNED} leads at a time.`),
  toMemberId: reference("who takes the leads"),
});

export const reopenSchema = z.object({ toMemberId });

export const leadStatusSchema = z
  .object({ status: choice(LEAD_STATUSES, "a status"), lostReason: optional(reason) })
  .refine(({ status, lostReason }) => status !== "lost" || lostReason, {
    path: ["lostReason"],
    error: "Say why the lead was lost.",
  });

export const leadListQuery = listQuery({
  search,
  status: optional(choice(["open", ...LEAD_STATUSES], "a status")),
  memberId: optional(reference("a member")),
  projectId: optional(reference("a project")),
});

/** One line of a lead's timeline. An event that leaves the status alone is told by its note. */
export const describeLeadEvent = ({ fromStatus, status, note }) => {
  if (fromStatus === status) return { title: note, note: null };
  return { title: fromStatus ? LEAD_STATUS_LABELS[status] : "Lead added", note };
};
