// How the server treats the connections that files arrive on.
import { FILE_LIMITS } from "#rules/files";
import { may } from "#rules/permissions";
import { SECOND } from "#rules/time";
import { tooOften } from "../../refusals.js";

const MAX_DRAINED_BYTES = 3 * FILE_LIMITS.pdfBytes;
const LINGER = 5 * SECOND;
const RETRY_WHEN_BUSY = 10 * SECOND;

const isAtWork = (caller) => may(caller, "work");

/** Anyone with a number can be an applicant, so all who await approval share one turn. */
export const turnOf = (caller) => (isAtWork(caller) ? caller.id : "unapproved");

/**
 * Gives a function that runs a caller's upload, unless too many are under way. Those who await
 * approval have places of their own, and can take none of the others'.
 */
export const createUploadGate = () => {
  const [atWork, unapproved] = [[], []];
  return async (caller, upload) => {
    const underWay = isAtWork(caller) ? atWork : unapproved;
    const own = underWay.filter((id) => id === caller.id).length;
    const places = own === 0 ? FILE_LIMITS.atOnce : FILE_LIMITS.atOnceForAnyone;
    if (underWay.length >= places || own >= FILE_LIMITS.atOncePerAccount) {
      throw tooOften("Too many files are being uploaded. Try again in a moment.", RETRY_WHEN_BUSY);
    }
    underWay.push(caller.id);
    try {
      return await upload();
    } finally {
      underWay.splice(underWay.indexOf(caller.id), 1);
    }
  };
};

/**
 * Resolves if the sender falls under the `slowest` pace, and otherwise never. Its connection is
 * then closed as soon as it has been answered.
 */
export const whenTooSlow = (request, response, slowest) =>
  new Promise((resolve) => {
    let bytesRead = request.socket.bytesRead;
    const watch = setInterval(() => {
      const arrived = request.socket.bytesRead - bytesRead;
      bytesRead += arrived;
      if (request.complete || request.destroyed) clearInterval(watch);
      else if (arrived < slowest.bytes) {
        response.once("close", () => request.destroy());
        resolve();
      }
    }, slowest.milliseconds).unref();
    response.once("close", () => clearInterval(watch));
  });

/**
 * Reads the rest of a request. A phone that is answered while it is still sending reports a
 * network failure, and never the answer. A body far past any limit is answered at once instead,
 * and cut off once the sender has had time to read that.
 */
export const drain = (request) =>
  new Promise((resolve) => {
    if (request.readableEnded || request.destroyed) return resolve();
    let allowance = MAX_DRAINED_BYTES;
    if (request.headers["content-length"] > MAX_DRAINED_BYTES) allowance = 0;

    const count = (chunk) => {
      allowance -= chunk.length;
      if (allowance >= 0) return;
      const cutOff = setTimeout(() => request.destroy(), LINGER).unref();
      request.off("data", count).once("end", () => clearTimeout(cutOff));
      resolve();
    };
    request.unpipe().on("data", count).once("end", resolve).once("close", resolve).resume();
  });
