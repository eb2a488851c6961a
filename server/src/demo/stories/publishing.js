import { formatRupees } from "#rules/money";
import {
  publishCollateral,
  publishOffer,
  publishUpdate,
} from "../../features/publishing/service.js";
import { getProject } from "../../features/projects/service.js";
import { listUnits } from "../../features/units/service.js";
import { storeUpload } from "../../features/uploads/service.js";
import { sampleImage, samplePdf } from "../sample-files.js";

const brochure = (_ctx, { name, address, startingPrice }) =>
  samplePdf({
    title: name,
    lines: [
      `2 and 3 BHK homes from ${formatRupees(startingPrice)}.`,
      "Clubhouse, pool, children's play area and two levels of parking.",
      address,
    ],
  });

const priceSheet = async (ctx, { id, name }) => {
  const { items } = await listUnits(ctx, { projectId: id, limit: 48 });
  return samplePdf({
    title: `${name}: price sheet`,
    lines: items.map(
      (unit) => `${unit.label}, ${unit.areaSqft} sq ft, ${formatRupees(unit.price)}`,
    ),
  });
};

const floorPlan = (_ctx, { name }) => sampleImage({ title: `${name}: 2 BHK`, scene: "plan" });

// [project, days ago, title, kind, how its file is made]
const FILES = [
  ["lakeside", 103, "Brochure", "pdf", brochure],
  ["lakeside", 102, "2 BHK floor plan", "image", floorPlan],
  ["lakeside", 11, "Price sheet, Tower A", "pdf", priceSheet],
  ["orchard", 103, "Brochure", "pdf", brochure],
  ["meadows", 101, "Brochure", "pdf", brochure],
];

// [project, days ago, title, body]
const UPDATES = [
  [
    "lakeside",
    40,
    "Tower A is topped out",
    "The twelfth slab is cast. Brickwork has reached the eighth floor.",
  ],
  [
    "lakeside",
    5,
    "The show flat is open",
    "Buyers can now see a furnished 3 BHK beside the sales gallery.",
  ],
  [
    "orchard",
    20,
    "Occupancy certificate received",
    "Both towers are ready. Possession follows within 30 days of the last payment.",
  ],
  [
    "meadows",
    13,
    "Site levelling has begun",
    "Please bring buyers in by the north gate, and ask them to wear closed shoes.",
  ],
];

// [project, days ago, days left, title, body]
const OFFERS = [
  [
    null,
    45,
    -15,
    "Festive season: no floor rise",
    "Buyers pay no floor rise on any home booked during the offer.",
  ],
  [
    null,
    8,
    40,
    "Book with 5% down",
    "Buyers pay 5% at booking and the next instalment after 90 days.",
  ],
  [
    "lakeside",
    2,
    21,
    "Free modular kitchen on 3 BHK homes",
    "Every 3 BHK booked at Lakeside Residences during the offer comes with a fitted kitchen.",
  ],
];

export const publishing = ({ scene, aside, day, date, ids }) => {
  for (const [key, daysAgo, title, kind, makeFile] of FILES) {
    let url;
    aside(day(-daysAgo), "staff", async (ctx) => {
      const file = await makeFile(ctx, await getProject(ctx, ids.projects[key]));
      ({ url } = await storeUpload(ctx, [file]));
    });
    scene(day(-daysAgo, "10:05"), "staff", (ctx) =>
      publishCollateral(ctx, { projectId: ids.projects[key], title, kind, url }),
    );
  }

  scene(day(-101), "staff", (ctx) =>
    publishCollateral(ctx, {
      projectId: ids.projects.lakeside,
      title: "Walk-through (sample link)",
      kind: "video",
      url: "https://example.com/lakeside-walk-through",
    }),
  );

  for (const [key, daysAgo, title, body] of UPDATES) {
    scene(day(-daysAgo, "15:00"), "staff", (ctx) =>
      publishUpdate(ctx, { projectId: ids.projects[key], title, body }),
    );
  }

  for (const [key, daysAgo, daysLeft, title, body] of OFFERS) {
    scene(day(-daysAgo, "11:00"), "staff", (ctx) =>
      publishOffer(ctx, {
        projectId: ids.projects[key],
        title,
        body: `${body} This is a sample offer.`,
        validUntil: date(daysLeft),
      }),
    );
  }
};
