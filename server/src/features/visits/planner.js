// What is needed to choose a slot.
import { indiaDate } from "#rules/time";
import { BOOKING_HORIZON_DAYS, listDays } from "#rules/visits/slots";
import { atOwnProjects, findInReach } from "../../access/reach.js";
import { isOpenVisit } from "../../db/deadlines.js";
import { forAnyBuyer } from "./buyer.js";
import { isStaff } from "./checks.js";
import { readTaken } from "./places.js";
import {
  presentVisit,
  readLeadVisits,
  readProjectChoices,
  readSite,
  readVisit,
} from "./queries.js";

export const listSlots = async (ctx, projectId, query) => {
  const { visitRules } = await readSite(ctx, projectId);
  const run = { from: query.from ?? indiaDate(ctx.now), days: query.days };
  const taken = await readTaken(ctx, projectId, run.from, run.days);
  return {
    days: listDays({ visitRules, taken }, { ...run, now: ctx.now, overbook: isStaff(ctx) }),
  };
};

const readAgentVisits = ({ db, now, caller }, memberId) =>
  db
    .selectFrom("visits")
    .leftJoin("leads", "leads.id", "visits.leadId")
    .leftJoin("projects", "projects.id", "visits.projectId")
    .select(["visits.id", "leadId", "scheduledAt", "visits.status"])
    .select(["leads.name as leadName", "projects.name as projectName"])
    .where("visits.memberId", "=", memberId)
    .where(isOpenVisit(now))
    .where(atOwnProjects(caller))
    .execute();

/**
 * All that the visit form needs, in one reply. The app works out the slots from `project.visitRules`
 * and `project.taken` with the same rules as the server, so they keep up with the clock.
 */
export const planVisit = async (ctx, query) => {
  const { now, caller } = ctx;
  const visit = query.visitId ? presentVisit(await readVisit(ctx, query.visitId)) : null;
  const leadId = visit?.leadId ?? query.leadId;
  const lead = leadId
    ? await findInReach(query.projectId ? forAnyBuyer(ctx) : ctx, "leads", leadId)
    : null;
  const projects = await readProjectChoices(ctx);
  const isOffered = (projectId) => projects.some(({ id }) => id === projectId);
  const onlyProjectId = projects.length === 1 ? projects[0].id : null;
  const usualId = isOffered(lead?.projectId) ? lead.projectId : onlyProjectId;
  const projectId = visit?.projectId ?? query.projectId ?? usualId;
  const leadVisits = lead ? await readLeadVisits(ctx, lead.id) : [];

  return {
    visit,
    lead: lead && { id: lead.id, name: lead.name, phone: lead.phone, status: lead.status },
    projects,
    project: projectId && {
      ...(await readSite(ctx, projectId)),
      taken: await readTaken(ctx, projectId, indiaDate(now), BOOKING_HORIZON_DAYS + 1),
    },
    leadVisits: leadVisits.filter((one) => isOffered(one.projectId)),
    agentVisits: await readAgentVisits(ctx, lead?.ownerMemberId ?? caller.id),
  };
};
