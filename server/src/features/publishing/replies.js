import { COLLATERAL_KIND_LABELS } from "#rules/publishing";
import { date, id, instant, named, oneOf, text } from "../../replies/shapes.js";

const published = { id, projectId: id, projectName: text, title: text, publishedAt: instant };

export const collateral = named("Collateral", {
  ...published,
  kind: oneOf(COLLATERAL_KIND_LABELS),
  url: text,
});
export const projectUpdate = named("ProjectUpdate", { ...published, body: text });
export const offer = named("Offer", {
  ...published,
  projectId: id.nullable(),
  projectName: text.nullable(),
  body: text,
  validUntil: date,
});
