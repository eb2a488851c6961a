import { readRow, updateRow } from "../../db/rows.js";
import { presentMember } from "../members/present.js";
import { getOwnFirm } from "../partners/directory.js";

export const getAccount = async (ctx) => {
  const { db, caller } = ctx;
  const [member, partner] = await Promise.all([
    readRow(db, "members", caller.id),
    caller.partnerId && getOwnFirm(ctx),
  ]);
  return {
    member: { ...presentMember(member), mutedTopics: JSON.parse(member.mutedTopics) },
    partner,
  };
};

export const changeNoticeSettings = async (ctx, { mutedTopics }) => {
  if (mutedTopics)
    await updateRow(ctx.db, "members", ctx.caller.id, { mutedTopics: JSON.stringify(mutedTopics) });
  return getAccount(ctx);
};
