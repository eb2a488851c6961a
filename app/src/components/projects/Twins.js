import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { formatRupeesShort } from "#rules/money";
import { countOf } from "#rules/text";
import { formatFloor } from "#rules/units";
import { Sheet } from "../../modals";
import { Banner, Row, StatusChip, Text } from "../ui";
import { unitLook } from "./looks";

const MAX_SHOWN = 20;

/** Tells staff of the flats that are in the inventory twice, and leads to each copy. */
export const Twins = ({ twins }) => {
  const { navigate } = useNavigation();
  const [open, setOpen] = useState(false);
  const title = `${countOf(twins.length, "flat is", "flats are")} listed twice`;
  const edit = ({ id }) => {
    setOpen(false);
    navigate("UnitForm", { unitId: id });
  };
  // Those that are already held twice matter most.
  const heldIn = (units) => units.filter(({ state }) => state !== "available").length;
  const shown = [...twins].sort((a, b) => heldIn(b) - heldIn(a)).slice(0, MAX_SHOWN);

  return (
    <>
      <Banner
        tone="warning"
        className="mx-5 mb-3"
        title={title}
        message="Two firms could book the same flat."
        action={{ title: "See which", onPress: () => setOpen(true) }}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={title}>
        <Text variant="small" tone="muted">
          Remove the spare one of each, or give it its right name.
          {twins.length > MAX_SHOWN && ` These are the first ${MAX_SHOWN}.`}
        </Text>
        {shown.map((units) => (
          <View key={units[0].id} className="rounded-2xl border border-line px-4">
            {units.map((unit) => (
              <Row
                key={unit.id}
                title={`${unit.label} in “${unit.tower}”`}
                subtitle={`${formatFloor(unit.floor)} · ${formatRupeesShort(unit.price)}`}
                right={<StatusChip {...unitLook(unit.state)} />}
                divider={unit !== units.at(-1)}
                onPress={() => edit(unit)}
              />
            ))}
          </View>
        ))}
      </Sheet>
    </>
  );
};
