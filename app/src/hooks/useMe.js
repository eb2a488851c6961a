import { useQuery } from "@tanstack/react-query";
import { createContext, useContext } from "react";
import { standingOf } from "#rules/standing";
import { HOUR } from "#rules/time";
import { resourceQuery } from "../services/queries";

export const MeContext = createContext(null);

export const describeAccount = ({ member, partner }) => ({
  member,
  partner,
  standing: standingOf(member, partner),
  isStaff: member.role === "staff",
  isOwner: member.role === "owner",
});

/** `{member, partner, standing, isStaff, isOwner}`. Null only where nobody is signed in. */
export const useMe = () => useContext(MeContext);

/** `{reraNumberRule, sentryDsn?, sampleAccounts?}`, or undefined until it has loaded once. */
export const useConfig = () =>
  useQuery({ ...resourceQuery("/config"), staleTime: HOUR, meta: { essential: true } }).data;
