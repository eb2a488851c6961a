// Confirming, rejecting and cancelling, and marking that nobody came.
import { actOnMany, actOnOne, applyChanges } from "./acts.js";
import { refuseLostLead, requireReasonOfStaff } from "./checks.js";

export const CONFIRMATION = {
  set: { status: "confirmed" },
  action: "confirm",
  event: "visit.confirmed",
};

const CALLED_OFF = { reject: "visit.rejected", cancel: "visit.cancelled" };

export const callingOff = (action, reason = null) => ({
  set: { status: "cancelled", cancelReason: reason },
  action,
  reason,
  event: CALLED_OFF[action],
});

/** The columns of a check-in or a no-show, with what undoing it puts back. */
export const marking = ({ now }, visit, outcome, leadEventId = null) => {
  const set = { lapsed: 0, cancelReason: null, markedAt: now, undo: null, ...outcome };
  const before = Object.fromEntries(
    Object.keys(set).map((column) => [column, visit[column] ?? null]),
  );
  return { ...set, undo: JSON.stringify({ before, leadEventId }) };
};

const confirming = {
  action: "confirm",
  prepare:
    () =>
    ({ lead }) => {
      refuseLostLead(lead);
      return CONFIRMATION;
    },
};

const rejecting = {
  action: "reject",
  prepare:
    (_, { reason }) =>
    () =>
      callingOff("reject", reason),
};

const cancelling = {
  action: "cancel",
  prepare: (ctx, { reason }) => {
    requireReasonOfStaff(ctx, reason);
    return () => callingOff("cancel", reason);
  },
};

const missing = {
  action: "no-show",
  prepare:
    (ctx) =>
    ({ visit }) => ({
      set: marking(ctx, visit, { status: "no_show" }),
      action: "no-show",
      event: "visit.no_show",
    }),
};

export const confirmVisit = actOnOne(confirming);
export const rejectVisit = actOnOne(rejecting);
export const cancelVisit = actOnOne(cancelling);
export const markNoShow = actOnOne(missing);

export const cancelVisits = actOnMany(cancelling);
export const markNoShows = actOnMany(missing);
export const confirmVisits = async (ctx, input) => {
  const outcome = await actOnMany(confirming)(ctx, input);
  return { confirmedIds: outcome.doneIds, ...outcome };
};

/** The project's rule confirms every request alike, so that no firm can learn anything by trying. */
export const confirmByRule = async (ctx, lead, visit) => {
  const change = { ...CONFIRMATION, action: "auto-confirm", lead, before: visit };
  const [confirmed] = await applyChanges({ ...ctx, caller: null }, [change]);
  return confirmed;
};
