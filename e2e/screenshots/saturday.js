import { atIndiaTime, shiftDate } from "#rules/time";

const DATE = "2027-01-23";
export const SATURDAY = atIndiaTime(DATE, "11:20");

// [buyer, agent, days from Saturday, time, party, confirmed]. The sample's own week is quieter.
const MORE_VISITS = [
  ["Neha Bhosale", "teammate", 0, "13:30", 3, true],
  ["Sanjay Kamat", "owner", 0, "13:30", 2, true],
  ["Farida Khan", "rival", 0, "14:00", 4, false],
  ["Rahul Dixit", "teammate", 0, "16:00", 2, true],
  ["Asmita Gokhale", "rival", 1, "11:00", 2, true],
  ["Dev Narang", "teammate", 1, "11:30", 2, true],
  ["Leela Thomas", "rival", 1, "11:30", 3, true],
  ["Vivek Rane", "owner", 1, "11:30", 2, true],
  ["Tara Sethi", "rival", 1, "10:30", 2, true],
];

/** The sample's records that the scenes open. */
export const findRecords = async (journey) => {
  const staff = await journey.as("staff");
  const find = async (path, wanted) => {
    const { items } = await staff.ok.get(`${path}?limit=200`);
    const found = items.find((item) =>
      Object.entries(wanted).every(([field, value]) => item[field] === value),
    );
    if (!found) throw new Error(`The sample data has no ${path} like ${JSON.stringify(wanted)}.`);
    return found;
  };

  return {
    project: await find("/projects", { name: "Lakeside Residences" }),
    leadToVisit: await find("/leads", { name: "Zoya Merchant" }),
    leadAtTwoFirms: await find("/leads", { name: "Sneha Reddy" }),
    confirmedVisit: await find("/visits", { leadName: "Sneha Reddy", status: "confirmed" }),
    waitingFirm: await find("/partners", { status: "pending" }),
    bookingToInvoice: await find("/bookings", { leadName: "Manish Agarwal" }),
    partPaidInvoice: await find("/invoices", { status: "approved" }),
  };
};

export const crowdTheWeekend = async (journey, { project }) => {
  const staff = await journey.as("staff");
  for (const [index, [name, who, days, clock, attendees, confirmed]] of MORE_VISITS.entries()) {
    const agent = await journey.as(who);
    const projectId = project.id;
    const lead = await agent.ok.post("/leads", { name, phone: `90000020${10 + index}`, projectId });
    const scheduledAt = atIndiaTime(shiftDate(DATE, days), clock);
    const request = { leadId: lead.id, projectId, scheduledAt, attendees };
    const visit = await agent.ok.post("/visits", request);
    if (confirmed) await staff.ok.post(`/visits/${visit.id}/confirm`, {});
  }
};
