import {
  count,
  date,
  flag,
  id,
  instant,
  listOf,
  named,
  onlyFor,
  pageOf,
  partOf,
  shape,
  text,
} from "../../replies/shapes.js";
import { lead } from "../leads/replies.js";
import { project, visitRules } from "../projects/replies.js";
import { deskFacts, deskFlags, projectChoices, site, visit, visitDetail } from "./replies.js";

const deskVisit = named("DeskVisit", { ...visit.shape, ...deskFacts });
const problem = shape({ code: text, message: text });

export const requestQueue = pageOf(deskVisit, {
  total: count,
  projects: listOf(partOf(project, ["id", "name"], { waiting: count })),
});

export const confirmations = shape({
  confirmedIds: listOf(id),
  refused: listOf(
    problem.extend({ id, ...onlyFor("`stale`", { current: visitDetail, changed: listOf(text) }) }),
  ),
});

export const deskDay = shape({
  projects: projectChoices,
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
