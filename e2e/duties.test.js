import assert from "node:assert/strict";
import { test } from "node:test";
import { PRIVATE, makeEverything } from "../server/test/support/everything.js";
import { makeImage } from "../server/test/support/files.js";
import { hire } from "../server/test/support/staff.js";
import { holdPolls, nextPoll } from "./support/activity.js";
import { chooseFile, cropAndUpload } from "./support/attach.js";
import { chooseSheet } from "./support/sheets.js";
import { DESK, startJourney } from "./support/journey.js";
import {
  BANK,
  approveOnScreen,
  attachCertificate,
  finishStep,
  openInQueue,
} from "./support/onboarding.js";

const row = (page, name) => page.getByRole("button", { name }).first();
const tick = (page, name) => page.getByRole("checkbox", { name, exact: true }).click();
const tabsOf = async (page) => {
  const tabs = page.locator('a[role="tab"]');
  await tabs.first().waitFor();
  return tabs.evaluateAll((all) => all.map((tab) => tab.ariaLabel));
};
const storedBy = (page) => page.evaluate(() => localStorage.getItem("query-cache") ?? "");

const FIRMS = `Firm,Owner,Mobile,E-mail,RERA No.,Valid till
Harbour Homes,Asha Rao,98765 43210,asha@example.com,A51800012345,31/12/2034
Sen Estates,Ira Sen,98765 43211,,,`;

test("from an empty database, the first admin sets up the developer, its staff and its firms", async (t) => {
  const world = await startJourney(t);
  const signedIn = async (phone, options) => {
    const window = await world.open(null, "", options);
    await world.signInOnScreen(window, phone);
    return window;
  };
  const page = await signedIn(world.staff.phone, { viewport: DESK });
  const picture = await makeImage({ width: 800, height: 400 });
  await page.see("0 of 4 done");
  await page.shot("setup/empty");
  await page.checkAccess();

  await row(page, "Add your name and logo").click();
  await page.field("Company name").fill("Rao Homes");
  await chooseFile(page, "Logo", picture);
  await cropAndUpload(page);
  await page.button("Save").click();
  await page.see("1 of 4 done");
  await page.see(/^Rao Homes$/);

  await row(page, "Create a project").click();
  await page.field("Project name").fill("Lakeside");
  await page.field("City").fill("Pune");
  await page.field("Starting price").fill("8500000");
  await page.field("Commission (%)").fill("2");
  await chooseFile(page, "Cover photo", picture);
  const coverUrl = await cropAndUpload(page);
  await page.button("Create project").click();
  await page.heading("Lakeside").waitFor();
  const [project] = (await world.staff.ok.get("/projects")).items;
  assert.equal(project.coverUrl, coverUrl);

  await page.visit("");
  await row(page, "Add your staff").click();
  await page.button("Add staff").click();
  await page.field("Name").fill("Nila Rao");
  await page.field("Mobile number").fill("98123 00001");
  await page.button("Add to staff").click();
  await page.see("Choose at least one duty.");
  await tick(page, "Desk");
  await page.getByRole("switch", { name: "All projects" }).click();
  await tick(page, "Lakeside");
  await page.checkAccess();
  await page.button("Add to staff").click();
  await page.see("Desk at 1 project");

  await page.button("Add staff").click();
  await page.field("Name").fill("Om Joshi");
  await page.field("Mobile number").fill("98123 00002");
  await tick(page, "Onboarding");
  await page.button("Add to staff").click();
  await row(page, "Om Joshi").waitFor();
  await page.shot("setup/staff");

  page.expectRefusal(409);
  await row(page, "Test Staff").click();
  await tick(page, "Admin");
  await page.button("Save").click();
  await page.see("Test Staff is the only admin.");

  await page.visit("staff");
  await row(page, "Nila Rao").click();
  await page.button("Remove from staff").click();
  await page.sheet().getByRole("button", { name: "Remove", exact: true }).click();
  await page.heading("Staff").waitFor();
  await page.seeNo("Desk at 1 project");

  await page.visit("");
  await page.see("3 of 4 done");
  await row(page, "Invite your firms").click();
  await page.button("Import firms").click();
  await chooseSheet(page, "brokers.csv", Buffer.from(FIRMS));
  await page.button("Import 2 firms").click();
  await page.see("Not joined · 2");
  await page.shot("setup/invitations");

  const owner = await world.open(null);
  await owner.heading("Rao Homes").waitFor();
  await owner.locator('img[src^="data:image/jpeg"]').waitFor({ state: "attached" });
  await owner.shot("setup/sign-in");
  await world.signInOnScreen(owner, "+919876543210");
  await owner.seeValue("RERA number", "A51800012345");
  await owner.seeValue("RERA expiry date", "31/12/2034");
  await owner.shot("setup/filled-form");
  await attachCertificate(owner);
  await finishStep(owner, {});
  await owner.seeValue("Firm name", "Harbour Homes");
  await finishStep(owner, {});
  await finishStep(owner, BANK);
  await row(owner, /^Submit/).click();
  await owner.heading("Check and submit").waitFor({ state: "detached" });

  const reviewer = await signedIn("+919812300002", { viewport: DESK });
  await tabsOf(reviewer);
  await openInQueue(reviewer, "Harbour Homes");
  await approveOnScreen(reviewer);

  await nextPoll(owner);
  await owner.openTab("Projects");
  await row(owner, "Lakeside").waitFor();
  await owner.shot("setup/projects");
  await page.reload();
  await page.see("Not joined · 1");
  await page.visit("");
  await page.see(/^Rao Homes$/);
  await page.shot("setup/done");
  await page.seeNo("of 4 done");
});

test("each duty gets its own tabs and buttons, and a change of duties drops what was stored", async (t) => {
  const world = await startJourney(t);
  const { owner, project, visit, submittedBooking } = await makeEverything(
    world,
    world.clock.now(),
  );
  const firmPage = `firms/${owner.partnerId}`;
  const has = async (page, name) => (await page.button(name).count()) > 0;

  const admin = await world.open(await hire(world, ["admin"]));
  assert.deepEqual(await tabsOf(admin), ["Home", "Projects", "Profile"]);

  const finance = await world.open(await hire(world, ["finance"]), firmPage);
  await finance.see(PRIVATE.bankAccount);
  assert.equal(await has(finance, "Suspend firm"), false);
  await finance.visit(`bookings/${submittedBooking.id}`);
  await finance.see("Agreement value");
  assert.equal(await finance.getByRole("button", { name: /Confirm|Buyer's record/ }).count(), 0);

  const sales = await world.open(await hire(world, ["sales"]), firmPage);
  await sales.see(owner.sent.reraNumber);
  assert.equal(await sales.getByText(owner.sent.taxId).count(), 0);
  await sales.visit(`visits/${visit.id}`);
  await sales.see(PRIVATE.buyerName);
  assert.equal(await sales.getByRole("button", { name: /Confirm/ }).count(), 0);

  const person = await hire(world, ["desk"], [project.id]);
  const desk = await world.open(person);
  await desk.see(PRIVATE.buyerName);
  assert.equal(await desk.getByRole("button", { name: /^Invoices/ }).count(), 0);
  await desk.waitForFunction(
    (name) => localStorage["query-cache"]?.includes(name),
    PRIVATE.buyerName,
  );

  await holdPolls(desk);
  await world.staff.ok.patch(`/staff/${person.id}`, { duties: ["finance"] });
  desk.expectRefusal(403);
  await row(desk, PRIVATE.buyerName).click();
  await desk.see("Invoices to pay");
  await desk.waitForFunction(() => localStorage["query-cache"]?.includes("invoicesToPay"));
  assert.equal((await storedBy(desk)).includes(PRIVATE.buyerName), false);
});
