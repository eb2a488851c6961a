import assert from "node:assert/strict";
import { test } from "node:test";
import { collateralSchema, isOfferValid } from "../src/publishing.js";

test("a video's link is a plain HTTPS address", () => {
  const accepts = (url) =>
    collateralSchema.safeParse({ projectId: "p", title: "Tour", kind: "video", url }).success;
  const good = ["https://example.com", "HTTPS://example.com/@tours/1?t=2#top"];
  const bad = [
    "",
    "example.com/tour",
    "http://example.com",
    "javascript:void(0)",
    "https://",
    "https:example.com",
    "https://example.com@example.org",
    "https://example.com/a tour",
  ];
  assert.deepEqual([...good, ...bad].filter(accepts), good);
});

test("an offer ends at midnight in India", () => {
  const offer = { validUntil: "2030-01-07" };
  assert.equal(isOfferValid(offer, "2030-01-07T18:29:59.999Z"), true);
  assert.equal(isOfferValid(offer, "2030-01-07T18:30:00.000Z"), false);
});
