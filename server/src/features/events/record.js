// An act records what happened, in its own transaction. The catalogue says who is told, and how.
import { insertRows } from "../../db/rows.js";
import { CATALOGUE } from "./catalogue/index.js";
import { addressNotices } from "./notices.js";
import { addToOutbox } from "./outbox.js";

const actorOf = (caller) =>
  caller && {
    id: caller.id,
    name: caller.name,
    role: caller.role,
    firmName: caller.partner?.firmName ?? null,
  };

// A notice on a topic that its reader has muted arrives already read, so it raises no alert.
const noticeRow = ({ event, notice, reader, isMuted }, dueAt) => ({
  memberId: reader.id,
  type: notice.type,
  targetType: notice.targetType,
  targetId: notice.targetId,
  itemId: notice.itemId ?? null,
  text: notice.text,
  read: Number(isMuted),
  createdAt: event.timestamp,
  dueAt,
});

/** Records one event for each record, in a few statements however many there are. */
export const recordAll = async ({ db, now, caller, settings, timer }, type, records) => {
  const by = actorOf(caller);
  const events = records.map((facts) => ({
    type,
    timestamp: now,
    data: CATALOGUE[type].data.parse({ by, ...facts }),
  }));
  const addressed = await addressNotices({ db, now }, events);
  await insertRows(
    db,
    "notices",
    addressed.map((one) => noticeRow(one, timer?.dueAt ?? null)),
  );
  if (settings.eventsWebhook) await addToOutbox(db, events);
};

/** `facts` may be a whole row: only what the catalogue lists for the type is kept. */
export const record = (ctx, type, facts) => recordAll(ctx, type, [facts]);
