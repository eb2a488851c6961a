// Papers that are no agent's certificate, on which the reader was tuned.
import { closing, letterhead } from "./wordings.js";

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
