// 0.1.0 let a flat be stored twice, under two spellings. No more can be added, so only the units
// that are marked here need to be checked against others when they are taken.
import { groupBy } from "#rules/lists";
import { findTwins } from "#rules/units";

export const up = async ({ db, addColumn }) => {
  await addColumn("units", "hadTwin", "flag?");
  const units = await db
    .selectFrom("units")
    .select(["id", "projectId", "tower", "label"])
    .execute();
  for (const inProject of groupBy(units, ({ projectId }) => projectId).values()) {
    const ids = findTwins(inProject).flatMap((twins) => twins.map(({ id }) => id));
    if (ids.length === 0) continue;
    await db.updateTable("units").set({ hadTwin: 1 }).where("id", "in", ids).execute();
  }
};
