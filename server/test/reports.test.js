import assert from "node:assert/strict";
import { before, describe, test } from "node:test";
import { OUTCOME_STATUSES } from "#rules/reports";
import { assertRefused } from "./support/client.js";
import { exported } from "./support/csv.js";
import { makeUnit } from "./support/inventory.js";
import { at, inEachZone, openSite } from "./support/visits.js";

const figuresOf = ({ visits, completed, noShow, cancelled, bookings, turnUp }) => [
  ...[visits, completed, noShow, cancelled],
  ...[bookings, turnUp],
];

inEachZone((world) =>
  describe("the visit report", () => {
    const PERIOD = "from=2030-01-08&to=2030-02-28";
    let site, rival, elsewhere;
    const report = (query) => site.staff.ok.get(`/reports/visits?${query}`);

    before(async () => {
      site = await openSite(world());
      [rival, elsewhere] = [await world().firm(), await world().project()];
      const { staff, agent, project, book, bookConfirmed, insist, travelTo } = site;
      const sell = async (by, of) => {
        const [lead, unit] = [await world().lead(by), await makeUnit(world(), of)];
        return by.ok.post("/bookings", { leadId: lead.id, unitId: unit.id, agreementValue: 9e6 });
      };

      await bookConfirmed(at("19:00", 0));
      const came = [await bookConfirmed(at("09:00", 1)), await bookConfirmed(at("10:00", 1))];
      const missed = await bookConfirmed(at("11:00", 1));
      await insist(agent, await book(at("12:00", 1)), "cancel");
      await book(at("13:00", 1));
      await bookConfirmed(at("14:00", 1), { by: rival });
      await book(at("11:00", 22), { by: rival, projectId: elsewhere.id });

      travelTo(at("12:00", 1));
      for (const visit of came) await insist(staff, visit, "complete");
      await insist(staff, missed, "no-show");
      await staff.ok.post("/visits/walk-in", {
        ...{ projectId: project.id, direct: true, name: "Ira Sen", phone: world().newPhone() },
      });
      await sell(agent, project);
      await staff.ok.post(`/bookings/${(await sell(agent, project)).id}/reject`, { reason: "No" });

      // In UTC it is still the day before.
      travelTo(at("00:10", 2));
      assert.equal((await site.walkIn((await world().lead(rival)).id)).status, 201);
      travelTo(at("10:00", 3));
      await sell(rival, elsewhere);
    });

    test("counts each firm's visits as they stand now, with a lapsed request as cancelled", async () => {
      const { rows, total, direct } = await report(`${PERIOD}&by=firm`);
      assert.deepEqual(
        rows.map((row) => [row.id, row.name, ...figuresOf(row)]),
        [
          [site.owner.partnerId, site.owner.sent.firmName, 5, 2, 1, 2, 1, 66.7],
          [rival.partnerId, rival.sent.firmName, 3, 1, 0, 0, 1, 100],
        ],
      );
      assert.deepEqual([figuresOf(total), direct], [[8, 3, 1, 2, 2, 75], 1]);
    });

    test("counts by India's days, and by project, to the same total", async () => {
      const [days, projects] = [
        await report(`${PERIOD}&by=day`),
        await report(`${PERIOD}&by=project`),
      ];
      assert.deepEqual(
        days.rows.map(({ id, visits, bookings }) => [id, visits, bookings]),
        [
          ["2030-01-08", 6, 1],
          ["2030-01-09", 1, 0],
          ["2030-01-10", 0, 1],
          ["2030-01-29", 1, 0],
        ],
      );
      assert.deepEqual(
        projects.rows.map((row) => [row.name, ...figuresOf(row)]),
        [
          [site.project.name, 7, 3, 1, 2, 1, 75],
          [elsewhere.name, 1, 0, 0, 0, 1, null],
        ],
      );
      assert.deepEqual(days.total, projects.total);
    });

    test("narrows to a project, a firm or one day", async () => {
      const totalOf = async (query) => figuresOf((await report(query)).total);
      assert.deepEqual(await totalOf(`${PERIOD}&projectId=${elsewhere.id}`), [1, 0, 0, 0, 1, null]);
      assert.deepEqual(
        await totalOf(`${PERIOD}&partnerId=${rival.partnerId}`),
        [3, 1, 0, 0, 1, 100],
      );
      assert.deepEqual(await totalOf("from=2030-01-09&to=2030-01-09"), [1, 1, 0, 0, 0, 100]);
      assert.equal((await report("from=2027-01-01&to=2033-01-01")).total.visits, 9);
    });

    test("the list and the export behind each figure hold exactly that many visits", async () => {
      const narrowers = {
        firm: (id) => `${PERIOD}&partnerId=${id}`,
        project: (id) => `${PERIOD}&projectId=${id}`,
        day: (id) => `from=${id}&to=${id}`,
      };
      for (const [by, narrow] of Object.entries(narrowers)) {
        for (const row of (await report(`${PERIOD}&by=${by}`)).rows) {
          for (const [figure, status] of Object.entries({ visits: "", ...OUTCOME_STATUSES })) {
            const query = `${narrow(row.id)}&status=${status}`;
            const { items } = await site.staff.ok.get(`/visits?${query}`);
            const lines = await exported(site.staff, "visits", query);
            assert.deepEqual([items.length, lines.length], [row[figure], row[figure]], query);
          }
        }
      }
    });

    test("refuses dates in the wrong order, and a firm that does not exist", async () => {
      const ask = (query) => site.staff.get(`/reports/visits?${query}`);
      assert.match(
        assertRefused(await ask("from=2030-02-01&to=2030-01-01"), 422).fields.to,
        /before/,
      );
      assertRefused(await ask(`${PERIOD}&partnerId=nobody`), 404);
    });
  }),
);
