import { QueryObserver } from "@tanstack/react-query";
import { SECOND } from "#rules/time";
import { askPermission, readPermission } from "./noticePermission";
import { resourceQuery } from "./queries";
import { queryClient } from "./queryCache";

const CHECK_EVERY = 10 * SECOND;

/** The newest notices and the unread count, which the bell shows too. */
export const latestNotices = resourceQuery("/notices", { limit: 5 });

/**
 * @typedef {object} PushChannel
 * @property {() => Promise<string>} register Asks for permission if it never has, and gives it.
 * @property {(handler: (notice: object) => void) => () => void} onMessage Gives a way to stop.
 * @property {() => Promise<string>} permission `granted`, `denied`, `undetermined` or `unavailable`
 */

/**
 * The local channel reads the server's notice list while the app is in front, whatever the
 * permission. A vendor's channel would have the same three functions.
 * @type {PushChannel}
 */
export const pushChannel = {
  permission: readPermission,

  register: async () => {
    const status = await readPermission();
    return status === "undetermined" ? askPermission() : status;
  },

  onMessage: (handler) => {
    // What was there at the first look is not news.
    let known = null;
    const observer = new QueryObserver(queryClient, {
      ...latestNotices,
      refetchInterval: CHECK_EVERY,
      refetchOnMount: "always",
    });
    return observer.subscribe(({ data, isFetchedAfterMount, isSuccess }) => {
      if (!isFetchedAfterMount || !isSuccess) return;
      const fresh = known ? data.items.filter(({ id }) => !known.has(id)) : [];
      known = new Set(data.items.map(({ id }) => id));
      fresh.reverse().forEach(handler);
    });
  },
};
