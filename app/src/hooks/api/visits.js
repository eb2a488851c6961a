import { useEffect } from "react";
import { matchesSearch } from "#rules/search";
import { MINUTE } from "#rules/time";
import { isOpen } from "#rules/visits/actions";
import { describeChange } from "#rules/visits/wording";
import { paced } from "../../services/pollPace";
import { resourceQuery } from "../../services/queries";
import { queryClient } from "../../services/queryCache";
import { recordPath, savedCopies, savedRecord } from "../../services/savedRecords";
import { serverNow } from "../../services/serverClock";
import { orderBy } from "../../utils/orderBy";
import { useAction } from "../useAction";
import { useList } from "../useList";
import { useMe } from "../useMe";
import { useRecord, useResource } from "../useResource";

export const VISITS = {
  path: "/visits",
  isWhole: (visit) => "code" in visit && "leadName" in visit && "version" in visit,
  matches: (visit, { segment, search, memberId }) =>
    isOpen(visit, serverNow()) === (segment === "upcoming") &&
    (!memberId || visit.memberId === memberId) &&
    matchesSearch(search, {
      names: [visit.leadName],
      phones: [visit.leadPhone],
      codes: [visit.code],
    }),
  order: ({ segment }) => orderBy(["scheduledAt", "id"], segment === "upcoming" ? 1 : -1),
};

/** What an action on a visit can change: confirming and checking in move its lead on. */
export const VISIT_ACTION = { changes: ["visits", "leads"], resource: VISITS };

/** `filters` are `{segment, search?, memberId?}`. */
export const useVisitList = (filters) => useList(VISITS, filters);

/** A visit with its `history`, which is missing while only a list's row is known. */
export const useVisit = (id) => useRecord(VISITS, id);

export const savedVisit = (id) => savedRecord(VISITS, id);

const KEPT = { segment: "upcoming", limit: 200 };
const KEEPING = { essential: true, refetchInterval: () => paced(5 * MINUTE) };

/** Keeps the upcoming visits on the phone: the firm's first for an owner, and all of one's own. */
export const useKeepUpcomingVisits = () => {
  const { member, isOwner } = useMe();
  const { data, dataUpdatedAt } = useResource(VISITS.path, KEPT, KEEPING);
  const own = { ...KEPT, memberId: member.id };
  useResource(isOwner && data?.nextCursor ? VISITS.path : null, own, KEEPING);

  // One that has left the list was cancelled or marked, and its saved copy must say so.
  useEffect(() => {
    for (const { row, hasChanged } of savedCopies(VISITS)) {
      if (hasChanged) queryClient.prefetchQuery(resourceQuery(recordPath(VISITS, row.id)));
    }
  }, [dataUpdatedAt]);
};

/** What a SlotPicker and its form need, for a `visitId`, or for a `leadId` and `projectId`. */
export const useVisitPlan = (subject) =>
  // Not kept: an old plan would offer slots that have gone, or a visit that was cancelled.
  useResource("/visits/planner", subject, { persist: false, gcTime: 0, keepPrevious: true });

export const useRequestVisit = (lead) =>
  useAction("/visits", {
    ...VISIT_ACTION,
    what: `Requesting a visit for ${lead?.name}`,
    success: ({ status }) => (status === "confirmed" ? "Visit confirmed" : "Visit requested"),
  });

const DOING = {
  confirm: "Confirming",
  reject: "Rejecting",
  reschedule: "Changing",
  cancel: "Cancelling",
  complete: "Checking in",
  "no-show": "Marking",
  undo: "Undoing the mark on",
};

/** `run({action, seen, ...fields})` acts on the version seen. Actions are named as their routes. */
export const useVisitAction = (success) =>
  useAction(({ action, seen }) => `/visits/${seen.id}/${action}`, {
    ...VISIT_ACTION,
    body: ({ action, seen, ...fields }) => ({ ...fields, version: seen.version }),
    what: ({ action, seen }) => `${DOING[action]} ${seen.leadName}'s visit`,
    describeStale: (current) => describeChange(current, serverNow()),
    success,
  });
