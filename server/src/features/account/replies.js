import { NOTICE_TOPICS } from "#rules/notices";
import { listOf, named, oneOf } from "../../replies/shapes.js";
import { invitedDetails } from "../invitations/replies.js";
import { member } from "../members/replies.js";
import { ownFirm } from "../partners/replies.js";

export const self = named("Self", { ...member.shape, mutedTopics: listOf(oneOf(NOTICE_TOPICS)) });
export const account = named("Account", {
  member: self,
  partner: ownFirm.nullable(),
  invitation: invitedDetails.nullable().describe("What staff filled in, until the firm applies"),
});
