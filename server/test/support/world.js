import { Writable } from "node:stream";
import { buildApp } from "../../src/app.js";
import { createStoppableClock } from "../../src/clock.js";
import { inTransaction } from "../../src/db/transaction.js";
import { addStaff } from "../../src/features/members/staff.js";
import { readSettings } from "../../src/settings.js";
import { openStore } from "../../src/store.js";
import { createBusiness } from "./business.js";
import { createClient, injectInto } from "./client.js";
import { createMigratedStore } from "./database.js";

const ERROR_LEVEL = 50;

/** Monday 7 January 2030, 09:00 in India. */
export const START = "2030-01-07T03:30:00.000Z";

/**
 * The real server on an empty database, with its clock stopped at `now` (null lets it run).
 * It has a signed-in `staff`, and all that `createBusiness` offers. Close it when done.
 */
export const startWorld = async (options = {}) => {
  const {
    now = START,
    environment,
    deliverCode,
    expectsErrors,
    runsTimers = true,
    ...parts
  } = options;
  const empty = await createMigratedStore();
  const settings = readSettings({ ...empty.environment, ...environment });
  const store = await openStore(settings);
  const clock = createStoppableClock(now);
  const codes = new Map();
  const logLines = [];
  const app = buildApp({
    ...store,
    clock,
    settings,
    sendCode: async (message) => {
      codes.set(message.phone, message.code);
      await deliverCode?.(message);
    },
    logStream: new Writable({
      write: (line, _encoding, done) => {
        logLines.push(String(line));
        if (!expectsErrors && JSON.parse(line).level >= ERROR_LEVEL) process.stderr.write(line);
        done();
      },
    }),
    ...parts,
  });
  await app.ready();

  let hasTravelled = false;
  const runDue = () => {
    hasTravelled = false;
    return app.runDueTimers(clock.now());
  };
  const inject = injectInto(app);
  const transport = async (request) => {
    if (hasTravelled) await runDue();
    return inject(request);
  };
  const codeFor = (phone) => codes.get(phone);
  const business = await createBusiness({
    transport,
    codeFor,
    addStaff: (person) => inTransaction(app.createContext(), (ctx) => addStaff(ctx, person)),
  });

  return {
    ...store,
    ...business,
    app,
    clock,
    settings,
    logLines,
    codeFor,
    client: (token) => createClient(transport, token),
    /** Stops the clock at another time. What is due runs before the next request, if `runsTimers`. */
    travelTo: (instant) => {
      clock.stopAt(new Date(instant).toISOString());
      hasTravelled = runsTimers;
    },
    runDue,
    close: async () => {
      await app.close();
      await empty.remove();
    },
  };
};

/** A world that closes when the test ends. */
export const worldFor = async (t, options) => {
  const world = await startWorld(options);
  t.after(world.close);
  return world;
};
