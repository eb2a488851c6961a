// The documents that the reader was tuned on. Each gives its blocks, which draw.js sets on a page.
// Text between asterisks is bold.

const CONDITIONS = [
  "(i) The agent takes no part in selling a project whose promoter has failed to register it.",
  "(ii) The agent keeps its accounts, records and papers as rule 14 requires.",
  "(iii) The agent avoids the unfair practices that clause (c) of section 10 describes.",
  "(iv) The agent passes to each allottee the documents due at the time of booking.",
  "(v) The Authority may revoke this registration if any of these terms is broken.",
].map((prose) => ({ prose }));

export const letterhead = ({ state }, ...titles) =>
  [`${state} Real Estate Regulatory Authority`, ...titles].map((heading) => ({ heading }));

export const closing = ({ signed, officer }) => ({
  cards: [
    [
      [`Dated: ${signed}`, "Place: Sample City"],
      [`Signed by ${officer}`, "Authorised Officer"],
    ],
  ],
});

const holder = ({ isPerson, name, father, address }) =>
  isPerson
    ? `Mr./Ms. *${name}* son/daughter of Mr./Ms. ${father}, Tehsil Sample, District Sample,`
    : `*${name}* having its registered office at ${address},`;

export const AGENT_WORDINGS = {
  prose: (f) => [
    ...letterhead(f, "REGISTRATION CERTIFICATE OF REAL ESTATE AGENT", "FORM 'H'"),
    {
      prose: `1. Under section 9 the Authority grants registration, by this certificate bearing No. *${f.number}* to - ${holder(f)} to act as a real estate agent in the State of ${f.state}.`,
    },
    ...CONDITIONS,
    {
      prose: `2. It is good for five years commencing from *${f.from}* and ending with *${f.to}* unless the Authority renews it.`,
    },
    closing(f),
  ],
  renewal: (f) => [
    ...letterhead(f, "FORM 'K'", "RENEWAL OF REGISTRATION OF REAL ESTATE AGENT"),
    {
      prose: `1. This renewal is granted to ${holder(f)} in continuation of the registration certificate bearing No. *${f.number}* dated ${f.firstFrom}, which was valid till ${f.firstTo}.`,
    },
    ...CONDITIONS,
    { prose: `2. The renewed term runs from ${f.from} to ${f.to}.` },
    closing(f),
  ],
  table: (f) => [
    ...letterhead(f, "Certificate of Registration of Real Estate Agent"),
    {
      table: [
        ["Application No.", f.application],
        ["Name of the Agent", `*${f.name}*`],
        ["Address", f.address],
        ["Registration Number", `*${f.number}*`],
        ["Date of Issue", f.from],
        ["Valid Upto", f.to],
      ],
    },
    ...CONDITIONS,
    closing(f),
  ],
  list: (f) => [
    ...letterhead(f, "AGENT REGISTRATION CERTIFICATE"),
    {
      isPlain: true,
      table: [
        ["Certificate No.", `: ${f.application}`],
        ["RERA Regn. No.", `: ${f.number}`],
        ["Name", `: ${f.isPerson ? "Shri" : "M/s"} ${f.name}`],
        [f.isPerson ? "Father's Name" : "Contact Name", `: ${f.father}`],
        ["Mobile No.", `: ${f.phone}`],
        ["Validity", `: ${f.from} to ${f.to}`],
      ],
    },
    ...CONDITIONS.slice(2),
    closing(f),
  ],
  diploma: (f) => [
    ...letterhead(f, "Certificate of Registration"),
    { centred: "This is to certify that" },
    { centred: `*${f.name}*`, size: 1.5 },
    { centred: f.address },
    {
      centred:
        "is registered as a real estate agent under section 9 of the Act, with Registration No.",
    },
    { centred: `*${f.number}*`, size: 1.2 },
    { centred: `Issued on ${f.from}. This certificate expires on ${f.to}.` },
    closing(f),
  ],
  cards: (f) => [
    ...letterhead(f, "Real Estate Agent Registration"),
    {
      cards: [
        [
          ["Agent name", `*${f.name}*`],
          ["PAN", `*${f.pan}*`],
        ],
        [["Registration no.", `*${f.number}*`]],
        [
          ["Valid from", `*${f.from}*`],
          ["Valid until", `*${f.to}*`],
        ],
      ],
    },
    ...CONDITIONS,
    closing(f),
  ],
  columns: (f) => [
    ...letterhead(f, "Registration of Real Estate Agent"),
    { prose: "The Authority has entered the following in its register of agents." },
    {
      hasHead: true,
      table: [
        ["Name of Agent", "Reg. No.", "Issue Date", "Expiry Date"],
        [f.name, f.number, f.from, f.to],
      ],
    },
    ...CONDITIONS,
    closing(f),
  ],
  letter: (f) => [
    ...letterhead(f),
    { cards: [[[`Memo No. ${f.application}`], [`Date: ${f.signed}`]]] },
    { prose: "*Subject: Grant of registration as a real estate agent*" },
    {
      prose: `On application No. ${f.application} dated ${f.firstTo}, registration is hereby granted in favour of ${f.isPerson ? `Smt. ${f.name} W/o ${f.father}` : `M/s. ${f.name}`}, ${f.address}, under registration number ${f.number}. It shall remain in force until ${f.to}.`,
    },
    ...CONDITIONS,
    closing(f),
  ],
};

export const OTHER_WORDINGS = {
  project: (f) => [
    ...letterhead(f, "REGISTRATION CERTIFICATE OF PROJECT", "FORM 'C'"),
    {
      prose: `1. The project Sample Meadows is registered under section 5, with project registration number *P${f.phone}1*, to *${f.name}* having its registered office at ${f.address}.`,
    },
    { prose: "2. The promoter shall sell through none but a registered real estate agent." },
    { prose: `3. It is good for a period commencing from ${f.from} and ending with ${f.to}.` },
    closing(f),
  ],
  gst: (f) => [
    ...["Government of India", "Form GST REG-06", "Registration Certificate"].map((heading) => ({
      heading,
    })),
    {
      table: [
        ["Registration Number", `27${f.pan}1ZW`],
        ["Legal Name", f.name],
        ["Constitution of Business", "Partnership"],
        ["Date of Liability", f.from],
      ],
    },
    closing(f),
  ],
  competency: (f) => [
    ...letterhead(f, "Real Estate Agent Certificate of Competency"),
    { centred: `This is to certify that *${f.father}*` },
    { centred: "has passed the examination for real estate agents." },
    { centred: `Certificate No. ${f.application}. Valid until ${f.to}.` },
    closing(f),
  ],
  application: (f) => [
    ...letterhead(f, "Application for Registration of Real Estate Agent"),
    { prose: "We apply to be registered as a real estate agent, and give these particulars." },
    {
      table: [
        ["Name of Applicant", f.name],
        ["Application No.", f.application],
        ["Address", f.address],
      ],
    },
    closing(f),
  ],
};
