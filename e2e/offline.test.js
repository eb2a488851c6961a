// With no signal, every screen shows the newest that any reply has brought.
import assert from "node:assert/strict";
import { test } from "node:test";
import { formatVisitCode } from "#rules/visits/code";
import { openSales } from "../server/test/support/earnings.js";
import { at } from "../server/test/support/visits.js";
import { nextPoll } from "./support/activity.js";
import { startAtSite } from "./support/desk.js";
import { fillLead } from "./support/leads.js";
import { DOUBT, cutNextSave, loseServer, whenStored } from "./support/signal.js";

const card = (page, name) => page.getByRole("button", { name }).first();
const search = (page, text) => page.getByRole("searchbox").fill(text);

test("visits that were never opened are there after a restart, and can be searched", async (t) => {
  const { confirmed, openAgent } = await startAtSite(t);
  const names = ["Asha Rao", "Bala Iyer", "Chitra Nair", "Deepak Sen"];
  const visits = [];
  for (const name of names) visits.push(await confirmed(name, at(`${12 + visits.length}:00`)));
  const last = visits.at(-1);
  const page = await openAgent("");
  await whenStored(page, last.code, "/home");
  await loseServer(page);
  await page.reload();

  await page.button("See all visits").click();
  for (const name of names) await card(page, name).waitFor();
  await search(page, "sen deepak");
  await page.seeNo("Asha Rao");
  await page.shot("saves/offline-search");
  await card(page, "Deepak Sen").click();
  await page.see(formatVisitCode(last.code));
  await page.button("Back").click();
  await page.choice("Past").click();
  await page.see("Connect to see the rest.");
  await page.shot("saves/offline-nothing");
});

test("a visit that was just booked, or cancelled, is so in the list with no signal", async (t) => {
  const { site, leadCalled, confirmed, openAgent } = await startAtSite(t);
  await confirmed("Tarun Das", at("15:00", 1));
  const lead = await leadCalled("Sneha Reddy");
  const page = await openAgent("leads?section=visits");
  await card(page, "Tarun Das").waitFor();
  // From here on only saves are answered, so no list can be read again.
  page.expectRefusal(0);
  await page.route(
    ({ pathname }) => ["/visits", "/home"].includes(pathname),
    (route) => (route.request().method() === "GET" ? route.abort() : route.continue()),
  );

  await card(page, "Tarun Das").click();
  await page.button("Cancel visit").click();
  await page.pressInSheet("Cancel visit");
  await page.button("Back").click();
  await page.button("Schedule visit").click();
  await page.button("Lead: Choose").click();
  await page.choice("Sneha Reddy").click();
  await page.choice("Tue 8 Jan").click();
  await page.choice("11:00 am").click();
  await page.button("Request visit").click();
  await page.see("Code for the gate");

  await page.setOffline(true);
  await page.button("Back").click();
  await card(page, /11:00 am.*Sneha Reddy/).waitFor();
  await page.seeNo("Tarun Das");
  await page.choice("Past").click();
  await card(page, /Tarun Das.*Cancelled/).waitFor();
  await page.choice("Upcoming").click();
  await card(page, "Sneha Reddy").click();
  const [{ code }] = (await site.agent.ok.get(`/visits?leadId=${lead.id}`)).items;
  await page.see(formatVisitCode(code));
});

test("a notice opens a moved visit at its new time, with no signal", async (t) => {
  const { site, confirmed, openAgent } = await startAtSite(t);
  const visit = await confirmed("Tarun Das", at("15:00", 1));
  const page = await openAgent("");
  await card(page, "Tarun Das").click();
  await page.see("Requested for Tue 8 Jan, 3:00 pm");
  await page.button("Back").click();

  const moved = { scheduledAt: at("17:30", 1), reason: "Crowded" };
  await site.insist(site.staff, visit, "reschedule", moved);
  await nextPoll(page);
  await card(page, /^.{0,20}5:30 pm.*Confirmed/).waitFor();
  await card(page, /^Notifications/).click();
  await card(page, /^Unread.*5:30 pm/).waitFor();
  await page.setOffline(true);
  await card(page, /^Unread.*5:30 pm/).click();
  await page.see("Code for the gate");
  await page.see(/^(Tomorrow, )?5:30 pm$/);
});

test("saved leads, firms and invoices are searched and filtered with no signal", async (t) => {
  const { world, site, leadCalled, openAgent, openDesk } = await startAtSite(t);
  await leadCalled("Ramesh Kumar Patil");
  const { id } = await leadCalled("Asha Rao");
  await site.agent.ok.post(`/leads/${id}/status`, { status: "contacted" });
  const page = await openAgent("leads");
  await page.see("Asha Rao");
  await page.setOffline(true);
  await page.choice("Contacted").click();
  await page.seeNo("Ramesh");
  await page.see("Asha Rao");
  await page.choice("All").click();
  await search(page, "patil ramesh");
  await page.seeNo("Asha Rao");
  await page.see("Ramesh Kumar Patil");
  await page.see("Only what is saved");

  await world.firm({ firmName: "Shree Ganesh Realty" });
  await world.applicant({ firmName: "Keystone Homes" });
  const invoice = await (await openSales(world)).submitted({ invoiceNumber: "SKY/7" });
  const desk = await openDesk("review?section=firms");
  await desk.see("Keystone Homes");
  await desk.setOffline(true);
  await search(desk, "shree realty");
  await desk.seeNo("Keystone Homes");
  await desk.see("Shree Ganesh Realty");
  await desk.shot("saves/offline-firms");
  await search(desk, "");
  await desk.choice("Approved").click();
  await desk.see(/^Firm \d/);
  await desk.seeNo("Keystone Homes");

  await desk.setOffline(false);
  await desk.choice("Invoices").click();
  await card(desk, invoice.invoiceNumber).click();
  await desk.button("Approve").click();
  await desk.pressInSheet("Approve invoice");
  await desk.setOffline(true);
  await desk.button("Back").click();
  await desk.see("No invoices are waiting");
  await desk.getByRole("tab", { name: "To pay" }).click();
  await card(desk, invoice.invoiceNumber).waitFor();
});

test("a deactivated member's unsent leads wait, and go once they are let back in", async (t) => {
  const { site, openAgent } = await startAtSite(t);
  const { owner, agent } = site;
  const page = await openAgent("leads", { refusals: [403] });
  await page.button("Add your first lead").click();
  await page.setOffline(true);
  await fillLead(page, "Asha Rao", "98765 43210");
  await page.getByText("Pending", { exact: true }).waitFor();

  await owner.ok.post(`/members/${agent.id}/deactivate`);
  await page.setOffline(false);
  await page.see("Your account is deactivated");
  await page.see("It waits on this phone until this account can send again.");
  await page.shot("saves/locked");
  await page.reload();
  await page.see("1 lead has not been sent");

  await owner.ok.post(`/members/${agent.id}/reactivate`);
  await nextPoll(page);
  await page
    .getByTestId("lead-row")
    .filter({ hasText: /Asha Rao.*New/ })
    .waitFor();
  assert.equal((await owner.ok.get("/leads")).items.length, 1);
});

test("a save in doubt is found out even after its sender is locked out", async (t) => {
  const { site, openAgent } = await startAtSite(t);
  const page = await openAgent("profile/notifications", { refusals: [403] });
  const { restore } = await cutNextSave(page, { arrives: true });
  await page.route("**/saves/check", (route) => route.abort());
  await page.getByRole("switch", { name: "Visit reminders" }).click();
  await page.see(DOUBT);
  await site.owner.ok.post(`/members/${site.agent.id}/deactivate`);
  await restore();
  await nextPoll(page);
  await page.see("Your account is deactivated");

  await page.unroute("**/saves/check");
  await page.see("That went through, but this account can no longer open it.");
});
