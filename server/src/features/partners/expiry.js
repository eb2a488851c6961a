import { expiresAt, nextReminderAt } from "#rules/partners/expiry";
import { firmAt } from "#rules/standing";
import { readRow } from "../../db/rows.js";
import { record } from "../events/record.js";
import { clearTimers, setTimers } from "../timers/service.js";

// Each reminder sets the next, so a server that was off for weeks sends one and not a pile.
const setNextReminder = async (ctx, { id, reraExpiry }) => {
  const reraReminder = nextReminderAt(reraExpiry, ctx.now);
  if (reraReminder) await setTimers(ctx, id, { reraReminder });
};

export const watchExpiry = async (ctx, partner) => {
  await clearTimers(ctx, partner.id);
  await setTimers(ctx, partner.id, { reraExpiry: expiresAt(partner.reraExpiry) });
  await setNextReminder(ctx, partner);
};

export const remindOfExpiry = async (ctx, { targetId }) => {
  const partner = await readRow(ctx.db, "partners", targetId);
  if (expiresAt(partner.reraExpiry) <= ctx.now) return;
  await record(ctx, "partner.expiring", partner);
  await setNextReminder(ctx, partner);
};

export const expireRegistration = async (ctx, { targetId }) =>
  record(ctx, "partner.expired", firmAt(await readRow(ctx.db, "partners", targetId), ctx.now));
