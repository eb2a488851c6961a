import { View } from "react-native";
import { colors } from "../../constants/theme";
import { Icon } from "./Icon";
import { Row } from "./Row";

// The whole row is the control, which makes it large enough for a thumb.
const toggling = ({ label, hint, value, onChange, ...props }) => ({
  title: label,
  subtitle: hint,
  label,
  chevron: false,
  "aria-checked": value,
  onPress: () => onChange(!value),
  ...props,
});

/** A checkbox's square alone. */
export const Tick = ({ checked }) => (
  <View
    className={`h-6 w-6 items-center justify-center rounded-md border-2 ${checked ? "border-brand bg-brand" : "border-muted bg-white"}`}
  >
    {checked && <Icon name="check" size={16} color={colors.white} />}
  </View>
);

export const Checkbox = (props) => (
  <Row role="checkbox" divider={false} left={<Tick checked={props.value} />} {...toggling(props)} />
);

export const Switch = (props) => (
  <Row
    role="switch"
    right={
      <View
        className={`h-7 w-12 justify-center rounded-full px-0.5 ${props.value ? "items-end bg-brand-bright" : "items-start bg-faint"}`}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    }
    {...toggling(props)}
  />
);
