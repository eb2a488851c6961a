// A buyer is known by their phone, so each change of a lead's phone is kept.
export const up = async ({ createTable, createIndex }) => {
  await createTable("phoneChanges", {
    id: "text primary",
    leadId: "text -> leads",
    fromPhone: "text",
    toPhone: "text",
    byMemberId: "text -> members",
    at: "text",
  });
  await createIndex("phoneChanges", ["leadId"]);
  await createIndex("phoneChanges", ["fromPhone"]);
};
