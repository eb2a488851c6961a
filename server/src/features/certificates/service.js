import { checkReading } from "#rules/certificates/check";
import { NOTHING_READ, forEachValue } from "#rules/certificates/reading";
import { uploadIdOf, uploadUrlOf } from "#rules/files";
import { SECOND } from "#rules/time";
import { notFound } from "../../refusals.js";
import { findUpload } from "../uploads/service.js";
import { findPicture, findResult } from "./queries.js";

// Another server may be the one that reads it.
const LOOK_AGAIN_AFTER = SECOND;

// Profile photos and collaterals have wider audiences.
const mayBeACertificate = ({ audience }) => audience === null || audience === "owner";

const present = (id, result) => {
  if (!result) return { state: "reading", ...NOTHING_READ };
  const withUrl = (name, picture) => ({ ...picture, url: `${uploadUrlOf(id)}/reading/${name}` });
  const placeOf = (name) =>
    result.places[name] && {
      ...result.places[name],
      strip: withUrl(name, result.places[name].strip),
    };
  const { kind, looksLike, problem } = result;
  return {
    ...{ state: "done", kind, looksLike, problem },
    ...forEachValue((name) => result[name]),
    places: forEachValue(placeOf),
    pages: result.pages.map((page) => withUrl(`page-${page.page}`, page)),
  };
};

/** The reading as it stands, of a file that the caller is known to reach. */
export const findReading = async ({ db }, url) => {
  const id = uploadIdOf(url);
  return present(id, await findResult(db, id));
};

/** Starts the reading if it is not done, and waits for it for up to `wait` seconds. */
export const getReading = async (ctx, reader, url, { wait }) => {
  const upload = await findUpload(ctx, url);
  if (!mayBeACertificate(upload)) throw notFound("certificate");
  const giveUpAt = performance.now() + wait * SECOND;
  for (;;) {
    const result = await findResult(ctx.db, upload.id);
    if (!result) reader.start(upload);
    const left = Math.min(giveUpAt - performance.now(), LOOK_AGAIN_AFTER);
    if (result || left <= 0 || !(await reader.waitFor(upload.id, left)))
      return present(upload.id, result);
  }
};

export const getReadingPicture = async (ctx, url, name) => {
  const picture = await findPicture(ctx.db, (await findUpload(ctx, url)).id, name);
  if (!picture) throw notFound("picture");
  return Buffer.from(picture.jpeg, "base64");
};

/** Compares what was typed with the certificate, and never waits. A `reader` starts its reading. */
export const checkCertificate = async (ctx, url, typed, reader) => {
  const upload = await findUpload(ctx, url);
  const result = await findResult(ctx.db, upload.id);
  if (!result && mayBeACertificate(upload)) reader?.start(upload);
  const reading = { ...present(upload.id, result), hidesText: result?.hidesText };
  return checkReading(reading, typed, upload.text);
};
