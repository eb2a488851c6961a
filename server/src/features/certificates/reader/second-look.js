// Reads the lines that matter again, shown differently each time, until the looks agree.
import { agreedFinding } from "#rules/certificates/agreement";
import { interpret } from "#rules/certificates/interpret";
import { CERTIFICATE_VALUES, forEachValue } from "#rules/certificates/reading";
import { readLine } from "./scan.js";

const MANNERS = [
  {},
  { zoom: 1.15, stretch: 0.85 },
  { zoom: 0.85, stretch: 1.05, sharpen: 0.7 },
  { zoom: 1.1, stretch: 1.05, sharpen: 0.5 },
];
const SEARCHES = 2;
const DOUBTED = 75;

const isDoubted = ({ words }) => words.some(({ weakest }) => weakest < DOUBTED);
const linesOf = ({ words }) => words.map(({ line }) => line);

/** What scanned pages say, as `interpret` gives it, with only the values that the looks agree on. */
export const interpretScans = async (scans) => {
  const lines = scans.flatMap(({ rows }) => rows.flat());
  const findings = forEachValue(() => []);
  const agreed = (name) => agreedFinding(findings[name]);
  let paper = null;

  const takeStock = (justRead) => {
    const meaning = interpret(
      scans.map(({ rows }) => rows.map((row) => row.flatMap(({ words }) => words))),
    );
    paper = meaning.paper ?? paper;
    for (const [name, finding] of Object.entries(meaning.found)) {
      const isFresh = linesOf(finding).some((line) => justRead.includes(line));
      if (isFresh || findings[name].length === 0) findings[name].push(finding);
    }
  };

  takeStock(lines);
  for (const [turn, manner] of MANNERS.entries()) {
    const open = CERTIFICATE_VALUES.filter((name) => !agreed(name)).map((name) => findings[name]);
    if (open.length === 0 || ![null, "agent"].includes(paper)) break;
    // A value that was not found at all may have had its label misread.
    const isSearching = turn < SEARCHES && open.some((seen) => seen.length === 0);
    const holding = open.flat().flatMap(linesOf);
    const again = lines.filter(
      (line) => holding.includes(line) || (isSearching && isDoubted(line)),
    );
    for (const line of again) line.words = await readLine(line, manner);
    takeStock(again);
  }
  const names = paper === "agent" ? CERTIFICATE_VALUES.filter(agreed) : [];
  return { paper, found: Object.fromEntries(names.map((name) => [name, agreed(name)])) };
};
