import { writeFileSync } from "node:fs";
import { inspect } from "node:util";

/** For node:test. Prints a line a file and each failure in full, and leaves counts in a file. */
export default async function* report(events) {
  const counts = { passed: 0, failed: 0, skipped: 0 };
  let file;
  for await (const { type, data } of events) {
    if (type === "test:start" && data.nesting === 0) file = data.name;
    // What a test left running has thrown.
    if (type === "test:diagnostic" && /^(Error|Warning):/.test(data.message)) {
      yield `${data.message}\n`;
    }
    if (type !== "test:pass" && type !== "test:fail") continue;

    const { error, duration_ms: duration, type: kind } = data.details;
    if (data.skip) {
      counts.skipped += 1;
      yield `Skipped: ${data.name} (${data.skip})\n`;
    } else if (!error && kind !== "suite") {
      counts.passed += 1;
    } else if (error && error.failureType !== "subtestsFailed") {
      counts.failed += 1;
      yield `\n✖ ${data.name} (${file})\n${inspect(error.cause ?? error, { depth: 4 })}\n\n`;
    }
    if (data.nesting === 0) yield `${error ? "✖" : "✔"} ${file}, ${Math.ceil(duration / 1000)} s\n`;
  }
  writeFileSync(process.env.TEST_COUNTS_FILE, JSON.stringify(counts));
}
