export const up = async ({ db, addColumn, createTable }) => {
  // For staff alone, as JSON lists. The projects are those of the desk duty, and null means all.
  await addColumn("members", "duties", "text?");
  await addColumn("members", "projectIds", "text?");

  const duties = JSON.stringify(["desk", "onboarding", "sales", "finance", "admin"]);
  await db.updateTable("members").set({ duties }).where("role", "=", "staff").execute();

  // At most one row. `logo` is a small copy of the upload, as JSON.
  await createTable("developer", {
    id: "text primary",
    name: "text?",
    logoUrl: "text?",
    logo: "text?",
  });
  await addColumn("projects", "coverUrl", "text?");
};
