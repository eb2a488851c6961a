import { leadSchema } from "#rules/leads";
import { changeLeadStatus } from "../../features/lead-lifecycle/service.js";
import { createLead } from "../../features/leads/service.js";

// Key: [name, whose lead, project, budget in lakh, days ago, notes]. Visits and bookings move
// them further, in their own stories.
const LEADS = {
  aarav: ["Aarav Kulkarni", "agent", "lakeside", 110, 62, "Wants a lake-facing 3 BHK."],
  deepa: ["Deepa Menon", "owner", "orchard", 150, 55, "Loan sanctioned."],
  farhan: ["Farhan Qureshi", "teammate", "lakeside", 95, 44],
  gauri: ["Gauri Patil", "agent", "orchard", 140, 33, "Needs two parking spaces."],
  manish: ["Manish Agarwal", "owner", "lakeside", 100, 26],
  lata: ["Lata Subramanian", "agent", "lakeside", 90, 21],
  joseph: ["Joseph D'Souza", "teammate", "orchard", 135, 18, "Visits only at weekends."],
  ritu: ["Ritu Bansal", "agent", "meadows", 70, 16],
  omkar: ["Omkar Sawant", "formerAgent", "lakeside", 88, 15],
  bhavna: ["Bhavna Trivedi", "formerAgent", "meadows", 66, 14],
  sneha: ["Sneha Reddy", "agent", "lakeside", 105, 9, "Coming with her parents."],
  karan: ["Karan Malhotra", "owner", "orchard", 160, 7],
  nisha: ["Nisha Kapoor", "agent", "lakeside", 92, 5],
  tarun: ["Tarun Bhatia", "teammate", "lakeside", 98, 4],
  pooja: ["Pooja Chawla", "agent", "orchard", 130, 3],
  venkat: ["Venkataraghavan Krishnamurthy", "owner", "meadows", 75, 3, "Lives abroad."],
  zoya: ["Zoya Merchant", "agent", "lakeside", 86, 2],
  ishaan: ["Ishaan Ghosh", "agent", null, null, 1],
  arjun: ["Arjun Pillai", "owner", "lakeside", 115, 1],
  snehaAtRival: ["Sneha R", "rival", "lakeside", 100, 12],
  mohit: ["Mohit Saxena", "rival", "lakeside", 94, 10],
  yamini: ["Yamini Hegde", "rival", "orchard", 145, 6],
  harsha: ["Harsha Vardhan", "teammate", "orchard", 155, 28],
  rekha: ["Rekha Nambiar", "rival", "lakeside", 102, 19],
};

// Key: [status, days ago, reason].
const MOVES = {
  lata: ["negotiation", 3],
  ritu: ["lost", 6, "Bought elsewhere"],
  omkar: ["contacted", 13],
  venkat: ["contacted", 2],
  zoya: ["contacted", 1],
};

// Two firms bring the same buyer, so that the desk has a first visit to point out.
const phoneOf = (key) => `90000010${10 + Object.keys(LEADS).indexOf(key.replace("AtRival", ""))}`;

export const leadOwnerOf = (key) => LEADS[key][1];

export const leads = ({ scene, day, ids }) => {
  for (const [key, [name, owner, project, lakh, daysAgo, notes]] of Object.entries(LEADS)) {
    scene(day(-daysAgo, "09:00"), owner, async (ctx) => {
      const lead = leadSchema.parse({
        name,
        phone: phoneOf(key),
        email: `${key}@example.com`,
        projectId: ids.projects[project],
        budget: lakh && lakh * 100_000,
        notes,
      });
      ids.leads[key] = (await createLead(ctx, lead)).id;
    });
  }
  for (const [key, [status, daysAgo, lostReason]] of Object.entries(MOVES)) {
    scene(day(-daysAgo, "17:20"), leadOwnerOf(key), (ctx) =>
      changeLeadStatus(ctx, ids.leads[key], { status, lostReason }),
    );
  }
};
