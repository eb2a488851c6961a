import { Webhook } from "standardwebhooks";
import { SECOND } from "#rules/time";
import { GATEWAY_TIME_LIMIT, postToGateway } from "../../gateway.js";

/**
 * Signs an event and posts it. Gives null if the receiver took it, or else what went wrong, in
 * words that hold no address. Aborting `request` gives up early.
 */
export const postEvent = async ({ url, secret }, id, event, request = new AbortController()) => {
  const [body, sentAt] = [JSON.stringify(event), new Date()];
  const headers = {
    "webhook-id": id,
    "webhook-timestamp": String(Math.floor(sentAt / SECOND)),
    "webhook-signature": new Webhook(secret).sign(id, sentAt, body),
  };
  const timeLimit = setTimeout(() => request.abort(), GATEWAY_TIME_LIMIT);
  try {
    const { ok, status } = await postToGateway(url, body, { headers, signal: request.signal });
    return ok ? null : `answered ${status}`;
  } catch (error) {
    if (request.signal.aborted) return "did not answer in time";
    return `could not be reached (${error.cause?.code ?? error.name})`;
  } finally {
    clearTimeout(timeLimit);
  }
};
