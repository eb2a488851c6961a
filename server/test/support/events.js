import { startReceiver } from "./receiver.js";
import { openSite } from "./visits.js";
import { worldFor } from "./world.js";

/**
 * A site whose server posts to a `receiver`. Nothing is posted until `deliver()`, which gives the
 * events that were taken since the last call. `wait(ms)` moves the real clock, which retries follow.
 */
export const siteWithReceiver = async (t, environment) => {
  const receiver = await startReceiver();
  t.after(receiver.close);
  const world = await worldFor(t, {
    environment: { ...receiver.environment, ...environment },
    expectsErrors: true,
  });
  let realNow = Date.now();
  world.clock.real = () => new Date(realNow).toISOString();
  const site = await openSite(world);
  const deliver = async () => {
    await world.app.eventSender.sendDue();
    await world.app.eventSender.whenIdle();
    return receiver.taken.splice(0);
  };
  await deliver();
  receiver.tried.length = 0;

  const runAt = (instant) => {
    world.travelTo(instant);
    return world.runDue();
  };
  return { ...site, world, receiver, deliver, runAt, wait: (ms) => void (realNow += ms) };
};

/** Sends one of the forms on a visit's pass. */
export const submitPass = (world, visit, fields) =>
  world.anonymous.post(visit.passUrl, String(new URLSearchParams(fields)), {
    "content-type": "application/x-www-form-urlencoded",
  });
