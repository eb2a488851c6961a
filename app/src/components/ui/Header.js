import { Animated, View } from "react-native";
import { useWide } from "../../hooks/useWide";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const COLLAPSE = { inputRange: [0, 48], outputRange: [1, 0.72], extrapolate: "clamp" };

/** A `large` title shrinks as `scrolled`, an animated offset, grows. */
export const Header = ({ title, subtitle, large, onBack, right, scrolled }) => (
  <View
    className={`min-h-[60px] flex-row items-center gap-2 py-2 pr-5 ${onBack ? "pl-2" : "pl-5"} ${useWide() ? "mt-4" : ""}`}
  >
    {onBack && <IconButton plain icon="arrow-left" label="Back" onPress={onBack} />}
    <View className="flex-1">
      <Animated.View
        style={{
          transformOrigin: "left center",
          transform: [{ scale: large ? scrolled.interpolate(COLLAPSE) : 1 }],
        }}
      >
        <Text
          variant={large ? "display" : "heading"}
          role="heading"
          aria-level={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
      </Animated.View>
      {subtitle ? (
        <Text variant="small" tone="muted" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </View>
    <View className="flex-row items-center gap-2.5">{right}</View>
  </View>
);
