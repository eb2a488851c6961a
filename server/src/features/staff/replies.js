import { named, pageOf } from "../../replies/shapes.js";
import { member } from "../members/replies.js";

export const staffMember = named("StaffMember", member.shape);
export const staffPage = pageOf(staffMember);
