import { writeFileSync } from "node:fs";
import { relative } from "node:path";
import { inspect } from "node:util";

/** For node:test. Prints a dot a test and each failure in full, and leaves counts in a file. */
export default async function* report(events) {
  const counts = { passed: 0, failed: 0, skipped: 0 };
  for await (const { type, data } of events) {
    if (type === "test:stderr") yield data.message;
    if (type === "test:pass" && data.skip) {
      counts.skipped += 1;
      yield `\nSkipped: ${data.name} (${data.skip})\n`;
    } else if (type === "test:pass" && data.details.type !== "suite") {
      counts.passed += 1;
      yield counts.passed % 100 === 0 ? ".\n" : ".";
    } else if (type === "test:fail" && data.details.error.failureType !== "subtestsFailed") {
      counts.failed += 1;
      const { error } = data.details;
      const place = relative(".", data.file ?? ".");
      yield `\n✖ ${data.name} (${place})\n${inspect(error.cause ?? error, { depth: 4 })}\n`;
    }
  }
  writeFileSync(process.env.TEST_COUNTS_FILE, JSON.stringify(counts));
  yield "\n";
}
