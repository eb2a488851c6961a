// The desk's answer to a request.
import { Refusal } from "../../refusals.js";
import { record } from "../events/record.js";
import { advanceLead } from "../leads/status.js";
import { callOff } from "./booking.js";
import { beginAction } from "./checks.js";
import { changeVisit, lockLeadsOfVisits } from "./store.js";

export const confirmVisit = async (ctx, id, { version }) => {
  const { lead, visit } = await beginAction(ctx, "confirm", id, version);
  const confirmed = await changeVisit(ctx, visit, { status: "confirmed" }, { action: "confirm" });
  await advanceLead(ctx, lead, "visit_scheduled");
  await record(ctx, "visit.confirmed", confirmed);
};

export const rejectVisit = async (ctx, id, { reason, version }) => {
  const { visit } = await beginAction(ctx, "reject", id, version);
  const rejected = await callOff(ctx, visit, "reject", reason);
  await record(ctx, "visit.rejected", { ...rejected, reason });
};

/** Confirms those that can be, and says why not of the rest: `{confirmedIds, refused}`. */
export const confirmVisits = async (ctx, visits) => {
  const outcome = { confirmedIds: [], refused: [] };
  await lockLeadsOfVisits(
    ctx.db,
    visits.map(({ id }) => id),
  );
  for (const { id, version } of visits.toSorted((a, b) => a.id.localeCompare(b.id))) {
    try {
      await confirmVisit(ctx, id, { version });
      outcome.confirmedIds.push(id);
    } catch (error) {
      // A confirmation is refused before it writes anything.
      if (!(error instanceof Refusal)) throw error;
      outcome.refused.push({ id, code: error.code, message: error.message, ...error.details });
    }
  }
  return outcome;
};
