// What the desk records of a tour. Each field is saved by itself, so two people can add theirs.
import { describeFeedback } from "#rules/visits/arrivals";
import { conflict, notFound } from "../../refusals.js";
import { record } from "../events/record.js";
import { lockVisitsInReach } from "./acts.js";
import { feedbackOf } from "./queries.js";
import { changeVisit } from "./store.js";

const NONE = { interest: null, note: null, host: null };
export const feedbackOrBlank = (visit) => feedbackOf(visit) ?? NONE;

/** The columns that this feedback leaves on a visit, or null if it changes nothing. */
export const feedbackColumns = ({ now }, visit, input) => {
  if (visit.status !== "completed") throw conflict("wrong_status", "Check the buyer in first.");
  const { interest, note, host } = { ...feedbackOrBlank(visit), ...input };
  const endsTour = Boolean(input.interest || input.note);
  const tourEndedAt = interest || note ? (visit.tourEndedAt ?? (endsTour ? now : null)) : null;
  const columns = { interest, outcomeNote: note, host, tourEndedAt };
  return Object.entries(columns).some(([name, value]) => value !== visit[name]) ? columns : null;
};

export const lockForFeedback = async (ctx, id) => {
  const locked = (await lockVisitsInReach(ctx, [id])).get(id);
  if (!locked) throw notFound("visit");
  return locked.visit;
};

export const saveFeedback = async (ctx, id, input) => {
  const before = await lockForFeedback(ctx, id);
  const set = feedbackColumns(ctx, before, input);
  if (!set) return;
  const feedback = feedbackOrBlank(set);
  const reason = describeFeedback(feedback) || null;
  const visit = await changeVisit(ctx, { before, set, action: "feedback", reason });
  if (set.interest === before.interest && set.outcomeNote === before.outcomeNote) return;
  await record(ctx, "visit.feedback", {
    ...visit,
    feedback,
    isCorrection: Boolean(before.tourEndedAt),
  });
};
