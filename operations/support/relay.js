import { once } from "node:events";
import { connect, createServer } from "node:net";

/**
 * Stands on loopback between a server and the test's PostgreSQL at `url`. `goSilentAfter(text)`
 * waits for a query that holds this text, forwards it, and from then on forwards nothing on the
 * connections that are open, and closes none. New ones work.
 */
export const startRelay = async (t, url) => {
  const sockets = new Set();
  let watch;
  const silence = () => sockets.forEach((socket) => socket.unpipe().resume());

  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect({ port: new URL(url).port, host: "127.0.0.1", allowHalfOpen: true });
    for (const socket of [near, far]) sockets.add(socket.on("error", () => socket.destroy()));
    near.pipe(far).pipe(near);
    near.on("data", (bytes) => watch?.(bytes));
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");
  t.after(() => {
    sockets.forEach((socket) => socket.destroy());
    relay.close();
  });

  const goSilentAfter = (text) =>
    new Promise((resolve) => {
      watch = (bytes) => {
        if (!bytes.includes(text)) return;
        watch = null;
        resolve(silence());
      };
    });
  return { url: Object.assign(new URL(url), { port: relay.address().port }).href, goSilentAfter };
};
