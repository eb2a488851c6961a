import assert from "node:assert/strict";
import { EventEmitter, once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { assertRefused } from "../server/test/support/client.js";
import { uploadPdf } from "../server/test/support/files.js";
import { makeUnit } from "../server/test/support/inventory.js";
import { assertNothingHalfDone } from "./support/consistency.js";
import { eventually } from "./support/eventually.js";
import { createInstallation, inDays, sharedPostgres } from "./support/installation.js";

const KILLS = 20;
const KINDS = ["visits", "blocks", "bookings", "uploads"];
const postgres = sharedPostgres();

// Each keeps acting until the server dies, and notes the address of all that it acknowledged.
const workersFor = ({ business, owner, project, keep }) => {
  const create = async (path, body, collection = path) => {
    const record = await owner.ok.post(path, body);
    keep(`${collection}/${record.id}`);
    return record;
  };
  const newLead = () => create("/leads", { name: "Buyer", phone: business.newPhone() });
  let visits = 0;

  const visit = async () => {
    const scheduledAt = inDays(1 + ((visits += 1) % 55), `${10 + (visits % 9)}:00`);
    const leadId = (await newLead()).id;
    await create("/visits", { leadId, projectId: project.id, scheduledAt, attendees: 2 });
  };
  const blockAndBook = async () => {
    for (const { id } of (await owner.ok.get("/blocks?status=active")).items) {
      await owner.ok.post(`/blocks/${id}/release`);
    }
    const [{ id: leadId }, { id: unitId }] = [await newLead(), await makeUnit(business, project)];
    await create(`/units/${unitId}/block`, { leadId }, "/blocks");
    await create("/bookings", { leadId, unitId, agreementValue: 9_000_000 });
  };
  const upload = async () => keep(await uploadPdf(owner));
  return [visit, visit, blockAndBook, upload, upload];
};

const untilServerDies = async (work) => {
  try {
    for (;;) await work();
  } catch (error) {
    // fetch reports a broken connection as a TypeError with a cause.
    if (!(error instanceof TypeError && error.cause)) throw error;
  }
};

for (const database of ["SQLite", "PostgreSQL"]) {
  test(`${KILLS} kills on ${database} lose nothing acknowledged and leave nothing half done`, async (t) => {
    const installation = await createInstallation(t, {
      postgres: database === "PostgreSQL" ? postgres() : undefined,
    });
    let server = await installation.serve();
    const business = await installation.businessOn({ transport: (sent) => server.transport(sent) });
    const [owner, project] = [await business.firm(), await business.project()];
    await business.staff.ok.patch(`/projects/${project.id}/visit-rules`, { slotCapacity: 50 });
    const acknowledged = [];
    const acknowledgements = new EventEmitter();
    const keep = (url) => {
      acknowledged.push(url);
      acknowledgements.emit(url.split("/")[1]);
    };
    const workers = workersFor({ business, owner, project, keep });

    for (let kill = 0; kill < KILLS; kill += 1) {
      const working = Promise.all(workers.map(untilServerDies));
      // Each kill follows another kind of acknowledgement, by another few milliseconds.
      await Promise.race([working, once(acknowledgements, KINDS[kill % KINDS.length])]);
      await sleep(kill);
      await server.stop("SIGKILL");
      await working;
      server = await installation.serve();
    }

    for (const url of acknowledged) await owner.ok.get(url);
    await assertNothingHalfDone(installation);
  });
}

test("while PostgreSQL is down the error is clear, and the server recovers by itself", async (t) => {
  const installation = await createInstallation(t, { postgres: postgres() });
  const business = await installation.businessOn(await installation.serve());
  const owner = await business.firm();
  const add = () => owner.post("/leads", { name: "Buyer", phone: business.newPhone() });

  const inFlight = Array.from({ length: 60 }, add);
  await inFlight[0];
  postgres().stop();
  const replies = await Promise.all(inFlight);
  for (const reply of [await add(), await business.anonymous.get("/health")]) {
    assertRefused(reply, 503, "storage_away");
  }
  postgres().start();

  for (const reply of replies) {
    if (reply.status === 201) await owner.ok.get(`/leads/${reply.body.id}`);
    else assertRefused(reply, 503, "storage_away");
  }
  assert.equal((await add()).status, 201);
});

test("SIGTERM lets a request in hand finish, and then ends the process", async (t) => {
  const installation = await createInstallation(t);
  const server = await installation.serve();
  const { token } = await (await installation.businessOn(server)).firm();

  const sending = request(`${server.origin}/leads`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(sending, "continue");
  const ended = server.stop("SIGTERM");
  // It has begun to stop once it takes no new connection.
  await eventually(t, () => assert.rejects(fetch(`${server.origin}/health`)));
  sending.end(JSON.stringify({ name: "Asha", phone: "9876543210" }));

  const [response] = await once(sending, "response");
  assert.deepEqual([response.statusCode, (await json(response)).name], [201, "Asha"]);
  assert.equal((await ended).status, 0);
});
