import { CSV_TOO_LARGE, MOST_CSV_BYTES } from "#rules/units";
import { reportError } from "../crashReports";
import { discardFile, sizeOf, textOf } from "./localFile";
import { pickCsvFile } from "./pickers";

const read = async ({ uri, name }) => {
  try {
    if ((await sizeOf(uri)) > MOST_CSV_BYTES) return { name, problem: CSV_TOO_LARGE };
    return { name, text: await textOf(uri) };
  } finally {
    discardFile(uri);
  }
};

/** Lets the user choose a file. Gives its `name` and `text`, or a `problem`, or null for none. */
export const pickCsv = async () => {
  try {
    const file = await pickCsvFile();
    return file && (await read(file));
  } catch (error) {
    reportError(error);
    return { problem: "This file could not be read. Save it as CSV UTF-8, and choose it again." };
  }
};
