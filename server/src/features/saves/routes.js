import fp from "fastify-plugin";
import { saveCheckSchema } from "#rules/changes";
import { may } from "#rules/permissions";
import { actingOn } from "../../access/caller.js";
import { inTransaction } from "../../db/transaction.js";
import { settleKey } from "../../idempotency.js";
import { invalid } from "../../refusals.js";
import { saveOutcome } from "./replies.js";

/** Registered before the other features, so that it hears of their routes. */
export default fp(async (app) => {
  const saves = [];
  app.addHook("onRoute", ({ method, url, config, handler }) => {
    if (!handler.takesKey) return;
    saves.push({ method, config, paths: new RegExp(`^${url.replace(/:\w+/g, "[^/]+")}$`) });
  });

  const checkSave = async (ctx, { method, path: url, key }) => {
    const [path] = url.split("?");
    const route = saves.find((save) => save.method === method && save.paths.test(path));
    if (!route) throw invalid({ path: "No route there takes an Idempotency-Key." });
    const caller = actingOn(ctx.caller, route.config.allow);
    const { done, reply } = await settleKey(
      { ...ctx, caller },
      { secret: app.secret, method, path, key },
    );
    if (!done) return { outcome: "not_done" };
    const isStillAllowed = may(ctx.caller, route.config.allow);
    return { outcome: "done", reply: isStillAllowed ? reply : null };
  };

  app.post(
    "/saves/check",
    {
      config: { allow: "holdToken" },
      schema: {
        summary: "What became of a save. One that has not arrived is refused from now on",
        body: saveCheckSchema,
        reply: saveOutcome,
      },
    },
    ({ ctx, body }) => inTransaction(ctx, (inside) => checkSave(inside, body)),
  );
});
