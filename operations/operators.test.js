import assert from "node:assert/strict";
import { rmSync, writeFileSync } from "node:fs";
import { test } from "node:test";
import { createInstallation } from "./support/installation.js";
import { assertRefusal } from "./support/processes.js";
import { problemsOf, startSite } from "./support/site.js";

test("a sound server logs and lists nothing, and LOG_LEVEL=info adds requests without their data", async (t) => {
  const installation = await createInstallation(t);
  const { server, business, owner, restart } = await startSite(installation);
  assert.equal(await problemsOf(server), "");

  const talkative = await restart({ environment: { LOG_LEVEL: "INFO" } });
  assert.equal(server.printed.stderr, "");
  const lead = await business.lead(owner, { phone: "9712345678" });
  for (const url of [`/leads/${lead.id}`, "/leads?search=9712345678", "/9712345678"]) {
    await owner.get(url);
  }
  const { stderr } = await talkative.stop();
  const routes = stderr
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line).req?.route);
  assert.ok(routes.includes("/leads/:id"));
  assert.doesNotMatch(stderr, new RegExp(`9712345678|${owner.token}`));

  const environment = { LOG_LEVEL: "loud" };
  await assertRefusal(installation.run(["staff", "list"], { environment }), /^LOG_LEVEL .*warn/);
});

test("files that a file manager or editor left among the migrations are passed over", async (t) => {
  for (const name of [".DS_Store", "._001-accounts.js", ".001-accounts.js.swp"]) {
    const stray = new URL(`../server/src/db/migrations/${name}`, import.meta.url);
    writeFileSync(stray, "\0\0\0\x01");
    t.after(() => rmSync(stray));
  }
  assert.equal(await problemsOf(await (await createInstallation(t)).serve()), "");
});
