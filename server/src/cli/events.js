import { normalisePhone } from "#rules/phone";
import { countOf } from "#rules/text";
import { systemClock } from "../clock.js";
import { newId } from "../db/rows.js";
import { listEvents, retryEvents } from "../features/events/outbox.js";
import { postEvent } from "../features/webhook/post.js";
import { withStore } from "./with-store.js";

const MAX_LISTED = 50;

const describe = ({ id, timestamp, type, state, tries, lastError }) =>
  [
    id,
    timestamp,
    type.padEnd(24),
    state.padEnd(9),
    countOf(tries, "try", "tries"),
    state !== "delivered" && lastError && `The receiver ${lastError}.`,
  ]
    .filter(Boolean)
    .join("  ");

export const list = async (settings, { state }) => {
  const events = await withStore(settings, ({ db }) =>
    listEvents(db, { state, limit: MAX_LISTED }),
  );
  console.log(events.map(describe).join("\n") || "No events.");
  if (!settings.eventsWebhook) console.log("EVENTS_WEBHOOK_URL is not set, so none are sent.");
};

export const retry = async (settings, id) => {
  const count = await withStore(settings, ({ db }) => retryEvents(db, id));
  if (id && count === 0) throw new Error(`There is no event ${id}.`);
  console.log(`${countOf(count, "event")} will be tried again by the running server.`);
};

const testMessageTo = (typed) => {
  const to = normalisePhone(typed);
  if (!to) throw new Error(`--to: ${typed} is not a phone number.`);
  return { to, audience: "owner", text: "This is a test message from Channel Partner." };
};

export const test = async ({ eventsWebhook }, { to }) => {
  if (!eventsWebhook) throw new Error("Set EVENTS_WEBHOOK_URL and EVENTS_WEBHOOK_SECRET first.");
  const id = newId();
  const problem = await postEvent(eventsWebhook, id, {
    type: "webhook.test",
    timestamp: systemClock.now(),
    data: { id, by: null },
    messages: to ? [testMessageTo(to)] : [],
  });
  if (problem) throw new Error(`The receiver ${problem}.`);
  console.log("The receiver took the test event.");
};
