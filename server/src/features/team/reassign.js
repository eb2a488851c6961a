import { lockInReach } from "../../access/reach.js";
import { lockRow } from "../../db/rows.js";
import { invalid } from "../../refusals.js";
import { record } from "../events/record.js";
import { handOverOpenLeads } from "../leads/hand-over.js";
import { getMember } from "./queries.js";

// Each keeps a copy of its lead's owner, so that a member's list is read from one index.
const FOLLOWING_THE_LEAD = ["visits", "blocks", "bookings"];

const lockReceiver = async (ctx, from, toMemberId) => {
  const to = await lockInReach(ctx, "members", toMemberId);
  if (!to.active || to.id === from.id) {
    throw invalid({ toMemberId: "Choose another active member of your team." });
  }
  return to;
};

const followLeads = (db, table, from, to) =>
  db
    .updateTable(table)
    .set({ memberId: to.id })
    .where("memberId", "=", from.id)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("leads")
          .select("leads.id")
          .whereRef("leads.id", "=", `${table}.leadId`)
          .where("leads.ownerMemberId", "=", to.id),
      ),
    )
    .execute();

/** Gives a member's open leads, and all that hangs from them, to another. */
export const reassignLeads = async (ctx, id, { toMemberId }) => {
  await lockRow(ctx.db, "partners", ctx.caller.partnerId);
  const from = await lockInReach(ctx, "members", id);
  const to = await lockReceiver(ctx, from, toMemberId);

  const reassigned = await handOverOpenLeads(ctx, from, to);
  if (reassigned > 0) {
    for (const table of FOLLOWING_THE_LEAD) await followLeads(ctx.db, table, from, to);
    await record(ctx, "member.leads_reassigned", { ...from, to, count: reassigned });
  }
  return { ...(await getMember(ctx, id)), reassigned };
};
