import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  UNCROPPED,
  WHOLE_PICTURE,
  cropInPixels,
  fitWithin,
  gripAt,
  moveFrame,
  nudgeEdge,
  resizeFrame,
  shrinkTo,
  turnCrop,
} from "../src/crop.js";

const SEEDED = { seed: 17807, numRuns: 500 };
const HANDLES = [["left"], ["top"], ["right"], ["bottom"]].concat(
  ["left", "right"].flatMap((side) => ["top", "bottom"].map((end) => [side, end])),
);

const shift = fc.double({ min: -2, max: 2, noNaN: true });
const by = fc.record({ x: shift, y: shift });
const side = fc.integer({ min: 1, max: 9000 });
const size = fc.record({ width: side, height: side });
const onFrame = (change) => (crop) => ({ ...crop, frame: change(crop.frame) });
const gesture = fc.oneof(
  fc.constant(turnCrop),
  by.map((to) => onFrame((frame) => moveFrame(frame, to))),
  fc
    .tuple(fc.constantFrom(...HANDLES), by)
    .map(([edges, to]) => onFrame((frame) => resizeFrame(frame, edges, to))),
);
const anyCrop = fc
  .array(gesture, { maxLength: 30 })
  .map((gestures) => gestures.reduce((crop, apply) => apply(crop), UNCROPPED));

test("any gestures leave a crop of whole pixels inside the picture", () => {
  const holds = (crop, picture) => {
    const cut = cropInPixels(crop, picture);
    assert.ok(Object.values(cut).every(Number.isInteger));
    assert.ok(cut.originX >= 0 && cut.originY >= 0 && cut.width >= 1 && cut.height >= 1);
    assert.ok(cut.originX + cut.width <= picture.width);
    assert.ok(cut.originY + cut.height <= picture.height);
  };
  fc.assert(fc.property(anyCrop, size, holds), SEEDED);
});

test("no gesture turns the frame inside out or shrinks it to nothing", () => {
  const holds = ({ frame }) => frame.right - frame.left > 0.099 && frame.bottom - frame.top > 0.099;
  fc.assert(fc.property(anyCrop, holds), SEEDED);
});

test("moving keeps the frame's size, even against the border", () => {
  const holds = ({ frame }, to) => {
    const moved = moveFrame(frame, to);
    assert.ok(Math.abs(moved.right - moved.left - (frame.right - frame.left)) < 1e-9);
    assert.ok(Math.abs(moved.bottom - moved.top - (frame.bottom - frame.top)) < 1e-9);
  };
  fc.assert(fc.property(anyCrop, by, holds), SEEDED);
});

test("dragging every handle past its edge keeps the whole of a 1683 x 2243 photo", () => {
  const photo = { width: 1683, height: 2243 };
  const preview = fitWithin(photo, { width: 343, height: 600 });
  const frame = HANDLES.reduce((dragged, edges) => {
    const x = (edges.includes("left") ? -500 : 500) / preview.width;
    const y = (edges.includes("top") ? -500 : 500) / preview.height;
    return resizeFrame(dragged, edges, { x, y });
  }, WHOLE_PICTURE);
  assert.deepEqual(cropInPixels({ frame, turns: 0 }, photo), { originX: 0, originY: 0, ...photo });
});

test("the top half of a picture turned clockwise is the left half of the original", () => {
  const crop = { frame: { ...WHOLE_PICTURE, bottom: 0.5 }, turns: 1 };
  const leftHalf = { originX: 0, originY: 0, width: 200, height: 300 };
  assert.deepEqual(cropInPixels(crop, { width: 400, height: 300 }), leftHalf);
  assert.deepEqual(cropInPixels(turnCrop(crop), { width: 400, height: 300 }), leftHalf);
});

test("shrinking never enlarges, and never loses a side", () => {
  assert.deepEqual(shrinkTo({ width: 3000, height: 4000 }, 2200), { width: 1650, height: 2200 });
  assert.deepEqual(shrinkTo({ width: 300, height: 400 }, 2200), { width: 300, height: 400 });
  assert.deepEqual(shrinkTo({ width: 9000, height: 1 }, 800), { width: 800, height: 1 });
});

test("a finger takes a corner, an edge anywhere along it, the whole frame, or nothing", () => {
  const frame = { left: 0.2, top: 0.2, right: 0.8, bottom: 0.8 };
  const at = (x, y) => gripAt(frame, { x, y }, { x: 0.05, y: 0.05 });
  assert.deepEqual(at(0.17, 0.83), ["left", "bottom"]);
  assert.deepEqual(at(0.78, 0.35), ["right"]);
  assert.deepEqual(at(0.5, 0.5), []);
  assert.equal(at(0.2, 0.9), null);
});

test("the smallest frame can still be moved by its middle", () => {
  const frame = { left: 0.4, top: 0.4, right: 0.5, bottom: 0.5 };
  assert.deepEqual(gripAt(frame, { x: 0.45, y: 0.45 }, { x: 0.1, y: 0.1 }), []);
});

test("each edge steps in, and out no further than the picture", () => {
  for (const edge of ["left", "top", "right", "bottom"]) {
    const inward = WHOLE_PICTURE[edge] === 0 ? 0.025 : 0.975;
    assert.deepEqual(nudgeEdge(WHOLE_PICTURE, edge, 1), { ...WHOLE_PICTURE, [edge]: inward });
    assert.deepEqual(nudgeEdge(WHOLE_PICTURE, edge, -1), WHOLE_PICTURE);
  }
});
