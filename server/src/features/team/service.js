import { releaseProblem } from "#rules/members";
import { formatPhone } from "#rules/phone";
import { lockInReach } from "../../access/reach.js";
import { lockRow, updateRow } from "../../db/rows.js";
import { conflict, refuseFor } from "../../refusals.js";
import { record } from "../events/record.js";
import { findOrCreateAccount } from "../members/accounts.js";
import { nameColumns } from "../members/name.js";
import { getMember } from "./queries.js";

export const refuseTaken = (caller, account) => {
  if (account.partnerId === caller.partnerId) {
    const message = account.active
      ? `${account.name} is already in your team with this number.`
      : `${account.name} has this number and is deactivated. Reactivate them instead.`;
    throw conflict("already_member", message, { memberId: account.id });
  }
  if (account.partnerId || account.role === "staff") {
    throw conflict(
      "number_taken",
      `${formatPhone(account.phone)} is already in use. Its holder can ask the developer's sales office to release it.`,
    );
  }
};

export const inviteMember = async (ctx, { name, phone }) => {
  const { partnerId } = ctx.caller;
  const account = await findOrCreateAccount(ctx, phone);
  refuseTaken(ctx.caller, account);
  await updateRow(ctx.db, "members", account.id, {
    partnerId,
    ...nameColumns(name),
    role: "member",
  });
  await record(ctx, "member.invited", { id: account.id, name, partnerId });
  return getMember(ctx, account.id);
};

export const deactivateMember = async (ctx, id) => {
  const member = await lockInReach(ctx, "members", id);
  if (member.role === "owner") throw conflict("owns_firm", "The owner cannot be deactivated.");
  if (!member.active) throw conflict("not_active", `${member.name} is already deactivated.`);
  await updateRow(ctx.db, "members", id, { active: 0 });
  return getMember(ctx, id);
};

export const reactivateMember = async (ctx, id) => {
  const member = await lockInReach(ctx, "members", id);
  if (member.active) throw conflict("already_active", `${member.name} is already active.`);
  if (member.releasedAt) {
    throw conflict("released", `${member.name}'s number was released. Invite it again instead.`);
  }
  await updateRow(ctx.db, "members", id, { active: 1 });
  return getMember(ctx, id);
};

/** Frees the number for a new account. The old one stays with the firm, as its records do. */
export const releaseMember = async (ctx, id) => {
  const partner = await lockRow(ctx.db, "partners", (await getMember(ctx, id)).partnerId);
  refuseFor(releaseProblem(await lockRow(ctx.db, "members", id), partner));

  await updateRow(ctx.db, "members", id, { active: 0, releasedAt: ctx.now });
  const member = await getMember(ctx, id);
  await record(ctx, "member.released", member);
  return member;
};
