import { FlashList } from "@shopify/flash-list";
import { useContext, useMemo, useState } from "react";
import { View, useWindowDimensions } from "react-native";
import { UNIT_STATES, formatFloor, formatTower, unpackFloor } from "#rules/units";
import { COLUMN_WIDTHS, GUTTER } from "../../constants/theme";
import { ScrollContext } from "../../contexts/screen";
import { useRefresh } from "../../hooks/useRefresh";
import { columnsFor, countByState, gridLines } from "../../utils/unitGrid";
import { Chips, StatusChip, Text } from "../ui";
import { unitLook } from "./looks";
import { UnitCell } from "./UnitCell";

const FLOOR_WIDTH = 24;
const CELL_WIDTH = 74;
const LETTER_WIDTH = 8;
const MIN_COLUMNS = 4;

const useColumns = (floors) => {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, COLUMN_WIDTHS.usual) - 2 * GUTTER - FLOOR_WIDTH;
  const longest = useMemo(
    () => Math.max(0, ...floors.flatMap(unpackFloor).map(({ label }) => label.length)),
    [floors],
  );
  // A label is never cut, since its end is what tells it from its neighbour's. Two lines hold it.
  const cellWidth = Math.max(CELL_WIDTH, (longest / 2 + 3) * LETTER_WIDTH);
  const fitting = Math.max(1, Math.floor(room / (cellWidth * fontScale)));
  return columnsFor(Math.max(MIN_COLUMNS, ...floors.map(({ units }) => units.length)), fitting);
};

const Legend = ({ counts }) => (
  <View className="flex-row flex-wrap gap-1.5">
    {UNIT_STATES.map((state) => {
      const look = unitLook(state);
      return <StatusChip key={state} {...look} label={`${counts[state]} ${look.label}`} />;
    })}
  </View>
);

const TowerHeading = ({ tower }) => (
  <View className="pb-1 pt-3">
    <Text variant="strong" role="heading" aria-level={2}>
      {formatTower(tower)}
    </Text>
  </View>
);

const FloorLine = ({ line: { floor, startsFloor, units }, columns, yours, onPick }) => (
  <View role="group" aria-label={formatFloor(floor)} className="flex-row py-0.5">
    <View className="justify-center" style={{ minWidth: FLOOR_WIDTH }}>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.1} aria-hidden>
        {startsFloor && (floor === 0 ? "G" : floor)}
      </Text>
    </View>
    {Array.from({ length: columns }, (_, place) => {
      const unit = units[place];
      return (
        <View key={place} className="flex-1 flex-row pl-1">
          {unit && <UnitCell unit={unit} isYours={yours.includes(unit.id)} onPress={onPick} />}
        </View>
      );
    })}
  </View>
);

/** An inventory's floors, of which only those in sight are mounted. `yours` lists unit ids. */
export const UnitGrid = ({ floors, yours, onPick, onRefresh }) => {
  const { underlap, bottomSpace } = useContext(ScrollContext);
  const refresh = useRefresh(onRefresh);
  const [chosen, setChosen] = useState(null);
  const towers = useMemo(() => [...new Set(floors.map(({ tower }) => tower))], [floors]);
  const tower = towers.includes(chosen) ? chosen : null;
  const shown = useMemo(
    () => floors.filter((floor) => tower === null || floor.tower === tower),
    [floors, tower],
  );
  const columns = useColumns(shown);
  const lines = useMemo(() => gridLines(shown, columns), [shown, columns]);
  const counts = useMemo(() => countByState(shown), [shown]);

  return (
    <View className="flex-1" style={{ marginBottom: -underlap }}>
      <View className="gap-1.5 border-b border-line px-5 pb-2.5">
        {towers.length > 1 && (
          <Chips
            label="Tower"
            value={tower}
            onChange={setChosen}
            options={[
              { value: null, label: "All" },
              ...towers.map((value) => ({ value, label: formatTower(value) })),
            ]}
          />
        )}
        <Legend counts={counts} />
      </View>
      <FlashList
        key={tower}
        data={lines}
        keyExtractor={({ key }) => key}
        getItemType={({ units }) => (units ? "floor" : "tower")}
        renderItem={({ item }) =>
          item.units ? (
            <FloorLine line={item} {...{ columns, yours, onPick }} />
          ) : (
            <TowerHeading tower={item.tower} />
          )
        }
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: underlap + bottomSpace }}
        {...refresh}
      />
    </View>
  );
};
