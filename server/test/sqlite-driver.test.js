import assert from "node:assert/strict";
import { mkdtempSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { describe, test } from "node:test";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { connectDatabase } from "../src/db/open.js";
import { IN_MEMORY } from "../src/db/sqlite.js";

const MEGABYTE = 1024 * 1024;

const open = async (t, { inMemory, waitLimit = 5000 } = {}) => {
  const folder = mkdtempSync(join(tmpdir(), "channel-partner-test-"));
  const path = inMemory ? IN_MEMORY : join(folder, "test.sqlite");
  const db = connectDatabase({ path, waitLimit });
  t.after(() => db.destroy().finally(() => rmSync(folder, { recursive: true })));
  await sql`create table notes (
    id integer primary key, body text, parent integer references notes deferrable initially deferred
  )`.execute(db);
  return { db, path };
};

const add = (db, id, more) =>
  db
    .insertInto("notes")
    .values({ id, ...more })
    .execute();
const ordered = (db) => db.selectFrom("notes").select("id").orderBy("id");
const idsIn = async (db) => (await ordered(db).execute()).map(({ id }) => id);
const transact = (db, work) => db.transaction().execute(work);
const inSnapshot = (db, read) => db.transaction().setAccessMode("read only").execute(read);
const outcomesOf = async (writes) =>
  (await Promise.allSettled(writes)).map(({ reason }) => reason?.code ?? reason?.message ?? "ok");

for (const inMemory of [false, true]) {
  describe(inMemory ? "in memory" : "on a file", () => {
    test("a transaction that fails undoes only its own part of a shared commit", async (t) => {
      const { db } = await open(t, { inMemory });
      const refused = transact(db, async (own) => {
        await add(own, 2);
        throw new Error("refused");
      });
      assert.deepEqual(await outcomesOf([add(db, 1), refused, add(db, 3), add(db, 3)]), [
        ...["ok", "refused", "ok", "SQLITE_CONSTRAINT_PRIMARYKEY"],
      ]);
      assert.deepEqual(await idsIn(db), [1, 3]);
    });

    test("when a commit fails none who shared it is acknowledged, and writing goes on", async (t) => {
      const { db } = await open(t, { inMemory });
      const outcomes = await outcomesOf([add(db, 1), add(db, 2, { parent: 99 }), add(db, 3)]);
      assert.deepEqual(outcomes, Array(3).fill("SQLITE_CONSTRAINT_FOREIGNKEY"));
      await add(db, 4);
      assert.deepEqual(await idsIn(db), [4]);
    });

    test("when SQLite rolls a batch back by itself, all that had joined it fail", async (t) => {
      const { db } = await open(t, { inMemory });
      const ruinous = sql`insert or rollback into notes (id) values (1)`;
      const outcomes = await outcomesOf([add(db, 1), ruinous.execute(db), add(db, 3)]);
      assert.deepEqual(outcomes, [...Array(2).fill("SQLITE_CONSTRAINT_PRIMARYKEY"), "ok"]);
      assert.deepEqual(await idsIn(db), [3]);
    });

    test("a read outside an open transaction does not wait, and sees what is committed", async (t) => {
      const { db } = await open(t, { inMemory });
      await add(db, 1);
      await transact(db, async (own) => {
        await add(own, 2);
        assert.deepEqual([await idsIn(db), await idsIn(own)], [[1], [1, 2]]);
      });
      assert.deepEqual(await idsIn(db), [1, 2]);
    });

    test("a write outside the transaction that awaits it fails, and does not hang", async (t) => {
      const { db } = await open(t, { inMemory, waitLimit: 50 });
      await assert.rejects(
        transact(db, () => add(db, 1)),
        { code: "SQLITE_BUSY" },
      );
      await add(db, 2);
      assert.deepEqual(await idsIn(db), [2]);
    });

    test("a stream gives the rows of one moment, beside writes, and can be left early", async (t) => {
      const { db } = await open(t, { inMemory });
      await Promise.all([1, 2, 3].map((id) => add(db, id)));
      const streamed = [];
      for await (const { id } of ordered(db).stream()) {
        streamed.push(id);
        await add(db, id + 10);
      }
      for await (const { id } of ordered(db).stream()) if (id === 2) break;
      await transact(db, async (own) => {
        await add(own, 4);
        for await (const { id } of ordered(own).where("id", "=", 4).stream()) streamed.push(id);
      });
      assert.deepEqual(streamed, [1, 2, 3, 4]);
      assert.deepEqual(await idsIn(db), [1, 2, 3, 4, 11, 12, 13]);
    });

    test("a read-only transaction sees one moment, holds up no writer and cannot write", async (t) => {
      const { db } = await open(t, { inMemory });
      await add(db, 1);
      await inSnapshot(db, async (snapshot) => {
        assert.deepEqual(await idsIn(snapshot), [1]);
        await add(db, 2);
        assert.deepEqual(await idsIn(snapshot), [1]);
        await assert.rejects(add(snapshot, 3), { code: "SQLITE_READONLY" });
      });
    });

    test("a limit may be a number, a literal or an expression", async (t) => {
      const { db } = await open(t, { inMemory });
      await Promise.all([1, 2, 3].map((id) => add(db, id)));
      assert.match(ordered(db).limit(2).compile().sql, /limit 2$/);
      for (const limit of [2, 2n, sql.lit(2), sql`1 + ${1}`]) {
        assert.equal((await ordered(db).limit(limit).execute()).length, 2);
      }
    });

    test("one connection can be used after its transaction, and sees a renamed column", async (t) => {
      const { db } = await open(t, { inMemory });
      const first = (from) => from.selectFrom("notes").selectAll().executeTakeFirst();
      await db.connection().execute(async (one) => {
        await transact(one, async (own) => {
          await add(own, 1);
          await first(own);
          await own.schema.alterTable("notes").renameColumn("body", "words").execute();
          assert.deepEqual(await first(own), { id: 1, words: null, parent: null });
        });
        await add(one, 2);
      });
      assert.deepEqual(await idsIn(db), [1, 2]);
    });
  });
}

test("writes wait for another process's lock while reads go on, and give up together", async (t) => {
  const { db, path } = await open(t, { waitLimit: 300 });
  const other = new Database(path).exec("begin immediate");
  t.after(() => other.close());
  let hasGivenUp = false;
  const refused = outcomesOf(
    [1, 2, 3, 4].map((id) => add(db, id).finally(() => (hasGivenUp = true))),
  );
  await new Promise(setImmediate);
  assert.deepEqual([await idsIn(db), hasGivenUp], [[], false]);
  assert.deepEqual(await refused, Array(4).fill("SQLITE_BUSY"));

  const waiting = add(db, 5);
  await new Promise(setImmediate);
  other.exec("commit");
  await waiting;
  assert.deepEqual(await idsIn(db), [5]);
});

test("the log that grew during a backup, or under another program's read, shrinks", async (t) => {
  const { db, path } = await open(t);
  const logBytes = () => statSync(`${path}-wal`).size;
  const grow = async (id) => {
    await add(db, id, { body: "x".repeat(20 * MEGABYTE) });
    assert.ok(logBytes() > 20 * MEGABYTE);
  };
  await inSnapshot(db, (snapshot) => idsIn(snapshot).then(() => grow(1)));
  assert.equal(logBytes(), 0);

  const other = new Database(path).exec("begin; select count(*) from notes");
  await grow(2);
  other.close();
  for (const id of [3, 4]) await add(db, id);
  assert.ok(logBytes() <= 16 * MEGABYTE);
});

test("closing commits the writes in hand", async (t) => {
  const { db, path } = await open(t);
  const writing = add(db, 1);
  await new Promise(setImmediate);
  await Promise.all([writing, db.destroy()]);
  const other = new Database(path);
  t.after(() => other.close());
  assert.deepEqual(other.prepare("select id from notes").pluck().all(), [1]);
});
