import { matchesSearch } from "#rules/search";
import { countOf } from "#rules/text";
import { orderBy } from "../../utils/orderBy";
import { useAction } from "../useAction";
import { useDecision } from "../useDecision";
import { useEdit } from "../useEdit";
import { useList } from "../useList";
import { useRecord } from "../useResource";

export const MEMBERS = {
  path: "/members",
  isWhole: (member) => "openLeads" in member && "phone" in member,
  matches: (member, { search, partnerId, active }) =>
    (!partnerId || member.partnerId === partnerId) &&
    (active === undefined || member.active === active) &&
    matchesSearch(search, { names: [member.name], phones: [member.phone] }),
  order: () => orderBy(["id"], 1),
};

const MEMBER_ACTION = { changes: ["members"], resource: MEMBERS };
const WITH_OPEN_LEADS = { shows: ["leads"] };

export const useMemberList = (filters) => useList(MEMBERS, filters, WITH_OPEN_LEADS);

export const useMember = (id) => useRecord(MEMBERS, id, WITH_OPEN_LEADS);

export const useInviteMember = () =>
  useAction(MEMBERS.path, {
    ...MEMBER_ACTION,
    what: ({ name }) => `Inviting ${name}`,
    success: ({ name }) => `${name} can now sign in`,
  });

export const useEditMember = (member) =>
  useEdit(`/members/${member.id}`, {
    ...MEMBER_ACTION,
    // Their name shows on all that they hold.
    changes: ["members", "leads", "visits", "blocks", "bookings"],
    what: `Saving ${member.name}`,
    success: "Member saved",
  });

const useMemberDecision = (action, doing, options) =>
  useDecision(({ id }) => `/members/${id}/${action}`, {
    ...MEMBER_ACTION,
    what: ({ name }) => `${doing} ${name}`,
    ...options,
  });

export const useDeactivateMember = () =>
  useMemberDecision("deactivate", "Deactivating", {
    success: ({ name }) => `${name} is deactivated`,
  });

export const useReactivateMember = () =>
  useMemberDecision("reactivate", "Reactivating", {
    success: ({ name }) => `${name} can sign in again`,
  });

export const useWithdrawMember = () =>
  useMemberDecision("withdraw", "Withdrawing the invitation of", {
    changes: ["members", "leads"],
    removes: true,
    success: "Invitation withdrawn",
  });

export const useLeaveFirm = () =>
  useDecision(({ id }) => `/members/${id}/withdraw`, {
    changes: [],
    what: () => "Leaving the firm",
    removes: true,
    success: "You have left the firm",
  });

export const useReleaseNumber = () =>
  useMemberDecision("release", "Releasing the number of", {
    changes: ["members", "partners"],
    success: "Number released",
  });

export const useReassignLeads = () =>
  useMemberDecision("reassign-leads", "Reassigning the leads of", {
    facts: ["openLeads"],
    changes: ["members", "leads", "visits", "blocks"],
    success: ({ reassigned }) => `${countOf(reassigned, "lead")} reassigned`,
  });
