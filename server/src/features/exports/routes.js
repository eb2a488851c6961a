import { Readable } from "node:stream";
import * as z from "zod";
import { EXPORTS, exportTitle } from "#rules/exports";
import { choice, optional } from "#rules/fields";
import { sharedAs } from "#rules/files";
import { inDateOrder, periodFields, subjectFields } from "#rules/reports";
import { VISIT_STATUSES } from "#rules/visits/actions";
import { fileOf } from "../../replies/shapes.js";
import { writeCsv } from "./csv.js";
import { SHEETS } from "./sheets.js";

// A whole page is compressed in one go, lightly, on another thread, while the next is being read.
const PAGE_BYTES = 256 * 1024;
const compress = { zlibOptions: { level: 3, chunkSize: PAGE_BYTES, highWaterMark: PAGE_BYTES } };

const MORE_FILTERS = {
  visits: { ...subjectFields, status: optional(choice(VISIT_STATUSES, "a status")) },
};

export default async (app) => {
  for (const [name, { title, permission, datedBy }] of Object.entries(EXPORTS)) {
    app.get(
      `/exports/${name}.csv`,
      {
        config: { allow: permission },
        compress,
        schema: {
          summary: `${title} as CSV, ${datedBy ? `by ${datedBy}` : "as it stands, whatever the dates"}`,
          querystring: inDateOrder(z.object({ ...periodFields, ...MORE_FILTERS[name] })),
          reply: fileOf("text/csv"),
        },
      },
      async ({ ctx, query: filters }, reply) => {
        const file = sharedAs(exportTitle(name, filters), "csv");
        const text = await writeCsv(ctx.db, SHEETS[name](ctx, filters), filters);
        return reply
          .type(`${file.mimeType}; charset=utf-8`)
          .header("content-disposition", `attachment; filename="${file.name}"`)
          .send(Readable.from(text, { objectMode: false, highWaterMark: PAGE_BYTES }));
      },
    );
  }
};
