import admin from "./admin";
import desk from "./desk";
import earnings from "./earnings";
import files from "./files";
import home from "./home";
import invitations from "./invitations";
import leads from "./leads";
import onboarding from "./onboarding";
import projects from "./projects";
import reports from "./reports";
import visits from "./visits";

// The order of the areas is the order of the Review sections.
const AREAS = [
  desk,
  onboarding,
  earnings,
  projects,
  visits,
  invitations,
  leads,
  files,
  reports,
  home,
  admin,
];

/** An entry `needs` a permission from the rules, and `when(me)` may narrow that. */
export const isOpenTo =
  (me) =>
  ({ needs, when }) =>
    (!needs || me.may(needs)) && (when?.(me) ?? true);

const openTo = (kind) => (me) => AREAS.flatMap((area) => area[kind] ?? []).filter(isOpenTo(me));

/** `{name, path, getComponent, needs, when?, options?}`. With no tabs, the first is the start. */
export const screensFor = openTo("screens");

/** `{name, getComponent}`. tabs.js says who gets which. */
export const tabScreensFor = openTo("tabs");

/** `{key, label, getComponent, needs}` */
export const reviewSectionsFor = openTo("reviewSections");

/** `{key, component, needs}`: mounted once, draws nothing, and works behind every screen. */
export const workersFor = openTo("workers");
