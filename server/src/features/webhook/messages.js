// Messages are written when their event is posted, from how things then stand. So a late one
// heeds a later change, a corrected number, a mute or a stop.
import { firmAt } from "#rules/standing";
import { readRow } from "../../db/rows.js";
import { getDeveloper } from "../developer/service.js";
import { CATALOGUE } from "../events/catalogue/index.js";
import { addressNotices } from "../events/notices.js";
import { findLatestSubmission } from "../partners/queries.js";
import { hasStoppedMessages } from "../pass/stops.js";
import { presentVisit, readAnyVisit } from "../visits/queries.js";
import { allowanceOf, messagesLeft } from "./allowance.js";

const LAST_FOR_TODAY = "More changes today may not be sent, so check with your agent.";

const fromNotices = async (ctx, { type, data }, audience, isFor) =>
  (await addressNotices(ctx, [{ type, data, timestamp: ctx.now }]))
    .filter((addressed) => isFor(addressed) && !addressed.isMuted)
    .map(({ reader, notice }) => ({ to: reader.phone, audience, text: notice.text }));

const toBuyer = async (ctx, event, visit, words) => {
  if (!words || (await hasStoppedMessages(ctx.db, visit))) return [];
  const left = await messagesLeft(ctx, allowanceOf(event, visit.leadPhone));
  if (left <= 0) return [];
  const { publicUrl } = ctx.settings;
  const { name } = await getDeveloper(ctx);
  const text = [
    name && `${name}:`,
    words,
    left === 1 && LAST_FOR_TODAY,
    publicUrl && `Details: ${publicUrl}${visit.passUrl}`,
  ]
    .filter(Boolean)
    .join(" ");
  return [{ to: visit.leadPhone, audience: "buyer", text }];
};

// For each kind of record: how it stands now, and the messages of an event that still holds.
const ABOUT = {
  visit: {
    read: async (ctx, id) => presentVisit(await readAnyVisit(ctx, id)),
    write: async (ctx, event, visit, { forBuyer }) => {
      const data = { ...event.data, memberId: visit.memberId };
      // An agent needs no message of what their own firm did.
      const isNews = ({ notice }) => notice.to.kind === "agent" && !data.by?.firmName;
      return [
        ...(await toBuyer(ctx, event, visit, forBuyer?.(visit, event, ctx.now))),
        ...(await fromNotices(ctx, { ...event, data }, "agent", isNews)),
      ];
    },
  },
  firm: {
    read: async ({ db, now }, id) => ({
      ...firmAt(await readRow(db, "partners", id), now),
      latest: await findLatestSubmission(db, id),
    }),
    write: (ctx, event) =>
      fromNotices(ctx, event, "owner", ({ reader }) => reader.role === "owner"),
  },
};

/** The event as it is posted now, or null if it is a reminder that is no longer true. */
export const withMessages = async (ctx, event) => {
  const { messages } = CATALOGUE[event.type];
  if (!messages) return { ...event, messages: [] };
  const { read, write } = ABOUT[messages.about];
  const current = await read(ctx, event.data.id);
  if (messages.holds(event, current, ctx.now)) {
    return { ...event, messages: await write(ctx, event, current, messages) };
  }
  return messages.isReminder ? null : { ...event, messages: [] };
};
