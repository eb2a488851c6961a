import { FILE_LIMITS, FILE_PROBLEMS, uploadIdOf, uploadUrlOf } from "#rules/files";
import { DAY, MINUTE, shiftInstant } from "#rules/time";
import { UPLOAD_AUDIENCES, oneOrNotFound, selectInReach } from "../../access/reach.js";
import { isKeptUpload } from "../../db/deadlines.js";
import { insertRow, lockRow, newId, readRow, updateRow } from "../../db/rows.js";
import { inTransaction } from "../../db/transaction.js";
import { Refusal, invalid, notFound } from "../../refusals.js";
import { clearTimers, setTimers } from "../timers/service.js";
import { refuseOverAllowance } from "./allowance.js";
import { inspectFile } from "./inspection/inspector.js";

// Longer than a silent connection is kept, and than the longest wait for inspection.
const ABANDONED_AFTER = 15 * MINUTE;
const ERASED_AFTER = 7 * DAY;
const KIND_NAMES = { pdf: "a PDF", image: "a picture" };

/** Stops just past the largest size allowed, which is enough for inspection to refuse it. */
async function* upToTheLimit(stream) {
  let bytes = 0;
  try {
    for await (const chunk of stream) {
      yield chunk;
      bytes += chunk.length;
      if (bytes > FILE_LIMITS.pdfBytes) return;
    }
  } catch {
    throw invalid({ file: FILE_PROBLEMS.cutOff });
  }
}

const deleteUnlessAttached = (ctx, id) =>
  setTimers(ctx, id, {
    unattachedUpload: shiftInstant(ctx.now, FILE_LIMITS.daysKeptUnattached * DAY),
  });

const saveUpload = async (ctx, file) => {
  await lockRow(ctx.db, "members", ctx.caller.id);
  await refuseOverAllowance(ctx, file.bytes);
  await insertRow(ctx.db, "uploads", { ...file, memberId: ctx.caller.id, createdAt: ctx.now });
  await deleteUnlessAttached(ctx, file.id);
};

// A commit can fail and still have happened, so the row decides whether the file stays.
const clearUnfinished = async ({ db, files }, id) => {
  if (!(await readRow(db, "uploads", id))) await files.remove(id);
  await files.clearIncoming(id);
};

/** Receives, checks and keeps a file. Call it outside any transaction: bytes can take minutes. */
export const storeUpload = async (ctx, stream, unwanted) => {
  await refuseOverAllowance(ctx, 1);
  const id = newId();
  let mayBeKept = false;
  try {
    const path = await ctx.files.receive(id, upToTheLimit(stream));
    const { problem, ...file } = await inspectFile(path, ctx.caller, unwanted);
    if (problem) throw invalid({ file: problem });
    mayBeKept = true;
    await ctx.files.keep(id);
    await inTransaction(ctx, (inside) => saveUpload(inside, { id, ...file }));
  } finally {
    await (mayBeKept ? clearUnfinished(ctx, id) : ctx.files.clearIncoming(id));
  }
  return { url: uploadUrlOf(id) };
};

/**
 * Records that something points at the caller's own upload, and who may open it. A file that is
 * pointed at twice keeps the narrower audience, so a certificate reused as a photo stays closed.
 */
export const attachUpload = async (ctx, url, { field, audience, partnerId = null, kinds }) => {
  const id = uploadIdOf(url);
  const kept = ctx.db.selectFrom("uploads").selectAll().where(isKeptUpload(ctx.now));
  const upload = id && (await kept.where("id", "=", id).forNoKeyUpdate().executeTakeFirst());
  if (upload?.memberId !== ctx.caller.id) {
    throw invalid({ [field]: "This file is not one of your uploads. Attach it again." });
  }
  if (kinds && !kinds.includes(upload.kind)) {
    const wanted = kinds.map((kind) => KIND_NAMES[kind]).join(" or ");
    throw invalid({ [field]: `This is ${KIND_NAMES[upload.kind]}. Attach ${wanted} here.` });
  }
  await updateRow(ctx.db, "uploads", id, {
    audience: UPLOAD_AUDIENCES.find((one) => one === audience || one === upload.audience),
    partnerId: upload.partnerId ?? partnerId,
  });
  await clearTimers(ctx, id);
  return { id, kind: upload.kind, bytes: upload.bytes, pages: upload.pages };
};

/** Closes a file that nothing points at any more to its audience, and lets it be deleted. */
export const detachUpload = async (ctx, url) => {
  const id = uploadIdOf(url);
  await updateRow(ctx.db, "uploads", id, { audience: null });
  await deleteUnlessAttached(ctx, id);
};

/** A file that the caller may open, or a 404. `text` is null for a picture and "" for a scan. */
export const findUpload = async (ctx, url) => {
  const id = uploadIdOf(url);
  if (!id) throw notFound("file");
  const columns = ["id", "memberId", "audience", "kind", "bytes", "pages", "text"];
  const query = selectInReach(ctx, "uploads").select(columns).where(isKeptUpload(ctx.now));
  return oneOrNotFound(query, "uploads", id);
};

/** Where the file of an upload from `findUpload` lies, unless the disk has lost all or part of it. */
export const pathOfUpload = async ({ files }, { id, bytes }) => {
  if ((await files.sizeOf(id)) === bytes) return files.pathOf(id);
  const cause = new Error(`uploads/${id} is missing from DATA_DIR, or is not ${bytes} bytes long.`);
  throw Object.assign(new Refusal(410, "file_lost", FILE_PROBLEMS.lost), { cause });
};

/** Its bytes are kept for a while longer, so that a clock which leaps and is put back loses none. */
export const endUnattachedUpload = (ctx, { targetId }) =>
  setTimers(ctx, targetId, { endedUpload: shiftInstant(ctx.now, ERASED_AFTER) });

export const eraseEndedUpload = async ({ db, files }, { targetId }) => {
  const deleted = await db
    .deleteFrom("uploads")
    .where("id", "=", targetId)
    .where("audience", "is", null)
    .returning("id")
    .executeTakeFirst();
  if (deleted) await files.remove(targetId);
};

/** Clears what a server that was killed mid-upload left behind. */
export const sweepAbandonedUploads = async (ctx) => {
  for (const id of await ctx.files.abandoned(ABANDONED_AFTER)) await clearUnfinished(ctx, id);
};
