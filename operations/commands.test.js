import assert from "node:assert/strict";
import { readdirSync, statSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { DAY, shiftInstant } from "#rules/time";
import { assertRefused, createClient } from "../server/test/support/client.js";
import { createInstallation } from "./support/installation.js";
import { startServer } from "./support/processes.js";

test("a bad setting stops start-up with a message that names it", async (t) => {
  const installation = await createInstallation(t);
  const bad = [
    ["RERA_NUMBER_RULE", "loose"],
    ["OTP_WEBHOOK_URL", "gateway.example"],
    ["DATABASE_URL", "mysql://127.0.0.1/db"],
    ["DATABASE_URL", "postgres://user:hunter2@127.0.0.1:1/db"],
    ["DATA_DIR", join(process.execPath, "data")],
    ["TRUSTED_PROXIES", "yes"],
    ["REQUESTS_PER_MINUTE", "0"],
  ];
  for (const [name, value] of bad) {
    const { status, stderr } = await installation.run(["serve", "--port", "0"], {
      environment: { [name]: value },
    });
    assert.equal(status, 1);
    assert.match(stderr, new RegExp(`^${name} `));
    assert.doesNotMatch(stderr, /hunter2|\n\s+at /);
  }
});

test("a port in use is named", async (t) => {
  const installation = await createInstallation(t);
  const { port } = new URL((await installation.serve()).origin);
  const { status, stderr } = await installation.run(["serve", "--port", port]);
  assert.equal(status, 1);
  assert.match(stderr, /in use; choose another --port/);
});

test("staff are added and removed while the server runs, and nothing of the stand-in is there", async (t) => {
  const installation = await createInstallation(t);
  const server = await installation.serve({ environment: { OTP_WEBHOOK_URL: "" } });
  const anonymous = createClient(server.transport);
  assert.match(server.printed.stdout, /channel-partner staff add/);

  await installation.addStaff({ name: "Meera", phone: "98765 43210" });
  assert.equal(await installation.insist(["staff", "list"]), "+919876543210  Meera\n");
  const asked = await anonymous.ok.post("/auth/otp/request", { phone: "9876543210" });
  assert.equal(asked.code, undefined);
  assert.deepEqual(await anonymous.ok.get("/config"), { reraNumberRule: "standard" });
  assertRefused(await anonymous.post("/demo/clock", { now: null }), 404);

  const [, code] = server.printed.stdout.match(/code for \+919876543210: (\d{6})/);
  const session = await anonymous.ok.post("/auth/otp/verify", { phone: "9876543210", code });
  assert.deepEqual([session.role, session.partnerStatus], ["staff", null]);

  const dutiesAfter = async (...options) => {
    await installation.insist([
      "staff",
      "add",
      "--name",
      "Meera",
      "--phone",
      "9876543210",
      ...options,
    ]);
    return (await server.as(session).ok.get("/me")).member.duties.join();
  };
  assert.equal(await dutiesAfter("--duty", "sales", "--duty", "desk,admin"), "desk,sales,admin");
  assert.equal(await dutiesAfter(), "desk,onboarding,sales,finance,admin");

  const removal = await installation.run(["staff", "remove", "--phone", "9876543210"]);
  assert.match(removal.stderr, /Nobody is an admin now/);
  assertRefused(await server.as(session).get("/me"), 403, "member_deactivated");
  const again = await installation.run(["staff", "remove", "--phone", "9876543210"]);
  assert.match(again.stderr, /No staff account/);
  assert.equal(server.printed.stderr, "");
});

test("everything stored is closed to other users", async (t) => {
  const installation = await createInstallation(t);
  await (await installation.businessOn(await installation.serve())).firm();
  const folder = installation.environment.DATA_DIR;
  for (const name of ["", ...readdirSync(folder, { recursive: true })]) {
    assert.equal(statSync(join(folder, name)).mode & 0o077, 0, name);
  }
});

test("the stand-in gives codes in its replies, and tokens outlive jumps of its clock", async (t) => {
  const server = await startServer(["demo", "--empty"], {});
  t.after(() => server.stop());
  const anonymous = createClient(server.transport);
  const phone = "+919000000001";
  const { code } = await anonymous.ok.post("/auth/otp/request", { phone });
  const staff = server.as(await anonymous.ok.post("/auth/otp/verify", { phone, code }));

  for (const days of [400, -400]) {
    const now = shiftInstant(Date.now(), days * DAY);
    await anonymous.ok.post("/demo/clock", { now });
    const { headers, body } = await staff.get("/projects");
    assert.deepEqual([headers["x-server-time"], body.items], [now, []]);
  }
});
