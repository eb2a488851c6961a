// Locks keep these from ever being tried, so only a direct insert shows that the indexes hold.
import assert from "node:assert/strict";
import { test } from "node:test";
import { insertRow, readRow } from "../src/db/rows.js";
import { makeEverything } from "./support/everything.js";
import { START, worldFor } from "./support/world.js";

test("the database itself refuses a second of what there may be only one of", async (t) => {
  const world = await worldFor(t);
  const made = await makeEverything(world, START);
  const invoice = made.submittedInvoice;
  const seconds = [
    ["active block of a unit", "blocks", made.block],
    ["booking of a unit", "bookings", made.submittedBooking],
    ["invoice of a booking", "invoices", invoice, { numberKey: "OTHER" }],
    ["invoice under a firm's number", "invoices", invoice, { bookingId: made.confirmedBooking.id }],
    ["lead with a number in a firm", "leads", made.lead],
    ["account with a number", "members", made.member],
  ];
  for (const [what, table, { id }, changes] of seconds) {
    const copy = { ...(await readRow(world.db, table, id)), id: "second", ...changes };
    await assert.rejects(insertRow(world.db, table, copy), /unique constraint/i, what);
  }
});
