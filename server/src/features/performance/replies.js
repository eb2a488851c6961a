import { PERIOD_LABELS } from "#rules/performance";
import {
  count,
  date,
  flag,
  id,
  listOf,
  named,
  oneOf,
  onlyFor,
  percent,
  rupees,
  shape,
  text,
} from "../../replies/shapes.js";

const figures = {
  leads: count,
  visits: count,
  bookings: count,
  conversion: percent.nullable(),
  commission: rupees,
};

export const periodFigures = named("PeriodFigures", {
  period: shape({ kind: oneOf(PERIOD_LABELS), from: date, to: date, label: text }),
  ...figures,
  ...onlyFor("an owner who reads the whole firm's", { disbursed: rupees }),
});

export const performance = periodFigures.extend({
  members: listOf(shape({ id, name: text, active: flag, ...figures })),
});
