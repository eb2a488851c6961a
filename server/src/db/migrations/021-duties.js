export const up = async ({ db, addColumn }) => {
  // For staff alone, as JSON lists. The projects are those of the desk duty, and null means all.
  await addColumn("members", "duties", "text?");
  await addColumn("members", "projectIds", "text?");

  const duties = JSON.stringify(["desk", "onboarding", "sales", "finance", "admin"]);
  await db.updateTable("members").set({ duties }).where("role", "=", "staff").execute();
};
