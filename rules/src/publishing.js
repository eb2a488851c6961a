import * as z from "zod";
import { TEXT_LIMITS, choice, listQuery, optional, reference, text, typedDate } from "./fields.js";
import { uploadIdOf } from "./files.js";
import { indiaDate } from "./time.js";

export const COLLATERAL_KIND_LABELS = { pdf: "PDF", image: "Image", video: "Video" };

const title = text("a title");
const body = text("the details", TEXT_LIMITS.note);

// The pattern is for what URL parsers forgive: spaces, a missing slash, or a name before an @.
const isHttpsLink = (url) =>
  /^https:\/\/[^\s/\\@]+([/?#]\S*)?$/i.test(url) && z.httpUrl().safeParse(url).success;

export const collateralSchema = z
  .object({
    projectId: reference("a project"),
    title,
    kind: choice(Object.keys(COLLATERAL_KIND_LABELS), "a kind"),
    url: optional(text("a link", TEXT_LIMITS.note)),
  })
  .refine(({ kind, url }) => kind !== "video" || isHttpsLink(url ?? ""), {
    path: ["url"],
    error: "Paste the video's whole link, starting with https://",
  })
  .refine(({ kind, url }) => kind === "video" || uploadIdOf(url), {
    path: ["url"],
    error: "Attach the file.",
  });

export const projectUpdateSchema = z.object({ projectId: reference("a project"), title, body });

export const offerSchema = z.object({
  projectId: optional(reference("a project")),
  title,
  body,
  validUntil: typedDate("the offer's last day"),
});

/** An offer holds through the end of its last day, in India. */
export const isOfferValid = ({ validUntil }, now) => validUntil >= indiaDate(now);

export const publishedListQuery = listQuery({ projectId: optional(reference("a project")) });
