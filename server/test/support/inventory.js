let serial = 0;

/** A new unit in this project, or in a new one. */
export const makeUnit = async (world, project, details) =>
  world.staff.ok.post(`/projects/${(project ?? (await world.project())).id}/units`, {
    label: `U-${(serial += 1)}`,
    tower: "A",
    floor: 1,
    areaSqft: 950,
    price: 8_500_000,
    ...details,
  });

/** Several new units in one new project. */
export const makeUnits = async (world, count) => {
  const project = await world.project();
  return Promise.all(Array.from({ length: count }, () => makeUnit(world, project)));
};

export const tryBlock = (client, unit, lead) =>
  client.post(`/units/${unit.id}/block`, { leadId: lead.id });

export const makeBlock = (client, unit, lead) =>
  client.ok.post(`/units/${unit.id}/block`, { leadId: lead.id });

/** A clean file of this many units: 8 to a floor, and 25 floors to a tower. */
export const unitsCsv = (count) =>
  [
    "Label,Tower,Floor,Area,Price",
    ...Array.from({ length: count }, (_, index) => {
      const tower = Math.floor(index / 200) + 1;
      const floor = (Math.floor(index / 8) % 25) + 1;
      return `${tower}-${floor}0${(index % 8) + 1},${tower},${floor},950,8500000`;
    }),
  ].join("\n");
