import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { brandGradient } from "../../constants/theme";

const TOWERS = [0.3, 0.52, 0.4];

/** Three towers on the brand's green. */
export const BrandMark = ({ size = 56 }) => (
  <LinearGradient
    {...brandGradient}
    style={{ width: size, height: size, borderRadius: size * 0.28, padding: size * 0.24 }}
  >
    <View className="flex-1 flex-row items-end justify-between">
      {TOWERS.map((height) => (
        <View
          key={height}
          className="rounded-sm bg-white"
          style={{ width: size * 0.14, height: size * height }}
        />
      ))}
    </View>
  </LinearGradient>
);
