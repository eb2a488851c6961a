// A firm has one lead for a number.

export const selectFirmLeads = (db, partnerId) =>
  db
    .selectFrom("leads")
    .innerJoin("members", "members.id", "leads.ownerMemberId")
    .select(["leads.id", "leads.name", "leads.phone", "leads.status", "leads.ownerMemberId"])
    .select(["members.name as ownerName", "members.active as ownerIsActive"])
    .where("leads.partnerId", "=", partnerId);

/** Names the buyer only to someone who may open the lead, and says how to go on with it. */
export const duplicateMessage = (caller, lead) => {
  const { name, ownerName, status } = lead;
  if (caller.role === "owner" || caller.id === lead.ownerMemberId) {
    return `${name} is already a lead with this number.`;
  }
  if (lead.ownerIsActive || status === "booked") {
    return `${ownerName} already has a lead with this number.`;
  }
  const step = status === "lost" ? "reopen it and assign it" : "assign it";
  return `${ownerName}, who has left, had a lead with this number. Ask your firm's owner to ${step} to you.`;
};
