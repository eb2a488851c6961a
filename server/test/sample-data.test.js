import assert from "node:assert/strict";
import { test } from "node:test";
import { toInstant } from "#rules/time";
import { createStoppableClock } from "../src/clock.js";
import { buildDemo } from "../src/demo/build.js";
import { PEOPLE } from "../src/demo/cast.js";
import { readSettings } from "../src/settings.js";
import { createClient, injectInto } from "./support/client.js";
import { readingOf } from "./support/readings.js";

const startSampleAs = async (t, { phone }, start) => {
  const clock = createStoppableClock(toInstant(start));
  const app = await buildDemo({ settings: readSettings({}), clock });
  t.after(() => app.close());
  const as = (token) => createClient(injectInto(app), token);
  const { code } = await as().ok.post("/auth/otp/request", { phone });
  const { token } = await as().ok.post("/auth/otp/verify", { phone, code });
  return as(token);
};

const STARTS = ["2031-04-01T00:00:00+05:30", "2032-02-29T23:59:59+05:30"];

for (const start of STARTS) {
  test(`the sample data fills Home when it starts at ${start}`, async (t) => {
    const owner = await startSampleAs(t, PEOPLE.owner, start);
    const { month, visits, offer } = await owner.ok.get("/home");
    assert.ok(month.bookings > 0 && month.disbursed > 0 && offer);
    assert.equal(visits.length, 3);
  });
}

test("a sample firm's certificate is read as an agent's, with what it says", async (t) => {
  const staff = await startSampleAs(t, PEOPLE.staff, STARTS[0]);
  const [{ id }] = (await staff.ok.get("/partners?status=pending")).items;
  const { submission } = await staff.ok.get(`/partners/${id}`);
  await readingOf(staff, submission.reraDocUrl);

  const { kind, reraNumber, reraExpiry, holderName } = (await staff.ok.get(`/partners/${id}`))
    .checks.certificate;
  assert.deepEqual(
    [kind, reraNumber, reraExpiry, holderName],
    ["agent_certificate", "found", "found", "found"],
  );
});
