import { topicOf } from "#rules/notices";
import { findReaders } from "../notices/readers.js";
import { CATALOGUE } from "./catalogue/index.js";

const noticesOf = (event) =>
  CATALOGUE[event.type]
    .notices(event.data, event.timestamp)
    // One addressed to whoever acted is left out here, which spares a query.
    .filter((notice) => notice && notice.to.key !== event.data.by?.id)
    .map((notice) => ({ event, notice }));

/**
 * Who reads what of these events: `[{event, notice, reader, isMuted}]`. Nobody is told of their
 * own act, and whoever is in several audiences of one event reads only the first's notice.
 */
export const addressNotices = async (ctx, events) => {
  const notices = events.flatMap(noticesOf);
  const readersOf = await findReaders(
    ctx,
    notices.map(({ notice }) => notice.to),
  );
  const told = new Map(events.map((event) => [event, new Set([event.data.by?.id])]));
  const addressed = [];
  for (const { event, notice } of notices) {
    for (const reader of readersOf(notice.to)) {
      if (told.get(event).has(reader.id)) continue;
      told.get(event).add(reader.id);
      const isMuted = reader.mutedTopics.includes(topicOf(notice));
      addressed.push({ event, notice, reader, isMuted });
    }
  }
  return addressed;
};
