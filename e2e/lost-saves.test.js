// The main saves on their own screens, with the request cut and then the reply.
// app/test/every-save.test.js does the same to every save, without its screen.
import assert from "node:assert/strict";
import { test } from "node:test";
import { openSales } from "../server/test/support/earnings.js";
import { makePdf } from "../server/test/support/files.js";
import { makeBlock, makeUnit } from "../server/test/support/inventory.js";
import { firmOf } from "../server/test/support/partners.js";
import { at } from "../server/test/support/visits.js";
import { chooseFile, uploadedBy } from "./support/attach.js";
import { startAtSite } from "./support/desk.js";
import { DESK, SMALL_PHONE } from "./support/journey.js";
import { storedWork } from "./support/onboarding.js";
import { DOUBT, NOT_ARRIVED, cutNextSave } from "./support/signal.js";

const CLAIMS = /has not been saved|never sent later|already has|already been|just taken|Try again/;

const inSheet = (page, name) => page.sheet().getByRole("button", { name, exact: true });
const countOf = async (client, path) => (await client.ok.get(path)).items.length;

const fillInvoice = async (page) => {
  await page.button("Raise invoice").click();
  await page.field("Invoice number").fill("SKY/9");
  const pdf = await makePdf({ title: "Signed" });
  await uploadedBy(page, () => chooseFile(page, "Signed invoice", pdf));
  await page.button("Replace Signed invoice").waitFor();
};

// Each fills in its form, and gives its `button`, what `shows` once it is done, and `timesStored`.
const SAVES = {
  "requesting a visit": async ({ site, leadCalled, openAgent }) => {
    const lead = await leadCalled("Sneha Reddy");
    const page = await openAgent(`visits/schedule?leadId=${lead.id}`);
    await page.choice("Tue 8 Jan").click();
    await page.choice("11:00 am").click();
    const timesStored = () => countOf(site.agent, `/visits?leadId=${lead.id}`);
    return { page, button: page.button("Request visit"), shows: "Code for the gate", timesStored };
  },

  "cancelling a visit": async ({ confirmed, openAgent, actionsOn }) => {
    const visit = await confirmed("Tarun Das", at("15:00", 1));
    const page = await openAgent(`visits/${visit.id}`);
    await page.button("Cancel visit").click();
    await page.field("Reason").fill("He is unwell");
    return {
      page,
      button: inSheet(page, "Cancel visit"),
      shows: "This visit was cancelled. Reason: He is unwell",
      timesStored: async () => (await actionsOn(visit)).filter((one) => one === "cancel").length,
    };
  },

  "blocking a unit": async ({ world, site, leadCalled, openAgent }) => {
    await makeUnit(world, site.project, { label: "101" });
    const lead = await leadCalled("Bala Iyer");
    const page = await openAgent(`projects/${site.project.id}?section=units&leadId=${lead.id}`);
    await page.getByRole("button", { name: /^101, / }).click();
    const timesStored = () => countOf(site.agent, `/blocks?leadId=${lead.id}`);
    return { page, button: page.button("Block for 24 hours"), shows: /:\d\d left$/, timesStored };
  },

  "submitting a booking": async ({ world, site, leadCalled, openAgent }) => {
    const lead = await leadCalled("Nisha Rao");
    await makeBlock(site.agent, await makeUnit(world, site.project), lead);
    const page = await openAgent(`leads/${lead.id}/book`);
    await page.field("Agreement value").fill("84,50,000");
    return {
      page,
      button: page.button("Submit booking"),
      shows: "Awaiting confirmation",
      timesStored: () => countOf(site.agent, "/bookings"),
    };
  },

  "raising an invoice": async ({ world }) => {
    const { owner, confirmed } = await openSales(world);
    const page = await world.open(owner, `bookings/${(await confirmed()).id}`);
    await fillInvoice(page);
    const timesStored = () => countOf(owner, "/invoices");
    return { page, button: page.button("Submit invoice"), shows: /^Invoice SKY\/9$/, timesStored };
  },

  "recording a payment": async ({ world, openDesk }) => {
    const { owner, approved } = await openSales(world);
    const page = await openDesk(`invoices/${(await approved()).id}`);
    await page.button("Record a disbursement").click();
    await page.field("Amount paid").fill("1,00,000");
    await page.field("UTR or cheque number").fill("UTR-A");
    const timesStored = () => countOf(owner, "/disbursements");
    return { page, button: page.button("Record payment"), shows: "Part paid", timesStored };
  },

  "sending a firm's details": async ({ world }) => {
    const owner = await world.firm();
    const page = await world.open(owner, "firm", { viewport: SMALL_PHONE });
    await page.button("Change details").click();
    await page.button("Edit Tax and bank").click();
    await page.field("IFSC").fill("ICIC0000002");
    await page.button("Done").click();
    return {
      page,
      button: page.button("Submit"),
      shows: "Change of details awaiting approval",
      timesStored: async () => Number((await firmOf(owner)).submission.bankCode === "ICIC0000002"),
    };
  },

  "editing a lead": async ({ site, leadCalled, openAgent }) => {
    const lead = await leadCalled("Asha Rao");
    const page = await openAgent(`leads/${lead.id}`);
    await page.button("Edit lead").click();
    await page.field("Notes").fill("Wants a corner flat");
    return {
      page,
      button: page.button("Save lead"),
      shows: "Timeline",
      timesStored: async () =>
        Number(Boolean((await site.agent.ok.get(`/leads/${lead.id}`)).notes)),
    };
  },
};

test("no screen claims an outcome that it does not know, and finding out sends nothing", async (t) => {
  const scene = await startAtSite(t);
  for (const [name, prepare] of Object.entries(SAVES)) {
    await t.test(name, async () => {
      const { page, button, shows, timesStored } = await prepare(scene);
      for (const arrives of [false, true]) {
        const { saves, restore } = await cutNextSave(page, { arrives });
        await button.click();
        await page.see(DOUBT);
        const claims = page.getByText(CLAIMS).filter({ visible: true });
        assert.deepEqual(await claims.allInnerTexts(), []);

        await restore();
        await page.see(arrives ? shows : NOT_ARRIVED);
        await page.seeNo(DOUBT);
        assert.deepEqual([saves.length, await timesStored()], [1, Number(arrives)]);
      }
      await page.seeNo(NOT_ARRIVED);
      await page.context().close();
    });
  }
});

test("a save in doubt can be left, and its outcome then finds the user", async (t) => {
  const { site, confirmed, openAgent } = await startAtSite(t);
  const visit = await confirmed("Tarun Das", at("15:00", 1));
  const page = await openAgent(`visits/${visit.id}`);
  const cancel = async () => {
    await page.button("Cancel visit").click();
    await page.field("Reason").fill("He is unwell");
    await inSheet(page, "Cancel visit").click();
    await page.sheet().getByText(DOUBT).waitFor();
  };

  const cut = await cutNextSave(page, { arrives: false });
  await cancel();
  await page.shot("saves/doubt-in-sheet");
  await page.checkAccess();
  await page.button("Close").click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await page.shot("saves/doubt-on-screen");
  await cut.restore();
  await page.see(NOT_ARRIVED);
  await page.see("You typed: He is unwell");
  await page.shot("saves/lasting-refusal");

  // A second tab, which is a restart too, learns of the doubt and comes to the same answer.
  const lost = await cutNextSave(page, { arrives: true });
  await cancel();
  await page.soon(async () => assert.match(await storedWork(page), /inDoubt\\?":true/));
  const other = await page.openAnotherTab(`visits/${visit.id}`);
  other.expectRefusal(0);
  await other.see(DOUBT);
  await lost.restore();
  for (const tab of [other, page]) {
    await tab.see("This visit was cancelled.");
    await tab.seeNo(DOUBT);
    await tab.seeNo(NOT_ARRIVED);
  }
  assert.deepEqual([lost.saves.length, (await site.read(visit)).status], [1, "cancelled"]);
});

test("a form in doubt asks truly before it is left, and is emptied if it proves sent", async (t) => {
  const { world } = await startAtSite(t);
  const { owner, confirmed } = await openSales(world);
  const page = await world.open(owner, `bookings/${(await confirmed()).id}`, { viewport: DESK });
  await fillInvoice(page);
  const { restore } = await cutNextSave(page, { arrives: true });
  await page.button("Submit invoice").click();
  await page.see(DOUBT);
  const tryToLeave = async () => {
    await page.button("Back").click();
    await page.heading("Leave before the answer comes?").waitFor();
    await page.button("Wait here").click();
  };
  await tryToLeave();

  page.on("dialog", (warning) => warning.accept());
  await page.reload();
  await page.see(DOUBT);
  await page.seeValue("Invoice number", "SKY/9");
  await tryToLeave();
  await restore();
  await page.see("Submitting invoice SKY/9 went through");
  await page.field("Invoice number").waitFor({ state: "detached" });
  assert.equal(await countOf(owner, "/invoices"), 1);
  await page.soon(async () => assert.doesNotMatch(await storedWork(page), /uploads/));
});
