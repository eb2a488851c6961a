import { countOf } from "#rules/text";
import { formatMoment } from "#rules/time";
import { api } from "../../services/api";
import { shareRead } from "../../services/recordSharing";
import { useAction } from "../useAction";
import { useEdit } from "../useEdit";
import { usePagedResource, useResource } from "../useResource";
import { VISIT_ACTION, useVisitAction } from "./visits";

export const useRequests = (projectId) =>
  usePagedResource("/visits/requests", { projectId }, { keepPrevious: true });

export const useDeskDay = (projectId, date) =>
  useResource("/visits/day", { projectId, date }, { keepPrevious: true, shows: ["projects"] });

export const useDeskSearch = (projectId, search) =>
  useResource(search ? "/visits/search" : null, { projectId, search }, { persist: false });

export const useWalkInLeads = (projectId, phone) =>
  useResource(phone ? "/visits/walk-in" : null, { projectId, phone }, { persist: false });

const DONE = {
  confirm: (visit) => `Confirmed: ${visit.leadName}, ${formatMoment(visit.scheduledAt)}`,
  reject: (visit) => `Rejected: ${visit.leadName}`,
  cancel: (visit) => `Cancelled: ${visit.leadName}`,
  complete: (visit) => `Checked in: ${visit.leadName}`,
  "no-show": (visit) => `No-show: ${visit.leadName}`,
  undo: (visit) => `Undone: ${visit.leadName}`,
};

export const useDeskAction = () => useVisitAction((visit, { action }) => DONE[action](visit));

export const useConfirmMany = ({ onDone }) =>
  useAction("/visits/confirm", {
    onDone,
    changes: VISIT_ACTION.changes,
    body: (visits) => ({ visits: visits.map(({ id, version }) => ({ id, version })) }),
    what: (visits) => `Confirming ${countOf(visits.length, "visit")}`,
  });

export const useWalkIn = () =>
  useAction("/visits/walk-in", {
    ...VISIT_ACTION,
    what: "Recording the walk-in",
    success: DONE.complete,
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
