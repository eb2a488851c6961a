import { projectsFor } from "#rules/permissions";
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
      "members.duties",
      "members.projectIds",
      "partners.firmName",
      "partners.status",
      "partners.reraExpiry",
      "partners.suspensionReason",
    ]);

/** Nothing for a partner. `projectIds` are those of the desk duty, and null means all. */
export const dutiesOf = ({ role, duties, projectIds }) =>
  role === "staff" && { duties: JSON.parse(duties), projectIds: JSON.parse(projectIds) };

export const toCaller = (row, now) => {
  const { id, partnerId, name, phone, role, firmName, status, reraExpiry, suspensionReason } = row;
  const partner = partnerId
    ? firmAt({ firmName, status, reraExpiry, suspensionReason }, now)
    : null;
  const standing = standingOf(row, partner);
  return {
    id,
    partnerId,
    name,
    phone,
    role,
    partner,
    standing,
    confinedTo: null,
    ...dutiesOf(row),
  };
};

/** The caller at work under one permission, which may leave them `confinedTo` some projects. */
export const actingOn = (caller, permission) => ({
  ...caller,
  confinedTo: projectsFor(caller, permission),
});

export const loadCaller = async ({ db, now }, memberId) =>
  toCaller(
    await selectCallers(db).where("members.id", "=", memberId).executeTakeFirstOrThrow(),
    now,
  );
