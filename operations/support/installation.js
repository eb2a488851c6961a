import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { after, before } from "node:test";
import { atIndiaTime, indiaDate, shiftDate } from "#rules/time";
import { startPostgres } from "../../scripts/support/postgres.js";
import { connectDatabase } from "../../server/src/db/open.js";
import { layoutOf } from "../../server/src/store.js";
import { createBusiness } from "../../server/test/support/business.js";
import { createEmptyStore } from "../../server/test/support/database.js";
import { runCommand, startServer } from "./processes.js";

export const inDays = (days, clock) => atIndiaTime(shiftDate(indiaDate(Date.now()), days), clock);

const startGateway = async () => {
  const codes = new Map();
  const server = createServer(async (request, response) => {
    const { phone, code } = await json(request);
    codes.set(phone, code);
    response.end();
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  return { server, codes, url: `http://127.0.0.1:${server.address().port}/` };
};

/** A PostgreSQL for the tests of one file. Gives a function that returns it. */
export const sharedPostgres = (options) => {
  let postgres;
  before(async () => (postgres = await startPostgres(options)));
  after(() => postgres.remove());
  return () => postgres;
};

/**
 * An empty store and a code gateway, on which real processes are run; all of it goes when the
 * test ends. It is on SQLite unless given a PostgreSQL.
 */
export const createInstallation = async (t, { postgres, ...usual } = {}) => {
  const store = await createEmptyStore(postgres?.url ?? "");
  const gateway = await startGateway();
  const environment = { ...store.environment, OTP_WEBHOOK_URL: gateway.url };
  const layout = layoutOf(environment.DATA_DIR);
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop("SIGKILL")));
    gateway.server.close();
    await store.remove();
  });

  const optionsWith = (options) => ({
    ...usual,
    ...options,
    environment: { ...environment, ...options?.environment },
  });
  const run = (args, options) => runCommand(args, optionsWith(options));
  const insist = async (args, options) => {
    const { status, stdout, stderr } = await run(args, options);
    assert.equal(status, 0, stderr);
    return stdout;
  };
  const codeFor = (phone) => gateway.codes.get(phone);
  const addStaff = ({ name, phone }) => insist(["staff", "add", "--name", name, "--phone", phone]);

  return {
    environment,
    layout,
    run,
    insist,
    codeFor,
    addStaff,
    serve: async (options) => {
      servers.push(await startServer(["serve"], optionsWith(options)));
      return servers.at(-1);
    },
    /** All that `createBusiness` offers, over a server or anything else with a `transport`. */
    businessOn: ({ transport }, parts) =>
      createBusiness({ transport, codeFor, addStaff, ...parts }),
    withDatabase: async (work) => {
      const db = connectDatabase({ url: environment.DATABASE_URL, path: layout.database });
      try {
        return await work(db);
      } finally {
        await db.destroy();
      }
    },
  };
};

/** Options for `serve` that load a module of this folder first. */
export const preloading = (file, environment) => ({
  environment: { NODE_OPTIONS: `--import=${new URL(file, import.meta.url)}`, ...environment },
});

/** Options for `serve` that stop the server's clock at an instant. */
export const stoppedAt = (instant) => preloading("stopped-clock.js", { STOPPED_AT: instant });
