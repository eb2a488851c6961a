import { PROJECT_STATUS_LABELS } from "#rules/projects";
import { WEEKDAYS } from "#rules/time";
import { SLOT_CLOCKS } from "#rules/visits/slots";
import {
  count,
  date,
  id,
  instant,
  listOf,
  named,
  oneOf,
  pageOf,
  percent,
  rupees,
  text,
} from "../../replies/shapes.js";

export const visitRules = named("VisitRules", {
  firstSlot: oneOf(SLOT_CLOCKS),
  lastSlot: oneOf(SLOT_CLOCKS),
  slotCapacity: count,
  weeklyOff: listOf(oneOf(WEEKDAYS)),
  closedDates: listOf(date),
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
  visitRules,
  unitCount: count,
  availableCount: count,
  createdAt: instant,
});
export const projectPage = pageOf(project);
