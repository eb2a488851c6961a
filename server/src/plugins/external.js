import compress from "@fastify/compress";
import jwt from "@fastify/jwt";
import rateLimit from "@fastify/rate-limit";
import fp from "fastify-plugin";
import helmet from "helmet";

/** The plugins that others wrote, with our settings for them. */
export default fp(async (app, { secret, settings }) => {
  const crashReceivers = settings.sentryDsn ? [new URL(settings.sentryDsn).origin] : [];
  // Fastify's own plugin for helmet builds these again for every request.
  const addSafetyHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", "data:", "blob:"],
        connectSrc: ["'self'", "data:", "blob:", ...crashReceivers],
        // HTTPS is the job of the proxy in front; on loopback there is none to upgrade to.
        upgradeInsecureRequests: null,
      },
    },
  });
  app.addHook("onRequest", (request, reply, done) =>
    addSafetyHeaders(request.raw, reply.raw, done),
  );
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
