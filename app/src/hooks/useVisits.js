import { useNavigation } from "@react-navigation/native";
import { resourceQuery } from "../services/queries";
import { queryClient } from "../services/queryCache";
import { useAction } from "./useAction";
import { cachedRow, usePagedResource, useResource } from "./useResource";

/** `filters` are `{segment, search?, memberId?}`. */
export const useVisitList = (filters) => usePagedResource("/visits", filters);

/** A visit with its `history`, which is missing while only a list's row is known. */
export const useVisit = (id) => {
  const query = useResource(`/visits/${encodeURIComponent(id)}`);
  return { ...query, data: query.data ?? cachedRow("/visits", id) };
};

/** Lets a visit's screen open at once from a row, offline too. It fetches the history behind. */
const seedVisit = (visit) =>
  queryClient.setQueryData(
    resourceQuery(`/visits/${visit.id}`).queryKey,
    (known) => (known?.version >= visit.version ? undefined : visit),
    { updatedAt: 0 },
  );

export const useOpenVisit = () => {
  const navigation = useNavigation();
  return (visit) => {
    seedVisit(visit);
    navigation.navigate("VisitDetail", { visitId: visit.id });
  };
};

/** What a SlotPicker and its form need, for a `visitId`, or for a `leadId` and `projectId`. */
export const useVisitPlan = (subject) =>
  // Not kept: an old plan would offer slots that have gone, or a visit that was cancelled.
  useResource("/visits/planner", subject, { persist: false, gcTime: 0, keepPrevious: true });

export const useRequestVisit = () => {
  const action = useAction("/visits", { success: "Visit requested" });
  const run = async (request) => {
    const visit = await action.run(request);
    seedVisit(visit);
    return visit;
  };
  return { ...action, run };
};

/** `run({visit, ...fields})` takes an action, named as its route is, on the version shown. */
export const useVisitAction = (action, success) =>
  useAction(({ visit }) => `/visits/${visit.id}/${action}`, {
    body: ({ visit, ...fields }) => ({ ...fields, version: visit.version }),
    success,
  });
