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
