// Synthetic certificates, and the other papers that people send by mistake.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { createRandom } from "../../../../bench/book/random.js";
import { drawPage, inventStyle } from "./draw.js";
import { inventFacts } from "./facts.js";
import { FORMS } from "./forms.js";
import { OTHER_WORDINGS } from "./other-wordings.js";
import { AGENT_WORDINGS } from "./wordings.js";

const PLAIN = { font: "SampleSans", size: 11, leading: 1.5, watermark: 0.07 };

/** Gives the file's `content`, and the reading that is `expected` of it. */
export const inventDocument = async ({ seed, form, wording, isAgents, fonts, style, given }) => {
  const random = createRandom(seed);
  // The generator's first numbers differ little between seeds.
  for (let skipped = 0; skipped < 8; skipped += 1) random.fraction();
  const facts = inventFacts(random, given);
  const look = { ...inventStyle(random, fonts), ...style };
  const content = await FORMS[form](
    (context) => drawPage(context, wording(facts), look, random),
    random,
  );
  if (form === "blurred") return { content, expected: { kind: "unreadable" } };
  if (!isAgents) return { content, expected: { kind: "other_document" } };
  const values = {
    reraNumber: facts.number.toUpperCase(),
    reraExpiry: facts.expiry,
    holderName: facts.name,
  };
  return { content, expected: { kind: "agent_certificate", ...values } };
};

/**
 * A clearly printed document that bears the given `reraNumber`, `reraExpiry` and `holderName`.
 * `form` is a key of FORMS, and `document` is `agent` or a key of either list of wordings.
 */
export const sampleCertificate = async ({ form = "photo", document = "agent", ...given } = {}) => {
  const wording = { agent: AGENT_WORDINGS.prose, ...AGENT_WORDINGS, ...OTHER_WORDINGS }[document];
  return (await inventDocument({ seed: 1, form, wording, style: PLAIN, given })).content;
};

const { SAMPLE_CERTIFICATES_DIR } = process.env;
const publicFile = (name) => readFileSync(join(SAMPLE_CERTIFICATES_DIR, name));

/** Documents described by the `expected.json` in SAMPLE_CERTIFICATES_DIR; none if it is unset. */
export const publicCertificates = SAMPLE_CERTIFICATES_DIR
  ? JSON.parse(publicFile("expected.json")).map(({ file, form, ...expected }) => ({
      file,
      form,
      expected,
      content: publicFile(file),
    }))
  : [];
