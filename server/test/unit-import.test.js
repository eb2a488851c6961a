import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { unpackFloor } from "#rules/units";
import { unitColumns } from "../src/features/imports/columns/units.js";
import { readCsv } from "../src/features/imports/reader/csv.js";
import { readRows } from "../src/features/imports/reader/rows.js";
import { Unreadable } from "../src/features/imports/reader/unreadable.js";
import { assertRefused, countStatuses } from "./support/client.js";
import { makeUnit, unitsCsv } from "./support/inventory.js";
import { worldFor } from "./support/world.js";

const KIND = { many: "units", columns: unitColumns() };
const readUnitRows = (csv) =>
  readRows(readCsv(csv, KIND), KIND).rows.map(({ record, ...row }) => ({ ...row, unit: record }));

const HEADER = "Label,Tower,Floor,Area,Price";
const CLEAN = `${HEADER}\n001,A,0,950.5,8500000\nB-302,B,3,1250,12500000\n`;
const UNITS = [
  { label: "001", tower: "A", floor: 0, areaSqft: 950.5, price: 8_500_000 },
  { label: "B-302", tower: "B", floor: 3, areaSqft: 1250, price: 12_500_000 },
];

const AS_SAVED = {
  "a clean file": CLEAN,
  semicolons: CLEAN.replaceAll(",", ";"),
  tabs: CLEAN.replaceAll(",", "\t"),
  "a separator hint": `sep=|\n${CLEAN.replaceAll(",", "|")}`,
  "a byte-order mark and Windows line ends": `\ufeff${CLEAN.replaceAll("\n", "\r\n")}`,
  "mixed line ends": CLEAN.replace("\n", "\r"),
  "capital headings": CLEAN.replace(HEADER, HEADER.toUpperCase()),
  "the API's names": CLEAN.replace("Area", "areaSqft"),
  "title rows": `"Price list; phase 2, ""draft"""\nTower,A and B\n,,,,\n${CLEAN}`,
  "empty rows": CLEAN.replaceAll("\n", "\n\n , ,,,\n"),
  "labels guarded as text": CLEAN.replace("001", '="001"'),
  "prices in lakh and crore": CLEAN.replace("8500000", "85 L").replace("12500000", "1.25 Cr"),
  "spaces and quotes": CLEAN.replace(/[^,\n]+/g, ' "$&" '),
  "a sales office's own sheet": [
    "Sr,Wing,Flat No.,Price (₹),Carpet Area (sq. ft.),Floor,Status,",
    '1,A,001,"₹85,00,000",950.50 sq ft,Ground,Available,',
    '2,B,B-302,"Rs. 12,500,000.00/-","1,250",3rd,,',
  ].join("\n"),
};

for (const [name, csv] of Object.entries(AS_SAVED)) {
  test(`${name} gives the same units`, () => {
    assert.deepEqual(
      readUnitRows(csv).map(({ unit, causes }) => unit ?? causes),
      UNITS,
    );
  });
}

test("a name in an Indian script keeps its joiners", () => {
  const tower = "सूर्\u200dया";
  assert.equal(readUnitRows(`${HEADER}\n1,${tower},1,950,8500000`)[0].unit.tower, tower);
});

test("a doubtful value is refused with its cause, never guessed at", () => {
  const causes = {
    "1,A,1,950,85.5": /^Price "85.5": This is under ₹1 L/,
    "1,A,1,950,8.5E+06": /^Price "8.5E\+06": A spreadsheet has shortened/,
    "1,A,1,950,8.500.000": /^Price "8.500.000"/,
    "1,A,1,950,85,00,000": /more values than columns/,
    '1,A,1,"950,5",8500000': /^Area "950,5": The last comma/,
    "1,A,1,12.500,8500000": /thousands or decimals/,
    "1,A,1.5,950,8500000": /whole number/,
    "1,,1,950,8500000": /^Tower is empty/,
    "1,Caf\ufffd,1,950,8500000": /CSV UTF-8/,
  };
  for (const [line, cause] of Object.entries(causes)) {
    assert.match(readUnitRows(`${HEADER}\n${line}`)[0].causes.join(), cause);
  }
  const [sold] = readUnitRows(`${HEADER},Status\n1,A,1,950,8500000,Sold`);
  assert.match(sold.causes[0], /^Status "Sold"/);
});

test("a spreadsheet's damage is named, in any column", () => {
  const damaged = [
    [/a date/, "01-Jan", "Jan-01", "1-Sept", "2 March 2027", "Oct 1, 2027", "1/2/27", "01-02-2027"],
    [/a date/, "2027-01-02", "2027-01-02 00:00:00", "07-Aug-02", "Dec-2027", "02.01.2027"],
    [/a time/, "1:01", "12:05:00 AM"],
    [/power of ten/, "1.20E+03", "1E+02"],
    [/error/, "#REF!", "#N/A", "#NAME?", "#DIV/0!", "Err:502", "NaN"],
    [/too narrow/, "########"],
    [/formula/, "=B2&C2"],
    [/true or false/, "TRUE"],
    [/UTF-8/, "????", "CafÃ©", "à¤…"],
  ];
  const causesWith = (column, cell) => {
    const cells = ["101", "A", "1", "950", "8500000"].with(column, `"${cell}"`);
    return String(readUnitRows(`${HEADER}\n${cells}`)[0].causes);
  };
  for (const [cause, ...cells] of damaged) {
    for (const cell of cells) {
      for (const column of [0, 1, 2, 3, 4]) assert.match(causesWith(column, cell), cause, cell);
    }
  }
  for (const cell of ["101.0", "1,201", "46023", "0.333333333", "12%"]) {
    for (const column of [0, 1]) assert.match(causesWith(column, cell), /spreadsheet/, cell);
  }
});

test("names that only look like damage are loaded", () => {
  const labels = [
    "1-1",
    "1-2-3",
    "12/3",
    "12E2",
    "1E-101",
    "#101",
    "Mar-101",
    "May",
    "1.1",
    "46023",
  ];
  const rows = readUnitRows(
    [HEADER, ...labels.map((one) => `${one},Juniper 2,46,950,85 L`)].join("\n"),
  );
  assert.deepEqual(
    rows.map(({ unit, causes }) => unit?.label ?? causes),
    labels,
  );
});

test("a file that cannot be read says why", () => {
  const messages = [
    ["", /No row names the columns/],
    ["PK\x03\x04\0\0", /not a CSV file/],
    [HEADER, /no units/],
    [CLEAN.replace("Price", "Price (lakh)"), /Row 1 has no column named Price/],
    [CLEAN.replace("Area", "Area (sq m)"), /no column named Area/],
    [CLEAN.replace("Price", "Price,Saleable area"), /Both "Area" and "Saleable area"/],
    [`${CLEAN}"C-1,C,1,950,8500000\n`, /Row 4 has a quote/],
    [unitsCsv(5001), /at most 5000 rows of units, and this one has 5001/],
    [CLEAN + "x\n".repeat(500_000), /at most 5000 rows/],
  ];
  for (const [csv, message] of messages) assert.throws(() => readUnitRows(csv), { message });
});

test("any text gives rows or a refusal", () => {
  const piece = fc.constantFrom(HEADER, "\n", "\r", ",", ";", '"', " ", "1", "A", "8500000", "₹");
  fc.assert(
    fc.property(fc.array(piece, { size: "medium" }), (pieces) => {
      try {
        return readUnitRows(pieces.join("")).every(({ unit, causes }) => !unit !== !causes);
      } catch (error) {
        return error instanceof Unreadable;
      }
    }),
    { seed: 5, numRuns: 300 },
  );
});

const setUp = async (t) => {
  const world = await worldFor(t);
  const project = await world.project();
  const send = (csv) => world.staff.post(`/projects/${project.id}/units/import`, { csv });
  const stored = async () =>
    (await world.staff.ok.get(`/projects/${project.id}/inventory`)).floors.flatMap(unpackFloor);
  return { world, project, send, stored };
};

test("an import adds its units as available, and once when sent twice together", async (t) => {
  const { send, stored } = await setUp(t);
  assert.deepEqual(countStatuses(await Promise.all([send(CLEAN), send(CLEAN)])), {
    201: 1,
    422: 1,
  });
  assert.deepEqual(
    (await stored()).map(({ id, ...unit }) => unit),
    UNITS.map((unit) => ({ ...unit, state: "available" })),
  );
});

test("one bad row stops them all, and each is listed under its spreadsheet number", async (t) => {
  const { world, project, send, stored } = await setUp(t);
  await makeUnit(world, project, { label: "b-302", tower: "B" });
  const reply = await send(`Stock\n\n${CLEAN}\n001,a,0,950,8500000\n7,A,top,950,\n`);
  assert.deepEqual(assertRefused(reply, 422, "bad_rows").badRows, [
    { row: 5, causes: ["This project already has b-302, Tower B."] },
    { row: 7, causes: ["This is the same unit as row 4."] },
    { row: 8, causes: ['Floor "top": Enter a floor from -10 to 200.', "Price is empty."] },
  ]);
  assert.equal((await stored()).length, 1);
});

test("5,000 rows load, and fill the project", async (t) => {
  const { world, project, send, stored } = await setUp(t);
  assert.deepEqual((await send(unitsCsv(5000))).body, { imported: 5000 });
  assert.equal((await stored()).length, 5000);
  assertRefused(await send(CLEAN), 409, "project_full");
  const oneMore = await world.staff.post(`/projects/${project.id}/units`, UNITS[0]);
  assertRefused(oneMore, 409, "project_full");
});

test("a row may be as wide as a spreadsheet, and no wider", () => {
  const shifted = (empty) => CLEAN.replace(/^(?=.)/gm, ",".repeat(empty));
  assert.deepEqual(readUnitRows(shifted(16_379)), readUnitRows(CLEAN));
  assert.throws(() => readUnitRows(shifted(16_380)), /at most 16384 columns/);
});
