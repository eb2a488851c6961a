import { hasAtMostTwoDecimals } from "#rules/money";
import { formatFloor, unitSchema } from "#rules/units";
import { NAME, PRICE, checkedBy, doubtAboutComma, heading } from "./common.js";

const UNIT_NAME = {
  ...NAME,
  // On the 46th floor, 46023 is a flat.
  doubt: (cell, _name, { row }) =>
    parseInt(row.floor, 10) === Number(cell.slice(0, 2)) ? null : NAME.doubt(cell),
};

const doubtAboutDot = (cell, area) =>
  /\.\d{3}\b/.test(cell) || (area && !hasAtMostTwoDecimals(area))
    ? "The dot could mark thousands or decimals. Use at most two decimals."
    : null;

// A heading in another unit, like "Price (lakh)", fits no column.
export const unitColumns = () =>
  checkedBy(unitSchema, {
    label: {
      ...UNIT_NAME,
      name: "Label",
      headings: [heading("label", "(unit|flat|apartment)(label|no|number)?")],
    },
    tower: {
      ...UNIT_NAME,
      name: "Tower",
      headings: [heading("(tower|wing|block|building)(name|no)?")],
    },
    floor: {
      name: "Floor",
      isNumber: true,
      headings: [heading("floor(no|number)?")],
      clean: (cell) =>
        cell.replace(/^(g|gf|ground)( floor)?$/i, "0").replace(/(st|nd|rd|th)( floor)?$/i, ""),
      doubt: doubtAboutComma,
      show: formatFloor,
    },
    areaSqft: {
      name: "Area",
      isNumber: true,
      headings: [heading("(carpet|saleable)?area(in)?(sqft|sft|squarefeet)?")],
      advice: "Area must be in square feet.",
      clean: (cell) => cell.replace(/ ?(sq\.? ?ft|sft)\.?$/i, ""),
      doubt: (cell, area) => doubtAboutComma(cell) ?? doubtAboutDot(cell, area),
      show: (area) => `${area} sq ft`,
    },
    price: {
      ...PRICE,
      name: "Price",
      headings: [heading("(unit|total)?price(in)?(inr|rs|rupees)?")],
      advice: "Price must be in rupees.",
    },
    state: {
      name: "Status",
      optional: true,
      // Here NA and 0 may mean "not available".
      isLiteral: true,
      headings: [heading("state", "status", "availability")],
      doubt: (cell) =>
        /^(available|unsold)$/i.test(cell)
          ? null
          : "Every unit is loaded as available. Remove this row.",
    },
  });
