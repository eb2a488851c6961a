import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constants/theme";
import { ProtectedImage } from "../viewer/ProtectedImage";

const SKIES = {
  upcoming: colors.warning.tint,
  launched: colors.info.tint,
  ready: colors.brand.tint,
};
const WALLS = [colors.brand.deep, colors.brand.bright, colors.brand.night, colors.brand.DEFAULT];
const STOREY = 11;
const TOWERS = 5;

// Heights come from the name, so that each project keeps a skyline of its own.
const storeysOf = (name, place, most) =>
  most - ((name.charCodeAt(place % name.length) + place) % Math.ceil(most * 0.6));

const Tower = ({ storeys, color }) => (
  <View className="w-11 rounded-t-md px-1.5 pt-2" style={{ backgroundColor: color }}>
    {Array.from({ length: storeys }, (_, storey) => (
      <View key={storey} className="flex-row gap-1" style={{ height: STOREY }}>
        <View className="h-1.5 flex-1 rounded-sm bg-white opacity-60" />
        <View className="h-1.5 flex-1 rounded-sm bg-white opacity-30" />
      </View>
    ))}
  </View>
);

const COVER = { width: "100%", aspectRatio: 2, maxHeight: 280 };

/** The project's cover photo. A skyline of this `height` stands in while there is none. */
export const ProjectPicture = ({ project: { name, status, coverUrl }, height, className = "" }) => (
  <View
    aria-hidden
    className={`justify-end overflow-hidden ${className}`}
    style={coverUrl ? COVER : { height }}
  >
    <LinearGradient colors={[SKIES[status], colors.fill]} style={StyleSheet.absoluteFill} />
    <View className="absolute right-6 top-4 h-9 w-9 rounded-full bg-white" />
    <View className="flex-row items-end justify-center gap-1.5">
      {Array.from({ length: TOWERS }, (_, place) => (
        <Tower
          key={place}
          color={WALLS[place % WALLS.length]}
          storeys={storeysOf(name, place, Math.floor(height / STOREY) - 2)}
        />
      ))}
    </View>
    {coverUrl && <ProtectedImage url={coverUrl} />}
  </View>
);
