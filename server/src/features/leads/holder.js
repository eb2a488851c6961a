import { lockInReach } from "../../access/reach.js";
import { invalid } from "../../refusals.js";

/** The active member who is to hold some leads, or else the caller. A member reaches only themselves. */
export const lockHolder = async (ctx, toMemberId) => {
  if (!toMemberId) return ctx.caller;
  const member = await lockInReach(ctx, "members", toMemberId);
  if (member.active) return member;
  throw invalid({
    toMemberId: `${member.name} is deactivated. Choose an active member of your team.`,
  });
};
