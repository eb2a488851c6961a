// Who may ask for a number's code, and who may guess at it.
//
// A source is `{id, isKnown}`: a device that has signed in with the number before, or else a
// network address. Each source has a small allowance. The known ones together have a larger one,
// and so have the others, so no single source can use up what another needs.
//
// A number has one code at a time, and whoever asks while it lasts is sent the same one. So
// asking ends nobody's code, a late message is still right, and a guess has one chance in a million.
import { CODE_LIFETIME, CODE_RESEND_GAP } from "./sign-in.js";
import { DAY, HOUR, millisecondsBetween, shiftInstant } from "./time.js";

const CODE_WRONG_TRIES = 5;
const CODES = { window: HOUR, forSource: 5, forKind: 25 };
const WRONG_GUESSES = { window: DAY, forSource: 10, forKind: 50 };
// Indian carriers put many phones behind one address.
const CODES_PER_ADDRESS = { window: HOUR, limit: 300 };

/**
 * What is kept about a number. `sent` and `wrong` are sources with the time, `at`. A `code` has its
 * `seed`, the sources that asked for it, and the ids of those that missed it, once for each miss.
 */
export const NEW_NUMBER = { code: null, sent: [], wrong: [], signedInAt: null };
export const NEW_ADDRESS = { sent: [] };

// Either side of now: a request that began later, or on a faster clock, may have been saved first.
const isWithin = (window, at, now) => Math.abs(millisecondsBetween(at, now)) < window;

const recent = (events, { window }, now) => events.filter(({ at }) => isWithin(window, at, now));

/** Milliseconds until fewer than `limit` of these events lie within `window`. */
const waitForRoom = (events, { limit, window }, now) => {
  const instants = recent(events, { window }, now).map(({ at }) => at);
  return instants.length < limit
    ? 0
    : window - millisecondsBetween(instants.sort().at(-limit), now);
};

const from = (source) => (event) => event.id === source.id;
const notFrom = (source) => (event) => event.id !== source.id;
const ofSameKind = (source) => (event) => event.isKnown === source.isKnown;

const waitForAllowance = (events, source, { window, forSource, forKind }, now) =>
  Math.max(
    waitForRoom(events.filter(from(source)), { limit: forSource, window }, now),
    waitForRoom(events.filter(ofSameKind(source)), { limit: forKind, window }, now),
  );

export const waitToGuess = (number, source, now) =>
  waitForAllowance(number.wrong, source, WRONG_GUESSES, now);

export const waitToAsk = (number, source, now) =>
  Math.max(
    waitForRoom(number.sent.filter(from(source)), { limit: 1, window: CODE_RESEND_GAP }, now),
    waitForAllowance(number.sent, source, CODES, now),
  );

export const waitForAddress = (address, now) => waitForRoom(address.sent, CODES_PER_ADDRESS, now);

const liveCode = ({ code }, now) => (code?.askers.some(({ until }) => until > now) ? code : null);

const missesBy = (code, source) => code.missedBy.filter((id) => id === source.id).length;

/** The seed of the code that this source may try now, or null. */
export const seedOpenTo = (number, source, now) => {
  const code = liveCode(number, now);
  return code && missesBy(code, source) < CODE_WRONG_TRIES ? code.seed : null;
};

/** A number or an address, with one more code counted against it. */
export const withSending = (record, sending) => ({
  ...record,
  sent: [...recent(record.sent, CODES, sending.at), sending],
});

export const withoutSending = (record, sending) => {
  const index = record.sent.findIndex(({ id, at }) => id === sending.id && at === sending.at);
  return { ...record, sent: record.sent.filter((_, other) => other !== index) };
};

/** The number's code, or a new one from `newSeed`, good for this source's full time and tries. */
export const withCodeFor = (number, source, newSeed, now) => {
  const { seed, askers, missedBy } = liveCode(number, now) ?? {
    seed: newSeed,
    askers: [],
    missedBy: [],
  };
  const others = askers.filter(notFrom(source)).filter(({ until }) => until > now);
  const code = {
    seed,
    askers: [...others, { id: source.id, until: shiftInstant(now, CODE_LIFETIME) }],
    missedBy: missedBy.filter((id) => id !== source.id),
  };
  return { ...number, code };
};

/** Wrong tries end a code for their own source. It lives on if anyone else has asked for it. */
export const withWrongGuess = (number, source, now) => {
  const code = { ...number.code, missedBy: [...number.code.missedBy, source.id] };
  if (missesBy(code, source) >= CODE_WRONG_TRIES) code.askers = code.askers.filter(notFrom(source));
  const wrong = [...recent(number.wrong, WRONG_GUESSES, now), { ...source, at: now }];
  return { ...number, code, wrong };
};

/** Wrong guesses are not forgiven, or the owner's signing in would buy a stranger more of them. */
export const withSignIn = (number, now) => ({
  ...NEW_NUMBER,
  wrong: number.wrong,
  signedInAt: now,
});

/**
 * The sending that a sign-in takes off its address's count, so that a hall of people on one
 * network all get in. It is once an hour for a number, or one phone could send itself any amount.
 */
export const uncountedSending = ({ sent, signedInAt }, now) =>
  signedInAt && isWithin(HOUR, signedInAt, now) ? undefined : sent.at(-1);

/** When nothing in a record that was last changed `now` matters any more. */
export const forgetAt = ({ wrong = [] }, now) =>
  shiftInstant(now, wrong.length > 0 ? WRONG_GUESSES.window : CODES.window);
