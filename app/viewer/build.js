// Writes the viewer's two pages into generated/: a small one for pictures, and one that carries
// pdf.js. Each is a single file that needs no network, and Metro ships it as an asset.
// The character maps are a third asset, since they are large and few documents need one.
const { createHash } = require("node:crypto");
const { mkdirSync, readFileSync, readdirSync, renameSync, writeFileSync } = require("node:fs");
const path = require("node:path");

// Decoders for scanned pages, and the two standard fonts that no device has a stand-in for.
const PDF_DATA = [
  "wasm/jbig2.wasm",
  "wasm/openjpeg.wasm",
  "standard_fonts/FoxitSymbol.pfb",
  "standard_fonts/FoxitDingbats.pfb",
];

// An HTML parser turns CRLF into LF, which would change a script's hash.
const own = (name) => readFileSync(path.join(__dirname, name), "utf8").replaceAll("\r\n", "\n");
const ofPdfJs = (name, encoding) => readFileSync(require.resolve(`pdfjs-dist/${name}`), encoding);

// A sandboxed frame cannot start a module worker, so the module becomes a classic script.
const workerScript = () =>
  `"use strict";${ofPdfJs("legacy/build/pdf.worker.min.mjs", "utf8")}`
    .replaceAll("import.meta.url", "self.location.href")
    .replace(/export\s*\{[^}]*\};?\s*$/, "");

const hashOf = (script) => `'sha256-${createHash("sha256").update(script).digest("base64")}'`;

const page = ({ scripts, data = [] }) => {
  const policy = [
    "default-src 'none'",
    `script-src ${scripts.map(hashOf).join(" ")} 'wasm-unsafe-eval'`,
    "style-src 'unsafe-inline'",
    "worker-src blob:",
    "img-src blob: data:",
    "font-src data:",
  ];
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy.join("; ")}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Document</title>
<style>${own("page.css")}</style>
<div id="scroller" tabindex="0" role="region" aria-label="Document"><div id="sheets"></div></div>
${data.map(([id, text]) => `<script type="text/plain" id="${id}">${text}</script>`).join("\n")}
${scripts.map((script) => `<script type="module">${script}</script>`).join("\n")}
</html>`;
};

const characterMaps = () => {
  const folder = path.join(require.resolve("pdfjs-dist/package.json"), "../cmaps");
  const names = readdirSync(folder).filter((name) => name.endsWith(".bcmap"));
  return Object.fromEntries(names.map((name) => [name, ofPdfJs(`cmaps/${name}`, "base64")]));
};

// Through a temporary name, since Metro's workers and Jest may build at the same moment.
const write = (name, html) => {
  const file = path.join(__dirname, "generated", name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(`${file}.${process.pid}`, html);
  renameSync(`${file}.${process.pid}`, file);
};

module.exports = () => {
  // Metro would bundle a .json file as code.
  write("character-maps.html", JSON.stringify(characterMaps()));
  write("picture-viewer.html", page({ scripts: [own("page.js")] }));
  write(
    "pdf-viewer.html",
    page({
      scripts: [ofPdfJs("legacy/build/pdf.min.mjs", "utf8"), own("pdf.js"), own("page.js")],
      data: [
        ["pdf.worker", workerScript()],
        ...PDF_DATA.map((name) => [path.basename(name), ofPdfJs(name, "base64")]),
      ],
    }),
  );
};
