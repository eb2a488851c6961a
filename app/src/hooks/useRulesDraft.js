import { useState } from "react";
import { visitRulesSchema } from "#rules/visits/schemas";

const differingFrom = (saved, edits) =>
  Object.fromEntries(
    Object.entries(edits).filter(([name, value]) => String(value) !== String(saved?.[name])),
  );

/** Edits over the saved rules. Only `changes` are sent, so a colleague's other changes stay. */
export const useRulesDraft = (saved) => {
  const [edits, setEdits] = useState({});
  const changes = differingFrom(saved, edits);
  const rules = { ...saved, ...changes };
  const issues = (saved && visitRulesSchema.safeParse(rules).error?.issues) ?? [];

  return {
    rules,
    changes,
    isDirty: Object.keys(changes).length > 0,
    isValid: issues.length === 0,
    errors: Object.fromEntries(issues.map(({ path, message }) => [path[0], message])),
    change: (edit) => setEdits({ ...changes, ...edit }),
    reset: () => setEdits({}),
  };
};
