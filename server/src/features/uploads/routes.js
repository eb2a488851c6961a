import { open } from "node:fs/promises";
import multipart from "@fastify/multipart";
import * as z from "zod";
import { FILE_LIMITS, FILE_PROBLEMS, sharedAs, uploadUrlOf } from "#rules/files";
import { Refusal, invalid } from "../../refusals.js";
import { createUploadGate, drain, whenTooSlow } from "./intake.js";
import { download, storedUpload } from "./replies.js";
import { findUpload, pathOfUpload, storeUpload } from "./service.js";

const config = { allow: "useAccount" };

const fileOf = async (request) => {
  // Whatever the parser objects to, the sender's remedy is the same.
  const part = await request.file().catch(() => null);
  if (part?.fieldname !== "file") throw invalid({ file: FILE_PROBLEMS.missing });
  return part.file;
};

export default async (app, { slowestSender = FILE_LIMITS.slowestSender }) => {
  // storeUpload limits the file's size, once it can tell the sender which limit applies.
  await app.register(multipart, { limits: { fileSize: Infinity, fields: 10, fieldSize: 1024 } });
  const admit = createUploadGate();

  app.decorateRequest("dawdling", null);
  const dawdling = (request, reply) =>
    (request.dawdling ??= whenTooSlow(request.raw, reply.raw, slowestSender));

  const upload = async (request, reply) => {
    const { ctx } = request;
    // A sender who has left would never learn the file's address.
    const left = new AbortController();
    reply.raw.once("close", () => left.abort());
    const store = async () => storeUpload(ctx, await fileOf(request), left.signal);
    const refuse = () => Promise.reject(new Refusal(408, "too_slow", FILE_PROBLEMS.tooSlow));
    const stored = await admit(ctx.caller, () =>
      Promise.race([store(), dawdling(request, reply).then(refuse)]),
    );
    reply.code(201);
    return stored;
  };

  app.post(
    "/uploads",
    {
      config,
      schema: {
        summary: "Upload a PDF or a picture",
        consumes: ["multipart/form-data"],
        body: z.object({ file: z.file() }),
        reply: storedUpload,
      },
      // The file is checked as it streams in, so its schema only describes it.
      validatorCompiler: () => () => true,
      onSend: (request, reply) => Promise.race([drain(request.raw), dawdling(request, reply)]),
    },
    Object.assign(upload, { successStatus: 201 }),
  );

  app.get(
    "/uploads/:id",
    { config, schema: { summary: "Download a file", reply: download }, compress: false },
    async ({ ctx, params }, reply) => {
      const { id, kind, bytes } = await findUpload(ctx, uploadUrlOf(params.id));
      const { name, mimeType } = sharedAs(id, kind === "pdf" ? "pdf" : "jpeg");
      const file = await open(await pathOfUpload(ctx, { id, bytes }));
      return reply
        .type(mimeType)
        .header("content-length", bytes)
        .header("content-disposition", `attachment; filename="${name}"`)
        .header("content-security-policy", "default-src 'none'; sandbox")
        .send(file.createReadStream());
    },
  );
};
