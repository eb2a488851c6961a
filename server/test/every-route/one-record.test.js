// The app keeps one copy of each record, merged by `id` from whatever reply brings it.
import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { ROWS } from "./rows.js";
import { requestOf, send, setScene } from "./scene.js";

let scene;
before(async () => (scene = await setScene()));
after(() => scene.world.close());

// A reviewer reads account numbers whole, where lists mask them.
const DIFFERS_BY_ROUTE = ["bankAccount"];
// Their rows have a record's id, and figures that depend on the period asked for.
const NOT_OF_RECORDS = ["GET /performance", "GET /reports/visits"];

const isObject = (value) => typeof value === "object" && value !== null;

const recordsIn = (value) =>
  isObject(value) ? [...(value.id ? [value] : []), ...Object.values(value).flatMap(recordsIn)] : [];

const withIdsForRecords = (value) =>
  JSON.stringify(value, (_key, inner) => (isObject(inner) && inner.id ? inner.id : inner));

for (const name of ["member", "owner", "staff"]) {
  test(`to the ${name}, a record's field is the same in every reply that carries it`, async () => {
    const seen = new Map();
    const reads = ROWS.filter(
      ([route]) => route.startsWith("GET") && !NOT_OF_RECORDS.includes(route),
    );
    for (const row of reads) {
      const request = requestOf(row, scene);
      for (const query of [request.query, null]) {
        const { body } = await send(scene.callers[name], { ...request, query });
        for (const record of recordsIn(body)) {
          for (const field of Object.keys(record).filter(
            (one) => !DIFFERS_BY_ROUTE.includes(one),
          )) {
            const [key, value] = [`${record.id} ${field}`, withIdsForRecords(record[field])];
            const first = seen.get(key) ?? { route: row[0], value };
            assert.equal(value, first.value, `${field} differs: ${first.route} and ${row[0]}`);
            seen.set(key, first);
          }
        }
      }
    }
    assert.ok(seen.size > 200);
  });
}
