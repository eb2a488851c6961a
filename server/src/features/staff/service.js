// What an admin does to staff. The command line goes straight to members/staff.js.
import { formatPhone } from "#rules/phone";
import { deskProjectsProblem, lastAdminProblem } from "#rules/staff";
import { readPage } from "../../db/paging.js";
import { isAmong } from "../../db/rows.js";
import { conflict, invalid, notFound, refuseFor } from "../../refusals.js";
import { findOrCreateAccount } from "../members/accounts.js";
import { presentMember } from "../members/present.js";
import { addStaff, removeStaff, selectStaff } from "../members/staff.js";

const WHAT = "member of staff";

export const pageOfStaff = ({ db }, page) =>
  readPage(selectStaff(db), page, {
    keys: ["searchName", "id"],
    direction: "asc",
    present: presentMember,
  });

export const getStaff = async ({ db }, id) => {
  const row = await selectStaff(db).where("id", "=", id).executeTakeFirst();
  if (!row) throw notFound(WHAT);
  return presentMember(row);
};

/** Holds all the staff, so that two admins who remove each other are taken in turn. */
export const lockOne = async ({ db }, id) => {
  const staff = (await selectStaff(db).orderBy("id").forNoKeyUpdate().execute()).map(presentMember);
  const person = staff.find((one) => one.id === id);
  if (!person) throw notFound(WHAT);
  return { staff, person };
};

const saveStaff = async (ctx, person) => {
  refuseFor(deskProjectsProblem(person));
  const ids = person.projectIds ?? [];
  const known = await ctx.db
    .selectFrom("projects")
    .select("id")
    .where(isAmong("id", ids))
    .execute();
  if (known.length < ids.length) throw invalid({ projectIds: "One of these is not a project." });
  return presentMember(await addStaff(ctx, person));
};

export const createStaff = async (ctx, person) => {
  const account = await findOrCreateAccount(ctx, person.phone);
  if (account.role === "staff") {
    const phone = `${account.name} is already staff, with ${formatPhone(person.phone)}.`;
    throw conflict("already_staff", phone, { fields: { phone } });
  }
  return saveStaff(ctx, person);
};

export const editStaff = async (ctx, id, changes) => {
  const { staff, person } = await lockOne(ctx, id);
  const { duties = person.duties } = changes;
  refuseFor(lastAdminProblem(staff, person, duties));
  const projectIds = duties.includes("desk") ? person.projectIds : null;
  return saveStaff(ctx, { ...person, projectIds, ...changes });
};

export const deleteStaff = async (ctx, id) => {
  const { staff, person } = await lockOne(ctx, id);
  refuseFor(lastAdminProblem(staff, person, []));
  return presentMember(await removeStaff(ctx, person));
};
