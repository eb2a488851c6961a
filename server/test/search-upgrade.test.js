import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { test } from "node:test";
import { searchTextOf, soughtWords } from "#rules/folding/v1";
import { matching, withSearch } from "../src/db/search.js";
import { insertOld, openOldStore } from "./support/old-store.js";

test("rows stored by 0.1.0 are found by today's rule, and twin units are kept", async (t) => {
  const { old, upgrade } = await openOldStore(t);
  const { id: partnerId } = await insertOld(old, "partners", { firmName: "S.K. Réalty" });
  const member = await insertOld(old, "members", { partnerId, name: "മോഹ\u0d7b" });
  const name = { name: "José D’Souza", searchName: "josé d’souza" };
  await insertOld(old, "leads", { partnerId, ownerMemberId: member.id, ...name });
  const { id: projectId } = await insertOld(old, "projects", {
    name: "Côte d’Azur",
    visitRules: "{}",
  });
  for (const tower of ["A", "Tower A"]) {
    await insertOld(old, "units", { projectId, tower, label: "101", searchKey: `${tower} 101` });
  }

  const db = await upgrade();
  const count = async (table, condition) =>
    (await db.selectFrom(table).select("id").where(condition).execute()).length;
  const indexed = [
    ["leads", { search: "D'Souza jose", partnerId, memberId: member.id }],
    ["members", { search: "മോഹന്\u200d" }],
    ["partners", { search: "realty sk", names: "searchText" }],
  ];
  for (const [table, options] of indexed) {
    assert.equal(await count(table, await withSearch(db, table, [], options)), 1, table);
  }
  assert.equal(await count("projects", matching("azur cote", { names: ["searchText"] })), 1);
  assert.equal(await count("units", matching("101 tower a", { names: ["searchText"] })), 2);
});

test("the folding that stored rows hold stays as it was released", () => {
  const blocks = [
    [0x20, 0x17f],
    [0x620, 0x65f],
    [0x900, 0x97f],
    [0x985, 0x9f1],
    [0xa01, 0xa74],
    [0xd02, 0xd7f],
  ];
  const digest = createHash("sha256");
  for (const [first, last] of blocks) {
    const letters = Array.from({ length: last - first + 1 }, (_, at) =>
      String.fromCharCode(first + at),
    );
    for (const letter of letters) {
      const text = letters.map((next) => `${letter}${next}`).join(" ");
      digest.update(`${searchTextOf([text])} ${soughtWords(text)}`);
    }
  }
  assert.equal(digest.digest("hex").slice(0, 16), "db36e0a362f8d5c8");
});
