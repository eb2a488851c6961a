import { unreadable } from "#rules/certificates/reading";
import { uploadIdOf } from "#rules/files";
import { saveReading, wantReading } from "../../src/features/certificates/queries.js";
import { makeImage } from "./files.js";

/** Waits for an upload's reading, however busy the machine. */
export const readingOf = async (client, url) => {
  for (;;) {
    const reading = await client.ok.get(`${url}/reading?wait=20`);
    if (reading.state === "done") return reading;
  }
};

/** Gives an upload a finished reading with one picture, where what it says does not matter. */
export const storeReading = async ({ app, db }, url) => {
  const pictures = { reraNumber: (await makeImage()).toString("base64") };
  await wantReading(db, uploadIdOf(url));
  await saveReading(app.createContext(), uploadIdOf(url), {
    reading: unreadable("blurred"),
    pictures,
  });
};
