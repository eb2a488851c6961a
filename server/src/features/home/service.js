import { countWaitingSubmissions } from "../partners/review.js";
import { countWaitingEarnings, periodFigures } from "../performance/service.js";
import { latestOffer } from "../publishing/service.js";
import { countOutcomesDue, countWaitingRequests, nextOpenVisits } from "../visits/service.js";

const VISITS_SHOWN = 3;

const countWaiting = async (ctx) => {
  const [visits, outcomesDue, onboardings, earnings] = await Promise.all([
    countWaitingRequests(ctx),
    countOutcomesDue(ctx),
    countWaitingSubmissions(ctx),
    countWaitingEarnings(ctx),
  ]);
  return { visits, outcomesDue, onboardings, ...earnings };
};

/** `{month, visits, offer}` for a partner. Staff get `waiting` in place of `month`. */
export const getHome = async (ctx) => {
  const isStaff = ctx.caller.role === "staff";
  const [counts, visits, offer] = await Promise.all([
    isStaff ? countWaiting(ctx) : periodFigures(ctx),
    nextOpenVisits(ctx, VISITS_SHOWN),
    latestOffer(ctx),
  ]);
  return { [isStaff ? "waiting" : "month"]: counts, visits, offer };
};
