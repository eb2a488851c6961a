/** The asset that shows this kind of file. metro.config.js generates both from app/viewer. */
export const viewerPageFor = (kind) =>
  kind === "pdf"
    ? require("../../../viewer/generated/pdf-viewer.html")
    : require("../../../viewer/generated/picture-viewer.html");

/** JSON, from the name of each of pdf.js's character maps to its bytes in base64. */
export const characterMaps = () => require("../../../viewer/generated/character-maps.html");
