import {
  OTHER_DOCUMENTS,
  READING_KINDS,
  READING_PROBLEMS,
  forEachValue,
} from "#rules/certificates/reading";
import {
  count,
  date,
  fileOf,
  listOf,
  named,
  number,
  oneOf,
  shape,
  text,
} from "../../replies/shapes.js";

const verdict = {
  state: oneOf(["reading", "done"]),
  kind: oneOf(READING_KINDS).nullable(),
  looksLike: oneOf(OTHER_DOCUMENTS).nullable().describe("Which other document it is, if known"),
  problem: oneOf(READING_PROBLEMS).nullable().describe("Why it is unreadable"),
};
const values = {
  reraNumber: text.nullable(),
  reraExpiry: date.nullable(),
  holderName: text.nullable(),
};
const picture = { url: text, width: count, height: count };
const fraction = number.describe("A fraction of the upright page");

const place = named("CertificatePlace", {
  ...{ page: count, x: fraction, y: fraction, width: fraction, height: fraction },
  strip: shape(picture),
});

export const reading = named("CertificateReading", {
  ...verdict,
  ...values,
  places: shape(forEachValue(() => place.nullable())),
  pages: listOf(shape({ page: count, ...picture })).describe("Upright, with the places marked"),
});

export const readingPicture = fileOf("image/jpeg");

const finding = oneOf(["found", "not_found", "no_text"]);

export const certificateCheck = named("CertificateCheck", {
  ...verdict,
  reraNumber: finding,
  reraExpiry: finding,
  holderName: finding.optional().describe("Only when a firm's name is given"),
  latestDate: date.nullable(),
  read: shape(values),
});
