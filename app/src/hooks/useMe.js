import { useQuery } from "@tanstack/react-query";
import { createContext, useContext } from "react";
import { resourceQuery } from "./useResource";

export const MeContext = createContext(null);

/** `{member, partner, standing, isStaff, isOwner}`. Null only where nobody is signed in. */
export const useMe = () => useContext(MeContext);

/** `{reraNumberRule, sampleAccounts?}`, or undefined until it has loaded once. */
export const useConfig = () =>
  useQuery({ ...resourceQuery("/config"), refetchOnMount: false, meta: { essential: true } }).data;
