import { sql } from "kysely";
import { oneOrNotFound, reachOf } from "../../access/reach.js";
import { readPage } from "../../db/paging.js";
import { matching } from "../../db/search.js";

export const DETAILS = ["firmName", "contactName", "email", "reraNumber", "reraExpiry", "taxId"];

// It follows the number's account, so nothing has to keep it in step.
const STATUS = sql`(case when members.id is null then 'invited'
  when members."partnerId" is null then 'signed_in' else 'joined' end)`;

const withAccounts = ({ db, caller }) =>
  db
    .selectFrom("invitations")
    .leftJoin("members", (join) =>
      join
        .onRef("members.phone", "=", "invitations.phone")
        .on("members.releasedAt", "is", sql.lit(null)),
    )
    .where(reachOf(caller, "invitations"));

const selectInvitations = (ctx) =>
  withAccounts(ctx)
    .select(["id", "phone", "createdAt", ...DETAILS].map((column) => `invitations.${column}`))
    .select(["members.partnerId", STATUS.as("status")]);

export const getInvitation = (ctx, id) => oneOrNotFound(selectInvitations(ctx), "invitations", id);

const countByStatus = async (ctx) => {
  const counts = await withAccounts(ctx)
    .select([STATUS.as("status"), sql`count(*)`.as("count")])
    .groupBy(STATUS)
    .execute();
  const found = counts.map(({ status, count }) => [status, count]);
  return { invited: 0, signed_in: 0, joined: 0, ...Object.fromEntries(found) };
};

export const listInvitations = async (ctx, { status, search, ...page }) => {
  let invitations = selectInvitations(ctx);
  if (status === "not_joined") invitations = invitations.where(STATUS, "<>", "joined");
  else if (status) invitations = invitations.where(STATUS, "=", status);
  if (search) {
    const columns = { names: ["invitations.searchText"], phones: ["invitations.phone"] };
    invitations = invitations.where(matching(search, columns));
  }
  const [list, counts] = await Promise.all([
    readPage(invitations, page, { keys: ["invitations.id"], direction: "asc" }),
    countByStatus(ctx),
  ]);
  return { ...list, counts };
};

/** What staff filled in for the firm of this number, or null. */
export const findInvitedDetails = async (db, phone) =>
  (await db
    .selectFrom("invitations")
    .select(DETAILS)
    .where("phone", "=", phone)
    .executeTakeFirst()) ?? null;
