import { INVITATION_STATUS_LABELS } from "#rules/invitations";
import {
  count,
  date,
  id,
  instant,
  named,
  oneOf,
  pageOf,
  shape,
  text,
} from "../../replies/shapes.js";

export const invitedDetails = shape({
  firmName: text,
  contactName: text.nullable(),
  email: text.nullable(),
  reraNumber: text.nullable(),
  reraExpiry: date.nullable(),
  taxId: text.nullable(),
});

export const invitation = named("Invitation", {
  id,
  phone: text,
  ...invitedDetails.shape,
  status: oneOf(INVITATION_STATUS_LABELS),
  partnerId: id.nullable().describe("The firm that its number has joined"),
  createdAt: instant,
});

export const invitationPage = pageOf(invitation, {
  counts: shape({ invited: count, signed_in: count, joined: count }),
});
