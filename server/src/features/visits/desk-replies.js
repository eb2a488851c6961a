import * as z from "zod";
import {
  count,
  date,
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
import { project, visitRules } from "../projects/replies.js";
import { deskFacts, deskFlags, projectChoices, site, tour, visit, visitDetail } from "./replies.js";

const deskVisit = named("DeskVisit", { ...visit.shape, ...deskFacts });
const problem = shape({ code: text, message: text });

export const requestQueue = pageOf(deskVisit, {
  total: count,
  projects: listOf(partOf(project, ["id", "name"], { waiting: count })),
});

export const bulkOutcome = shape({
  doneIds: listOf(id),
  refused: listOf(
    problem.extend({
      id,
      ...onlyFor("`stale`", { current: visitDetail, changed: listOf(text) }),
      ...onlyFor("`visit_exists`", { visitId: id }),
      ...onlyFor("a refusal of the time", { nearest: listOf(instant) }),
    }),
  ),
});
export const confirmations = bulkOutcome.extend({ confirmedIds: listOf(id) });

export const SELECTED_FIELDS = [
  ...["id", "version", "status", "lapsed", "scheduledAt", "projectId"],
  ...["leadName", "firmName", "recordPhone", "flags"],
];
export const selection = shape({ items: listOf(partOf(deskVisit, SELECTED_FIELDS)), total: count });

export const directVisit = named("DirectVisit", {
  id,
  direct: z.literal(true),
  projectId: id,
  name: text,
  phone: text,
  attendees: count,
  status: oneOf(["completed", "cancelled"]),
  arrivedAt: instant,
  markedAt: instant,
  ...tour,
});
export const walkIn = z.union([visitDetail, directVisit]);

export const deskDay = shape({
  projects: listOf(projectChoices.element.extend({ outcomeDue: count })),
  project: site.nullable(),
  date,
  closure: text.nullable(),
  slots: listOf(
    shape({
      startsAt: instant,
      offered: flag,
      taken: count,
      capacity: count,
      visits: listOf(deskVisit),
    }),
  ),
  direct: listOf(directVisit),
  outcomeDue: shape({ items: listOf(deskVisit), total: count }),
});

export const foundVisits = shape({ items: listOf(deskVisit) });

const openVisit = partOf(
  deskVisit,
  ["id", "leadId", "projectId", "partnerId", "firmName", "scheduledAt", "attendees"],
  { phone: text },
);

export const walkInLeads = shape({
  items: listOf(
    partOf(lead, ["id", "name", "phone", "status", "partnerId", "createdAt"], {
      firmName: text,
      memberName: text,
      openVisit: openVisit.nullable(),
      flags: deskFlags,
      refusal: problem.nullable(),
    }),
  ),
});

const affected = shape({ items: listOf(deskVisit.extend({ misfit: text })), total: count });
export const rulesPreview = shape({ visitRules, affected });
export const projectWithAffected = project.extend({ affected });
