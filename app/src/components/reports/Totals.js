import { View } from "react-native";
import { formatConversion as formatPercent } from "#rules/performance";
import { Card, Text } from "../ui";
import { formatCount } from "./outcomes";

const Total = ({ label, value, note, onPress }) => (
  <Card onPress={onPress} className="flex-1 gap-0.5">
    <Text variant="label">{label}</Text>
    <Text variant="title" tone={onPress ? "brand" : "ink"}>
      {value}
    </Text>
    <Text variant="caption" tone="muted">
      {note}
    </Text>
  </Card>
);

const Pair = (props) => <View className="grow basis-64 flex-row gap-3" {...props} />;

/** `onOpen(status?)` shows the visits behind a figure. */
export const Totals = ({ total, onOpen }) => (
  <View className="flex-row flex-wrap gap-3">
    <Pair>
      {" "}
      <Total
        label="Visits"
        value={formatCount(total.visits)}
        note={`With ${formatCount(total.cancelled)} cancelled`}
        onPress={() => onOpen()}
      />
      <Total
        label="Came"
        value={formatCount(total.completed)}
        note="Checked in at a site"
        onPress={() => onOpen("completed")}
      />
    </Pair>
    <Pair>
      {" "}
      <Total
        label="Turn-up rate"
        value={formatPercent(total.turnUp)}
        note={`${formatCount(total.noShow)} did not come`}
        onPress={() => onOpen("no_show")}
      />
      <Total label="Bookings" value={formatCount(total.bookings)} note="Made in these dates" />
    </Pair>
  </View>
);
