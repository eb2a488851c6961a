import { readRow, updateRow } from "../../db/rows.js";
import { findInvitedDetails } from "../invitations/queries.js";
import { presentMember } from "../members/present.js";
import { getOwnFirm } from "../partners/directory.js";

export const getAccount = async (ctx) => {
  const { db, caller } = ctx;
  const [member, partner, invitation] = await Promise.all([
    readRow(db, "members", caller.id),
    caller.partnerId && getOwnFirm(ctx),
    caller.partnerId ? null : findInvitedDetails(db, caller.phone),
  ]);
  return {
    member: { ...presentMember(member), mutedTopics: JSON.parse(member.mutedTopics) },
    partner,
    invitation,
  };
};

export const changeNoticeSettings = async (ctx, { mutedTopics }) => {
  if (mutedTopics)
    await updateRow(ctx.db, "members", ctx.caller.id, { mutedTopics: JSON.stringify(mutedTopics) });
  return getAccount(ctx);
};
