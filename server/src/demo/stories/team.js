import { deactivateMember, inviteMember } from "../../features/team/service.js";
import { PEOPLE } from "../cast.js";

export const team = ({ scene, day }) => {
  const members = {};
  for (const key of ["agent", "teammate", "formerAgent"]) {
    scene(day(-95), "owner", async (ctx) => {
      members[key] = await inviteMember(ctx, PEOPLE[key]);
    });
  }
  // His two open leads are left for the owner to reassign.
  scene(day(-3, "18:30"), "owner", (ctx) => deactivateMember(ctx, members.formerAgent.id));
};
