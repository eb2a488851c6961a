import Fastify from "fastify";
import { isOwnProxy } from "./addresses.js";
import { featureRoutes } from "./features/index.js";
import access from "./plugins/access.js";
import errors, { sendError } from "./plugins/errors.js";
import input from "./plugins/input.js";
import openapi from "./plugins/openapi.js";
import external from "./plugins/external.js";
import problems from "./plugins/problems.js";
import timedWork from "./plugins/timed-work.js";
import webApp from "./plugins/web-app.js";
import webhook from "./plugins/webhook.js";

const BODY_LIMIT = 64 * 1024;
const IDLE_CONNECTION_LIMIT = 120_000;
// The largest PDF takes this long at 50 kbit/s.
const REQUEST_TIME_LIMIT = 30 * 60_000;

// Addresses hold searched phone numbers, and a database error's details hold the row.
const serializers = {
  req: ({ method, routeOptions }) => ({ method, route: routeOptions?.url }),
  err: (error) => ({ type: error?.name, code: error?.code, stack: error?.stack }),
};

/**
 * Builds the server from its parts, without listening.
 *
 * - `sendCode({phone, code})` delivers a sign-in code; what it returns is added to the reply.
 * - `publicConfig` is added to GET /config.
 */
export const buildApp = (parts) => {
  const { db, clock, files, settings, secret, logStream = process.stderr } = parts;
  const app = Fastify({
    logger: { level: settings.logLevel, stream: logStream, serializers },
    bodyLimit: BODY_LIMIT,
    connectionTimeout: IDLE_CONNECTION_LIMIT,
    requestTimeout: REQUEST_TIME_LIMIT,
    trustProxy: settings.trustedProxies ?? ((_address, hop) => isOwnProxy(app, hop)),
    frameworkErrors: sendError,
    // Requests that arrive on an open connection during shutdown are still answered properly.
    return503OnClosing: false,
  });

  // Added first, so that it runs after the hooks that still use the database.
  app.addHook("onClose", () => db.destroy());
  app.decorate("secret", secret);
  app.decorate("createContext", (now = clock.now()) => ({
    db,
    now,
    caller: null,
    settings,
    files,
  }));

  for (const plugin of [
    problems,
    errors,
    external,
    timedWork,
    webhook,
    access,
    input,
    openapi,
    webApp,
  ]) {
    app.register(plugin, parts);
  }
  for (const routes of featureRoutes) app.register(routes, parts);
  return app;
};
