// Nearly every file opens in the quick lane. One that proves heavy there starts again in the slow
// lane, where it holds up only other heavy files.
import { setTimeout as pause } from "node:timers/promises";
import { FILE_PROBLEMS } from "#rules/files";
import { createTurns } from "../../../turns.js";
import { turnOf } from "../intake.js";
import { createChildInspector } from "./child.js";
import { QUICK_LANE, SLOW_LANE } from "./limits.js";

const createLane = (limits) => {
  const inTurn = createTurns();
  const inspect = createChildInspector();
  let rest;
  return (path, caller, unwanted) =>
    inTurn(turnOf(caller), async () => {
      await rest;
      if (unwanted?.aborted) return { problem: FILE_PROBLEMS.cutOff };
      const result = await inspect(path, limits, unwanted);
      rest = pause((result.bytes ?? 0) / limits.bytesPerMillisecond);
      return result;
    });
};

const [quickLane, slowLane] = [QUICK_LANE, SLOW_LANE].map(createLane);
const afterOwnFiles = createTurns({ places: Infinity });

/**
 * Opens the file at `path`, and replaces a picture with its cleaned copy. Gives
 * `{kind, bytes, pages, text}`, or `{problem}` with a message for the caller. It gives up once
 * `unwanted` aborts.
 */
export const inspectFile = (path, caller, unwanted) =>
  afterOwnFiles(caller.id, async () => {
    const result = await quickLane(path, caller, unwanted);
    return result.problem === FILE_PROBLEMS.tooHeavy ? slowLane(path, caller, unwanted) : result;
  });
