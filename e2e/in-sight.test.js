// A tap reaches only what was meant, and what the user must see is in sight.
import assert from "node:assert/strict";
import { test } from "node:test";
import { makeBlock, makeUnit } from "../server/test/support/inventory.js";
import { uploadPdf } from "../server/test/support/files.js";
import { at } from "../server/test/support/visits.js";
import { holdPolls, nextPoll } from "./support/activity.js";
import { startAtSite } from "./support/desk.js";
import { BANK, FIRM, RERA, attachCertificate, fillIn, finishStep } from "./support/onboarding.js";
import { NOT_ARRIVED } from "./support/signal.js";

const row = (page, name) => page.getByRole("button", { name }).first();

const centreOf = async (control) => {
  const { x, y, width, height } = await control.boundingBox();
  return [x + width / 2, y + height / 2];
};

/** Taps `first`, and 180 ms later by the page's own clock taps wherever `second` then is. */
const tapTwice = async (page, first, second) => {
  await first.click({ trial: true });
  const place = await centreOf(first);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.mouse.click(...place);
  await page.clock.runFor(180);
  await page.mouse.click(...(await centreOf(second)));
  await page.clock.resume();
  await page.settle();
};

/** A field that is in sight is not scrolled to by the browser, though its error may be hidden. */
const putJustAboveFooter = (field) =>
  field.evaluate((input) => input.scrollIntoView({ block: "end" }));

/** Waits until this text is on top, under neither the footer nor the edge of the window. */
const seeUncovered = async (page, text) =>
  page.waitForFunction(
    (element) => {
      const { left, bottom } = element.getBoundingClientRect();
      return element.contains(document.elementFromPoint(left + 4, bottom - 4));
    },
    await page.getByText(text).elementHandle(),
  );

test("a second tap does not land on the next step's button, or on a new screen's row", async (t) => {
  const { world, openAgent } = await startAtSite(t);
  const page = await openAgent("profile");
  const reminders = page.getByRole("switch", { name: "Visit reminders" });
  await tapTwice(page, row(page, "Notification settings"), reminders);
  assert.equal(await reminders.isChecked(), true);

  const applicant = await world.signIn();
  const form = await world.open(applicant, "", { clock: at("09:00") });
  await attachCertificate(form);
  await finishStep(form, RERA);
  await finishStep(form, FIRM);
  await fillIn(form, BANK);
  await tapTwice(form, form.button("Continue"), form.button("Submit"));
  assert.equal((await applicant.ok.get("/me")).partner, null);
  await form.heading("Check and submit").waitFor();
});

test("the first error is scrolled into sight, on a desktop and on a phone", async (t) => {
  const { request, leadCalled, openAgent, openDesk } = await startAtSite(t);
  const visit = await request("Nisha Rao", at("12:00", 1));
  const desk = await openDesk(`visits/${visit.id}`, { refusals: [422] });
  await desk.button("Move to another time").click();
  await desk.choice("9:30 am").click();
  await putJustAboveFooter(desk.field("Reason"));
  await desk.button("Save changes").click();
  await seeUncovered(desk, "Give the agent a reason.");

  const phone = await openAgent(`visits/schedule?leadId=${(await leadCalled("Asha")).id}`);
  await phone.choice("Tue 8 Jan").click();
  await phone.field("Note for the desk").fill("Wheelchair. ".repeat(100));
  await phone.choice("9:00 am").click();
  await putJustAboveFooter(phone.field("Note for the desk"));
  await phone.button("Request visit").click();
  await seeUncovered(phone, /\d characters/);
});

test("a card on Home opens the list that it counted, whatever was filtered before", async (t) => {
  const { world, site, request, openAgent, openDesk } = await startAtSite(t);
  await request("Asha Rao", at("11:00", 1));
  const elsewhere = await world.project({ name: "Zen Gardens" });
  const lead = await world.lead(site.agent, { name: "Bala Iyer" });
  await site.book(at("12:00", 1), { lead, projectId: elsewhere.id });

  const page = await openAgent("leads");
  await page.getByRole("searchbox").fill("Bala");
  await page.seeNo("Asha Rao");
  await page.openTab("Home");
  await page.openTab("Leads");
  await page.soon(async () => assert.equal(await page.getByRole("searchbox").inputValue(), "Bala"));
  await page.openTab("Home");
  await page.button("2 Leads").click();
  await page.getByTestId("lead-row").getByText("Asha Rao").waitFor();
  await page.getByRole("tab", { name: "Visits" }).click();
  await page.choice("Past").click();
  await page.openTab("Home");
  await page.button("2 Visits").click();
  await page.getByRole("radio", { name: "Upcoming", checked: true }).waitFor();

  const desk = await openDesk("review?section=requests");
  await desk.choice("Zen Gardens").click();
  await desk.seeNo("Asha Rao");
  await desk.openTab("Home");
  await desk.button("Visits to confirm: 2").click();
  await desk.see("Asha Rao");
});

test("an open countdown ends with its block, and a notice opens the item itself", async (t) => {
  const { world, site, leadCalled, openAgent } = await startAtSite(t);
  const { staff, owner, agent, project } = site;
  const unit = await makeUnit(world, project, { label: "101" });
  const block = await makeBlock(agent, unit, await leadCalled("Asha Rao"));
  const about = { projectId: project.id };
  await staff.ok.post("/project-updates", {
    ...about,
    title: "Slab cast",
    body: "Floor 9 is done.",
  });
  const url = await uploadPdf(staff);
  await staff.ok.post("/collaterals", { ...about, title: "Brochure", kind: "pdf", url });

  const page = await openAgent(`projects/${project.id}?section=units`);
  await row(page, /^101, /).click();
  await page.getByRole("timer").waitFor();
  await owner.ok.post(`/blocks/${block.id}/release`);
  await nextPoll(page);
  await page.sheet().getByText("Released", { exact: true }).waitFor();
  assert.equal(await page.getByRole("timer").count(), 0);
  await page.shot("saves/ended-block");

  await page.visit("notifications");
  await row(page, "Slab cast").click();
  await page.see("Floor 9 is done.");
  await page.shot("saves/published-item");
  await page.button("Back").click();
  await row(page, "Brochure").click();
  await page.heading(`Brochure, ${project.name}`).waitFor();
});

test("a form that another screen covers tells its refusal there, and keeps its success", async (t) => {
  const { site, leadCalled, request, openAgent } = await startAtSite(t);
  const [lead, visit] = [await leadCalled("Asha Rao"), await request("Tarun", at("15:00", 1))];
  const page = await openAgent(`leads/${lead.id}`);
  await page.button("Edit lead").click();
  await page.field("Notes").fill("Two beds");
  await holdPolls(page);

  const saveUnderNotice = async (action, { arrives }) => {
    await site.insist(site.staff, visit, action, { reason: "Closed" });
    const held = new Promise((hold) => page.route(`**/leads/${lead.id}`, hold, { times: 1 }));
    await page.button("Save lead").click();
    const route = await held;
    await nextPoll(page);
    await page.getByText(/Tarun/).click();
    await page.waitForURL(`**/visits/${visit.id}`);
    await (arrives ? route.continue() : route.abort());
  };

  page.expectRefusal(0);
  await saveUnderNotice("confirm", { arrives: false });
  await page.see("Saving Asha Rao");
  await page.see(NOT_ARRIVED);
  await page.button("Back").click();
  await page.seeValue("Notes", "Two beds");

  await saveUnderNotice("cancel", { arrives: true });
  await page.see("Lead saved");
  await page.see("This visit was cancelled.");
  await page.button("Back").click();
  await page.see("Timeline");
  await page.seeNo(NOT_ARRIVED);
});
