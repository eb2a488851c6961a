import { pick } from "../utils/pick";
import { useAction } from "./useAction";

/**
 * An action on a record, run with `{seen, ...fields}`, as useQuestion does. It is sent with the
 * `facts` of `seen` that it was decided on, so the server refuses it if one has changed.
 */
export const useDecision = (path, { facts = [], what, ...options }) =>
  useAction(({ seen }) => path(seen), {
    body: ({ seen, ...fields }) => ({ ...fields, was: pick(seen, facts) }),
    what: ({ seen }) => what(seen),
    ...options,
  });
