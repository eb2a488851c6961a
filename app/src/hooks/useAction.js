import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { api } from "../services/api";
import { queryClient, refreshScreens } from "../services/queryCache";
import { toast } from "../services/toast";
import { messageOf } from "../services/messageOf";
import { randomId } from "../utils/randomId";

const resolve = (value, ...inputs) => (typeof value === "function" ? value(...inputs) : value);

// An open detail shows the reply at once, so its buttons never act on the old version.
const showInDetail = (record) =>
  queryClient.setQueriesData(
    { predicate: ({ queryKey: [path] }) => String(path).endsWith(`/${record.id}`) },
    (shown) => (shown?.id === record.id ? { ...shown, ...record } : undefined),
  );

/**
 * A change on the server. `path`, `body` and `success` (a toast) may be functions: the first two
 * of the input, the last of the reply.
 */
export const useAction = (path, { method = "post", body = (input) => input, success } = {}) => {
  // An attempt keeps its key until the server answers it, so a retry cannot act twice.
  const attempts = useRef(new Map());

  const mutation = useMutation({
    mutationFn: async ({ url, data, key }) =>
      (await api.request({ method, url, data, headers: { "Idempotency-Key": key } })).data,
    onSuccess: (reply) => {
      if (reply?.id) showInDetail(reply);
      refreshScreens();
      if (success) toast.success(resolve(success, reply));
    },
    onError: (error) => {
      // Someone else got there first: show what they did.
      if (error.status === 409) refreshScreens();
    },
  });

  const attemptFor = (input) => {
    const request = { url: resolve(path, input), data: resolve(body, input) ?? {} };
    const id = JSON.stringify(request);
    if (!attempts.current.has(id)) attempts.current.set(id, { ...request, id, key: randomId() });
    return attempts.current.get(id);
  };

  const send = async (attempt) => {
    try {
      const reply = await mutation.mutateAsync(attempt);
      attempts.current.clear();
      return reply;
    } catch (error) {
      attempt.sending = null;
      if (error.isRefusal) attempts.current.delete(attempt.id);
      throw error;
    }
  };

  /** Resolves with the reply or rejects with an ApiError: for forms and sheets, which show it. */
  const run = (input) => {
    const attempt = attemptFor(input);
    attempt.sending ??= send(attempt);
    return attempt.sending;
  };

  /** For a plain button: a failure becomes a toast, and `onDone` gets the reply. */
  const fire = (input, onDone) => {
    if (!attemptFor(input).sending)
      run(input).then(onDone, (error) => toast.error(messageOf(error)));
  };

  return { run, fire, pending: mutation.isPending, error: mutation.error, reset: mutation.reset };
};
