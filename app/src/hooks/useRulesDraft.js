import { useState } from "react";
import { rebase } from "#rules/merge";
import { indiaDate } from "#rules/time";
import { visitRulesSchema } from "#rules/visits/schemas";
import { DEFAULT_VISIT_RULES } from "#rules/visits/slots";
import { serverNow } from "../services/serverClock";

const NO_EDITS = { seen: {}, values: {} };

const withDate = (list, date, special) => [
  ...list.filter((other) => other.date !== date),
  ...(special ? [special] : []),
];

/** This person's `edits`, laid over the rules as they are `saved` now, with a colleague's changes. */
export const useRulesDraft = (saved) => {
  const [edits, setEdits] = useState(NO_EDITS);
  const { changes } = rebase({ seen: edits.seen, changes: edits.values, current: saved ?? {} });
  // A phone may still hold rules that it was sent before some of them existed.
  const rules = { ...DEFAULT_VISIT_RULES, ...saved, ...changes };
  const issues = (saved && visitRulesSchema.safeParse(rules).error?.issues) ?? [];

  // A list on screen holds the colleague's items too, so it is changed from what is saved now.
  const seenFor = (name) =>
    name in changes && !Array.isArray(saved[name]) ? edits.seen[name] : saved[name];

  const change = (edit) => {
    const seen = Object.fromEntries(Object.keys(edit).map((name) => [name, seenFor(name)]));
    setEdits({ seen: { ...edits.seen, ...seen }, values: { ...edits.values, ...edit } });
  };

  // The edits hold only the dates that this person changed, each with what they first saw of it.
  // Dates that have passed go with the first change.
  const changeDate = (date, special, seen) => {
    const passed = rules.specialDates.filter((other) => other.date < indiaDate(serverNow()));
    const [before, after] = [edits.seen.specialDates ?? passed, edits.values.specialDates ?? []];
    const isChanged = [...before, ...after].some((other) => other.date === date);
    setEdits({
      seen: { ...edits.seen, specialDates: isChanged ? before : withDate(before, date, seen) },
      values: { ...edits.values, specialDates: withDate(after, date, special) },
    });
  };

  return {
    rules,
    changes,
    edits: { ...edits, current: saved },
    isDirty: Object.keys(changes).length > 0,
    isValid: issues.length === 0,
    errors: Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
    change,
    changeDate,
    reset: () => setEdits(NO_EDITS),
  };
};
