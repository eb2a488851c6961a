import { FILE_PROBLEMS } from "#rules/files";
import { MAX_IMPORT_BYTES, importSchema } from "#rules/imports";
import { creates } from "../../handlers.js";
import { invalid } from "../../refusals.js";
import { createTurns } from "../../turns.js";
import { createChildInspector } from "../uploads/inspection/child.js";
import { SLOW_LANE } from "../uploads/inspection/limits.js";
import { importOutcome } from "./replies.js";

const TOO_HEAVY = "This file is too heavy to open. Copy just its filled rows into a new one.";

const inTurn = createTurns();
const readInChild = createChildInspector(new URL("./reader/process.js", import.meta.url));

const readUpload = async ({ caller, settings }, many, { csv, xlsx, sheet, dryRun }) => {
  if ((csv === undefined) === (xlsx === undefined)) {
    throw invalid({ csv: "Send one file: its text as csv, or a workbook in base64 as xlsx." });
  }
  const file = { many, csv, xlsx, sheet, reraNumberRule: settings.reraNumberRule };
  const { problem, details, ...read } = await inTurn(caller.partnerId ?? caller.id, () =>
    readInChild(file, SLOW_LANE),
  );
  const field = csv === undefined ? "xlsx" : "csv";
  if (!problem) return { ...read, field, dryRun };
  const message = problem === FILE_PROBLEMS.tooHeavy ? TOO_HEAVY : problem;
  throw invalid({ [field]: message }, details);
};

/**
 * A route that imports a file of `units`, `leads` or `firms`. The file is read in another process,
 * before the transaction begins. `service(ctx, {rows, preview, dryRun}, request)` then stores it.
 */
export const importRoute = (many, { allow, ...schema }, service) => ({
  config: { allow },
  // In JSON a quote or a line break takes two bytes.
  bodyLimit: 2 * MAX_IMPORT_BYTES,
  schema: { body: importSchema, reply: importOutcome, ...schema },
  preHandler: async (request) => {
    request.importedFile = await readUpload(request.ctx, many, request.body);
  },
  handler: creates((ctx, request) => service(ctx, request.importedFile, request)),
});
