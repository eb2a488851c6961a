// How the server treats the connections that files arrive on.
import { FILE_LIMITS } from "#rules/files";
import { SECOND } from "#rules/time";
import { tooOften } from "../../refusals.js";

const MOST_DRAINED_BYTES = 3 * FILE_LIMITS.pdfBytes;
const LINGER = 5 * SECOND;
const RETRY_WHEN_BUSY = 10 * SECOND;

/** Gives a function that runs an account's upload, unless too many are under way. */
export const createUploadGate = () => {
  const underWay = [];
  return async (accountId, upload) => {
    const own = underWay.filter((id) => id === accountId).length;
    if (underWay.length >= FILE_LIMITS.atOnce || own >= FILE_LIMITS.atOncePerAccount) {
      throw tooOften("Too many files are being uploaded. Try again in a moment.", RETRY_WHEN_BUSY);
    }
    underWay.push(accountId);
    try {
      return await upload();
    } finally {
      underWay.splice(underWay.indexOf(accountId), 1);
    }
  };
};

/**
 * Reads the rest of a request. A phone that is answered while it is still sending reports a
 * network failure, and never the answer. A body far past any limit is answered at once instead,
 * and cut off once the sender has had time to read that.
 */
export const drain = (request) =>
  new Promise((resolve) => {
    if (request.readableEnded || request.destroyed) return resolve();
    let allowance = MOST_DRAINED_BYTES;
    if (request.headers["content-length"] > MOST_DRAINED_BYTES) allowance = 0;

    const count = (chunk) => {
      allowance -= chunk.length;
      if (allowance >= 0) return;
      const cutOff = setTimeout(() => request.destroy(), LINGER).unref();
      request.off("data", count).once("end", () => clearTimeout(cutOff));
      resolve();
    };
    request.unpipe().on("data", count).once("end", resolve).once("close", resolve).resume();
  });
