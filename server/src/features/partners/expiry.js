import { describeExpiry, expiresAt, nextReminderAt } from "#rules/partners/expiry";
import { formatDate } from "#rules/time";
import { lockRow, updateRow } from "../../db/rows.js";
import { toFirm, toOwnerOf } from "../notices/notify.js";
import { clearTimers, setTimers } from "../timers/service.js";
import { notifyOfFirm } from "./notices.js";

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
  const partner = await lockRow(ctx.db, "partners", targetId);
  const { id, reraExpiry } = partner;
  if (expiresAt(reraExpiry) <= ctx.now) return;
  const when = `${describeExpiry(reraExpiry, ctx.now)}, on ${formatDate(reraExpiry)}`;
  const text = `Your RERA registration ${when}. Your firm needs a renewed certificate approved by then to keep working.`;
  await notifyOfFirm(ctx, toOwnerOf(id), id, "rera_reminder", text);
  await setNextReminder(ctx, partner);
};

export const expireRegistration = async (ctx, { targetId }) => {
  const { id, reraExpiry } = await lockRow(ctx.db, "partners", targetId);
  if (expiresAt(reraExpiry) > ctx.now) return;
  await updateRow(ctx.db, "partners", id, { status: "suspended", reraExpired: 1 });
  const text = `Your firm's RERA registration expired on ${formatDate(reraExpiry)}. Work resumes once a renewed certificate is approved.`;
  await notifyOfFirm(ctx, toFirm(id), id, "rera_expired", text);
};
