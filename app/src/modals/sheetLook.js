import { View } from "react-native";
import { colors } from "../constants/theme";

export const SLIDE_TIME = 220;
export const BACKDROP_OPACITY = 0.4;
export const SPACE_ABOVE = 24;
export const TALL = "90%";
export const SURFACE = {
  backgroundColor: colors.white,
  borderTopLeftRadius: 25,
  borderTopRightRadius: 25,
};

export const Handle = () => (
  <View className="items-center pb-1 pt-2.5">
    <View className="h-1 w-10 rounded-full bg-outline" />
  </View>
);
