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
  grant: (f) => [
    ...letterhead(f, "Registration Certificate (Real Estate Agent)"),
    {
      prose: `In exercise of its powers under section 9, the Authority has granted Registration Number *${f.number}* to ${f.isPerson ? `Shri *${f.name}*, resident of` : `*${f.name}*, situated at`} ${f.address}.`,
    },
    ...TERMS,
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
    ...TERMS,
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
    ...TERMS,
    closing(f),
  ],
  fresh: (f) => [
    ...letterhead(f, "Certificate of Renewal: Real Estate Agent"),
    {
      prose: `Registration No. *${f.number}*, held by *${f.name}*, lapsed on ${f.firstTo}. On payment of the fee it is renewed, and will now expire on *${f.to}*.`,
    },
    ...TERMS,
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
    ...TERMS,
    closing(f),
  ],
};

export const UNSEEN_OTHERS = {
  scheme: (f) => [
    ...letterhead(f, "Project Registration Certificate"),
    {
      prose: `Sample Heights, promoted by *${f.name}*, is registered under No. ${f.number} until ${f.to}. Each real estate agent that sells it must be named to the Authority.`,
    },
    closing(f),
  ],
  shop: (f) => [
    ...["Sample Municipal Corporation", "Registration Certificate of Establishment"].map(
      (heading) => ({ heading }),
    ),
    {
      table: [
        ["Registration No.", f.application],
        ["Name", f.name],
        ["Nature of business", "Real estate agent"],
        ["Valid upto", f.to],
      ],
    },
    closing(f),
  ],
  payment: (f) => [
    ...letterhead(f, "Payment Receipt"),
    {
      table: [
        ["Paid by", f.name],
        ["Towards", "Registration of real estate agent"],
        ["Transaction No.", f.application],
        ["Paid on", f.from],
      ],
    },
    closing(f),
  ],
};
