export const up = async ({ createTable }) => {
  await createTable("visits", {
    id: "text primary",
    leadId: "text -> leads",
    projectId: "text -> projects",
    partnerId: "text -> partners",
    memberId: "text -> members",
    scheduledAt: "text",
    attendees: "integer",
    status: "text",
    version: "integer",
    createdAt: "text",
  });
};
