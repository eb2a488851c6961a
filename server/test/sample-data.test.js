import assert from "node:assert/strict";
import { test } from "node:test";
import { toInstant } from "#rules/time";
import { createStoppableClock } from "../src/clock.js";
import { buildDemo } from "../src/demo/build.js";
import { PEOPLE } from "../src/demo/cast.js";
import { readSettings } from "../src/settings.js";
import { createClient, injectInto } from "./support/client.js";

for (const start of ["2031-04-01T00:00:00+05:30", "2032-02-29T23:59:59+05:30"]) {
  test(`the sample data fills Home when it starts at ${start}`, async (t) => {
    const clock = createStoppableClock(toInstant(start));
    const app = await buildDemo({ settings: readSettings({}), clock });
    t.after(() => app.close());
    const as = (token) => createClient(injectInto(app), token).ok;
    const { phone } = PEOPLE.owner;
    const { code } = await as().post("/auth/otp/request", { phone });
    const { token } = await as().post("/auth/otp/verify", { phone, code });

    const { month, visits, offer } = await as(token).get("/home");
    assert.ok(month.bookings > 0 && month.disbursed > 0 && offer);
    assert.equal(visits.length, 3);
  });
}
