import { useRef, useState } from "react";
import { save, showRefusal } from "../redux/effects/saves";
import { ApiError } from "../services/apiError";
import { messageOf } from "../services/messageOf";
import { toast } from "../services/toast";
import { useInFront } from "./useInFront";
import { useIsMounted } from "./useIsMounted";

const resolve = (value, ...inputs) => (typeof value === "function" ? value(...inputs) : value);

const explained = (error, what, describeStale) => {
  if (error.code === "stale" && describeStale) error.message = describeStale(error.details.current);
  return Object.assign(error, { what });
};

/**
 * A change on the server. `path`, `body` and `what`, which names it ("Cancelling Asha's visit"),
 * may be functions of the input; `success`, a toast, of the reply and the input. `changes` are the
 * kinds of record to read again, `resource` is the kind that the reply is, and `draft` goes once it
 * is done. `onDone` runs even if the caller has gone, and `describeStale(current)` says what someone
 * else made of the record. A failure carries its `what`. One that `removes` its record from the
 * account's sight has no reply when it is found out, and needs none.
 */
export const useAction = (path, options) => {
  const { method = "POST", body = (input) => input, what, success, changes, resource } = options;
  const isMounted = useIsMounted();
  const { whenInFront } = useInFront();
  const underWay = useRef(new Map());
  const [{ pending, error }, setProgress] = useState({ pending: false, error: null });

  const send = async (id, request, input) => {
    setProgress({ pending: true, error: null });
    const outcome = await save({ ...request, method, changes, resource, draft: options.draft })
      .then((reply) =>
        reply || options.removes ? { reply } : Promise.reject(ApiError.unsaved("out_of_sight")),
      )
      .catch((error) => ({ error: explained(error, request.what, options.describeStale) }));
    underWay.current.delete(id);
    setProgress({ pending: underWay.current.size > 0, error: outcome.error ?? null });
    if (!outcome.error) {
      options.onDone?.(outcome.reply, input);
      if (success) toast.success(resolve(success, outcome.reply, input));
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
   * For forms and sheets, which show a failure. It waits through any doubt. What follows a success,
   * such as going back, belongs to the caller's screen, so it also waits for that to be in front.
   */
  const run = (input) =>
    new Promise((done, fail) => {
      const { outcome, refuse } = start(input);
      outcome.then(({ reply, error: failure }) => {
        if (failure) (isMounted() ? fail : refuse)(failure);
        else whenInFront(() => done(reply));
      }, fail);
    });

  /** For a plain button: a refusal shows until it is dismissed, and `onDone` gets the reply. */
  const fire = async (input, onDone) => {
    const { outcome, isRepeat, refuse } = start(input);
    if (isRepeat) return;
    const { reply, error: failure } = await outcome;
    if (failure) refuse(failure);
    else whenInFront(() => onDone?.(reply));
  };

  const reset = () => setProgress((progress) => ({ ...progress, error: null }));
  return { run, fire, pending, error, reset };
};
