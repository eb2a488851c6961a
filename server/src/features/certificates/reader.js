// Has certificates read, one at a time, in a process of their own.
import { EventEmitter, once } from "node:events";
import { unreadable } from "#rules/certificates/reading";
import { SECOND, shiftInstant } from "#rules/time";
import { createTurns } from "../../turns.js";
import { createChildInspector } from "../uploads/inspection/child.js";
import { pathOfUpload } from "../uploads/service.js";
import * as queries from "./queries.js";

const MIB = 1024 * 1024;

export const READER_LIMITS = {
  processorMilliseconds: 40 * SECOND,
  memoryBytes: 520 * MIB,
  // At its low priority, a busy machine gives it little time.
  waitMilliseconds: 300 * SECOND,
  idleMilliseconds: 20 * SECOND,
  restingMemoryBytes: 400 * MIB,
};
export const READER_PROGRAM = new URL("./reader/process.js", import.meta.url);

// If its server dies, a reading is taken up again after this long.
const HELD_FOR = 10 * SECOND;
const TRIES = 2;

const readInChild = createChildInspector(READER_PROGRAM);
const inTurn = createTurns();

export const createReader = ({ createContext, clock, log, limits = READER_LIMITS }) => {
  const { db } = createContext();
  const underWay = new Map();
  const endings = new EventEmitter().setMaxListeners(0);
  const closing = new AbortController();
  const heldUntil = () => shiftInstant(clock.real(), HELD_FOR);
  const report = (err) => log.error({ err }, "a certificate could not be read");

  const attempt = async (upload) => {
    const renewal = setInterval(
      () => queries.holdReading(db, upload.id, heldUntil()).catch(report),
      HELD_FOR / 3,
    );
    try {
      const outcome = await readInChild(
        await pathOfUpload(createContext(), upload),
        limits,
        closing.signal,
      );
      if (outcome.reading) return outcome;
      if (!closing.signal.aborted) log.warn({ uploadId: upload.id }, "a reading passed its limits");
      return null;
    } catch (error) {
      report(error);
      return null;
    } finally {
      clearInterval(renewal);
    }
  };

  const readNow = async (upload) => {
    const taken =
      !closing.signal.aborted &&
      (await queries.takeReading(db, upload.id, clock.real(), heldUntil()));
    if (!taken) return;
    const outcome = await attempt(upload);
    const failures = taken.failures + (closing.signal.aborted ? 0 : 1);
    if (!outcome && failures < TRIES) await queries.releaseReading(db, upload.id, failures);
    else
      await queries.saveReading(
        createContext(),
        upload.id,
        outcome ?? { reading: unreadable("failed"), pictures: {} },
      );
    endings.emit(upload.id);
  };

  /** Resolves when this server has had its turn at the upload. */
  const read = (upload) => {
    if (!underWay.has(upload.id)) {
      const job = queries
        .wantReading(db, upload.id)
        .then(() => inTurn(upload.memberId, () => readNow(upload)));
      underWay.set(
        upload.id,
        job.finally(() => underWay.delete(upload.id)),
      );
    }
    return underWay.get(upload.id);
  };

  return {
    start: (upload) => void read(upload).catch(report),

    /** Resolves when a try at this upload ends here, or after so long. False once closing. */
    async waitFor(id, milliseconds) {
      const waiting = new AbortController();
      const timer = setTimeout(() => endings.emit(id), milliseconds);
      await Promise.race([id, "closing"].map((name) => once(endings, name, waiting)));
      clearTimeout(timer);
      waiting.abort();
      return !closing.signal.aborted;
    },

    /** One at a time, so that a backlog keeps whoever is asking waiting for one reading at most. */
    async readBacklog() {
      while (!closing.signal.aborted) {
        const upload =
          (await queries.findAbandoned(db, clock.real())) ?? (await queries.findUnasked(db));
        if (!upload || closing.signal.aborted) return;
        await read(upload);
      }
    },

    async close() {
      closing.abort();
      endings.emit("closing");
      await Promise.allSettled(underWay.values());
    },
  };
};
