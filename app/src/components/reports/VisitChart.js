import { useState } from "react";
import { View } from "react-native";
import { barsOverTime } from "#rules/reports";
import { Card, Text } from "../ui";
import { BAR_PARTS, formatCount } from "./outcomes";

const MAX_NAMES = 6;
const PLOT_HEIGHT = 140;
const DIGIT_WIDTH = 7;
const NAME_WIDTH = 64;

const share = (part, whole) => `${(part / whole) * 100}%`;

const Stack = ({ figures, className, style }) => (
  <View className={`overflow-hidden rounded-sm ${className}`} style={style}>
    {BAR_PARTS.map(({ label, color, countIn }) => (
      <View key={label} style={{ flex: countIn(figures), backgroundColor: color }} />
    ))}
  </View>
);

const NamedBars = ({ bars, largest }) =>
  bars.map((bar) => (
    <View key={bar.subjectId} className="gap-1">
      <View className="flex-row justify-between gap-3">
        <Text variant="small" numberOfLines={1} className="shrink">
          {bar.name}
        </Text>
        <Text variant="label">{formatCount(bar.visits)}</Text>
      </View>
      <Stack figures={bar} className="h-3 flex-row" style={{ width: share(bar.visits, largest) }} />
    </View>
  ));

const Caption = (props) => <Text variant="caption" tone="muted" {...props} />;

const Columns = ({ bars, largest }) => {
  const [width, setWidth] = useState(0);
  const step = width / bars.length;
  const showsCounts = step >= (String(largest).length + 1) * DIGIT_WIDTH;
  const namedEvery = Math.ceil(NAME_WIDTH / step);
  // A name starts under its bar, unless that is wide enough to hold it.
  const named = bars.filter((_, at) => at % namedEvery === 0 && at + namedEvery <= bars.length);
  return (
    <View className="gap-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {!showsCounts && <Caption className="border-b border-line">{formatCount(largest)}</Caption>}
      <View className="flex-row items-end border-b border-outline">
        {bars.map((bar) => (
          <View key={bar.name} className="flex-1 items-center px-px">
            {showsCounts && bar.visits > 0 && <Caption>{bar.visits}</Caption>}
            <Stack
              figures={bar}
              className={`w-full flex-col-reverse ${namedEvery === 1 ? "max-w-16" : ""}`}
              style={{ height: (bar.visits / largest) * PLOT_HEIGHT }}
            />
          </View>
        ))}
      </View>
      <View className="min-h-4 flex-row">
        {named.map(({ name }) => (
          <Caption
            key={name}
            className={namedEvery === 1 ? "text-center" : "border-l border-outline pl-1"}
            style={{ width: share(namedEvery, bars.length) }}
          >
            {name}
          </Caption>
        ))}
      </View>
    </View>
  );
};

const Legend = () => (
  <View className="flex-row flex-wrap gap-x-4 gap-y-1">
    {BAR_PARTS.map(({ label, color }) => (
      <View key={label} className="flex-row items-center gap-1.5">
        <View className="h-2.5 w-2.5 rounded-sm" style={{ backgroundColor: color }} />
        <Caption>{label}</Caption>
      </View>
    ))}
  </View>
);

const chartOf = (rows, by, period) => {
  if (by === "day") {
    const { unit, bars } = barsOverTime(rows, period);
    return { Plot: Columns, bars, title: `Visits each ${unit}` };
  }
  const title = rows.length > MAX_NAMES ? `The ${MAX_NAMES} busiest ${by}s` : `Visits by ${by}`;
  return { Plot: NamedBars, bars: rows.slice(0, MAX_NAMES), title };
};

/** Visits split by what became of them, all to one scale. */
export const VisitChart = ({ rows, by, period }) => {
  const { Plot, bars, title } = chartOf(rows, by, period);
  const drawn = bars.filter(({ visits }) => visits > 0);
  if (drawn.length === 0) return null;
  const spoken = drawn.map((bar) => `${bar.name}: ${bar.visits}, of whom ${bar.completed} came`);
  return (
    <Card accessible role="img" aria-label={[title, ...spoken].join(". ")} className="gap-3">
      <Text variant="strong">{title}</Text>
      <Plot bars={bars} largest={Math.max(...drawn.map(({ visits }) => visits))} />
      <Legend />
    </Card>
  );
};
