// Whatever reply brings a record, every cached copy of that record takes its values.
import { replaceEqualDeep } from "@tanstack/react-query";
import { recordsIn, repliesIn, withRecords } from "../utils/records";
import { queryClient } from "./queryCache";

// For each read that is under way, the newer records that have overtaken it.
const readsUnderWay = new Set();

const overlap = (a, b) => (a.size > b.size ? overlap(b, a) : [...a.keys()].some((id) => b.has(id)));

const withCopiesUpdated = (reply, records) =>
  overlap(recordsIn(reply), records) ? replaceEqualDeep(reply, withRecords(reply, records)) : reply;

const updateCopies = (query, records) => {
  const { data, dataUpdatedAt, error, status, isInvalidated } = query.state;
  const held = repliesIn(data);
  const replies = held.map((reply) => withCopiesUpdated(reply, records));
  if (replies.every((reply, index) => reply === held[index])) return;
  const updated = data.pageParams ? { ...data, pages: replies } : replies[0];
  // Only what is set this way outlives a cancelled refetch. The query is no fresher for it.
  queryClient.setQueryData(query.queryKey, updated, { updatedAt: dataUpdatedAt });
  query.setState({ error, status, isInvalidated });
};

const share = (reply, olderReads) => {
  const records = recordsIn(reply);
  for (const query of queryClient.getQueryCache().getAll()) updateCopies(query, records);
  for (const overtaking of olderReads) overtaking.push(records);
};

/** Shares a save's reply, which is newer than any read that is still under way. */
export const shareSaved = (reply) => share(reply, readsUnderWay);

/** Runs a read and shares its reply. One that was slow does not bring older values back. */
export const shareRead = async (read) => {
  const olderReads = [...readsUnderWay];
  const overtaking = [];
  readsUnderWay.add(overtaking);
  const answer = await read().finally(() => readsUnderWay.delete(overtaking));
  const reply = overtaking.reduce((older, records) => withRecords(older, records), answer);
  share(reply, olderReads);
  return reply;
};
