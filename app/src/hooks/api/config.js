import { useQuery } from "@tanstack/react-query";
import { HOUR } from "#rules/time";
import { resourceQuery } from "../../services/queries";

/** `{reraNumberRule, sentryDsn?, sampleAccounts?}`, or undefined until it has loaded once. */
export const useConfig = () =>
  useQuery({ ...resourceQuery("/config"), staleTime: HOUR, meta: { essential: true } }).data;
