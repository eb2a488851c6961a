import { useEffect, useRef, useState } from "react";
import { Platform, Pressable, ScrollView, View } from "react-native";
import { GUTTER } from "../../constants/theme";
import { useWide } from "../../hooks/useWide";
import { Text } from "./Text";

const SPACE_BEFORE_CHOSEN = 120;
const GAP = 8;
// Three lines and a half, so that more are seen to follow.
const TALLEST = 160;

export const Chip = ({ label, selected = false, onPress, role = "radio", disabled, onLayout }) => (
  <Pressable
    role={role}
    aria-checked={role === "button" ? undefined : selected}
    aria-label={label}
    disabled={disabled}
    onLayout={onLayout}
    onPress={() => onPress()}
    className="min-h-11 min-w-11 max-w-full justify-center py-1 active:opacity-70"
  >
    <View
      className={`rounded-full border px-4 py-2 ${selected ? "border-brand bg-brand" : "border-outline bg-white"}`}
    >
      <Text variant="label" tone={selected ? "white" : disabled ? "muted" : "ink"}>
        {label}
      </Text>
    </View>
  </Pressable>
);

const Underlined = ({ label, selected, onPress, onLayout }) => (
  <Pressable
    role="radio"
    aria-checked={selected}
    aria-label={label}
    onLayout={onLayout}
    onPress={() => onPress()}
    className={`min-h-11 justify-center border-b-2 px-2 active:opacity-70 ${selected ? "border-brand" : "border-white"}`}
  >
    <Text variant="strong" tone={selected ? "brand" : "muted"}>
      {label}
    </Text>
  </Pressable>
);

/**
 * One choice among a few: a row that scrolls sideways as a filter, or `wrap` in a form. A mouse
 * cannot swipe, so a wide window wraps the row, and a narrow browser shows its scroll bar.
 */
export const Chips = ({ label, options, value, onChange, wrap = false, underlined = false }) => {
  const Choice = underlined ? Underlined : Chip;
  const wide = useWide();
  const scroller = useRef(null);
  // Added up from widths, since a browser reports no layout for a chip that has only moved.
  const [widths, setWidths] = useState({});
  const noteWidth = (key, { width }) => setWidths((known) => ({ ...known, [key]: width }));
  const place = options.findIndex((option) => option.value === value);
  const chosenStart = options
    .slice(0, Math.max(0, place))
    .reduce((start, option) => start + (widths[option.value] ?? 0) + GAP, 0);

  // A choice that was made elsewhere, such as on Home, may lie beyond the edge.
  useEffect(() => {
    scroller.current?.scrollTo({ x: Math.max(0, chosenStart - SPACE_BEFORE_CHOSEN) });
  }, [chosenStart]);

  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row ${wrap || wide ? "flex-wrap" : ""}`}
      style={{ columnGap: GAP }}
    >
      {options.map((option) => (
        <Choice
          key={String(option.value)}
          label={option.count ? `${option.label} · ${option.count}` : option.label}
          onLayout={(event) => noteWidth(option.value, event.nativeEvent.layout)}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (wrap) return group;
  if (wide) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: TALLEST, flexGrow: 0, flexShrink: 0 }}
      >
        {group}
      </ScrollView>
    );
  }
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={Platform.OS === "web"}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -GUTTER, flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
    >
      {group}
    </ScrollView>
  );
};
