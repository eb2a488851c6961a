import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { Webhook } from "standardwebhooks";

export const WEBHOOK_SECRET = `whsec_${Buffer.from("a secret that only the tests use").toString("base64")}`;

/**
 * An operator's receiver. It answers what `answer(event)` gives: a status, `hang` or `die`. It lists
 * every event that it is sent in `tried`, and in `taken` those that it answered with success.
 */
export const startReceiver = async () => {
  const receiver = { tried: [], taken: [], answer: () => 204 };
  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => null);
    // The sender was killed in the middle of it.
    if (body === null) return;
    const { headers } = request;
    const event = {
      id: headers["webhook-id"],
      ...new Webhook(WEBHOOK_SECRET).verify(body, headers),
    };
    receiver.tried.push(event);
    const answer = await receiver.answer(event, request);
    if (answer === "die") request.socket.destroy();
    if (typeof answer !== "number") return;
    if (answer < 300) receiver.taken.push(event);
    response.writeHead(answer).end();
  });
  const listen = (port) => once(server.listen(port, "127.0.0.1"), "listening");
  await listen(0);
  const { port } = server.address();

  return Object.assign(receiver, {
    environment: {
      EVENTS_WEBHOOK_URL: `http://127.0.0.1:${port}/events`,
      EVENTS_WEBHOOK_SECRET: WEBHOOK_SECRET,
      PUBLIC_URL: "https://partners.example.com",
    },
    reopen: () => listen(port),
    close: () => {
      server.close();
      server.closeAllConnections();
    },
  });
};
