import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { matchesSearch } from "#rules/search";
import { findFewMatches } from "../src/db/search.js";
import { makeUnit } from "./support/inventory.js";
import { makeManyLeads } from "./support/leads.js";
import { at, openSite, sharedWorld } from "./support/visits.js";

const world = sharedWorld();

const found = async (client, path, search, filters) => {
  const query = new URLSearchParams({ search, limit: 200, ...filters });
  return (await client.ok.get(`${path}?${query}`)).items.map(({ id }) => id).sort();
};

test("every list is searched word by word, whatever the punctuation and accents", async () => {
  const owner = await world().firm({ firmName: "Shree Ganesh Realty", email: "om@ganesh.example" });
  const agent = await world().member(owner, "José D’Souza");
  const lead = await world().lead(agent, { name: "Ramesh Kumar Patil", phone: "9876543210" });
  const project = await world().project({ name: "Côte d’Azur", city: "Navi Mumbai" });
  const unit = await makeUnit(world(), project, { tower: "C", label: "C-1204" });
  const request = { leadId: lead.id, projectId: project.id, scheduledAt: at("12:00", 1) };
  const visit = await agent.ok.post("/visits", { ...request, attendees: 2 });
  const { staff } = world();

  const buyer = ["Ramesh Patil", "Patil Ramesh", "098765-432", "patil ९८७६५"];
  const visitor = [...buyer, visit.code.slice(0, 3), visit.code.slice(2, 5).toLowerCase()];
  const cases = [
    [owner, "/leads", lead.id, buyer],
    [agent, "/visits", visit.id, visitor],
    [staff, "/visits/search", visit.id, [...visitor, "jose", "Shree Realty", "patil ganesh"]],
    [owner, "/members", agent.id, ["D'Souza jose", "dsouza", `0${agent.phone.slice(3)}`]],
    [staff, "/partners", owner.partnerId, ["Shree Realty", "om@ganesh", owner.sent.reraNumber]],
    [agent, "/projects", project.id, ["mumbai cote", "d'azur"]],
    [agent, "/units", unit.id, ["1204 tower c", "c1204"]],
  ];
  for (const [client, path, id, searches] of cases) {
    for (const search of searches) {
      assert.deepEqual(await found(client, path, search), [id], `${path}: ${search}`);
    }
    assert.deepEqual(await found(client, path, `${searches[0]} nobody`), [], path);
  }
});

const WORDS = [
  ..."Ramesh Patil Pat D’Souza José S.K. & Rao-Iyer 12 98 O K7M 100% a_b ©Om 😀 王".split(" "),
  ..."आनन्द आनंद ज़ोया शर्मा മോഹൻ கோபால் ਸਿੰਘ علي".split(" "),
];

test("the server finds just what the rule finds in memory", async () => {
  const site = await openSite(world());
  const { owner, agent, staff, project } = site;
  const names = fc.array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 3 });
  const leads = [];
  for (const [serial, words] of fc.sample(names, { seed: 7, numRuns: 40 }).entries()) {
    const phone = `+91${7_000_000_000 + serial * 73_939_133}`;
    const lead = await world().lead(agent, { name: words.join(" "), phone, projectId: project.id });
    await site.book(at(`${10 + (serial % 8)}:00`, 1 + (serial % 5)), { lead });
    leads.push(lead);
  }
  const visits = (await staff.ok.get(`/visits?limit=200&projectId=${project.id}`)).items;

  const texts = [
    ...[...WORDS, visits[0].firmName, agent.name, "'", "\\", "%", '"*', "OR", "id", "+91 (0)"],
    ...leads.slice(0, 6).flatMap(({ phone }) => [phone, `0${phone.slice(3)}`]),
    ...visits.slice(0, 6).map(({ code }) => code),
  ];
  const piece = fc
    .tuple(fc.constantFrom(...texts), fc.nat(3), fc.integer({ min: 1, max: 9 }))
    .map(([text, start, length]) => [...text].slice(start, start + length).join("") || text);
  const searches = fc.array(piece, { minLength: 1, maxLength: 3 }).map((all) => all.join(" "));
  const ofLead = ({ name, phone }) => ({ names: [name], phones: [phone] });
  const ofVisit = (visit, ...others) => ({
    names: [visit.leadName, ...others],
    phones: [visit.leadPhone],
    codes: [visit.code],
  });
  const lists = [
    [owner, "/leads", leads, ofLead],
    [agent, "/visits", visits, ofVisit],
    [staff, "/visits/search", visits, (visit) => ofVisit(visit, visit.memberName, visit.firmName)],
  ];

  let hits = 0;
  await fc.assert(
    fc.asyncProperty(searches, async (search) => {
      fc.pre(search.trim() !== "");
      for (const [client, path, rows, fieldsOf] of lists) {
        const expected = rows.filter((row) => matchesSearch(search, fieldsOf(row)));
        const actual = await found(client, path, search, { projectId: project.id });
        assert.deepEqual(actual, expected.map(({ id }) => id).sort(), path);
        hits += Number(expected.length > 0);
      }
    }),
    { seed: 11, numRuns: 150 },
  );
  assert.ok(hits > 100, `Only ${hits} searches found anything.`);
});

test("the desk finds a visit by a mark in its agent's or its firm's name", async () => {
  const owner = await world().firm({ firmName: "Shah + Sons" });
  const agent = await world().member(owner, "Asha (Baner)");
  const [lead, project] = [await world().lead(agent), await world().project()];
  const request = { leadId: lead.id, projectId: project.id, scheduledAt: at("12:00", 1) };
  const { id } = await agent.ok.post("/visits", { ...request, attendees: 2 });

  for (const mark of ["+", "("]) {
    const ids = await found(world().staff, "/visits/search", mark, { projectId: project.id });
    assert.deepEqual(ids, [id], mark);
  }
});

test("the index answers a search that finds nothing, however short or common elsewhere", async () => {
  const [large, small] = [await world().firm(), await world().firm()];
  await makeManyLeads(world(), large, 510);
  const lookUp = (search, partnerId) => findFewMatches(world().db, "leads", search, { partnerId });

  assert.equal(await lookUp("buyer", large.partnerId), null);
  assert.deepEqual(await lookUp("buyer", small.partnerId), []);
  for (const search of ["q", "zq", "ळ", "buyer nobody", "#", "5555 5555", "55 66 77 88"]) {
    assert.deepEqual(await lookUp(search), [], search);
  }
});

test("a lead is found by its new name, and by whoever holds it now", async () => {
  const owner = await world().firm();
  const [first, second] = [await world().member(owner), await world().member(owner)];
  const { id } = await world().lead(first, { name: "Tenzin Norbu" });
  await first.ok.patch(`/leads/${id}`, { name: "Tashi Norbu" });
  await owner.ok.post(`/members/${first.id}/reassign-leads`, { toMemberId: second.id });

  assert.deepEqual(await found(second, "/leads", "norbu tashi"), [id]);
  assert.deepEqual(await found(owner, "/leads", "tashi", { memberId: second.id }), [id]);
  assert.deepEqual(await found(first, "/leads", "tashi"), []);
  assert.deepEqual(await findFewMatches(world().db, "leads", "tenzin"), []);
});
