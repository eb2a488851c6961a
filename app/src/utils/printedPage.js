import escape from "escape-html";

const STYLE = `
  @page { margin: 14mm }
  body { font: 10pt/1.4 system-ui, sans-serif; color: black; margin: 0; overflow-wrap: anywhere }
  h1 { font-size: 17pt; margin: 0 }
  h2 { font-size: 12pt; margin: 16pt 0 4pt; break-after: avoid }
  p { margin: 2pt 0 6pt }
  p, th, td { white-space: pre-line }
  table { width: 100%; border-collapse: collapse; margin-bottom: 6pt }
  th, td { text-align: left; vertical-align: top; padding: 3pt 8pt 3pt 0; border-top: 0.5pt solid silver }
  th { font-weight: 600; overflow-wrap: normal }
  th[scope="row"] { width: 26% }
  tr, .facts { break-inside: avoid }`;

const each = (list, draw) => list.filter(Boolean).map(draw).join("");
const element = (name, text, attributes = "") =>
  `<${name}${attributes}>${escape(text ?? "")}</${name}>`;
const unlessEmpty = (name, text) => (text ? element(name, text) : "");

const factsOf = (facts) =>
  `<table class="facts">${each(facts, ([label, value]) =>
    value ? `<tr>${element("th", label, ' scope="row"')}${element("td", value)}</tr>` : "",
  )}</table>`;

const rowOf = (name, cells) => `<tr>${cells.map((cell) => element(name, cell)).join("")}</tr>`;
const widthsOf = (widths) => each(widths, (width) => `<col style="width: ${Number(width)}%">`);
const tableOf = ({ columns, widths = [], rows }) =>
  `<table>${widthsOf(widths)}<thead>${rowOf("th", columns)}</thead><tbody>${each(rows, (row) => rowOf("td", row))}</tbody></table>`;

const sectionOf = ({ heading, text, facts, table }) =>
  unlessEmpty("h2", heading) +
  unlessEmpty("p", text) +
  (facts ? factsOf(facts) : "") +
  (table ? tableOf(table) : "");

/**
 * A page of HTML in which every value is text. A section is `{heading?, text?, facts?, table?}`:
 * `facts` are `[label, value]` pairs, left out when empty, and a `table` is `{columns, rows}`,
 * with `widths` in percent if its columns are not to follow their text.
 */
export const printedPage = ({ title, subtitle, sections }) =>
  `<!doctype html><html lang="en"><meta charset="utf-8">${element("title", title)}<style>${STYLE}</style>` +
  `${element("h1", title)}${unlessEmpty("p", subtitle)}${each(sections, sectionOf)}</html>`;
