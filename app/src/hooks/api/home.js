import { lastEndedStart } from "#rules/visits/clashes";
import { api } from "../../services/api";
import { resourceQuery } from "../../services/queries";
import { useIsBehind, useSavedRows } from "../useList";
import { useNow } from "../useNow";
import { useResource } from "../useResource";
import { VISITS } from "./visits";

const COUNTED = ["leads", "visits", "bookings", "invoices", "disbursements"];
const VISITS_SHOWN = 3;

export const useHome = () =>
  useResource("/home", null, { shows: [...COUNTED, "offers", "submissions"] });

/** Home's next `visits`, or the saved ones while it has not heard of a change. */
export const useNextVisits = (visits) => {
  const now = useNow();
  const isBehind = useIsBehind(resourceQuery("/home").queryKey);
  const saved = useSavedRows(VISITS, { segment: "upcoming" }, isBehind);
  const ahead = saved?.filter(({ scheduledAt }) => scheduledAt > lastEndedStart(now));
  return ahead?.slice(0, VISITS_SHOWN) ?? visits;
};

// A member's figures are of one period, so they must not pass for the member's own record.
const readPerformance = async ({ queryKey: [path, params], signal }) => {
  const { data } = await api.get(path, { params, signal });
  return { ...data, members: data.members.map(({ id, ...row }) => ({ memberId: id, ...row })) };
};

export const usePerformance = (period) =>
  useResource(
    "/performance",
    { period },
    { queryFn: readPerformance, shows: [...COUNTED, "members"] },
  );
