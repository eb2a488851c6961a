import { useState } from "react";

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/**
 * Ticked records, which need not all be among the `rows` that have loaded. A tick belongs to the
 * version that was seen, so a row that changes loses it, as does one that leaves a list that `isWhole`.
 */
export const useSelection = (rows, { isWhole = false } = {}) => {
  const [ticked, setTicked] = useState(() => new Map());
  const latest = byId(rows);
  const selected = [...ticked.values()].flatMap((seen) => {
    const row = latest.get(seen.id) ?? (isWhole ? null : seen);
    return row?.version === seen.version ? row : [];
  });
  if (selected.length < ticked.size) setTicked(byId(selected));

  const select = (records) => setTicked(byId(records));
  return {
    selected,
    select,
    clear: () => select([]),
    has: ({ id }) => ticked.has(id),
    toggle: (record) =>
      setTicked((before) => {
        const after = new Map(before);
        if (!after.delete(record.id)) after.set(record.id, record);
        return after;
      }),
  };
};
