// The page that shows a document, in a WebView on a phone and in a frame in the browser.
// It has no network and no token: the app hands it the bytes, and draws the controls.
const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;

const scroller = document.getElementById("scroller");
const sheets = document.getElementById("sheets");
const parts = [];
let zoom = 1;

const tell = (message) => {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify(message));
  else window.parent.postMessage(message, "*");
};

const fail = (error) => tell({ type: "failed", cause: String(error?.message ?? error) });

// The page being read is the one at a line that slides from the top of the view to its bottom
// as the document scrolls, so that the first and last pages both get their turn.
const currentPage = () => {
  const range = scroller.scrollHeight - scroller.clientHeight;
  const line = range > 0 ? (scroller.scrollTop / range) * scroller.clientHeight : 0;
  const index = [...sheets.children].findIndex((one) => one.getBoundingClientRect().bottom >= line);
  return index === -1 ? sheets.children.length : index + 1;
};

let lastView;
const tellView = (page = currentPage()) => {
  const view = { page, pages: sheets.children.length, zoom, mostZoom: MAX_ZOOM };
  if (JSON.stringify(view) === lastView) return;
  lastView = JSON.stringify(view);
  tell({ type: "view", ...view });
};

/** Keeps the point at (x, y) of the view where it is. */
const zoomTo = (wanted, x = scroller.clientWidth / 2, y = scroller.clientHeight / 2) => {
  const before = sheets.getBoundingClientRect();
  zoom = Math.min(Math.max(wanted, 1), MAX_ZOOM);
  sheets.style.setProperty("--zoom", zoom);
  const after = sheets.getBoundingClientRect();
  scroller.scrollBy(
    after.left + ((x - before.left) / before.width) * after.width - x,
    after.top + ((y - before.top) / before.height) * after.height - y,
  );
  tellView();
};

const spanOf = ([one, other]) => Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY);
let zoomPerSpan;

const onTouchStart = ({ touches }) => {
  if (touches.length === 2) zoomPerSpan = zoom / spanOf(touches);
};

const onTouchMove = (event) => {
  if (event.touches.length !== 2) return;
  if (event.cancelable) event.preventDefault();
  const [one, other] = event.touches;
  const middle = [(one.clientX + other.clientX) / 2, (one.clientY + other.clientY) / 2];
  zoomTo(zoomPerSpan * spanOf(event.touches), ...middle);
};

// A pinch on a trackpad arrives as a wheel with Ctrl held.
const onWheel = (event) => {
  if (!event.ctrlKey) return;
  event.preventDefault();
  zoomTo(zoom * Math.exp(-event.deltaY / 200), event.clientX, event.clientY);
};

const onDoubleClick = ({ target, clientX, clientY }) => {
  const selectsAWord = target.matches(".words span");
  if (!selectsAWord) zoomTo(zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, clientX, clientY);
};

const showPicture = async (blob, label) => {
  const picture = Object.assign(new Image(), { className: "sheet", alt: label });
  picture.src = URL.createObjectURL(blob);
  await picture.decode();
  sheets.className = "picture";
  sheets.style.setProperty("--proportions", picture.naturalWidth / picture.naturalHeight);
  sheets.append(picture);
};

const fromBase64 = (text) => {
  const characters = atob(text);
  const bytes = new Uint8Array(characters.length);
  for (let at = 0; at < bytes.length; at += 1) bytes[at] = characters.charCodeAt(at);
  return bytes;
};

const awaitedMaps = [];
const askForMap = (name) =>
  new Promise((resolve) => {
    awaitedMaps.push({ name, resolve });
    tell({ type: "needsMap", name });
  });

const COMMANDS = {
  map: ({ name, base64 }) =>
    awaitedMaps.filter((map) => map.name === name).forEach(({ resolve }) => resolve(base64)),
  part: ({ blob, base64 }) => parts.push(blob ?? fromBase64(base64)),
  open: async ({ kind, label }) => {
    const blob = new Blob(parts.splice(0));
    if (kind === "pdf")
      await window.showPdf(blob, { scroller, sheets, fromBase64, askForMap, fail });
    else await showPicture(blob, label);
    tellView();
  },
  zoom: ({ by }) => zoomTo(zoom * by),
  page: ({ number }) => {
    scroller.scrollBy(0, sheets.children[number - 1].getBoundingClientRect().top - 8);
    requestAnimationFrame(() => tellView(number));
  },
};

scroller.addEventListener("touchstart", onTouchStart, { passive: true });
scroller.addEventListener("touchmove", onTouchMove, { passive: false });
scroller.addEventListener("wheel", onWheel, { passive: false });
scroller.addEventListener("dblclick", onDoubleClick);
scroller.addEventListener("scroll", () => tellView(), { passive: true });
window.addEventListener("message", async ({ source, data }) => {
  if (source !== window.parent) return;
  try {
    await COMMANDS[data.type]?.(data);
  } catch (error) {
    fail(error);
  }
});
tell({ type: "ready" });
