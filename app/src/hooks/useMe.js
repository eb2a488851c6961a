import { createContext, useContext } from "react";
import { standingOf } from "#rules/standing";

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
