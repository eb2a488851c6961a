// The three ways a route runs its service. Each service is given `(ctx, request)`, where
// ctx is `{db, now, caller, settings, files}`.
import { inTransaction } from "./db/transaction.js";
import { onceForKey } from "./idempotency.js";

export const reads = (service) => (request) => service(request.ctx, request);

const writes = (successStatus) => (service) => {
  const handler = async (request, reply) => {
    const result = await inTransaction(request.ctx, (ctx) =>
      onceForKey(ctx, request, () => service(ctx, request)),
    );
    reply.code(successStatus);
    return result;
  };
  return Object.assign(handler, { successStatus });
};

/** Runs in one transaction, and only once for an Idempotency-Key. */
export const acts = writes(200);

/** As `acts`, answering 201. */
export const creates = writes(201);
