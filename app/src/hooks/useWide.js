import { useWindowDimensions } from "react-native";
import { WIDE_WINDOW } from "../constants/theme";

export const useWide = (least = WIDE_WINDOW) => useWindowDimensions().width >= least;
