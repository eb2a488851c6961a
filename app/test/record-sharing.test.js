import fc from "fast-check";
import { queryClient } from "../src/services/queryCache";
import { shareRead, shareSaved } from "../src/services/recordSharing";
import { keepReply, savedRecord } from "../src/services/savedRecords";

const SEEDED = { seed: 20300107, numRuns: 150 };
const IDS = ["a", "b", "c"];
const VISITS = { path: "/visits", isWhole: (visit) => "code" in visit };

const visit = (id, version) => ({ id, version, code: id, status: `status ${version}` });
const stored = (path) => queryClient.getQueryData([path, {}]);
const store = (path, data) => queryClient.setQueryData([path, {}], data);
const paged = (...pages) => ({
  pages: pages.map((items) => ({ items })),
  pageParams: pages.map((_, index) => index),
});

const screensAt = ({ a, b, c }) => ({
  "/visits": paged([visit("a", a), visit("b", b)], [visit("c", c)]),
  "/visits/a": { ...visit("a", a), history: [] },
  "/home": { next: [{ id: "c", version: c, status: `status ${c}` }] },
  "/leads/l": { id: "l", status: "new", visits: [visit("b", b)] },
});

test("in whatever order replies come, each copy has the newest values, and only its own fields", () => {
  const replies = fc.array(fc.tuple(fc.constantFrom(...IDS), fc.integer({ min: 1, max: 5 })));
  fc.assert(
    fc.property(replies, (arrivals) => {
      const newest = { a: 1, b: 1, c: 1 };
      for (const entry of Object.entries(screensAt(newest))) store(...entry);
      for (const [id, version] of arrivals) {
        shareSaved({ done: [{ ...visit(id, version), more: true }] });
        newest[id] = Math.max(newest[id], version);
      }
      for (const [path, data] of Object.entries(screensAt(newest))) {
        expect(stored(path)).toEqual(data);
      }
    }),
    SEEDED,
  );
});

test("reads that end in any order never bring back an older value", () => {
  const endings = fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 });
  return fc.assert(
    fc.asyncProperty(endings, async (order) => {
      store("/leads/l", { id: "l", budget: -1 });
      const answers = [];
      const reads = order.map(() => shareRead(() => new Promise((end) => answers.push(end))));
      let newest = -1;
      for (const budget of order) {
        answers[budget]({ id: "l", budget });
        newest = Math.max(newest, budget);
        expect([(await reads[budget]).budget, stored("/leads/l").budget]).toEqual([newest, newest]);
      }
    }),
    SEEDED,
  );
});

test("a long list's other pages are not even read when a record is shared", () => {
  const reads = jest.fn(() => "new");
  const watched = Object.defineProperty({ id: "z" }, "status", { get: reads, enumerable: true });
  store("/visits", paged([visit("a", 1)], [watched]));
  shareSaved(visit("a", 2));
  reads.mockClear();

  shareSaved(visit("a", 3));
  expect(savedRecord(VISITS, "a")).toEqual(visit("a", 3));
  expect(reads).not.toHaveBeenCalled();
});

test("an account number stays in the reply that brought it", () => {
  store("/partners", { items: [{ id: "f", firmName: "Old", bankAccount: "••••1111" }] });
  const payee = { bankAccount: "999900001111" };
  const invoice = { id: "i", payee, firm: { id: "f", firmName: "New", ...payee } };
  shareSaved(invoice);
  keepReply("/invoices/i", invoice);

  expect(stored("/partners").items).toEqual([
    { id: "f", firmName: "New", bankAccount: "••••1111" },
  ]);
  expect(stored("/invoices/i")).toEqual({ id: "i" });
});
