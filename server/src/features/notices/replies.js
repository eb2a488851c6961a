import { count, flag, id, instant, named, pageOf, shape, text } from "../../replies/shapes.js";

export const notice = named("Notice", {
  id,
  memberId: id,
  type: text,
  targetType: text,
  targetId: id,
  itemId: id.nullable(),
  text,
  read: flag,
  moved: flag.describe("What it is about has gone to another member"),
  createdAt: instant,
});
export const noticePage = pageOf(notice, { unreadCount: count });
export const unread = shape({ unreadCount: count });
