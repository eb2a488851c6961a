import { createContext, useContext } from "react";
import { DUTIES, may, mayAt } from "#rules/permissions";
import { standingOf } from "#rules/standing";

export const MeContext = createContext(null);

export const describeAccount = ({ member, partner, invitation }) => {
  // An account that 0.1.0 stored on this phone names no duties, and then had them all.
  const { duties = DUTIES, projectIds = null } = member;
  const who = { standing: standingOf(member, partner), duties, projectIds };
  return {
    ...who,
    member,
    partner,
    invitation,
    isStaff: member.role === "staff",
    isOwner: member.role === "owner",
    may: (permission) => may(who, permission),
    mayAt: (permission, projectId) => mayAt(who, permission, projectId),
  };
};

/** The account as `describeAccount` gives it. Null only where nobody is signed in. */
export const useMe = () => useContext(MeContext);
