import { Pressable, View } from "react-native";
import { colors, shadows } from "../../constants/theme";
import { Text } from "./Text";

const SELECTED = { ...shadows.card, backgroundColor: colors.white };
const ON_ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true };

/** Two to four views of one screen. */
export const Segments = ({ label, options, value, onChange }) => (
  <View role="tablist" aria-label={label} className="flex-row rounded-full bg-fill p-0.5">
    {options.map((option) => {
      const selected = option.value === value;
      return (
        <Pressable
          key={option.value}
          role="tab"
          aria-selected={selected}
          onPress={() => onChange(option.value)}
          className="min-h-11 shrink grow items-center justify-center rounded-full px-2.5 active:opacity-70"
          style={selected ? SELECTED : null}
        >
          <Text
            variant="label"
            tone={selected ? "ink" : "muted"}
            className="text-center"
            // With large text, one long word shrinks to fit, where it would otherwise break in two.
            {...(!option.count && !option.label.includes(" ") && ON_ONE_LINE)}
          >
            {option.count ? `${option.label} · ${option.count}` : option.label}
          </Text>
        </Pressable>
      );
    })}
  </View>
);
