import { blockUnit, releaseBlock } from "../../features/blocks/service.js";
import { createUnit } from "../../features/units/service.js";
import { leadOwnerOf } from "./leads.js";

// Labels run "A-101" to "A-1204": tower, floor, then the flat's place on its floor.
const LAYOUTS = {
  lakeside: { towers: ["A", "B", "C"], floors: 12, areas: [950, 950, 1120, 1240], rate: 9000 },
  orchard: { towers: ["A", "B"], floors: 10, areas: [1000, 1000, 1180, 1320], rate: 12_500 },
  meadows: { towers: ["A", "B"], floors: 6, areas: [800, 800, 920, 1050], rate: 8000 },
};
const RISE_PER_FLOOR = 50;

const unitsOf = ({ towers, floors, areas, rate }) =>
  towers.flatMap((tower) =>
    Array.from({ length: floors }, (_, index) => index + 1).flatMap((floor) =>
      areas.map((areaSqft, place) => ({
        label: `${tower}-${floor}0${place + 1}`,
        tower,
        floor,
        areaSqft,
        price: areaSqft * (rate + (floor - 1) * RISE_PER_FLOOR),
      })),
    ),
  );

export const inventory = ({ scene, day, minutesAgo, ids }) => {
  for (const [key, layout] of Object.entries(LAYOUTS)) {
    scene(day(-105), "staff", async (ctx) => {
      for (const unit of unitsOf(layout)) {
        ids.units[`${key}/${unit.label}`] = (await createUnit(ctx, ids.projects[key], unit)).id;
      }
    });
  }

  const blockIds = {};
  const block = (at, lead, unit) =>
    scene(at, leadOwnerOf(lead), async (ctx) => {
      blockIds[lead] = (await blockUnit(ctx, ids.units[unit], { leadId: ids.leads[lead] })).id;
    });

  block(day(-6, "12:10"), "sneha", "lakeside/B-1103");
  block(day(-4, "11:40"), "karan", "orchard/B-904");
  scene(day(-4, "18:05"), leadOwnerOf("karan"), (ctx) => releaseBlock(ctx, blockIds.karan));

  // Skyline holds two, which leaves room for one more.
  block(minutesAgo(19 * 60), "lata", "lakeside/A-202");
  block(minutesAgo(95), "karan", "orchard/B-903");
  block(minutesAgo(300), "mohit", "lakeside/A-104");
};
