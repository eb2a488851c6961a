import assert from "node:assert/strict";
import { test } from "node:test";
import { DESK, startJourney } from "./support/journey.js";

test("acceptance check 10: a deactivated member is refused, and their leads move", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm();
  const vikram = await journey.member(owner, "Vikram Rao");
  await journey.lead(vikram, { name: "Omkar" });
  await journey.lead(vikram, { name: "Bhavna" });
  const hisPhone = await journey.open(vikram, "leads", { refusals: [403] });
  await hisPhone.see("Omkar");

  const page = await journey.open(owner, "profile", { refusals: [409] });
  await page.button("Team").click();
  await page.button("Invite a member").click();
  await page.field("Name").fill("Priya Sharma");
  await page.field("Mobile number").fill(vikram.phone);
  await page.button("Invite").click();
  await page.see("Vikram Rao is already in your team");
  await page.field("Mobile number").fill("91234 56789");
  await page.button("Invite").click();
  await page.see("+91 91234 56789");
  await page.checkAccess();

  await page.getByRole("button", { name: /Vikram Rao/ }).click();
  await page.button("Deactivate member").click();
  await page.button("Deactivate").click();
  await page.see("2 open leads to reassign");
  await page.checkAccess();
  await page.button("Reassign open leads").click();
  await page.getByRole("radio", { name: /Priya Sharma/ }).click();
  await page.button("Reassign").click();
  await page.see("2 leads reassigned");

  await page.visit("leads");
  for (const name of ["Omkar", "Bhavna"]) {
    await page.getByRole("button", { name: new RegExp(`${name}.*Priya Sharma`) }).waitFor();
  }
  await page.getByRole("button", { name: /Omkar/ }).click();
  await page.see("Reassigned from Vikram Rao to Priya Sharma");

  await hisPhone.reload();
  await hisPhone.see("Your account is deactivated");
  await hisPhone.button("Sign out").click();
  await journey.signInOnScreen(hisPhone, vikram.phone);
  await hisPhone.see("Your account was deactivated");
  assert.equal(await hisPhone.getByRole("tablist").count(), 0);
});

test("staff release a member's number, and the owner's notice leads to their open leads", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm();
  await journey.lead(await journey.member(owner, "Vikram Rao"));
  const desk = await journey.open(journey.staff, `firms/${owner.partnerId}`, {
    viewport: DESK,
  });

  await desk.button("Release Vikram Rao's number").waitFor();
  assert.equal(await desk.button(`Release ${owner.name}'s number`).count(), 0);
  await desk.button("Release Vikram Rao's number").click();
  await desk.button("Release number").click();
  await desk.button("Release Vikram Rao's number").waitFor({ state: "detached" });

  const page = await journey.open(owner, "notifications");
  await page.getByRole("button", { name: /released Vikram Rao's number/ }).click();
  await page.button("Reassign open leads").waitFor();
  assert.equal(await page.button("Reactivate member").count(), 0);
});
