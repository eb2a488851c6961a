import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { startSentry } from "../src/services/sentry";
import { send } from "./support/server";

// The phone's fetch is native.
const fetchOverNodeHttp = async (url, options) => ({
  ...(await send(url, options)),
  headers: new Map(),
});

test("on a phone, an unhandled error reaches Sentry without what was typed or logged", async () => {
  const receiver = createServer();
  await once(receiver.listen(0, "127.0.0.1"), "listening");
  let handleUncaught = () => {};
  Object.assign(globalThis, {
    __DEV__: false,
    fetch: fetchOverNodeHttp,
    ErrorUtils: {
      getGlobalHandler: () => handleUncaught,
      setGlobalHandler: (handler) => (handleUncaught = handler),
    },
  });

  const sentry = startSentry(`http://key@127.0.0.1:${receiver.address().port}/1`);
  sentry.addBreadcrumb({ category: "console", message: "account 000111222333" });
  sentry.addBreadcrumb({ category: "request", data: { url: "/visits", status_code: 500 } });
  handleUncaught(new Error("No lead has +91 98765 43210"), false);

  const [incoming, response] = await once(receiver, "request");
  const envelope = await text(incoming);
  response.end("{}");
  receiver.close();

  const event = JSON.parse(envelope.split("\n")[2]);
  expect(event.exception.values[0].value).toBe("No lead has [removed]");
  expect(event.breadcrumbs.map(({ data }) => data)).toEqual([{ url: "/visits", status_code: 500 }]);
  expect(envelope).not.toMatch(/98765 43210|000111222333/);
});
