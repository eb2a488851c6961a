import assert from "node:assert/strict";
import { test } from "node:test";
import { CODE_LIFETIME } from "#rules/sign-in";
import { shiftInstant } from "#rules/time";
import { assertRefused } from "../server/test/support/client.js";
import { nextPoll } from "./support/activity.js";
import { startJourney, startSampleJourney } from "./support/journey.js";

const PHONE = "+919876543210";

test("an owner signs in, stays signed in after a reload, and signs out as a known device", async (t) => {
  const world = await startJourney(t, { expectsErrors: true });
  const owner = await world.firm();
  const page = await world.open(null);

  await page.field("Mobile number").fill("12345");
  await page.button("Send code").click();
  await page.see("Enter a 10-digit Indian mobile number");
  await page.checkAccess();

  await page.field("Mobile number").fill(`0${owner.phone.slice(3, 8)}-${owner.phone.slice(8)}`);
  await page.button("Send code").click();
  await page.see(/Resend code in \d+ s/);
  const code = world.codeFor(owner.phone);

  page.expectRefusal(401);
  await page.field("Code").fill(code === "000000" ? "111111" : "000000");
  await page.getByRole("alert").waitFor();
  await page.checkAccess();

  await page.field("Code").fill(`${code} is your Channel Partner code. It lasts 5 minutes.`);
  await page.openTab("Profile");
  await page.reload();
  await page.heading("Profile").waitFor();

  await page.button("Sign out").click();
  await page.sheet().getByRole("button", { name: "Sign out" }).click();
  await page.field("Mobile number").waitFor();
  await page.waitForURL("**/app/");
  await page.waitForFunction(() => localStorage.getItem("session-token") === null);

  // Others at this address use up its wrong guesses, but the browser is still known.
  for (let round = 0; round < 2; round += 1) {
    world.travelTo(shiftInstant(world.clock.now(), CODE_LIFETIME));
    await world.anonymous.post("/auth/otp/request", { phone: owner.phone });
    const wrong = {
      phone: owner.phone,
      code: world.codeFor(owner.phone) === "000000" ? "111111" : "000000",
    };
    for (let tried = 0; tried < 5; tried += 1)
      await world.anonymous.post("/auth/otp/verify", wrong);
  }
  assertRefused(await world.anonymous.post("/auth/otp/request", { phone: owner.phone }), 429);
  await page.reload();
  await world.signInOnScreen(page, owner.phone);
  await page.heading("Home").waitFor();
});

test("the code can always be typed, and the page says only what happened", async (t) => {
  let isDown = true;
  let asked = 0;
  const world = await startJourney(t, {
    expectsErrors: true,
    deliverCode: ({ phone }) => {
      if (phone !== PHONE) return;
      asked += 1;
      if (isDown) throw new Error("No answer in time.");
    },
  });
  const page = await world.open(null, "", { refusals: [401, 429, 503] });
  await page.field("Mobile number").fill(PHONE);
  await page.button("Send code").click();
  await page.see("The code could not be sent");
  await page.checkAccess();
  await page.button("I have a code").click();
  await page.see("Type the 6-digit code for");

  isDown = false;
  await page.button("Resend code").click();
  await page.see("We sent a 6-digit code");
  await page.button("Back").click();
  await page.button("Send code").click();
  await page.see("You can ask for a new code in 30 seconds");

  world.travelTo(shiftInstant(world.clock.now(), CODE_LIFETIME));
  await page.button("I have a code").click();
  await page.field("Code").fill(world.codeFor(PHONE));
  await page.see("That code no longer works");
  await page.button("Back").click();
  await page.button("Send code").click();
  await page.see("We sent a 6-digit code");
  assert.equal(asked, 3);

  await page.settle();
  await page.reload();
  await page.field("Code").fill(world.codeFor(PHONE));
  await page.heading("RERA registration").waitFor();
  assert.equal(asked, 3);
});

test("a token that has ended leads back to Sign in", async (t) => {
  const world = await startJourney(t);
  const owner = await world.firm();
  await owner.ok.post("/auth/sign-out");

  const page = await world.open(owner, "", { refusals: [401] });
  await page.see("Your session has ended");
});

test("a suspended firm is told why, and let back in once it is reinstated", async (t) => {
  const world = await startJourney(t);
  const owner = await world.firm();
  const page = await world.open(owner, "", { refusals: [403] });
  await page.openTab("Profile");

  await world.staff.ok.post(`/partners/${owner.partnerId}/suspend`, { reason: "A complaint." });
  await page.reload();
  await page.heading("Your firm is suspended").waitFor();
  await page.see("Contact the developer's sales office");

  await world.staff.ok.post(`/partners/${owner.partnerId}/reinstate`);
  await nextPoll(page);
  await page.heading("Profile").waitFor();
});

test("only the stand-in offers sample accounts and shows the code", async (t) => {
  const sample = await startSampleJourney(t, { empty: true });
  const page = await sample.open(null);
  await page.see("Sample data");
  await page.getByRole("button", { name: "Meera Nair" }).click();
  await page.button("Use this code").click();
  await page.openTab("Review");

  const world = await startJourney(t);
  const real = await world.open(null);
  await real.field("Mobile number").fill(world.staff.phone);
  await real.button("Send code").click();
  await real.field("Code").waitFor();
  assert.equal(await real.getByText(/sample|Your code is/i).count(), 0);
});
