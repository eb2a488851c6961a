import { SECOND } from "#rules/time";
import { REQUEST_TIMEOUT } from "../api";
import { ApiError } from "../apiError";

// An upload reports the bytes that the system has taken, and the system sends them later. So
// silence counts only once a weak signal (320 kbit/s) would have emptied its buffers.
const WEAK_BYTES_PER_MILLISECOND = 40_000 / SECOND;
const MOST_BUFFERED_BYTES = 3_000_000;

/**
 * Runs `transfer({signal, noteProgress})`, and ends it after 15 seconds without progress, or when
 * `cancelled` fires. An upload passes `noteProgress` the number of bytes that it has just handed on.
 */
export const withStallGuard = async (cancelled, transfer) => {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer;
  let buffersEmptyAt = 0;
  const noteProgress = (newBytes = 0) => {
    const wait = Math.min(
      Math.max(0, buffersEmptyAt - Date.now()) + newBytes / WEAK_BYTES_PER_MILLISECOND,
      MOST_BUFFERED_BYTES / WEAK_BYTES_PER_MILLISECOND,
    );
    buffersEmptyAt = Date.now() + wait;
    clearTimeout(timer);
    timer = setTimeout(abort, wait + REQUEST_TIMEOUT);
  };

  noteProgress();
  if (cancelled.aborted) abort();
  cancelled.addEventListener("abort", abort);
  try {
    return await transfer({ signal: controller.signal, noteProgress });
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw ApiError.unanswered(cancelled.aborted ? "cancelled" : "timeout");
  } finally {
    clearTimeout(timer);
    cancelled.removeEventListener("abort", abort);
  }
};
