import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import { setTimeout as pause } from "node:timers/promises";

/**
 * A relay to the server that carries requests at `bitsPerSecond`. `cutAfter(bytes)` makes it go
 * dead once it has carried so many more, until `restore()`.
 */
export const startWeakSignal = async (t, origin, bitsPerSecond) => {
  const sockets = new Set();
  const cutAll = () => sockets.forEach((socket) => socket.destroy());
  let allowance = Infinity;

  async function* slowly(chunks) {
    for await (const chunk of chunks) {
      allowance -= chunk.length;
      if (allowance < 0) return cutAll();
      await pause((chunk.length * 8 * 1000) / bitsPerSecond);
      yield chunk;
    }
  }

  const relay = createServer((phone) => {
    const server = connect(new URL(origin).port, "127.0.0.1");
    sockets.add(phone).add(server);
    // Ending in an error is what a cut connection is.
    const close = () => [phone, server].forEach((socket) => socket.destroy());
    pipeline(phone, slowly, server, close);
    server.on("error", close).pipe(phone);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  t.after(() => [relay.close(), cutAll()]);

  return {
    origin: `http://127.0.0.1:${relay.address().port}`,
    cutAfter: (bytes) => (allowance = bytes),
    restore: () => (allowance = Infinity),
  };
};
