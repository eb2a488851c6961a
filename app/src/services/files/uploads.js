// Uploads live here and not in their fields, so one goes on when the user moves to the next step.
import { Platform } from "react-native";
import { SECOND } from "#rules/time";
import { api } from "../api";
import { ApiError } from "../apiError";
import { reportError } from "../crashReports";
import { toast } from "../toast";
import { messageOf } from "../messageOf";
import { keepDocument } from "./documents";
import { discardFile, formWith, survivedRestart } from "./localFile";
import { withStallGuard } from "./stallGuard";

// Progress counts the bytes that the system has taken. It buffers up to 3 MB, which a weak signal
// (320 kbit/s) sends in 75 seconds of silence.
const GIVE_UP_AFTER = 90 * SECOND;
// React Native's ProgressRequestBody.kt counts each byte in both of its `write` methods.
const TIMES_COUNTED = Platform.OS === "android" ? 2 : 1;

/**
 * By field: `{file, progress, isSlow?, problem?, canRetry?, isLost?, wasOffline?, controller?, result?}`.
 * With no problem, it is sending.
 */
let uploads = {};
const subscribers = new Set();
/** By field: its latest `{onChange, onScreen}`. */
const receivers = new Map();
/** By the prefix of a form's keys: `note(name, file)`, told null once that upload has ended. */
const noteTakers = new Map();

export const isSending = (upload) => Boolean(upload) && !upload.problem;
export const currentUploads = () => uploads;

export const subscribeToUploads = (subscriber) => {
  subscribers.add(subscriber);
  return () => subscribers.delete(subscriber);
};

const put = (key, upload) => {
  const { [key]: replaced, ...others } = uploads;
  uploads = upload ? { ...others, [key]: upload } : others;
  if (replaced?.file !== upload?.file) {
    const nameAt = key.lastIndexOf("/") + 1;
    noteTakers.get(key.slice(0, nameAt))?.(key.slice(nameAt), upload?.file ?? null);
  }
  subscribers.forEach((subscriber) => subscriber());
};

const deliver = (key) => {
  const { file, result } = uploads[key] ?? {};
  if (!result || !receivers.has(key)) return;
  receivers.get(key).onChange(result);
  put(key, null);
  discardFile(file.uri);
};

/** Gives a function to call when the field leaves the screen. It still gets its result. */
export const receiveUploads = (key, onChange) => {
  const receiver = { onChange, onScreen: true };
  receivers.set(key, receiver);
  // A result that has waited comes after its form has put back what it had kept.
  queueMicrotask(() => deliver(key));
  return () => {
    receiver.onScreen = false;
  };
};

/** For a form whose field is on another step. */
export const receiveForAbsentField = (key, onChange) => {
  if (!receivers.get(key)?.onScreen) receivers.set(key, { onChange, onScreen: false });
};

/** For a form that has unmounted: its results wait until its fields are back. */
export const stopReceiving = (key) => receivers.delete(key);

const post = (uri, cancelled, { onProgress, onSlow }) =>
  withStallGuard(
    { cancelled, onSlow, giveUpAfter: GIVE_UP_AFTER },
    async ({ signal, noteProgress }) => {
      const { data } = await api.post("/uploads", await formWith(uri), {
        signal,
        // On Android a timeout covers the whole transfer.
        timeout: 0,
        // axios's own figure stops at the total, so this reads the event.
        onUploadProgress: ({ event: { loaded, total } }) => {
          noteProgress();
          onProgress(Math.min(1, loaded / TIMES_COUNTED / total));
        },
      });
      // A Wi-Fi network's sign-in page answers 200 too.
      if (!data?.url) throw ApiError.unanswered("unreachable");
      return data.url;
    },
  );

const send = async (key, file) => {
  const controller = new AbortController();
  const update = (change) => {
    if (!controller.signal.aborted) put(key, { file, controller, progress: 0, ...change });
  };
  const updateSending = (change) => {
    if (isSending(uploads[key])) update({ progress: uploads[key].progress, ...change });
  };
  update();
  try {
    const url = await post(file.uri, controller.signal, {
      onProgress: (progress) => updateSending({ progress }),
      onSlow: () => updateSending({ isSlow: true, canRetry: true }),
    });
    await keepDocument(url, file.uri).catch(reportError);
    update({ progress: 1, result: { url, kind: file.kind, bytes: file.bytes } });
    deliver(key);
  } catch (error) {
    if (controller.signal.aborted) return;
    const problem = messageOf(error);
    update({ problem, canRetry: error.status !== 422, wasOffline: error.code === "offline" });
    if (!receivers.get(key)?.onScreen) toast.error(`Your file wasn't uploaded. ${problem}`);
  }
};

export const cancelUpload = (key) => {
  const upload = uploads[key];
  if (!upload) return;
  upload.controller?.abort();
  put(key, null);
  discardFile(upload.file.uri);
};

/** `file` is `{uri, kind, bytes}`, and is this module's to discard from now on. */
export const startUpload = (key, file) => {
  cancelUpload(key);
  send(key, file);
};

const INTERRUPTED = {
  problem: "The app closed before this was uploaded. Tap Retry.",
  canRetry: true,
};
const LOST = {
  problem: "This new file did not arrive. Choose it again.",
  canRetry: false,
  isLost: true,
};

/**
 * Has `note` keep track of the unfinished uploads of a form, also after it unmounts. Those that
 * were `noted` before the app or the session ended come back as failed.
 */
export const keepUploads = (prefix, noted, note) => {
  noteTakers.set(prefix, note);
  for (const [name, file] of Object.entries(noted)) {
    if (uploads[prefix + name]) continue;
    put(prefix + name, { file, progress: 0, ...(survivedRestart(file.uri) ? INTERRUPTED : LOST) });
  }
};

/** Starts again an upload that has failed, or is slow. */
export const retryUpload = (key) => {
  const upload = uploads[key];
  if (!upload?.canRetry) return;
  upload.controller?.abort();
  send(key, upload.file);
};

/** Their notes stay, so that after signing in again a form says what did not arrive. */
export const cancelAllUploads = () => {
  noteTakers.clear();
  Object.keys(uploads).forEach(cancelUpload);
  receivers.clear();
};
