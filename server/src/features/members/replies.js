import { flag, id, instant, oneOf, shape, text } from "../../replies/shapes.js";

export const role = oneOf(["owner", "member", "staff"]);

export const member = shape({
  id,
  partnerId: id.nullable(),
  authUserId: id,
  name: text,
  phone: text,
  role,
  active: flag,
  photoUrl: text.nullable(),
  releasedAt: instant.nullable(),
});
