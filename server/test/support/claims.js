import { makeUnit } from "./inventory.js";
import { openSite } from "./visits.js";

/** A site at which two firms have the same buyer, as the leads `ours` and `theirs`. */
export const contestBuyer = async (world, visitRules) => {
  const site = await openSite(world, visitRules);
  const { staff, project } = site;
  const rival = await world.firm({ firmName: "Keystone Estates" });
  const ours = await world.lead(site.agent);
  const { phone } = ours;
  const theirs = await world.lead(rival, { phone });
  const record = () =>
    staff.ok.get(`/claims?${new URLSearchParams({ projectId: project.id, phone })}`);
  return {
    ...{ ...site, rival, phone, ours, theirs, record },
    first: async () => (await record()).first,
    arrivals: async () => (await record()).entries.filter(({ kind }) => kind === "arrival"),
    direct: (details) =>
      site.walkIn(undefined, { name: "Ira Sen", phone, direct: true, ...details }),
    sell: async (by, lead) =>
      by.ok.post("/bookings", {
        leadId: lead.id,
        unitId: (await makeUnit(world, project)).id,
        agreementValue: 9_000_000,
      }),
    confirmSale: (booking, body) => staff.post(`/bookings/${booking.id}/confirm`, body),
  };
};
