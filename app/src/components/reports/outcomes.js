import { OUTCOME_STATUSES, awaitedOf } from "#rules/reports";
import { colors } from "../../constants/theme";

const outcome = (figure, label, color) => ({
  ...{ label, color, status: OUTCOME_STATUSES[figure] },
  countIn: (figures) => figures[figure],
});

/** The figures that each have a list of visits behind them. */
export const OUTCOMES = [
  outcome("completed", "Came", colors.brand.bright),
  outcome("noShow", "No-show", colors.danger.DEFAULT),
  outcome("cancelled", "Cancelled", colors.faint),
];

/** What a bar is made of. These add up to its visits. */
export const BAR_PARTS = [
  ...OUTCOMES,
  { label: "No outcome yet", color: colors.info.pale, countIn: awaitedOf },
];

export const formatCount = (count) => count.toLocaleString("en-IN");
