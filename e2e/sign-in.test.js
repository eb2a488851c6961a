import assert from "node:assert/strict";
import { test } from "node:test";
import { startJourney, startSampleJourney } from "./support/journey.js";

test("an owner signs in, stays signed in after a reload, and signs out", async (t) => {
  const world = await startJourney(t);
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
  assert.equal(new URL(page.url()).pathname, "/app/");
  assert.equal(await page.evaluate(() => localStorage.getItem("session-token")), null);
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
