import { invitationColumns } from "../columns/invitations.js";
import { leadColumns } from "../columns/leads.js";
import { unitColumns } from "../columns/units.js";
import { readCsv } from "./csv.js";
import { readRows } from "./rows.js";
import { Unreadable } from "./unreadable.js";

const COLUMNS_OF = { units: unitColumns, leads: leadColumns, firms: invitationColumns };

const readTable = async ({ csv, xlsx, sheet }, kind) => {
  if (xlsx === undefined) return readCsv(csv, kind);
  const { readWorkbook } = await import("./workbook.js");
  return readWorkbook(Buffer.from(xlsx, "base64"), kind, sheet);
};

/** Reads a file of `units`, `leads` or `firms` as `{rows, preview}`, or gives `{problem, details}`. */
export const readFile = async ({ many, reraNumberRule, ...file }) => {
  const kind = { many, columns: COLUMNS_OF[many](reraNumberRule) };
  try {
    return readRows(await readTable(file, kind), kind);
  } catch (error) {
    if (!(error instanceof Unreadable)) throw error;
    return { problem: error.message, details: error.details };
  }
};
