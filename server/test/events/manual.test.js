// Keeps docs/events.md true.
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { retryEvents } from "../../src/features/events/outbox.js";
import { describeEventSchemas } from "../support/event-schemas.js";
import { PRIVATE, makeEverything } from "../support/everything.js";
import { siteWithReceiver } from "../support/events.js";
import { WEBHOOK_SECRET } from "../support/receiver.js";
import { at } from "../support/visits.js";
import { START } from "../support/world.js";

const MANUAL = new URL("../../../docs/events.md", import.meta.url);
const blockIn = (language) => new RegExp(`(?<=\`\`\`${language}\n).*?(?=\`\`\`)`, "s");
const readManual = () => readFileSync(MANUAL, "utf8");

test("the manual has every event's schema", () => {
  const schemas = `${describeEventSchemas()}\n`;
  if (process.env.UPDATE_DOCS)
    writeFileSync(
      MANUAL,
      readManual().replace(blockIn("schemas"), () => schemas),
    );
  assert.ok(
    readManual().match(blockIn("schemas"))[0] === schemas,
    "Run this file with UPDATE_DOCS=1.",
  );
  assert.doesNotMatch(schemas, /^ .*\b(bank\w*|flags|rival\w*|passKey):/im);
});

test("no event holds a bank account, or another firm that has the same buyer", async (t) => {
  const site = await siteWithReceiver(t);
  const { world } = site;
  const { owner, project, lead } = await makeEverything(world, START);
  await world.staff.ok.post("/visits/walk-in", { leadId: lead.id, projectId: project.id });
  const everything = await site.deliver();
  assert.ok(everything.some(({ type }) => type === "disbursement.recorded"));
  assert.ok(!JSON.stringify(everything).includes(PRIVATE.bankAccount));

  const same = await world.lead(site.agent, { phone: PRIVATE.buyerPhone });
  await site.insist(
    site.staff,
    await site.book(at("15:00"), { lead: same, projectId: project.id }),
    "complete",
  );
  const later = JSON.stringify(await site.deliver());
  assert.match(later, /visit\.completed/);
  assert.ok(![owner.partnerId, owner.sent.firmName].some((secret) => later.includes(secret)));
});

test("the manual's receiver sends each message once, and refuses a wrong signature", async (t) => {
  const child = spawn(
    process.execPath,
    ["--input-type=module", "--eval", readManual().match(blockIn("js"))[0]],
    {
      cwd: fileURLToPath(new URL(".", import.meta.url)),
      env: { PORT: "0", EVENTS_WEBHOOK_SECRET: WEBHOOK_SECRET },
    },
  );
  t.after(() => child.kill());
  const [port] = await once(child.stdout, "data");
  const printed = text(child.stdout);
  const site = await siteWithReceiver(t, {
    EVENTS_WEBHOOK_URL: `http://127.0.0.1:${Number(port)}/`,
  });
  const { db, settings, anonymous } = site.world;

  const visit = await site.bookConfirmed(at("11:00", 2));
  await site.deliver();
  const { id } = await db
    .selectFrom("events")
    .select("id")
    .where("type", "=", "visit.confirmed")
    .executeTakeFirst();
  await retryEvents(db, id);
  await site.deliver();
  assert.deepEqual((await anonymous.ok.get("/health")).problems, []);
  settings.eventsWebhook.secret = `whsec_${"A".repeat(32)}`;
  await site.insist(site.agent, visit, "cancel");
  await site.deliver();
  assert.match((await anonymous.ok.get("/health")).problems.join(), /answered 500/);

  child.kill();
  const toBuyer = (await printed)
    .split("\n")
    .filter((line) => line.startsWith(`SMS to ${visit.leadPhone}`));
  assert.deepEqual(
    toBuyer.map((line) => line.includes("is confirmed")),
    [true],
  );
});
