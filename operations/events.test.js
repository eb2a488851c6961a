import assert from "node:assert/strict";
import { test } from "node:test";
import { startReceiver } from "../server/test/support/receiver.js";
import { eventually } from "./support/eventually.js";
import { createInstallation, inDays, sharedPostgres } from "./support/installation.js";

const COURSE = ["visit.requested", "visit.confirmed", "visit.cancelled"];
const postgres = sharedPostgres();

const until = (t, isDone) => eventually(t, async () => assert.ok(await isDone()));

const withReceiver = async (t, options) => {
  const receiver = await startReceiver();
  t.after(receiver.close);
  const installation = await createInstallation(t, options);
  return { receiver, installation, settings: { environment: receiver.environment } };
};

for (const database of ["SQLite", "PostgreSQL"]) {
  test(
    `on ${database}, a receiver that refuses, hangs and dies gets every event in order, though the server is killed`,
    { timeout: 180_000 },
    async (t) => {
      const isShared = database === "PostgreSQL";
      const { receiver, installation, settings } = await withReceiver(t, {
        postgres: isShared ? postgres() : undefined,
      });
      let server = await installation.serve(settings);
      if (isShared) await installation.serve(settings);
      const business = await installation.businessOn({
        transport: (sent) => server.transport(sent),
      });
      const [owner, project] = [await business.firm(), await business.project()];
      const problems = async () => (await business.anonymous.ok.get("/health")).problems;

      const visits = [];
      const playVisits = async () => {
        for (let count = 0; count < 4; count += 1) {
          const { id } = await owner.ok.post("/visits", {
            leadId: (await business.lead(owner)).id,
            projectId: project.id,
            scheduledAt: inDays(3 + visits.length, "11:00"),
            attendees: 2,
          });
          await business.staff.ok.post(`/visits/${id}/confirm`);
          await owner.ok.post(`/visits/${id}/cancel`);
          visits.push(id);
        }
      };
      for (const trouble of [500, "die", "hang"]) {
        receiver.answer = () => trouble;
        await playVisits();
        await until(t, () => receiver.tried.some(({ data }) => data.id === visits.at(-4)));
        if (trouble === 500) await until(t, async () => (await problems()).length > 0);
        await server.stop("SIGKILL");
        server = await installation.serve(settings);
      }
      receiver.close();
      await playVisits();
      await server.stop("SIGKILL");
      server = await installation.serve(settings);
      receiver.answer = () => 204;
      await receiver.reopen();

      const takenOf = (id) => receiver.taken.filter(({ data }) => data.id === id);
      await until(t, () => visits.every((id) => takenOf(id).length >= COURSE.length));
      for (const id of visits)
        assert.deepEqual(
          takenOf(id).map(({ type }) => type),
          COURSE,
        );
      await until(t, async () => (await problems()).length === 0);
    },
  );
}

test(
  "the events command tests the receiver, lists what fails and retries it",
  { timeout: 60_000 },
  async (t) => {
    const { receiver, installation, settings } = await withReceiver(t);
    const events = (...args) => installation.run(["events", ...args], settings);
    assert.match((await installation.run(["events", "test"])).stderr, /Set EVENTS_WEBHOOK_URL/);
    assert.equal((await events("test", "--to", "98765 43210")).status, 0);
    const [{ type, messages }] = receiver.taken.splice(0);
    assert.deepEqual([type, messages[0].to], ["webhook.test", "+919876543210"]);

    receiver.answer = () => 401;
    assert.deepEqual(await events("test"), {
      status: 1,
      stdout: "",
      stderr: "The receiver answered 401.\n",
    });
    const server = await installation.serve(settings);
    await (await installation.businessOn(server)).applicant();
    await until(t, async () =>
      /partner\.submitted +waiting .*answered 401/.test((await events()).stdout),
    );
    assert.match((await events("retry")).stdout, /^1 event will be tried again/);
    assert.equal((await events("retry", "unknown")).status, 1);

    receiver.answer = () => "hang";
    receiver.tried.length = 0;
    await until(t, () => receiver.tried.length > 0);
    assert.equal((await server.stop()).status, 0);
    receiver.answer = () => 204;
    await installation.serve(settings);
    await until(t, async () =>
      (await events("list", "--state", "delivered")).stdout.includes("partner.submitted"),
    );
  },
);
