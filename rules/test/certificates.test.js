import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { agreedNumber, agreedValue } from "#rules/certificates/agreement";
import { checkReading } from "#rules/certificates/check";
import { fitToGlyphs } from "#rules/certificates/glyphs";
import { VALUE_FROM, interpret } from "#rules/certificates/interpret";
import { sameName } from "#rules/certificates/names";
import { NOTHING_READ, readingOf, unreadable } from "#rules/certificates/reading";
import { letterSettled } from "#rules/certificates/slips";

const HEADING = "Real Estate Regulatory Authority\nRegistration Certificate of Real Estate Agent\n";
const NUMBER = "A52100004321";

/** Plain text as rows of words, as a typewriter would set it. */
const rowsOfText = (text) =>
  text.split("\n").map((line, row) =>
    [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
      text: word,
      page: 1,
      top: 3 * row,
      bottom: 3 * row + 2,
      left: index,
      right: index + word.length,
    })),
  );

const readPages = (...pages) => readingOf(interpret(pages.map(rowsOfText)));

/** Each case is `[text, value]`. Three spaces or more part the cells of a table. */
const assertReads = (name, cases) => {
  const misread = cases
    .map(([text, value]) => ({ text, value, read: readPages(HEADING + text)[name] }))
    .filter(({ value, read }) => value !== read);
  assert.deepEqual(misread, []);
};

test("the number is the one that the page calls the registration's, whatever its shape", () => {
  const long = "PRM/KA/RERA/1251/309/AG/240101/001234";
  const spaced = "AG/GJ/SURAT/SURAT CITY/SUDA/AA00123/010124R1";
  assertReads("reraNumber", [
    [`granted with certificate bearing No. ${NUMBER} to - Skyline`, NUMBER],
    [`bearing No.${NUMBER}, dated 01/01/2030`, NUMBER],
    [`bearing\nNo. ${NUMBER} dated 01/01/2030`, NUMBER],
    [`bearing No.\n${NUMBER} to Skyline`, NUMBER],
    ["Registration No: A 5210 0004 321 to Skyline", NUMBER],
    [`bearing No. ${long.slice(0, 21)}\n${long.slice(21)} to Skyline`, long],
    [`bearing No. ${long.slice(0, 20)}\n${long.slice(20)} to Skyline`, long],
    [`bearing No. ${long.slice(0, 27)}\n${long.slice(27)} to Skyline`, long],
    [`bearing No. ${long.slice(0, 27)}\n${long.slice(27)}, is renewed`, long],
    [`bearing No. ${spaced} to Skyline`, spaced],
    ["Regn. No. TN/Agent/0123/2030 (Renewed)", "TN/AGENT/0123/2030"],
    ["Registration No. 1234 of 2030", null],
    ["Registration No. HRERA - PKL - REA - 123 - 2030 dated 01.01.2030", "HRERA-PKL-REA-123-2030"],
    [`Registration No. ${NUMBER}\n2. The agent keeps books.`, NUMBER],
    [`Registration No. ${NUMBER}\n01/01/2030`, NUMBER],
    [`Registration No. ${NUMBER} PAN ABCFE1234F`, NUMBER],
    [
      `Application No.    APP/3171/268312\nRegistration No.   ${NUMBER}\nPAN                ABCFE1234F`,
      NUMBER,
    ],
    [`Certificate No. 2030/004411\nRERA No. ${NUMBER}`, NUMBER],
    [`Certificate No.: ${NUMBER}\nFile No. RERA/AGT/44/2030`, NUMBER],
    [`Registration No.     Date of issue\n${NUMBER}         01/01/2030`, NUMBER],
    [`Registration         ${NUMBER}\nNumber\nValid upto           01/01/2030`, NUMBER],
    [`पंजीकरण संख्या / Registration No. / पंजीयन : ${NUMBER}`, NUMBER],
    [`Registration No. of the Agent    ${NUMBER}`, NUMBER],
    [`Registration: ${NUMBER}`, NUMBER],
    [`The agent's registration (No. ${NUMBER}) is renewed.`, NUMBER],
    [`Old Registration No. A51800000001\nNew Registration No. ${NUMBER}`, NUMBER],
    [`Company Registration No. U70100MH2020PTC123456\nAgent ID ${NUMBER}`, NUMBER],
    ["Application No. APP/3171/268312\nGST Registration No. 27ABCFE1234F1ZW", null],
    [`Registration No. ${NUMBER}\nRegistration No. A52100004327`, null],
    ["Certificate No. 2030/004411\nRegistration No. A521#00§4321", null],
    [`bearing No. ${long.slice(0, 21)}`, null],
  ]);
});

test("the expiry is the end of the latest term, and never a day of issue or signing", () => {
  const END = "2034-12-31";
  assertReads("reraExpiry", [
    [
      "commencing from 01/01/2030 and ending with 31/12/2034 unless renewed\nDated: 02/01/2030",
      END,
    ],
    ["from 1st January, 2030 and ending\nwith 31st\nDecember, 2034.", END],
    ["valid until the 31st day of December, 2034", END],
    ["valid up to and including 31.12.2034.", END],
    ["Validity: 01-01-2030 to 31-12-2034", END],
    ["Validity    01 Jan 2030 - 31 Dec 2034", END],
    ["Validity    01/01/2030-31/12/2034", END],
    ["in force between 01/01/2030 and 31/12/2034", END],
    ["Valid From     Valid Upto\n01/01/2030     31/12/2034", END],
    ["From           To\n01/01/2030     31/12/2034", END],
    ["Expiry Date (dd/mm/yyyy) : 31/12/2034", END],
    ["Valid Upto / वैधता     31/12/2034", END],
    ["Expiry date of the registration is 31/12/2034", END],
    ["Expires on December 31, 2034 at midnight", END],
    ["Valid till 2034-12-31", END],
    ["Validity: 01-J¢n-2030 to 31-Dec-2034", END],
    ['Valid till 31" December 2034', END],
    ["Valid till 3l/12/2O34", END],
    ["Valid till 31-12-34 11:59 PM", END],
    ["first valid till 31/12/2029, is renewed from 01/01/2030 to 31/12/2034", END],
    ["Valid upto 31/12/2034\nCompetency certificate valid till 30/06/2036", END],
    ["Valid upto 31/12/2034\nApply for renewal by 30/09/2034", END],
    ["Trade Licence valid upto :   31/03/2036\nValid upto :                 31/12/2034", null],
    ["Valid upto 31/12/2034 (five years)", END],
    ["valid for five years from 01/01/2030", null],
    ["good for five years from 01/01/2030.\nAnnual returns may be filed up to 30/09/2031", null],
    ["Validity: 01/01/2030 (five years)", null],
    ["Validity: from 01/01/2030", null],
    ["Date of Issue 01/01/2030", null],
    ["first valid till 31/12/2029, is renewed from 31/12/2029 for five years", null],
    ["first valid till 31/12/2029, is renewed, ending with 31/12/2§34", null],
    ["Valid upto 31/13/2034", null],
  ]);
});

test("the holder is read whole, without titles, kin or address", () => {
  const FIRM = "Skyline Realty";
  assertReads("holderName", [
    [`bearing No. ${NUMBER} to - ${FIRM} having its registered office at Pune`, FIRM],
    [`bearing No. ${NUMBER} to:-\nM/s. ${FIRM}, Shop 4, Hill Road`, FIRM],
    [
      `bearing No. ${NUMBER} to Mr./Ms. Asha K. Rao son/daughter of Mr./Ms. Vikram Rao`,
      "Asha K. Rao",
    ],
    [`bearing No. ${NUMBER} to SHRI VIKRAM RAO S/O SHRI MOHAN RAO`, "VIKRAM RAO"],
    [
      `the certificate bearing No. ${NUMBER} to Skyline\nRealty Pvt. Ltd. having its office at Pune`,
      `${FIRM} Pvt. Ltd.`,
    ],
    [
      `granted to ${FIRM} (India) Private\nLimited to act as an agent`,
      `${FIRM} (India) Private Limited`,
    ],
    [`granted to ${FIRM} (Partnership) having its office at Pune`, FIRM],
    [`granted to ${FIRM}. The agent keeps books.`, FIRM],
    [`granted to the firm ${FIRM}, Pune`, FIRM],
    [`granted to "${FIRM}" of Hill Road, Pune`, FIRM],
    ["granted to M/s Shri Ganesh Realty & Co. having its office", "Shri Ganesh Realty & Co."],
    ["granted to Rao and Sons Estate Agents, Pune", "Rao and Sons Estate Agents"],
    ["granted to 99acres Realty LLP, Pune", "99acres Realty LLP"],
    ["Name of Agent     eStay homes\nPAN               ABCFE1234F", "eStay homes"],
    ["Name of Agent     Flat Finders\nPAN               ABCFE1234F", "Flat Finders"],
    [`This is to certify that\n${FIRM}\nShop 4, Hill Road\nis a registered agent`, FIRM],
    [`${FIRM} is hereby registered as a real estate agent.`, FIRM],
    [`Name of the Agent     ${FIRM}\nAddress               Hill Road`, FIRM],
    [
      `Name of the Agent     Skyline Property\n                      Advisors\nAddress               Hill Road`,
      "Skyline Property Advisors",
    ],
    [`Name of the Real      ${FIRM}\nEstate Agent\nAddress               Hill Road`, FIRM],
    [`Name of Agent / एजेंट का नाम     ${FIRM}`, FIRM],
    [`Agent name         Firm type\n${FIRM}     Partnership`, FIRM],
    ["Father's Name    Vikram Rao\nName             Asha Rao", "Asha Rao"],
    [`Name: ${FIRM} PAN: ABCFE1234F`, FIRM],
    [`Name of Firm     ${FIRM}\nName of Authorised Person     Asha Rao`, FIRM],
    [`Name of Firm          ${FIRM}\nName of Applicant     Asha Rao`, FIRM],
    [
      "Name of Agent    Reg. No.    Valid till\nSKYLINE          A1          01/01/2030\nINFRA\nCONSULTANTS",
      "SKYLINE INFRA CONSULTANTS",
    ],
    [`To,\n${FIRM}\nShop 4, Hill Road`, FIRM],
    [`To,\nThe Managing Partner,\n${FIRM}`, null],
    [`Name of Agent      Authorised Signatory\n${FIRM}     Asha Rao`, FIRM],
    ["It is renewed for Five Years, from 1 January 2030 to: 31 December 2034", null],
    [`REAL ESTATE AGENT\nLicence holder: ${FIRM}`, FIRM],
    [`The registration of ${FIRM}, having its office at Pune, is renewed.`, FIRM],
    ["Signed by Mr. Vikram Rao, Secretary\nCopy to: The Collector", null],
    ["Name of Agent\nAddress           Hill Road", null],
  ]);
});

test("each kind of paper is known by its heading, or failing that by its words", () => {
  const term = `Registration No. ${NUMBER}\nValid upto 31/12/2034`;
  const cases = [
    [
      `${HEADING}${term}\nThe agent shall hold a certificate of competency, and check that the promoter shall register under section 5.`,
      "agent",
    ],
    [
      `RERA\nThis registration is granted under section 9 to Skyline to act as a real estate agent.\n${term}`,
      "agent",
    ],
    [`RERA\nFORM 'C'\nRegistration Certificate of Real Estate Agent\n${term}`, "agent"],
    [
      `RERA\nRegistration Certificate of Project\n${term}\nThe promoter shall name each real estate agent.`,
      "project",
    ],
    [
      `RERA\nCertificate of Registration\nProject Name: Greens\nName of Promoter: Skyline\n${term}`,
      "project",
    ],
    ["Form GST REG-06\nRegistration Certificate\nTrade Name    Skyline Real Estate Agent", "gst"],
    [`RERA\nReal Estate Agent\nCertificate of Competency\n${term}`, "competency"],
    [`RERA\nApplication for Registration of Real Estate Agent\n${term}`, "application"],
    [`RERA\nRevocation of Registration of Real Estate Agent\n${term}`, null],
    [`Insurance Agent Licence\n${term}`, null],
    [`Skyline Realty\nReal Estate Agents\nRERA Registration No. ${NUMBER}\nCall 9000000000`, null],
    ["A shopping list", null],
  ];
  for (const [text, expected] of cases) {
    const { kind, looksLike, reraNumber } = readPages(text);
    const isAgents = expected === "agent";
    assert.deepEqual(
      { text, kind, looksLike, reraNumber },
      isAgents
        ? { text, kind: "agent_certificate", looksLike: null, reraNumber: NUMBER }
        : { text, kind: "other_document", looksLike: expected, reraNumber: null },
    );
  }
});

test("in one file, a renewal outlasts the first certificate, and other papers are passed over", () => {
  const [first, renewal] = ["2029", "2034"].map(
    (year) => `${HEADING}Registration No. ${NUMBER}\nValid upto 31/12/${year}`,
  );
  const competency =
    "Certificate of Competency\nRegistration No. C-2030-000123\nValid upto 31/12/2036";
  const { reraNumber, reraExpiry } = readPages(competency, first, renewal);
  assert.deepEqual([reraNumber, reraExpiry], [NUMBER, "2034-12-31"]);
});

test("any jumble of a certificate's words is read without failing, and no value is made up", () => {
  const word = fc.constantFrom(
    ..."Registration No. Name of Agent to - : / M/s Mr./Ms. Skyline Pvt. Ltd. having valid upto from the ( ) & | एजेंट".split(
      " ",
    ),
    ...[NUMBER, "RERA/", "31/12/2034", "01/01/2030", "\n", "\n", "    "],
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 40 }), (words) => {
      const { reraExpiry, holderName } = readPages(HEADING + words.join(" "));
      assert.ok([null, "2034-12-31", "2030-01-01"].includes(reraExpiry));
      assert.ok(
        holderName === null ||
          holderName.split(" ").every((part) => words.join(" ").includes(part)),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("names match through case, punctuation, titles and Pvt. Ltd., and no further", () => {
  const same = [
    ["Skyline Realty Pvt. Ltd.", "M/s. SKYLINE REALTY PRIVATE LIMITED"],
    ["Skyline Realty", "Skyline Realty (P) Ltd"],
    ["Skyline Realty L.L.P.", "skyline realty"],
    ["R.K. Estates & Co.", "RK Estates and Company"],
    ["Mr./Ms. Asha Rao", "Smt Asha  Rao"],
    ["श्री गणेश रियल्टी", "श्री  गणेश रियल्टी."],
  ];
  const different = [
    ["Skyline Realty", "Skyline"],
    ["Skyline Realty", "Skyline Realtors"],
    ["Skyline Realty LLP", "Skyline Realty Pvt Ltd"],
    ["Asha Rao", "Usha Rao"],
    ["...", "-"],
  ];
  assert.deepEqual(
    same.filter((pair) => !sameName(...pair)),
    [],
  );
  assert.deepEqual(
    different.filter((pair) => sameName(...pair)),
    [],
  );
});

test("a value that was not read is never found, nor is one on another paper", () => {
  const typed = { reraNumber: NUMBER, reraExpiry: "2034-12-31", firmName: "Skyline" };
  const results = (...given) => {
    const { reraNumber, reraExpiry, holderName } = checkReading(given[0], typed, given[1]);
    return [reraNumber, reraExpiry, holderName];
  };
  const text = `Skyline ${NUMBER} 31/12/2034`;
  for (const reading of [unreadable("blurred"), { ...NOTHING_READ, hidesText: true }]) {
    assert.deepEqual(results(reading, text), ["no_text", "no_text", "no_text"]);
  }
  assert.deepEqual(results({ ...NOTHING_READ, reraNumber: NUMBER }), [
    "found",
    "no_text",
    "no_text",
  ]);
  assert.deepEqual(results(NOTHING_READ, text), ["found", "found", "found"]);
  assert.deepEqual(results({ ...NOTHING_READ, reraExpiry: "2039-12-31" }, text), [
    "found",
    "not_found",
    "found",
  ]);
  assert.deepEqual(results({ ...NOTHING_READ, looksLike: "project" }, text), [
    "not_found",
    "not_found",
    "not_found",
  ]);
});

test("looks settle a value by agreeing, and sooner when they are sure", () => {
  const settled = (values, weakest) =>
    agreedValue([...values].map((value) => ({ value, weakest })));
  assert.deepEqual(
    ["a", "aa", "ab", "aaba", "aabaa", "abab"].map((one) => settled(one, 99)),
    [null, "a", null, null, "a", null],
  );
  assert.deepEqual(
    ["aaa", "aaaab", "aaaa"].map((one) => settled(one, 80)),
    [null, null, "a"],
  );
});

const numberSettled = (...counted) =>
  agreedNumber(
    counted.flatMap(([count, value, weakest = 95]) => Array(count).fill({ value, weakest })),
  );

test("a number needs a lead of four looks, one of them fairly sure", () => {
  assert.equal(numberSettled([3, "A517"]), null);
  assert.equal(numberSettled([4, "A517"]), "A517");
  assert.equal(numberSettled([9, "A517", 70]), null);
  assert.equal(numberSettled([5, "A517"], [2, "A317"]), null);
});

test("two looks that saw a digit or a slash outweigh those that saw its usual slips", () => {
  assert.equal(numberSettled([5, "AS17"], [2, "A517"]), "A517");
  assert.equal(numberSettled([4, "RAIAG/17"], [1, "RAAG/17"], [2, "RA/AG/17"]), "RA/AG/17");
  assert.equal(numberSettled([4, `A${"/".repeat(80)}17`], [2, `A${"/".repeat(40)}18`]), null);
  assert.equal(numberSettled([8, "AS17"], [1, "A517"]), null);
  assert.equal(numberSettled([8, "AG/GY/AA17"], [1, "AG/GJ/AR17"]), null);
});

test("an I among slashes is looked at for longer, and never trusted before a digit", () => {
  assert.equal(numberSettled([6, "AG/CITY/17"]), null);
  assert.equal(numberSettled([7, "AG/CITY/17"]), "AG/CITY/17");
  assert.equal(numberSettled([9, "RAJ/AI2030/17"]), null);
});

test("a letter before digits is settled by reading from it onward", () => {
  assert.deepEqual(
    ["5046", "S046", "046", ""].map((piece) => letterSettled("AS0466", 1, piece)),
    ["5", "S", "S", "S"],
  );
  assert.equal(letterSettled("AS5046", 1, "5046"), "");
  assert.equal(letterSettled("AS5046", 1, "5504"), "5");
});

test("a name's capitals are restored where OCR cannot tell them from other letters", () => {
  assert.deepEqual(
    ["shri Vinayak and sons", "Tndigo Tmt Homes", "skyline realty"].map(VALUE_FROM.holderName),
    ["Shri Vinayak and Sons", "Indigo Tmt Homes", "skyline realty"],
  );
});

const byEye = (text) =>
  interpret([rowsOfText(text).map((row) => row.map((word) => ({ ...word, confidence: 90 })))]);

test("a number that OCR read twice, once with a usual slip, is looked at in both places", () => {
  const twice = (other) =>
    byEye(`${HEADING}Registration No. ${NUMBER}, Pune\nQuote Registration No. ${other} always`)
      .found.reraNumber;
  assert.equal(twice("AS2100004321").twin[0].text, "AS2100004321");
  assert.equal(twice("A52100004329"), undefined);
});

test("OCR's commas, stops and sevens cut no value short, and hide no kind of paper", () => {
  const { kind, reraNumber, reraExpiry, holderName } = readingOf(
    byEye(
      [
        "Real Estate Regulatory Authority\nCertificate of Registration",
        "It is hereby certified that SKYLINE HOMES PVT,",
        "LTD.. 1s a registered real estate agent with Registration No. HRERA-PKI.-",
        "REA-9671-2031, valid till 21/1172034.",
      ].join("\n"),
    ),
  );
  assert.deepEqual(
    [kind, reraNumber, reraExpiry, holderName],
    ["agent_certificate", "HRERA-PKL-REA-9671-2031", "2034-11-21", "SKYLINE HOMES PVT. LTD"],
  );
});

test("OCR's slips in the words around a value are seen through, and its scraps passed over", () => {
  const text = `${HEADING}Registratlon No.   Vaiid untit\nhse.               all\n${NUMBER}       31/12/2034\nbearing No. ${NUMBER} 10 - Skyline Realty, Pune`;
  const rows = rowsOfText(text).map((row) =>
    row.map((word) => ({ ...word, confidence: /hse|all/.test(word.text) ? 30 : 80 })),
  );
  const { reraNumber, reraExpiry, holderName } = readingOf(interpret([rows]));
  assert.deepEqual([reraNumber, reraExpiry, holderName], [NUMBER, "2034-12-31", "Skyline Realty"]);
});

test("the glyphs' shapes mend a slash read as an I, a doubled glyph, and an O for a zero", () => {
  const WIDTHS = { "/": 0.4, I: 0.2, A: 0.95, G: 0.95, O: 0.97, R: 0.9 };
  const glyphsOf = (text) =>
    [...text].map((one) => ({ width: WIDTHS[one] ?? 0.66, isSlash: one === "/" }));
  const cases = [
    ["RAIAG/2030", "RA/AG/2030"],
    ["RA/AGI/2030", "RA/AG/2030"],
    ["AO02400", "A02400"],
    ["AO2400", "A02400"],
    ["RA370041AO00672,", "RA370041A000672"],
    ["AGG00240", "AGGO0240"],
    ["AGGO000260665", "AGGO00260665"],
    ["RIA/AG RA/2030", "RIA/AG RA/2030"],
  ];
  for (const [seen, printed] of cases)
    assert.equal(fitToGlyphs(seen, [glyphsOf(printed.replace(" ", ""))]), printed);
});
