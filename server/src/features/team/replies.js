import { count, flag, named, pageOf, shape } from "../../replies/shapes.js";
import { member } from "../members/replies.js";

export const teamMember = named("Member", { ...member.shape, openLeads: count, hasWorked: flag });
export const teamPage = pageOf(teamMember);
export const reassignment = teamMember.extend({ reassigned: count });
export const assignment = shape({ assigned: count });
