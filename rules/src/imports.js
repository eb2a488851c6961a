import * as z from "zod";
import { optional, text } from "./fields.js";

export const MAX_IMPORT_ROWS = 5000;
export const MAX_IMPORT_BYTES = 5 * 1024 * 1024;

export const IMPORT_TOO_LARGE = `This file is over ${MAX_IMPORT_BYTES / 1024 / 1024} MB. Copy just the rows that you need, at most ${MAX_IMPORT_ROWS}, into a new one.`;

const file = (longest) =>
  z.string({ error: "Choose a CSV or Excel file." }).max(longest, IMPORT_TOO_LARGE).optional();

export const importSchema = z.object({
  csv: file(MAX_IMPORT_BYTES).describe("The file's text. Send this or `xlsx`"),
  xlsx: file(4 * Math.ceil(MAX_IMPORT_BYTES / 3)).describe("A workbook, in base64"),
  sheet: optional(text("a sheet's name")).describe("Needed when several sheets have the columns"),
  dryRun: z.boolean({ error: "Give dryRun as true or false." }).optional(),
});
