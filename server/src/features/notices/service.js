import { sql } from "kysely";
import { MAX_UNREAD_COUNTED } from "#rules/notices";
import { findInReach, reachOf, selectInReach } from "../../access/reach.js";
import { compileOnce } from "../../db/compile-once.js";
import { compilePage } from "../../db/paging.js";
import { updateRow } from "../../db/rows.js";

const present = ({ dueAt, ...row }) => ({ ...row, read: row.read === 1, moved: row.moved === 1 });

const countUnread = compileOnce((ctx) => {
  const unread = selectInReach(ctx, "notices")
    .select("memberId")
    .where("read", "=", sql.lit(0))
    .limit(MAX_UNREAD_COUNTED);
  return ctx.db.selectFrom(unread.as("unread")).select((eb) => eb.fn.countAll().as("unreadCount"));
});

const readNotices = compilePage(
  (ctx, after) => {
    const notices = selectInReach(ctx, "notices").selectAll();
    return after ? notices.where("id", ">", after) : notices;
  },
  { keys: ["id"], present },
);

export const listNotices = async (ctx, { after, ...page }) => {
  const [{ items, nextCursor }, [{ unreadCount }]] = await Promise.all([
    readNotices(ctx, page, after),
    countUnread(ctx),
  ]);
  return { items, nextCursor, unreadCount };
};

export const getNotice = async (ctx, id) => present(await findInReach(ctx, "notices", id));

export const markNoticeRead = async (ctx, id) => {
  await findInReach(ctx, "notices", id);
  return present(await updateRow(ctx.db, "notices", id, { read: 1 }));
};

export const markAllNoticesRead = async ({ db, caller }) => {
  await db
    .updateTable("notices")
    .set({ read: 1 })
    .where(reachOf(caller, "notices"))
    .where("read", "=", sql.lit(0))
    .execute();
  return { unreadCount: 0 };
};
