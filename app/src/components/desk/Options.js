import { View } from "react-native";
import { FieldFrame, Icon, Row } from "../ui";

/** One answer among a few, each on its own line: `{value, label, description?, disabled?, more?}`. */
export const Options = ({ label, options, value, error, onChange }) => (
  <FieldFrame label={label} error={error}>
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Row
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            tone={option.disabled ? "muted" : undefined}
            title={option.label}
            subtitle={option.description}
            left={
              <Icon
                name={chosen ? "check-circle" : "circle"}
                tone={chosen ? "success" : "neutral"}
              />
            }
            chevron={false}
            onPress={() => onChange(option.value)}
          >
            {option.more}
          </Row>
        );
      })}
    </View>
  </FieldFrame>
);
