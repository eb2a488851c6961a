import { readFile } from "node:fs/promises";
import { FILE_PROBLEMS, UPLOAD_FORMATS, recogniseFile, sizeProblem } from "#rules/files";
import { serveFiles } from "./serve-files.js";

const nameOfKind = async (content) => {
  const { fileTypeFromBuffer } = await import("file-type");
  return (await fileTypeFromBuffer(content))?.ext.toUpperCase();
};

const inspect = async (path) => {
  const content = await readFile(path);
  if (content.length === 0) return { problem: FILE_PROBLEMS.empty };

  const file = recogniseFile(content);
  if (!UPLOAD_FORMATS.includes(file?.format)) {
    return { problem: FILE_PROBLEMS.otherKind(await nameOfKind(content)) };
  }
  const problem = sizeProblem(file.kind, content.length);
  if (problem) return { problem };

  // Each library takes tens of megabytes, so it is loaded by the first file that needs it.
  if (file.kind === "pdf") return (await import("./pdf.js")).readPdf(content);
  return (await import("./image.js")).cleanImage(content, path);
};

serveFiles(inspect);
