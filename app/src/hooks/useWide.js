import { useWindowDimensions } from "react-native";
import { WIDE_WINDOW } from "../constants/theme";

export const useWide = () => useWindowDimensions().width >= WIDE_WINDOW;
