import fp from "fastify-plugin";
import { PERMISSIONS, may } from "#rules/permissions";
import { SECOND, millisecondsBetween } from "#rules/time";
import { PUBLIC, refusalFor } from "../access/audiences.js";
import { actingOn, toCaller } from "../access/caller.js";
import { createSessionReader } from "../features/sign-in/queries.js";
import { Refusal, tooOften, unauthorised } from "../refusals.js";

const signInAgain = () => unauthorised("unauthorised", "Sign in to continue.");

const projectsNamedIn = ({ routeOptions, params, query, body }) =>
  [
    routeOptions.url.startsWith("/projects/:id") && params.id,
    query.projectId,
    body?.projectId,
  ].filter(Boolean);

/** Gives each request its context, and lets through only the callers that its route allows. */
export default fp(async (app, { db, clock }) => {
  const readSession = createSessionReader(db);
  const countRequest = app.createRateLimit();

  const sessionIdOf = (request) => {
    try {
      return app.jwt.verify(app.jwt.lookupToken(request)).sid;
    } catch {
      throw signInAgain();
    }
  };

  const identify = async (request) => {
    const sessionId = sessionIdOf(request);
    const session = await readSession(sessionId);
    if (!session || session.expiresAt <= clock.real()) throw signInAgain();
    request.sessionId = sessionId;
    return toCaller(session, request.ctx.now);
  };

  app.decorateRequest("ctx", null);
  app.decorateRequest("sessionId", null);

  app.addHook("onRoute", ({ method, url, config }) => {
    if (config?.allow === PUBLIC || Object.hasOwn(PERMISSIONS, config?.allow)) return;
    throw new Error(`${method} ${url} does not say who may call it.`);
  });

  const admit = async (request, reply) => {
    request.ctx = app.createContext();
    reply.header("x-server-time", request.ctx.now).header("cache-control", "no-store");
    const { allow } = request.routeOptions.config;
    if (request.is404 || allow === PUBLIC) return;

    const caller = await identify(request);
    request.ctx.caller = caller;
    const rate = await countRequest(request);
    if (rate.isExceeded) throw tooOften("Too many requests. Wait a minute.", rate.ttl);
    if (!may(caller, allow)) throw refusalFor(caller);
    request.ctx.caller = actingOn(caller, allow);
  };
  app.addHook("onRequest", admit);

  // An act happens when its body has arrived, so holding that back gets nobody past a cut-off.
  app.addHook("preValidation", (request, reply, done) => {
    const isLate = request.body && millisecondsBetween(request.ctx.now, clock.now()) > SECOND;
    if (isLate) admit(request, reply).then(() => done(), done);
    else done();
  });

  app.addHook("preHandler", (request, _reply, done) => {
    const confinedTo = request.ctx.caller?.confinedTo;
    const isElsewhere =
      confinedTo && projectsNamedIn(request).some((id) => !confinedTo.includes(id));
    done(
      isElsewhere
        ? new Refusal(404, "not_found", "You are not at this project's desk.")
        : undefined,
    );
  });
});
