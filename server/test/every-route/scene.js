import { DUTIES } from "#rules/permissions";
import { makeEverything } from "../support/everything.js";
import { makePdf, multipartOf, uploadPdf } from "../support/files.js";
import { storeReading } from "../support/readings.js";
import { firmOf } from "../support/partners.js";
import { hire } from "../support/staff.js";
import { at } from "../support/visits.js";
import { startWorld } from "../support/world.js";

// From here on every transaction is undone after it has given its result, so that each request
// meets the same records.
const undoEveryChange = (db) => {
  const begin = db.startTransaction.bind(db);
  db.transaction = () => ({
    execute: async (work) => {
      const transaction = await begin().execute();
      try {
        return await work(transaction);
      } finally {
        await transaction.rollback().execute();
      }
    },
  });
};

const makeOutsiders = async (world) => {
  const { staff } = world;
  const renewing = await world.firm({ reraExpiry: "2030-01-08" });
  const [suspended, rejected] = [await world.firm(), await world.applicant()];
  await staff.ok.post(`/partners/${suspended.partnerId}/suspend`, { reason: "Dues" });
  await staff.ok.post(`/partners/${rejected.partnerId}/reject`, { reason: "Blurred" });
  return {
    noToken: world.anonymous,
    newNumber: await world.signIn(),
    pending: await world.applicant(),
    rejected,
    renewing,
    suspended,
    rival: await world.firm(),
  };
};

/** One member of staff for each duty, each with a `file` to attach, and a desk at another project. */
const hireForEachDuty = async (world) => {
  const byDuty = {};
  for (const duty of DUTIES) {
    const person = await hire(world, [duty]);
    byDuty[duty] = { ...person, file: await uploadPdf(person) };
  }
  return { byDuty, deskElsewhere: await hire(world, ["desk"], [(await world.project()).id]) };
};

/** Every kind of caller, and a record for every route to act on. */
export const setScene = async () => {
  const world = await startWorld({ environment: { REQUESTS_PER_MINUTE: "1000000" } });
  const { staff } = world;
  const outsiders = await makeOutsiders(world);
  world.travelTo(at("09:00", 2));
  const hired = await hireForEachDuty(world);
  const records = await makeEverything(world, world.clock.now());
  const { owner, member, project } = records;

  const [teammate, deactivated] = [await world.member(owner), await world.member(owner)];
  await owner.ok.post(`/members/${deactivated.id}/deactivate`);
  const [freshLead, lostLead] = [await world.lead(member), await world.lead(member)];
  await member.ok.post(`/leads/${lostLead.id}/status`, { status: "lost", lostReason: "Budget" });
  const missedVisit = await member.ok.post("/visits", {
    leadId: (await world.lead(member)).id,
    projectId: project.id,
    scheduledAt: at("11:00", 2),
    attendees: 1,
  });
  await staff.ok.post(`/visits/${missedVisit.id}/confirm`);
  world.travelTo(at("12:00", 2));

  const callers = { ...outsiders, deactivated, member, teammate, owner, staff };
  const scene = {
    ...records,
    ...hired,
    ...callers,
    ...{ world, callers, freshLead, lostLead, missedVisit },
    directVisit: await staff.ok.post("/visits/walk-in", {
      projectId: project.id,
      name: "Om Rao",
      phone: "9812300046",
      direct: true,
    }),
    invitation: await staff.ok.post("/invitations", {
      firmName: "Rao Realty",
      phone: "9812300047",
    }),
    notice: (await member.ok.get("/notices")).items[0],
    waitingSubmission: (await firmOf(outsiders.pending)).submission,
    rejectedSubmission: (await firmOf(outsiders.rejected)).submission,
    application: await world.application(outsiders.newNumber),
    ownersFile: await uploadPdf(owner),
    staffFile: await uploadPdf(staff),
    form: await multipartOf(await makePdf()),
  };
  await storeReading(world, owner.sent.reraDocUrl);
  await world.runDue();
  undoEveryChange(world.db);
  return scene;
};

/** The parts of a row's request, with the route's `{id}` filled in. */
export const requestOf = ([route, describe], scene) => {
  const [method, path] = route.split(" ");
  const { id, picture, query, body, headers } = describe?.(scene) ?? {};
  return {
    method,
    path: path.replace("{id}", id).replace("{picture}", picture),
    query,
    body,
    headers,
  };
};

export const send = (caller, { method, path, query, body, headers }) =>
  caller.send(method, query ? `${path}?${new URLSearchParams(query)}` : path, body, headers);
