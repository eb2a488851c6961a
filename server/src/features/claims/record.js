// The only writes to a buyer's record. Each adds an entry, while holding the lock on the project.
import { groupBy } from "#rules/lists";
import { formatMoment } from "#rules/time";
import {
  arrivalTimeNow,
  claimAgainstBooking,
  claimsIn,
  describeFirst,
  displacedBy,
  repeatedBy,
  standingArrivals,
} from "#rules/visits/claims";
import { lockInReach } from "../../access/reach.js";
import { conflict } from "../../refusals.js";

export const selectEntries = (db, phones) =>
  db
    .selectFrom("claimEntries")
    .leftJoin("partners", "partners.id", "claimEntries.partnerId")
    .selectAll("claimEntries")
    .select("partners.firmName")
    .where("claimEntries.phone", "in", phones)
    .orderBy("position");

/** Gives a function from a project and one of these phones to the entries of that record. */
export const readRecords = async (db, phones) => {
  const entries = phones.length > 0 ? await selectEntries(db, [...new Set(phones)]).execute() : [];
  const records = groupBy(entries, ({ projectId, phone }) => projectId + phone);
  return (projectId, phone) => records.get(projectId + phone) ?? [];
};

/** Holds one buyer's record at one project, so that two desks write to it in turn. */
export const lockRecord = async (ctx, buyer) => {
  const { visitRules } = await lockInReach(ctx, "projects", buyer.projectId);
  const { claimDays } = JSON.parse(visitRules);
  const recordOf = await readRecords(ctx.db, [buyer.phone]);
  return { buyer, claimDays, entries: recordOf(buyer.projectId, buyer.phone) };
};

const nextEntry = ({ now, caller }, { buyer, entries }, fields) => ({
  ...buyer,
  position: entries.length + 1,
  at: now,
  enteredAt: now,
  byMemberId: caller.id,
  ...fields,
});

export const addEntry = ({ db }, entry) => db.insertInto("claimEntries").values(entry).execute();

export const alreadyHere = (name, { at, visitId }) =>
  conflict("already_here", `${name} was already checked in on ${formatMoment(at)}.`, {
    ...(visitId && { visitId }),
  });

/** The entry for an arrival, to be added with its visit's id. Refuses one that the record forbids. */
export const admitArrival = (ctx, record, { name, partnerId, arrivedAt, reason = null }) => {
  const { entries, claimDays } = record;
  const present = arrivalTimeNow(entries, ctx.now);
  const arrival = nextEntry(ctx, record, {
    kind: "arrival",
    partnerId,
    at: arrivedAt ?? present,
    claimDays,
    reason,
  });

  const repeated = repeatedBy(arrival, entries);
  if (repeated) throw alreadyHere(name, repeated);
  const displaced = arrivedAt && !reason && displacedBy(arrival, entries, present);
  if (!displaced) return arrival;
  const message = `${describeFirst(displaced)} This earlier time would change that, so it needs a reason.`;
  throw conflict("changes_first_claim", message);
};

/** `visit` is `{visitId}` or `{directVisitId}`. */
export const undoArrival = (ctx, record, visit) => {
  const [[key, id]] = Object.entries(visit);
  const { position, partnerId } = standingArrivals(record.entries).find((one) => one[key] === id);
  return addEntry(
    ctx,
    nextEntry(ctx, record, { kind: "undo", undoes: position, partnerId, ...visit }),
  );
};

/** Refuses a booking that is against another's claim on any of these phones, or keeps the reason. */
export const clearBooking = async (ctx, booking, { projectId, phones, reason }) => {
  for (const phone of new Set(phones)) {
    const record = await lockRecord(ctx, { projectId, phone });
    const claim = claimAgainstBooking(claimsIn(record.entries, record.claimDays), booking);
    if (!claim) continue;
    if (!reason) {
      const message = `${describeFirst(claim.first)} Confirming this booking needs a reason.`;
      throw conflict("rival_claim", message, record.buyer);
    }
    const { id: bookingId, partnerId } = booking;
    await addEntry(ctx, nextEntry(ctx, record, { kind: "override", bookingId, partnerId, reason }));
  }
};
