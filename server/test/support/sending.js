// Uploads over real connections, which a test can hold open or cut.
import assert from "node:assert/strict";
import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { request } from "node:http";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { worldFor } from "./world.js";

export const incomingOf = (world) => join(world.files.directory, ".incoming");

export const untilIncoming = async (world, count) => {
  while ((await readdir(incomingOf(world))).length !== count) await pause(10);
};

/** Waits until the server has taken this many bytes from a connection. */
export const untilRead = async (socket, bytes) => {
  while (socket.bytesRead < bytes) await pause(1);
};

/** Sends the first `bytes` of an upload, and holds back the rest. */
export const startSending = (origin, token, { payload, headers }, bytes) => {
  const outgoing = request(`${origin}/uploads`, {
    method: "POST",
    headers: { "content-length": payload.length, ...headers, authorization: `Bearer ${token}` },
  });
  const response = once(outgoing, "response").then(([incoming]) => incoming);
  outgoing.write(payload.subarray(0, bytes));
  return {
    outgoing,
    response,
    finish: () => once(outgoing.end(payload.subarray(bytes)), "finish"),
    cut: () => Promise.all([assert.rejects(response), outgoing.destroy()]),
    close: () => outgoing.destroy(),
  };
};

export const listening = async (t, options) => {
  const world = await worldFor(t, options);
  return { world, origin: await world.app.listen({ host: "127.0.0.1", port: 0 }) };
};
