// OCR may look at a value several times, shown it differently each time. A look gives a finding,
// `{value, words}`, and each word says how sure it is of its `weakest` character, out of 100.

// How sure the surest look must be, by how many more looks saw its value than any other.
const SURE_AT_A_LEAD_OF = { 2: 90, 3: 80, 4: 70, 5: 60 };

const isInWords = ({ value }) => !/\d/.test(value);
// "Pvt. Ltd." and "PvtLtd" agree.
const keyOf = (finding) => finding.value.replace(isInWords(finding) ? /[. ]/g : /\./g, "");
const slashesIn = ({ value }) => value.split("/").length - 1;
const surenessOf = ({ words }) => Math.min(...words.map(({ weakest }) => weakest));

/** Whether one finding is another but for slashes that it missed, or took for an I. */
const lacksSlashesOf = (one, other) =>
  new RegExp(
    `^${keyOf(other)
      .replace(/[^\w/]/g, "\\$&")
      .replaceAll("/", "[/I]?")}$`,
  ).test(keyOf(one));

/** The finding on which the looks so far settle, or null while they leave a doubt. */
export const agreedFinding = (findings) => {
  const backingOf = (one) => findings.filter((other) => keyOf(other) === keyOf(one)).length;
  const [best] = findings.toSorted(
    (a, b) => backingOf(b) - backingOf(a) || surenessOf(b) - surenessOf(a),
  );
  if (!best) return null;
  // OCR misses slashes, spaces and stops far more often than it imagines them.
  const rivals = findings.filter((other) => !lacksSlashesOf(other, best));
  const lead = backingOf(best) - Math.max(0, ...rivals.map(backingOf));
  const isAsLikely = (rival) =>
    slashesIn(rival) > slashesIn(best) ||
    surenessOf(rival) > Math.max(SURE_AT_A_LEAD_OF[2], surenessOf(best));
  if (!(surenessOf(best) >= SURE_AT_A_LEAD_OF[lead]) || rivals.some(isAsLikely)) return null;
  return findings
    .filter((other) => isInWords(other) && keyOf(other) === keyOf(best))
    .reduce((fullest, one) => (one.value.length > fullest.value.length ? one : fullest), best);
};
