import { firmAt, standingOf } from "#rules/standing";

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
      "partners.reraExpiry",
      "partners.suspensionReason",
    ]);

export const toCaller = (row, now) => {
  const { id, partnerId, name, phone, role, firmName, status, reraExpiry, suspensionReason } = row;
  const partner = partnerId
    ? firmAt({ firmName, status, reraExpiry, suspensionReason }, now)
    : null;
  return { id, partnerId, name, phone, role, partner, standing: standingOf(row, partner) };
};

export const loadCaller = async ({ db, now }, memberId) =>
  toCaller(
    await selectCallers(db).where("members.id", "=", memberId).executeTakeFirstOrThrow(),
    now,
  );
