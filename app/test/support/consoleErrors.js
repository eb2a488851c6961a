// React reports a bad key, a bad prop and a caught crash only through console.error.
import { format } from "node:util";

let logged = [];
let expected = [];

console.error = (...parts) => logged.push(format(...parts));

/** This test must log an error that matches, and may log others like it. */
export const expectConsoleError = (pattern) => expected.push(pattern);

export const failOnConsoleErrors = () => {
  const unexpected = logged.filter((text) => !expected.some((pattern) => pattern.test(text)));
  const missing = expected.filter((pattern) => !logged.some((text) => pattern.test(text)));
  logged = [];
  expected = [];
  if (unexpected.length > 0) throw new Error(`console.error: ${unexpected.join("\n\n")}`);
  if (missing.length > 0) throw new Error(`No console.error matched ${missing.join(", ")}.`);
};
