import { QueryObserver } from "@tanstack/react-query";
import { SECOND } from "#rules/time";
import { askPermission, readPermission } from "./noticePermission";
import { paced } from "./pollPace";
import { get } from "./queries";
import { queryClient } from "./queryCache";

const CHECK_EVERY = 10 * SECOND;

const LATEST = { limit: 5 };
const CATCHING_UP = { limit: 200 };

// The ids of the notices last looked at, newest first. Null until there has been a first look.
let known = null;

const isNews = ({ id }) => known !== null && !known.has(id);

/** The newest notices, back to the last that was known, and the unread count for the bell. */
export const latestNotices = {
  queryKey: ["/notices", LATEST],
  queryFn: async ({ signal }) => {
    // Not the newest: of two acts at once, the one with the earlier notice can be saved last.
    const after = [...(known ?? [])].slice(0, LATEST.limit).at(-1);
    const { unreadCount, ...newest } = await get("/notices", LATEST, signal);
    const items = [...newest.items];
    let cursor = items.some(isNews) && newest.nextCursor;
    while (cursor) {
      const page = await get("/notices", { ...CATCHING_UP, after, cursor }, signal);
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return { items, unreadCount };
  },
};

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
    known = null;
    const observer = new QueryObserver(queryClient, {
      ...latestNotices,
      refetchInterval: () => paced(CHECK_EVERY),
      refetchOnMount: "always",
    });
    return observer.subscribe(({ data, isFetchedAfterMount, isSuccess }) => {
      if (!isFetchedAfterMount || !isSuccess) return;
      const fresh = data.items.filter(isNews);
      known = new Set(data.items.map(({ id }) => id));
      fresh.reverse().forEach(handler);
    });
  },
};
