import { SSF, read } from "@e965/xlsx";
import { unzipSync } from "fflate";
import { findHeader, hasHeader } from "./header.js";
import { HEADER_WITHIN, MAX_CELLS, MAX_LINES, MAX_UNPACKED_BYTES, tooManyRows } from "./limits.js";
import { Unreadable } from "./unreadable.js";

const NOT_A_WORKBOOK =
  "This is not an .xlsx workbook, or it is damaged or has a password. Open it, and save it again as .xlsx with no password.";

const OPTIONS = { dense: true, cellNF: true, cellHTML: false, sheetStubs: true };

// A file that lies about its size is stopped by the limits of this process.
const unpackedBytes = (bytes) => {
  let sum = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => void (sum += originalSize) });
  return sum;
};

const open = (bytes) => {
  try {
    if (unpackedBytes(bytes) <= MAX_UNPACKED_BYTES) return read(bytes, OPTIONS);
  } catch (cause) {
    throw Object.assign(new Unreadable(NOT_A_WORKBOOK), { cause });
  }
  throw new Unreadable(
    `This workbook unpacks to over ${MAX_UNPACKED_BYTES / 1024 / 1024} MB. Copy just the filled rows into a new one.`,
  );
};

const numberText = ({ v: value, z: format = "General", w: shown }, date1904) => {
  if (SSF.is_date(format)) {
    return SSF.format(value < 1 ? "h:mm" : "yyyy-mm-dd", value, { date1904 }) || String(value);
  }
  // Such a format is part of the value, as in 001, A-101 or 12%.
  const digits = format.replace(/"[^"]*"|\\.|\[[^\]]*\]/g, "");
  const spellsOut = Number.isInteger(value) && /0/.test(digits) && !/[#.,E]/.test(digits);
  if (shown && (spellsOut || digits.includes("%"))) return shown;
  // A formula leaves more decimals than its format shows, and dust in the last places.
  return String(Number(/0/.test(digits) ? value.toFixed(2) : value.toPrecision(15)));
};

/** What the cell would be in a CSV file that had lost nothing. */
const textOf = (cell, date1904) => {
  if (cell.t === "z" || cell.v === undefined) return cell.f ? `=${cell.f}` : "";
  if (cell.t === "n") return numberText(cell, date1904);
  return cell.t === "s" ? cell.v : (cell.w ?? "#N/A");
};

/** A cell that is merged downward, as a tower's name often is, counts in each of its rows. */
const fillMerged = (records, merges = []) => {
  for (const { s: start, e: end } of merges) {
    for (let row = start.r + 1; row <= Math.min(end.r, records.length - 1); row += 1) {
      const isFilled = records[row]?.some(Boolean);
      if (isFilled) records[row][start.c] = records[start.r]?.[start.c] ?? "";
    }
  }
  return records;
};

const hasValue = (cell) => cell.v !== undefined && cell.v !== "";

const chooseSheets = (sheets, wanted, { many, columns }) => {
  const shown = sheets.filter(({ name, isHidden }) =>
    wanted ? name.trim() === wanted : !isHidden,
  );
  if (wanted && shown.length === 0) throw new Unreadable(`No sheet is named "${wanted}".`);
  const fitting = shown.filter(({ top }) => hasHeader(top, columns));
  // A blank form beside the filled one is no rival.
  const filled = fitting.filter(({ rows }) => rows.filter((row) => row.some(hasValue)).length > 1);
  if (filled.length <= 1) return filled.length === 1 ? filled : shown;
  const names = filled.map(({ name }) => name.trim());
  throw new Unreadable(
    `Several sheets list ${many}: ${names.join(", ")}. Choose one, and import the others after it.`,
    { code: "which_sheet", sheets: names },
  );
};

/** The `{sheet, header, records}` of the sheet that is `wanted`, or of the one with the columns. */
export const readWorkbook = (bytes, kind, wanted) => {
  const { SheetNames, Sheets, Workbook } = open(bytes);
  const asText = (rows) =>
    rows.map((cells) => cells.map((cell) => textOf(cell, Workbook?.WBProps?.date1904)));
  const sheets = SheetNames.map((name, index) => {
    // The library leaves out a sheet that it could not read.
    if (!Sheets[name]) throw new Unreadable(NOT_A_WORKBOOK);
    const rows = Sheets[name]["!data"] ?? [];
    if (rows.reduce((sum, cells) => sum + cells.length, 0) > MAX_CELLS) {
      throw new Unreadable(
        `The sheet ${name} is too wide. Copy just its filled columns into a new file.`,
      );
    }
    const isHidden = Boolean(Workbook?.Sheets?.[index]?.Hidden);
    return { name, rows, isHidden, top: asText(rows.slice(0, HEADER_WITHIN)) };
  });

  const { header, table } = findHeader(chooseSheets(sheets, wanted, kind), kind.columns);
  const { name, rows } = table;
  if (rows.slice(MAX_LINES).some((cells) => cells.some(hasValue))) {
    throw new Unreadable(tooManyRows(kind.many, `values below row ${MAX_LINES}`));
  }
  const merges = Sheets[name]["!merges"]?.filter(({ s: start }) => start.r > header.index);
  return { sheet: name, header, records: fillMerged(asText(rows.slice(0, MAX_LINES)), merges) };
};
