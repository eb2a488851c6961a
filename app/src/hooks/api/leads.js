import { LEAD_STATUS_LABELS, isOpenLead } from "#rules/leads";
import { matchesSearch } from "#rules/search";
import { countOf } from "#rules/text";
import { savedRows } from "../../services/savedRecords";
import { orderBy } from "../../utils/orderBy";
import { useAction } from "../useAction";
import { useDecision } from "../useDecision";
import { useEdit } from "../useEdit";
import { useList } from "../useList";
import { usePrefetchedList, useRecord } from "../useResource";

export const LEADS = {
  path: "/leads",
  isWhole: (lead) => "ownerName" in lead && "notes" in lead,
  matches: (lead, { search, status, memberId, projectId }) =>
    (!memberId || lead.ownerMemberId === memberId) &&
    (!projectId || lead.projectId === projectId) &&
    (!status || (status === "open" ? isOpenLead(lead.status) : lead.status === status)) &&
    matchesSearch(search, { names: [lead.name], phones: [lead.phone] }),
  order: () => orderBy(["updatedAt", "id"], -1),
};

/** `filters` are `{search?, status?, memberId?, projectId?}`. */
export const useLeadList = (filters) => useList(LEADS, filters);

export const usePrefetchedLeads = () => usePrefetchedList(LEADS.path);

export const savedLeadWithPhone = (phone) =>
  savedRows(LEADS, {}).find((lead) => lead.phone === phone);

/** Until its detail has loaded, a lead has no `timeline`, `visits`, `blocks` or `bookings`. */
export const useLead = (id, options) =>
  useRecord(LEADS, id, { shows: ["visits", "blocks", "bookings"], ...options });

export const useEditLead = (lead) =>
  useEdit(`/leads/${lead.id}`, {
    // Its name and phone show on all that hangs from it.
    changes: ["leads", "visits", "blocks", "bookings"],
    resource: LEADS,
    what: `Saving ${lead.name}`,
    success: "Lead saved",
  });

export const useChangeLeadStatus = () =>
  useDecision(({ id }) => `/leads/${id}/status`, {
    facts: ["status"],
    resource: LEADS,
    changes: ["leads", "visits", "blocks"],
    what: ({ name }) => `Changing ${name}'s status`,
    success: ({ status }) => `Moved to ${LEAD_STATUS_LABELS[status]}`,
  });

const HANDED_OVER = ["leads", "members", "visits", "blocks"];

/** With a `toMemberId`, it is assigned too. */
export const useReopenLead = () =>
  useDecision(({ id }) => `/leads/${id}/reopen`, {
    changes: HANDED_OVER,
    resource: LEADS,
    what: ({ name }) => `Reopening ${name}`,
    success: "Lead reopened",
  });

export const useAssignLeads = () =>
  useAction("/leads/assign", {
    changes: HANDED_OVER,
    what: ({ leadIds }) => `Assigning ${countOf(leadIds.length, "lead")}`,
    success: ({ assigned }) => `${countOf(assigned, "lead")} assigned`,
  });
