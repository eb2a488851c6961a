import { v7 } from "uuid";
import { CLOCK_LEAP } from "../../clock.js";
import { newId } from "../../db/rows.js";

const AT_ONCE = 200;

/** Notices written while the clock was ahead would stay the newest, and hide all later ones. */
export const redateFutureNotices = async ({ db, now }) => {
  const ahead = await db
    .selectFrom("notices")
    .select("id")
    .where("id", ">", v7({ msecs: Date.now() + CLOCK_LEAP }))
    .orderBy("id")
    .limit(AT_ONCE)
    .execute();
  for (const { id } of ahead) {
    await db
      .updateTable("notices")
      .set({ id: newId(), createdAt: now })
      .where("id", "=", id)
      .execute();
  }
};
