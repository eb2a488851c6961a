// Most open apps lie untouched, and each poll costs its owner data and the server a wake-up.
import { focusManager } from "@tanstack/react-query";
import { MINUTE } from "#rules/time";
import { resourceQuery } from "./queries";
import { queryClient } from "./queryCache";

const IDLE_AFTER = 5 * MINUTE;
const IDLE_SLOWDOWN = 3;

let lastUsedAt = performance.now();

export const noteUse = () => {
  lastUsedAt = performance.now();
};

focusManager.subscribe(noteUse);

// Staff watch a screen that they do not touch.
const isIdle = () =>
  performance.now() - lastUsedAt > IDLE_AFTER &&
  queryClient.getQueryData(resourceQuery("/me").queryKey)?.member.role !== "staff";

/** The wait until the next poll: `interval`, or longer while a partner's app lies untouched. */
export const paced = (interval) => interval * (isIdle() ? IDLE_SLOWDOWN : 1);
