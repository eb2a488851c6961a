import { useState } from "react";
import { rebase } from "#rules/merge";
import { visitRulesSchema } from "#rules/visits/schemas";

const NO_EDITS = { seen: {}, values: {} };

/** This person's `edits`, laid over the rules as they are `saved` now, with a colleague's changes. */
export const useRulesDraft = (saved) => {
  const [edits, setEdits] = useState(NO_EDITS);
  const { changes } = rebase({ seen: edits.seen, changes: edits.values, current: saved ?? {} });
  const rules = { ...saved, ...changes };
  const issues = (saved && visitRulesSchema.safeParse(rules).error?.issues) ?? [];

  // A list on screen holds the colleague's items too, so it is changed from what is saved now.
  const seenFor = (name) =>
    name in changes && !Array.isArray(saved[name]) ? edits.seen[name] : saved[name];

  const change = (edit) => {
    const seen = Object.fromEntries(Object.keys(edit).map((name) => [name, seenFor(name)]));
    setEdits({ seen: { ...edits.seen, ...seen }, values: { ...edits.values, ...edit } });
  };

  return {
    rules,
    changes,
    edits,
    isDirty: Object.keys(changes).length > 0,
    isValid: issues.length === 0,
    errors: Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
    change,
    reset: () => setEdits(NO_EDITS),
  };
};
