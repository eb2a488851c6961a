import { View } from "react-native";
import { colors } from "../../constants/theme";
import { Icon } from "./Icon";
import { Row } from "./Row";

/** A checkbox's square alone. */
export const Tick = ({ checked }) => (
  <View
    className={`h-6 w-6 items-center justify-center rounded-md border-2 ${checked ? "border-brand bg-brand" : "border-muted bg-white"}`}
  >
    {checked && <Icon name="check" size={16} color={colors.white} />}
  </View>
);

/** The whole row is the control, which makes it large enough for a thumb. */
export const Switch = ({ label, hint, value, onChange, ...props }) => (
  <Row
    role="switch"
    aria-checked={value}
    label={label}
    title={label}
    subtitle={hint}
    chevron={false}
    onPress={() => onChange(!value)}
    right={
      <View
        className={`h-7 w-12 justify-center rounded-full px-0.5 ${value ? "items-end bg-brand-bright" : "items-start bg-faint"}`}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    }
    {...props}
  />
);
