import { certificateCheckQuery, readingQuery } from "#rules/certificates/schemas";
import { uploadUrlOf } from "#rules/files";
import { SECOND } from "#rules/time";
import { reads } from "../../handlers.js";
import { createReader } from "./reader.js";
import { certificateCheck, reading, readingPicture } from "./replies.js";
import { checkCertificate, getReading, getReadingPicture } from "./service.js";

const config = { allow: "seeFirmPapers" };

export default async (app, { clock, settings, readerLimits }) => {
  const { createContext, log } = app;
  const reader = createReader({ createContext, clock, log, limits: readerLimits });

  app.repeat(5 * SECOND, reader.readBacklog);
  app.addHook("preClose", reader.close);

  app.get(
    "/uploads/:id/reading",
    {
      config,
      schema: {
        summary: "What a RERA certificate says. Starts the reading if none has",
        querystring: readingQuery,
        reply: reading,
      },
    },
    reads((ctx, { params, query }) => getReading(ctx, reader, uploadUrlOf(params.id), query)),
  );

  app.get(
    "/uploads/:id/reading/:picture",
    { config, schema: { summary: "A picture that a reading names", reply: readingPicture } },
    async ({ ctx, params }, reply) => {
      const jpeg = await getReadingPicture(ctx, uploadUrlOf(params.id), params.picture);
      return reply.type("image/jpeg").send(jpeg);
    },
  );

  app.get(
    "/uploads/:id/certificate-check",
    {
      config,
      schema: {
        summary: "Whether a certificate bears a RERA number, expiry date and name",
        querystring: certificateCheckQuery(settings.reraNumberRule),
        reply: certificateCheck,
      },
    },
    reads((ctx, { params, query }) => checkCertificate(ctx, uploadUrlOf(params.id), query, reader)),
  );
};
