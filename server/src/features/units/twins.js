import { formatUnit, unitKey } from "#rules/units";
import { unitStateAt } from "../../db/deadlines.js";
import { conflict } from "../../refusals.js";

/** Refuses a locked unit whose flat is blocked or booked under another spelling. */
export const refuseTakenTwin = async ({ db, now }, unit) => {
  if (!unit.hadTwin) return;
  const others = await db
    .selectFrom("units")
    .select(["tower", "label", unitStateAt(now).as("state")])
    .where("projectId", "=", unit.projectId)
    .where("hadTwin", "=", 1)
    .where("id", "<>", unit.id)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  const twin = others.find((one) => one.state !== "available" && unitKey(one) === unitKey(unit));
  if (!twin) return;
  const message = `This flat is also listed as ${formatUnit(twin)}, and is ${twin.state}.`;
  throw conflict("twin_taken", message);
};
