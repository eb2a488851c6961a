import compress from "@fastify/compress";
import helmet from "@fastify/helmet";
import jwt from "@fastify/jwt";
import rateLimit from "@fastify/rate-limit";
import fp from "fastify-plugin";

/** The plugins that others wrote, with our settings for them. */
export default fp(async (app, { secret, settings }) => {
  const crashReceivers = settings.sentryDsn ? [new URL(settings.sentryDsn).origin] : [];
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", "data:", "blob:"],
        connectSrc: ["'self'", "data:", "blob:", ...crashReceivers],
        // HTTPS is the job of the proxy in front; on loopback there is none to upgrade to.
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(compress, { encodings: ["gzip"], globalDecompression: false });
  // The session's row decides when a token ends.
  await app.register(jwt, { secret, verify: { cache: 5000, ignoreExpiration: true } });
  await app.register(rateLimit, {
    global: false,
    max: settings.requestsPerMinute,
    timeWindow: "1 minute",
    keyGenerator: (request) => request.ctx.caller.id,
  });
});
