import { View } from "react-native";
import { colors } from "../../constants/theme";
import { Card } from "./Card";
import { Pulse } from "./Pulse";

export const Skeleton = ({ width = "100%", height = 14, radius = 8 }) => (
  <Pulse style={{ width, height, borderRadius: radius, backgroundColor: colors.line }} />
);

/** Stands in for a list of rows, or of `cards`. */
export const SkeletonList = ({ count = 5, cards = false }) => {
  const Box = cards ? Card : View;
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Box key={index} className={`flex-row items-center gap-3.5 ${cards ? "" : "py-2"}`}>
          <Skeleton width={44} height={44} radius={22} />
          <View className="flex-1 gap-2.5">
            <Skeleton width="55%" />
            <Skeleton width="80%" height={12} />
          </View>
        </Box>
      ))}
    </View>
  );
};
