import { View } from "react-native";
import { Row, Tick } from "../ui";

/** `value` lists the ticked `options`, which are `{value, label, description?}`. */
export const Checklist = ({ label, options, value, onChange }) => (
  <View role="group" aria-label={label}>
    {options.map((option, index) => {
      const checked = value.includes(option.value);
      const others = value.filter((one) => one !== option.value);
      return (
        <Row
          key={option.value}
          role="checkbox"
          aria-checked={checked}
          label={option.label}
          title={option.label}
          subtitle={option.description}
          left={<Tick checked={checked} />}
          chevron={false}
          divider={index < options.length - 1}
          onPress={() => onChange(checked ? others : [...others, option.value])}
        />
      );
    })}
  </View>
);
