// Draws the pages of a PDF that are near the view, and frees the others.
// iOS refuses a larger canvas, and a cheap phone has no memory for one.
const MAX_CANVAS_PIXELS = 8_000_000;
const REDRAW_AFTER_MILLISECONDS = 150;

const embedded = (name) => document.getElementById(name).textContent;

const openPdf = async (blob, { fromBase64, askForMap, fail }) => {
  const { PDFWorker, getDocument } = window.pdfjsLib;
  const port = new Worker(URL.createObjectURL(new Blob([embedded("pdf.worker")])));
  port.addEventListener("error", fail);

  class EmbeddedData {
    async fetch({ kind, filename }) {
      return fromBase64(kind === "cMapUrl" ? await askForMap(filename) : embedded(filename));
    }
  }
  return getDocument({
    data: await blob.arrayBuffer(),
    worker: new PDFWorker({ port }),
    BinaryDataFactory: EmbeddedData,
    isEvalSupported: false,
  }).promise;
};

// A program that fills in a form often stores a value without drawing it. pdf.js cannot shape
// Indian scripts, so for those a drawing in the file is trusted.
const drawFieldsAfresh = async (pdf, page) => {
  for (const { id, fieldType, fieldValue, hasAppearance } of await page.getAnnotations()) {
    if (fieldType !== "Tx" || !fieldValue) continue;
    if (hasAppearance && /[^\s -~]/.test(fieldValue)) continue;
    pdf.annotationStorage.setValue(id, { value: fieldValue });
  }
};

const drawPage = async (pdf, page, sheet) => {
  await drawFieldsAfresh(pdf, page);
  const annotationMode = window.pdfjsLib.AnnotationMode.ENABLE_STORAGE;
  const natural = page.getViewport({ scale: 1 });
  const shownScale = sheet.clientWidth / natural.width;
  const mostScale = Math.sqrt(MAX_CANVAS_PIXELS / (natural.width * natural.height));
  const sharpness = Math.max(2, window.devicePixelRatio);
  const viewport = page.getViewport({ scale: Math.min(shownScale * sharpness, mostScale) });
  sheet.style.aspectRatio = natural.width / natural.height;
  sheet.style.setProperty("--total-scale-factor", shownScale);

  const canvas = document.createElement("canvas");
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  const words = Object.assign(document.createElement("div"), { className: "words" });
  const textContentSource = page.streamTextContent();
  await Promise.all([
    page.render({ canvas, viewport, annotationMode }).promise,
    new window.pdfjsLib.TextLayer({ textContentSource, container: words, viewport }).render(),
  ]);
  sheet.replaceChildren(canvas, words);
};

window.showPdf = async (blob, host) => {
  const { scroller, sheets, fail } = host;
  const pdf = await openPdf(blob, host);
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  const near = new Set();
  const drawnAtWidth = new Map();
  let drawing = Promise.resolve();

  const update = async (sheet) => {
    const wanted = near.has(sheet) ? sheet.clientWidth : 0;
    if (wanted === (drawnAtWidth.get(sheet) ?? 0)) return;
    drawnAtWidth.set(sheet, wanted);
    const page = await pdf.getPage(Number(sheet.dataset.number));
    if (wanted > 0) return drawPage(pdf, page, sheet);
    sheet.replaceChildren();
    page.cleanup();
  };
  // One page at a time, and what it needs is decided when its turn comes.
  const queue = (sheet) => (drawing = drawing.then(() => update(sheet)).catch(fail));

  const onNearness = (entries) => {
    for (const { target, isIntersecting } of entries) {
      if (isIntersecting) near.add(target);
      else near.delete(target);
      queue(target);
    }
  };
  const nearness = new IntersectionObserver(onNearness, { root: scroller, rootMargin: "50%" });

  for (let number = 1; number <= pdf.numPages; number += 1) {
    const sheet = document.createElement("section");
    sheet.className = "sheet";
    sheet.setAttribute("aria-label", `Page ${number}`);
    sheet.dataset.number = number;
    sheet.style.aspectRatio = width / height;
    nearness.observe(sheets.appendChild(sheet));
  }

  let redraw;
  new ResizeObserver(() => {
    clearTimeout(redraw);
    redraw = setTimeout(() => near.forEach(queue), REDRAW_AFTER_MILLISECONDS);
  }).observe(sheets);

  near.add(sheets.firstElementChild);
  await queue(sheets.firstElementChild);
};
