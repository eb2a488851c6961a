// How an act runs on visits. One visit is a list of one, so hundreds take the same few statements.
//
// An act is `{action, prepare}`. `prepare(ctx, input, begun)` gives a function that turns one
// `{lead, visit}` into its change, or null for none, or throws its refusal. It writes nothing.
import { groupBy } from "#rules/lists";
import { reachOf } from "../../access/reach.js";
import { unindexed } from "../../db/rows.js";
import { Refusal, notFound } from "../../refusals.js";
import { stale } from "../../stale.js";
import { recordAll } from "../events/record.js";
import { advanceLeads } from "../leads/status.js";
import { refusalOfAction } from "./checks.js";
import { getVisits } from "./lists.js";
import { changeVisits, lockVisits } from "./store.js";

const CHANGED = "Someone has just changed this visit. Check it, then try again.";

export const lockVisitsInReach = (ctx, ids) =>
  lockVisits(ctx, ids, unindexed(reachOf(ctx.caller, "visits")));

/** Locks visits for an action. Gives each as `{id, lead, visit}`, or with its `refusal`. */
const beginActions = async (ctx, action, wanted) => {
  const versions = new Map(wanted.map(({ id, version }) => [id, version]));
  const ids = [...versions.keys()];
  const locked = await lockVisitsInReach(ctx, ids);
  const isStale = (id) =>
    locked.has(id) && ![undefined, locked.get(id).visit.version].includes(versions.get(id));
  const current = await getVisits(ctx, ids.filter(isStale));

  return ids.map((id) => {
    if (!locked.has(id)) return { id, refusal: notFound("visit") };
    if (current.has(id)) return { id, refusal: stale(CHANGED, current.get(id), ["version"]) };
    return { id, ...locked.get(id), refusal: refusalOfAction(ctx, action, locked.get(id).visit) };
  });
};

/** Locks a visit for an action that the caller may take now. Gives `{lead, visit}`. */
export const beginAction = async (ctx, action, id, version) => {
  const [{ refusal, lead, visit }] = await beginActions(ctx, action, [{ id, version }]);
  if (refusal) throw refusal;
  return { lead, visit };
};

/** Stores changes, each with its `lead` and the `event` that it is, and gives the visits. */
export const applyChanges = async (ctx, changes) => {
  const visits = await changeVisits(ctx, changes);
  const confirmed = changes.filter(({ set }) => set.status === "confirmed");
  await advanceLeads(
    ctx,
    confirmed.map(({ lead }) => lead),
    "visit_scheduled",
  );
  const events = changes.map(({ event, facts, reason, before }, index) => ({
    event,
    facts: { ...visits[index], reason, previous: before, ...facts },
  }));
  for (const [type, ofType] of groupBy(events, ({ event }) => event)) {
    await recordAll(
      ctx,
      type,
      ofType.map(({ facts }) => facts),
    );
  }
  return visits;
};

const run = async (ctx, { action, prepare }, wanted, input) => {
  const all = await beginActions(ctx, action, wanted);
  const begun = all.filter(({ refusal }) => !refusal);
  const decide = begun.length > 0 && (await prepare(ctx, input, begun));
  const changes = [];
  for (const one of begun) {
    try {
      const change = await decide(one);
      if (change) changes.push({ lead: one.lead, before: one.visit, ...change });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      one.refusal = error;
    }
  }
  return { all, changes, visits: await applyChanges(ctx, changes) };
};

/** Gives the change with the `visit` that it left, or nothing if there was nothing to change. */
export const actOnOne =
  (act) =>
  async (ctx, id, { version, ...input }) => {
    const { all, changes, visits } = await run(ctx, act, [{ id, version }], input);
    if (all[0].refusal) throw all[0].refusal;
    return changes[0] && { ...changes[0], visit: visits[0] };
  };

/** Acts on those that allow it, and says why not of the rest: `{doneIds, refused}`. */
export const actOnMany =
  (act) =>
  async (ctx, { visits, ...input }) => {
    const { all } = await run(ctx, act, visits, input);
    return {
      doneIds: all.filter(({ refusal }) => !refusal).map(({ id }) => id),
      refused: all
        .filter(({ refusal }) => refusal)
        .map(({ id, refusal: { code, message, details } }) => {
          const { fields, ...others } = details;
          return { id, code, message, ...others };
        }),
    };
  };
