import { dutiesOf } from "../../access/caller.js";

export const presentMember = (row) => ({
  id: row.id,
  partnerId: row.partnerId,
  authUserId: row.id,
  name: row.name,
  phone: row.phone,
  role: row.role,
  active: row.active === 1,
  photoUrl: row.photoUrl,
  releasedAt: row.releasedAt,
  ...dutiesOf(row),
});
