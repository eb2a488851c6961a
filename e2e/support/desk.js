import { hire } from "../../server/test/support/staff.js";
import { at, openSite } from "../../server/test/support/visits.js";
import { DESK, SMALL_PHONE, startJourney } from "./journey.js";

const ABROAD = { zone: "America/Los_Angeles", clock: at("09:00", 1) };

/** A site whose windows are in Los Angeles, with their clocks a day wrong. */
export const startAtSite = async (t, visitRules) => {
  const world = await startJourney(t);
  const site = await openSite(world, visitRules);

  const openAs = (person, usualViewport) => async (path, options) => {
    const page = await world.open(person, path, { ...ABROAD, viewport: usualViewport, ...options });
    return Object.assign(page, {
      choice: (name) => page.getByRole("radio", { name: new RegExp(`^${name}`) }),
      /** A buyer's row, or a slot by its time. */
      group: (name) => page.getByRole("group", { name, exact: true }).filter({ visible: true }),
      /** Waits until the buyer's row says this. */
      seeOn: (name, text) => page.group(name).getByText(text).waitFor(),
      pressInSheet: async (name) => {
        await page.sheet().getByRole("button", { name, exact: true }).click();
        await page.getByRole("dialog").waitFor({ state: "detached" });
      },
    });
  };

  const leadCalled = (name, details, by = site.agent) =>
    world.lead(by, { name, projectId: site.project.id, ...details });

  return {
    world,
    site,
    leadCalled,
    openDesk: openAs(site.staff, DESK),
    /** As one whose only duty is this project's desk. */
    openCounter: async (...opening) =>
      openAs(await hire(world, ["desk"], [site.project.id]), DESK)(...opening),
    openAgent: openAs(site.agent, SMALL_PHONE),
    request: async (name, when) => site.book(when, { lead: await leadCalled(name) }),
    confirmed: async (name, when) => site.bookConfirmed(when, { lead: await leadCalled(name) }),
    actionsOn: async (visit) => (await site.read(visit)).history.map(({ action }) => action),
  };
};
