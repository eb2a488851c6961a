import * as z from "zod";
import { self } from "../features/account/replies.js";
import { booking } from "../features/bookings/replies.js";
import { developer } from "../features/developer/replies.js";
import { rowCauses } from "../features/imports/replies.js";
import { invoiceWithPayee } from "../features/invoices/replies.js";
import { leadDetail } from "../features/lead-lifecycle/replies.js";
import { firmDetail } from "../features/partners/replies.js";
import { project, visitRules } from "../features/projects/replies.js";
import { staffMember } from "../features/staff/replies.js";
import { teamMember } from "../features/team/replies.js";
import { unit } from "../features/units/replies.js";
import { feedback, visitDetail } from "../features/visits/replies.js";
import { count, id, instant, listOf, named, shape, text } from "./shapes.js";

const current = z.union([
  ...[self, teamMember, staffMember, developer, firmDetail, project, visitRules, unit],
  ...[leadDetail, visitDetail, feedback, booking, invoiceWithPayee],
]);

const details = shape({
  fields: z.record(text, text).describe("A message for each field at fault"),
  current: current.describe("With `stale`: the record as it now is"),
  changed: listOf(text).describe("With `stale`: the fields that are not as the sender saw them"),
  nearest: listOf(instant).describe("Free slots near a refused time"),
  badRows: rowCauses,
  sheets: listOf(text).describe("With `which_sheet`: those that have the columns"),
  leadId: id.describe("The lead that is in the way"),
  visitId: id.describe("The visit that is in the way"),
  memberId: id.describe("The member who is in the way"),
  projectId: id.describe("With `rival_claim`: whose record, with `phone`, shows the claim"),
  phone: text,
  retryAfter: count.describe("Seconds to wait"),
  renewalToken: text.describe("Lets the owner of an expired firm renew"),
});

export const refusal = named("Refusal", {
  code: text,
  message: text.describe("Fit to show"),
  ...details.partial().shape,
});
