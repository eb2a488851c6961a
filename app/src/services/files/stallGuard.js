import { REQUEST_TIMEOUT } from "../api";
import { ApiError } from "../apiError";

/**
 * Runs `transfer({signal, noteProgress})`. After 15 seconds without progress it calls `onSlow`,
 * and after `giveUpAfter` it ends the transfer, as it does when `cancelled` fires.
 */
export const withStallGuard = async (
  { cancelled, giveUpAfter = REQUEST_TIMEOUT, onSlow },
  transfer,
) => {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timers = [];
  let isOver = false;
  const stopTimers = () => timers.forEach((timer) => clearTimeout(timer));
  const noteProgress = () => {
    stopTimers();
    if (isOver) return;
    timers = [setTimeout(() => onSlow?.(), REQUEST_TIMEOUT), setTimeout(abort, giveUpAfter)];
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
    isOver = true;
    stopTimers();
    cancelled.removeEventListener("abort", abort);
  }
};
