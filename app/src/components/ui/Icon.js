import Feather from "@expo/vector-icons/Feather";
import { colors, tones } from "../../constants/theme";

/** A Feather icon. It is decoration: the control around it carries the label. */
export const Icon = ({ name, size = 20, tone, color = tones[tone]?.color ?? colors.ink }) => (
  <Feather name={name} size={size} color={color} aria-hidden />
);
