// Other tests rely on these two, and would pass for the wrong reason if they broke.
import { api } from "../src/services/api";
import { expectConsoleError, failOnConsoleErrors } from "./support/consoleErrors";
import { overNetwork } from "./support/server";

const adapter = overNetwork(() => new Promise(() => {}));

test("a request that is never answered ends at its timeout, or when it is cancelled", async () => {
  await expect(api.get("/me", { adapter, timeout: 5 })).rejects.toMatchObject({ code: "timeout" });

  const cancel = new AbortController();
  const request = api.get("/me", { adapter, signal: cancel.signal });
  setTimeout(() => cancel.abort());
  await expect(request).rejects.toMatchObject({ code: "cancelled" });
});

test("an error on the console fails a test unless it is expected, and so does its absence", () => {
  console.error("Each child in a list should have a unique %s", "key");
  expect(failOnConsoleErrors).toThrow(/unique key/);
  expectConsoleError(/camera/);
  expect(failOnConsoleErrors).toThrow(/No console.error matched/);
});
