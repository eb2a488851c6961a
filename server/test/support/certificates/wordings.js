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
  order: (f) => [
    ...letterhead(f, "FORM 'G'", "Real Estate Agent's Certificate"),
    {
      prose: `Whereas an application dated ${f.firstTo} was considered, the Authority hereby registers *${f.name}*, whose principal place of business is at ${f.address}, as a real estate agent, and assigns the registration number *${f.number}*.`,
    },
    ...CONDITIONS,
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
    ...CONDITIONS,
    closing(f),
  ],
  masthead: (f) => [
    ...letterhead(f, "CERTIFICATE OF REGISTRATION"),
    { cards: [[[`Regn. No.: *${f.number}*`]]] },
    {
      prose: `Certified that ${f.isPerson ? `Thiru *${f.name}*, S/o ${f.father}` : `M/s. *${f.name}*`}, ${f.address}, has been registered as a Real Estate Agent under the Real Estate (Regulation and Development) Act, 2016.`,
    },
    { prose: `Period of validity: *${f.from}* to *${f.to}*` },
    ...CONDITIONS,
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
    ...CONDITIONS,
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
    ...CONDITIONS.slice(0, 2),
    closing(f),
  ],
  register: (f) => [
    ...letterhead(f, "Certificate of Real Estate Agent", "[See rule 10(2)]"),
    {
      prose: `Registration certificate number ${f.number} is granted under section 9 to ${f.isPerson ? `Ms. ${f.name} daughter of ${f.father}` : `${f.name} having its place of business at ${f.address}`}, on these terms.`,
    },
    ...CONDITIONS,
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
    ...CONDITIONS,
    closing(f),
  ],
  continuance: (f) => [
    ...letterhead(f, "FORM 'L'", "Renewal of Registration of Real Estate Agent"),
    {
      prose: `The registration of *${f.name}*, having its office at ${f.address}, vide certificate No. *${f.number}*, expiring on ${f.firstTo}, is renewed for five more years with effect from ${f.from} till ${f.to}.`,
    },
    ...CONDITIONS,
    closing(f),
  ],
  grant: (f) => [
    ...letterhead(f, "Registration Certificate (Real Estate Agent)"),
    {
      prose: `In exercise of its powers under section 9, the Authority has granted Registration Number *${f.number}* to ${f.isPerson ? `Shri *${f.name}*, resident of` : `*${f.name}*, situated at`} ${f.address}.`,
    },
    ...CONDITIONS,
    { prose: `The certificate is effective from ${f.from} and remains valid through *${f.to}*.` },
    closing(f),
  ],
  particulars: (f) => [
    ...letterhead(f, "Particulars of Registration of a Real Estate Agent"),
    {
      table: [
        ["File No.", f.application],
        ["Agent / Firm Name", f.name],
        ["RERA Registration Number", `*${f.number}*`],
        ["Registered On", f.from],
        ["Registration Valid Till", f.to],
        ["Registered Address", f.address],
      ],
    },
    ...CONDITIONS,
    closing(f),
  ],
  citation: (f) => [
    ...letterhead(f, "Certificate of Registration"),
    { centred: "It is hereby certified that" },
    { centred: `*${f.name}*`, size: 1.4 },
    {
      centred: `is a registered real estate agent, holding Registration Certificate No. ${f.number},`,
    },
    { centred: `for the period ${f.from} to ${f.to}.` },
    closing(f),
  ],
  docket: (f) => [
    ...letterhead(f, "REAL ESTATE AGENT CERTIFICATE"),
    {
      isPlain: true,
      table: [
        ["Agent Regn. No.", `: *${f.number}*`],
        ["Applicant's Name", `: ${f.name}`],
        ["PAN", `: ${f.pan}`],
        ["Start Date", `: ${f.from}`],
        ["End Date", `: ${f.to}`],
      ],
    },
    ...CONDITIONS,
    closing(f),
  ],
  fresh: (f) => [
    ...letterhead(f, "Certificate of Renewal: Real Estate Agent"),
    {
      prose: `Registration No. *${f.number}*, held by *${f.name}*, lapsed on ${f.firstTo}. On payment of the fee it is renewed, and will now expire on *${f.to}*.`,
    },
    ...CONDITIONS,
    closing(f),
  ],
  panels: (f) => [
    ...letterhead(f, "Certificate of Registration for Real Estate Agents"),
    {
      cards: [
        [["Name of the certificate holder", `*${f.name}*`]],
        [["Certificate number", `*${f.number}*`]],
        [
          ["Granted on", f.from],
          ["Date of expiry", f.to],
        ],
      ],
    },
    ...CONDITIONS,
    closing(f),
  ],
};
