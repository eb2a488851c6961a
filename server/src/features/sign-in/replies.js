import { count, onlyFor, shape, text } from "../../replies/shapes.js";
import { role } from "../members/replies.js";
import { firmStatus } from "../partners/replies.js";

export const codeSent = shape({
  resendAfterSeconds: count,
  ...onlyFor("the demo", { code: text }),
});
export const session = shape({ token: text, role, partnerStatus: firmStatus.nullable() });
export const signedOut = shape({});
