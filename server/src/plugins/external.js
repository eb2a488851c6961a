import assert from "node:assert";
import { OutgoingMessage } from "node:http";
import compress from "@fastify/compress";
import jwt from "@fastify/jwt";
import rateLimit from "@fastify/rate-limit";
import fp from "fastify-plugin";
import helmet from "helmet";

// Helmet's are the same for every reply, so it is run once.
const headersOf = (middleware) => {
  const message = new OutgoingMessage();
  middleware({}, message, assert.ifError);
  return message.getHeaders();
};

/** The plugins that others wrote, with our settings for them. */
export default fp(async (app, { secret, settings }) => {
  const crashReceivers = settings.sentryDsn ? [new URL(settings.sentryDsn).origin] : [];
  const safetyHeaders = headersOf(
    helmet({
      contentSecurityPolicy: {
        directives: {
          imgSrc: ["'self'", "data:", "blob:"],
          connectSrc: ["'self'", "data:", "blob:", ...crashReceivers],
          // HTTPS is the job of the proxy in front; on loopback there is none to upgrade to.
          upgradeInsecureRequests: null,
        },
      },
    }),
  );
  app.addHook("onRequest", (_request, reply, done) => {
    reply.headers(safetyHeaders);
    done();
  });
  await app.register(compress, { encodings: ["gzip"], globalDecompression: false });
  // The session's row decides when a token ends.
  await app.register(jwt, { secret, verify: { cache: 5000, ignoreExpiration: true } });
  await app.register(rateLimit, {
    global: false,
    max: settings.requestsPerMinute,
    timeWindow: "1 minute",
    // With the hour in it, since a count begun while the clock was ahead would never be reset.
    keyGenerator: ({ ctx }) => `${ctx.caller.id} ${ctx.now.slice(0, 13)}`,
  });
});
