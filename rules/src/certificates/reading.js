// What a reading of a certificate consists of.

export const CERTIFICATE_VALUES = ["reraNumber", "reraExpiry", "holderName"];
export const READING_KINDS = ["agent_certificate", "other_document", "unreadable"];
export const OTHER_DOCUMENTS = ["project", "gst", "competency", "application"];
/** Why a file is unreadable. `failed` is no fault of the picture. */
export const READING_PROBLEMS = ["blurred", "too_small", "no_text", "failed"];

export const forEachValue = (valueOf) =>
  Object.fromEntries(CERTIFICATE_VALUES.map((name) => [name, valueOf(name)]));

export const NOTHING_READ = {
  kind: null,
  looksLike: null,
  problem: null,
  ...forEachValue(() => null),
  places: forEachValue(() => null),
  pages: [],
};

export const unreadable = (problem) => ({ ...NOTHING_READ, kind: "unreadable", problem });

/** The reading of a legible page, from what `interpret` gave. */
export const readingOf = ({ paper, found }) => ({
  ...NOTHING_READ,
  kind: paper === "agent" ? "agent_certificate" : "other_document",
  looksLike: OTHER_DOCUMENTS.includes(paper) ? paper : null,
  ...forEachValue((name) => found[name]?.value ?? null),
});
