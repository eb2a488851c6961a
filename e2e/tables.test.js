import assert from "node:assert/strict";
import { test } from "node:test";
import { LEAD_STATUS_LABELS } from "#rules/leads";
import { makeUnit } from "../server/test/support/inventory.js";
import { DESK, SMALL_PHONE, startJourney, startSampleJourney } from "./support/journey.js";

const NARROWEST = { width: 900, height: 700 };

const TABLES = {
  owner: {
    Leads: "leads",
    Visits: "leads?section=visits",
    Bookings: "earnings",
    Disbursements: "earnings?section=disbursements",
    Blocks: "blocks",
    Team: "team",
  },
  staff: {
    Firms: "review?section=firms",
    Onboardings: "review?section=onboardings",
    Invoices: "review?section=invoices",
  },
};

const assertInSight = (page, locator) =>
  page.soon(async () => {
    const { x, width } = await locator.boundingBox();
    assert.ok(x >= 0 && x + width <= page.viewportSize().width, await locator.innerText());
  });

test("from 900 px each long list is a table, whose rows a keyboard opens", async (t) => {
  const journey = await startSampleJourney(t);
  for (const [who, tables] of Object.entries(TABLES)) {
    const page = await journey.open(await journey.as(who), "", { viewport: NARROWEST });
    for (const [name, path] of Object.entries(tables)) {
      await page.visit(path);
      const table = page.getByRole("table", { name });
      await table.getByRole("rowheader").first().waitFor();
      const [headings, first] = [0, 1].map((at) => table.getByRole("row").nth(at).locator("> *"));
      assert.equal(await first.count(), await headings.count(), name);
      await page.checkAccess();

      const address = page.url();
      await first.first().getByRole("button").press("Enter");
      await page.waitForURL((url) => url.href !== address);
    }
  }
});

test("a long table mounts only rows near the screen, and every chip and label is in sight", async (t) => {
  const journey = await startJourney(t);
  const owner = await journey.firm();
  const lines = Array.from({ length: 200 }, (_, row) => `Buyer ${row},${9_700_000_000 + row}`);
  await owner.ok.post("/leads/import", { csv: ["Name,Phone", ...lines].join("\n") });
  const project = await journey.project();
  const labels = ["East", "West"].map((side) => `GARDEN DUPLEX WING ${side}`);
  for (const label of labels) await makeUnit(journey, project, { label, tower: "Amaltas" });
  for (let tower = 1; tower < 10; tower += 1) {
    await makeUnit(journey, project, { tower: `Gulmohar Heights ${tower}` });
  }

  const page = await journey.open(owner, "leads", { viewport: DESK });
  const names = page.getByRole("rowheader");
  await names.first().waitFor();
  await assertInSight(page, page.getByRole("radio", { name: LEAD_STATUS_LABELS.lost }));
  await names.first().hover();
  const mounted = page.locator('[role="table"][aria-rowcount="201"] [aria-rowindex="201"]');
  await page.scrollTo(mounted, 600);
  assert.ok((await names.count()) < 120);

  const units = `projects/${project.id}?section=units`;
  await page.visit(units);
  await assertInSight(page, page.getByRole("radio", { name: "Gulmohar Heights 9" }));

  const phone = await journey.open(owner, units, { viewport: SMALL_PHONE });
  for (const label of labels) {
    const isCut = (text) =>
      text.scrollHeight > text.clientHeight || text.scrollWidth > text.clientWidth;
    assert.equal(await phone.getByText(label).evaluate(isCut), false);
  }
});
