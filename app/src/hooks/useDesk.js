import { useDispatch, useSelector } from "react-redux";
import { formatMoment } from "#rules/time";
import { deskProjectChosen, selectDeskProject } from "../redux/slices/desk";
import { api } from "../services/api";
import { useAction } from "./useAction";
import { usePagedResource, useResource } from "./useResource";

/** `[project, choose]`: the `{id, name}` of the site that this desk serves, once one is chosen. */
export const useDeskProject = () => {
  const dispatch = useDispatch();
  return [useSelector(selectDeskProject), (project) => dispatch(deskProjectChosen(project))];
};

export const useRequests = (projectId) =>
  usePagedResource("/visits/requests", { projectId }, { keepPrevious: true });

export const useDeskDay = (projectId, date) =>
  useResource("/visits/day", { projectId, date }, { keepPrevious: true });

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
export const describeDone = (action, visit) => DONE[action](visit);

/** Takes `{action, visit, ...details}`, and acts on the version of the visit that was seen. */
export const useDeskAction = () =>
  useAction(({ action, visit }) => `/visits/${visit.id}/${action}`, {
    body: ({ action, visit, ...details }) => ({ ...details, version: visit.version }),
  });

export const useConfirmMany = () =>
  useAction("/visits/confirm", {
    body: (visits) => ({ visits: visits.map(({ id, version }) => ({ id, version })) }),
  });

export const useWalkIn = () =>
  useAction("/visits/walk-in", { success: (visit) => describeDone("complete", visit) });

/** `{visitRules, affected}` with these changes laid over the saved rules. Null changes wait. */
export const useRulesPreview = (projectId, changes) => {
  const path = `/projects/${projectId}/visit-rules/preview`;
  return useResource(path, changes, {
    queryFn: async ({ signal }) => (await api.post(path, changes, { signal })).data,
    enabled: changes !== null,
    persist: false,
  });
};

export const useSaveRules = (projectId) =>
  useAction(`/projects/${projectId}/visit-rules`, {
    method: "patch",
    success: "Visit rules saved",
  });
