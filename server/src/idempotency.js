import { createHmac } from "node:crypto";
import { DAY, shiftInstant } from "#rules/time";
import { invalid } from "./refusals.js";

const REMEMBERED_FOR = DAY;
const LONGEST_KEY = 255;

/**
 * Runs `act`, or gives its first success again when the request repeats an Idempotency-Key.
 * The key is claimed in the act's own transaction: a refusal frees it, and a simultaneous
 * repeat waits for the first to end.
 */
export const onceForKey = async ({ db, now, caller }, request, act) => {
  const key = request.headers["idempotency-key"];
  if (!key) return act();
  if (key.length > LONGEST_KEY) {
    throw invalid({ idempotencyKey: `An Idempotency-Key has at most ${LONGEST_KEY} characters.` });
  }

  // Keyed, since a body may hold a bank account number.
  const hash = (value) =>
    createHmac("sha256", request.server.secret).update(JSON.stringify(value)).digest("base64url");
  const keyHash = hash([caller.id, request.method, request.url.split("?")[0], key]);
  const claim = {
    bodyHash: hash(request.body),
    reply: null,
    expiresAt: shiftInstant(now, REMEMBERED_FOR),
  };

  const claimed = await db
    .insertInto("rememberedReplies")
    .values({ keyHash, ...claim })
    .onConflict((existing) =>
      existing.column("keyHash").doUpdateSet(claim).where("rememberedReplies.expiresAt", "<=", now),
    )
    .returning("keyHash")
    .executeTakeFirst();

  if (claimed) {
    const result = await act();
    await db
      .updateTable("rememberedReplies")
      .set({ reply: JSON.stringify(result) })
      .where("keyHash", "=", keyHash)
      .execute();
    return result;
  }

  const first = await db
    .selectFrom("rememberedReplies")
    .select(["bodyHash", "reply"])
    .where("keyHash", "=", keyHash)
    .executeTakeFirstOrThrow();
  if (first.bodyHash !== claim.bodyHash) {
    throw invalid(
      { idempotencyKey: "This Idempotency-Key was already used for a different request." },
      { code: "key_reused" },
    );
  }
  return JSON.parse(first.reply);
};
