import { LEAD_STATUSES } from "#rules/leads";
import {
  flag,
  id,
  instant,
  named,
  oneOf,
  pageOf,
  rupees,
  shape,
  text,
} from "../../replies/shapes.js";

const status = oneOf(LEAD_STATUSES);

export const lead = named("Lead", {
  id,
  partnerId: id,
  ownerMemberId: id,
  ownerName: text,
  ownerIsActive: flag,
  name: text,
  phone: text,
  email: text.nullable(),
  projectId: id.nullable(),
  projectName: text.nullable(),
  budget: rupees.nullable(),
  notes: text,
  status,
  lacksVisit: flag.describe("Its status is Visit scheduled, but no visit is booked"),
  lostReason: text.nullable(),
  createdAt: instant,
  updatedAt: instant,
});
export const leadPage = pageOf(lead);

export const leadEvent = shape({
  id,
  fromStatus: status.nullable(),
  status,
  note: text.nullable(),
  at: instant,
  byName: text.nullable(),
});
