import assert from "node:assert/strict";
import { test } from "node:test";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { readFile } from "../../src/features/imports/reader/read-file.js";
import { assertRefused } from "../support/client.js";
import { formatted, workbookOf } from "../support/workbooks.js";
import { worldFor } from "../support/world.js";

/** Each row's record or causes, or the whole file's problem. */
const read = async (many, file) => {
  const { rows, problem } = await readFile({ many, reraNumberRule: "standard", ...file });
  return problem ?? rows.map(({ record, causes }) => record ?? causes.join());
};
const readLeads = (...lines) => read("leads", { csv: lines.join("\n") });
const readFirms = (...lines) => read("firms", { csv: lines.join("\n") });

const UNIT_HEADER = ["Flat No.", "Wing", "Floor", "Area", "Price"];
const LEAD_HEADER = ["Name", "Mobile"];
const ASHA = { name: "Asha Rao", phone: "+919876543210" };
const ASHAS_SHEET = [LEAD_HEADER, ["Asha Rao", 9876543210]];

test("a workbook's numbers, formats, formulas and merged cells read as they show", async () => {
  const rows = [
    ["Price list"],
    [],
    UNIT_HEADER,
    [formatted(1, "000"), "A", 0, formatted(950.4567, "0.00"), formatted(8500000, '"₹"#,##0')],
    [formatted(102, '"A-"0'), null, 1, 1250, { t: "n", f: "D5*6840", v: 8549999.999999998 }],
  ];
  const change = (book) => {
    book.Sheets.Stock["!merges"] = [{ s: { r: 3, c: 1 }, e: { r: 4, c: 1 } }];
  };
  for (const sharedStrings of [true, false]) {
    const xlsx = workbookOf({ Cover: [["Phase 2"]], Stock: rows }, { change, sharedStrings });
    assert.deepEqual(await read("units", { xlsx }), [
      { label: "001", tower: "A", floor: 0, areaSqft: 950.46, price: 8_500_000 },
      { label: "A-102", tower: "A", floor: 1, areaSqft: 1250, price: 8_550_000 },
    ]);
  }
});

test("a workbook's dates, errors and unworked formulas are named, not dropped", async () => {
  const cells = [
    [formatted(46023, "d-mmm"), /into a date/],
    [{ t: "e", v: 0x17 }, /#REF!.*error/],
    [{ t: "n", f: "A1*2" }, /formula/],
    [true, /true or false/],
  ];
  for (const [cell, cause] of cells) {
    const xlsx = workbookOf({
      Leads: [
        [...LEAD_HEADER, "Budget"],
        [...ASHAS_SHEET[1], cell],
      ],
    });
    assert.match((await read("leads", { xlsx }))[0], cause);
  }
});

test("a date is the same day in either of a workbook's calendars", async () => {
  for (const [date1904, days] of [
    [false, 47515],
    [true, 46053],
  ]) {
    const rows = [
      ["Firm", "Phone", "Valid till"],
      ["Rao Realty", formatted(919876543210, "0.00E+00"), formatted(days, "m/d/yy")],
    ];
    const change = (book) => Object.assign(book, { Workbook: { WBProps: { date1904 } } });
    assert.deepEqual(await read("firms", { xlsx: workbookOf({ rows }, { change }) }), [
      { firmName: "Rao Realty", phone: ASHA.phone, reraExpiry: "2030-02-01" },
    ]);
  }
});

test("of several sheets the filled, shown one is read, and between two it asks", async () => {
  const other = [LEAD_HEADER, ["Om", 9876543211]];
  const change = (book) => Object.assign(book, { Workbook: { Sheets: [{ Hidden: 1 }] } });
  const one = workbookOf({ Old: other, Blank: [LEAD_HEADER], New: ASHAS_SHEET }, { change });
  assert.deepEqual(await read("leads", { xlsx: one }), [ASHA]);

  const xlsx = workbookOf({ May: other, June: ASHAS_SHEET });
  assert.match(await read("leads", { xlsx }), /Several sheets list leads: May, June/);
  assert.deepEqual(await read("leads", { xlsx, sheet: "June" }), [ASHA]);
  assert.match(await read("leads", { xlsx, sheet: "July" }), /No sheet is named "July"/);
});

test("leads are read under the usual headings, with phones as they are saved", async () => {
  const files = [
    ["Customer Name,Contact No.", "Asha Rao,098765 43210"],
    ["Sr,First Name,Last Name,Mobile 1,Mobile 2", "1,Asha,Rao,9876543210.0,9000000001"],
    ["Name,Phone", "Asha Rao,9.876543210E+09"],
    ["full_name\tphone_number", "Asha Rao\tp:+919876543210"],
    ["नाम,मोबाइल नंबर", "Asha Rao,९८७६५४३२१०"],
    ["Name,Phone,Mobile,Email,Budget", `Asha Rao,"9,876,543,210",,N/A,-`],
    ["Name,Phone,Mobile", "Asha Rao,022 2345 6789,'+91 98765 43210"],
  ];
  for (const lines of files) {
    const [{ name, surname, ...rest }] = await readLeads(...lines);
    assert.deepEqual({ name: [name, surname].join(" ").trim(), ...rest }, ASHA, lines[0]);
  }
  const [{ notes }] = await readLeads(
    "Name,Phone,Remarks,Requirement",
    'Asha,9876543210,"12/01/2030\r\nPrice ??",2 BHK',
  );
  assert.equal(notes, "12/01/2030\nPrice ??\n2 BHK");
});

test("a lead's doubtful cell gives its cause", async () => {
  const causes = {
    "Asha,9.19877E+11,": /power of ten/,
    "Asha,919877000000,": /rounded/,
    "Asha,98765 43210 / 98765 43211,": /^Phone/,
    "Asha,9876543210,85": /under ₹1 L/,
    "??? ???,9876543210,": /letter was lost/,
    ",9876543210,": /^Name is empty/,
  };
  for (const [line, cause] of Object.entries(causes)) {
    assert.match((await readLeads("Name,Phone,Budget (lakhs)", line))[0], cause);
  }
});

test("a bare Name is the firm's, or its contact's beside a firm's column", async () => {
  const firm = { firmName: "Rao Realty", phone: ASHA.phone };
  assert.deepEqual(await readFirms("Name,Contact", "Rao Realty,9876543210"), [firm]);
  for (const header of ["Name,Company,Mobile", "Contact,CP Name,Mobile", "Owner,Name,Mobile"]) {
    assert.deepEqual(await readFirms(header, "Asha,Rao Realty,9876543210"), [
      { ...firm, contactName: "Asha" },
    ]);
  }
});

test("expiries are read day first, unless their column shows that they may not be", async () => {
  const expiries = async (...dates) =>
    (await readFirms("Firm,Phone,RERA Expiry", ...dates.map((date) => `A,9876543210,${date}`))).map(
      (row) => row.reraExpiry ?? row,
    );
  assert.deepEqual(await expiries("01/02/2030", "1-Feb-30", "2030-02-01 00:00:00"), [
    ...Array(3).fill("2030-02-01"),
  ]);
  const [doubted, monthFirst, count] = await expiries("01/02/2030", "12/31/2030", "47515");
  assert.match(doubted, /also has 12\/31\/2030/);
  assert.match(monthFirst, /day before the month/);
  assert.match(count, /counts a date/);
});

/** Asha's workbook, with this XML after her row. */
const withRows = (xml) => {
  const parts = unzipSync(Buffer.from(workbookOf({ Leads: ASHAS_SHEET }), "base64"));
  const path = "xl/worksheets/sheet1.xml";
  parts[path] = strToU8(strFromU8(parts[path]).replace("</sheetData>", `${xml}</sheetData>`));
  return Buffer.from(zipSync(parts, { level: 1 })).toString("base64");
};

test("a bomb, endless rows or no workbook at all is refused with its cause", async (t) => {
  const world = await worldFor(t);
  const owner = await world.firm();
  const farDown = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  const farRight = (_, at) => `<row r="${at + 3}"><c r="XFD${at + 3}"><v>1</v></c></row>`;
  const files = [
    [{ xlsx: withRows(Array.from({ length: 1000 }, farRight).join("")) }, /too wide/],
    [{ xlsx: withRows(" ".repeat(30_000_000)) }, /unpacks to over 25 MB/],
    [{ xlsx: withRows(farDown) }, /at most 5000 rows of leads/],
    [{ xlsx: Buffer.from("Name,Phone").toString("base64") }, /not an .xlsx workbook/],
    [{ xlsx: workbookOf({ Leads: ASHAS_SHEET }).slice(0, 2000) }, /damaged/],
    [{ csv: `Name,Phone${"\n".repeat(1_000_000)}` }, /over 20000 lines/],
    [{ csv: "x".repeat(6_000_000) }, /over 5 MB/],
    [{}, /Send one file/],
  ];
  for (const [file, message] of files) {
    const reply = await owner.post("/leads/import", file);
    assert.match(assertRefused(reply, 422, "invalid").message, message);
  }
  const formattedToTheEnd = withRows('<row r="1048576"><c r="A1048576" s="0"/></row>');
  assert.equal((await owner.ok.post("/leads/import", { xlsx: formattedToTheEnd })).imported, 1);
});

test("someone else's phone or e-mail is never taken for the row's own", async () => {
  assert.deepEqual(
    await readLeads(
      "Agent Mobile,Broker Email,Customer Name,Customer Phone",
      "9000000009,agent@example.com,Asha Rao,9876543210",
    ),
    [ASHA],
  );
  assert.match(
    await readLeads("Name,Agent Mobile", "Asha Rao,9000000009"),
    /no column named Phone/,
  );
  assert.deepEqual(
    await readFirms("Firm,Client Mobile,Owner Phone", "Rao Realty,9000000009,9876543210"),
    [{ firmName: "Rao Realty", phone: ASHA.phone }],
  );
});

test("a country code in a column of its own is part of the phone", async () => {
  const phones = [
    ["+1,9175551234", "+19175551234"],
    ["44,07911123456", "+447911123456"],
    ["UAE (+971),501234567", "+971501234567"],
    ["971,+971501234567", "+971501234567"],
    ...["+91", "0091", "IN", "India", ""].map((code) => [`${code},9876543210`, ASHA.phone]),
  ];
  const rows = await readLeads(
    "Name,Country Code,Mobile",
    ...phones.map(([cells]) => `Asha Rao,${cells}`),
    "Asha Rao,US,9175551234",
  );
  assert.match(rows.pop(), /Its country is US/);
  assert.deepEqual(
    rows,
    phones.map(([, phone]) => ({ ...ASHA, phone })),
  );
});
