import { DUTIES } from "#rules/permissions";
import { formatPhone } from "#rules/phone";
import { updateRow } from "../../db/rows.js";
import { Refusal, conflict } from "../../refusals.js";
import { findOrCreateAccount, lockAccount } from "./accounts.js";
import { nameColumns } from "./name.js";

export const addStaff = async (ctx, { name, phone, duties = DUTIES, projectIds = null }) => {
  const account = await findOrCreateAccount(ctx, phone);
  if (account.partnerId) {
    throw conflict(
      "number_taken",
      `${formatPhone(phone)} belongs to a firm. Release it in Review first, or use another number.`,
    );
  }
  return updateRow(ctx.db, "members", account.id, {
    ...nameColumns(name),
    role: "staff",
    duties: JSON.stringify(duties),
    projectIds: projectIds && JSON.stringify(projectIds),
  });
};

export const listStaff = ({ db }) =>
  db
    .selectFrom("members")
    .select(["name", "phone"])
    .where("role", "=", "staff")
    .where("active", "=", 1)
    .orderBy("id")
    .execute();

export const removeStaff = async ({ db, now }, { phone }) => {
  const account = await lockAccount(db, phone);
  if (account?.role !== "staff") {
    throw new Refusal(404, "not_found", `No staff account has the number ${formatPhone(phone)}.`);
  }
  return updateRow(db, "members", account.id, { active: 0, releasedAt: now });
};
