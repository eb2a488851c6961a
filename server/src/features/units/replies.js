import * as z from "zod";
import { UNIT_STATES } from "#rules/units";
import {
  count,
  id,
  listOf,
  named,
  number,
  oneOf,
  onlyFor,
  pageOf,
  rupees,
  shape,
  text,
} from "../../replies/shapes.js";
import { importOutcome } from "../imports/replies.js";

const state = oneOf(UNIT_STATES);

export const unit = named("Unit", {
  id,
  projectId: id,
  projectName: text,
  label: text,
  tower: text,
  floor: count,
  areaSqft: number,
  price: rupees,
  state,
});
export const unitPage = pageOf(unit);
export const unitImport = shape(importOutcome.shape).partial({ skipped: true });

const packedUnit = z.tuple([id, text, number, rupees, state]);
const twin = shape({
  id,
  label: text,
  tower: text,
  floor: count,
  areaSqft: number,
  price: rupees,
  state,
});
export const inventory = shape({
  floors: listOf(shape({ tower: text, floor: count, units: listOf(packedUnit) })),
  ...onlyFor("staff", { twins: listOf(listOf(twin)) }),
});

/** How a block, a booking and an invoice say which unit is for whom. */
export const sale = {
  partnerId: id,
  firmName: text,
  leadName: text,
  projectId: id,
  projectName: text,
  unitLabel: text,
  tower: text,
};
