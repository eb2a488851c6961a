import { standingOf } from "#rules/standing";

/** Members joined with what decides their standing. */
export const selectCallers = (db) =>
  db
    .selectFrom("members")
    .leftJoin("partners", "partners.id", "members.partnerId")
    .select([
      "members.id",
      "members.partnerId",
      "members.name",
      "members.phone",
      "members.role",
      "members.active",
      "partners.firmName",
      "partners.status",
      "partners.reraExpired",
    ]);

export const toCaller = (row) => {
  const { id, partnerId, name, phone, role, firmName, status, reraExpired } = row;
  const partner = partnerId ? { firmName, status, reraExpired: reraExpired === 1 } : null;
  return { id, partnerId, name, phone, role, partner, standing: standingOf(row, partner) };
};

export const loadCaller = async (db, memberId) =>
  toCaller(await selectCallers(db).where("members.id", "=", memberId).executeTakeFirstOrThrow());
