import { projectSchema } from "#rules/projects";
import { createProject } from "../../features/projects/service.js";

const PROJECTS = {
  lakeside: ["Lakeside Residences", "Pune", "launched", 8_550_000, 2, "Baner Road"],
  orchard: ["Orchard Heights", "Thane", "ready", 12_500_000, 2.5, "Ghodbunder Road"],
  meadows: ["The Meadows", "Bengaluru", "upcoming", 6_400_000, 1.5, "Sarjapur Road"],
};

export const projects = ({ scene, day, ids }) => {
  Object.entries(PROJECTS).forEach(([key, details], index) => {
    const [name, city, status, startingPrice, commissionRate, road] = details;
    const project = projectSchema.parse({
      name,
      city,
      status,
      startingPrice,
      commissionRate,
      taxRate: 18,
      address: `Sample sales gallery, ${road}, ${city}`,
      deskPhone: `900000010${index}`,
    });
    scene(day(-110), "staff", async (ctx) => {
      ids.projects[key] = (await createProject(ctx, project)).id;
    });
  });
};
