import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused } from "../support/client.js";
import { workbookOf } from "../support/workbooks.js";
import { worldFor } from "../support/world.js";

const setUp = async (t) => {
  const world = await worldFor(t);
  const owner = await world.firm();
  const [member, project] = [await world.member(owner), await world.project()];
  const leadsOf = async (caller, query = "") => (await caller.ok.get(`/leads?${query}`)).items;
  return { world, owner, member, project, leadsOf };
};

test("good rows go in once, and each skipped row has its cause, as the preview said", async (t) => {
  const { world, owner, member, project, leadsOf } = await setUp(t);
  await world.lead(owner, { name: "Private Buyer", phone: "9876543212" });
  const csv = [
    "First name,Surname,Phone,E-mail,Project,Budget,Source",
    `Asha,Rao,98765 43210,ASHA@example.com,${project.name.toUpperCase().replace(" ", "-")}.,85 L,Fair`,
    "Asha,Again,+919876543210",
    "Om,,98765",
    "Ira,Sen,9876543211,,Nowhere",
    "Dev,Shah,9876543212",
  ].join("\n");

  const { preview, ...foreseen } = await member.ok.post("/leads/import", { csv, dryRun: true });
  assert.deepEqual(preview.unreadColumns, ["Source"]);
  assert.deepEqual(preview.rows[0].values[2], { label: "Phone", value: "+91 98765 43210" });
  assert.deepEqual(await leadsOf(member), []);

  const outcome = await member.ok.post("/leads/import", { csv });
  assert.deepEqual(outcome, foreseen);
  assert.equal(outcome.imported, 1);
  assert.match(
    outcome.skipped.map(({ row, causes }) => `${row} ${causes}`).join("\n"),
    /^3 This is the same number as row 2.\n4 Phone.*\n5 Project "Nowhere".*\n6 .* already has a lead/,
  );
  assert.doesNotMatch(JSON.stringify(outcome), /Private Buyer/);

  const [{ id, name, email, budget, projectId }] = await leadsOf(member, "search=rao");
  assert.deepEqual(
    [name, email, budget, projectId],
    ["Asha Rao", "asha@example.com", 8_500_000, project.id],
  );
  assert.equal((await member.ok.get(`/leads/${id}`)).timeline.length, 1);
  assert.equal((await member.ok.post("/leads/import", { csv })).imported, 0);
});

test("5,000 leads sent twice together go in once, for the chosen member", async (t) => {
  const { owner, member, leadsOf } = await setUp(t);
  const rows = Array.from({ length: 5000 }, (_, at) => [`Buyer ${at}`, 9_100_000_000 + at]);
  const file = { xlsx: workbookOf({ Leads: [["Name", "Phone"], ...rows] }) };
  const send = () => owner.ok.post("/leads/import", { ...file, toMemberId: member.id });
  const outcomes = await Promise.all([send(), send()]);
  assert.deepEqual(outcomes.map(({ imported }) => imported).sort(), [0, 5000]);
  assert.equal((await owner.ok.get(`/members/${member.id}`)).openLeads, 5000);
  assert.equal((await leadsOf(member, "search=9100004999"))[0].name, "Buyer 4999");
  assert.match((await member.ok.get("/notices")).items[0].text, /added 5000 leads for you/);
});

test("only an owner adds leads for another, who must be active and in the firm", async (t) => {
  const { world, owner, member, project, leadsOf } = await setUp(t);
  const buyer = { name: "Asha", phone: "9876543210", projectId: project.id };
  const left = await world.member(owner);
  await owner.ok.post(`/members/${left.id}/deactivate`);
  const refusals = [
    [member, owner, 404, "not_found"],
    [owner, await world.firm(), 404, "not_found"],
    [owner, left, 422, "invalid"],
  ];
  for (const [caller, { id: toMemberId }, ...refusal] of refusals) {
    assertRefused(await caller.post("/leads", { ...buyer, toMemberId }), ...refusal);
    const csv = "Name,Phone\nAsha,9876543210";
    assertRefused(await caller.post("/leads/import", { csv, toMemberId }), ...refusal);
  }

  await owner.ok.post("/leads", { name: "Om", phone: "9876543211" });
  const { id } = await owner.ok.post("/leads", { ...buyer, toMemberId: member.id });
  for (const filter of [`memberId=${member.id}`, `projectId=${project.id}`]) {
    assert.deepEqual(
      (await leadsOf(owner, filter)).map((lead) => lead.id),
      [id],
    );
  }
});
