import fp from "fastify-plugin";
import { HOUR, MINUTE } from "#rules/time";
import { deleteOldEvents, findFailure, rewindEvents } from "../features/events/outbox.js";
import { createSender } from "../features/webhook/sender.js";

const LOOK_EVERY = 250;

const PROBLEMS = {
  waiting: (why) => `Events are waiting, since the receiver at EVENTS_WEBHOOK_URL ${why}.`,
  failed: () => "Some events were given up after three days. Run channel-partner events retry.",
};

/** Posts events to the operator's receiver, away from any request. */
export default fp(async (app, { db, clock, settings }) => {
  app.repeat(HOUR, () => deleteOldEvents({ db, settings }, clock.real()));
  if (!settings.eventsWebhook) return;

  const { createContext, log } = app;
  const sender = createSender({ db, clock, settings, createContext, log });
  app.decorate("eventSender", sender);
  app.repeat(LOOK_EVERY, sender.sendDue);
  app.repeat(MINUTE, () => rewindEvents(db, clock.real()));
  app.addHook("onClose", sender.stop);

  for (const [state, describe] of Object.entries(PROBLEMS)) {
    app.watchFor(async () => {
      const failure = await findFailure(db, state);
      return failure ? describe(failure.lastError) : null;
    });
  }
});
