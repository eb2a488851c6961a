import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { sql } from "kysely";
import { compileOnce, derived } from "../src/db/compile-once.js";
import { insertAll } from "../src/db/rows.js";
import { inTransaction } from "../src/db/transaction.js";
import { startWorld } from "./support/world.js";

let world;
let db;

before(async () => {
  world = await startWorld();
  db = world.db;
  await sql`create table notes (id text primary key, body text)`.execute(db);
});
after(() => world.close());

const asText = (value) => sql`cast(${value} as text)`;
const echo = (...values) => sql`select ${sql.join(values.map(asText), sql` || ' ' || `)} as said`;
const said = async (rows) => (await rows)[0].said;
const notesLike = async (pattern) =>
  (await db.selectFrom("notes").select("id").where("id", "like", pattern).execute()).length;

test("a query is built once, and runs with each caller's own values", async (t) => {
  const yearOf = derived((now) => now.slice(0, 4));
  const build = t.mock.fn(({ now, caller }, { words }) =>
    echo(...words.toReversed(), yearOf(now), caller.id, caller.role),
  );
  const run = compileOnce(build);
  const as = (id, role, now) => ({ db, now, caller: { id, role } });

  assert.equal(
    await said(run(as("a", "owner", "2030-01"), { words: ["x", "y"] })),
    "y x 2030 a owner",
  );
  assert.equal(
    await said(run(as("b", "owner", "2031-01"), { words: ["'", "?"] })),
    "? ' 2031 b owner",
  );
  assert.equal(build.mock.callCount(), 1);
  assert.equal(
    await said(run(as("b", "member", "2031-01"), { words: ["x", "y"] })),
    "y x 2031 b member",
  );
  assert.equal(await said(run(as("b", "member", "2031-01"), { words: ["z"] })), "z 2031 b member");
});

test("a value that is left out, or is fixed, makes another query", async () => {
  const run = compileOnce((_ctx, { word }, fixed) => echo(word || "none", fixed.toUpperCase()));
  for (const [word, fixed, expected] of [
    ["x", "a", "x A"],
    ["", "a", "none A"],
    [null, "a", "none A"],
    ["null", "a", "null A"],
    ["x", "b", "x B"],
  ]) {
    assert.equal(await said(run({ db }, { word }, fixed)), expected);
  }
});

test("long lists and pieces of SQL are never taken for an earlier call's", async () => {
  const run = compileOnce((_ctx, values) => echo(...values));
  for (const last of ["a", "b"]) {
    assert.equal(await said(run({ db }, [sql.lit(last)])), last);
    const many = [...Array(100).fill("x"), last];
    assert.equal(await said(run({ db }, many)), many.join(" "));
  }
});

test("a query that reads a value as it is built fails, and does not keep the first one", async () => {
  const run = compileOnce((_ctx, word) => echo(`${word}%`));
  await assert.rejects(run({ db }, "x"), /not known until the query runs/);
});

test("a transaction reads its own inserts, however many came first", async () => {
  await inTransaction({ db }, async (ctx) => {
    for (let at = 0; at < 20; at += 1) await insertAll(ctx.db, "notes", [{ id: `own ${at}` }]);
    assert.equal((await ctx.db.selectFrom("notes").selectAll().execute()).length, 20);
    await insertAll(ctx.db, "notes", [{ id: "own last" }]);
  });
  assert.equal(await notesLike("own%"), 21);
});

test("an insert that fails undoes its transaction, with its own error, wherever it comes", async () => {
  const add = (id) => (ctx) => insertAll(ctx.db, "notes", [{ id, body: "failing" }]);
  const read = (ctx) => ctx.db.selectFrom("notes").select("id").where("body", "=", "new").execute();
  const twice = [add("failed"), add("failed")];
  for (const steps of [twice, [read, ...twice], [...twice, add("failed too"), read]]) {
    const work = async (ctx) => {
      for (const step of steps) await step(ctx);
    };
    await assert.rejects(inTransaction({ db }, work), /unique/i);
    assert.equal(await notesLike("failed%"), 0);
  }
  await inTransaction({ db }, add("failed no more"));
  assert.equal(await notesLike("failed%"), 1);
});

test("the inserts of a transaction that gives up do not reach the next", async () => {
  const giveUp = async (ctx) => {
    await insertAll(ctx.db, "notes", [{ id: "left behind" }]);
    throw new Error("Given up");
  };
  await assert.rejects(inTransaction({ db }, giveUp), /Given up/);
  await inTransaction({ db }, (ctx) => insertAll(ctx.db, "notes", [{ id: "left in" }]));
  assert.equal(await notesLike("left%"), 1);
});

test("requests that arrive together are each taken for their own sender", async () => {
  const people = [
    world.staff,
    await world.signIn("+919800000001"),
    await world.signIn("+919800000002"),
  ];
  await people[2].ok.post("/auth/sign-out");
  const replies = await Promise.all([...people, ...people].map((person) => person.get("/me")));
  const expected = [people[0].id, people[1].id, 401];
  assert.deepEqual(
    replies.map(({ status, body }) => body.member?.id ?? status),
    [...expected, ...expected],
  );
});
