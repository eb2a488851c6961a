import { api } from "../../services/api";
import { usePagedResource, useResource } from "../useResource";

// A row's figures are of one period, so they must not pass for the firm's or project's own record.
const readReport = async ({ queryKey: [path, params], signal }) => {
  const { data } = await api.get(path, { params, signal });
  return { ...data, rows: data.rows.map(({ id, ...row }) => ({ subjectId: id, ...row })) };
};

/** `filters` are `{from, to, by, projectId?, partnerId?}`. */
export const useVisitReport = (filters) =>
  useResource("/reports/visits", filters, {
    queryFn: readReport,
    shows: ["visits", "bookings"],
    refetchInterval: false,
  });

/** The visits behind a figure. Only the server knows them all, so they are not made from saved rows. */
export const useCountedVisits = (filters) =>
  usePagedResource("/visits", filters, { persist: false });
