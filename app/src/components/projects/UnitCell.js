import { Pressable, View } from "react-native";
import { formatRupeesShort } from "#rules/money";
import { formatTower } from "#rules/units";
import { tones } from "../../constants/theme";
import { Icon, Text } from "../ui";
import { unitLook } from "./looks";

/** An available unit is outlined and shows its price; any other has an icon and a word. */
export const UnitCell = ({ unit, isYours, onPress }) => {
  const { label: state, tone, icon } = unitLook(unit.state);
  const isAvailable = unit.state === "available";
  const holder = isYours && unit.state === "blocked" ? "Yours" : state;
  const caption = isAvailable ? formatRupeesShort(unit.price) : holder;
  // What shows comes first, so that voice control finds the cell by it.
  const spoken = [unit.label, caption, caption !== state && state, formatTower(unit.tower)];
  const { color, tint } = tones[tone];
  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={() => onPress(unit)}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 rounded-xl border px-0.5 py-1.5 active:opacity-60"
      style={{ backgroundColor: tint, borderColor: isAvailable ? color : tint }}
    >
      <Text variant="label" tone={tone} className="max-w-full text-center">
        {unit.label}
      </Text>
      <View className="flex-row items-center gap-0.5">
        {!isAvailable && <Icon name={icon} size={10} tone={tone} />}
        <Text variant="caption" tone={tone}>
          {caption}
        </Text>
      </View>
    </Pressable>
  );
};
