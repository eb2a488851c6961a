// Putting a mistaken invitation right. Once a member has worked, the firm's records name them.
import { renameProblem, undoInvitationProblem } from "#rules/members";
import { lockInReach } from "../../access/reach.js";
import { lockRow, updateRow } from "../../db/rows.js";
import { refuseFor } from "../../refusals.js";
import { record } from "../events/record.js";
import { lockAccount } from "../members/accounts.js";
import { nameColumns } from "../members/name.js";
import { getMember } from "./queries.js";
import { refuseTaken } from "./service.js";

const lockMember = async (ctx, id) => {
  await lockRow(ctx.db, "partners", ctx.caller.partnerId);
  await lockInReach(ctx, "members", id);
  return getMember(ctx, id);
};

const release = ({ db, now }, id, more) =>
  updateRow(db, "members", id, { active: 0, releasedAt: now, ...more });

const signOut = (db, ids) => db.deleteFrom("sessions").where("memberId", "in", ids).execute();

const changeNumber = async (ctx, member, phone) => {
  const { db, caller } = ctx;
  refuseFor(undoInvitationProblem(member));
  const account = await lockAccount(db, phone);
  if (account) {
    refuseTaken(caller, account);
    // It has only signed in, and makes way.
    await release(ctx, account.id);
  }
  await updateRow(db, "members", member.id, { phone });
  await signOut(db, [member.id, account?.id ?? member.id]);
};

export const editMember = async (ctx, id, { name, phone }) => {
  const member = await lockMember(ctx, id);
  if (phone && phone !== member.phone) await changeNumber(ctx, member, phone);
  if (name && name !== member.name) {
    refuseFor(renameProblem(member));
    await updateRow(ctx.db, "members", id, nameColumns(name));
  }
  return getMember(ctx, id);
};

const wasGivenLeads = (db, id) =>
  db
    .selectFrom("leads")
    .select("id")
    .where((eb) => eb("ownerMemberId", "=", id).or("addedForId", "=", id))
    .executeTakeFirst();

/** Frees the number. The member stays in the team's list only if leads were given to them. */
export const withdrawMember = async (ctx, id) => {
  const member = await lockMember(ctx, id);
  refuseFor(undoInvitationProblem(member));
  const staysListed = await wasGivenLeads(ctx.db, id);
  await release(ctx, id, !staysListed && { partnerId: null });
  // Whoever leaves keeps the session, by which to learn what became of a lost reply.
  if (id === ctx.caller.id) await record(ctx, "member.left", member);
  else await signOut(ctx.db, [id]);
  return { ...member, active: false, releasedAt: ctx.now };
};
