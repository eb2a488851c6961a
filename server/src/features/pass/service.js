import { CODE_LENGTH } from "#rules/visits/code";
import { headsUpProblem, passHasEnded } from "#rules/visits/pass";
import { findInReach } from "../../access/reach.js";
import { readRow, updateRow } from "../../db/rows.js";
import { conflict, refuseFor } from "../../refusals.js";
import { readBrand } from "../developer/service.js";
import { record } from "../events/record.js";
import { findReaders, toAgent } from "../notices/readers.js";
import { passTokenOf } from "../visits/pass-link.js";
import { presentVisit, selectAnyVisits } from "../visits/queries.js";
import { lockVisit } from "../visits/store.js";
import { hasStoppedMessages } from "./stops.js";

const TOKEN = /^[A-Za-z0-9]{7,64}$/;

/** The visit that a link opens, or null if it never did or no longer does. */
export const findByPass = async (ctx, token) => {
  if (!TOKEN.test(token)) return null;
  const sameCode = selectAnyVisits(ctx).where("visits.code", "=", token.slice(0, CODE_LENGTH));
  const visit = (await sameCode.execute()).find((one) => passTokenOf(one) === token);
  return visit && !passHasEnded(visit, ctx.now) ? presentVisit(visit) : null;
};

/** What the page shows besides the visit. */
export const readPassFacts = async (ctx, visit) => {
  const { db } = ctx;
  const audience = toAgent(visit.memberId);
  const [readersOf, firm, isStopped, brand] = await Promise.all([
    findReaders(ctx, [audience]),
    readRow(db, "partners", visit.partnerId),
    hasStoppedMessages(db, visit),
    readBrand(db),
  ]);
  return { agent: readersOf(audience)[0], firmName: firm.firmName, isStopped, brand };
};

const saveHeadsUp = async (ctx, visit, { answer, minutes = null, from }) => {
  refuseFor(headsUpProblem(visit, ctx.now));
  const before = JSON.parse(visit.headsUp);
  if (before?.answer === answer && before.minutes === minutes && before.from === from) return;
  const headsUp = { answer, minutes, from, at: ctx.now };
  // The version stays, so that an answer spoils no change that someone has in hand.
  await updateRow(ctx.db, "visits", visit.id, { headsUp: JSON.stringify(headsUp) });
  await record(ctx, "visit.heads_up", { ...visit, headsUp });
};

/** `scheduledAt` is the time that the buyer's page showed. */
export const answerAsBuyer = async (ctx, id, { answer, scheduledAt }) => {
  const { visit } = await lockVisit(ctx, id);
  if (scheduledAt && scheduledAt !== visit.scheduledAt) {
    throw conflict("stale", "Your visit has been moved. Check the new time, then answer again.");
  }
  await saveHeadsUp(ctx, visit, { answer, from: "buyer" });
};

export const lockOwnVisit = async (ctx, id) => {
  await findInReach(ctx, "visits", id);
  return (await lockVisit(ctx, id)).visit;
};

export const giveHeadsUp = async (ctx, id, input) =>
  saveHeadsUp(ctx, await lockOwnVisit(ctx, id), { ...input, from: "agent" });
