import { DUTIES } from "#rules/permissions";
import { formatPhone } from "#rules/phone";
import { toCaller } from "../../access/caller.js";
import { updateRow } from "../../db/rows.js";
import { Refusal, conflict } from "../../refusals.js";
import { withdrawNoticesOutOfReach } from "../notices/withdrawal.js";
import { findOrCreateAccount, lockAccount } from "./accounts.js";
import { nameColumns } from "./name.js";
import { presentMember } from "./present.js";

/** Makes a number staff, or gives one that already is this name and these duties. */
export const addStaff = async (ctx, { name, phone, duties = DUTIES, projectIds = null }) => {
  const account = await findOrCreateAccount(ctx, phone);
  if (account.partnerId) {
    throw conflict(
      "number_taken",
      `${formatPhone(phone)} belongs to a firm. Release it in Review first, or use another number.`,
    );
  }
  const row = await updateRow(ctx.db, "members", account.id, {
    ...nameColumns(name),
    role: "staff",
    duties: JSON.stringify(duties),
    projectIds: projectIds && duties.includes("desk") ? JSON.stringify(projectIds) : null,
  });
  await withdrawNoticesOutOfReach({ ...ctx, caller: toCaller(row, ctx.now) });
  return row;
};

export const selectStaff = (db) =>
  db.selectFrom("members").selectAll().where("role", "=", "staff").where("active", "=", 1);

export const listStaff = async ({ db }) =>
  (await selectStaff(db).orderBy("id").execute()).map(presentMember);

export const removeStaff = async ({ db, now }, { phone }) => {
  const account = await lockAccount(db, phone);
  if (account?.role !== "staff") {
    throw new Refusal(404, "not_found", `No staff account has the number ${formatPhone(phone)}.`);
  }
  return updateRow(db, "members", account.id, { active: 0, releasedAt: now });
};
