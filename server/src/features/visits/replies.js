import * as z from "zod";
import { VISIT_STATUSES } from "#rules/visits/actions";
import { INTEREST_LABELS } from "#rules/visits/arrivals";
import { CAME_FIRST } from "#rules/visits/claims";
import { ANSWERS } from "#rules/visits/pass";
import {
  count,
  date,
  fileOf,
  flag,
  id,
  instant,
  listOf,
  named,
  oneOf,
  onlyFor,
  pageOf,
  partOf,
  shape,
  text,
} from "../../replies/shapes.js";
import { lead } from "../leads/replies.js";
import { role } from "../members/replies.js";
import { project } from "../projects/replies.js";

const status = oneOf(VISIT_STATUSES);

export const deskFlags = listOf(shape({ code: text, tone: text, message: text }));
export const deskFacts = {
  firmName: text,
  memberPhone: text,
  recordPhone: text.describe("The phone under which `GET /claims` has this visit"),
  slot: shape({ taken: count, capacity: count }),
  flags: deskFlags,
};

export const feedback = named("Feedback", {
  interest: oneOf(INTEREST_LABELS).nullable(),
  note: text.nullable(),
  host: text.nullable(),
});
export const tour = {
  feedback: feedback.nullable(),
  tourEndedAt: instant.nullable(),
};

export const visit = named("Visit", {
  id,
  leadId: id,
  leadName: text,
  leadPhone: text,
  projectId: id,
  projectName: text,
  projectCity: text,
  projectAddress: text.nullable(),
  deskPhone: text.nullable(),
  partnerId: id,
  memberId: id,
  memberName: text,
  scheduledAt: instant,
  attendees: count,
  status,
  lapsed: flag,
  version: count,
  code: text,
  passUrl: text.describe("The path of the buyer's page, which needs no token"),
  headsUp: shape({
    answer: oneOf(Object.keys(ANSWERS)),
    minutes: count.nullable(),
    from: oneOf(["buyer", "agent"]),
    at: instant,
  }).nullable(),
  note: text.nullable(),
  cancelReason: text.nullable(),
  outcomeNote: text.nullable(),
  ...tour,
  arrivedAt: instant.nullable().describe("When the buyer came"),
  markedAt: instant.nullable().describe("When the check-in or no-show was entered"),
  createdAt: instant,
});

const listedVisit = visit.extend(onlyFor("staff", deskFacts));
export const visitPage = pageOf(listedVisit);

const visitEvent = shape({
  version: count,
  action: text,
  status,
  scheduledAt: instant,
  attendees: count,
  reason: text.nullable(),
  at: instant,
  byName: text.nullable(),
  byRole: role.nullable(),
  previous: shape({ scheduledAt: instant, attendees: count }).nullable(),
});
export const visitDetail = named("VisitDetail", {
  ...listedVisit.shape,
  cameFirst: oneOf(CAME_FIRST).nullable().describe("Null until the buyer is checked in"),
  history: listOf(visitEvent),
});

const slot = shape({
  startsAt: instant,
  placesLeft: count,
  bookable: flag,
  reason: text.nullable(),
});
export const slotDays = shape({
  days: listOf(shape({ date, closure: text.nullable(), slots: listOf(slot) })),
});

export const projectChoices = listOf(partOf(project, ["id", "name", "city"]));
export const site = partOf(project, ["id", "name", "city", "address", "deskPhone", "visitRules"]);

export const plan = shape({
  visit: visit.nullable(),
  lead: partOf(lead, ["id", "name", "phone", "status"]).nullable(),
  projects: projectChoices,
  project: site.extend({ taken: z.record(text, count).describe("Parties, by slot") }).nullable(),
  leadVisits: listOf(partOf(visit, ["id", "projectId", "scheduledAt", "status"])),
  agentVisits: listOf(
    partOf(visit, ["id", "leadId", "leadName", "projectName", "scheduledAt", "status"]),
  ),
});

export const calendarFile = fileOf("text/calendar");
