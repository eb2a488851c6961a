import { readRow, updateRow } from "../../db/rows.js";
import { presentMember } from "../members/present.js";
import { presentPartner } from "../partners/present.js";

export const getAccount = async ({ db, caller }) => {
  const [member, partner] = await Promise.all([
    readRow(db, "members", caller.id),
    caller.partnerId && readRow(db, "partners", caller.partnerId),
  ]);
  return {
    member: { ...presentMember(member), mutedTopics: JSON.parse(member.mutedTopics) },
    partner: partner && presentPartner(partner, caller),
  };
};

export const changeNoticeSettings = async (ctx, { mutedTopics }) => {
  await updateRow(ctx.db, "members", ctx.caller.id, { mutedTopics: JSON.stringify(mutedTopics) });
  return getAccount(ctx);
};
