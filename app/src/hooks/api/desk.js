import { useState } from "react";
import { countOf } from "#rules/text";
import { formatMoment } from "#rules/time";
import { describeRefused } from "#rules/visits/desk";
import { showRefusal } from "../../redux/effects/saves";
import { api } from "../../services/api";
import { messageOf } from "../../services/messageOf";
import { get, resourceQuery, withoutBlanks } from "../../services/queries";
import { queryClient } from "../../services/queryCache";
import { shareRead } from "../../services/recordSharing";
import { serverNow } from "../../services/serverClock";
import { toast } from "../../services/toast";
import { useAction } from "../useAction";
import { useEdit } from "../useEdit";
import { usePagedResource, usePrefetchedList, useResource } from "../useResource";
import { VISIT_ACTION, useVisitAction } from "./visits";

const REQUESTS = "/visits/requests";

export const usePrefetchedRequests = () => usePrefetchedList(REQUESTS);

export const useRequests = (projectId) =>
  usePagedResource(REQUESTS, { projectId }, { keepPrevious: true });

export const useDeskDay = (projectId, date) =>
  useResource("/visits/day", { projectId, date }, { keepPrevious: true, shows: ["projects"] });

export const useDeskSearch = (projectId, search) =>
  useResource(search ? "/visits/search" : null, { projectId, search }, { persist: false });

/** What useDeskSearch finds, as of now. If that fails there is nothing, and its list says why. */
export const searchNow = async (projectId, search) => {
  const { queryKey } = resourceQuery("/visits/search", { projectId, search });
  // It takes no signal, so it goes on if the list turns to another project meanwhile.
  const queryFn = () => get(...queryKey);
  await queryClient.prefetchQuery({ queryKey, queryFn, meta: { persist: false }, staleTime: 0 });
  return queryClient.getQueryData(queryKey)?.items ?? [];
};

export const readVisit = (id) => get(`/visits/${id}`);

/** `run()` hands `onRead` every visit `of` a list, whether or not its row has loaded. */
export const useSelectAll = (of, projectId, onRead) => {
  const [pending, setPending] = useState(false);
  const run = async () => {
    setPending(true);
    try {
      const { items, total } = await get("/visits/selection", withoutBlanks({ of, projectId }));
      onRead(items);
      if (total > items.length) toast.info(`Selected the first ${items.length} of ${total}`);
    } catch (error) {
      toast.error(messageOf(error));
    }
    setPending(false);
  };
  return { run, pending };
};

export const useWalkInLeads = (projectId, phone) =>
  useResource(phone ? "/visits/walk-in" : null, { projectId, phone }, { persist: false });

const DONE = {
  confirm: (visit) => `Confirmed: ${visit.leadName}, ${formatMoment(visit.scheduledAt)}`,
  reject: (visit) => `Rejected: ${visit.leadName}`,
  cancel: (visit) => `Cancelled: ${visit.leadName}`,
  complete: (visit) => `Checked in: ${visit.leadName ?? visit.name}`,
  "no-show": (visit) => `No-show: ${visit.leadName}`,
  undo: (visit) => `Undone: ${visit.leadName ?? visit.name}`,
};

export const useDeskAction = () => useVisitAction((visit, { action }) => DONE[action](visit));

export const useUndoDirect = () =>
  useAction(({ seen }) => `/direct-visits/${seen.id}/undo`, {
    changes: ["visits"],
    body: () => ({}),
    what: ({ seen }) => `Undoing ${seen.name}'s arrival`,
    success: DONE.undo,
  });

const MANY = {
  confirm: { doing: "Confirming", done: "Confirmed" },
  cancel: { doing: "Cancelling", done: "Cancelled" },
  "no-show": { doing: "Marking", done: "Marked" },
  move: { doing: "Moving", done: "Moved" },
};

const reportMany = (reply, { action, visits }) => {
  if (!reply) return;
  const { doneIds, refused } = reply;
  const done = `${MANY[action].done} ${countOf(doneIds.length, "visit")}`;
  if (refused.length === 0) return toast.success(done);
  showRefusal({
    title: `${done}. ${refused.length} did not go through`,
    message: describeRefused(refused, visits, serverNow()),
  });
};

/** `run({action, visits, ...fields})`. Those that are refused are named until that is dismissed. */
export const useBulkAction = () =>
  useAction(({ action }) => `/visits/${action}`, {
    changes: VISIT_ACTION.changes,
    body: ({ action, visits, ...fields }) => ({
      ...fields,
      visits: visits.map(({ id, version }) => ({ id, version })),
    }),
    what: ({ action, visits }) => `${MANY[action].doing} ${countOf(visits.length, "visit")}`,
    onDone: reportMany,
  });

export const useWalkIn = () =>
  useAction("/visits/walk-in", {
    ...VISIT_ACTION,
    what: "Recording the walk-in",
    success: DONE.complete,
  });

export const useBookForFirm = () =>
  useAction("/visits", { ...VISIT_ACTION, what: "Booking the visit", success: DONE.confirm });

/** An edit of `{interest, note, host}`. */
export const useFeedback = (visit) =>
  useEdit(`/${visit?.direct ? "direct-visits" : "visits"}/${visit?.id}/feedback`, {
    method: "POST",
    changes: ["visits"],
    what: `Saving the feedback on ${visit?.leadName}`,
    success: `Saved: ${visit?.leadName}`,
  });

/** `{visitRules, affected}` with these changes laid over the saved rules. Null changes wait. */
export const useRulesPreview = (projectId, changes) => {
  const path = `/projects/${projectId}/visit-rules/preview`;
  return useResource(path, changes, {
    queryFn: ({ signal }) =>
      shareRead(async () => (await api.post(path, changes, { signal })).data),
    enabled: changes !== null,
    persist: false,
    shows: ["visits"],
  });
};

export const useEditVisitRules = (projectId) =>
  useEdit(`/projects/${projectId}/visit-rules`, {
    changes: ["projects", "visits"],
    what: "Saving the visit rules",
    success: "Visit rules saved",
  });
