import { fileURLToPath } from "node:url";
import { VerbosityLevel, getDocument } from "pdfjs-dist/legacy/build/pdf.min.mjs";
import "pdfjs-dist/legacy/build/pdf.worker.min.mjs";

const folder = (name) =>
  `${fileURLToPath(new URL(name, import.meta.resolve("pdfjs-dist/package.json")))}/`;

/** What pdf.js needs besides, to draw a page. */
export const FOR_DRAWING = {
  standardFontDataUrl: folder("standard_fonts"),
  wasmUrl: folder("wasm"),
};

/** Starts pdf.js on a file's bytes, which it takes for itself. Destroy the task when done. */
export const openPdf = (content, options) =>
  getDocument({
    data: new Uint8Array(content.buffer, content.byteOffset, content.length),
    cMapUrl: folder("cmaps"),
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
    ...options,
  });

/** The boxes of a form that show something typed into them. */
export const filledFieldsOf = async (page) =>
  (await page.getAnnotations()).filter(
    ({ fieldType, fieldValue, hidden }) => fieldType === "Tx" && fieldValue && !hidden,
  );
