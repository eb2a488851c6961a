// The three ways a route runs its service. Each service is given `(ctx, request)`, where
// ctx is `{db, now, caller, settings, files}`.
import { inTransaction } from "./db/transaction.js";
import { onceForKey } from "./idempotency.js";
import { refuseStale } from "./stale.js";

export const reads = (service) => (request) => service(request.ctx, request);

const ifStillAsSeen = (service, seen) => async (ctx, request) => {
  const { was, ...body } = request.body;
  if (was) refuseStale(was, await seen(ctx, request), request.method === "PATCH" ? body : {});
  return service(ctx, Object.create(request, { body: { value: body } }));
};

const writes = (successStatus) => (service, seen) => {
  const act = seen ? ifStillAsSeen(service, seen) : service;
  const handler = async (request, reply) => {
    const result = await inTransaction(request.ctx, (ctx) =>
      onceForKey(ctx, request, () => act(ctx, request)),
    );
    reply.code(successStatus);
    return result;
  };
  return Object.assign(handler, { successStatus, takesKey: true, takesWas: Boolean(seen) });
};

/**
 * Runs in one transaction, and only once for an Idempotency-Key. Given `seen(ctx, request)`, which
 * locks and reads the record, the route also takes `was`. Every PATCH must.
 */
export const acts = writes(200);

/** As `acts`, answering 201. */
export const creates = writes(201);
