import { DUTIES } from "#rules/permissions";
import { flag, id, instant, listOf, oneOf, onlyFor, shape, text } from "../../replies/shapes.js";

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
  ...onlyFor("staff", {
    duties: listOf(oneOf(DUTIES)),
    projectIds: listOf(id).nullable().describe("The projects of the desk duty. Null is all"),
  }),
});
