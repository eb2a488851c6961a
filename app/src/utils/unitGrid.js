import { UNIT_STATES, unpackFloor } from "#rules/units";

/** The lines of the grid: `{tower}` for a heading, and `{floor, units}` with at most `columns`. */
export const gridLines = (floors, columns) =>
  floors.flatMap((level, index) => {
    const { tower, floor } = level;
    const units = unpackFloor(level);
    const lines = tower === floors[index - 1]?.tower ? [] : [{ key: `tower ${tower}`, tower }];
    for (let start = 0; start < units.length; start += columns) {
      lines.push({
        key: units[start].id,
        floor,
        startsFloor: start === 0,
        units: units.slice(start, start + columns),
      });
    }
    return lines;
  });

/** Where a floor needs several lines, they come out even: two and two, not three and one. */
export const columnsFor = (widestFloor, fitting) =>
  Math.ceil(widestFloor / Math.ceil(widestFloor / fitting));

export const countByState = (floors) => {
  const counts = Object.fromEntries(UNIT_STATES.map((state) => [state, 0]));
  for (const { state } of floors.flatMap(unpackFloor)) counts[state] += 1;
  return counts;
};
