import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { EventEmitter, once } from "node:events";
import { rmSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { STAFF } from "../server/test/support/business.js";
import { assertRefused } from "../server/test/support/client.js";
import { makePdf, sendFile, uploadPdf } from "../server/test/support/files.js";
import { makeUnit } from "../server/test/support/inventory.js";
import { assertNothingHalfDone } from "./support/consistency.js";
import { createInstallation, inDays, sharedPostgres } from "./support/installation.js";
import { PROGRAM } from "./support/processes.js";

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

// The server gets a small disk of its own, holding what DATA_DIR held, that no one else sees.
const IN_OWN_MOUNTS = ["unshare", "--map-root-user", "--mount"];
const ON_SMALL_DISK = [
  ...IN_OWN_MOUNTS,
  "sh",
  "-c",
  'cd "$DATA_DIR" && mount -t tmpfs -o size=8m tmpfs "$DATA_DIR" && cp -a . "$DATA_DIR" && exec "$@"',
  "sh",
  ...PROGRAM,
];
const canMount = spawnSync(IN_OWN_MOUNTS[0], [...IN_OWN_MOUNTS.slice(1), "true"]).status === 0;

test(
  "a full disk gives a clear error, reading goes on, and writing resumes when there is room",
  { skip: !canMount && "needs Linux, with unshare and user namespaces" },
  async (t) => {
    const installation = await createInstallation(t);
    await installation.addStaff(STAFF);
    const server = await installation.serve({ program: ON_SMALL_DISK });
    const business = await installation.businessOn(server, { addStaff: () => undefined });
    const owner = await business.firm();

    const ballast = `/proc/${server.pid}/root${installation.environment.DATA_DIR}/ballast`;
    assert.throws(() => writeFileSync(ballast, Buffer.alloc(8 << 20)), { code: "ENOSPC" });
    const add = () => owner.post("/leads", { name: "Buyer", phone: business.newPhone() });
    for (const reply of [
      ...(await Promise.all([add(), add()])),
      await sendFile(owner, await makePdf()),
    ]) {
      assert.match(assertRefused(reply, 503, "storage_full").message, /disk is full/);
    }
    assert.deepEqual((await owner.ok.get("/leads")).items, []);

    rmSync(ballast);
    assert.equal((await add()).status, 201);
    await owner.ok.get(await uploadPdf(owner));
    assert.equal((await owner.ok.get("/leads")).items.length, 1);
  },
);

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
  await sleep(300);
  sending.end(JSON.stringify({ name: "Asha", phone: "9876543210" }));

  const [response] = await once(sending, "response");
  assert.deepEqual([response.statusCode, (await json(response)).name], [201, "Asha"]);
  assert.equal((await ended).status, 0);
});
