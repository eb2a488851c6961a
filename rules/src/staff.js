import * as z from "zod";
import { choice, reference } from "./fields.js";
import { personSchema } from "./members.js";
import { DUTIES } from "./permissions.js";
import { countOf } from "./text.js";

export const DUTY_WORDS = {
  desk: { label: "Desk", covers: "Visit requests, check-ins and visit rules" },
  onboarding: { label: "Onboarding", covers: "Invites and reviews firms. Sees bank accounts" },
  sales: { label: "Sales", covers: "Projects, offers, bookings and reports" },
  finance: { label: "Finance", covers: "Invoices and payments. Sees bank accounts" },
  admin: { label: "Admin", covers: "Staff, their duties, and your name and logo" },
};

export const describeDuties = (duties, projectIds = null) => {
  const where = (duty) =>
    duty === "desk" && projectIds ? ` at ${countOf(projectIds.length, "project")}` : "";
  return duties.map((duty) => DUTY_WORDS[duty].label + where(duty)).join(", ");
};

const MAX_CHOSEN = 500;
const NO_DUTY = "Choose at least one duty.";

export const staffSchema = personSchema.extend({
  duties: z
    .array(choice(DUTIES, "a duty"), NO_DUTY)
    .min(1, NO_DUTY)
    .max(MAX_CHOSEN, "List each duty once.")
    .transform((chosen) => DUTIES.filter((duty) => chosen.includes(duty))),
  projectIds: z
    .array(reference("a project"), "List the desk's projects, or send null for all.")
    .max(MAX_CHOSEN, `Choose at most ${MAX_CHOSEN} projects.`)
    .transform((ids) => [...new Set(ids)].sort())
    .nullable()
    .optional(),
});

export const staffChangeSchema = staffSchema.omit({ phone: true }).partial();

/** An empty list is never read as all, and projects never seem to confine another duty. */
export const deskProjectsProblem = ({ duties, projectIds }) => {
  const problem = (message) => ({ code: "invalid", field: "projectIds", message });
  if (!projectIds) return null;
  if (!duties.includes("desk")) {
    return projectIds.length > 0 ? problem("Only the desk duty is kept to chosen projects.") : null;
  }
  return projectIds.length === 0 ? problem("Choose at least one project, or all.") : null;
};

/** Why `person`, one of `staff`, cannot be left with only these duties. Removal leaves none. */
export const lastAdminProblem = (staff, person, duties) => {
  const admins = staff.filter((one) => one.duties.includes("admin"));
  if (duties.includes("admin") || admins.length !== 1 || admins[0].id !== person.id) return null;
  return {
    code: "last_admin",
    message: `${person.name} is the only admin. Make someone else an admin first.`,
  };
};

export const hasDutyAt = ({ duties, projectIds }, duty, projectId) =>
  duties.includes(duty) && (duty !== "desk" || (projectIds?.includes(projectId) ?? true));
