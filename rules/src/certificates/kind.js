// Which paper a page is. Each kind mentions the others in passing, so its heading counts for most.
import { textOf } from "./words.js";

const AGENT = "(?:real ?estate |property )?(?:agents?|brokers?)";

const SIGNS = {
  agent: {
    heading: `\\b${AGENT}\\b`,
    body: [
      "section 9\\b",
      "estate (?:agent|broker)",
      "\\bform\\W*[hk]\\b",
      `(?:\\b(?:as|is) \\w{1,2}|regist\\w+|licen[cs]ed) ${AGENT}`,
      "certificate of registration.{0,400}estate agent",
      `${AGENT}(?:'?s)? (?:registration|reg\\b|licen[cs]e|name|id\\b|shall)`,
      `(?:name|registration|certificate|register) of (?:the )?${AGENT}`,
    ],
  },
  project: {
    heading:
      "(?:certificate|registration) (?:of|for) (?:a |the )?(?:real estate )?project|project (?:registration|certificate)|promoter",
    body: [
      "section [56]\\b",
      "\\bform\\W*[cf]\\b",
      "project registration n",
      "\\b(?:promoter|developer)\\b.{0,200}\\bproject\\b(?! (?:which|that|not))|project (?:named|called|known as|situated|located)",
      "(?:the|this|following) (?:real estate )?project\\b[^.]{0,80}(?:is|has been|stands) (?:hereby )?registered",
      "promoter(?: shall|\\W*:|'?s? name)|name of (?:the )?promoter|promoted by",
      "(?:developed|constructed) by|date of completion|completion date|\\bdeveloper\\W*(?:name|:)",
      "project(?: name|\\W*:)|name of (?:the )?project",
      "seventy per|separate (?:bank )?account",
    ],
  },
  gst: {
    heading: "goods (?:and|&) services? tax|gst reg|\\bgst\\b.*certificate",
    body: [
      "goods (?:and|&) services? tax",
      "constitution of business",
      "date of liability",
      "legal name.{0,200}trade name",
    ],
  },
  competency: {
    heading: "competenc[ey]|training|participation|completion|examination",
    body: [
      "certificate of competenc",
      "(?:passed|cleared|completed|attended).{0,80}(?:exam|training|course|test)",
      "(?:roll|seat) n|marks obtained",
    ],
  },
  application: {
    heading: "application (?:for|form)|acknowledge?ment|receipt|challan|payment",
    body: [
      "(?:i|we) (?:hereby |beg to )?apply",
      "application.{0,60}(?:received|submitted|under (?:scrutiny|process))",
      "received (?:from|with thanks)|paid by",
      "is not a (?:certificate|registration)",
    ],
  },
  other: {
    heading:
      "invoice|agreement|rejection|revocation|cancellation|show cause|notice|incorporation|income tax|udyam|establishments?\\b|insurance|trade licen|affidavit|membership|empanel|appointment|reminder|deficien|report|declaration|undertaking|circular|suspension|surrender|withdrawal|refusal|labour|shops? (?:act|and|&)|channel partner|association|chamber of|professional? tax|deed\\b|complaint|penalty|appreciation|\\bbank\\b|letter of|attorney|certificate of (?!re|ag|br|pr|en|li|ex|gr|an? |the )[a-z]{5}",
    verdict:
      "(?<!\\b(?:if|unless|until|till|when|where|once|case|event)\\b.{0,90})\\b(?:is|stands|has been) (?:hereby )?(?:rejected|revoked|cancelled|suspended|refused)\\b(?!.{0,40}\\b(?:if|on|upon|when)\\b(?! \\d))",
    body: ["amount (?:due|payable)", "nature of business", "please apply"],
  },
};

// An agent's visiting card names the registration too, and other trades have agents.
const OF_THE_ACT = [
  "rera|regulat(?:ory|ion)|section 9\\b|real ?estate.*authority|authority.*real ?estate",
  "regist|regn|licen[cs]e|rera n",
  "certif|grant|valid|expir|authority",
];

// A project's certificate speaks of agents at large.
const OF_ANY_AGENT = new RegExp(
  `\\b(?:only|every|each|any|all|through|engages?|appoints?|but)(?: an?)? (?:duly |rera )?(?:registered )?${AGENT}`,
  "gi",
);

const HEADING = { rows: 7, words: 11 };

// The short lines at the top, as far as the first sentence. A label with its value is none of them.
const headingOf = ({ grid }) => {
  const top = grid.slice(0, HEADING.rows).map((row) => row.flatMap(({ words }) => words));
  const end = top.findIndex(
    (words) => words.length > HEADING.words && /[a-z]{3} [a-z]{2,} [a-z]/.test(textOf(words)),
  );
  const lines = top
    .slice(0, end === -1 ? undefined : end)
    .map(textOf)
    .filter(
      (line) =>
        !/\b(?:no|number|date|name|valid|shall)\b|\d{5}|\d[/.-]\d|^\W*\w{1,3}[.)] /i.test(line),
    );
  const title = lines.findIndex((line) => /certificate|registration/i.test(line));
  return lines.slice(0, title === -1 ? undefined : title + 3).join(" ");
};

/** `agent`, one of `OTHER_DOCUMENTS`, `other` for a paper of some third kind, or null. */
export const kindOf = (sheet) => {
  const [heading, text] = [headingOf(sheet), sheet.text].map((all) =>
    all.replace(OF_ANY_AGENT, ""),
  );
  const has = (text, pattern) => new RegExp(pattern, "i").test(text);
  const scores = Object.entries(SIGNS).map(([kind, signs]) => {
    // "Application for registration of real estate agent" is no certificate.
    const weight = { agent: 3, other: 9 }[kind] ?? 11;
    const isPlain = has(heading, signs.heading) || (signs.verdict && has(text, signs.verdict));
    const inBody = signs.body.filter((sign) => has(text, sign)).length;
    return { kind, score: (isPlain ? weight : 0) + inBody };
  });
  const [first, second] = scores.sort((a, b) => b.score - a.score);
  if (first.score === second.score) return null;
  if (first.kind !== "agent") return first.score > 1 ? first.kind : null;
  const isOfTheAct = OF_THE_ACT.every((sign) => has(sheet.text, sign));
  // Other people's letters say that someone is a registered agent, too.
  const isTheAuthoritys =
    has(heading, `rera|regulat|authority|govern|form\\b|${AGENT}`) || has(text, "section 9\\b");
  return isOfTheAct && isTheAuthoritys ? "agent" : null;
};
