import { editDeveloper } from "../../features/developer/service.js";
import { addStaff } from "../../features/members/staff.js";
import { markAllNoticesRead } from "../../features/notices/service.js";
import { PEOPLE } from "../cast.js";
import { earnings } from "./earnings.js";
import { firms } from "./firms.js";
import { inventory } from "./inventory.js";
import { invitations } from "./invitations.js";
import { leads } from "./leads.js";
import { projects } from "./projects.js";
import { publishing } from "./publishing.js";
import { team } from "./team.js";
import { visits } from "./visits.js";

export const staff = ({ scene, day }) =>
  scene(day(-120), "staff", (ctx) => addStaff(ctx, PEOPLE.staff));

const office = ({ scene, day }) =>
  scene(day(-119), "staff", async (ctx) => {
    await editDeveloper(ctx, { name: "Sample Developers" });
    await addStaff(ctx, { ...PEOPLE.reception, duties: ["desk"] });
    await addStaff(ctx, { ...PEOPLE.accounts, duties: ["finance"] });
  });

const olderNoticesRead = ({ scene, day }) => {
  for (const key of ["staff", "reception", "accounts", "owner", "agent", "teammate"]) {
    scene(day(-1, "09:00"), key, markAllNoticesRead);
  }
};

export const stories = [
  staff,
  office,
  projects,
  inventory,
  publishing,
  firms,
  invitations,
  team,
  leads,
  visits,
  earnings,
  olderNoticesRead,
];
