// For the app's tests. Each connection is given the address of a new server on the sample data,
// which lasts as long as the connection does. This process ends with the one that forked it.
import "./declared-replies.js";
import { once } from "node:events";
import { createServer } from "node:net";
import { buildDemo } from "../../src/demo/build.js";
import { readSettings } from "../../src/settings.js";

const LOOPBACK = { host: "127.0.0.1", port: 0 };

const lender = createServer(async (borrower) => {
  const returned = once(borrower.resume(), "close");
  const app = await buildDemo({ settings: readSettings({}) });
  borrower.write(await app.listen(LOOPBACK));
  await returned;
  await app.close();
});

await once(lender.listen(LOOPBACK), "listening");
process.send(lender.address().port);
process.on("disconnect", () => lender.close());
