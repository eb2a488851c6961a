export const up = async ({ createTable, createIndex }) => {
  await createTable("projects", {
    id: "text primary",
    name: "text",
    city: "text",
    status: "text",
    startingPrice: "paise",
    commissionRate: "real",
    taxRate: "real",
    address: "text?",
    deskPhone: "text?",
    visitRules: "text",
    searchKey: "text",
    createdAt: "text",
  });

  await createTable("units", {
    id: "text primary",
    projectId: "text -> projects",
    label: "text",
    tower: "text",
    floor: "integer",
    areaSqft: "real",
    price: "paise",
    state: "text",
    searchKey: "text",
  });
  await createIndex("units", ["projectId", "searchKey"], { unique: true });
  await createIndex("units", ["projectId", "state"]);
  await createIndex("units", ["projectId", "tower", "floor", "label"]);
};
