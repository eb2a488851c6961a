// Always on SQLite, which gathers no statistics here, and so plans a few rows as it would a million.
import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { CompiledQuery, DefaultQueryExecutor } from "kysely";
import { claimDue } from "../src/features/events/outbox.js";
import { recordAll } from "../src/features/events/record.js";
import { makeEverything } from "./support/everything.js";
import { START, startWorld } from "./support/world.js";

let world;
let scene;

before(async () => {
  world = await startWorld({ environment: { DATABASE_URL: "" } });
  scene = { ...(await makeEverything(world, START)), staff: world.staff };
});
after(() => world.close());

/** The steps of the plan of each query that this work runs. */
const plansOf = async (t, work) => {
  const executing = t.mock.method(DefaultQueryExecutor.prototype, "executeQuery");
  await work();
  const queries = executing.mock.calls.map((call) => call.arguments[0]);
  executing.mock.restore();
  const explain = async ({ sql, parameters }) => {
    const query = CompiledQuery.raw(`explain query plan ${sql}`, parameters);
    return (await world.db.executeQuery(query)).rows.map(({ detail }) => detail);
  };
  return Promise.all(queries.map(explain));
};

const addressOf = (pattern) =>
  pattern.replace(/\{(\w+)\.(\w+)\}/g, (_, record, field) =>
    encodeURIComponent(scene[record][field]),
  );

const JANUARY = "from=2030-01-01&to=2030-01-31";
const BY_ID = /\(id=\?\)/;
const OF_LEAD = /^visits_leadId \(leadId=\?\)/;

// Who asks, for what, a table, and how each of its reads must go.
const PLANS = [
  ["owner", "/visits?segment=upcoming", "visits", /\(partnerId=\? AND awaited=\? AND scheduledAt>/],
  ["member", "/visits?segment=past", "visits", /\(memberId=\? AND awaited=\?/],
  ["staff", "/visits", "visits", /\(awaited=\?|scheduledAt=|leadId=/],
  ["owner", "/visits?segment=past&memberId={member.id}", "visits", /\(memberId=\? AND awaited=\?/],
  ["owner", "/visits?leadId={lead.id}", "visits", OF_LEAD],
  ["staff", "/visits?segment=past&leadId={lead.id}", "visits", OF_LEAD],
  ["owner", "/visits?segment=past&search=345678", "visits", OF_LEAD],
  ["staff", "/visits/walk-in?projectId={project.id}&phone={lead.phone}", "visits", OF_LEAD],
  [
    "staff",
    "/visits/requests?projectId={project.id}",
    "visits",
    /^visits_requested|scheduledAt=|Id=\?\)/,
  ],
  [
    "staff",
    "/visits/day?projectId={project.id}",
    "visits",
    /projectId=\? AND (awaited=\? AND )?scheduledAt|scheduledAt=|leadId=|\(scheduledAt<|awaited=\? AND scheduledAt</,
  ],
  [
    "staff",
    "/visits/selection?of=requests&projectId={project.id}",
    "visits",
    /^visits_requested|AND scheduledAt>|scheduledAt=|leadId=/,
  ],
  ["staff", "/claims?projectId={project.id}&phone={lead.phone}", "visits", OF_LEAD],
  ["staff", "/claims?projectId={project.id}&phone={lead.phone}", "bookings", /\(leadId=\?/],
  ["staff", "/visits/{walkIn.id}", "claimEntries", /\(phone=\?/],
  [
    "staff",
    "/visits?projectId={project.id}",
    "visits",
    /\(projectId=\? AND awaited=\?|scheduledAt=|leadId=/,
  ],
  ["owner", "/visits?projectId={project.id}", "visits", /_projectId \(partnerId=\? AND awaited=\?/],
  ["member", "/visits?projectId={project.id}", "visits", /_projectId \(memberId=\? AND awaited=\?/],
  ["owner", "/visits?search={visit.code}", "visits", /^visits_code|^visits_leadId/],
  ["owner", "/visits?search=K7M", "visits", /^visits_code|^visits_leadId/],
  [
    "staff",
    "/visits/search?projectId={project.id}&search=firm",
    "visits",
    /projectId=\? AND awaited=\? AND scheduledAt>|scheduledAt=|leadId=/,
  ],
  ["owner", "/leads?projectId={project.id}", "leads", /_projectId \(partnerId=\?/],
  ["member", "/leads?projectId={project.id}", "leads", /_projectId \(ownerMemberId=\?/],
  ["staff", "/leads?projectId={project.id}", "leads", /\(projectId=\?/],
  ["staff", "/leads?status=lost", "leads", /\(status=\?/],
  ["staff", "/blocks?unitId={unit.id}", "blocks", /\(unitId=\?/],
  ["staff", "/home", "visits", /scheduledAt[<>]\?/],
  ["owner", "/leads", "visits", OF_LEAD],
  ["owner", "/performance?period=year", "visits", /awaited=\? AND scheduledAt>\? AND scheduledAt</],
  ["owner", "/leads?status=open", "leads", /^leads_partnerId_updatedAt_id/],
  ["owner", "/leads/{lead.id}", "blocks", /\(leadId=\?/],
  ["owner", "/leads/{lead.id}", "bookings", /\(leadId=\?/],
  ["owner", "/blocks?status=active", "blocks", /status=\? AND expiresAt>/],
  ["member", "/notices", "notices", /^notices_(memberId_id|unread)/],
  ["staff", "/partners?status=pending", "partners", /\(status=\?/],
  [
    "staff",
    `/reports/visits?${JANUARY}`,
    "visits",
    /awaited=\? AND scheduledAt>\? AND scheduledAt</,
  ],
  ["staff", `/exports/visits.csv?${JANUARY}`, "visits", /awaited=\? AND scheduledAt>/],
  ["staff", `/exports/leads.csv?${JANUARY}`, "leads", /^leads_createdAt_id/],
  ["owner", `/exports/leads.csv?${JANUARY}`, "leads", /^leads_partnerId_createdAt/],
  ["staff", "/health", "timers", /^timers_(failing|runAt)/],
];

for (const [who, address, table, expected] of PLANS) {
  test(`${address} reads ${table} from a narrow index, for ${who}`, async (t) => {
    const steps = (await plansOf(t, () => scene[who].ok.get(addressOf(address)))).flat();
    const read = new RegExp(`^(?:SEARCH|SCAN) ${table}\\b(?: USING (?:COVERING )?INDEX )?(.*)`);
    const ways = steps
      .flatMap((step) => read.exec(step)?.[1] ?? [])
      .filter((way) => !BY_ID.test(way));
    assert.ok(ways.length > 0, steps.join("\n"));
    for (const way of ways) assert.match(way, expected);
  });
}

test("the busiest lists are read in their index's order, with no sorting", async (t) => {
  for (const address of ["/visits?segment=upcoming", "/leads?status=open", "/notices"]) {
    const steps = (await plansOf(t, () => scene.owner.ok.get(address))).flat();
    assert.doesNotMatch(steps.join("\n"), /TEMP B-TREE/, address);
  }
});

test("a pass is found by its code, and what is due for the webhook by its own indexes", async (t) => {
  const [pass] = await plansOf(t, () => world.anonymous.ok.get(scene.visit.passUrl));
  assert.match(pass[0], /visits_code/);
  const [due] = await plansOf(t, () => claimDue(world.db, { now: START, until: START, most: 8 }));
  assert.match(
    due.join("\n"),
    /events_state_dueAt_id.*earlier USING .*events_recordId_version_id/s,
  );
  assert.doesNotMatch(due.join("\n"), /TEMP B-TREE|SCAN/);
});

test("the events of 500 visits are recorded in three statements", async (t) => {
  const ctx = { ...world.app.createContext(), settings: { eventsWebhook: {} } };
  const visits = Array.from({ length: 500 }, () => scene.visit);
  assert.equal((await plansOf(t, () => recordAll(ctx, "visit.confirmed", visits))).length, 3);
});
