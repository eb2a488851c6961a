import { may } from "#rules/permissions";
import { actingOn } from "../../access/caller.js";
import { countWaitingSubmissions } from "../partners/review.js";
import { countWithStatus } from "../performance/queries.js";
import { periodFigures } from "../performance/service.js";
import { latestOffer } from "../publishing/service.js";
import { countOutcomesDue, countWaitingRequests, nextOpenVisits } from "../visits/service.js";
import { readSetup } from "./setup.js";

const VISITS_SHOWN = 3;

// Each count, and the permission that works its queue.
const QUEUES = [
  ["visits", "runDesk", countWaitingRequests],
  ["outcomesDue", "runDesk", countOutcomesDue],
  ["onboardings", "reviewFirms", countWaitingSubmissions],
  ["bookings", "decideBookings", (ctx) => countWithStatus(ctx, "bookings", "submitted")],
  ["invoices", "payInvoices", (ctx) => countWithStatus(ctx, "invoices", "submitted")],
  ["invoicesToPay", "payInvoices", (ctx) => countWithStatus(ctx, "invoices", "approved")],
];

const countWaiting = async (ctx) => {
  const counts = QUEUES.filter(([, permission]) => may(ctx.caller, permission)).map(
    async ([name, permission, count]) => [
      name,
      await count({ ...ctx, caller: actingOn(ctx.caller, permission) }),
    ],
  );
  return Object.fromEntries(await Promise.all(counts));
};

/** `{month, visits, offer}` for a partner. Staff get `waiting` in place of `month`. */
export const getHome = async (ctx) => {
  const isStaff = ctx.caller.role === "staff";
  const [counts, visits, offer, setup] = await Promise.all([
    isStaff ? countWaiting(ctx) : periodFigures(ctx),
    may(ctx.caller, "seeVisits") ? nextOpenVisits(ctx, VISITS_SHOWN) : [],
    latestOffer(ctx),
    may(ctx.caller, "administer") && readSetup(ctx),
  ]);
  return { [isStaff ? "waiting" : "month"]: counts, visits, offer, ...(setup && { setup }) };
};
