import { after, before, describe } from "node:test";
import { atIndiaTime, indiaDate, shiftDate, shiftInstant } from "#rules/time";
import { START, startWorld } from "./world.js";

const SERVER_ZONES = ["UTC", "Asia/Kolkata", "America/Los_Angeles"];

/** An India time, such as `11:00` or `09:00:01`, on the Monday that a world starts or days later. */
export const at = (clock, days = 0) =>
  shiftInstant(
    atIndiaTime(shiftDate(indiaDate(START), days), clock.slice(0, 5)),
    Number(clock.slice(6)) * 1000,
  );

/** A new firm with an agent and a new project, with the clock back at the start. */
export const openSite = async (world, visitRules) => {
  world.travelTo(START);
  const { staff } = world;
  const owner = await world.firm();
  const agent = await world.member(owner);
  const project = await world.project({ address: "Baner Road, Pune", deskPhone: "9000000100" });
  const setRules = (rules) => staff.ok.patch(`/projects/${project.id}/visit-rules`, rules);
  if (visitRules) await setRules(visitRules);

  /** Asks for a visit, for a new lead unless one is given. Gives the whole reply. */
  const ask = async (scheduledAt, { by = agent, lead, headers, ...details } = {}) => {
    const { id: leadId } = lead ?? (await world.lead(by));
    const request = { leadId, projectId: project.id, scheduledAt, attendees: 2, ...details };
    return by.post("/visits", request, headers);
  };
  const act = (client, visit, action, body) => client.post(`/visits/${visit.id}/${action}`, body);
  const insist = (client, visit, action, body) =>
    client.ok.post(`/visits/${visit.id}/${action}`, body);
  const book = async (...request) => {
    const { status, body } = await ask(...request);
    if (status !== 201) throw new Error(`The visit was refused: ${JSON.stringify(body)}`);
    return body;
  };
  const slotsOn = async (date) =>
    (await agent.ok.get(`/projects/${project.id}/slots?from=${date}&days=1`)).days[0].slots;

  return {
    ...{ staff, owner, agent, project, setRules, ask, book, act, insist, slotsOn },
    travelTo: world.travelTo,
    bookConfirmed: async (...request) => insist(staff, await book(...request), "confirm"),
    read: (visit) => staff.ok.get(`/visits/${visit.id}`),
    leadStatus: async (visit) => (await staff.ok.get(`/leads/${visit.leadId}`)).status,
    placesLeft: async (startsAt) =>
      (await slotsOn(indiaDate(startsAt))).find((slot) => slot.startsAt === startsAt).placesLeft,
    walkIn: (leadId, details) =>
      staff.post("/visits/walk-in", { leadId, projectId: project.id, ...details }),
    /** A client's notices about a visit, oldest first. */
    noticesOf: async (client, visit) =>
      (await client.ok.get("/notices?limit=200")).items
        .filter((notice) => notice.targetId === visit.id)
        .reverse(),
  };
};

/** One world for the tests of a file or suite. Gives a function that returns it. */
export const sharedWorld = () => {
  let world;
  before(async () => (world = await startWorld()));
  after(() => world.close());
  return () => world;
};

/** Runs a suite once with the server in each zone. */
export const inEachZone = (defineTests) => {
  for (const zone of SERVER_ZONES) {
    describe(`with the server in ${zone}`, () => {
      before(() => {
        process.env.TZ = zone;
      });
      defineTests(sharedWorld());
    });
  }
};
