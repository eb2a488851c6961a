import { useRef, useState } from "react";
import { save, showRefusal } from "../redux/effects/saves";
import { messageOf } from "../services/messageOf";
import { toast } from "../services/toast";
import { useIsMounted } from "./useIsMounted";

const resolve = (value, ...inputs) => (typeof value === "function" ? value(...inputs) : value);

const explained = (error, describeStale) =>
  error.code === "stale" && describeStale
    ? Object.assign(error, { message: describeStale(error.details.current) })
    : error;

/**
 * A change on the server. `path`, `body` and `what`, which names it ("Cancelling Asha's visit"),
 * may be functions of the input; `success`, a toast, of the reply and the input. `changes` are the
 * kinds of record to read again, and `resource` is the kind that the reply is. `onDone` runs even
 * if the caller has gone, and `describeStale(current)` says what someone else made of the record.
 */
export const useAction = (path, options) => {
  const { method = "POST", body = (input) => input, what, success, changes, resource } = options;
  const isMounted = useIsMounted();
  const underWay = useRef(new Map());
  const [{ pending, error }, setProgress] = useState({ pending: false, error: null });

  const send = async (id, request, input) => {
    setProgress({ pending: true, error: null });
    const outcome = await save({
      ...request,
      method,
      changes,
      resource,
      draft: options.draft,
    }).then(
      (reply) => ({ reply }),
      (failure) => ({ error: explained(failure, options.describeStale) }),
    );
    underWay.current.delete(id);
    setProgress({ pending: underWay.current.size > 0, error: outcome.error ?? null });
    if (!outcome.error) {
      options.onDone?.(outcome.reply, input);
      // One that is found out about has no reply, if the account has since lost sight of it.
      const said = outcome.reply ? success : `${request.what} went through`;
      if (said) toast.success(resolve(said, outcome.reply, input));
    }
    return outcome;
  };

  /** A second tap joins the first. */
  const start = (input) => {
    const request = {
      path: resolve(path, input),
      data: resolve(body, input) ?? {},
      what: resolve(what, input),
    };
    const id = JSON.stringify(request);
    const isRepeat = underWay.current.has(id);
    if (!isRepeat) underWay.current.set(id, send(id, request, input));
    const refuse = (failure) => showRefusal({ title: request.what, message: messageOf(failure) });
    return { outcome: underWay.current.get(id), isRepeat, refuse };
  };

  /**
   * For forms and sheets, which show a failure. It waits through any doubt. If the caller has gone
   * by then, it never settles: what would follow, such as going back, belongs to a closed screen.
   */
  const run = (input) =>
    new Promise((done, fail) => {
      const { outcome, refuse } = start(input);
      outcome.then(({ reply, error: failure }) => {
        if (failure) (isMounted() ? fail : refuse)(failure);
        else if (isMounted()) done(reply);
      }, fail);
    });

  /** For a plain button: a refusal shows until it is dismissed, and `onDone` gets the reply. */
  const fire = async (input, onDone) => {
    const { outcome, isRepeat, refuse } = start(input);
    if (isRepeat) return;
    const { reply, error: failure } = await outcome;
    if (failure) refuse(failure);
    else if (isMounted()) onDone?.(reply);
  };

  const reset = () => setProgress((progress) => ({ ...progress, error: null }));
  return { run, fire, pending, error, reset };
};
