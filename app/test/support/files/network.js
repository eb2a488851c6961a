import { once } from "node:events";
import { request } from "node:http";
import { buffer } from "node:stream/consumers";

/** Every request that the phone makes for a file. A test can hold or fail the next one. */
export const exchange = jest.fn(async (url, { method = "GET", headers, body, signal }) => {
  const outgoing = request(url, { method, headers, agent: false });
  signal?.addEventListener("abort", () => outgoing.destroy());
  const [reply] = await once(outgoing.end(body), "response");
  return { status: reply.statusCode, headers: reply.headers, body: await buffer(reply) };
});
