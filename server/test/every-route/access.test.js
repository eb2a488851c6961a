import assert from "node:assert/strict";
import { subscribe } from "node:diagnostics_channel";
import { after, before, test } from "node:test";
import { PRIVATE } from "../support/everything.js";
import { ROWS } from "./rows.js";
import { requestOf, send, setScene } from "./scene.js";

// Taken from the router, since a route can be left out of the OpenAPI document.
const routes = new Set();
subscribe("fastify.initialization", ({ fastify }) =>
  fastify.addHook("onRoute", ({ method, url }) => {
    if (method !== "HEAD") routes.add(`${method} ${url.replace(/:(\w+)/g, "{$1}")}`);
  }),
);
const PUBLIC_PAGES = [
  "GET /",
  "GET /app",
  "GET /app/*",
  "GET /openapi.json",
  "GET /pass/{token}",
  "POST /pass/{token}",
  "GET /pass/{token}/calendar.ics",
];

let scene;
before(async () => (scene = await setScene()));
after(() => scene.world.close());

const expectedFor = (name, outcomes) =>
  Object.keys(outcomes).find((outcome) => outcomes[outcome].includes(name)) ??
  (name === "noToken" ? "401" : "403");

/** What must be in no reply to this caller, on any route. */
const secretsFrom = (name) => {
  const { owner, member, lead, visit, block, approvedInvoice, disbursement } = scene;
  const firms = [owner.partnerId, owner.id, member.id, owner.sent.reraNumber];
  const members = [PRIVATE.buyerName, lead.id, visit.id, block.id, approvedInvoice.bookingId];
  const owners = [PRIVATE.invoiceNumber, approvedInvoice.id, disbursement.id, owner.sent.taxId];
  const byName = { owner: [], member: owners, teammate: [...owners, ...members] };
  if (name === "staff") return [];
  return [PRIVATE.bankAccount, ...(byName[name] ?? [...owners, ...members, ...firms])];
};

test("every route has a row", () => {
  assert.deepEqual(new Set([...ROWS.map(([route]) => route), ...PUBLIC_PAGES]), routes);
});

for (const row of ROWS) {
  const [route, , outcomes] = row;
  test(`${route} answers each caller as its row says, and leaks nothing`, async () => {
    const request = requestOf(row, scene);
    for (const [name, caller] of Object.entries(scene.callers)) {
      const { status, bytes } = await send(caller, request);
      const outcome = status < 300 ? "ok" : String(status);
      assert.equal(outcome, expectedFor(name, outcomes), `${name} got ${status}: ${bytes}`);

      const unfiltered = request.query ? await send(caller, { ...request, query: null }) : {};
      const leaked = secretsFrom(name).filter((secret) =>
        [bytes, unfiltered.bytes].some((reply) => reply?.includes(secret)),
      );
      assert.deepEqual(leaked, [], `${name} learned too much`);
    }
  });
}

test("a request cannot set a status, role, owner or amount that is the server's to set", async () => {
  const { rival } = scene;
  const serversOwn = {
    ...{ id: "chosen", status: "approved", state: "booked", role: "staff", active: false },
    ...{ partnerId: rival.partnerId, ownerMemberId: rival.id, memberId: rival.id },
    ...{ baseAmount: 1, taxAmount: 1, total: 1, paidAmount: 1, commissionRate: 99, commission: 1 },
    ...{ expiresAt: "2039-01-01T00:00:00Z", createdAt: "2001-01-01T00:00:00Z", read: true },
  };
  // New ids, gate codes and links differ each time; the rival's ids stay, so that they would show.
  const comparable = ({ body }) =>
    JSON.stringify(body, (key, value) =>
      ["code", "passUrl"].includes(key) ? undefined : value,
    ).replace(/[0-9a-f]{8}-[0-9a-f-]{27}/g, (id) =>
      [rival.id, rival.partnerId].includes(id) ? id : "id",
    );

  for (const row of ROWS) {
    const request = requestOf(row, scene);
    const caller = scene.callers[row[2].ok?.[0]];
    if (!caller || request.method === "GET" || Buffer.isBuffer(request.body)) continue;
    const padded = { ...request, body: { ...serversOwn, ...request.body } };
    assert.equal(
      comparable(await send(caller, padded)),
      comparable(await send(caller, request)),
      row[0],
    );
  }
});
