export const up = async ({ addColumn, createIndex }) => {
  // The firm and number whose allowance of messages this event's delivery used.
  await addColumn("events", "allowance", "text?");
  await createIndex("events", ["allowance", "timestamp"], { where: `"allowance" is not null` });
};
