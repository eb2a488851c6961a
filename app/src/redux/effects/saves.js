// A save is done, refused, or not known. One that is not known is never sent again: the server is
// asked what became of its key, and from then on refuses it if it had not arrived.
import { SAVE_REMEMBERED_FOR } from "#rules/changes";
import { millisecondsBetween } from "#rules/time";
import { api } from "../../services/api";
import { ApiError } from "../../services/apiError";
import { refresh } from "../../services/queryCache";
import { shareSaved } from "../../services/recordSharing";
import { keepReply, recordPath } from "../../services/savedRecords";
import { serverNow } from "../../services/serverClock";
import { toast } from "../../services/toast";
import { randomId } from "../../utils/randomId";
import { draftDropped } from "../slices/drafts";
import {
  refusalOutdated,
  refusalShown,
  saveInDoubt,
  saveSent,
  saveSettled,
  selectSavesInDoubt,
  selectUnsettledSaves,
} from "../slices/saves";
import { selectSession } from "../slices/session";
import { store } from "../store";

// By key, whoever waits for a save that was sent since the app started.
const waiters = new Map();

const signedInMemberId = () => selectSession(store.getState()).memberId;

// Whoever signed in meanwhile must see nothing of it.
const isOfTheAccount = (save) => save.memberId === signedInMemberId();

/** Shows `{title, message, typed?}` on every screen until it is dismissed. */
export const showRefusal = (refusal) =>
  store.dispatch(refusalShown({ ...refusal, id: randomId(), memberId: signedInMemberId() }));

const waiterAfterRestart = ({ what }) => ({
  resolve: () => toast.success(`${what} went through`),
  reject: ({ message }) => showRefusal({ title: what, message }),
});

const settle = (save, { reply, error }) => {
  const waiter = waiters.get(save.key) ?? waiterAfterRestart(save);
  waiters.delete(save.key);
  store.dispatch(saveSettled(save.key));
  if (save.draft && !error) {
    store.dispatch(draftDropped({ memberId: save.memberId, purpose: save.draft }));
  }
  if (!isOfTheAccount(save)) return;
  shareSaved(reply ?? error?.details?.current);
  const { resource } = waiter;
  if (reply && resource?.isWhole(reply)) keepReply(recordPath(resource, reply.id), reply);
  // A refusal may be someone else's doing, so the screen is brought up to date for that too.
  if (!error?.isOffline) refresh(save.changes);
  if (error) return waiter.reject(error);
  store.dispatch(refusalOutdated(save.what));
  waiter.resolve(reply);
};

const outcomeOf = async ({ method, path, key, sentAt }) => {
  const { data } = await api.post("/saves/check", { method, path, key });
  if (data.outcome === "done") return { reply: data.reply };
  const isForgotten = millisecondsBetween(sentAt, serverNow()) >= SAVE_REMEMBERED_FOR;
  return { error: ApiError.unsaved(isForgotten ? "never_known" : "not_arrived") };
};

let findingOut = null;

const findOutEach = async () => {
  for (const save of selectUnsettledSaves(store.getState())) {
    if (!waiters.has(save.key)) store.dispatch(saveInDoubt(save.key));
  }
  for (const save of selectSavesInDoubt(store.getState())) settle(save, await outcomeOf(save));
};

/** Asks what became of the saves in doubt. Without an answer they stay so, to be asked again. */
export const findOut = () =>
  (findingOut ??= findOutEach()
    .catch((error) => {
      if (!(error instanceof ApiError)) throw error;
    })
    .finally(() => (findingOut = null)));

const send = async (save, data) => {
  const { method, path: url, key } = save;
  const { data: reply, error } = await api
    .request({ method, url, data, headers: { "Idempotency-Key": key } })
    .catch((failure) => ({ error: failure }));
  if (error?.mayHaveActed) {
    store.dispatch(saveInDoubt(key));
    return findOut();
  }
  settle(save, { reply, error });
};

/**
 * Resolves with the reply once the save is known to be done, and rejects once it is known not to
 * be. `what` names it to the user, and `changes` are the kinds of record that it can change.
 * `draft` is the purpose of a draft that it sends, which then goes, even after a restart.
 */
export const save = ({ method, path, what, changes, draft, resource, data }) =>
  new Promise((resolve, reject) => {
    if (selectSavesInDoubt(store.getState()).some((earlier) => earlier.path === path)) {
      throw ApiError.unsaved("still_unknown");
    }
    const memberId = signedInMemberId();
    const entry = {
      key: randomId(),
      method,
      path,
      what,
      changes,
      draft,
      memberId,
      sentAt: serverNow(),
    };
    waiters.set(entry.key, { resolve, reject, resource });
    store.dispatch(saveSent(entry));
    send(entry, data).catch(reject);
  });
