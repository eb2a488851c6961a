import { createHmac, randomInt } from "node:crypto";
import {
  CODE_DIGITS,
  CODE_LIFETIME,
  CODE_RESEND_GAP,
  CODE_WRONG_TRIES,
  waitForAddress,
  waitForNumber,
} from "#rules/sign-in";
import { countOf } from "#rules/text";
import { HOUR, MINUTE, SECOND, shiftInstant } from "#rules/time";
import { inTransaction } from "../../db/transaction.js";
import { tooOften, unauthorised, unavailable } from "../../refusals.js";
import {
  deleteCode,
  holdSendings,
  lockCode,
  lockSendings,
  saveCode,
  saveSendings,
} from "./queries.js";

const describeWait = (wait) =>
  wait > MINUTE
    ? countOf(Math.ceil(wait / MINUTE), "minute")
    : countOf(Math.ceil(wait / SECOND), "second");

const lockLastHour = async ({ db, now }, subject) => {
  const sentAt = await lockSendings(db, subject, shiftInstant(now, HOUR));
  return sentAt.filter((instant) => instant > shiftInstant(now, -HOUR));
};

const countSending = async (ctx, subject, waitFor) => {
  const sentAt = await lockLastHour(ctx, subject);
  const wait = waitFor(sentAt, ctx.now);
  if (wait > 0) throw tooOften(`You can ask for a new code in ${describeWait(wait)}.`, wait);
  await saveSendings(ctx.db, subject, [...sentAt, ctx.now].sort());
};

const uncountSending = async (ctx, subject) => {
  const others = (await lockLastHour(ctx, subject)).filter((instant) => instant !== ctx.now);
  await saveSendings(ctx.db, subject, others);
};

export const createCodes = ({ secret, sendCode }) => {
  const hash = (phone, code) =>
    createHmac("sha256", secret).update(`${phone}:${code}`).digest("base64url");

  const send = async (outer, { phone, address }) => {
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
    await inTransaction(outer, async (ctx) => {
      await countSending(ctx, address, waitForAddress);
      await countSending(ctx, phone, waitForNumber);
      const expiresAt = shiftInstant(ctx.now, CODE_LIFETIME);
      await saveCode(ctx.db, { phone, codeHash: hash(phone, code), wrongTries: 0, expiresAt });
    });
    try {
      return { resendAfterSeconds: CODE_RESEND_GAP / SECOND, ...(await sendCode({ phone, code })) };
    } catch (error) {
      // A code that was never sent costs the number none of its allowance, and cannot be guessed.
      await inTransaction(outer, async (ctx) => {
        await uncountSending(ctx, phone);
        await deleteCode(ctx.db, phone);
      });
      throw unavailable("code_not_sent", "The code could not be sent. Try again shortly.", error);
    }
  };

  // The refusal is returned and not thrown, so that a wrong try is committed.
  const spend = async (ctx, { phone, code }) => {
    await holdSendings(ctx.db, phone);
    const stored = await lockCode(ctx.db, phone);
    if (!stored || stored.expiresAt <= ctx.now || stored.wrongTries >= CODE_WRONG_TRIES) {
      return unauthorised("code_expired", "That code no longer works. Ask for a new one.");
    }
    if (stored.codeHash !== hash(phone, code)) {
      await saveCode(ctx.db, { ...stored, wrongTries: stored.wrongTries + 1 });
      return unauthorised("wrong_code", "That code is not right. Check it and try again.");
    }
    await deleteCode(ctx.db, phone);
    await saveSendings(ctx.db, phone, []);
    return null;
  };

  const redeem = async (outer, attempt) => {
    const refusal = await inTransaction(outer, (ctx) => spend(ctx, attempt));
    if (refusal) throw refusal;
  };

  return { send, redeem };
};
