import { getDeveloper } from "../developer/service.js";
import { selectStaff } from "../members/staff.js";

const hasAny = async (rows) => Boolean(await rows.limit(1).executeTakeFirst());

/** Which steps of setting up are done, or null once all are. An admin may work alone. */
export const readSetup = async (ctx) => {
  const { db, caller } = ctx;
  const [{ name }, project, staff, firms] = await Promise.all([
    getDeveloper(ctx),
    hasAny(db.selectFrom("projects").select("id")),
    hasAny(selectStaff(db).where("id", "<>", caller.id)),
    hasAny(
      db.selectFrom("partners").select("id").unionAll(db.selectFrom("invitations").select("id")),
    ),
  ]);
  return name && project && firms ? null : { name: Boolean(name), project, staff, firms };
};
