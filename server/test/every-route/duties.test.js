import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { PRIVATE } from "../support/everything.js";
import { DUTY_ROWS } from "./duty-rows.js";
import { ROWS } from "./rows.js";
import { requestOf, send, setScene } from "./scene.js";

let scene;
before(async () => (scene = await setScene()));
after(() => scene.world.close());

const outcomeOf = ({ status }) => (status < 300 ? "ok" : String(status));
const outcomeForStaff = (outcomes) =>
  Object.keys(outcomes).find((outcome) => outcomes[outcome].includes("staff")) ?? "403";

/** What must be in no reply to someone with only this duty. */
const secretsFrom = (duty) => {
  const { owner, lead, visit, approvedInvoice, disbursement } = scene;
  const papers = [PRIVATE.bankAccount, owner.sent.taxId, owner.sent.reraDocUrl];
  const visits = [visit.id, visit.passUrl, lead.id, PRIVATE.buyerName, PRIVATE.buyerPhone];
  const payments = [disbursement.id, approvedInvoice.fileUrl];
  const sales = [approvedInvoice.bookingId, PRIVATE.invoiceNumber, ...payments];
  return {
    desk: [...papers, ...sales],
    onboarding: [...visits, ...sales],
    sales: [...papers, ...payments],
    finance: visits,
    admin: [...papers, ...visits, ...sales],
  }[duty];
};

/** Sends a row's request as `caller`, with a file of their own where it attaches one. */
const tryRow = async (row, caller, secrets) => {
  const request = requestOf(row, { ...scene, staffFile: caller.file });
  const reply = await send(caller, request);
  const unfiltered = request.query ? await send(caller, { ...request, query: null }) : {};
  const leaked = secrets.filter((secret) =>
    [reply.bytes, unfiltered.bytes].some((bytes) => bytes?.includes(secret)),
  );
  return { request, reply, leaked };
};

for (const row of ROWS) {
  const [route, , outcomes] = row;
  const forStaff = outcomeForStaff(outcomes);
  const duties = forStaff === "403" ? [] : DUTY_ROWS.find(([routes]) => routes.test(route))?.[1];

  test(`${route} answers each duty as its row says, and leaks nothing`, async () => {
    assert.ok(duties, "duty-rows.js does not say which duties may call it");
    const closedFiles = {
      [scene.owner.sent.reraDocUrl]: ["onboarding", "finance"],
      [scene.approvedInvoice.fileUrl]: ["onboarding", "finance"],
    };
    for (const [duty, caller] of Object.entries(scene.byDuty)) {
      const { request, reply, leaked } = await tryRow(row, caller, secretsFrom(duty));
      const isClosed = closedFiles[request.path]?.includes(duty) === false;
      const expected = duties.includes(duty) ? forStaff : "403";
      assert.equal(outcomeOf(reply), isClosed ? "404" : expected, `${duty}: ${reply.bytes}`);
      assert.deepEqual(leaked, [], `${duty} learned too much`);
    }
  });

  if (!duties?.includes("desk")) continue;

  test(`${route} gives a desk at another project nothing of this one's buyers`, async () => {
    const { visit, missedVisit, walkIn, directVisit, lead, freshLead, project } = scene;
    const here = [visit, missedVisit, walkIn, directVisit, lead, freshLead];
    const secrets = [
      ...[visit.passUrl, missedVisit.leadPhone, walkIn.leadPhone, directVisit.phone],
      ...[PRIVATE.buyerName, PRIVATE.buyerPhone, ...secretsFrom("desk")],
    ];
    const { request, reply, leaked } = await tryRow(row, scene.deskElsewhere, secrets);
    assert.deepEqual(leaked, []);

    const namesIt = (id) =>
      JSON.stringify([request.path, request.query, request.body]).includes(id);
    const isAboutBuyers = duties.length <= 2;
    if (request.body?.visits) {
      assert.deepEqual(
        reply.body.refused.map(({ code }) => code),
        ["not_found"],
      );
    } else if (isAboutBuyers && reply.body?.items) {
      assert.deepEqual(reply.body.items, []);
    } else if (isAboutBuyers && [project, ...here].some(({ id }) => namesIt(id))) {
      assert.equal(reply.status, 404);
    }
  });
}
