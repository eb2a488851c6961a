import { ENTRY_KINDS } from "#rules/visits/record-wording";
import { count, flag, id, instant, listOf, oneOf, shape, text } from "../../replies/shapes.js";

const firm = {
  partnerId: id.nullable().describe("Null for a buyer who came directly"),
  firmName: text.nullable(),
};

const entry = shape({
  kind: oneOf(ENTRY_KINDS),
  ...firm,
  buyerName: text.nullable(),
  at: instant.describe("When it happened"),
  enteredAt: instant,
  byName: text.nullable(),
  reason: text.nullable(),
  visitId: id.nullable(),
  scheduledAt: instant.nullable(),
  bookingId: id.nullable(),
  unitLabel: text.nullable(),
  fromPhone: text.nullable(),
  toPhone: text.nullable(),
  isFirst: flag.describe("An arrival that began a claim"),
  isUndone: flag,
});

export const buyerRecord = shape({
  projectId: id,
  projectName: text,
  phone: text,
  claimDays: count,
  first: shape({ ...firm, at: instant, until: instant })
    .nullable()
    .describe("The claim that holds now"),
  entries: listOf(entry),
});
