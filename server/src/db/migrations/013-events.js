export const up = async ({ db }) => {
  // Which collateral or update of its project a notice is about.
  await db.schema.alterTable("notices").addColumn("itemId", "text").execute();
};
