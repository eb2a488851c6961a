import { count, listOf, named, shape, text } from "../../replies/shapes.js";

export const rowCauses = listOf(shape({ row: count, causes: listOf(text) }));

const preview = shape({
  sheet: text.nullable(),
  unreadColumns: listOf(text),
  rows: listOf(shape({ row: count, values: listOf(shape({ label: text, value: text })) })),
});

export const importOutcome = named("Import", {
  imported: count,
  skipped: rowCauses,
  preview: preview.optional().describe("With `dryRun`: how the first rows were understood"),
});
