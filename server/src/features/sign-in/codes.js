import { createHmac, randomUUID, timingSafeEqual } from "node:crypto";
import { CODE_DIGITS, CODE_RESEND_GAP } from "#rules/sign-in";
import * as limits from "#rules/sign-in-limits";
import { countOf } from "#rules/text";
import { HOUR, MINUTE, SECOND } from "#rules/time";
import { inTransaction } from "../../db/transaction.js";
import { tooOften, unauthorised, unavailable } from "../../refusals.js";
import { lockOrAddRecord, lockRecord, saveRecord } from "./records.js";

const describeWait = (wait) => {
  if (wait > HOUR) return countOf(Math.ceil(wait / HOUR), "hour");
  if (wait > MINUTE) return countOf(Math.ceil(wait / MINUTE), "minute");
  return countOf(Math.ceil(wait / SECOND), "second");
};

const refuseEarlyRequest = (wait) => {
  if (wait > 0) throw tooOften(`You can ask for a new code in ${describeWait(wait)}.`, wait);
};

const refuseGuesser = (number, source, now) => {
  const wait = limits.waitToGuess(number, source, now);
  if (wait === 0) return;
  const otherwise = source.isKnown ? "" : ", or use a phone that has signed in with it before";
  throw tooOften(
    `Too many wrong codes were tried for this number. Try again in ${describeWait(wait)}${otherwise}.`,
    wait,
  );
};

const sourceOf = ({ address, deviceId }) => ({ id: deviceId ?? address, isKnown: !!deviceId });

// Known devices are counted apart from the strangers who share their address.
const addressSubject = ({ address, deviceId }) =>
  `${deviceId ? "devices at" : "address"} ${address}`;

const uncount = async (ctx, subject, sending) => {
  const record = await lockRecord(ctx, subject);
  if (record) await saveRecord(ctx, subject, limits.withoutSending(record, sending));
};

/** An `attempt` is `{phone, address, deviceId?}`, with the `code` when it is redeemed. */
export const createCodes = ({ secret, sendCode, log }) => {
  // The database holds only the seed, which is no use without the secret.
  const codeFrom = (seed) => {
    const value = createHmac("sha256", secret).update(`code:${seed}`).digest().readUIntBE(0, 6);
    return String(value % 10 ** CODE_DIGITS).padStart(CODE_DIGITS, "0");
  };

  const countSending = async (ctx, attempt) => {
    const [source, subject, { now }] = [sourceOf(attempt), addressSubject(attempt), ctx];
    const number = await lockOrAddRecord(ctx, attempt.phone, limits.NEW_NUMBER);
    refuseGuesser(number, source, now);
    refuseEarlyRequest(limits.waitToAsk(number, source, now));
    const address = await lockOrAddRecord(ctx, subject, limits.NEW_ADDRESS);
    refuseEarlyRequest(limits.waitForAddress(address, now));

    const sending = { ...source, subject, at: now };
    const withCode = limits.withCodeFor(number, source, randomUUID(), now);
    await saveRecord(ctx, attempt.phone, limits.withSending(withCode, sending));
    await saveRecord(ctx, subject, limits.withSending(address, { id: source.id, at: now }));
    return { sending, code: codeFrom(withCode.code.seed) };
  };

  const send = async (outer, attempt) => {
    const { phone } = attempt;
    const { sending, code } = await inTransaction(outer, (ctx) => countSending(ctx, attempt));
    try {
      return { resendAfterSeconds: CODE_RESEND_GAP / SECOND, ...(await sendCode({ phone, code })) };
    } catch (error) {
      // The code itself stays: a gateway that fails to answer may still deliver it.
      await inTransaction(outer, async (ctx) => {
        for (const subject of [phone, sending.subject]) await uncount(ctx, subject, sending);
      });
      throw unavailable("code_not_sent", "The code could not be sent. Try again shortly.", error);
    }
  };

  /** Gives the number's record after a wrong guess, which must be committed, and else null. */
  const spend = async (ctx, attempt) => {
    const [source, { phone, code }, { now }] = [sourceOf(attempt), attempt, ctx];
    const number = (await lockRecord(ctx, phone)) ?? limits.NEW_NUMBER;
    refuseGuesser(number, source, now);
    const seed = limits.seedOpenTo(number, source, now);
    if (!seed) throw unauthorised("code_expired", "That code no longer works. Ask for a new one.");

    if (!timingSafeEqual(Buffer.from(codeFrom(seed)), Buffer.from(code))) {
      const missed = limits.withWrongGuess(number, source, now);
      await saveRecord(ctx, phone, missed);
      return missed;
    }
    await saveRecord(ctx, phone, limits.withSignIn(number, now));
    const forgiven = limits.uncountedSending(number, now);
    if (forgiven) await uncount(ctx, forgiven.subject, forgiven);
    return null;
  };

  const redeem = async (outer, attempt) => {
    const missed = await inTransaction(outer, (ctx) => spend(ctx, attempt));
    if (!missed) return;
    log.warn(
      {
        numberEndsIn: attempt.phone.slice(-4),
        address: attempt.address,
        knownDevice: !!attempt.deviceId,
        wrongInLastDay: missed.wrong.length,
      },
      "wrong sign-in code",
    );
    throw unauthorised("wrong_code", "That code is not right. Check it and try again.");
  };

  return { send, redeem };
};
