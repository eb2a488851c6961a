import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { agreedFinding } from "#rules/certificates/agreement";
import { checkReading } from "#rules/certificates/check";
import { decodeWords } from "#rules/certificates/decode";
import { interpret } from "#rules/certificates/interpret";
import { sameName } from "#rules/certificates/names";
import { NOTHING_READ, readingOf, unreadable } from "#rules/certificates/reading";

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
    [`No. APP/3171/268312\nThe registration number allotted to you is ${NUMBER}.`, NUMBER],
    [`Registration No. and date: ${NUMBER} dated 01/01/2030`, NUMBER],
    [`On application\nAPP/3171/268312 the agent is entered as ${NUMBER}.`, NUMBER],
    [`Pune\nNo. APP/3171/268312\nThe agent is entered as ${NUMBER}.`, null],
    [
      "Registration No.    Valid till\nAG/GJ/ SURAT        01/01/2030\nCITY/ AA00123",
      "AG/GJ/SURAT CITY/AA00123",
    ],
    [`vide Regn.No.${NUMBER} dt.01/01/2030`, NUMBER],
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
    ["Term: 1 January 2030-31 December 2034", END],
    ["Term: 2030-01-01-2034-12-31", END],
    ["Term: 01-Jan-2030-31-Dec-2034", END],
    ["Given on 01/01/2030\nRuns out on 31/12/2034", END],
    ["was to expire on 31/12/2029, and now stays in operation to 31/12/2034", END],
    ["31/12/2034\nValid to\n\n01/01/2030\nValid from", END],
    ["First given on 01/01/2025\nRenewed on 01/01/2030", null],
    ["First given on 01/01/2025, and again on 01/01/2030 for a further five years", null],
    ["Given on 01/01/2030\nHearing on 30/06/2031", null],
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
    [`Granted under section 9 to ${FIRM}, represented by Om Patil, to act as an agent`, FIRM],
    [`The registration of ${FIRM}, having its office at Pune, is renewed.`, FIRM],
    [`WHEREAS ${FIRM} (hereinafter the Agent) has applied`, FIRM],
    ["The register now lists Asha Rao, Flat 4, Hill Road", "Asha Rao"],
    [`Housing Board Complex, 2nd Floor\nThe register now lists ${FIRM} until 2034`, FIRM],
    [`The register lists ${FIRM} and also Kestrel Homes`, null],
    [`Registered in the name of    Agent code\n${FIRM}               A1`, FIRM],
    [
      `Category      Real Estate Agent\nType          Individual\nApplicant     Asha Rao`,
      "Asha Rao",
    ],
    [`Dear ${FIRM},`, FIRM],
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
    [`RERA\nCertificate of Attendance\nReal Estate Agent\n${term}`, null],
    [`RERA\nOrder\nThe real estate agent's registration is revoked.\n${term}`, null],
    [`${HEADING}${term}\nIt ends sooner if it is revoked.`, "agent"],
    [
      `RERA\nCertificate of Registration\n${term}\nOnly registered real estate agents may sell.`,
      null,
    ],
    [
      `Realtors' Guild\nSkyline, which is a real estate agent under the RERA, is a member.\n${term}`,
      null,
    ],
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
  const settled = (weakest) => (values) =>
    agreedFinding([...values].map((value) => ({ value, words: [{ weakest }] })))?.value ?? null;
  assert.deepEqual(["", "a", "aa", "ab", "aab", "aaba", "ababa"].map(settled(99)), [
    ...[null, null, "a", null, null, "a", null],
  ]);
  assert.deepEqual(["aa", "aaa", "aaab"].map(settled(85)), [null, "a", null]);
  assert.equal(settled(50)("aaaaa"), null);
  assert.equal(settled(99)(["AG1", "AG/1", "AG1", "AG1"]), null);
});

test("a look that only missed a space or a slash casts no doubt", () => {
  const settled = (...values) =>
    agreedFinding(values.map((value) => ({ value, words: [{ weakest: 95 }] })))?.value ?? null;
  assert.equal(settled("OAKHOMES LLP", "OAK HOMES LLP"), "OAK HOMES LLP");
  assert.equal(settled("OAK PVT LTD.", "OAK PVT. LTD."), "OAK PVT. LTD.");
  assert.equal(settled("UP RERA12", "UPRERA12"), null);
  assert.equal(settled("AG/GJ/(1)", "AGIGJ/(1)", "AG/GJ/(1)"), "AG/GJ/(1)");
  assert.equal(settled("AG/GJ/1", "AG7GJ/1", "AG/GJ/1"), null);
});

/** Each slice is a sure character, `_` for none, or its chances. */
const decoded = (slices, { blank = 0, roundness = NaN } = {}) =>
  decodeWords(
    [...slices].map((one) => (typeof one === "string" ? { [one.replace("_", "")]: 1 } : one)),
    { blankIn: () => blank, roundnessAt: () => roundness },
  );

test("a character that fills several slices is one, and a doubled one is two", () => {
  assert.deepEqual(
    decoded("_AA_1_10 No").map(({ text, weakest }) => [text, weakest]),
    [
      ["A110", 100],
      ["No", 100],
    ],
  );
});

test("a word is as weak as its closest rival is strong, be that another character or one more", () => {
  const weakest = (...slices) => Math.round(decoded(slices)[0].weakest);
  assert.equal(weakest("A", { 0: 0.6, O: 0.4 }, "1"), 60);
  assert.equal(weakest("A", { "": 0.75, 7: 0.25 }, "1"), 80);
  assert.equal(weakest("A", { 0: 0.6, "": 0.4 }, "1"), 100);
  assert.equal(weakest("A", "1", { ".": 0.6, ",": 0.4 }), 100);
  assert.equal(weakest({ I: 0.4, l: 0.4, H: 0.2 }, "a"), 80);
});

test("a slash is favoured over an I, and an O is told from a zero by neighbours or shape", () => {
  const read = (slices, roundness) => decoded(slices, { roundness })[0].text;
  assert.equal(read(["G", { I: 0.8, "/": 0.2 }, "2"]), "G/2");
  assert.deepEqual(
    ["K0L/2O3", "0AK", "A1o_o9"].map((one) => read(one)),
    ["KOL/203", "OAK", "A1009"],
  );
  assert.deepEqual(
    [read("G017", 0.85), read("GO17", 0.55), read("G017")],
    ["GO17", "G017", "G017"],
  );
});

test("in narrow or wide type, a ring is measured against the zeros in its line", () => {
  const read = (ring, zero) => {
    const slices = [..."G0_0624"].map((one) => ({ [one.replace("_", "")]: 1 }));
    const roundnessAt = (share) => (share < 0.3 ? ring : zero);
    const [{ text, weakest }] = decodeWords(slices, { blankIn: () => 0, roundnessAt });
    return weakest > 50 ? text : null;
  };
  assert.deepEqual(
    [read(0.66, 0.48), read(0.78, 0.74), read(0.6, 0.5), read(0.7, NaN)],
    ["GO0624", "G00624", null, null],
  );
});

test("a name whose initials are misread is not given without them", () => {
  for (const initials of ["J.KV.", ".K.V."]) {
    const rows = rowsOfText(
      `${HEADING}to M/s ${initials} Infra Consultants having its office here`,
    );
    assert.equal(interpret([rows]).found.holderName?.value, undefined, initials);
  }
});

test("a doubt about a label is none about the value that is glued to it", () => {
  const rows = rowsOfText(`${HEADING}bearing N0.TN/0885/2023`);
  const glued = rows.at(-1).at(-1);
  const sureness = [...glued.text].map((_, at) => (at === 1 ? 50 : 99));
  Object.assign(glued, { confidence: 95, weakest: 50, sureness });
  const { value, words } = interpret([rows]).found.reraNumber;
  assert.deepEqual([value, words[0].weakest], ["TN/0885/2023", 99]);
});

test("a faint space counts where the paper is blank too, but not inside a number", () => {
  const faint = { "": 0.98, " ": 0.02 };
  const count = (before, after, blank) => decoded([before, faint, after], { blank }).length;
  assert.deepEqual(
    [count("F", "R", 0.25), count("F", "R", 0.05), count("1", "8", 0.25)],
    [2, 1, 1],
  );
});

test("OCR's slips in and around a value are seen through, and its scraps passed over", () => {
  const valuesIn = (text) => {
    const rows = rowsOfText(HEADING + text).map((row) =>
      row.map((word) => ({
        ...word,
        weakest: 70,
        confidence: /hse|ail$/.test(word.text) ? 30 : 90,
      })),
    );
    const { reraNumber, reraExpiry, holderName } = readingOf(interpret([rows]));
    return [reraNumber, reraExpiry, holderName];
  };
  assert.deepEqual(
    valuesIn(
      `Registratlon No.   Vaiid untit\nhse.               ail\n${NUMBER}       1 8th Dccember. 2034\nIssued to-lndigo HiIl Rcaltors,Pune`,
    ),
    [NUMBER, "2034-12-18", "Indigo Hill Realtors"],
  );
  for (const [seen, name] of [
    ["M/s. J.k.v. Estate Agency having its office", "J.K.V. Estate Agency"],
    ["M/sOak HomeS having its office", "Oak Homes"],
    ["OAK HOMESLLP having its office", "OAK HOMES LLP"],
    ["Shree Qjas Mart through its partner", "Shree Ojas Mart"],
    ["ms asha, daughter of Mr. Bashir Namuna, residing at Pune", null],
  ]) {
    assert.deepEqual(valuesIn(`Bearing No. ${NUMBER}.to ${seen}\nValid till February_27.2034`), [
      NUMBER,
      "2034-02-27",
      name,
    ]);
  }
  for (const end of ["22.09.2030,unless", "22.09.2030unless"]) {
    assert.deepEqual(
      valuesIn(`laichi Hill Homes\nis registered with number${NUMBER}\nvalid till ${end} revoked`),
      [NUMBER, "2030-09-22", null],
    );
  }
  for (const slashless of ["RA 91 2030 00373", "RA/91l2030/00373"]) {
    assert.deepEqual(valuesIn(`Registration No. ${slashless}\nValid till 31.122034`), [
      null,
      "2034-12-31",
      null,
    ]);
  }
  assert.deepEqual(
    valuesIn(
      "It is certified that SKYLINE HOMES PVT,\nLTD. is a registered agent with Registration No.HRERA-PKI.-\nREA-9671-2031, from 22/11/2029TO 21/11/2034.",
    ),
    ["HRERA-PKL-REA-9671-2031", "2034-11-21", "SKYLINE HOMES PVT. LTD."],
  );
});
