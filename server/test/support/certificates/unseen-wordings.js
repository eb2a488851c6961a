// The documents that the benchmark scores. The reader is never tuned on these: one that is used to
// mend it moves to wordings.js, and a new one takes its place.
import { closing, letterhead } from "./wordings.js";

const TERMS = [
  "a) Bookings may be arranged only in projects on the Authority's register.",
  "b) Ledgers and receipts are preserved, and produced when an inspector calls for them.",
  "c) This number is quoted in every advertisement and in each sale that is arranged.",
  "d) Renewal is sought at least ninety days before the term is over.",
].map((prose) => ({ prose }));

export const UNSEEN_AGENTS = {
  order: (f) => [
    ...letterhead(f, "FORM 'G'", "Real Estate Agent's Certificate"),
    {
      prose: `Whereas an application dated ${f.firstTo} was considered, the Authority hereby registers *${f.name}*, whose principal place of business is at ${f.address}, as a real estate agent, and assigns the registration number *${f.number}*.`,
    },
    ...TERMS,
    {
      prose: `The registration takes effect on ${f.from} and shall be valid up to *${f.to}*, unless sooner revoked.`,
    },
    closing(f),
  ],
  numbered: (f) => [
    ...letterhead(f, "Registered Real Estate Agent"),
    {
      table: [
        ["1. Agent Registration No.", f.number],
        ["2. Name of Individual / Firm / Company", f.name],
        ["3. Type", f.isPerson ? "Individual" : "Other than individual"],
        ["4. Principal place of business", f.address],
        ["5. Fee receipt No.", f.application],
        ["6. Date of Registration", f.from],
        ["7. Date of Expiry", f.to],
      ],
    },
    ...TERMS,
    closing(f),
  ],
  masthead: (f) => [
    ...letterhead(f, "CERTIFICATE OF REGISTRATION"),
    { cards: [[[`Regn. No.: *${f.number}*`]]] },
    {
      prose: `Certified that ${f.isPerson ? `Thiru *${f.name}*, S/o ${f.father}` : `M/s. *${f.name}*`}, ${f.address}, has been registered as a Real Estate Agent under the Real Estate (Regulation and Development) Act, 2016.`,
    },
    { prose: `Period of validity: *${f.from}* to *${f.to}*` },
    ...TERMS,
    closing(f),
  ],
  extension: (f) => [
    ...letterhead(f, "Renewal Certificate of Real Estate Agent"),
    {
      isPlain: true,
      table: [
        ["Registration No", f.number],
        ["Issued to", f.name],
        ["First registered on", f.firstFrom],
        ["Previous validity", f.firstTo],
        ["Renewed up to", `*${f.to}*`],
      ],
    },
    ...TERMS,
    closing(f),
  ],
  award: (f) => [
    ...letterhead(f, "Real Estate Agent Registration Certificate"),
    { centred: "This certificate is issued to" },
    { centred: `*${f.name}*`, size: 1.6 },
    { centred: "who may act as an agent in the registered projects of the State." },
    {
      cards: [
        [["*RERA Number*", f.number]],
        [
          ["*Date of issue*", f.from],
          ["*Valid till*", f.to],
        ],
      ],
    },
    ...TERMS.slice(0, 2),
    closing(f),
  ],
  register: (f) => [
    ...letterhead(f, "Certificate of Real Estate Agent", "[See rule 10(2)]"),
    {
      prose: `Registration certificate number ${f.number} is granted under section 9 to ${f.isPerson ? `Ms. ${f.name} daughter of ${f.father}` : `${f.name} having its place of business at ${f.address}`}, on these terms.`,
    },
    ...TERMS,
    {
      hasHead: true,
      table: [
        ["Issued on", "Valid From", "Valid To"],
        [f.signed, f.from, f.to],
      ],
    },
    closing(f),
  ],
  licence: (f) => [
    ...letterhead(f, "REAL ESTATE AGENT"),
    {
      cards: [
        [[`Licence holder: *${f.name}*`]],
        [[`Unique Registration ID: *${f.number}*`]],
        [[`Issued: ${f.from}`], [`Expires: ${f.to}`]],
        [[`Office: ${f.address}`], [`Phone No. ${f.phone}`]],
      ],
    },
    ...TERMS,
    closing(f),
  ],
  continuance: (f) => [
    ...letterhead(f, "FORM 'L'", "Renewal of Registration of Real Estate Agent"),
    {
      prose: `The registration of *${f.name}*, having its office at ${f.address}, vide certificate No. *${f.number}*, expiring on ${f.firstTo}, is renewed for five more years with effect from ${f.from} till ${f.to}.`,
    },
    ...TERMS,
    closing(f),
  ],
};

export const UNSEEN_OTHERS = {
  extendedProject: (f) => [
    ...letterhead(f, "Certificate for Extension of Registration of Project"),
    {
      table: [
        ["Project Name", "Sample Heights"],
        ["Promoter Name", f.name],
        ["Registration No.", f.number],
        ["Valid Upto", f.to],
      ],
    },
    closing(f),
  ],
  course: (f) => [
    ...["Sample Institute of Housing", "Certificate"].map((heading) => ({ heading })),
    { centred: `*${f.father}* has completed the twenty hours' training of real estate agents` },
    { centred: `approved by the ${f.state} Real Estate Regulatory Authority.` },
    { centred: `Registration No. ${f.application}, valid till ${f.to}` },
    closing(f),
  ],
  incorporation: (f) => [
    ...["Ministry of Corporate Affairs", "Certificate of Incorporation"].map((heading) => ({
      heading,
    })),
    {
      prose: `I certify that *${f.name}* is incorporated on ${f.from} under the Companies Act, 2013. Its registration number is U70100MH2020PTC${f.phone.slice(4)}.`,
    },
    closing(f),
  ],
  bill: (f) => [
    ...[f.name, "Tax Invoice"].map((heading) => ({ heading })),
    { prose: `Real estate agent. RERA Registration No. ${f.number}` },
    {
      table: [
        ["Invoice No.", f.application],
        ["For", "Brokerage on flat A-101"],
        ["Amount payable", "Rs 1,20,000"],
      ],
    },
    closing(f),
  ],
};
