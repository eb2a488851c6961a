import { createHmac } from "node:crypto";
import { LONGEST_SAVE_KEY, SAVE_REMEMBERED_FOR } from "#rules/changes";
import { shiftInstant } from "#rules/time";
import { isOutOfReach } from "./access/reach.js";
import { compileOnce } from "./db/compile-once.js";
import { conflict, invalid } from "./refusals.js";

// In place of a body's hash, for a key that was asked about before its save arrived.
const ABANDONED = "abandoned";

// Keyed, since a body may hold a bank account number.
const hashOf = (secret, value) =>
  createHmac("sha256", secret).update(JSON.stringify(value)).digest("base64url");

const keyHashOf = ({ caller }, { secret, method, path, key }) =>
  hashOf(secret, [caller.id, method, path, key]);

const insertClaim = compileOnce(({ db, now }, { keyHash, claim }) =>
  db
    .insertInto("rememberedReplies")
    .values({ keyHash, ...claim })
    .onConflict((existing) =>
      existing.column("keyHash").doUpdateSet(claim).where("rememberedReplies.expiresAt", "<=", now),
    )
    .returning("keyHash"),
);

const rememberReply = compileOnce(({ db }, { keyHash, reply }) =>
  db.updateTable("rememberedReplies").set({ reply }).where("keyHash", "=", keyHash),
);

/** Takes a free key and gives null, or gives what holds it, once that one's transaction ends. */
const claimKey = async ({ db, now }, keyHash, bodyHash) => {
  const claim = { bodyHash, reply: null, expiresAt: shiftInstant(now, SAVE_REMEMBERED_FOR) };
  const [claimed] = await insertClaim({ db, now }, { keyHash, claim });
  if (claimed) return null;
  return db
    .selectFrom("rememberedReplies")
    .select(["bodyHash", "reply"])
    .where("keyHash", "=", keyHash)
    .executeTakeFirstOrThrow();
};

const projectsNamedIn = (json) =>
  Array.from(json.matchAll(/"projectId":"([\w-]+)"/g), ([, id]) => id);

/** Null if its record has since left the caller's reach, or it is of a desk that they have left. */
const replyOf = async (ctx, first) => {
  const { confinedTo } = ctx.caller;
  if (confinedTo && projectsNamedIn(first.reply).some((id) => !confinedTo.includes(id)))
    return null;
  const reply = JSON.parse(first.reply);
  return reply.id && (await isOutOfReach(ctx, reply.id)) ? null : reply;
};

/**
 * Runs `act`, or gives its first success again when the request repeats an Idempotency-Key.
 * The key is claimed in the act's own transaction: a refusal frees it, and a simultaneous
 * repeat waits for the first to end.
 */
export const onceForKey = async (ctx, request, act) => {
  const key = request.headers["idempotency-key"];
  if (!key) return act();
  if (key.length > LONGEST_SAVE_KEY) {
    const idempotencyKey = `An Idempotency-Key has at most ${LONGEST_SAVE_KEY} characters.`;
    throw invalid({ idempotencyKey });
  }

  const { method, url, body, server } = request;
  const keyHash = keyHashOf(ctx, { secret: server.secret, method, path: url.split("?")[0], key });
  const bodyHash = hashOf(server.secret, body);
  const first = await claimKey(ctx, keyHash, bodyHash);
  if (!first) {
    const result = await act();
    await rememberReply(ctx, { keyHash, reply: JSON.stringify(result) });
    return result;
  }

  if (first.bodyHash === ABANDONED) {
    throw conflict("abandoned", "This arrived too late, and was not saved. Send it afresh.");
  }
  if (first.bodyHash !== bodyHash) {
    throw invalid(
      { idempotencyKey: "This Idempotency-Key was already used for a different request." },
      { code: "key_reused" },
    );
  }
  const reply = await replyOf(ctx, first);
  if (!reply) throw conflict("already_done", "This was saved, and is now with someone else.");
  return reply;
};

/** `{done, reply}` for a key. An unused key is closed, so that "not done" stays true. */
export const settleKey = async (ctx, save) => {
  const first = await claimKey(ctx, keyHashOf(ctx, save), ABANDONED);
  const done = first !== null && first.bodyHash !== ABANDONED;
  return { done, reply: done ? await replyOf(ctx, first) : null };
};
