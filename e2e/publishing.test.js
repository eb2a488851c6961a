import assert from "node:assert/strict";
import { test } from "node:test";
import { insertRow, readRow } from "../server/src/db/rows.js";
import { makePdf } from "../server/test/support/files.js";
import { makeUnit } from "../server/test/support/inventory.js";
import { DESK, SMALL_PHONE, startJourney } from "./support/journey.js";

const fill = async (page, values) => {
  for (const [label, value] of Object.entries(values)) await page.field(label).fill(value);
};

const chooseFile = async (page, control, name, content) => {
  const chooser = page.waitForEvent("filechooser");
  await control.click();
  await (await chooser).setFiles({ name, mimeType: "", buffer: Buffer.from(content) });
};

const named = (page, name) => page.getByRole("button", { name }).filter({ visible: true });
const openSection = (page, name) => page.getByRole("tab", { name, exact: true }).click();

test("staff create a project and a unit, then edit both", async (t) => {
  const world = await startJourney(t);
  const page = await world.open(world.staff, "projects", { viewport: DESK, refusals: [409] });
  await page.button("Create a project").click();
  await page.button("Create project").click();
  await page.see("Enter the project's name.");
  await fill(page, {
    "Project name": "Palm Grove",
    City: "Pune",
    "Starting price": "₹85,50,000",
    "Commission (%)": "2.5",
  });
  await page.checkAccess();
  await page.button("Create project").click();
  await page.see("2.5% + 18% tax");

  await page.button("Edit project").click();
  await page.getByRole("radio", { name: "Ready" }).click();
  await fill(page, { City: "Nashik" });
  await page.button("Save project").click();
  await page.see("Nashik");
  const [project] = (await world.staff.ok.get("/projects")).items;
  assert.deepEqual([project.status, project.startingPrice], ["ready", 8_550_000]);

  const addUnit = async () => {
    await page.button("Add a unit").click();
    await fill(page, {
      Label: "G1",
      Tower: "A",
      Floor: "0",
      "Area (sq ft)": "1,250",
      Price: "90,00,000",
    });
    await page.button("Add unit").click();
  };
  await openSection(page, "Units");
  await addUnit();
  await page.button("G1, ₹90 L, Available, Tower A").click();
  await page.button("Edit unit").click();
  await fill(page, { Price: "9500000" });
  await page.button("Save unit").click();
  await page.button("G1, ₹95 L, Available, Tower A").waitFor();
  await addUnit();
  await page.see("This project already has G1, Tower A.");
});

test("a doubtful price is asked about, and a flat that is listed twice is mended", async (t) => {
  const world = await startJourney(t);
  const project = await world.project();
  const unit = await makeUnit(world, project, { label: "101" });
  const { id, ...row } = await readRow(world.db, "units", unit.id);
  await insertRow(world.db, "units", { ...row, tower: "Tower A" });
  const page = await world.open(world.staff, `projects/${project.id}`, { viewport: SMALL_PHONE });
  const editCopyIn = async (tower) => {
    await page.button("See which").click();
    await page.see("Remove the spare one");
    await page.shot("publishing/twins-sheet");
    await named(page, `101 in “${tower}”`).click();
  };
  const storedPrice = async () => (await world.staff.ok.get(`/units/${id}`)).price;
  await openSection(page, "Units");
  await page.see("1 flat is listed twice");
  await page.shot("publishing/twins");

  await editCopyIn("A");
  await fill(page, { Price: "85.5" });
  await page.button("Save unit").click();
  await page.see("This is only ₹85.50. Is that right?");
  await page.checkAccess();
  await page.shot("publishing/small-price");
  assert.equal(await storedPrice(), 8_500_000);
  await page.button("I meant ₹85.5 L").click();
  await page.see("That is ₹85,50,000.00.");
  await page.button("Cr").click();
  await page.button("Save unit").click();
  await page.see("₹85.5 Cr is 100.6 times the unit's price of ₹85 L.");
  await page.button("Yes, ₹85.5 Cr").click();
  await page.button("Save unit").click();
  await page.see("Unit saved");
  assert.equal(await storedPrice(), 855_000_000);

  await editCopyIn("Tower A");
  await page.button("Remove unit").click();
  await page.button("Remove").click();
  await page.see("Unit removed");
  await page.seeNo("1 flat is listed twice");
});

test("a CSV with bad rows adds nothing and lists them; the mended file loads", async (t) => {
  const world = await startJourney(t);
  const project = await world.project({ name: "Palm Grove" });
  const page = await world.open(world.staff, "review?section=publish", { refusals: [422] });
  await named(page, /^Import units/).click();
  await page.button("Project: Choose").click();
  await page.getByRole("radio", { name: "Palm Grove" }).click();
  const sheet = (price) =>
    `\ufeffPrice list\r\n\r\nLABEL;TOWER;FLOOR;AREA;PRICE\r\n101;A;1;950;₹85,00,000\r\n102;A;1;950;${price}\r\n`;

  await chooseFile(page, page.button("Choose a file"), "huge.csv", "x".repeat(6_000_000));
  await page.see("This file is over 5 MB.");
  await chooseFile(page, page.button("huge.csv"), "units.csv", sheet("85.5"));
  await page.see("No unit will be added");
  await page.see("Row 5");
  await page.see('Price "85.5": This is under ₹1 L.');
  await page.checkAccess();
  assert.equal((await world.staff.ok.get(`/projects/${project.id}`)).unitCount, 0);

  await chooseFile(page, page.button("units.csv"), "units.csv", sheet("85,50,000"));
  await page.see("2 units will be added");
  await page.button("Import 2 units").click();
  await page.button("101, ₹85 L, Available, Tower A").waitFor();
  await page.button("102, ₹85.5 L, Available, Tower A").waitFor();
});

test("an offer reaches a partner through a notice, until staff take it down", async (t) => {
  const world = await startJourney(t);
  const owner = await world.firm();
  const desk = await world.open(world.staff, "review?section=publish", { refusals: [422, 404] });
  await named(desk, /^Publish an offer/).click();
  await fill(desk, {
    Title: "No floor rise",
    Details: "On <b>every</b> home.",
    "Valid until": "6/1/2030",
  });
  await desk.button("Publish offer").click();
  await desk.see("This date has passed.");
  await fill(desk, { "Valid until": "1/2/2030" });
  await desk.button("Publish offer").click();
  await desk.see("Valid until 1 Feb 2030");

  const phone = await world.open(owner, "notifications", { refusals: [404] });
  await named(phone, /No floor rise/).click();
  await phone.see("On <b>every</b> home.");
  await phone.checkAccess();

  await desk.button("Take down offer").click();
  await desk.button("Take down").click();
  await desk.see("Taken down");
  await phone.reload();
  await phone.button("See current offers").click();
  await phone.see("No offers just now");
});

test("a partner reads the update, and opens the brochure and the video, that staff publish", async (t) => {
  const world = await startJourney(t);
  const [project, owner] = [await world.project({ name: "Palm Grove" }), await world.firm()];
  const desk = await world.open(world.staff, `projects/${project.id}?section=updates`, {
    viewport: DESK,
  });
  await desk.button("Publish an update").click();
  await fill(desk, { Title: "Slab cast", Details: "The ninth floor is done." });
  await desk.button("Publish update").click();
  await desk.button("Take down Slab cast").waitFor();

  await openSection(desk, "Collaterals");
  await desk.button("Publish a collateral").click();
  await fill(desk, { Title: "Brochure" });
  await desk.button("Publish collateral").click();
  await desk.see("Attach the file.");
  await desk.button("File: Add a photo or PDF").click();
  const uploaded = desk.waitForResponse("**/uploads");
  await chooseFile(desk, named(desk, /^Choose a file/), "brochure.pdf", await makePdf());
  await uploaded;
  await desk.button("Publish collateral").click();
  await desk.button("Take down Brochure").waitFor();

  await desk.button("Publish a collateral").click();
  await openSection(desk, "Video link");
  await fill(desk, { Title: "Tour", Link: "example.com/tour" });
  await desk.button("Publish collateral").click();
  await desk.see("starting with https://");
  await fill(desk, { Link: "https://example.com/tour" });
  await desk.button("Publish collateral").click();
  await desk.button("Take down Tour").waitFor();

  const phone = await world.open(owner, "projects");
  await named(phone, /Palm Grove/).click();
  await phone.button("Block unit").waitFor();
  await openSection(phone, "Updates");
  await phone.see("The ninth floor is done.");
  await openSection(phone, "Collaterals");
  await phone.checkAccess();

  // The video's site is played here, so that nothing leaves the machine.
  await phone.context().route("https://example.com/**", (route) => route.fulfill({ body: "" }));
  const opened = phone
    .context()
    .waitForEvent("request", (request) => request.url().startsWith("https://example.com/tour"));
  await named(phone, /^Tour/).click();
  assert.equal((await opened).headers().authorization, undefined);

  const downloaded = phone.waitForResponse("**/uploads/*");
  await named(phone, /^Brochure/).click();
  await phone.heading("Brochure, Palm Grove").waitFor();
  assert.equal((await downloaded).status(), 200);

  await desk.button("Take down Brochure").click();
  await desk.button("Take down").click();
  await desk.button("Take down Brochure").waitFor({ state: "detached" });
});
