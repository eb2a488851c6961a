import { FILE_PROBLEMS, recogniseFile, sizeProblem } from "#rules/files";
import { discardFile, headOf, sizeOf } from "./localFile";
import { makePreview } from "./pictures";

const NOT_A_PICTURE = "This isn't a picture. Take a photo, or choose one.";
const undecodable = (purpose) =>
  `This device can't open that picture. Take a new photo, or choose ${purpose === "document" ? "a PDF" : "another"}.`;

const examine = async (uri, purpose) => {
  const bytes = await sizeOf(uri);
  if (bytes === 0) return { problem: FILE_PROBLEMS.empty };

  const recognised = recogniseFile(await headOf(uri));
  if (purpose !== "document" && recognised?.kind !== "image") return { problem: NOT_A_PICTURE };
  if (!recognised) return { problem: FILE_PROBLEMS.otherKind() };
  if (recognised.kind === "pdf") {
    const problem = sizeProblem("pdf", bytes);
    return problem ? { problem } : { pdf: { uri, kind: "pdf", bytes } };
  }

  const source = { uri, mayBeTransparent: recognised.mayBeTransparent };
  // Many phones cannot decode 10-bit HEIC, and most browsers no HEIC at all.
  return makePreview(source).then(
    (preview) => ({ picture: { source, preview } }),
    () => ({ problem: undecodable(purpose) }),
  );
};

/** Gives a `pdf` to upload, a `picture` to crop, or the `problem`, before any byte is sent. */
export const openPickedFile = async (uri, purpose) => {
  const opened = await examine(uri, purpose);
  if (opened.problem) discardFile(uri);
  return opened;
};

export const discardPicture = ({ source, preview }) => {
  discardFile(source.uri);
  discardFile(preview.uri);
};
