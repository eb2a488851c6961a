import * as z from "zod";
import { choice, listQuery, mobile, optional, search } from "./fields.js";
import { partnerSchema } from "./partners/schemas.js";

export const INVITATION_STATUS_LABELS = {
  invited: "Not signed in",
  signed_in: "Signed in, not applied",
  joined: "Joined",
};

/** What staff may fill in for a firm. The certificate and the bank account are its owner's to give. */
export const invitationSchema = (rule) => {
  const { firmName, contactName, email, reraNumber, reraExpiry, taxId } = partnerSchema(rule).shape;
  return z.object({
    firmName,
    phone: mobile,
    contactName: optional(contactName),
    email: optional(email),
    reraNumber: optional(reraNumber),
    reraExpiry: optional(reraExpiry),
    taxId: optional(taxId),
  });
};

export const invitationListQuery = listQuery({
  search,
  status: optional(choice(["not_joined", ...Object.keys(INVITATION_STATUS_LABELS)], "a status")),
});
