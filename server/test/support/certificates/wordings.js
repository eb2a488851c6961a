// What the sample documents say. Each gives its blocks, which draw.js sets on a page.
// Text between asterisks is bold.

const CONDITIONS = [
  "(i) The agent takes no part in selling a project whose promoter has failed to register it.",
  "(ii) The agent keeps its accounts, records and papers as rule 14 requires.",
  "(iii) The agent avoids the unfair practices that clause (c) of section 10 describes.",
  "(iv) The agent passes to each allottee the documents due at the time of booking.",
  "(v) The Authority may revoke this registration if any of these terms is broken.",
].map((prose) => ({ prose }));

const letterhead = ({ state }, ...titles) =>
  [`${state} Real Estate Regulatory Authority`, ...titles].map((heading) => ({ heading }));

const closing = ({ signed, officer }) => ({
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

export const WORDINGS = {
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
  project: (f) => [
    ...letterhead(f, "REGISTRATION CERTIFICATE OF PROJECT", "FORM 'C'"),
    {
      prose: `1. The project Sample Meadows is registered under section 5, with project registration number *P${f.phone}1*, to *${f.name}* having its registered office at ${f.address}.`,
    },
    { prose: "2. The promoter shall sell through none but a registered real estate agent." },
    { prose: `3. It is good for a period commencing from ${f.from} and ending with ${f.to}.` },
    closing(f),
  ],
};
