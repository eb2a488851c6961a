import assert from "node:assert/strict";
import { cpSync } from "node:fs";
import { test } from "node:test";
import Database from "better-sqlite3";
import { assertRefused } from "../server/test/support/client.js";
import { noticesOfType } from "../server/test/support/partners.js";
import { eventually } from "./support/eventually.js";
import { createInstallation, stoppedAt } from "./support/installation.js";

// The store has one firm, a block that ends on 8 January 2030 and a request for the 9th.
const STORE = new URL("./released-stores/0.1.0", import.meta.url);
const OWNER = "+919800000001";
const [BEFORE, AFTER] = ["2030-01-07T04:00:00.000Z", "2030-01-11T04:00:00.000Z"];

const openAfter = async (t, statements, now) => {
  const installation = await createInstallation(t);
  cpSync(STORE, installation.environment.DATA_DIR, { recursive: true });
  new Database(installation.layout.database).exec(statements).close();
  const server = await installation.serve(stoppedAt(now));
  const business = await installation.businessOn(server, { addStaff: () => undefined });
  const list = async (url) => (await business.staff.ok.get(url)).items;
  return { ...business, list };
};

// What the timers of 0.1.0 wrote, had the firm expired on the 10th and the visit been confirmed.
const AS_TIMERS_LEFT_IT = `
  update partners set "reraExpiry" = '2030-01-10', status = 'suspended', "reraExpired" = 1;
  update visits set status = 'confirmed', open = 0 where status = 'requested';
  update blocks set status = 'expired', "endedAt" = "expiresAt";
  update units set state = 'available' where state = 'blocked';
  delete from timers`;

test("what the timers of 0.1.0 ended is still ended", async (t) => {
  const { list, trySignIn, staff } = await openAfter(t, AS_TIMERS_LEFT_IT, AFTER);
  assert.ok(assertRefused(await trySignIn(OWNER), 403, "partner_suspended").renewalToken);
  assert.equal((await list("/partners?status=suspended"))[0].reraExpired, true);
  assert.equal((await staff.ok.get("/visits/day")).outcomeDue.total, 1);
  assert.equal((await list("/visits?segment=past")).length, 2);
  assert.equal((await list("/blocks?status=expired")).length, 1);
  assert.equal((await list("/units?state=available")).length, 2);
});

test("a firm and a visit that 0.1.0 ended under a wrong clock come back", async (t) => {
  const { signIn } = await openAfter(t, AS_TIMERS_LEFT_IT, BEFORE);
  const owner = await signIn(OWNER);
  assert.equal((await owner.ok.get("/visits?segment=upcoming")).items[0].status, "confirmed");
});

test("a suspension by staff outlasts the upgrade", async (t) => {
  const suspended = `${AS_TIMERS_LEFT_IT}; update partners set "suspensionReason" = 'Complaints'`;
  const { trySignIn } = await openAfter(t, suspended, BEFORE);
  assertRefused(await trySignIn(OWNER), 403, "partner_suspended");
});

test(
  "deadlines and timers that 0.1.0 left waiting take effect",
  { timeout: 120_000 },
  async (t) => {
    const { signIn, list } = await openAfter(t, "", AFTER);
    assert.equal((await list("/visits?status=cancelled"))[0].lapsed, true);
    assert.deepEqual(await list("/units?state=blocked"), []);
    const holder = await signIn(
      (await list("/members")).find(({ role }) => role === "member").phone,
    );
    await eventually(t, async () => {
      for (const type of ["visit_lapsed", "block_expired"]) {
        assert.equal((await noticesOfType(holder, type)).length, 1);
      }
    });
  },
);
