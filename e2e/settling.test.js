import assert from "node:assert/strict";
import { test } from "node:test";
import { openSales } from "../server/test/support/earnings.js";
import { makeBlock, makeUnit } from "../server/test/support/inventory.js";
import { DESK, SMALL_PHONE, startJourney } from "./support/journey.js";

const inSheet = (page, name) => page.sheet().getByRole("button", { name, exact: true });

test("finance close an invoice with tax and paise, and take back another's approval", async (t) => {
  const journey = await startJourney(t);
  const { staff, owner, confirmed, invoiceFor, approved } = await openSales(journey);
  const booking = await confirmed({ agreementValue: 8_543_230 });
  const { id } = await owner.ok.post("/invoices", await invoiceFor(booking));

  const desk = await journey.open(staff, `invoices/${id}`, { viewport: DESK });
  await desk.button("Approve").click();
  await desk.sheet().getByText("only a PAN").waitFor();
  await inSheet(desk, "Approve invoice").click();
  await desk.button("Record a disbursement").click();
  await desk.field("Amount paid").fill("1,98,203");
  await desk.see("₹3,417.23 will still be due.");
  await desk.getByRole("textbox", { name: /^Tax withheld/ }).fill("3417");
  await desk.getByRole("switch", { name: "Round off ₹0.23, and close the invoice" }).click();
  await desk.field("UTR or cheque number").fill("UTR1");
  await desk.button("Record payment").click();
  await desk.see(/^Paid$/);

  const phone = await journey.open(owner, "earnings?section=disbursements", {
    viewport: SMALL_PHONE,
  });
  await phone.see("With ₹3,417.00 of tax withheld and a round-off of ₹0.23");
  await phone.see("₹1,98,203.00");

  await desk.visit(`invoices/${(await approved()).id}`);
  await desk.button("Reject after all").click();
  await desk.sheet().getByText("The invoice is not signed").click();
  await inSheet(desk, "Reject invoice").click();
  await desk.see(/was rejected/);
});

test("a teammate learns whom to ask, and staff release a block and are warned of a booked unit", async (t) => {
  const journey = await startJourney(t);
  const { staff, owner, agent, project, book } = await openSales(journey);
  const unit = await makeUnit(journey, project, { label: "A-101" });
  const block = await makeBlock(agent, unit, await journey.lead(agent));

  const phone = await journey.open(await journey.member(owner), "blocks", {
    viewport: SMALL_PHONE,
  });
  await phone.see(`Held by ${agent.name}. The first ends Tue 8 Jan, 9:00 am.`);

  const desk = await journey.open(staff, `projects/${project.id}?section=units`, {
    viewport: DESK,
  });
  await desk.getByRole("button", { name: /^A-101/ }).click();
  await desk.see(`${agent.name}, ${owner.sent.firmName}`);
  await desk.button("Release").click();
  await desk.sheet().getByText("Blocked by mistake").click();
  await desk.button("Release block").click();
  await desk.see("Block released");
  assert.equal((await agent.ok.get(`/blocks/${block.id}`)).status, "released");

  await book({ unit });
  await desk.reload();
  await desk.getByRole("button", { name: /^A-101, Booked/ }).click();
  await desk.button("Edit unit").click();
  await desk.see("This unit is booked");
});
