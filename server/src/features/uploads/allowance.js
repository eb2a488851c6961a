import { dailyUploadProblem } from "#rules/files";
import { endOfIndiaDay, indiaDate, millisecondsBetween, startOfIndiaDay } from "#rules/time";
import { sumOf } from "../../db/rows.js";
import { tooOften } from "../../refusals.js";

/** Refuses a file of this size if it would take the caller past today's allowance. */
export const refuseOverAllowance = async ({ db, caller, now }, bytes) => {
  const today = indiaDate(now);
  const used = await db
    .selectFrom("uploads")
    .select((eb) => [eb.fn.countAll().as("files"), sumOf("bytes").as("bytes")])
    .where("memberId", "=", caller.id)
    .where("createdAt", ">=", startOfIndiaDay(today))
    .where("createdAt", "<", endOfIndiaDay(today))
    .executeTakeFirstOrThrow();
  const problem = dailyUploadProblem(caller.standing, {
    files: used.files + 1,
    bytes: used.bytes + bytes,
  });
  if (problem) throw tooOften(problem, millisecondsBetween(now, endOfIndiaDay(today)));
};
