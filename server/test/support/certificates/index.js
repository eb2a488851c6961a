// Synthetic certificates, and a project's, which people send by mistake.
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { createRandom } from "../../../../bench/book/random.js";
import { drawPage, inventStyle } from "./draw.js";
import { inventFacts } from "./facts.js";
import { FORMS } from "./forms.js";
import { WORDINGS } from "./wordings.js";

const PLAIN = { font: "SampleSans", size: 11, leading: 1.5, watermark: 0.07 };

/**
 * A clearly printed document that bears the given `reraNumber`, `reraExpiry` and `holderName`.
 * `form` is a key of FORMS, and `document` a key of WORDINGS.
 */
export const sampleCertificate = async ({ form = "photo", document = "prose", ...given } = {}) => {
  const random = createRandom(1);
  // The generator's first numbers are poorly spread.
  for (let skipped = 0; skipped < 8; skipped += 1) random.fraction();
  const blocks = WORDINGS[document](inventFacts(random, given));
  const style = { ...inventStyle(random), ...PLAIN };
  return FORMS[form]((context) => drawPage(context, blocks, style, random), random);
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
