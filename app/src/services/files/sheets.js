import { IMPORT_TOO_LARGE, MAX_IMPORT_BYTES } from "#rules/imports";
import { randomId } from "../../utils/randomId";
import { reportError } from "../crashReports";
import { base64Of, discardFile, headOf, sizeOf, textOf } from "./localFile";
import { pickSheetFile } from "./pickers";

// How an .xlsx begins, and an older or locked workbook, which the server then names.
const WORKBOOK_STARTS = ["80,75,3,4", "208,207,17,224"];

const read = async ({ uri, name }) => {
  try {
    if ((await sizeOf(uri)) > MAX_IMPORT_BYTES) return { name, problem: IMPORT_TOO_LARGE };
    const isWorkbook = WORKBOOK_STARTS.includes((await headOf(uri)).slice(0, 4).join());
    const content = isWorkbook ? { xlsx: await base64Of(uri) } : { csv: await textOf(uri) };
    return { id: randomId(), name, content };
  } finally {
    discardFile(uri);
  }
};

/** Lets the user choose a file. Gives its `{id, name, content}`, or a `problem`, or null for none. */
export const pickSheet = async () => {
  try {
    const file = await pickSheetFile();
    return file && (await read(file));
  } catch (error) {
    reportError(error);
    return { problem: "This file could not be read. Save it as .xlsx, and choose it again." };
  }
};
