import { count, id, listOf, percent, shape, text } from "../../replies/shapes.js";

const figures = {
  visits: count.describe("All dated in the period, whatever became of them"),
  completed: count,
  noShow: count,
  cancelled: count.describe("With the requests that lapsed"),
  bookings: count.describe("Made in the period, less the cancelled"),
  turnUp: percent.nullable().describe("Percent: completed ÷ (completed + noShow)"),
};

export const visitReport = shape({
  rows: listOf(
    shape({ id: id.describe("Of the firm or project, or the date"), name: text, ...figures }),
  ),
  total: shape(figures),
  direct: count.describe("Buyers who came with no firm, and are in no other figure"),
});
