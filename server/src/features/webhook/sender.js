import { SECOND, shiftInstant } from "#rules/time";
import { GATEWAY_TIME_LIMIT } from "../../gateway.js";
import { claimDue, markEnded, markFailure } from "../events/outbox.js";
import { allowanceOf } from "./allowance.js";
import { withMessages } from "./messages.js";
import { postEvent } from "./post.js";

const MAX_AT_ONCE = 8;
const CLAIM_LASTS = GATEWAY_TIME_LIMIT + 5 * SECOND;
const GRACE_AT_SHUTDOWN = 2 * SECOND;

/** Posts the outbox's events, a few at a time. Any number of servers can each run one. */
export const createSender = ({ db, clock, settings, createContext, log }) => {
  const requests = new Set();
  const tasks = new Set();
  let claiming = Promise.resolve();
  let isStopped = false;

  const send = async (row, request) => {
    const { id, type, timestamp, data } = row;
    const event = await withMessages(createContext(), { type, timestamp, data: JSON.parse(data) });
    if (!event) return markEnded(db, row, { state: "dropped" }, clock.real());
    const problem = await postEvent(settings.eventsWebhook, id, event, request);
    if (!problem) {
      const toBuyer = event.messages.find(({ audience }) => audience === "buyer");
      const allowance = toBuyer && allowanceOf(event, toBuyer.to);
      return markEnded(db, row, { state: "delivered", allowance }, clock.real());
    }
    if (row.tries === 0) log.warn({ eventId: id, type }, `the events' receiver ${problem}`);
    return markFailure(db, row, problem, clock.real());
  };

  const start = (row) => {
    const request = new AbortController();
    requests.add(request);
    const task = send(row, request)
      .catch((err) => {
        log.error({ err, eventId: row.id, type: row.type }, "an event could not be sent");
        return markFailure(db, row, "was not tried, for a fault in the server", clock.real());
      })
      .finally(() => requests.delete(request))
      .then(sendDue)
      .catch((err) => log.error({ err }, "the outbox could not be used"))
      .finally(() => tasks.delete(task));
    tasks.add(task);
  };

  const claim = async () => {
    const [now, most] = [clock.real(), MAX_AT_ONCE - requests.size];
    if (isStopped || most === 0) return;
    (await claimDue(db, { now, most, until: shiftInstant(now, CLAIM_LASTS) })).forEach(start);
  };

  const sendDue = () => {
    claiming = claiming.then(claim, claim);
    return claiming;
  };

  const whenIdle = async () => {
    await Promise.allSettled([claiming]);
    while (tasks.size > 0) await Promise.all(tasks);
  };

  return {
    /** Starts on what is due, and does not wait for the receiver. */
    sendDue,
    whenIdle,
    stop: async () => {
      isStopped = true;
      const giveUp = () => requests.forEach((request) => request.abort());
      const grace = setTimeout(giveUp, GRACE_AT_SHUTDOWN);
      await whenIdle();
      clearTimeout(grace);
    },
  };
};
