// The documents that the benchmark scores. The reader is never tuned on these: one that is used to
// mend it moves to wordings.js, and a new one takes its place.
import { closing, letterhead } from "./wordings.js";

const TERMS = [
  "1) No plot or flat is offered until its project is on the Authority's register.",
  "2) Accounts of every sale are kept for inspection for eight years.",
  "3) A change of partners or of address is reported within thirty days.",
  "4) A false statement in the application is ground for cancelling this registration.",
].map((prose) => ({ prose }));

export const UNSEEN_AGENTS = {
  statute: (f) => [
    ...letterhead(f, "FORM 'F'", "Certificate of Registration of Real Estate Agent"),
    {
      prose: `The Authority, being satisfied with the application, has this day issued a certificate of registration bearing number *${f.number}* in the name of *${f.name}*, ${f.isPerson ? "residing" : "with its principal office"} at ${f.address}, for facilitating sales in registered projects.`,
    },
    ...TERMS,
    { prose: `Unless revoked earlier, it holds good from ${f.from} up to and including ${f.to}.` },
    closing(f),
  ],
  twice: (f) => [
    ...letterhead(f, "Real Estate Agent Certificate"),
    { cards: [[[`Reg. No: ${f.number}`]]] },
    {
      prose: `This is to certify that ${f.isPerson ? "Sri" : "M/s"} *${f.name}*, ${f.address}, is enrolled with this Authority under Registration No. *${f.number}* and may act as a real estate agent throughout ${f.state}.`,
    },
    ...TERMS,
    { cards: [[[`Date of approval: ${f.from}`], [`Expiry date: *${f.to}*`]]] },
    closing(f),
  ],
  schedule: (f) => [
    ...letterhead(f, "Agent Registration Details"),
    {
      hasHead: true,
      table: [
        ["Item", "Particulars"],
        ["Acknowledgement No.", f.application],
        ["Name of the Real Estate Agent", f.name],
        ["Telephone", f.phone],
        ["Certificate of Registration No.", f.number],
        ["Period of Registration", `${f.from} to ${f.to}`],
      ],
    },
    ...TERMS,
    closing(f),
  ],
  intimation: (f) => [
    ...letterhead(f),
    { cards: [[[`Ref. No. ${f.application}`], [f.signed]], [["To,", `*${f.name}*`, f.address]]] },
    { prose: "*Sub: Certificate of registration as real estate agent*" },
    {
      prose: `Your application has been approved. Your registration number is *${f.number}*. The registration is valid for five years, that is, until ${f.to}.`,
    },
    ...TERMS,
    closing(f),
  ],
  plaque: (f) => [
    ...letterhead(f, "Registered Agent's Certificate"),
    { centred: `Registration No. *${f.number}*`, size: 1.2 },
    { centred: "Registration under section 9 of the Act is hereby granted to" },
    { centred: `*${f.name}*`, size: 1.5 },
    { centred: f.address },
    { centred: `Valid from ${f.from} till ${f.to}` },
    closing(f),
  ],
  ledger: (f) => [
    ...letterhead(f, "Renewal of Real Estate Agent's Registration"),
    {
      isPlain: true,
      table: [
        ["(a) Name of Firm / Individual", `: *${f.name}*`],
        ["(b) Place of business", `: ${f.address}`],
        ["(c) RERA Reg. Number", `: *${f.number}*`],
        ["(d) Original date of issue", `: ${f.firstFrom}`],
        ["(e) Date of renewal", `: ${f.from}`],
        ["(f) Now valid up to", `: ${f.to}`],
      ],
    },
    ...TERMS,
    closing(f),
  ],
  portal: (f) => [
    ...letterhead(f, "e-Certificate: Real Estate Agent"),
    {
      cards: [
        [["*Agent Registration ID*", f.number]],
        [
          ["*Name of Agent*", f.name],
          ["*Agent Type*", f.isPerson ? "Individual" : "Firm"],
        ],
        [
          ["*Approved On*", f.from],
          ["*Certificate Expiry Date*", f.to],
          ["*Status*", "Active"],
        ],
      ],
    },
    ...TERMS,
    closing(f),
  ],
  proceedings: (f) => [
    ...letterhead(f, "Registration of Real Estate Agent under Section 9"),
    {
      prose: `*${f.name}*, ${f.isPerson ? `son of ${f.father}` : "having its office"}${f.isPerson ? ", of" : " at"} ${f.address}, applied on ${f.firstTo} and has paid the fee. The applicant is accordingly registered as a real estate agent.`,
    },
    {
      hasHead: true,
      table: [
        ["Registration No.", "Valid From", "Valid Until"],
        [`*${f.number}*`, f.from, f.to],
      ],
    },
    ...TERMS,
    closing(f),
  ],
};

export const UNSEEN_OTHERS = {
  phase: (f) => [
    ...letterhead(f, "Certificate of Registration"),
    {
      prose: `The real estate project Sample Gardens, Phase 2, is registered under section 5 with No. *${f.number}*. Promoter: *${f.name}*.`,
    },
    { prose: "The promoter shall engage only a registered real estate agent to sell it." },
    { prose: `The registration is valid from ${f.from} to ${f.to}.` },
    closing(f),
  ],
  enterprise: (f) => [
    ...["Ministry of Small Enterprises", "Udyam Registration Certificate"].map((heading) => ({
      heading,
    })),
    {
      table: [
        ["Udyam Registration Number", `UDYAM-MH-26-00${f.phone.slice(5)}`],
        ["Name of Enterprise", f.name],
        ["Major Activity", "Services of a real estate agent"],
        ["Date of Registration", f.from],
      ],
    },
    closing(f),
  ],
  pending: (f) => [
    ...letterhead(f, "Acknowledgement"),
    {
      prose: `The application of *${f.name}* for registration as a real estate agent was received on ${f.from} as No. ${f.application}. This slip is not a certificate of registration.`,
    },
    closing(f),
  ],
  association: (f) => [
    ...["Sample City Association of Realtors", "Certificate of Membership"].map((heading) => ({
      heading,
    })),
    { centred: `*${f.name}*`, size: 1.4 },
    { centred: `a real estate agent with RERA No. ${f.number}, is a member until ${f.to}.` },
    closing(f),
  ],
};
