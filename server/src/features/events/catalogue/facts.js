// What the facts of events are made of.
import * as z from "zod";
import { INTEREST_LABELS } from "#rules/visits/arrivals";

export const text = z.string();
export const rupees = z.number();
export const orNull = (schema) => schema.nullable().default(null);

const actor = z.object({ id: text, name: orNull(text), role: text, firmName: orNull(text) });

/** Every event has the `id` of its record, and who it was done `by`, which is null for the clock. */
export const factsOf = (shape) => z.object({ id: text, by: orNull(actor), ...shape });

export const feedback = z.object({
  interest: orNull(z.enum(Object.keys(INTEREST_LABELS))),
  note: orNull(text),
  host: orNull(text),
});

/** A unit, and the buyer whom a firm holds or sold it for. */
export const SALE = {
  unitId: text,
  unitLabel: text,
  tower: orNull(text),
  projectId: text,
  projectName: text,
  leadId: text,
  leadName: text,
  partnerId: text,
  firmName: text,
  memberId: text,
};

/** Makes the notices that open one kind of record. */
export const noticeAbout = (targetType) => (to, type, targetId, text) => ({
  to,
  type,
  targetType,
  targetId,
  text,
});
