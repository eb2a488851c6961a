import { PROJECT_STATUS_LABELS } from "#rules/projects";
import { WEEKDAYS } from "#rules/time";
import { SLOT_CLOCKS } from "#rules/visits/slots";
import {
  count,
  date,
  flag,
  id,
  instant,
  listOf,
  named,
  oneOf,
  pageOf,
  percent,
  rupees,
  shape,
  text,
} from "../../replies/shapes.js";

const dayRules = shape({
  firstSlot: oneOf(SLOT_CLOCKS),
  lastSlot: oneOf(SLOT_CLOCKS),
  slotCapacity: count,
});

export const visitRules = named("VisitRules", {
  ...dayRules.shape,
  weeklyOff: listOf(oneOf(WEEKDAYS)),
  closedDates: listOf(date),
  specialDates: listOf(dayRules.partial().extend({ date })),
  autoConfirm: flag,
  claimDays: count,
});

export const project = named("Project", {
  id,
  name: text,
  city: text,
  status: oneOf(PROJECT_STATUS_LABELS),
  startingPrice: rupees,
  commissionRate: percent,
  taxRate: percent,
  address: text.nullable(),
  deskPhone: text.nullable(),
  coverUrl: text.nullable(),
  visitRules,
  unitCount: count,
  availableCount: count,
  createdAt: instant,
});
export const projectPage = pageOf(project);
