import { useState } from "react";
import { rebase } from "#rules/merge";
import { ApiError } from "../services/apiError";
import { useAction } from "./useAction";

/**
 * An edit of one record, with useAction's options. `run({seen, values})` sends the values that
 * differ from those `seen`, and resolves with the reply, or with null if there was nothing to send.
 * Where someone else set the same field, `conflict` is the question for a ConflictSheet, and
 * `onChosen(values, current)`, if `run` was given it, hears the answer.
 */
export const useEdit = (path, options) => {
  const action = useAction(path, { method: "PATCH", ...options });
  const [conflict, setConflict] = useState(null);

  const ask = (conflicts) =>
    new Promise((resolve, reject) => {
      const giveUp = () => reject(ApiError.unsaved("undecided"));
      setConflict({ conflicts, choose: resolve, giveUp });
    }).finally(() => setConflict(null));

  const run = async ({ seen, values, current = seen, onChosen }) => {
    const { changes, was, conflicts } = rebase({ seen, changes: values, current });
    if (conflicts.length > 0) {
      const chosen = await ask(conflicts);
      onChosen?.(chosen, current);
      return run({ seen: current, values: { ...changes, ...chosen }, onChosen });
    }
    if (Object.keys(changes).length === 0) return null;
    return action.run({ ...changes, was }).catch((error) => {
      if (error.code !== "stale") throw error;
      return run({ seen: current, values: changes, current: error.details.current, onChosen });
    });
  };

  return { run, conflict, pending: action.pending };
};
