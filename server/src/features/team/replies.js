import { count, named, pageOf } from "../../replies/shapes.js";
import { member } from "../members/replies.js";

export const teamMember = named("Member", { ...member.shape, openLeads: count });
export const teamPage = pageOf(teamMember);
export const reassignment = teamMember.extend({ reassigned: count });
