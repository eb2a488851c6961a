import { View } from "react-native";
import { Skeleton } from "../../ui";

const Boxes = ({ count, height }) => (
  <View className="flex-row gap-2">
    {Array.from({ length: count }, (_, index) => (
      <View key={index} className="flex-1">
        <Skeleton height={height} radius={12} />
      </View>
    ))}
  </View>
);

/** Stands in for the slot picker. */
export const FormSkeleton = () => (
  <View accessible role="progressbar" aria-label="Loading" className="gap-3">
    <Skeleton width="30%" />
    <Boxes count={5} height={78} />
    <Skeleton width="30%" />
    {[1, 2, 3].map((row) => (
      <Boxes key={row} count={3} height={52} />
    ))}
  </View>
);
