// OCR may look at a value several times, shown it differently each time. A look gives a finding,
// `{value, words}`, and each word says how sure it is of its `weakest` character, out of 100.

// How sure the surest look must be, by how many more looks saw its value than any other.
const SURE_AT_A_LEAD_OF = { 2: 90, 3: 80, 4: 70, 5: 60 };

// "Pvt. Ltd." and "Pvt Ltd" agree.
const keyOf = ({ value }) => value.replaceAll(".", "");
const slashesIn = ({ value }) => value.split("/").length - 1;
const surenessOf = ({ words }) => Math.min(...words.map(({ weakest }) => weakest));

/** The finding on which the looks so far settle, or null while they leave a doubt. */
export const agreedFinding = (findings) => {
  const backingOf = (one) => findings.filter((other) => keyOf(other) === keyOf(one)).length;
  const [best] = findings.toSorted(
    (a, b) => backingOf(b) - backingOf(a) || surenessOf(b) - surenessOf(a),
  );
  if (!best) return null;
  const rivals = findings.filter((other) => keyOf(other) !== keyOf(best));
  const lead = backingOf(best) - Math.max(0, ...rivals.map(backingOf));
  // OCR misses slashes far more often than it imagines them.
  const isAsLikely = (rival) =>
    slashesIn(rival) > slashesIn(best) ||
    surenessOf(rival) > Math.max(SURE_AT_A_LEAD_OF[2], surenessOf(best));
  return surenessOf(best) >= SURE_AT_A_LEAD_OF[lead] && !rivals.some(isAsLikely) ? best : null;
};
