// Who brought a buyer to a project first.
//
// `entries` are that buyer's record there, which is only ever added to. Each has its `position`
// in the order of entering. An `arrival` has the time that the buyer came `at`, the `partnerId`
// that brought them (null if they came directly), and the project's `claimDays` as it was then.
// An `undo` names the position that it `undoes`.
import { DAY, formatDate, formatTime, indiaDate, shiftInstant } from "../time.js";

export const CLAIM_DAYS = { least: 1, usual: 90, most: 730 };

const endOfClaim = (first, claimDays) => shiftInstant(first.at, claimDays * DAY);
const inOrderOfComing = (a, b) => Date.parse(a.at) - Date.parse(b.at) || a.position - b.position;

/** The arrivals that were not undone, earliest first. Of two at one instant, the first entered. */
export const standingArrivals = (entries) => {
  const undone = new Set(entries.map((entry) => entry.undoes));
  return entries
    .filter((entry) => entry.kind === "arrival" && !undone.has(entry.position))
    .sort(inOrderOfComing);
};

/**
 * Each claim on the buyer in turn: `[{first, arrivals}]`, where `arrivals` are all that came
 * while it held. Each arrival is judged by the days in force when it was entered, so a change of
 * `claimDays` moves only the end of a claim, and never who was first.
 */
const claimsInTurn = (entries) => {
  const claims = [];
  for (const arrival of standingArrivals(entries)) {
    const held = claims.at(-1);
    if (held && arrival.at < endOfClaim(held.first, arrival.claimDays)) held.arrivals.push(arrival);
    else claims.push({ first: arrival, arrivals: [arrival] });
  }
  return claims;
};

/** The same, each with the instant `until` which it holds under the project's present days. */
export const claimsIn = (entries, claimDays) =>
  claimsInTurn(entries).map((claim, index, claims) => {
    const [end, next] = [endOfClaim(claim.first, claimDays), claims[index + 1]?.first.at];
    return { ...claim, until: next && next < end ? next : end };
  });

/** The claim that holds now, or null. */
export const presentClaim = (claims, now) => (now < claims.at(-1)?.until ? claims.at(-1) : null);

export const claimOverVisit = (claims, visitId) =>
  claims.find(({ arrivals }) => arrivals.some((arrival) => arrival.visitId === visitId));

/** Another's claim that has held at any time since a firm submitted its booking. */
export const claimAgainstBooking = (claims, { partnerId, createdAt }) =>
  claims.find(({ first, until }) => first.partnerId !== partnerId && createdAt < until);

/** The first arrival whose claim this one would take away or cut short, if there is any. */
export const displacedBy = (arrival, entries, now) => {
  const [before, after] = [entries, [...entries, arrival]].map((all) =>
    claimsIn(all, arrival.claimDays),
  );
  const passes = (claim, successor) => successor?.first.partnerId !== claim.first.partnerId;
  const holderOf = (earlier) => after.find((claim) => claim.arrivals.includes(earlier));
  return before.find(
    (claim) =>
      claim.arrivals.some((earlier) => passes(claim, holderOf(earlier))) ||
      (claim === presentClaim(before, now) && passes(claim, presentClaim(after, now))),
  )?.first;
};

/** When a buyer who is here now counts as having come: never ahead of one already entered. */
export const arrivalTimeNow = (entries, now) => {
  const latest = standingArrivals(entries).at(-1)?.at;
  return latest > now ? latest : now;
};

/** The arrival that this one would repeat: the same firm's, on the same day. */
export const repeatedBy = ({ partnerId, at }, entries) =>
  standingArrivals(entries).find(
    (other) => other.partnerId === partnerId && indiaDate(other.at) === indiaDate(at),
  );

/** All that a firm learns of the record, and only of a visit that was checked in. */
export const CAME_FIRST = {
  this_visit: "This visit was the buyer's first to this project.",
  this_firm: "Your firm brought this buyer first, on an earlier visit.",
  no: "This visit was not the buyer's first to this project.",
};

/** Null for a check-in that was undone since the visit was read. */
export const cameFirst = (entries, visit) => {
  const first = claimOverVisit(claimsInTurn(entries), visit.id)?.first;
  if (!first) return null;
  if (first.visitId === visit.id) return "this_visit";
  return first.partnerId === visit.partnerId ? "this_firm" : "no";
};

export const formatArrival = ({ at }) => `${formatDate(indiaDate(at))}, ${formatTime(at)}`;

/** For staff only. */
export const describeFirst = (first) =>
  first.partnerId
    ? `${first.firmName} brought this buyer first, on ${formatArrival(first)}.`
    : `This buyer first came directly, on ${formatArrival(first)}.`;
