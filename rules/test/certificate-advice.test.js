import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { checkReading } from "#rules/certificates/check";
import { NOTHING_READ, unreadable } from "#rules/certificates/reading";
import { adviceOn, agreesWith, fillFrom } from "#rules/partners/advice";
import { findingsOn } from "#rules/partners/findings";

const NOW = "2030-01-07T03:30:00.000Z";
const TYPED = { reraNumber: "A51800012345", reraExpiry: "2034-12-31", firmName: "Harbour Homes" };
const EMPTY = { reraNumber: "", reraExpiry: " ", firmName: "" };

const certificate = (values) => ({
  ...NOTHING_READ,
  state: "done",
  kind: "agent_certificate",
  reraNumber: "A51800012345",
  reraExpiry: "2034-12-31",
  holderName: "HARBOUR HOMES PVT. LTD.",
  ...values,
});
const project = certificate({ kind: "other_document", looksLike: "project" });

test("a certificate fills the empty fields, and another paper fills none", () => {
  assert.deepEqual(fillFrom(certificate({ holderName: null }), EMPTY), {
    reraNumber: "A51800012345",
    reraExpiry: "31/12/2034",
    firmName: "",
  });
  assert.deepEqual(Object.values(fillFrom(project, EMPTY)), ["", "", ""]);
});

test("what was typed is never overwritten, and what an earlier file filled in always is", () => {
  const text = fc.stringMatching(/^[A-Z0-9]{1,12}$/);
  fc.assert(
    fc.property(
      text,
      text,
      fc.constantFrom(certificate(), project, undefined),
      (one, other, read) => {
        const values = { ...EMPTY, reraNumber: one };
        assert.equal("reraNumber" in fillFrom(read, values, { reraNumber: other }), one === other);
        assert.equal("reraNumber" in fillFrom(read, values, { reraNumber: one }), true);
      },
    ),
    { seed: 20300107, numRuns: 100 },
  );
});

test("a field agrees with the certificate however it was typed", () => {
  const values = {
    reraNumber: " a518-00012345",
    reraExpiry: "31 dec 34",
    firmName: "Harbour Homes",
  };
  for (const field of Object.keys(values)) {
    assert.equal(agreesWith(certificate(), field, values), true, field);
    assert.equal(agreesWith(certificate(), field, { ...values, [field]: "Other" }), false, field);
  }
});

test("the owner is told at once what is wrong with the paper", () => {
  const long = certificate({ reraNumber: "PRM/KA/RERA/1251/309/AG/240101/001234" });
  const cases = [
    [certificate(), ""],
    [unreadable("failed"), ""],
    [unreadable("blurred"), "This is too blurred to read"],
    [project, "This looks like a project's certificate"],
    [certificate({ reraExpiry: "2029-12-31" }), "This certificate expired on 31 Dec 2029"],
    [certificate({ reraExpiry: "2030-01-07" }), "This certificate expires today"],
    [long, "Its number is longer than this app accepts"],
    [long, "", "extended"],
  ];
  for (const [reading, expected, rule = "standard"] of cases) {
    const advice = adviceOn(reading, { rule, now: NOW });
    assert.equal(advice.map(({ title }) => title).join(), expected);
  }
});

const findings = (reading, changes) =>
  findingsOn(
    {
      submission: { ...TYPED, status: "pending" },
      checks: { certificate: checkReading(reading, TYPED), duplicates: [], changes },
    },
    NOW,
  ).filter(({ text }) => !text.startsWith("No other firm"));
const tones = (reading) => findings(reading).map(({ tone }) => tone);

test("a certificate in another name is flagged, with that name", () => {
  assert.deepEqual(tones(certificate()), ["success", "success", "success"]);
  const [gravest] = findings(certificate({ holderName: "Zenith Realty" }));
  assert.deepEqual(
    [gravest.tone, gravest.text, gravest.note],
    ["warning", "The certificate is in another name", "It is granted to Zenith Realty."],
  );
});

test("nothing that was not read, or was read on another paper, gets a green tick", () => {
  assert.deepEqual(tones(certificate({ holderName: null })), ["info", "success", "success"]);
  assert.deepEqual(tones({ ...NOTHING_READ, state: "reading" }), ["info"]);
  assert.deepEqual(tones(unreadable("failed")), ["info", "info", "info"]);
  assert.deepEqual(tones(unreadable("blurred")), ["warning"]);
  assert.deepEqual(tones(project), ["warning"]);
});

test("the reviewer is warned of a renewal that ends the registration sooner", () => {
  const gravest = (reraExpiry) =>
    findings(certificate(), { since: "approved", before: { reraExpiry, reraDocUrl: "old" } })[0];
  assert.equal(gravest("2036-01-01").text, "This would end the registration sooner");
  assert.equal(gravest("2031-01-01").tone, "info");
});
