import assert from "node:assert/strict";
import { test } from "node:test";
import { EXPORTS } from "#rules/exports";
import { DAY, shiftInstant } from "#rules/time";
import { insertAll, newId, readRow } from "../src/db/rows.js";
import { writeCsv } from "../src/features/exports/csv.js";
import { STAFF } from "./support/business.js";
import { exported } from "./support/csv.js";
import { openSales } from "./support/earnings.js";
import { at, openSite, sharedWorld } from "./support/visits.js";
import { START, worldFor } from "./support/world.js";

const shared = sharedWorld();
const only = (row, expected) =>
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map((key) => [key, row[key]])),
    expected,
  );

test("a file is marked as UTF-8, keeps Devanagari and phones, and holds no formula", async () => {
  const world = shared();
  const owner = await world.firm({ firmName: "@Home Realty" });
  const notes = '=HYPERLINK("http://example.com")\nदो बेडरूम, पूर्व';
  await world.lead(owner, { name: "रमेश पाटील", phone: "09876543210", notes, budget: 8_500_000.5 });
  await world.lead(owner, { name: "+1+1", phone: "+44 20 7946 0958" });

  const { headers, bytes } = await owner.get("/exports/leads.csv?from=2030-01-07&to=2030-01-07");
  assert.equal(headers["content-type"], "text/csv; charset=utf-8");
  assert.match(headers["content-disposition"], /"Leads 2030-01-07 to 2030-01-07.csv"/);
  assert.deepEqual([...bytes.subarray(0, 3)], [0xef, 0xbb, 0xbf]);

  const [abroad, ramesh] = await exported(owner, "leads");
  only(abroad, { Name: "'+1+1", Phone: "(+44) 20 7946 0958", Firm: "'@Home Realty" });
  only(ramesh, {
    ...{ Name: "रमेश पाटील", Phone: "(+91) 9876543210", Notes: `'${notes}` },
    ...{ Budget: "8500000.50", Added: "2030-01-07 09:00" },
  });
  assert.deepEqual(await exported(owner, "leads", "from=2030-01-08"), []);
  assert.deepEqual(await exported(owner, "leads", "to=2030-01-06"), []);
});

test("payments keep their leading zeros, show tax apart, and leave a void one out of the sums", async () => {
  const { staff, owner, agent, submitted, pay } = await openSales(shared());
  const invoice = await submitted({ invoiceNumber: "001" });
  await staff.ok.post(`/invoices/${invoice.id}/approve`);
  const mistaken = await pay(invoice, 5000);
  await staff.ok.post(`/disbursements/${mistaken.id}/void`, { reason: "Wrong amount" });
  await pay(invoice, 232_000, { taxWithheld: 4000, reference: "1234567890123456" });

  const [paid, voided] = await exported(owner, "disbursements");
  const sums = { Invoice: "'001", Disbursed: "232000.00", "Tax withheld": "4000.00" };
  only(paid, { ...sums, Reference: "'1234567890123456", "Paid on": "2030-01-07" });
  only(voided, { Disbursed: "", "Voided amount": "5000.00", "Voided because": "Wrong amount" });
  only((await exported(owner, "bookings"))[0], { ...sums, "Invoice status": "paid" });
  only((await exported(agent, "bookings"))[0], { Commission: "200000.00", Invoice: undefined });

  for (const name of Object.keys(EXPORTS)) {
    const file = await staff.ok.get(`/exports/${name}.csv`);
    assert.ok(!file.includes(owner.sent.bankAccount), `${name} holds an account`);
  }
});

test("the register says who approved each firm, when, and what they checked", async (t) => {
  const world = await worldFor(t);
  const approved = await world.applicant({ firmName: "Asha Homes", reraExpiry: "2030-01-08" });
  await world.applicant({ firmName: "Bansal Estates" });
  const review = { checked: ["certificate", "register"], note: approved.sent.bankAccount };
  await world.staff.ok.post(`/partners/${approved.partnerId}/approve`, review);
  world.travelTo(shiftInstant(START, 2 * DAY));

  const [asha, bansal] = await exported(world.staff, "partners");
  only(asha, {
    ...{ "RERA number": approved.sent.reraNumber, "RERA expiry": "2030-01-08", Expired: "yes" },
    ...{ Status: "suspended", "Approved by": STAFF.name, "Approved at": "2030-01-07 09:00" },
    Checked: "The certificate; The RERA authority's own register",
  });
  assert.ok(!Object.values(asha).join().includes(approved.sent.bankAccount));
  only(bansal, { Status: "pending", "Approved by": "", "Approved at": "", Checked: "" });
});

test("a long export has every row in reach once, though many share one time", async (t) => {
  const world = await worldFor(t);
  const { owner, agent, book } = await openSite(world);
  const visit = await book(at("11:00", 1));
  const lead = await readRow(world.db, "leads", visit.leadId);
  const stored = await readRow(world.db, "visits", visit.id);
  const leads = Array.from({ length: 2100 }, (_, serial) => ({
    ...{ ...lead, id: newId(), phone: `+9170000${10000 + serial}`, ownerMemberId: owner.id },
  }));
  await insertAll(world.db, "leads", leads);
  const visits = leads.map(({ id }, serial) => ({
    ...{ ...stored, id: newId(), leadId: id, memberId: owner.id, awaited: serial % 2 },
  }));
  await insertAll(world.db, "visits", visits);

  const rival = await world.firm();
  for (const name of ["leads", "visits"]) {
    const phones = (await exported(owner, name, "from=2030-01-07&to=2030-01-08")).map(
      ({ Phone }) => Phone,
    );
    assert.deepEqual([phones.length, new Set(phones).size], [2101, 2101]);
    assert.equal((await exported(agent, name)).length, 1);
    assert.deepEqual(await exported(rival, name), []);
  }
});

test("pages are read one ahead of what is taken, and a failure does not pass for its end", async () => {
  let reads = 0;
  const pageOf = async () => {
    if ((reads += 1) > 2) throw new Error("The database went away");
    return { items: [{ cells: "Asha" }], nextCursor: "more" };
  };
  const rowsIn = () => shared().db.selectFrom("leads");
  const pieces = await writeCsv(
    shared().db,
    { columns: [["Name", "name"]], keys: [], rowsIn, pageOf },
    {},
  );
  await pieces.next();
  assert.deepEqual([(await pieces.next()).value, reads], ["Asha\r\n", 2]);
  await assert.rejects(pieces.next(), /went away/);
});
